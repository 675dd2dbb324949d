import { getCountries, getCountryCallingCode } from "libphonenumber-js";

import { formatPhone, looksIncomplete, parsePhone, phoneKey } from "../phones";
import { COUNTRY_CODE } from "../written";

describe("parsePhone", () => {
  test.each([
    "+1 415-555-0132",
    " +1 (415) 555.0132 ",
    "\u202a+1\u00a0415\u2011555\u20110132\u202c",
    "＋１ ４１５ ５５５ ０１３２",
    "(+1) 415 555 0132",
  ])("%s names its country, so it becomes E.164 in any region", (text) => {
    for (const region of ["US", "DE", "419", undefined]) {
      expect(parsePhone(text, region)).toEqual({ number: "+14155550132" });
    }
  });

  test.each([
    ["(415) 555-0132", "US", "+14155550132"],
    ["(415) 555-0132", "DE", "+494155550132"],
    ["020 7946 0958", "GB", "+442079460958"],
    ["0044 20 7946 0958", "DE", "+442079460958"],
    ["٠١٠٠١٢٣٤٥٦٧", "EG", "+201001234567"],
    ["९८७६५४३२१०", "IN", "+919876543210"],
    ["๐๘๑๒๓๔๕๖๗๘", "TH", "+66812345678"],
    ["𝟺𝟷𝟻𝟻𝟻𝟻𝟶𝟷𝟹𝟸", "US", "+14155550132"],
    ["415·555·0132", "US", "+14155550132"],
    ["415/555/0132", "US", "+14155550132"],
    ["(415) 555/0132", "US", "+14155550132"],
    ["090ー1234ー5678", "JP", "+819012345678"],
    ["030/1234567", "DE", "+49301234567"],
    ["0049 (0)33203 / 12345", "DE", "+493320312345"],
  ])("%s in %s keeps its text beside the guess", (text, region, number) => {
    expect(parsePhone(text, region)).toEqual({ number, original: text });
  });

  test.each([
    ["+49 30/1234567", "+49301234567"],
    ["+44 (0)20 7946 0958", "+442079460958"],
    ["+36/30/123-4567", "+36301234567"],
  ])("%s is one number", (text, number) => {
    expect(parsePhone(text, "US")).toEqual({ number });
  });

  test.each([
    "+49 711 123456 / 123457",
    "+49 711 123456 123457",
    "+49 30 1234567/68",
    "+49 30 1234567／68",
    "030/1234567/68",
    "523456 / 523457",
    "+39 02 1234567/8",
    "+43 1 5123456 (2)",
    "+43 1 5123456 ②",
  ])("%s is not joined into one number", (text) => {
    expect(parsePhone(text, "DE")).toEqual({ number: text });
  });

  test.each([
    "*86",
    "555-0132",
    "+1 415 555 0132 x204",
    "+1 415 555 0132,,1234#",
    "415 555 0132 (evenings)",
    "415 555 0132 / 415 555 0133",
    "1-800-FLOWERS",
    "",
  ])("%s is kept as written", (text) => {
    expect(parsePhone(text, "US")).toEqual({ number: text });
  });

  test("a national number stays as written on a phone with no region", () => {
    expect(parsePhone("(415) 555-0132", undefined)).toEqual({ number: "(415) 555-0132" });
  });
});

test.each([
  ["+14155550132", "+1 415 555 0132"],
  ["+442079460958", "+44 20 7946 0958"],
  ["+1 415 555 0132 x204", "+1 415 555 0132 x204"],
  ["+999123", "+999123"],
  ["*86", "*86"],
])("%s is shown as %s", (number, shown) => {
  expect(formatPhone(number)).toBe(shown);
});

describe("phoneKey", () => {
  test.each([
    ["555-0132", "555 0132"],
    ["+14155550132", "+1 (415) 555-0132"],
    ["+1 415 555 0132 x204", "+1-415-555-0132, Ext. 204"],
    ["٥٥٥٠١٣٢", "5550132"],
    ["५५५·०१३२", "555ー0132"],
  ])("%s is %s", (left, right) => {
    expect(phoneKey(left)).toBe(phoneKey(right));
  });

  test.each([
    ["+14155550132", "+494155550132"],
    ["+14155550132", "+1 415 555 0132 x204"],
    ["+1 415 555 0132 x204", "+1 415 555 0132 x205"],
    ["*86", "86"],
    ["ask Jo", "ask Pat"],
  ])("%s is not %s", (left, right) => {
    expect(phoneKey(left)).not.toBe(phoneKey(right));
  });
});

test("every country's code is told from the digits after it", () => {
  for (const code of getCountries().map((country) => getCountryCallingCode(country))) {
    const starts = [1, 2, 3].map((length) => `${code}55`.slice(0, length));
    expect(starts.filter((start) => new RegExp(`^${COUNTRY_CODE}$`).test(start))).toEqual([code]);
  }
});

test.each([
  ["415 555 017", true],
  ["+33 6 62 65", true],
  ["415 555 0170", false],
  ["415 555 0170 x12", false],
  ["555 (desk)", false],
  ["", false],
])("whether %j looks incomplete is %s", (text, expected) => {
  expect(looksIncomplete(text, "US")).toBe(expected);
});
