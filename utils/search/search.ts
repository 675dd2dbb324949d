import { numberLine, soughtNumber, type SoughtNumber } from "../phones/search";
import { SEPARATORS, SHORTEST_FULL_NUMBER } from "../phones/written";
import { FIRST_EAST_ASIAN } from "../text/alphabet";
import { fold } from "../text/fold";

export interface Searchable {
  foldedName: string;
  /** The phone numbers, the name and all else that a search looks through. */
  foldedText: string;
}

interface Word {
  text: string;
  /** The phone numbers that it could be: by itself, and with the digits typed around it. */
  numbers: SoughtNumber[] | undefined;
}

const NOT_A_DIGIT = /\D/g;
const ANYWHERE = /^/;
const WORD = /[^\s,]+/g;
const DIGIT_GROUP = `(?:[\\d+]|(?!\\s)${SEPARATORS.source})+(?![^\\s,])`;
// A number is taken whole, with the spaces in it.
const NUMBER_OR_WORD = new RegExp(`(${DIGIT_GROUP}(?:\\s+${DIGIT_GROUP})*)|${WORD.source}`, "gu");

export function searchTextOf(
  name: string,
  texts: readonly (string | undefined)[],
  numbers: readonly string[],
): Searchable {
  const foldedName = fold(name);
  // Such a name is written with or without a space, so it is looked through without.
  const nameLine = name >= FIRST_EAST_ASIAN ? foldedName.replaceAll(" ", "") : foldedName;
  const foldedText = [numberLine(numbers), nameLine, fold(texts.join("\n"))].join("\n");
  return { foldedName, foldedText };
}

function wordsOfNumber(number: string): Word[] {
  const whole = soughtNumber(number);
  const isFull = number.replace(NOT_A_DIGIT, "").length >= SHORTEST_FULL_NUMBER;
  return number.split(/\s+/).map((text) => {
    const readings = text === number ? [whole] : [soughtNumber(text), whole];
    // Digits that hold the word would find nothing that the word doesn't.
    const numbers = readings.filter(({ digits }) => digits && !digits.includes(text));
    const bare = text.replace(NOT_A_DIGIT, "");
    // Notes and handles hold numbers too, punctuated in their own way.
    if (isFull && bare !== text) numbers.push({ digits: bare, pattern: ANYWHERE });
    return { text, numbers: numbers.length > 0 ? numbers : undefined };
  });
}

function wordsOf(query: string): Word[] {
  return [...fold(query).matchAll(NUMBER_OR_WORD)].flatMap(([text, number]) =>
    number ? wordsOfNumber(number) : { text, numbers: undefined },
  );
}

function hasNumber(foldedText: string, numbers: SoughtNumber[]): boolean {
  for (const { digits, pattern } of numbers) {
    if (foldedText.includes(digits) && pattern.test(foldedText)) return true;
  }
  return false;
}

function withWord<T extends Searchable>(items: readonly T[], { text, numbers }: Word): T[] {
  return items.filter(
    ({ foldedText }) => foldedText.includes(text) || (numbers && hasNumber(foldedText, numbers)),
  );
}

/**
 * The items that hold every word of the query, in any order. Those with more of the words in their
 * name come first; otherwise the order is kept.
 */
export function search<T extends Searchable>(items: readonly T[], query: string): readonly T[] {
  const words = wordsOf(query);
  if (words.length === 0) return items;
  const ranks = Array.from({ length: words.length + 1 }, (): T[] => []);
  for (const item of words.reduce(withWord, items)) {
    let wordsOutsideName = 0;
    for (const { text } of words) if (!item.foldedName.includes(text)) wordsOutsideName += 1;
    ranks[wordsOutsideName]?.push(item);
  }
  return ([] as T[]).concat(...ranks);
}
