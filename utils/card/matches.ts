import type { SharedCard } from "@/protocol/card";

import { canTakeCardOf } from "../identity/compare";
import { matchesFor, type Match, type PeopleLookup } from "../identity/matches";
import { detailsOf } from "../people/cardMemory";

/**
 * The entries that could be this card's owner. Anyone can type any name and number on a card, so
 * none is sure: they are offered, and never merged unasked.
 */
export function matchesForCard(card: SharedCard, people: PeopleLookup): Match[] {
  return matchesFor(detailsOf(card), people)
    .filter(({ person }) => canTakeCardOf(person, card.displayName))
    .map((match) => ({ ...match, isSure: false }));
}
