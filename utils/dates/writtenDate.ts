import { daysInMonth } from "@/protocol/birthday";
import type { ContactDate } from "@/types/addressBook";
import { fold } from "@/utils/text/fold";

import { monthNames } from "./dates";

export type DateOrder = "dayFirst" | "monthFirst";
/** The real day that a text names under each order. Most spellings give the same for both. */
export type DateReadings = Partial<Record<DateOrder, ContactDate>>;

const LONGEST_DATE = 60;
const MONTH_LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl"];
const SHORTEST_MONTH_NAME = 3;
const TIME_OF_DAY = /(?:(?<=\d)t\d\d|\s\d{1,2}:\d\d).*$/;
const WITHOUT_SEPARATORS = /^(\d{4}|--)(\d\d)(\d\d)$/;
const DAY_NUMBER = /^\d{5}$/;
const FILLER_WORD =
  /^(?:st|nd|rd|th|the|of|de|er|[年月日년월일]|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)$/;

const monthsByLanguage = new Map<string, string[]>();

/** From 1 to 12, or 0 if the word starts no month's name in this language or a common one. */
export function monthNamed(foldedWord: string, languageTag?: string): number {
  if (foldedWord.length < SHORTEST_MONTH_NAME) return 0;
  for (const language of languageTag ? [languageTag, ...MONTH_LANGUAGES] : MONTH_LANGUAGES) {
    let names = monthsByLanguage.get(language);
    if (!names) monthsByLanguage.set(language, (names = monthNames(language).map(fold)));
    const index = names.findIndex((name) => name.startsWith(foldedWord));
    if (index >= 0) return index + 1;
  }
  return 0;
}

function fullYear(digits: string, thisYear: number | undefined): number | undefined {
  if (digits.length === 4) return Number(digits);
  if (digits.length !== 2 || !thisYear) return undefined;
  return thisYear - ((thisYear - Number(digits)) % 100);
}

/** A date whose cell has lost its format is a count of days from 30 December 1899. */
function spreadsheetDate(days: number): string {
  return new Date(Date.UTC(1899, 11, 30 + days)).toISOString();
}

/**
 * Reads a date as files and people spell it: "1990-05-09", "--0509", "9.5.1990", "May 9th".
 * A year of two digits is the latest such year up to `thisYear`, and is not read without it.
 */
export function readWrittenDate(text: string, thisYear?: number): DateReadings {
  if (text.length > LONGEST_DATE) return {};
  if (thisYear && DAY_NUMBER.test(text)) return readWrittenDate(spreadsheetDate(Number(text)));
  const plain = fold(text).trim().replace(TIME_OF_DAY, "").replace(WITHOUT_SEPARATORS, "$1-$2-$3");
  const words = (plain.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER_WORD.test(word));
  const numbers: string[] = plain.match(/\d+/g) ?? [];
  const parts = numbers.length + words.length;
  if (words.length > 1 || parts < 2 || parts > 3) return {};

  const isYearFirst = numbers[0]?.length === 4;
  const yearDigits = parts === 3 ? (isYearFirst ? numbers.shift() : numbers.pop()) : undefined;
  const year = yearDigits ? fullYear(yearDigits, thisYear) : undefined;
  if (yearDigits && year === undefined) return {};
  const realDay = (day: number, month: number): ContactDate | undefined =>
    month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(month, year)
      ? { day, month, year }
      : undefined;

  const [first = 0, second = 0] = numbers.map(Number);
  if (!words[0] && !isYearFirst && !plain.startsWith("--")) {
    return { dayFirst: realDay(first, second), monthFirst: realDay(second, first) };
  }
  const date = words[0] ? realDay(first, monthNamed(words[0])) : realDay(second, first);
  return { dayFirst: date, monthFirst: date };
}

/** The date, unless it takes knowing the order to tell. */
export function certainDate({ dayFirst, monthFirst }: DateReadings): ContactDate | undefined {
  if (dayFirst && monthFirst && dayFirst.day !== monthFirst.day) return undefined;
  return dayFirst ?? monthFirst;
}
