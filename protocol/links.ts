/** A code is this and a token. */
export const CARD_SCHEME_PREFIX = "evermet://card/";

/** A shared link is the server's address, this path, `#` and a token. */
export const CARD_PAGE_PATH = "/c";

export const PRIVACY_PAGE_PATH = "/privacy";
