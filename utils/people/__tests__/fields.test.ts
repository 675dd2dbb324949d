import { fullName, splitName } from "../fields";

test.each([
  ["Ana", "Ruiz", "Ana Ruiz"],
  ["娜", "李", "李娜"],
  ["太郎", "山田", "山田太郎"],
  ["さくら", "山﨑", "山﨑さくら"],
  ["민수", "김", "김민수"],
  ["Lina", "李", "Lina 李"],
  ["", "李", "李"],
])("first name %j and last name %j are shown as %s", (firstName, lastName, name) => {
  expect(fullName({ firstName, lastName })).toBe(name);
});

test.each([
  ["Ana Ruiz", "Ruiz"],
  ["María José de la Cruz", ""],
  ["李娜", ""],
  ["李 娜", ""],
  ["山田\u3000太郎", ""],
  ["김 민수", ""],
])("a card's name %s is shown as given", (name, lastName) => {
  expect(splitName(name).lastName).toBe(lastName);
  expect(fullName(splitName(name))).toBe(name);
});
