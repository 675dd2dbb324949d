import fc from "fast-check";
import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from "libphonenumber-js";
import examples from "libphonenumber-js/mobile/examples";

import { e164Of } from "../e164";

const PREFIXES = ["", "0", "00", "1", "8", "18", "90", "99"];

test("reads every country's numbers as libphonenumber's parser does", () => {
  const anyDigits = fc.string({
    unit: fc.constantFrom(..."0123456789"),
    minLength: 4,
    maxLength: 12,
  });
  let valid = 0;
  for (const [seed, country] of getCountries().entries()) {
    const code = getCountryCallingCode(country);
    const nationals = [
      ...PREFIXES.map((prefix) => prefix + examples[country]),
      ...fc.sample(fc.noBias(anyDigits), { seed, numRuns: 30 }),
    ];
    for (const digits of nationals.flatMap((each) => [each, code + each, `+${code}${each}`])) {
      const parsed = parsePhoneNumberFromString(digits, digits[0] === "+" ? undefined : country);
      const expected = parsed?.isValid() ? parsed.number : undefined;
      expect(`${country} ${digits} ${e164Of(digits, country)}`).toBe(
        `${country} ${digits} ${expected}`,
      );
      if (expected) valid += 1;
    }
  }
  expect(valid).toBeGreaterThan(2000);
});

test.each(["+2105550132", "+99955501", "+4", "4155550132"])("%s has no country", (digits) => {
  expect(e164Of(digits, undefined)).toBeUndefined();
});
