import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from "libphonenumber-js";

import type { PhoneEntry } from "@/protocol/person";
import { cleanText } from "@/protocol/text";
import { fold } from "@/utils/text/fold";
import { withoutInvisibles } from "@/utils/text/invisible";

import { e164Of } from "./e164";
import { EXTENSION, firstNumberIn, MOST_DIGITS, plainKeys, SEPARATORS } from "./written";

type StoredPhone = Omit<PhoneEntry, "label">;

const ANY_DIGIT = /\p{Nd}/u;
// Anything more, such as an extension, a pause or a remark, has no place in E.164.
const BARE_NUMBER = /^\+?\d+$/;
// Nearly every number is written like this, and needs no folding.
const PLAIN_NUMBER = /^[+(]?\d[\d ().-]*$/;
const PLAIN_SEPARATORS = /[ ().-]/g;
const E164 = /^\+\d+$/;

export function couldBePhone(text: string): boolean {
  return ANY_DIGIT.test(text);
}

function countryOf(region: string | undefined): CountryCode | undefined {
  return region && isSupportedCountry(region) ? region : undefined;
}

/** The digits of text that is one number and nothing else. */
function bareNumberIn(written: string): string | undefined {
  const keys = plainKeys(written);
  const bare = keys.replace(SEPARATORS, "");
  return BARE_NUMBER.test(bare) && firstNumberIn(keys) === keys ? bare : undefined;
}

/** Whether the text is one number that lacks digits. */
export function looksIncomplete(text: string, region: string | undefined): boolean {
  const bare = bareNumberIn(cleanText(withoutInvisibles(text)));
  const fault = bare && validatePhoneNumberLength(bare, countryOf(region));
  return fault === "TOO_SHORT" || fault === "INVALID_LENGTH";
}

/**
 * Gives E.164 where the text is one valid number and nothing would be lost, and otherwise the text
 * as written. Where the country came from `region`, it is a guess, so the text is kept beside it.
 */
export function parsePhone(text: string, region: string | undefined): StoredPhone {
  const written = cleanText(withoutInvisibles(text));
  const bare = bareNumberIn(written);
  if (!bare) return { number: written };

  const number = e164Of(bare, countryOf(region));
  if (!number || number.slice(1).length > MOST_DIGITS) return { number: written };
  return bare.startsWith("+") ? { number } : { number, original: written };
}

/** The country in whose national form a stored number was written, if it was. */
export function regionWrittenIn({ number, original }: StoredPhone): string | undefined {
  if (!original) return undefined;
  const country = parsePhoneNumberFromString(number)?.country;
  return parsePhone(original, country).number === number ? country : undefined;
}

/** A stored number as it is shown. */
export function formatPhone(number: string): string {
  if (!E164.test(number)) return number;
  const parsed = parsePhoneNumberFromString(number);
  return parsed?.number === number ? parsed.formatInternational() : number;
}

/** Equal for two stored numbers that differ only in how they are punctuated. */
export function phoneKey(number: string): string {
  if (BARE_NUMBER.test(number)) return number;
  if (PLAIN_NUMBER.test(number)) return number.replace(PLAIN_SEPARATORS, "");
  return fold(number).replace(EXTENSION, "$1,").replace(SEPARATORS, "") || number;
}
