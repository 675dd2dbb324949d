import { parse } from "csv-parse/sync";
import fc from "fast-check";
import ICAL from "ical.js";

import type { SharedCard } from "@/protocol/card";
import type { PersonFields } from "@/protocol/person";
import { shareCard } from "@/protocol/sharing";
import { blankPerson } from "@/utils/people/fields";

import { CSV_HEADER, csvRows } from "../csv";
import { contactFileOf, plainCodeOf, vcards } from "../vcard";

const RUNS = { seed: 2426, numRuns: 300 };
const AWKWARD_NOTES = `a;b,c\\d "e"\nsecond line ${"🧗".repeat(60)}`;

// RFC 2426 escapes semicolons as iCalendar does, and makes an X- property text. ical.js reads
// text by version 4's rule, and leaves an X- property raw, until it is told otherwise.
const values = ICAL.design.vcard3.value as { text: object };
values.text = (ICAL.design.icalendar.value as typeof values).text;
for (const name of ["x-socialprofile", "x-ablabel", "x-evermet-met-place"]) {
  (ICAL.design.vcard3.property as Record<string, object>)[name] = { defaultType: "text" };
}

function person(fields: Partial<PersonFields>): PersonFields {
  return { ...blankPerson("manual"), firstName: "Ana", ...fields };
}

const ANA = person({
  lastName: "Ruiz",
  howMet: "Met at a climbing gym",
  metDate: "2025-05-12",
  metPlace: "Vertigo, Lisbon",
  phones: [
    { label: "Mobile", number: "+14155550132" },
    { label: "Studio", number: "555-0132,204" },
  ],
  emails: [
    { label: "work", address: "ana@example.com" },
    { label: "Club", address: "ana@example.org" },
  ],
  city: "Valencia",
  birthdayDay: 10,
  birthdayMonth: 1,
  birthdayYear: 1995,
  handles: [
    { platform: "x", username: "ana_r" },
    { platform: "other", username: "blog", url: "https://example.org/a,b" },
  ],
  tags: ["climbing", "Lisbon, 2025"],
  notes: "Lent me her chalk bag.",
});

function textMadeOf(...pieces: string[]) {
  const printable = fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 });
  const special = fc.constantFrom(...`;,:\\"'=+-@ \t\n🧗李`, ...pieces);
  return fc.string({
    unit: fc.oneof(printable, special),
    minLength: 1,
    maxLength: 60,
    size: "max",
  });
}

/** Someone whose every field holds this text. */
function filledWith(text: string): PersonFields {
  return person({
    ...Object.fromEntries(
      ["firstName", "lastName", "howMet", "metPlace", "city", "notes"].map((key) => [key, text]),
    ),
    phones: [{ label: `my ${text}`, number: text }],
    emails: [{ label: "", address: text }],
    handles: [
      { platform: "instagram", username: text },
      { platform: "other", username: text },
    ],
    tags: [text],
  });
}

describe("CSV, as csv-parse reads it", () => {
  const read = (...people: PersonFields[]) =>
    parse<Record<string, string>>(CSV_HEADER + csvRows(people), { bom: true, columns: true });

  test("an empty book is the byte-order mark and the header", () => {
    expect(CSV_HEADER + csvRows([])).toBe(
      "\ufefffirstName,lastName,howMet,metDate,metPlace,phones,emails,city,birthday,handles,tags,notes\r\n",
    );
  });

  test("every field has its column", () => {
    expect(read(ANA)).toEqual([
      {
        firstName: "Ana",
        lastName: "Ruiz",
        howMet: "Met at a climbing gym",
        metDate: "2025-05-12",
        metPlace: "Vertigo, Lisbon",
        phones: "'+14155550132;555-0132,204",
        emails: "ana@example.com;ana@example.org",
        city: "Valencia",
        birthday: "1995-01-10",
        handles: "x:ana_r;other:blog (https://example.org/a,b)",
        tags: "climbing;Lisbon, 2025",
        notes: "Lent me her chalk bag.",
      },
    ]);
  });

  test("a birthday with no year, and notes with separators, a line break and emoji, are kept", () => {
    const [row] = read(person({ birthdayDay: 29, birthdayMonth: 2, notes: AWKWARD_NOTES }));
    expect(row).toMatchObject({ birthday: "'--02-29", notes: AWKWARD_NOTES, city: "" });
  });

  test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t1", "\r1", "=1+1\nmore", " =1+1", "＝1+1"])(
    "a note of %j stays text",
    (notes) => {
      expect(read(person({ firstName: "李娜", notes }))[0]).toMatchObject({
        firstName: "李娜",
        notes: `'${notes}`,
      });
    },
  );

  test.each([
    ["Leeds;=SUM(A1)", "Leeds;'=SUM(A1)"],
    ["x;+cmd|'/c calc'!A0", "x;'+cmd|'/c calc'!A0"],
    ["A wink ;-) (of sorts)", "A wink ;-) (of sorts)"],
  ])("%j calls nothing where cells are split at semicolons", (city, written) => {
    expect(read(person({ city }))[0]).toMatchObject({ city: written });
  });

  test.each([
    ["- the new job;\n- her kid(s)", "'- the new job;\n- her kid(s)"],
    ["Ask about work; +1 for kid(s)", "Ask about work; +1 for kid(s)"],
    ["Fun ;-) two kid(s)", "Fun ;-) two kid(s)"],
    ["City: Leeds;=SUM(1+1);x", "City: Leeds;'=SUM(1+1);x"],
  ])("the prose %j is written as %j", (text, written) => {
    const [row] = read(person({ howMet: text, notes: text }));
    expect(row).toMatchObject({ howMet: written, notes: written });
  });

  test("any text comes back in its own cell, and starts no formula", () => {
    fc.assert(
      fc.property(textMadeOf("\r", "\r\n", '","'), (text) => {
        const rows = read(filledWith(text), ANA);
        expect(rows).toHaveLength(2);
        const { metDate: _date, birthday: _birthday, handles, ...cells } = rows[0]!;
        expect(handles).toBe(`instagram:${text};other:${text}`);
        for (const cell of Object.values(cells)) {
          expect([text, `'${text}`]).toContain(cell);
          expect(cell).not.toMatch(/^[=+\-@\t\r]/);
        }
      }),
      RUNS,
    );
  });
});

describe("vCard, as ical.js reads it", () => {
  const read = (text: string) => new ICAL.Component(ICAL.parse(text));
  const valueOf = (fields: Partial<PersonFields>, name: string) =>
    read(vcards([person(fields)])).getFirstPropertyValue(name);
  const propertiesOf = (text: string) =>
    read(text)
      .getAllProperties()
      .map((property) => {
        const [name, parameters, , ...values] = property.toJSON();
        return [name, parameters, ...values];
      });

  test("every field has its property", () => {
    expect(propertiesOf(vcards([ANA]))).toEqual([
      ["version", {}, "3.0"],
      ["n", {}, ["Ruiz", "Ana", "", "", ""]],
      ["fn", {}, "Ana Ruiz"],
      ["tel", { type: "CELL" }, "+14155550132"],
      ["tel", { group: "item2", type: "X-Studio" }, "555-0132,204"],
      ["x-ablabel", { group: "item2" }, "Studio"],
      ["email", { type: "WORK" }, "ana@example.com"],
      ["email", { group: "item4", type: "X-Club" }, "ana@example.org"],
      ["x-ablabel", { group: "item4" }, "Club"],
      ["adr", { type: "HOME" }, ["", "", "", "Valencia", "", "", ""]],
      ["bday", {}, "1995-01-10"],
      ["url", {}, "https://x.com/ana_r"],
      ["url", {}, "https://example.org/a,b"],
      ["categories", {}, "climbing", "Lisbon, 2025"],
      [
        "note",
        {},
        "Met at a climbing gym\nMet: 2025-05-12, Vertigo, Lisbon\nLent me her chalk bag.",
      ],
      ["x-socialprofile", { type: "x", "x-user": "ana_r" }, "https://x.com/ana_r"],
      ["x-socialprofile", { type: "other", "x-user": "blog" }, "https://example.org/a,b"],
      ["x-evermet-how-met", {}, "Met at a climbing gym"],
      ["x-evermet-met-date", {}, "2025-05-12"],
      ["x-evermet-met-place", {}, "Vertigo, Lisbon"],
      ["prodid", {}, "-//Evermet//EN"],
    ]);
  });

  test("a birthday with no year is kept, and marked as having none", () => {
    expect(propertiesOf(vcards([person({ birthdayDay: 29, birthdayMonth: 2 })]))).toContainEqual([
      "bday",
      { "x-apple-omit-year": "1604" },
      "1604-02-29",
    ]);
  });

  test("any notes come back the same", () => {
    fc.assert(
      fc.property(textMadeOf("\\n"), (notes) => {
        expect(valueOf({ notes }, "note")).toBe(notes);
      }),
      { ...RUNS, examples: [[AWKWARD_NOTES]] },
    );
  });

  test("no text adds a property or a card, and no line passes 75 bytes or splits a character", () => {
    const namesIn = (text: string) => propertiesOf(text).map(([name]) => name);
    const usualNames = namesIn(vcards([filledWith("plain")]));
    fc.assert(
      fc.property(
        textMadeOf("\r\nEND:VCARD\r\nBEGIN:VCARD\r\n", "\rURL:x", "\u2028", "\x85", "\x1b"),
        (text) => {
          const written = vcards([filledWith(text)]);
          expect(namesIn(written)).toEqual(usualNames);
          const isBad = (line: string) =>
            Buffer.byteLength(line) > 75 || /[\p{Cs}\r\n\x1b\x85\u2028]/u.test(line);
          expect(written.split("\r\n").filter(isBad)).toEqual([]);
        },
      ),
      RUNS,
    );
  });

  test("a card's contact file has the fields that are on, and nothing else", () => {
    const file = contactFileOf(
      shareCard("owner-id", {
        values: { displayName: "Maya Okafor", phone: "+14155550132", email: "maya@example.com" },
        switches: { email: true },
      })!,
    );
    expect(file).toMatchObject({ name: "Maya Okafor.vcf", mimeType: "text/x-vcard" });
    expect(propertiesOf(file.text)).toEqual([
      ["version", {}, "3.0"],
      ["n", {}, ["Okafor", "Maya", "", "", ""]],
      ["fn", {}, "Maya Okafor"],
      ["email", {}, "maya@example.com"],
    ]);
  });

  const MAYA: SharedCard = {
    ownerId: "owner-id",
    displayName: "Maya Okafor",
    phone: "+14155550132",
    email: "maya@example.com",
    city: "Leeds",
    birthday: { day: 9, month: 5, year: 1990 },
    handles: [
      { platform: "instagram", username: "maya.o" },
      { platform: "other", username: "discord:maya" },
    ],
  };

  test("a plain code holds each shared value once, and no account id", () => {
    expect(propertiesOf(plainCodeOf(MAYA))).toEqual([
      ["version", {}, "3.0"],
      ["n", {}, ["Okafor", "Maya", "", "", ""]],
      ["fn", {}, "Maya Okafor"],
      ["tel", { type: "CELL" }, "+14155550132"],
      ["email", {}, "maya@example.com"],
      ["adr", { type: "HOME" }, ["", "", "", "Leeds", "", "", ""]],
      ["bday", {}, "1990-05-09"],
      ["url", {}, "https://www.instagram.com/maya.o/"],
      ["note", {}, "discord:maya"],
    ]);
  });

  test.each([
    ["plain code", plainCodeOf(MAYA)],
    ["contact file", contactFileOf(MAYA).text],
  ])("Android, which drops X- lines, finds the handles in a %s", (_kind, text) => {
    const kept = propertiesOf(text).filter(([name]) => !name.startsWith("x-"));
    expect(kept).toContainEqual(["url", {}, "https://www.instagram.com/maya.o/"]);
    expect(kept).toContainEqual(["note", {}, "discord:maya"]);
  });

  test.each([
    ["李娜", "李娜.vcf"],
    ["../AC/DC: 100%", "AC DC 100.vcf"],
    ["🧗", "Contact.vcf"],
    ["é".repeat(200), `${"é".repeat(50)}.vcf`],
  ])("the card of %s is named %s", (displayName, name) => {
    const file = contactFileOf({ ownerId: "owner-id", displayName, handles: [] });
    expect(file.name).toBe(name);
    expect(read(file.text).getFirstPropertyValue("fn")).toBe(displayName);
  });
});
