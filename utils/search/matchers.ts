import { numberLine, numbersIn, soughtNumber } from "../phones/search";
import type { Searchable } from "./searchable";

/** Where a search term was found. The lower ranks are listed first. */
const NAME_WORD_START = 0;
const NAME_MID_WORD = 1;
const WORD_START = 2;
const MID_WORD = 3;
export const NO_MATCH = Infinity;

/** Gives the rank at which an item holds one term of a search. */
export type Matcher = (item: Searchable) => number;

const WORD_BREAKS = new Set(' \n\t-_.,;:!?/&+@#"()[]«»·・');
const WORD_BREAK = `[${[...WORD_BREAKS].map((mark) => `\\${mark}`).join("")}]`;
const BETWEEN_WORDS = new RegExp(`${WORD_BREAK}+`);

function startsWord(text: string, index: number): boolean {
  return index === 0 || WORD_BREAKS.has(text[index - 1] as string);
}

/** Where `sought`, first found at `index`, starts a word. -1 if it starts none. */
function wordStartFrom(text: string, sought: string, index: number): number {
  while (index >= 0 && !startsWord(text, index)) index = text.indexOf(sought, index + 1);
  return index;
}

/** Ranks an item by the first of these that finds it. */
export function anyOf(first: Matcher, ...others: Matcher[]): Matcher {
  return others.reduce(
    (earlier, later) => (item) => {
      const rank = earlier(item);
      return rank === NO_MATCH ? later(item) : rank;
    },
    first,
  );
}

/** Finds what all of these find, and adds their ranks up. */
export function allOf(matchers: readonly Matcher[]): Matcher {
  if (matchers.length === 1) return matchers[0] as Matcher;
  return (item) => {
    let total = 0;
    for (let index = 0; index < matchers.length; index++) {
      const rank = (matchers[index] as Matcher)(item);
      if (rank === NO_MATCH) return rank;
      total += rank;
    }
    return total;
  };
}

/** Spares a slow matcher the items that lack `text`, which everything that it finds holds. */
export function prefiltered(text: string, matcher: Matcher): Matcher {
  return (item) => (item.foldedText.includes(text) ? matcher(item) : NO_MATCH);
}

function rankInName({ foldedName, foldedText }: Searchable, sought: string, index: number): number {
  if (startsWord(foldedText, index)) return NAME_WORD_START;
  const inName = foldedName.indexOf(sought);
  if (inName >= 0) {
    return wordStartFrom(foldedName, sought, inName) >= 0 ? NAME_WORD_START : NAME_MID_WORD;
  }
  // Words are run together only from the start of one, so that "ana" doesn't find Dan Abel.
  const words = foldedName.split(BETWEEN_WORDS);
  const isRunTogether = words.some((_, first) => words.slice(first).join("").startsWith(sought));
  return isRunTogether ? NAME_WORD_START : NO_MATCH;
}

/** Finds folded text as it is. */
export function textMatcher(sought: string): Matcher {
  // Nearly everyone has a word that starts with a given letter or two, so that would tell nothing.
  const ranksOtherText = sought.length > 2;
  return (item) => {
    const { foldedText } = item;
    let index = foldedText.indexOf(sought);
    if (index < 0) return NO_MATCH;
    if (index === 0) return NAME_WORD_START;
    if (index < item.nameEnd) {
      const rank = rankInName(item, sought, index);
      if (rank !== NO_MATCH) return rank;
      index = foldedText.indexOf(sought, item.nameEnd);
      if (index < 0) return NO_MATCH;
    }
    return ranksOtherText && wordStartFrom(foldedText, sought, index) >= 0 ? WORD_START : MID_WORD;
  };
}

/** Also finds a word that is punctuated in another way: "jean-luc" finds Jean Luc. */
export function wordMatcher(word: string): Matcher {
  const exact = textMatcher(word);
  const parts = word.split(BETWEEN_WORDS).filter(Boolean);
  if (parts.length < 2) return exact;
  const escaped = parts.map((part) => part.replace(/[$*\\^{|}]/g, "\\$&"));
  const loose = new RegExp(`(?:^|${WORD_BREAK})${escaped.join(`${WORD_BREAK}*`)}`);
  const matcher: Matcher = (item) => {
    if (loose.test(item.foldedName)) return NAME_WORD_START;
    const rank = exact(item);
    return rank === NO_MATCH && loose.test(item.foldedText) ? MID_WORD : rank;
  };
  return parts.reduceRight((rest, part) => prefiltered(part, rest), matcher);
}

/** Finds a part of a phone number among an item's phones, with or without its prefix. */
export function phoneMatcher(number: string): Matcher {
  const { digits, pattern } = soughtNumber(number);
  return ({ numbers }) =>
    numbers.includes(digits) && pattern.test(numbers) ? WORD_START : NO_MATCH;
}

/** Finds a number among an item's phones or in its text, however it is punctuated there. */
export function numberMatcher(number: string): Matcher {
  const { digits, pattern } = soughtNumber(number);
  const isIn = (text: string): boolean => pattern.test(numberLine(numbersIn(text)));
  return (item) => {
    const { numbers } = item;
    if (numbers.includes(digits) && pattern.test(numbers)) return WORD_START;
    const { foldedName, foldedText, nameEnd } = item;
    const textStart = nameEnd + 1 + numbers.length;
    if (foldedName.includes(digits[0] as string) && isIn(foldedName)) return NAME_MID_WORD;
    // Few texts have all the digits, and looking for those is far quicker than reading the numbers.
    for (let index = 0; index < digits.length; index++) {
      if (!foldedText.includes(digits[index] as string, textStart)) return NO_MATCH;
    }
    return isIn(foldedText.slice(textStart)) ? MID_WORD : NO_MATCH;
  };
}

/** Finds those met in a year, "2018", or in a month, "2018-06". */
export function metDateMatcher(period: string): Matcher {
  return ({ metDate }) => (metDate?.startsWith(period) ? WORD_START : NO_MATCH);
}
