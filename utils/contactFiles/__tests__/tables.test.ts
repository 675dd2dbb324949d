import { parse } from "csv-parse/sync";
import Papa from "papaparse";

import { peopleIn, sampleFile } from "@/test/support/contactFiles";
import { THIS_YEAR } from "@/test/support/importedPerson";
import { fullName } from "@/utils/people/fields";

import { dateQuestion } from "../table";
import { born, tableIn } from "./support";

const firstPerson = async (text: string) => (await peopleIn(text)).people[0];

async function namesIn(text: string) {
  const { people, skipped } = await peopleIn(text);
  return { names: people.map(fullName), skipped };
}

describe.each(["google.csv", "google-older.csv", "outlook.csv", "evermet-1.0.0.csv"])(
  "%s gives the same people",
  (name) => {
    const rows = parse(sampleFile(name), { bom: true, relaxColumnCount: true });
    const [titles = [], ...data] = rows;
    const quoted = (cell: string) => `"${cell.replaceAll('"', '""')}"`;

    test.each([
      ["semicolons", `sep=;\n${Papa.unparse(rows, { delimiter: ";" })}`],
      [
        "tabs, in UTF-16",
        Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: "\t" })}`, "utf16le"),
      ],
      ["carriage returns", Papa.unparse(rows, { newline: "\r" })],
      ["titles in capitals", Papa.unparse([titles.map((title) => title.toUpperCase()), ...data])],
      ["a heading", Papa.unparse([["Contacts"], ["Saved on", "2026-03-14"], [], ...rows])],
      ["empty rows", Papa.unparse(rows.flatMap((row) => [[], row, row.map(() => "")]))],
      ["a Markdown fence", ["```csv", Papa.unparse(rows), "```"].join("\n")],
      ["the header again", Papa.unparse([...rows, titles])],
      ["spaces around cells", rows.map((row) => `${row.map(quoted).join(" , ")} `).join("\n")],
    ])("with %s", async (_change, content) => {
      expect(await peopleIn(content)).toEqual(await peopleIn(sampleFile(name)));
    });
  },
);

describe("dates", () => {
  test.each([
    "1985-12-24",
    "1985/12/24",
    "19851224",
    "24/12/1985",
    "12/24/85",
    "24. 12. 1985",
    "24-Dec-85",
    "December 24th, 1985",
    "Tuesday, 24 December 1985",
    "24. Dezember 1985",
    "24 de diciembre de 1985",
    "1985年12月24日",
    "1985-12-24T23:00:00Z",
    "12/24/1985 12:00:00 AM",
    "31405",
  ])("%s is 24 December 1985", async (text) => {
    expect(await firstPerson(`Name,Birthday,Date met\nAna,"${text}","${text}"`)).toMatchObject({
      ...born(24, 12, 1985),
      metDate: "1985-12-24",
      notes: "",
    });
  });

  test.each(["24 Dec", "24.12.", "12/24", "--12-24"])("%s has no year", async (text) => {
    expect(await firstPerson(`Name,Birthday\nAna,${text}`)).toMatchObject(born(24, 12));
  });

  test.each(["March 1990", "31/02/1990", "1990", "in spring", "5 May (lunar)"])(
    "%s is no day, and is kept in the notes",
    async (text) => {
      const person = await firstPerson(`Name,Birthday\nAna,${text}`);
      expect([person?.birthdayDay, person?.notes]).toEqual([undefined, `Birthday: ${text}`]);
    },
  );

  test.each([
    ["both orders", "24/12/1985\nB,12/24/1985\nC,3/4/1990", "3/4/1990"],
    ["a day that is its month's number", "5/5/1990", undefined],
  ])("a column with %s", async (_kind, dates, sample) => {
    const { columns } = await tableIn(`Name,Born\nA,${dates}`);
    expect(dateQuestion(columns, THIS_YEAR)?.sample).toBe(sample);
  });
});

describe("one bad row is counted, and the rest are read", () => {
  test.each([
    ["a quotation mark that never closes", '"Ben,Leeds'],
    ["text after a closing quotation mark", '"Ben" Day,Leeds'],
    ["more cells than the header", "Day, Ben,Leeds"],
    ["nobody in it", ",Leeds"],
    ["a name that another program garbled", "J\ufffdrgen,Leeds"],
  ])("%s", async (_kind, row) => {
    const expected = { names: ["Ana", "Cy", "Di"], skipped: 1 };
    expect(await namesIn(`Name,City\nAna,York\n${row}\nCy,Hull\nDi,Bath`)).toEqual(expected);
    expect(await namesIn(`Name,City\nAna,York\n${row}\nCy,Hull\nDi,"Ba\nth"`)).toEqual(expected);
  });
});

describe("names", () => {
  test.each([
    ["no header", "Ana Ruiz,415 555 0132\nBen Day,415 555 0133"],
    ["one column", "Name\nAna Ruiz\nBen Day"],
    ["one column and no header", "Ana Ruiz\nBen Day"],
    ["titles that we don't know", "Имя;Телефон\nAna Ruiz;415 555 0132\nBen Day;"],
    ["Name for the first half", "Name,Surname\nAna,Ruiz\nBen,Day"],
    ["Name for the second half", "Name;Vorname\nRuiz;Ana\nDay;Ben"],
    ["Name for the whole", "Name,First name\nAna Ruiz,Ana\nBen Day,Ben"],
    ["a rule and a total", "Name,Seats\n---,---\nAna Ruiz,2\nBen Day,1\nTotal,3"],
  ])("a table with %s", async (_kind, text) => {
    expect((await namesIn(text)).names).toEqual(["Ana Ruiz", "Ben Day"]);
  });

  test("a comma in a list of names is no separator", async () => {
    expect((await namesIn("Name\nAna Ruiz\nBen Day, Jr.")).names).toEqual([
      "Ana Ruiz",
      "Ben Day, Jr.",
    ]);
  });
});

test("a typed cell may hold several values, a wrapped number or a word for none", async () => {
  const text = [
    "Name,Phone,Work phone,Email,Tags,Instagram,LinkedIn URL,City",
    'Ana,"415 555 0132, 415 555 0133 / 415 555 0134",4155550135.0,a@example.com; b@example.com,"Choir, Work",@ana.r,https://linkedin.com/in/ana,n/a',
  ].join("\n");
  expect(await firstPerson(text)).toMatchObject({
    phones: [2, 3, 4, 5].map((digit) => ({ number: `+1415555013${digit}` })),
    emails: [{ address: "a@example.com" }, { address: "b@example.com" }],
    tags: ["Choir", "Work"],
    handles: [
      { platform: "instagram", username: "ana.r" },
      { platform: "linkedin", username: "ana" },
    ],
    notes: "",
  });
  expect((await firstPerson(text))?.city).toBeUndefined();
});

test("titles that could mean anything are guessed from their values", async () => {
  const { columns } = await tableIn("No.,Friend,Contact,Other\n1,Ana,415 555 0132,a@example.com");
  expect(columns.map(({ use }) => use)).toEqual(["skip", "fullName", "phone", "email"]);
});

test("a number that a spreadsheet rounded is not offered for calling", async () => {
  expect(await firstPerson("Name,Phone\nAna,4.91512E+12")).toMatchObject({
    phones: [],
    notes: "Phone, rounded by a spreadsheet: 4.91512E+12",
  });
});

test("a vCard inside a note leaves the file a table", async () => {
  const notes = "Her card:\nBEGIN:VCARD\nFN:Ben\nEND:VCARD";
  expect(await firstPerson(`Name,Notes\nAna,"${notes}"`)).toMatchObject({
    firstName: "Ana",
    notes,
  });
});

test("Google's grouped columns keep their labels", async () => {
  const columns = {
    "First Name": "Nia",
    "Phone 1 - Value": "",
    "Address 3 - Label": "Work",
    "Address 3 - City": "York",
    "Address 1 - Label": "Home",
    "Address 1 - Formatted": "4 Mill Lane\nLeeds",
    "Address 1 - Street": "4 Mill Lane",
    "Address 1 - City": "Leeds",
    "Address 2 - Label": "Cabin",
    "Address 2 - Formatted": "By the lake",
    "Event 1 - Label": "Anniversary",
    "Event 1 - Value": "2015-06-20",
    "Relation 1 - Label": "Sister",
    "Relation 1 - Value": "Zoe",
  };
  expect(await firstPerson(Papa.unparse([columns]))).toMatchObject({
    city: "Leeds",
    notes:
      "Work address: York\nHome address: 4 Mill Lane, Leeds\nCabin address: By the lake\nAnniversary: 20 June 2015\nSister: Zoe",
  });
});

test.each([
  "```csv\nAna,ana@example.com\nBen,ben@example.com\n```",
  "~~~\nName\nAna\nBen\n~~~",
  "| Name | Email |\n| :--- | --- |\n| Ana | ana@example.com |\n| Ben | ben@example.com |",
])("Markdown's own lines are nobody, and are not counted: %j", async (text) => {
  expect(await namesIn(text)).toEqual({ names: ["Ana", "Ben"], skipped: 0 });
});

describe.each([
  "Name,Phone",
  "Name,Phone 1 - Value",
  "firstName,phones,howMet,metDate,metPlace,handles",
])("under %s, a semicolon parts two numbers but not a number from its extension", (header) => {
  test.each([
    ["415 555 0132;204", ["415 555 0132;204"]],
    ["+14155550132;ext=204", ["+14155550132;ext=204"]],
    ["415 555 0132;123456789#;+14155550133", ["415 555 0132;123456789#", "+14155550133"]],
    ["415 555 0132;415 555 0133", ["+14155550132", "+14155550133"]],
    ["415 555 0132; 611", ["+14155550132", "611"]],
    ["112;911", ["112", "911"]],
  ])("%s", async (cell, numbers) => {
    const { phones } = await firstPerson(`${header}\nAna,${cell}`);
    expect(phones.map(({ number }) => number)).toEqual(numbers);
  });
});

test.each(["415 555 0132; ext. 12", "415 555 0132;x12", "415 555 0132, 204"])(
  "%s, as typed, is one number",
  async (number) => {
    expect((await firstPerson(`Name,Phone\nAna,"${number}"`)).phones).toMatchObject([{ number }]);
  },
);

test.each([
  "a@example.com b@example.com",
  "a@example.com / b@example.com",
  "a@example.com or b@example.com",
  "a@example.com, Ruiz, Ana <b@example.com>",
  "Ruiz, Ana <a@example.com>; Ana <b@example.com>",
])("%s is two addresses", async (cell) => {
  expect(await firstPerson(`Name,Email\nAna,"${cell}"`)).toMatchObject({
    emails: [{ address: "a@example.com" }, { address: "b@example.com" }],
    notes: "",
  });
});

test.each([
  ["Ruiz, Ana", "Ana", "Ruiz"],
  ["RUIZ,ANA", "ANA", "RUIZ"],
  ["O'Neil, Mary J.", "Mary J.", "O'Neil"],
])("%s has its surname first", async (name, firstName, lastName) => {
  const person = await firstPerson(`Name,City\n"${name}",Leeds`);
  expect(person).toMatchObject({ firstName, lastName });
});

test.each(["Cher, PhD", "Acme, Inc.", "Lee, M.D.", "John Smith, Jr.", "Mike, plumber"])(
  "%s stays as it is written",
  async (name) => {
    expect((await namesIn(`Name,City\n"${name}",Leeds`)).names).toEqual([name]);
  },
);
