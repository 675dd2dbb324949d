import { peopleIn, sampleFile } from "@/test/support/contactFiles";
import { importedPerson, THIS_YEAR } from "@/test/support/importedPerson";

import { contactsOfTable, dateQuestion } from "../table";
import { born, tableIn } from "./support";

const read = (name: string) => peopleIn(sampleFile(name));

test("Android's vCard, in quoted-printable and with a photo", async () => {
  const { people, skipped } = await read("android.vcf");
  expect(people).toMatchObject([
    {
      firstName: "Łucja",
      lastName: "Wójcik",
      phones: [
        { label: "Mobile", number: "+14155550141" },
        { label: "Boat", number: "+14155550142" },
      ],
      ...born(9, 5),
      notes: "Zna się na żeglarstwie.\nMa mój namiot.",
    },
    { firstName: "desk@example.org", emails: [{ address: "desk@example.org" }], notes: "" },
  ]);
  expect(JSON.stringify(people)).not.toMatch(/R0lGOD|LAAAAA/);
  expect(skipped).toBe(0);
});

test("an iPhone's vCard, with grouped labels and a company", async () => {
  const { people } = await read("iphone.vcf");
  expect(people).toMatchObject([
    {
      firstName: "Ana",
      lastName: "Ruiz",
      howMet: "",
      phones: [
        { label: "Mobile", number: "+14155550132" },
        { label: "Studio", number: "+14155550133" },
      ],
      emails: [{ address: "ana@example.com" }],
      city: "Valencia",
      ...born(29, 2),
      handles: [
        { platform: "x", username: "ana_r" },
        { platform: "instagram", username: "ana.ruiz" },
      ],
    },
    { firstName: "Harbor Dental", lastName: "", phones: [{ number: "+12125550151" }], notes: "" },
  ]);
  expect(people[0]!.notes).toContain("Fieldstone, Inc.");
  expect(people[0]!.notes).toContain("Lent me her chalk bag; wants it back.");
  expect(people[1]!.birthdayDay).toBeUndefined();
});

test("vCard 4.0, with a group and a last card that is cut short", async () => {
  expect(await read("version4.vcf")).toMatchObject({
    people: [
      {
        firstName: "Kofi",
        lastName: "Mensah",
        phones: [{ number: "+19175550123" }],
        ...born(12, 4, 1988),
        tags: ["Choir", "Old friends"],
      },
      { firstName: "Mei", lastName: "Tanaka", ...born(31, 12) },
    ],
    skipped: 0,
    cutShort: true,
  });
});

test("Google's CSV", async () => {
  const { people } = await read("google.csv");
  expect(people).toMatchObject([
    {
      firstName: "Nia",
      lastName: "Cole",
      emails: [
        { label: "Home", address: "nia@example.com" },
        { label: "Home", address: "nia.cole@example.org" },
      ],
      phones: [
        { label: "Mobile", number: "+12125550161" },
        { label: "Mobile", number: "+12125550162" },
        { label: "Work", number: "+12125550163" },
      ],
      city: "Leeds",
      ...born(14, 3),
      tags: ["Book club"],
      notes: expect.stringContaining('Likes "oolong".\nVegan.'),
    },
  ]);
});

test("Google's older CSV", async () => {
  expect((await read("google-older.csv")).people).toMatchObject([
    {
      firstName: "Артём",
      lastName: "Волков",
      phones: [{ number: "+16465550171" }],
      emails: [{ label: "", address: "artem@example.com" }],
      ...born(2, 7, 1991),
      tags: ["University"],
      notes: "",
    },
  ]);
});

test("Outlook's CSV, without what Outlook fills in for everyone", async () => {
  const { people } = await read("outlook.csv");
  expect(people).toMatchObject([
    {
      firstName: "Ida",
      lastName: "Brandt",
      phones: [
        { label: "Work", number: "+13035550181" },
        { label: "Mobile", number: "+13035550182" },
      ],
      city: "Denver",
      ...born(23, 11, 1979),
      tags: ["Work", "Skiing"],
    },
    { firstName: "Omar", lastName: "Haddad", notes: "" },
  ]);
  expect(people[0]!.notes).not.toMatch(/0\/0\/00|SMTP|Unspecified|Normal|False/);
  expect(people[1]!.birthdayDay).toBeUndefined();
});

test("Thunderbird's CSV, with a birthday in three columns", async () => {
  const { people } = await read("thunderbird.csv");
  expect(people).toMatchObject([
    {
      firstName: "Sven",
      lastName: "Olsen",
      emails: [{ address: "sven@example.com" }, { address: "sven@example.org" }],
      phones: [
        { label: "Work", number: "+12065550111" },
        { label: "Mobile", number: "+12065550112" },
      ],
      city: "Seattle",
      ...born(4, 3, 1984),
      handles: [{ platform: "x", username: "sven_o" }],
    },
    { firstName: "Yui", lastName: "Mori", ...born(1, 12), notes: "" },
  ]);
  for (const text of ["4 Pier Road, Flat 2", "Ferries", "Left-handed", "Sails on Sundays."]) {
    expect(people[0]!.notes).toContain(text);
  }
});

test("LinkedIn's CSV, below its notes", async () => {
  expect(await read("linkedin.csv")).toMatchObject({
    people: [
      {
        firstName: "Priya",
        handles: [{ platform: "linkedin", username: "priya-raman-4b2" }],
        metDate: "2025-03-05",
        notes: "Company: Lumen Labs\nJob title: Founder",
      },
    ],
    skipped: 1,
  });
});

test.each([
  ["google.csv", "Google"],
  ["google-older.csv", "Google"],
  ["outlook.csv", "Outlook"],
  ["thunderbird.csv", "Thunderbird"],
  ["linkedin.csv", "LinkedIn"],
  ["evermet-1.0.0.csv", "Evermet"],
  ["typed.csv", undefined],
])("%s has the layout %s, and its dates need no question", async (name, layout) => {
  const table = await tableIn(sampleFile(name));
  expect(table.layout).toBe(layout);
  expect(dateQuestion(table.columns, THIS_YEAR)).toBeUndefined();
});

describe("a table that someone typed", () => {
  test("each column has a sample, and all but one a guess", async () => {
    const { columns } = await tableIn(sampleFile("typed.csv"));
    expect(columns.map(({ title, sample, use }) => [title, sample, use])).toEqual([
      ["NAME", "Jürgen Müller", "fullName"],
      ["Mobile", "+49 30 901820", "phone"],
      ["E-Mail", "JUERGEN@example.org", "email"],
      ["Born", "24.12.1985", "birthday"],
      ["Where we met", "Erasmus in Lyon", "metPlace"],
      ["Table", "4", "skip"],
    ]);
  });

  test("one date settles the order of the column's others", async () => {
    expect(await read("typed.csv")).toMatchObject({
      people: [
        { lastName: "Müller", phones: [{ number: "+4930901820" }], ...born(24, 12, 1985) },
        { lastName: "Lind", phones: [{ number: "+14155550191" }], ...born(3, 4, 1990) },
      ],
      skipped: 0,
    });
  });

  test("without that date the user is asked, and their answer and corrections count", async () => {
    const table = await tableIn(String(sampleFile("typed.csv")).replace(/Jürgen.*/, ""));
    expect(dateQuestion(table.columns, THIS_YEAR)).toEqual({
      index: 2,
      sample: "03.04.1990",
      dayFirst: { day: 3, month: 4, year: 1990 },
      monthFirst: { day: 4, month: 3, year: 1990 },
    });
    const columns = table.columns
      .with(2, { ...table.columns[2]!, dateOrder: "monthFirst" })
      .with(3, { ...table.columns[3]!, use: "notes" });
    expect(dateQuestion(columns, THIS_YEAR)).toBeUndefined();
    const { contacts } = await contactsOfTable(table, columns, THIS_YEAR);
    expect(contacts.map(importedPerson)).toMatchObject([
      { ...born(4, 3, 1990), notes: "Table: 7" },
    ]);
  });
});
