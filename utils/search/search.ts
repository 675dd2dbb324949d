import { allOf, NO_MATCH } from "./matchers";
import { parseQuery } from "./query";
import type { Searchable } from "./searchable";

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
  const rankOf = allOf(terms);
  const byRank: T[][] = [];
  // This runs for everyone at each keystroke, and iterators and imports are slow on a phone.
  const noMatch = NO_MATCH;
  for (let index = 0; index < items.length; index++) {
    const item = items[index] as T;
    const rank = rankOf(item);
    if (rank !== noMatch) (byRank[keepOrder ? 0 : rank] ??= []).push(item);
  }
  return ([] as T[]).concat(...Object.values(byRank));
}
