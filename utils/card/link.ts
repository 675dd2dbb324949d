import { cardTokenSchema } from "@/protocol/card";

const PREFIX = "evermet://card/";
const LINK_IN_TEXT = new RegExp(`${PREFIX}([\\w-]+)`, "i");

export const NOT_A_CARD_MESSAGE = "Not a card from this app.";

export function cardLink(token: string): string {
  return PREFIX + token;
}

export function isCardLink(url: string): boolean {
  return url.trimStart().toLowerCase().startsWith(PREFIX);
}

/** The token in pasted text, which may be a whole message. */
export function tokenInText(text: string): string | undefined {
  return cardTokenSchema.safeParse(LINK_IN_TEXT.exec(text)?.[1]).data;
}

/** The token of a scanned code. A code that only mentions a card link is not ours. */
export function tokenInCode(content: string): string | undefined {
  return isCardLink(content) ? tokenInText(content) : undefined;
}
