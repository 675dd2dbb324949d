import { plainDigits } from "@/utils/text/digits";

import { COUNTRY_CODE, EXIT_PREFIX, SEPARATORS, SHORTEST_FULL_NUMBER } from "./written";

export interface SoughtNumber {
  /** What every match holds, which is far quicker to look for than the pattern. */
  digits: string;
  /** Matches a `numberLine` that has the number. */
  pattern: RegExp;
}

const NOT_IN_LINE = /[^\d+|]+/g;
const NUMBER_IN_TEXT = new RegExp(`\\+?\\d(?:(?:(?!\\n)${SEPARATORS.source}){0,3}\\d)+`, "gu");
const INTERNATIONAL = new RegExp(`^${EXIT_PREFIX}(${COUNTRY_CODE})0?(\\d+)`);
const WITH_TRUNK = /^0[1-9]/;
const NUMBER_START = "\\|";
const LONGEST_SHARED_ENDING = 10;

/** Someone's numbers as a search looks through them, such as "|+14155550132|5550133". */
export function numberLine(numbers: readonly string[]): string {
  const line = `|${numbers.join("|")}`;
  return line.search(NOT_IN_LINE) < 0 ? line : plainDigits(line).replace(NOT_IN_LINE, "");
}

/** Whatever in a text may be a phone number, as it is written there. */
export function numbersIn(text: string): string[] {
  return text.match(NUMBER_IN_TEXT) ?? [];
}

function after(before: string, digits: string): SoughtNumber {
  return { digits, pattern: new RegExp(`(?:${before})${digits}`) };
}

/** A number, or a part of one, that may be held with another prefix than the one typed. */
export function soughtNumber(text: string): SoughtNumber {
  const keys = text.replace(NOT_IN_LINE, "");
  const digits = keys.replaceAll("+", "");
  const [, country, national] = INTERNATIONAL.exec(keys) ?? [];
  if (national) {
    const trunk = national.length < SHORTEST_FULL_NUMBER ? "[018]?" : "\\d*";
    return after(`${NUMBER_START}(?:${EXIT_PREFIX}${country}0?|${trunk})`, national);
  }
  if (keys.startsWith("+")) return after(NUMBER_START + EXIT_PREFIX, digits);
  if (digits.length > LONGEST_SHARED_ENDING) {
    return after("", digits.slice(-LONGEST_SHARED_ENDING));
  }
  // The 0 of 07700 gives way to a country code. North America dials no such 0.
  return WITH_TRUNK.test(digits)
    ? after(`0|${NUMBER_START}${EXIT_PREFIX}(?!1)${COUNTRY_CODE}`, digits.slice(1))
    : after("", digits);
}
