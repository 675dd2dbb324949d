import { callLink, formatPhone, parsePhone, phoneKey, textLink } from "../phones";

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
  ])("%s in %s keeps its text beside the guess", (text, region, number) => {
    expect(parsePhone(text, region)).toEqual({ number, original: text });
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

test.each([
  ["+14155550132", "tel:+14155550132", "sms:+14155550132"],
  ["+1 415 555 0132 x204", "tel:+14155550132,204", "sms:+14155550132"],
  ["555-0132X204", "tel:5550132,204", "sms:5550132"],
  ["*86#", "tel:*86%23", "sms:*86%23"],
  ["1-800-FLOWERS", "tel:18003569377", "sms:18003569377"],
  ["555-0132 (after 6)", "tel:5550132", "sms:5550132"],
  ["555-0132?body=hello 1", "tel:5550132", "sms:5550132"],
])("%s is called by %s and texted by %s", (number, call, text) => {
  expect([callLink(number), textLink(number)]).toEqual([call, text]);
});
