import { compareKeys, headingOf, sectionsOf, sortKeyOf } from "../alphabet";
import { fold } from "../fold";

test.each([
  ["José", "jose"],
  ["Jose\u0301", "JOSE"],
  ["İpek Işık", "ipek isik"],
  ["Straße", "STRASSE"],
  ["Nguyễn Đức", "nguyen duc"],
  ["O’Neill", "o'neill"],
  ["O’Brien", "obrien"],
  ["Kaʻiulani", "kaiulani"],
  ["Saʿīd", "sa'id"],
  ["فاطمة", "فاطمه"],
  ["Σοφοκλής", "ΣΟΦΟΚΛΗΣ"],
  ["Пётр", "петр"],
  ["Андрей".normalize("NFD"), "андрей"],
  ["タナカ", "たなか"],
  ["Ａｎａ", "ana"],
])("%s is found by %s", (written, typed) => {
  expect(fold(written)).toBe(fold(typed));
});

test.each([
  [["Álvaro", "ana", "Ana Ruiz", "Anabel", "🎉 Bea", "Øyvind", "Zoe", "+1 415 555 0132"]],
  [["Ганна", "Ґалаґан", "Дмитро", "Євген", "Жанна", "Ирина", "Іван", "Йосип", "Яна"]],
  [["Zoe", "Άννα", "Βασίλης", "Анна", "محمد", "李娜", "42nd Street Deli"]],
])("sorts %j", (names) => {
  const sorted = names.toReversed().sort((a, b) => compareKeys(sortKeyOf(a), sortKeyOf(b)));
  expect(sorted).toEqual(names);
});

test.each([
  ["éric", "E"],
  ["Łukasz", "L"],
  ["“Bea”", "B"],
  ["ʻIolani", "I"],
  ["ʿAlī", "A"],
  ["Іван", "І"],
  ["Άννα", "Α"],
  ["김민준", "ㄱ"],
  ["スズキ", "さ"],
  ["李娜", "字"],
  ["+1 415", "#"],
  ["🎉", "#"],
])("%s is listed under %s", (name, heading) => {
  expect(headingOf(sortKeyOf(name))).toBe(heading);
});

test("each heading is found with the place of its first name", () => {
  const names = ["Ana", "Ángel", "Arjun", "Ben", "Zoe", "Zora", "Оксана", "007"];
  expect(sectionsOf(names.map((name) => ({ sortKey: sortKeyOf(name) })))).toEqual([
    { heading: "A", index: 0 },
    { heading: "B", index: 3 },
    { heading: "Z", index: 4 },
    { heading: "О", index: 6 },
    { heading: "#", index: 7 },
  ]);
});
