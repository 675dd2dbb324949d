import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { checkChange } from "@/protocol/changes";
import type { PersonFields } from "@/protocol/person";
import { TODAY } from "@/test/support/importedPerson";
import type { Contact } from "@/types/addressBook";
import { blankPerson } from "@/utils/people/fields";
import { personOfContact, receiveContact } from "@/utils/people/receiveContact";

import { applyContact } from "../apply";
import { readContact } from "../read";
import { rowOf } from "../rows";

const NOW = new Date("2027-01-07T12:00:00.000Z");

const awkward = fc.constantFrom(...'aZ7 .@/%"\\\n\r\t\0\x01\u200e李😀', "\ud83d", "\ude00");
const scrap = fc.string({ unit: awkward, maxLength: 6 });
const nearLimits = fc.constantFrom(49, 99, 101, 199, 201, 660, 1990, 2001);
const text = fc.oneof(
  { weight: 4, arbitrary: scrap },
  { weight: 1, arbitrary: fc.tuple(awkward, nearLimits).map(([unit, n]) => unit.repeat(n)) },
);
const like = (...starts: string[]) =>
  fc.tuple(fc.constantFrom("", ...starts), text).map((parts) => parts.join(""));
const link = like("https://x.com/a", "vm.tiktok.com/", "linkedin.com/in/%00", "http://fb.com/%E6");
const date = fc.record({
  day: fc.integer({ min: 0, max: 32 }),
  month: fc.integer({ min: 0, max: 13 }),
  year: fc.constantFrom(null, 0, 1604, 1900, 1992, 2027, 2029, 2 ** 63),
});

function sparse<T extends Record<string, fc.Arbitrary<unknown>>>(shape: T) {
  const entries = Object.entries(shape).map(([key, value]) => [key, fc.option(value)]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

const texts = (...keys: string[]) => Object.fromEntries(keys.map((key) => [key, text]));
const few = (shape: Record<string, fc.Arbitrary<unknown>>) =>
  fc.array(sparse({ label: like("birthday", "home"), ...shape }), { maxLength: 3 });

/** Now and then a list is long enough to pass the limit on its items, or on a person's bytes. */
function fewOrFlood(key: string, value: fc.Arbitrary<string>, nth: (index: string) => string) {
  const flood = fc
    .tuple(fc.constantFrom(40, 150, 450), fc.constantFrom("", "😀".repeat(100)), fc.nat(2))
    .map(([length, label, run]) =>
      Array.from({ length }, (_, index) => ({ label, [key]: nth(`${run}${index}`) })),
    );
  return fc.oneof(
    { weight: 12, arbitrary: few({ [key]: value }) },
    { weight: 1, arbitrary: flood },
  );
}

const anyContact = sparse({
  ...texts("fullName", "prefix", "givenName", "middleName", "familyName", "suffix", "nickname"),
  ...texts("company", "jobTitle", "note", "howMet", "metPlace"),
  birthday: date,
  dates: few({ date }),
  extraNames: few(texts("name")),
  relations: few(texts("name")),
  addresses: few(texts("street", "city", "country")),
  phones: fewOrFlood("number", like("415555013", "+1 415 555 0132"), (index) => `*${index}`),
  emails: fewOrFlood("address", like("ana@example.co"), (index) => `${index}@example.com`),
  urlAddresses: fewOrFlood("url", link, (index) => `vm.tiktok.com/${index.padEnd(1900, "z")}`),
  socialProfiles: few({ service: like("Twitter", "linkedin"), username: link, url: link }),
}).map((fields) => ({ id: "1", ...fields }) as Contact);

test("whatever contacts are mapped and merged, the server accepts the person, nothing held is lost, and a repeat changes nothing", () => {
  const remarked = new Set<string>();
  const batch = fc.record({
    howMet: fc.constantFrom("", "Choir", "h".repeat(140)),
    tags: fc.constantFrom("", "Work", "work"),
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyContact, batch), { minLength: 1, maxLength: 3 }),
      (imports) => {
        let person: PersonFields | undefined;
        for (const [index, [contact, said]] of imports.entries()) {
          const read = readContact(contact, { region: "US", today: TODAY });
          const { fields, remarks } = applyContact(person, read, `phone:${index}`, said);
          const change = { type: "person", id: randomUUID(), updatedAt: NOW.toISOString() };

          expect(rowOf(contact).name).not.toBe("");
          expect(
            checkChange({ ...change, deleted: false, payload: fields }, NOW),
          ).not.toHaveProperty("message");
          expect(applyContact(fields, read, `phone:${index}`, said).fields).toEqual(fields);
          expect(fields.notes.startsWith(person?.notes ?? "")).toBe(true);
          for (const list of ["phones", "emails", "handles", "tags"] as const) {
            expect(fields[list].slice(0, person?.[list].length ?? 0)).toEqual(person?.[list] ?? []);
          }
          for (const remark of [...read.remarks, ...remarks]) remarked.add(remark);
          person = fields;
        }
      },
    ),
    { seed: 4, numRuns: 150, endOnFailure: true },
  );
  // The inputs did reach each limit.
  expect([...remarked]).toEqual(expect.arrayContaining(["tooLong", "notesCut", "noRoom"]));
});

test("the quick way to a new person gives what merging into a blank one gives", () => {
  const repeating = (...values: string[]) => fc.array(fc.constantFrom(...values), { maxLength: 2 });
  const withRepeats = fc.record(
    {
      tags: repeating("Choir", "choir", "Work"),
      note: repeating("Vegan", "\nSings").map((lines) => lines.join("\n")),
      metDate: fc.constantFrom("", "2025-03-04"),
      phones: repeating("415 555 0132", "+14155550132", "611").map((numbers) =>
        numbers.map((number) => ({ number })),
      ),
    },
    { requiredKeys: [] },
  );
  const taken = { quick: 0, general: 0 };
  fc.assert(
    fc.property(anyContact, withRepeats, (contact, repeats) => {
      const read = readContact({ ...contact, ...repeats }, { region: "US", today: TODAY });
      const receipt = { importId: "a:1", details: read.details, identityKeys: [read.signature] };
      const quick = personOfContact(receipt);
      taken[quick ? "quick" : "general"] += 1;
      if (!quick) return;
      expect(quick).toEqual({ ...receiveContact(blankPerson("import"), receipt), changes: [] });
    }),
    { seed: 9, numRuns: 60 },
  );
  expect(Math.min(taken.quick, taken.general)).toBeGreaterThan(10);
});
