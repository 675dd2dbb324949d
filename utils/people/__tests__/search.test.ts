import type { PersonFields } from "@/protocol/person";
import { parsePhone } from "@/utils/phones/phones";
import { search } from "@/utils/search/search";

import { blankPerson } from "../fields";
import { searchableOf } from "../search";

function finds(query: string, fields: Partial<PersonFields>) {
  const person = { ...blankPerson("manual"), firstName: "Ana", ...fields };
  return search([searchableOf(person)], query).length > 0;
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
