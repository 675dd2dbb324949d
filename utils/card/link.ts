import { cardTokenSchema } from "@/protocol/card";
import { CARD_PAGE_PATH, CARD_SCHEME_PREFIX } from "@/protocol/links";

export const NOT_A_CARD_MESSAGE = "Not a card from this app.";

/** What a code holds. */
export function cardLink(token: string): string {
  return CARD_SCHEME_PREFIX + token;
}

/** The page that says where to get the app. */
export function cardPageUrl(serverUrl: string): string {
  return serverUrl + CARD_PAGE_PATH;
}

/** What Share and Copy give. The token is in the fragment, which a browser never sends. */
export function shareLink(token: string, serverUrl: string): string {
  return `${cardPageUrl(serverUrl)}#${token}`;
}

function escapeRegExp(text: string): string {
  return text.replace(/[^\w]/g, "\\$&");
}

/**
 * The first card link of either kind in `text`. Messaging apps show a link without its scheme, and
 * add a slash or a tracking query to it.
 */
function findCardLink(text: string, serverUrl: string): RegExpExecArray | null {
  const page = escapeRegExp(cardPageUrl(serverUrl).replace(/^https?:\/\//, ""));
  const webLink = `(?:https?://|(?<![\\w.@/\\\\-]))${page}/?(?:\\?[^\\s#]{0,1000})?#`;
  return new RegExp(`(?:${CARD_SCHEME_PREFIX}|${webLink})([\\w-]*)`, "i").exec(text);
}

/** Whether `url` is meant as a link to a card on this server, even if its token is cut short. */
export function isCardLink(url: string, serverUrl: string): boolean {
  return findCardLink(url.trimStart(), serverUrl)?.index === 0;
}

/** The token in pasted text, which may be a whole message. */
export function tokenInText(text: string, serverUrl: string): string | undefined {
  return cardTokenSchema.safeParse(findCardLink(text, serverUrl)?.[1]).data;
}

/** The token of a scanned code. A code that only mentions a card link is not ours. */
export function tokenInCode(content: string, serverUrl: string): string | undefined {
  return isCardLink(content, serverUrl) ? tokenInText(content, serverUrl) : undefined;
}
