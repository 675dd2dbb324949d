import type { PersonFields } from "@/protocol/person";
import { parsePhone } from "@/utils/phones/phones";
import { parseQuery } from "@/utils/search/query";
import { search } from "@/utils/search/search";

import { blankPerson } from "../fields";
import { describeSearchMatch, searchableOf } from "../search";

const personWith = (fields: Partial<PersonFields>) => ({
  ...blankPerson("manual"),
  firstName: "Ana",
  ...fields,
});

function finds(query: string, fields: Partial<PersonFields>, languageTag = "en") {
  return search([searchableOf(personWith(fields))], query, { languageTag }).length > 0;
}

const withNumber = (number: string) => ({ phones: [{ label: "", number }] });

test.each([
  ["李娜", "娜", "李"],
  ["山田 太郎", "太郎", "山田"],
  ["山田太郎", "山田 太郎", ""],
  ["김민수", "민수", "김"],
])("%s finds first name %j and last name %j", (query, firstName, lastName) => {
  expect(finds(query, { firstName, lastName })).toBe(true);
});

test.each(["8 916 123-45-67", "89161234567", "+7 916 123-45-67"])(
  "a number saved from 8 916 123-45-67 is found at each key of %s",
  (query) => {
    const phones = [{ label: "", ...parsePhone("8 916 123-45-67", "RU") }];
    const typed = Array.from(query, (_, index) => query.slice(0, index + 1));
    expect(typed.filter((text) => !finds(text, { phones }))).toEqual([]);
  },
);

test.each([
  ["+14155550232", "(415) 555-0232"],
  ["+1 415", "(415) 555-0232"],
  ["1-415-555-0232", "(415) 555-0232"],
  ["ana +44 7911 123056", "07911 123056"],
  ["0044 7911 123056", "07911 123056"],
  ["+44 (0)7911 123056", "+447911123056"],
  ["+447911123056", "+44 (0)7911 123056"],
  ["079", "+447911123056"],
  ["+79161234567", "8 916 123-45-67"],
  ["8 916 123-45-67", "+79161234567"],
  ["+14155550133", "415-555-0132 / 415-555-0133"],
  ["0132", "+14155550132"],
  ["415·555·0132", "+14155550132"],
  ["090ー1234", "+819012345678"],
  ["९८७६५", "+919876543210"],
  ["98765", "९८७६५४३२१०"],
])("%s finds the number %s", (query, number) => {
  expect(finds(query, withNumber(number))).toBe(true);
});

test.each([
  ["0132", { notes: "132 Main" }],
  ["0132", withNumber("+14155559132")],
  ["0132", withNumber("+13235550100")],
  ["007", { notes: "Flat 7" }],
  ["007", withNumber("+79161234567")],
  ["1.5", { notes: "15 years" }],
  ["+447", withNumber("(415) 555-0177")],
  ["+33 7911 123056", withNumber("+447911123056")],
])("%s does not find %j", (query, fields) => {
  expect(finds(query, fields)).toBe(false);
});

test("digits side by side may be found in different fields", () => {
  expect(finds("415-555 2019", { ...withNumber("+14155550132"), notes: "Since 2019" })).toBe(true);
});

test.each([
  ["(415) 555-0132", "415-555-0132"],
  ["415-555-0132", "4155550132"],
  ["+14155550132", "wa.me/14155550132"],
])("%s finds %s in notes", (query, notes) => {
  expect(finds(query, { notes })).toBe(true);
});

const ZOE = { handles: [{ platform: "instagram" as const, username: "zoe.r" }] };
const PICARD = { lastName: "Picard", metDate: "2018-06-01" };

test("a name ranks above other text, and the start of a word above its middle", () => {
  const people = [
    { firstName: "Abe", notes: "Grows bananas" },
    { firstName: "Adriana", lastName: "Cole" },
    { firstName: "Ana", lastName: "Ruiz" },
    { firstName: "Ben", notes: "Sells bananas to Ana" },
    { firstName: "Diana", lastName: "Anand" },
  ].map((fields) => ({ ...fields, ...searchableOf(personWith(fields)) }));
  expect(search(people, "ana").map(({ firstName }) => firstName)).toEqual([
    "Ana",
    "Diana",
    "Adriana",
    "Ben",
    "Abe",
  ]);
});

test.each([
  ["Jean-Luc", { firstName: "Jean Luc" }],
  ["jean luc", { firstName: "Jean-Luc" }],
  ["marykate", { firstName: "Mary Kate" }],
  ["marykate", { firstName: "Mary-Kate" }],
  ["mary-kate", { firstName: "Marykate" }],
  ["devries", { lastName: "de Vries" }],
  ["St. Louis", { city: "St Louis" }],
  ["st louis", { city: "St. Louis" }],
  ["#climbing", { tags: ["climbing"] }],
  ['"dog park"', { howMet: "At the dog park" }],
  ["“dog park”", { howMet: "At the dog park" }],
  ["mueller", { lastName: "Müller" }],
  ["muller", { lastName: "Müller" }],
  ["Müller", { lastName: "Mueller" }],
  ["soeren", { firstName: "Søren" }],
  ["muenchen", { city: "München" }],
  ["c++", { notes: "Teaches C++" }],
  ["ana.ruiz@example.com", { emails: [{ label: "", address: "ana.ruiz@example.com" }] }],
])("%s finds %j at each key", (query, fields) => {
  const typed = Array.from(query, (_, index) => query.slice(0, index + 1));
  expect(typed.filter((text) => !finds(text, fields))).toEqual([]);
});

test.each([
  ["9175550100", { notes: "Office 917.555.0100" }],
  ["+1 917 555 0100", { notes: "Office (917) 555-0100" }],
  ["06 62 65 25 62", withNumber("+33662652562")],
  ["instagram.com/zoe.r", ZOE],
  ["https://www.instagram.com/Zoe.R/?hl=en", ZOE],
  ["2018", PICARD],
  ["june 2018", PICARD],
  ["2018 Jun", PICARD],
  ["picard 2018", PICARD],
  ["6/2018", PICARD],
  ["2018-06", PICARD],
  ["2018年6月", PICARD],
  ["june 2018", { firstName: "June", metDate: "2018-03-01" }],
])("%s finds %j", (query, fields) => {
  expect(finds(query, fields)).toBe(true);
});

test.each([
  ["06 62 65 25 62", withNumber("+33625650662")],
  ["ana", { firstName: "Dan", lastName: "Abel" }],
  ["joe", { firstName: "John" }],
  ["c++", { notes: "Teaches chess" }],
  ["a*b-c", { notes: "b c" }],
  ["2019", PICARD],
  ["july 2018", PICARD],
  ["june", PICARD],
  ["june 2019", { ...PICARD, notes: "Moved in 2019" }],
])("%s leaves out %j", (query, fields) => {
  expect(finds(query, fields)).toBe(false);
});

test("a month is known in the phone's language and in English", () => {
  expect([finds("июнь 2018", PICARD, "ru"), finds("june 2018", PICARD, "ru")]).toEqual([
    true,
    true,
  ]);
});

test.each([
  ["ana", { city: "Havana" }, "At the gym"],
  ["gym", { tags: ["gym"] }, "At the gym"],
  ["lisbon", { city: "Lisbon" }, "Lives in Lisbon"],
  ["ana lisbon", { metPlace: "Lisbon", metDate: "2025-04-12" }, "Met in Lisbon, April 2025"],
  ["june 2018", PICARD, "Met in June 2018"],
  [
    "lisbon",
    { notes: "Sails a lot.\nHe says he never took to Lisbon" },
    "Notes: …never took to Lisbon",
  ],
  ["muenchen", { notes: "From München" }, "Notes: From München"],
  [
    "9175550100",
    { notes: "On weekdays try the office, 917.555.0100" },
    "Notes: …office, 917.555.0100",
  ],
  ["555-0132", withNumber("+14155550132"), "+1 415 555 0132"],
  ["instagram.com/zoe.r", ZOE, "Instagram: @zoe.r"],
  ["acme", { emails: [{ label: "", address: "ar@acme.com" }] }, "ar@acme.com"],
  ["#work porto", { tags: ["Work"], city: "Porto" }, "Tag: Work · Lives in Porto"],
])("the row that %s finds in %j says %j", (query, fields, line) => {
  const person = personWith({ howMet: "At the gym", ...fields });
  expect(describeSearchMatch(person, parseQuery(query), "en")).toBe(line);
});
