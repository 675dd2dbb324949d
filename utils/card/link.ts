const PREFIX = "evermet://card/";
const LINK_IN_TEXT = /evermet:\/\/card\/([\w-]{22})(?![\w-])/i;

export const NOT_A_CARD_MESSAGE = "Not a card from this app.";

export function cardLink(token: string): string {
  return PREFIX + token;
}

export function isCardLink(url: string): boolean {
  return url.trimStart().toLowerCase().startsWith(PREFIX);
}

/** The token in pasted text, which may be a whole message. */
export function tokenInText(text: string): string | undefined {
  return LINK_IN_TEXT.exec(text)?.[1];
}

/** The token of a scanned code. A code that only mentions a card link is not ours. */
export function tokenInCode(content: string): string | undefined {
  return isCardLink(content) ? tokenInText(content) : undefined;
}
