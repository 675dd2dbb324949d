import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from "libphonenumber-js";

import type { PhoneEntry } from "@/protocol/person";
import { cleanText } from "@/protocol/text";
import { fold } from "@/utils/text/fold";
import { withoutInvisibles } from "@/utils/text/invisible";

const ANY_DIGIT = /\p{Nd}/u;
const SEPARATORS = /[\s\p{Pd}−()（）[\]./]/gu;
// Anything more, such as an extension, a pause or a remark, has no place in E.164.
const BARE_NUMBER = /^\+?\p{Nd}+$/u;
const E164 = /^\+\d+$/;
const OTHER_DIGITS = /[٠-٩۰-۹]/g;
const EXTENSION = /(\d)[\s,;(]*(?:extension|ext|x)[\s.:=]*(?=\d)/i;
const SPELLED_DIGITS = /\d[-.]?[A-Z][A-Z\d-]+\b/g;
const KEYPAD = "22233344455566677778889999";

export function couldBePhone(text: string): boolean {
  return ANY_DIGIT.test(text);
}

/**
 * Gives E.164 where the number is valid and nothing would be lost, and otherwise the text as
 * written. Where the country came from `region`, it is a guess, so the text is kept beside it.
 */
export function parsePhone(text: string, region: string | undefined): Omit<PhoneEntry, "label"> {
  const written = cleanText(withoutInvisibles(text));
  const bare = written.replace(SEPARATORS, "").replace("＋", "+");
  if (!BARE_NUMBER.test(bare)) return { number: written };

  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const parsed = parsePhoneNumberFromString(bare, { defaultCountry, extract: false });
  if (!parsed?.isValid()) return { number: written };
  return bare.startsWith("+")
    ? { number: parsed.number }
    : { number: parsed.number, original: written };
}

/** A stored number as it is shown. */
export function formatPhone(number: string): string {
  if (!E164.test(number)) return number;
  const parsed = parsePhoneNumberFromString(number);
  return parsed?.number === number ? parsed.formatInternational() : number;
}

/** Equal for two stored numbers that differ only in how they are punctuated. */
export function phoneKey(number: string): string {
  if (E164.test(number)) return number;
  const key = fold(number)
    .replace(OTHER_DIGITS, parseDigits)
    .replace(EXTENSION, "$1,")
    .replace(SEPARATORS, "");
  return key || number;
}

function toKeypad(word: string): string {
  return word.replace(/[A-Z]/g, (letter) => KEYPAD.charAt(parseInt(letter, 36) - 10));
}

/** The keys to press. A comma is a pause, before an extension. */
function dialString(number: string): string {
  const key = phoneKey(number.replace(EXTENSION, "$1,").replace(SPELLED_DIGITS, toKeypad));
  return /[+*#]*\d[\d*#,;]*/.exec(key)?.[0].replaceAll("#", "%23") ?? "";
}

export function callLink(number: string): string {
  return `tel:${dialString(number)}`;
}

export function textLink(number: string): string {
  return `sms:${dialString(number).replace(/[,;].*/, "")}`;
}
