import { readEmail, readPhone } from "../contactText";

test.each([
  " ana@example.com\n",
  "\u202aana@example.com\u202c",
  "Ana Ruiz <ana@example.com>",
  "mailto:ana@example.com",
])("%j is read as the plain address", (text) => {
  expect(readEmail(text)).toBe("ana@example.com");
});

test.each(["", "n/a", "ana@example", "ana@example.com, kofi@example.com"])(
  "%j is not an address",
  (text) => {
    expect(() => readEmail(text)).toThrow("Enter an email address like name@example.com.");
  },
);

test("a phone number needs digits, and is kept as written when it is not a full one", () => {
  expect(readPhone(" +1 415-555-0132 ", "US")).toEqual({ number: "+14155550132" });
  expect(readPhone("*86", "US")).toEqual({ number: "*86" });
  expect(() => readPhone("ask her", "US")).toThrow("A phone number needs digits.");
  expect(() => readPhone("1".repeat(101), "US")).toThrow("Use 100 characters or fewer.");
});
