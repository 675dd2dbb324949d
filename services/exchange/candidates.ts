import type { SharedCard } from "@/protocol/card";
import type { Person } from "@/protocol/person";
import { matchesForCard } from "@/utils/card/matches";
import type { ReadContact } from "@/utils/contacts/read";
import { isUnreachable } from "@/utils/identity/compare";
import type { Match } from "@/utils/identity/matches";
import { matchesForContact } from "@/utils/identity/recognise";
import { fullName } from "@/utils/people/fields";
import { nameWordsOf } from "@/utils/people/match";

import type { Book } from "../book/book";

const MOST_MATCHES = 5;

/** Who in the book a scanned person is, or may be. */
export interface Candidates {
  /** The entry that is linked to their card, which leaves nothing to ask. */
  known?: Person;
  matches: Match[];
  /** The match that is chosen until the user says otherwise. */
  likely?: Person;
}

/**
 * A namesake who came from another code, or was added by hand when a scan failed. One evening may
 * bring two Toms, so a first name alone is not enough once the entry has details of its own.
 */
function isEarlierScan({ person, shared, difference }: Match): boolean {
  if (person.source !== "scan" || difference) return false;
  if (isUnreachable(person)) return shared.includes("name") || shared.includes("firstName");
  return shared.includes("name") && (shared.length > 1 || nameWordsOf(fullName(person)).length > 1);
}

export function candidatesForCard(book: Book, card: SharedCard): Candidates {
  const known = book.withCardOwner(card.ownerId);
  if (known) return { known, matches: [] };
  const matches = matchesForCard(card, book).slice(0, MOST_MATCHES);
  const likely = matches.find((match) => !match.person.linkedCardOwnerId && isEarlierScan(match));
  return { matches, likely: likely?.person };
}

/** For another app's code, or for the name that the user gives a failed scan. */
export function candidatesForContact(book: Book, contact: ReadContact): Candidates {
  const { details } = contact;
  const matches = matchesForContact(contact, book).slice(0, MOST_MATCHES);
  function isLikely(match: Match): boolean {
    if (!details.name) return true;
    const sharesName = match.shared.includes("name") || match.shared.includes("firstName");
    // Colleagues may show the same link, so a code's earlier entry counts only under its name.
    if (match.isSure) return sharesName;
    return isEarlierScan(match) || (isUnreachable(details) && match.shared.includes("name"));
  }
  return { matches, likely: matches.find(isLikely)?.person };
}
