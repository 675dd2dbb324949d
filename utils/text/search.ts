import { fold } from "./fold";

export interface Searchable {
  foldedName: string;
  /** The name and all else that a search looks through. */
  foldedText: string;
}

interface Word {
  text: string;
  /** The word as part of a phone number, if it could be one. */
  digits: string | undefined;
}

const NOT_A_DIGIT = /\D/g;
const PHONE_LIKE = /^[\d+().\-/]+$/;
// A trunk or exit prefix is dialled but not stored: 07700 is kept as +447700.
const DIALLING_PREFIX = /^0+(?=\d)/;

export function searchTextOf(
  name: string,
  texts: readonly (string | undefined)[],
  numbers: readonly string[],
): Searchable {
  const digits = numbers.map((number) => number.replace(NOT_A_DIGIT, ""));
  return { foldedName: fold(name), foldedText: fold([name, ...digits, ...texts].join("\n")) };
}

function wordsOf(query: string): Word[] {
  return (fold(query).match(/[^\s,]+/g) ?? []).map((text) => {
    const digits =
      PHONE_LIKE.test(text) && text.replace(NOT_A_DIGIT, "").replace(DIALLING_PREFIX, "");
    return { text, digits: digits && digits !== text ? digits : undefined };
  });
}

function hasEveryWord(foldedText: string, words: Word[]): boolean {
  for (const { text, digits } of words) {
    if (!foldedText.includes(text) && !(digits && foldedText.includes(digits))) return false;
  }
  return true;
}

/**
 * The items that hold every word of the query, in any order. Those with more of the words in their
 * name come first; otherwise the order is kept.
 */
export function search<T extends Searchable>(items: readonly T[], query: string): readonly T[] {
  const words = wordsOf(query);
  if (words.length === 0) return items;
  const ranks = Array.from({ length: words.length + 1 }, (): T[] => []);
  for (const item of items) {
    if (!hasEveryWord(item.foldedText, words)) continue;
    let wordsOutsideName = 0;
    for (const { text } of words) if (!item.foldedName.includes(text)) wordsOutsideName += 1;
    ranks[wordsOutsideName]?.push(item);
  }
  return ([] as T[]).concat(...ranks);
}
