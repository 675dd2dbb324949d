import { inTimeZone, localMs } from "@/test/support/timeZone";

import { dayPeriods, formatIsoDate, formatMoment, localIsoDate, monthNames } from "../dates";

test("the local date is the phone's, not Greenwich's", () => {
  const moment = Date.parse("2027-01-01T03:00Z");
  expect(inTimeZone("America/Los_Angeles", () => localIsoDate(moment))).toBe("2026-12-31");
  expect(inTimeZone("Europe/Berlin", () => localIsoDate(moment))).toBe("2027-01-01");
});

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
  "a stored date is the same day in %s",
  (zone) => {
    inTimeZone(zone, () => {
      expect(formatIsoDate("2027-03-03", "en-US")).toBe("March 3, 2027");
      expect(formatIsoDate("2027-03-03", "de-DE")).toBe("3. März 2027");
    });
  },
);

test("a year below 100 is not moved to the 1900s", () => {
  expect(formatIsoDate("0090-05-09", "en-GB")).toBe("9 May 90");
});

test("months are Gregorian also where the locale prefers another calendar", () => {
  expect(monthNames("en-US")).toHaveLength(12);
  expect(monthNames("en-US-u-ca-persian")[0]).toBe("January");
  expect(monthNames("fr-FR")[11]).toBe("décembre");
});

test("dates are Gregorian on an engine that ignores the calendar option", () => {
  const Real = Intl.DateTimeFormat;
  const engine = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, { calendar, ...options }) => new Real(locale, options));
  const written = ["fa-IR", "th-TH", "es-ES"].map((tag) => formatIsoDate("1990-05-09", tag));
  engine.mockRestore();
  expect(written).toEqual(["9 May 1990", "9 May 1990", "9 de mayo de 1990"]);
});

test.each([
  ["en-US", ["AM", "PM"]],
  ["ar-EG", ["ص", "م"]],
  ["en-GB", []],
  ["de-DE", []],
  ["fr-CA", []],
])("%s has the day periods %j", (languageTag, periods) => {
  expect(dayPeriods({ languageTag })).toEqual(periods);
});

test("the phone's 24-hour switch comes before its language's habit", () => {
  const evening = localMs("2027-01-07T21:05");
  const american = { languageTag: "en-US", uses24Hours: true };
  expect(formatMoment(evening, evening, american)).toBe("Today at 21:05");
  expect(dayPeriods(american)).toEqual([]);
  expect(dayPeriods({ languageTag: "en-GB", uses24Hours: false })).toEqual(["am", "pm"]);
});

test.each([
  ["2027-01-07T21:05", "Today at 21:05"],
  ["2027-01-06T23:59", "Yesterday at 23:59"],
  ["2027-01-08T10:00", "Tomorrow at 10:00"],
  ["2027-03-14T10:00", "14 March at 10:00"],
  ["2026-12-30T10:00", "30 December 2026 at 10:00"],
])("on 7 January 2027, %s reads as %s", (reading, text) => {
  expect(
    formatMoment(localMs(reading), localMs("2027-01-07T00:01"), { languageTag: "en-GB" }),
  ).toBe(text);
});
