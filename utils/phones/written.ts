import { plainDigits } from "@/utils/text/digits";

/** What people put between groups of digits. A Japanese keyboard gives "ー" for a hyphen. */
export const SEPARATORS = /[\s\p{Pd}−ーｰ·•‧∙⋅・･()[\]./]/gu;
/** An extension's mark, after the last digit of its number. */
export const EXTENSION = /(\d)[\s,;(]*(?:extension|ext|x)[\s.:=]*(?=\d)/i;
/** The most that E.164 allows, with the country code. */
export const MOST_DIGITS = 15;
/** With fewer digits it may be a room, a year or a part of many numbers. */
export const SHORTEST_FULL_NUMBER = 7;

/** Patterns to build on. No country code begins another, so its first digits tell its length. */
export const EXIT_PREFIX = "(?:\\+|00)";
/** An extension or a PIN, before which a semicolon makes the phone wait. */
export const KEYS_AFTER_WAIT = "(?:ext=|[\\d*,]{1,40}#|[\\d*,]{1,6}(?:$|[;\\n]| :::))";
export const COUNTRY_CODE =
  "(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|" +
  "(?:2[1-689]|3[578]|42|5[09]|6[7-9]|8[0357-9]|9[679])\\d)";

const BEFORE_AREA_CODE = new RegExp(`^(?:${EXIT_PREFIX}${COUNTRY_CODE})?0?`);
const LONGEST_AREA_CODE = 5;
// Slashes between short groups, as in 415/555/0132 and (415) 555/0132, part nothing.
const BRACKET_OR_SLASH = /[([]|\/(?<!\/\d{1,4}\/)(?!(?<=\b\d{3}\W{1,2}\d{3}\/)\d{4}\b)/g;
const COULD_BE_TWO = /^.{6,}[([/]/s;
const PLAIN = /^[ -~]*$/;
const FULL_WIDTH = /[！-～]/g;

/** Digits and signs as a keypad has them. `fold` would also make digits of "²" and "②". */
export function plainKeys(text: string): string {
  if (PLAIN.test(text)) return text;
  return plainDigits(text).replace(FULL_WIDTH, (sign) => sign.normalize("NFKC"));
}

/** A slash or bracket beyond the area code starts something else: a second number, or a remark. */
export function firstNumberIn(keys: string): string {
  if (!COULD_BE_TWO.test(keys)) return keys;
  for (const { index } of keys.matchAll(BRACKET_OR_SLASH)) {
    const before = keys.slice(0, index);
    const national = before.replace(SEPARATORS, "").replace(BEFORE_AREA_CODE, "");
    if (national.length > LONGEST_AREA_CODE) return before;
  }
  return keys;
}
