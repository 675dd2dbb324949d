import { padNumber } from "../dates/dates";
import { monthNamed } from "../dates/writtenDate";
import { handleFromLink } from "../handles/handles";
import { SEPARATORS, SHORTEST_FULL_NUMBER } from "../phones/written";
import { plainDigits } from "../text/digits";
import { fold, foldWithDigraphs } from "../text/fold";
import { withoutInvisibles } from "../text/invisible";
import {
  anyOf,
  metDateMatcher,
  numberMatcher,
  phoneMatcher,
  prefiltered,
  textMatcher,
  wordMatcher,
  type Matcher,
} from "./matchers";

const DIGIT_GROUP = `(?:[\\d+]|(?!\\s)${SEPARATORS.source})+(?![^\\s,])`;
// A number is taken whole, with the spaces in it.
const NUMBER_OR_WORD = new RegExp(`(${DIGIT_GROUP}(?:\\s+${DIGIT_GROUP})*)|[^\\s,]+`, "gu");
const QUOTES = /["“”„«»]/g;
// Not the marks that end "C#" and "C++", nor the one that starts "@ana".
const PUNCTUATION_AROUND = /^[#([.|-]+|[)\].:;!?|-]+$/g;
const YEAR = /\b\d{4}\b/g;
const MONTH_NUMBER_AND_YEAR = /^(?:(\d\d?)[./-])?(\d{4})(?:[./年년-](\d\d?)?[月월]?)?$/;
// Most people have any given two or three digits somewhere.
const SHORTEST_SEPARATE_GROUP = 4;

function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}

/** "2018", "6/2018" and "2018-06" as a time of meeting. */
function numericDateMatchers(word: string): Matcher[] {
  const [, monthBefore, year, month = monthBefore] = MONTH_NUMBER_AND_YEAR.exec(word) ?? [];
  return year ? [metDateMatcher(month ? `${year}-${padNumber(Number(month))}` : year)] : [];
}

function digitGroupMatcher(group: string): Matcher {
  if (countDigits(group) >= SHORTEST_FULL_NUMBER) return numberMatcher(group);
  // Digits with no prefix or punctuation are in a phone number exactly as typed, or not at all.
  const asPhone = /^[1-9]\d*$/.test(group) ? [] : [phoneMatcher(group)];
  return anyOf(textMatcher(group), ...numericDateMatchers(group), ...asPhone);
}

/** "06 62 65 25 62" is one phone number. "0132 2019" may also be two things to look for. */
function numberTerms(number: string): Matcher[] {
  const groups = number.split(/\s+/).filter(countDigits);
  if (groups.length < 2) return groups.map(digitGroupMatcher);
  const whole = numberMatcher(number);
  if (groups.some((group) => countDigits(group) < SHORTEST_SEPARATE_GROUP)) return [whole];
  return groups.map((group) => anyOf(digitGroupMatcher(group), whole));
}

/** "Müller" is looked for as "muller" and as "mueller". */
function spellingsMatcher(word: string, withDigraphs: string): Matcher {
  if (withDigraphs === word) return wordMatcher(word);
  let shared = 0;
  while (word[shared] === withDigraphs[shared]) shared += 1;
  // The punctuation before it may be written in another way.
  const stem = word.slice(0, shared).replace(/.*\W/, "");
  return prefiltered(stem, anyOf(wordMatcher(word), wordMatcher(withDigraphs)));
}

function wordTerms(typed: string, years: string[], languageTag?: string): Matcher[] {
  const word = fold(typed).replace(PUNCTUATION_AROUND, "");
  if (!word) return [];
  const asWord = spellingsMatcher(word, foldWithDigraphs(typed).replace(PUNCTUATION_AROUND, ""));
  const username = word.includes("/") && handleFromLink(word)?.username;
  if (username)
    return [prefiltered(fold(username), anyOf(textMatcher(fold(`@${username}`)), asWord))];
  // Without a year, May and June are names.
  const month = years.length > 0 && monthNamed(word, languageTag);
  const asMonth = month ? years.map((year) => metDateMatcher(`${year}-${padNumber(month)}`)) : [];
  return [anyOf(asWord, ...asMonth, ...numericDateMatchers(word))];
}

/** A matcher for each term of the query, which takes that term in every sense that it can have. */
export function parseQuery(query: string, languageTag?: string): Matcher[] {
  const text = plainDigits(withoutInvisibles(query).normalize("NFKC"))
    .toLowerCase()
    .replace(QUOTES, " ");
  const years = text.match(YEAR) ?? [];
  return [...text.matchAll(NUMBER_OR_WORD)].flatMap(([word, number]) =>
    number ? numberTerms(fold(number)) : wordTerms(word, years, languageTag),
  );
}
