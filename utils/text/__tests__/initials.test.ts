import { initialsOf } from "../initials";

test.each([
  ["maría josé de la cruz", "MC"],
  ["ʻIolani", "I"],
  ["ʿAlī ʿUmar", "AU"],
  ["‘Iolani Kealoha", "IK"],
  ["Ana (work)", "A"],
  ["李娜", "李"],
  ["+1 415 555 0132", ""],
])("the initials of %s are %j", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
