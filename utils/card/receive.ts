import type { SharedCard } from "@/protocol/card";
import { HANDLE_PLATFORMS } from "@/protocol/handle";
import type { PersonFields } from "@/protocol/person";

import { listKeysOf, mergeDetails, type Details, type Merged } from "../people/merge";
import { isSame } from "../same";

export interface CardReceipt {
  card: SharedCard;
  /** When the card was as it is here, by the server's clock. */
  takenAt: string;
  /** The code that gave it. A card sent back has none: it is a snapshot, and may be old. */
  token?: string;
  /** An older snapshot of this card is still waiting to be accepted. */
  overtakesSwap?: boolean;
}

export function detailsOf(card: SharedCard): Details {
  return {
    name: card.displayName.trim(),
    phones: card.phone ? [{ label: "Mobile", number: card.phone }] : [],
    emails: card.email ? [{ label: "", address: card.email }] : [],
    handles: card.handles,
    city: card.city,
    birthday: card.birthday,
  };
}

/** The newer card, with the older one's values where it has none. */
function overlay(older: SharedCard, newer: SharedCard): SharedCard {
  const handles = [...newer.handles, ...older.handles];
  return {
    ...older,
    ...newer,
    handles: HANDLE_PLATFORMS.flatMap(
      (platform) => handles.find((handle) => handle.platform === platform) ?? [],
    ),
  };
}

function heldFirstOf(
  person: PersonFields,
  given: Details,
  previous?: Details,
): string[] | undefined {
  const givenBefore = previous ? listKeysOf(previous) : [];
  const held = listKeysOf(person);
  const keys = listKeysOf(given).filter((key) =>
    givenBefore.includes(key) ? person.heldFirst?.includes(key) : held.includes(key),
  );
  return keys.length > 0 ? keys.sort() : undefined;
}

/** Merges a card into an entry, links the two, and remembers the card for the next merge. */
export function receiveCard(person: PersonFields, receipt: CardReceipt): Merged {
  const { card, takenAt, token, overtakesSwap } = receipt;
  // Another owner's card is no earlier self of this one: its values stay, and its code goes.
  const link = person.linkedCardOwnerId === card.ownerId ? person : undefined;
  const last = link?.lastCard;
  const isOutdated = !token && takenAt < (link?.lastCardAt ?? "");
  const known = last && isOutdated ? overlay(card, last) : overlay(last ?? card, card);
  const [given, previous] = [detailsOf(known), last && detailsOf(last)];
  const { fields, changes } = mergeDetails(person, given, previous);
  // A new date is a write, which could beat another phone's edit, so it needs a reason.
  const needsDate = !isOutdated && (overtakesSwap || !isSame(known, last));
  return {
    changes,
    fields: {
      ...fields,
      linkedCardOwnerId: card.ownerId,
      cardToken: token ?? link?.cardToken,
      lastCard: known,
      lastCardAt: needsDate ? takenAt : link?.lastCardAt,
      heldFirst: heldFirstOf(person, given, previous),
    },
  };
}
