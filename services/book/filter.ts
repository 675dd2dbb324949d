import { tagKey } from "@/utils/people/tags";
import { search } from "@/utils/search/search";

import type { BookEntry, BookIndex } from "./bookIndex";

export interface BookFilter {
  query?: string;
  /** The language that the query may name a month in. */
  languageTag?: string;
  tag?: string;
  birthdayMonth?: number;
  /** Orders by met date, newest first, instead of by name. */
  recentlyMet?: boolean;
}

/** Spares each keystroke the ordering. A change to the book makes a new list of entries. */
const metDateOrders = new WeakMap<readonly BookEntry[], readonly BookEntry[]>();

/** Those met on one day stay alphabetical, and those with no date come last. */
function byMetDate(entries: readonly BookEntry[]): readonly BookEntry[] {
  const known = metDateOrders.get(entries);
  if (known) return known;
  const days = new Map<string, BookEntry[]>();
  for (const entry of entries) {
    const { metDate = "" } = entry;
    const day = days.get(metDate);
    if (day) day.push(entry);
    else days.set(metDate, [entry]);
  }
  const ordered = [...days.keys()]
    .sort()
    .reverse()
    .flatMap((date) => days.get(date) ?? []);
  metDateOrders.set(entries, ordered);
  return ordered;
}

export function filterBook(
  alphabetical: readonly BookEntry[],
  { byTag }: BookIndex,
  { query = "", languageTag, tag, birthdayMonth, recentlyMet }: BookFilter,
): readonly BookEntry[] {
  let entries = recentlyMet ? byMetDate(alphabetical) : alphabetical;
  if (tag) {
    const tagged = byTag.get(tagKey(tag));
    entries = entries.filter(({ person }) => tagged.has(person));
  }
  if (birthdayMonth) {
    entries = entries.filter(({ person }) => person.birthdayMonth === birthdayMonth);
  }
  return search(entries, query, { languageTag, keepOrder: recentlyMet });
}
