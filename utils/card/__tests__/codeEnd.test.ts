import { endInWords, readEnd } from "../codeEnd";

const NOW = new Date(2027, 0, 8, 21, 30).getTime();
const LOCALE = { languageTag: "en-GB", region: "GB" };
const on = (day, month, year) => ({ day, month, year });

test.each([
  ["day", on("", "", ""), "tomorrow at 21:30"],
  ["week", on("", "", ""), "15 January at 21:30"],
  ["date", on("8", "1", "2027"), "8 January"],
  ["date", on(" ٢٩", "2", "2028"), "29 February 2028"],
])("an end of a %s (%j) is %s", (choice, date, words) => {
  expect(endInWords(readEnd(choice, date, NOW), NOW, LOCALE)).toBe(words);
});

test("a code works through the whole of its last day", () => {
  const end = Date.parse(readEnd("date", on("15", "1", "2027"), NOW));
  expect(end + 1).toBe(new Date(2027, 0, 16).getTime());
});

test.each([
  [on("7", "1", "2027"), "has passed"],
  [on("29", "2", "2027"), "doesn't have this day"],
  [on("15", "1", "27"), "a year like 2027"],
  [on("15", "1", ""), "a day, a month and a year"],
])("%j is refused", (date, reason) => {
  expect(() => readEnd("date", date, NOW)).toThrow(reason);
});
