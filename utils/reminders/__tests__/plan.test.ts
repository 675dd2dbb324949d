import fc from "fast-check";

import type { Person } from "@/protocol/person";
import { inTimeZone, localMs } from "@/test/support/timeZone";
import { localIsoDate } from "@/utils/dates/dates";
import { blankPerson } from "@/utils/people/fields";

import { planReminders } from "../plan";
import { LEADS, type Lead } from "@/protocol/reminders";
import { joinTime } from "../timeOfDay";

function born(day: number, month: number, more: Partial<Person> = {}): Person {
  const names = { id: "ana", firstName: "Ana", lastName: "Ruiz" };
  return { ...blankPerson("manual"), ...names, birthdayDay: day, birthdayMonth: month, ...more };
}

const apart = (people: Person[]) => people.map((person) => [person]);

function plan(people: Person[], leadDays: Lead[], now: string, time = "09:00") {
  return planReminders(apart(people), { enabled: true, leadDays, time }, localMs(now), "en-US");
}

const daysOf = (reminders: { at: Date }[]) => reminders.map(({ at }) => localIsoDate(at.getTime()));

test("tomorrow's birthday with a day's lead is due today, until that time has come", () => {
  const ana = born(8, 1, { birthdayYear: 1995 });
  expect(plan([ana], [1], "2027-01-07T08:59:59")).toEqual([
    {
      personId: "ana",
      at: new Date("2027-01-07T09:00"),
      title: "Ana Ruiz's birthday is tomorrow",
      body: "Turns 32 on Friday, January 8.",
    },
  ]);
  expect(daysOf(plan([ana], [1], "2027-01-07T09:00"))).toEqual(["2028-01-07"]);
});

test("each chosen lead gives a reminder, soonest first", () => {
  const reminders = plan([born(20, 1)], [0, 1, 3, 7], "2027-01-07T12:00");
  expect(daysOf(reminders)).toEqual(["2027-01-13", "2027-01-17", "2027-01-19", "2027-01-20"]);
  expect(reminders.map(({ title }) => title.split(" is ")[1])).toEqual([
    "in a week",
    "in 3 days",
    "tomorrow",
    "today",
  ]);
  expect(reminders[0]!.body).toBe("It's on Wednesday, January 20.");
});

test("29 February with a day's lead is 27 February 2027, and 28 February 2028", () => {
  expect(daysOf(plan([born(29, 2)], [1], "2027-01-07T12:00"))).toEqual(["2027-02-27"]);
  expect(daysOf(plan([born(29, 2)], [1], "2027-03-01T12:00"))).toEqual(["2028-02-28"]);
});

test("2 January with a week's lead is 26 December, with the age of the new year", () => {
  const people = [born(2, 1, { birthdayYear: 1986 })];
  const before = plan(people, [7], "2026-12-20T12:00");
  expect(daysOf(before)).toEqual(["2026-12-26"]);
  expect(before[0]!.body).toBe("Turns 41 on Saturday, January 2.");
  expect(daysOf(plan(people, [7], "2026-12-28T12:00"))).toEqual(["2027-12-26"]);
});

test.each([
  ["Europe/Berlin", 1, 1, "09:00", "2027-01-01T08:00Z", "2026-12-25T08:00Z"],
  ["America/Los_Angeles", 1, 1, "09:00", "2027-01-01T17:00Z", "2026-12-25T17:00Z"],
  // The clocks go forward on 14 March, and back on 7 November.
  ["America/Los_Angeles", 15, 3, "09:00", "2027-03-15T16:00Z", "2027-03-08T17:00Z"],
  ["America/Los_Angeles", 8, 11, "09:00", "2027-11-08T17:00Z", "2027-11-01T16:00Z"],
  // A time that is skipped comes an hour on, and one that is repeated comes once.
  ["America/Los_Angeles", 14, 3, "02:30", "2027-03-14T10:30Z", "2027-03-07T10:30Z"],
  ["America/Los_Angeles", 7, 11, "01:30", "2027-11-07T08:30Z", "2027-10-31T08:30Z"],
])(
  "in %s, a birthday on %d/%d is reminded at %s local time",
  (zone, day, month, time, onTheDay, weekBefore) => {
    const reminders = inTimeZone(zone, () =>
      plan([born(day, month, { birthdayYear: 1990 })], [0, 7], "2026-12-01T12:00", time),
    );
    expect(reminders.map(({ at }) => at)).toEqual([new Date(weekBefore), new Date(onTheDay)]);
  },
);

test("nothing is planned without a birthday, a lead, or either switch", () => {
  const now = "2027-01-07T12:00";
  const unknown = { ...blankPerson("scan"), id: "ben", firstName: "Ben" };
  expect(plan([unknown, born(9, 5, { remindersOn: false })], [0], now)).toEqual([]);
  expect(plan([born(9, 5)], [], now)).toEqual([]);
  expect(
    planReminders(
      [[born(9, 5)]],
      { enabled: false, leadDays: [0], time: "09:00" },
      localMs(now),
      "en-US",
    ),
  ).toEqual([]);
});

test("of those who share a birthday, each has their own switch", () => {
  const group = [false, true, true].map((remindersOn, at) =>
    born(9, 5, { id: `p${at}`, remindersOn }),
  );
  const settings = { enabled: true, leadDays: [0 as const], time: "09:00" };
  const reminders = planReminders([group], settings, localMs("2027-01-07T12:00"), "en-US");
  expect(reminders.map(({ personId }) => personId)).toEqual(["p1", "p2"]);
});

test.each([
  [64, []],
  [65, [63]],
  [1000, [63]],
])("of %d reminders 64 are kept, and those at %j say to open the app", (count, positions) => {
  const people = Array.from({ length: count }, (_, index) => born(9, 5, { id: `p${index}` }));
  const reminders = plan(people, [0], "2027-01-07T12:00");
  expect(reminders).toHaveLength(64);
  expect(
    reminders.flatMap(({ body }, index) => (body.includes("Open Evermet") ? [index] : [])),
  ).toEqual(positions);
});

/** Turns the calendar a day at a time, and asks of each person and lead whether it is their day. */
function walkCalendar(people: Person[], leads: Lead[], now: Date, hour: number, minute: number) {
  const found = new Map<string, { personId: string; ms: number }>();
  for (let offset = 0; offset < 370; offset += 1) {
    const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate() + offset];
    const ms = new Date(year, month, day, hour, minute).getTime();
    for (const lead of ms > now.getTime() ? leads : []) {
      const [date, after] = [lead, lead + 1].map(
        (days) => new Date(Date.UTC(year, month, day + days)),
      );
      const endsMonth = after!.getUTCDate() === 1;
      for (const { id, birthdayDay, birthdayMonth } of people) {
        const gap = birthdayDay! - date!.getUTCDate();
        const isTheirs =
          birthdayMonth === date!.getUTCMonth() + 1 && (gap === 0 || (gap > 0 && endsMonth));
        if (isTheirs && !found.has(`${id} ${lead}`))
          found.set(`${id} ${lead}`, { personId: id, ms });
      }
    }
  }
  return [...found.values()];
}

test.each(["America/Santiago", "Australia/Lord_Howe", "Europe/Berlin"])(
  "in %s, any plan is the first 64 that a walk through the calendar finds",
  (zone) => {
    const dayOfLeapYear = fc.oneof(
      fc.integer({ min: 1, max: 366 }),
      fc.constantFrom(1, 59, 60, 61, 366),
    );
    const property = fc.property(
      fc.array(dayOfLeapYear, { maxLength: 40, size: "max" }),
      fc.subarray([...LEADS]),
      fc.date({ min: new Date("2027-01-01"), max: new Date("2029-01-01"), noInvalidDate: true }),
      fc.record({ hour: fc.nat(23), minute: fc.nat(59) }),
      (days, leadDays, now, time) => {
        const people = days.map((day, index) => {
          const date = new Date(Date.UTC(2000, 0, day));
          return born(date.getUTCDate(), date.getUTCMonth() + 1, { id: `p${index}` });
        });
        const expected = walkCalendar(people, leadDays, now, time.hour, time.minute);
        const planned = planReminders(
          apart(people),
          { enabled: true, leadDays, time: joinTime(time) },
          now.getTime(),
          "en-US",
        );
        expect(planned.map(({ at }) => at.getTime())).toEqual(
          expected.slice(0, 64).map(({ ms }) => ms),
        );
        const due = new Set(expected.map(({ personId, ms }) => `${personId} ${ms}`));
        expect(
          planned.filter(({ personId, at }) => !due.delete(`${personId} ${at.getTime()}`)),
        ).toEqual([]);
      },
    );
    inTimeZone(zone, () => fc.assert(property, { seed: 64, numRuns: 60 }));
  },
);
