import type { SharedCard } from "@/protocol/card";
import { HANDLE_PLATFORMS } from "@/protocol/handle";
import { MOST_CARD_TOKENS, type PersonFields } from "@/protocol/person";

import type { FieldRule } from "./fieldRules";
import { mapVersions, mergeList, mergeValue } from "./versions";

type CardTokens = Pick<PersonFields, "cardToken" | "otherCardTokens">;

/** All that ties an entry to someone's card. */
type CardLink = CardTokens &
  Pick<PersonFields, "linkedCardOwnerId" | "lastCard" | "lastCardAt" | "heldFirst">;

/** The token of each of the person's codes that was scanned, newest first. */
export function cardTokensOf({ cardToken, otherCardTokens = [] }: CardTokens): string[] {
  return cardToken ? [cardToken, ...otherCardTokens] : otherCardTokens;
}

export function cardTokenFields(tokens: readonly string[]): CardTokens {
  const [cardToken, ...others] = tokens.slice(0, MOST_CARD_TOKENS);
  return { cardToken, otherCardTokens: others.length > 0 ? others : undefined };
}

export function withoutCardTokens(person: PersonFields, dead: readonly string[]): PersonFields {
  const live = cardTokensOf(person).filter((token) => !dead.includes(token));
  return { ...person, ...cardTokenFields(live) };
}

/** The newer card, with the older one's values where it has none. */
export function overlayCards(older: SharedCard, newer: SharedCard): SharedCard {
  const handles = [...newer.handles, ...older.handles];
  return {
    ...older,
    ...newer,
    handles: HANDLE_PLATFORMS.flatMap(
      (platform) => handles.find((handle) => handle.platform === platform) ?? [],
    ),
  };
}

/** Each key once and in order, so that equal sets are stored alike. */
export function heldFirstField(...lists: (string[] | undefined)[]): string[] | undefined {
  const keys = new Set(lists.flatMap((list) => list ?? []));
  return keys.size > 0 ? [...keys].sort() : undefined;
}

function linkOf(person: CardLink): CardLink {
  const { linkedCardOwnerId, cardToken, otherCardTokens, lastCard, lastCardAt, heldFirst } = person;
  return { linkedCardOwnerId, cardToken, otherCardTokens, lastCard, lastCardAt, heldFirst };
}

export const NO_CARD_LINK: CardLink = linkOf({});

function mergeLinks(later: CardLink, earlier: CardLink, base?: CardLink): CardLink {
  const isEarlierNewer =
    !later.linkedCardOwnerId || (earlier.lastCardAt ?? "") > (later.lastCardAt ?? "");
  const [older, newer] = isEarlierNewer ? [later, earlier] : [earlier, later];
  if (older.linkedCardOwnerId !== newer.linkedCardOwnerId) return newer;
  const tokens = mapVersions({ base, earlier: older, later: newer }, cardTokensOf);
  const card = newer.lastCard ?? older.lastCard;
  return {
    ...newer,
    ...cardTokenFields(mergeList(tokens, String)),
    lastCard: card && overlayCards(older.lastCard ?? card, card),
    heldFirst: heldFirstField(older.heldFirst, newer.heldFirst),
  };
}

/** The card that the server gave last decides, whichever version was saved last. */
export const CARD_LINK: FieldRule = {
  merge({ fields }, versions) {
    Object.assign(fields, mergeValue(mapVersions(versions, linkOf), mergeLinks));
  },
};
