import type { Person, PersonFields } from "@/protocol/person";

import { receiveCard } from "../card/receive";
import { mergeKeepingAll } from "../people/threeWayMerge";

function mergeEntries(kept: PersonFields, other: PersonFields): PersonFields {
  const [newer, older] =
    (other.lastCardAt ?? "") > (kept.lastCardAt ?? "") ? [other, kept] : [kept, other];
  const { lastCard: card, lastCardAt: takenAt, cardToken: token } = newer;
  if (!card || !takenAt) return mergeKeepingAll({ earlier: other, later: kept });

  const linked = receiveCard(older, { card, takenAt, token }).fields;
  // An entry with no card has nothing outdated, and would only regain what the user took out.
  const upToDate = (entry: PersonFields): PersonFields =>
    entry === older && older.lastCard ? linked : entry;
  return mergeKeepingAll({ earlier: upToDate(other), later: upToDate(kept) });
}

/**
 * Folds a second entry for one person into the first. The entry with the older card receives the
 * newer one first. Where they still differ, the second's value goes to notes. The result may be
 * over a person's limits.
 */
export function combinePeople(kept: Person, other: Person): PersonFields {
  const isThird = (id: string | undefined): boolean => !!id && id !== kept.id && id !== other.id;
  return {
    ...mergeEntries(kept, other),
    resemblesId: [kept.resemblesId, other.resemblesId].find(isThird),
  };
}
