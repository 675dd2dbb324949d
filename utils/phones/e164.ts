import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  PhoneNumber,
  type CountryCode,
} from "libphonenumber-js";

import { COUNTRY_CODE } from "./written";

const INTERNATIONAL = new RegExp(`^\\+(${COUNTRY_CODE})(\\d+)`);
// No country has a trunk, carrier or exit prefix that starts like this.
const UNPREFIXED = /^(?:[2-7]|9[1-8])/;

/** The usual case, which needs a third of the parser's work: there is no prefix to take off. */
function unprefixedE164(digits: string, country: CountryCode | undefined): string | undefined {
  const [, code = country && getCountryCallingCode(country), national = digits] =
    INTERNATIONAL.exec(digits) ?? [];
  // Some people write their country's code without its plus.
  if (!code || !UNPREFIXED.test(national) || digits.startsWith(code)) return undefined;
  const number = `+${code}${national}` as const;
  try {
    return new PhoneNumber(number).isValid() ? number : undefined;
  } catch {
    // No country has this code.
    return undefined;
  }
}

function parsedE164(digits: string, defaultCountry: CountryCode | undefined): string | undefined {
  const parsed = parsePhoneNumberFromString(digits, defaultCountry);
  return parsed?.isValid() ? parsed.number : undefined;
}

/** The E.164 form of digits as dialled in `country`, or after a plus, if they are a valid number. */
export function e164Of(digits: string, country: CountryCode | undefined): string | undefined {
  const dialledIn = digits.startsWith("+") ? undefined : country;
  return unprefixedE164(digits, dialledIn) ?? parsedE164(digits, dialledIn);
}
