import { NO_MATCH, type Matcher } from "./matchers";
import { parseQuery } from "./query";
import type { Searchable } from "./searchable";

export { searchTextOf, type Searchable } from "./searchable";

/** The sum of an item's ranks, or -1 if it lacks a term. */
function totalRank(item: Searchable, terms: readonly Matcher[]): number {
  let total = 0;
  // This runs for everyone at each keystroke, where an iterator is slow on a phone.
  for (let index = 0; index < terms.length; index++) {
    const rank = (terms[index] as Matcher)(item);
    if (rank === NO_MATCH) return -1;
    total += rank;
  }
  return total;
}

interface SearchOptions {
  /** Months are also known by their names in this language. */
  languageTag?: string;
  keepOrder?: boolean;
}

/**
 * The items that hold every term of the query, in any order. A match in the name ranks above one
 * elsewhere, and the start of a word above its middle. Items of one rank keep their order.
 */
export function search<T extends Searchable>(
  items: readonly T[],
  query: string,
  { languageTag, keepOrder }: SearchOptions = {},
): readonly T[] {
  const terms = parseQuery(query, languageTag);
  if (terms.length === 0) return items;
  if (keepOrder) return items.filter((item) => totalRank(item, terms) >= 0);
  const byRank = Array.from({ length: terms.length * NO_MATCH }, (): T[] => []);
  for (let index = 0; index < items.length; index++) {
    const item = items[index] as T;
    const rank = totalRank(item, terms);
    if (rank >= 0) byRank[rank]?.push(item);
  }
  return ([] as T[]).concat(...byRank);
}
