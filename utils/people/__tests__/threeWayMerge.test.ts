import fc from "fast-check";

import { personSchema } from "@/protocol/person";

import { blankPerson } from "../fields";
import { mergePersonVersions } from "../threeWayMerge";

const ID = "0b8f6c1e-5d3a-4c2b-9e7f-1a2b3c4d5e6f";
const phone = (n, label = "Mobile") => ({ label, number: `+1415555${1000 + n}` });
const email = (n, label = "") => ({ label, address: `olga${n}@example.com` });
const born = (birthdayDay, birthdayMonth, birthdayYear) => ({
  birthdayDay,
  birthdayMonth,
  birthdayYear,
});
const stored = (value) => value && JSON.parse(JSON.stringify(value));

const OLGA = {
  ...blankPerson("manual"),
  firstName: "Olga",
  lastName: "Berg",
  howMet: "Night train",
  city: "Leeds",
  ...born(1, 1),
  notes: "Tall\nHas a dog",
  tags: ["travel"],
  phones: [phone(1)],
  emails: [email(1)],
};

function merge(earlier, later, base = OLGA) {
  const versions = { base, earlier: { ...base, ...earlier }, later: { ...base, ...later } };
  return stored(mergePersonVersions({ id: ID, ...stored(versions) }));
}

const noted = (...lines) => ({ notes: [OLGA.notes, ...lines].join("\n") });

// prettier-ignore
test.each([
  ["a note and a city", noted("Sings"), { city: "Turin" }, { ...noted("Sings"), city: "Turin" }],
  ["two cities", { city: "Ghent" }, { city: "Turin" }, { city: "Turin", ...noted("City: Ghent") }],
  ["one city, spelt twice", { city: "sao paulo" }, { city: "São Paulo" }, { city: "São Paulo" }],
  ["a new city, and the old one cleared", { city: "Ghent" }, { city: "" }, { city: "Ghent" }],
  ["a cleared city and a tag", { city: undefined }, { tags: [] }, { city: undefined, tags: [] }],
  ["a first and a last name", { firstName: "Olya" }, { lastName: "Lind" }, { firstName: "Olya", lastName: "Lind" }],
  ["two last names", { lastName: "Holm" }, { lastName: "Lind" }, { lastName: "Lind", ...noted("Name: Olga Holm") }],
  ["each half of the name cleared", { firstName: "" }, { lastName: "" }, { lastName: "", ...noted("Name: Berg") }],
  ["a day and a month", born(1, 2), born(31, 1), { ...born(31, 1), ...noted("Birthday: 1 February") }],
  ["one birthday, once with its year", born(9, 5, 1990), born(9, 5), born(9, 5, 1990)],
  ["two how-met lines", { howMet: "Gym" }, { howMet: "Fair" }, { howMet: "Fair", ...noted("Also met: Gym") }],
  ["a line and a suggestion", { howMet: "Gym" }, { howMet: "Met on 5. März", howMetSuggested: true }, { howMet: "Gym" }],
  ["two met dates", { metDate: "2020-03-04" }, { metDate: "2021-01-01" }, { metDate: "2021-01-01", ...noted("Met on: 4 March 2020") }],
  ["a reminder and a city", { remindersOn: false }, { city: "Turin" }, { remindersOn: false, city: "Turin" }],
  [
    "numbers, a tag and a removed email",
    { phones: [phone(1), phone(2)], tags: ["travel", "work"] },
    { phones: [phone(1), phone(3)], emails: [] },
    { phones: [phone(1), phone(3), phone(2)], tags: ["travel", "work"], emails: [] },
  ],
  ["one tag, spelt twice", { tags: ["work"] }, { tags: ["Work"] }, { tags: ["Work"] }],
  ["a label and a new number", { phones: [phone(1, "Work")] }, { phones: [phone(1), phone(2)] }, { phones: [phone(1, "Work"), phone(2)] }],
  ["a label, and its number removed", { phones: [phone(1, "Work")] }, { phones: [] }, { phones: [phone(1, "Work")] }],
  ["two labels", { phones: [phone(1, "Boat")] }, { phones: [phone(1, "Work")] }, { phones: [phone(1, "Work")], ...noted("Boat: +14155551001") }],
  ["two lines of notes", noted("Sings"), noted("Rows"), noted("Rows", "Sings")],
  ["the same line of notes", noted("Sings"), noted("Rows", "Sings"), noted("Rows", "Sings")],
  ["an edited and an added line", { notes: "Very tall\nHas a dog" }, noted("Rows"), { notes: "Very tall\nHas a dog\nRows" }],
  ["two removed lines", { notes: "Tall" }, { notes: "Has a dog" }, { notes: "" }],
  ["two paragraphs", noted("", "Sings"), noted("", "Rows"), noted("", "Rows", "", "Sings")],
])("%s", (_name, earlier, later, expected) => {
  expect(merge(earlier, later)).toEqual({ merged: { ...OLGA, ...expected } });
});

test("without a base, all of both is kept", () => {
  const later = { ...blankPerson("manual"), firstName: "Olga", city: "Turin", phones: [phone(2)] };
  expect(mergePersonVersions({ id: ID, earlier: OLGA, later }).merged).toEqual({
    ...OLGA,
    city: "Turin",
    phones: [phone(2), phone(1)],
    ...noted("City: Leeds"),
  });
});

test("two phones' scans and imports are all remembered, with no line in notes", () => {
  const scanned = (letter, day, values) => ({
    linkedCardOwnerId: "olga",
    cardToken: letter.repeat(22),
    lastCard: { ownerId: "olga", displayName: "Olga Berg", handles: [], ...values },
    lastCardAt: `2027-03-0${day}T12:00:00.000Z`,
    importedContactId: `${letter}:1`,
    lastContacts: [{ id: letter, gave: letter }],
  });
  const { merged } = merge(
    scanned("a", 2, { city: "Lisbon" }),
    scanned("b", 1, { city: "Porto", email: "olga@example.com" }),
  );
  expect(merged).toEqual({
    ...OLGA,
    ...scanned("a", 2, { city: "Lisbon", email: "olga@example.com" }),
    otherCardTokens: ["b".repeat(22)],
    importedContactId: "b:1 a:1",
    lastContacts: ["b", "a"].map((letter) => ({ id: letter, gave: letter })),
  });
});

const many = (count, from, make) => Array.from({ length: count }, (_, n) => make(from + n));
const link = (n) => ({
  platform: "other",
  username: `site ${n}`,
  url: `https://example.com/${n}/${"x".repeat(1900)}`,
});

test.each([
  ["notes", (from) => ({ notes: `${from} ${"x".repeat(1500)}` })],
  ["a list", (from) => ({ phones: many(150, from, phone) })],
  ["the 64 kB", (from) => ({ handles: many(20, from, link) })],
])("with no room in %s, the earlier version becomes a second entry", (_name, fill) => {
  expect(merge(fill(100), fill(300))).toEqual({
    merged: { ...OLGA, ...fill(300) },
    overflow: { ...OLGA, ...fill(100), resemblesId: ID },
  });
});

test("what a later version of the app added or removed on either side holds", () => {
  const bluesky = { platform: "bluesky", username: "olga" };
  const base = { ...OLGA, photo: "old", mood: "calm" };
  const earlier = {
    photo: "new",
    mood: undefined,
    source: "tap",
    handles: [bluesky],
    phones: [{ ...phone(1), verified: true }],
  };
  const later = { phones: [phone(1, "Work")], pronouns: ["she"] };
  expect(merge(earlier, later, base).merged).toEqual({
    ...OLGA,
    ...earlier,
    ...later,
    phones: [{ ...phone(1, "Work"), verified: true }],
  });
});

test("a version that can't be read is left as it is, beside the one that can", () => {
  const unreadable = { name: { given: "Olga" } };
  for (const [earlier, later] of [
    [OLGA, unreadable],
    [unreadable, OLGA],
  ]) {
    expect(mergePersonVersions({ id: ID, earlier, later })).toEqual({
      merged: unreadable,
      overflow: OLGA,
    });
  }
});

describe("for any edits on two phones", () => {
  const SINGLES = ["firstName", "lastName", "howMet", "metPlace", "city"];
  const ITEMS = {
    tags: (text) => text,
    emails: (text) => ({ label: "", address: `${text}@example.com` }),
    handles: (text) => ({ platform: "x", username: text }),
  };
  const without = (items, place) => items.filter((_, index) => index !== place % items.length);
  const lines = (person) => (person.notes ? person.notes.split("\n") : []);

  // Each takes a text that no other edit uses, so that a value can be followed into the result.
  const EDITS = [
    ...SINGLES.map((field) => (_person, text) => ({ [field]: text })),
    ...SINGLES.slice(1).map((field) => () => ({ [field]: "" })),
    ...Object.entries(ITEMS).flatMap(([list, item]) => [
      (person, text) => ({ [list]: [...person[list], item(text)] }),
      (person, _text, place) => ({ [list]: without(person[list], place) }),
    ]),
    (person, text, place) => ({ notes: lines(person).toSpliced(place, 0, text).join("\n") }),
    (person, text) => ({ notes: [...lines(person), text.padEnd(600, ".")].join("\n") }),
    (person, _text, place) => ({ notes: without(lines(person), place).join("\n") }),
  ];
  const edits = fc.array(fc.tuple(fc.noBias(fc.constantFrom(...EDITS)), fc.nat(3)), {
    maxLength: 30,
    size: "max",
  });

  function edited(start, steps, side) {
    return steps.reduce((person, [edit, place], step) => {
      const next = { ...person, ...edit(person, `q${side}${step}q`, place) };
      return personSchema.safeParse(next).success ? next : person;
    }, start);
  }

  const versions = fc.tuple(edits, edits, edits).map(([first, onA, onB]) => {
    const base = edited(OLGA, first, "s");
    return { id: ID, base, earlier: edited(base, onA, "a"), later: edited(base, onB, "b") };
  });
  const holds = (check) => fc.assert(fc.property(versions, check), { seed: 11, numRuns: 400 });
  const valuesIn = (person) => JSON.stringify(person ?? {}).match(/q[sab]\d+q/g) ?? [];

  test("every value stays, unless a side that had it took it out", () => {
    let overflows = 0;
    holds((given) => {
      const { merged, overflow } = mergePersonVersions(given);
      const [base, earlier, later] = [given.base, given.earlier, given.later].map(valuesIn);
      const expected = [...earlier, ...later].filter(
        (value) => !base.includes(value) || (earlier.includes(value) && later.includes(value)),
      );
      const kept = [merged, overflow].flatMap(valuesIn);
      if (overflow) overflows += 1;
      else expect(expected).toEqual(expect.arrayContaining(kept));
      expect(kept).toEqual(expect.arrayContaining(expected));
      for (const person of [merged, overflow ?? merged]) personSchema.parse(person);
    });
    expect(overflows).toBeGreaterThan(0);
  });

  test("no value is there twice, but for a part of a name", () => {
    holds((given) => {
      const { firstName, lastName, ...rest } = mergePersonVersions(given).merged;
      expect(valuesIn(rest)).toEqual([...new Set(valuesIn(rest))]);
    });
  });

  test("merging the same version again changes nothing, with the base or without", () => {
    holds((given) => {
      for (const base of [given.base, undefined]) {
        const { merged } = mergePersonVersions({ ...given, base });
        expect(mergePersonVersions({ ...given, base, later: merged }).merged).toEqual(merged);
      }
    });
  });

  test("a side that changed nothing leaves the other's values as they are", () => {
    holds(({ id, base, later: changed }) => {
      for (const [earlier, later] of [
        [base, changed],
        [changed, base],
      ]) {
        const { merged, overflow } = mergePersonVersions({ id, base, earlier, later });
        const withBlanks = (person) => ({ metPlace: "", city: "", ...stored(person) });
        expect([withBlanks(merged), overflow]).toEqual([withBlanks(changed), undefined]);
      }
    });
  });
});
