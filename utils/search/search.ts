import { NO_MATCH, type Matcher } from "./matchers";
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
  const byRank = Array.from({ length: terms.length * NO_MATCH }, (): T[] => []);
  // This runs for everyone at each keystroke, and iterators are slow on a phone.
  for (let index = 0; index < items.length; index++) {
    const item = items[index] as T;
    let total = 0;
    let found = 0;
    for (; found < terms.length; found++) {
      const rank = (terms[found] as Matcher)(item);
      if (rank === NO_MATCH) break;
      total += rank;
    }
    if (found === terms.length) byRank[keepOrder ? 0 : total]?.push(item);
  }
  return ([] as T[]).concat(...byRank);
}
