import type { SharedCard } from "@/protocol/card";
import type { PersonFields } from "@/protocol/person";

import {
  cardTokenFields,
  cardTokensOf,
  heldFirstField,
  NO_CARD_LINK,
  overlayCards,
} from "../people/cardLink";
import { cardMemoryOf, detailsOf } from "../people/cardMemory";
import { asPerson } from "../people/details";
import type { Merged } from "../people/fieldRules";
import { heldFirstOf, receiveValues, sourceValuesOf } from "../people/sourceMemory";
import { isSame } from "../same";

export interface CardReceipt {
  card: SharedCard;
  /** When the card was as it is here, by the server's clock. */
  takenAt: string;
  /** The token of the code that gave it. A swap has none: it is a snapshot, and may be old. */
  token?: string;
  /** An older snapshot of this card is still waiting to be accepted. */
  overtakesSwap?: boolean;
}

/**
 * Merges a card into an entry, links the two, and remembers the card for the next merge. What
 * differs from the user's own values stays out of notes, since the person's page shows it.
 */
export function receiveCard(person: PersonFields, receipt: CardReceipt): Omit<Merged, "displaced"> {
  const { card, takenAt, token, overtakesSwap } = receipt;
  // An entry that was linked to another owner keeps that card's values, and forgets its codes.
  const link = person.linkedCardOwnerId === card.ownerId ? person : NO_CARD_LINK;
  const last = link.lastCard;
  const isOutdated = !token && takenAt < (link.lastCardAt ?? "");
  const known = last && isOutdated ? overlayCards(card, last) : overlayCards(last ?? card, card);
  const given = asPerson(detailsOf(known));
  const memory = cardMemoryOf(link);
  const { fields, changes } = receiveValues(person, given, memory);
  // A card with nothing new changes nothing, not even the date, so that there is nothing to sync.
  const needsDate = !isOutdated && (overtakesSwap || !isSame(known, last));
  const tokens = cardTokensOf(link);
  return {
    changes,
    fields: {
      ...fields,
      ...cardTokenFields(!token || tokens.includes(token) ? tokens : [token, ...tokens]),
      linkedCardOwnerId: card.ownerId,
      lastCard: known,
      lastCardAt: needsDate ? takenAt : link.lastCardAt,
      heldFirst: heldFirstField(heldFirstOf(person, sourceValuesOf(given), memory)),
    },
  };
}
