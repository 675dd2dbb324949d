import fc from "fast-check";

import type { PersonFields } from "@/protocol/person";
import { EXPORTED_PEOPLE } from "@/test/fixtures/exportedPeople";
import { peopleIn, sampleFile } from "@/test/support/contactFiles";
import { CSV_HEADER, csvRows } from "@/utils/export/csv";
import { vcards } from "@/utils/export/vcard";
import { parseHandle } from "@/utils/handles/handles";
import { birthdayOf, blankPerson } from "@/utils/people/fields";

import { card } from "./support";

const BOOK = EXPORTED_PEOPLE.map((person) => ({ ...blankPerson("manual"), ...person }));

const WRITERS = {
  csv: (people: PersonFields[]) => CSV_HEADER + csvRows(people),
  vcf: vcards,
};

/** What a file of this kind holds of a person. The spreadsheet has no labels. */
function exportedValues(person: PersonFields, kind: keyof typeof WRITERS) {
  const { firstName, lastName, howMet, metDate, metPlace, city, handles, tags, notes } = person;
  const labelOf = (label: string) => (kind === "vcf" ? label : "");
  return {
    ...{ firstName, lastName, howMet, metDate, metPlace, city, handles, tags, notes },
    birthday: birthdayOf(person),
    phones: person.phones.map(({ label, number }) => [labelOf(label), number]),
    emails: person.emails.map(({ label, address }) => [labelOf(label), address]),
  };
}

function textOf(...pieces: string[]) {
  const unit = fc.constantFrom(...`:\\"'=+-@(| an7é李🧗`, "=SUM(1)", "Met: ", "n/a", ...pieces);
  return fc
    .string({ unit, minLength: 1, maxLength: 12 })
    .map((text) => text.trim().replace(/ +/g, " "))
    .filter(Boolean);
}

const line = textOf(";", ",");
const sometimes = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined });
const HANDLES = [
  parseHandle("instagram", "about"),
  parseHandle("facebook", "https://facebook.com/profile.php?id=100012345"),
  parseHandle("other", "https://example.org/a_(b);c?d=e,f\\n"),
  parseHandle("other", "discord:ana; ask (first)"),
  parseHandle("other", "ana.ruiz"),
  parseHandle("tiktok", "https://vm.tiktok.com/ZM123/"),
];
const anyPerson = fc
  .record({
    firstName: line,
    lastName: fc.oneof(line, fc.constant("")),
    howMet: fc.oneof(line, fc.constant("")),
    metDate: sometimes(fc.constantFrom("2025-03-04", "1999-12-31")),
    metPlace: sometimes(line),
    city: sometimes(line),
    notes: fc.oneof(textOf(";", ",", "\n", "\nEND:VCARD\n"), fc.constant("")),
    tags: fc.array(textOf(), { maxLength: 1 }),
    phones: fc.uniqueArray(
      fc.record({
        label: line.map((text) => `My ${text}`),
        number: fc.constantFrom(
          "+14155550132",
          "555-0132,204",
          "555 0132 / 555 0133",
          "555-0134;204",
          "+14155550135;ext=7",
          "555 0136;123456789#",
          "611",
          "*21#",
        ),
      }),
      { maxLength: 3, selector: ({ number }) => number },
    ),
    handles: fc.shuffledSubarray(HANDLES),
  })
  .map((fields) => ({ ...blankPerson("manual"), ...fields }));

describe.each(["csv", "vcf"] as const)("every value comes back from our own .%s", (kind) => {
  async function expectBack(content: string | Uint8Array, book: PersonFields[]) {
    const { people, skipped } = await peopleIn(content);
    const values = (person: PersonFields) => exportedValues(person, kind);
    expect(people.map(values)).toEqual(book.map(values));
    expect(skipped).toBe(0);
  }

  test("of this release", () => expectBack(WRITERS[kind](BOOK), BOOK));

  test("of 1.0.0", () => expectBack(sampleFile(`evermet-1.0.0.${kind}`), BOOK));

  test("whatever the text", () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyPerson, { minLength: 1, maxLength: 3 }), (book) =>
        expectBack(WRITERS[kind](book), book),
      ),
      { seed: 4180, numRuns: 300 },
    ));
});

test("another program's note is not taken for how-met", async () => {
  const text = card("N:Ruiz;Ana;;;", "FN:Ana Ruiz", "NOTE:Vegan") + card("FN:Ben", "ORG:Acme");
  expect((await peopleIn(text)).people[0]).toMatchObject({ howMet: "", notes: "Vegan" });
});
