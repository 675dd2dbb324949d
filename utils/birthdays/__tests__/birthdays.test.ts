import { inTimeZone, localMs } from "@/test/support/timeZone";

import { ageOf, daysUntilBirthday, formatBirthday } from "../birthdays";

test.each(["Europe/Berlin", "America/Los_Angeles"])("1 January 1990 is 1 January in %s", (zone) => {
  const birthday = { day: 1, month: 1, year: 1990 };
  inTimeZone(zone, () => {
    expect(formatBirthday(birthday, "en-GB")).toBe("1 January 1990");
    expect(daysUntilBirthday(birthday, localMs("2026-12-31T23:59"))).toBe(1);
    expect(ageOf(birthday, localMs("2026-12-31T23:59"))).toBe(36);
    expect(daysUntilBirthday(birthday, localMs("2027-01-01T00:00"))).toBe(0);
    expect(ageOf(birthday, localMs("2027-01-01T00:00"))).toBe(37);
    expect(daysUntilBirthday(birthday, localMs("2027-01-02T00:00"))).toBe(364);
  });
});

test("days are whole across a clock change", () => {
  inTimeZone("America/Los_Angeles", () => {
    expect(daysUntilBirthday({ day: 20, month: 3 }, localMs("2027-03-13T23:30"))).toBe(7);
    expect(daysUntilBirthday({ day: 13, month: 11 }, localMs("2027-11-06T00:30"))).toBe(7);
  });
});

test("29 February is kept on the 28th in a common year", () => {
  const birthday = { day: 29, month: 2, year: 2000 };
  expect(formatBirthday({ day: 29, month: 2 }, "en-US")).toBe("February 29");
  expect(daysUntilBirthday(birthday, localMs("2027-02-28T12:00"))).toBe(0);
  expect(ageOf(birthday, localMs("2027-02-28T12:00"))).toBe(27);
  expect(daysUntilBirthday(birthday, localMs("2028-02-28T12:00"))).toBe(1);
  expect(ageOf(birthday, localMs("2028-02-28T12:00"))).toBe(27);
});

test("there is no age without a year, or before the birth", () => {
  const now = localMs("2027-01-07T12:00");
  expect(ageOf({ day: 9, month: 5 }, now)).toBeUndefined();
  expect(ageOf({ day: 9, month: 5, year: 2027 }, now)).toBeUndefined();
  expect(ageOf({ day: 2, month: 1, year: 2027 }, now)).toBe(0);
});
