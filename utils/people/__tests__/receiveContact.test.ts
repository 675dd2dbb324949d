import fc from "fast-check";

import { personSchema } from "@/protocol/person";

import { blankPerson } from "../fields";
import { fingerprint } from "../lastContacts";
import { receiveContact } from "../receiveContact";

const phone = (n, label) => ({ label, number: `+1415555010${n}` });
const AIKO = {
  name: "Aiko Mori",
  city: "Utrecht",
  phones: [phone(1, "Mobile"), phone(2, "Work")],
  emails: [],
  handles: [],
  tags: ["Choir"],
  notes: "Company: Fieldstone\n\nOwes me a book",
};

const imported = (person, changes = {}, importId = "phone:1") =>
  receiveContact(person, { importId, details: { ...AIKO, ...changes } }).fields;
const aiko = imported(blankPerson("import"));
const trimmed = {
  ...aiko,
  lastName: "",
  phones: [phone(1, "Mobile")],
  city: undefined,
  tags: [],
  notes: "Mine",
};
const valuesOf = ({ lastContacts, ...values }) => values;

test("a new contact comes whole", () => {
  const { name, ...rest } = AIKO;
  expect(aiko).toMatchObject({ firstName: "Aiko", lastName: "Mori", ...rest });
});

test.each(["phone:1", "tablet:9"])("what the user removed stays removed under the id %s", (id) => {
  expect(valuesOf(imported(trimmed, {}, id))).toEqual(valuesOf(trimmed));
  const emails = [{ label: "", address: "aiko@example.com" }];
  expect(valuesOf(imported(trimmed, { emails }, id))).toEqual({ ...valuesOf(trimmed), emails });
});

test("what the user removed can't be read in the entry", () => {
  expect(JSON.stringify(trimmed)).not.toMatch(/mori|utrecht|5550102|choir|fieldstone|book/i);
});

test("a value that changed at the source replaces its old self, also when it changes back", () => {
  const moved = imported(aiko, { city: "Leiden", phones: [phone(1, "Mobile"), phone(3, "Work")] });
  expect(moved).toMatchObject({
    city: "Leiden",
    phones: [phone(1, "Mobile"), phone(3, "Work")],
    notes: AIKO.notes,
  });
  expect(imported(moved)).toEqual(aiko);
});

test("a number with another label takes no place, and one that is gone at the source stays", () => {
  expect(imported(aiko, { phones: [phone(3, "Home")] }).phones).toEqual([
    ...AIKO.phones,
    phone(3, "Home"),
  ]);
});

test("the user's own values stay, and a differing one goes to notes once", () => {
  const typed = {
    ...blankPerson("manual"),
    firstName: "Aiko",
    city: "York",
    phones: [phone(2, "Work")],
  };
  const linked = imported(typed, { notes: "" });
  expect(linked).toMatchObject({ lastName: "Mori", city: "York", notes: "City: Utrecht" });
  expect(
    imported({ ...linked, notes: "" }, { notes: "", phones: [phone(3, "Work")] }),
  ).toMatchObject({
    notes: "",
    phones: [phone(2, "Work"), phone(1, "Mobile"), phone(3, "Work")],
  });
});

test("a second contact of the same person replaces nothing of the first's", () => {
  expect(imported(aiko, { city: "Leiden", phones: [phone(3, "Work")] }, "phone:2")).toMatchObject({
    city: "Utrecht",
    phones: [...AIKO.phones, phone(3, "Work")],
    notes: `${AIKO.notes}\nCity: Leiden`,
  });
});

test("the same text, read in another region, is no new number", () => {
  const read = (number) => ({ phones: [{ label: "", number, original: "(415) 555-0132" }] });
  const first = imported(blankPerson("import"), read("+14155550132"));
  expect(imported(first, read("+494155550132"), "tablet:9").phones).toEqual(first.phones);
  expect(imported({ ...first, phones: [] }, read("+494155550132")).phones).toEqual([]);
});

test("fingerprints are as they are stored, and tell a full book's numbers apart", () => {
  expect(fingerprint("+14155550132")).toBe("0j1g82q7jc");
  const numbers = Array.from({ length: 200_000 }, (_, n) => fingerprint(`+1415${5_000_000 + n}`));
  expect(new Set(numbers).size).toBe(numbers.length);
});

test("after any run of imports, each contact as it last was changes nothing", () => {
  const oneOf = fc.constantFrom;
  const contact = fc.record({
    name: oneOf("Aiko", "Aiko Mori", "aiko mori", "Aiko Sato"),
    city: oneOf(undefined, "Utrecht", "Leiden"),
    birthday: oneOf(
      undefined,
      { day: 9, month: 5 },
      { day: 9, month: 5, year: 1990 },
      { day: 1, month: 1 },
    ),
    phones: fc.array(
      fc.tuple(fc.nat(3), oneOf("Work", "Home")).map((parts) => phone(...parts)),
      { maxLength: 3 },
    ),
    notes: oneOf("", "One", "One\n\nTwo"),
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(oneOf("a:1", "a:2", "b:1"), contact), { minLength: 1 }),
      (run) => {
        const importAll = (start, contacts) =>
          contacts.reduce((person, [id, values]) => imported(person, values, id), start);
        const person = importAll(blankPerson("import"), run);
        expect(valuesOf(importAll(person, [...new Map(run)]))).toEqual(valuesOf(person));
        personSchema.parse(person);
      },
    ),
    { seed: 14, numRuns: 300 },
  );
});
