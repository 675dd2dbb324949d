import { blankPerson } from "../../people/fields";
import { combinePeople } from "../combine";

const entry = (id, fields) => ({ ...blankPerson("import"), id, firstName: "Ana", ...fields });

test("keeps both entries' contact ids, and a tag once however it is spelt", () => {
  const kept = entry("a", { tags: ["Gym"], importedContactId: "phone:1" });
  const other = entry("b", { tags: ["gym", "Work"], importedContactId: "tablet:2" });
  expect(combinePeople(kept, other)).toMatchObject({
    tags: ["Gym", "Work"],
    importedContactId: "phone:1 tablet:2",
  });
});

test("another spelling, or a birthday without its year, adds nothing", () => {
  const birthday = { birthdayDay: 9, birthdayMonth: 5 };
  const kept = entry("a", { lastName: "Ruiz", city: "São Paulo", ...birthday, birthdayYear: 1990 });
  const other = entry("b", { firstName: "ana", lastName: "ruiz", city: "Sao Paulo", ...birthday });
  expect(combinePeople(kept, other)).toEqual(kept);
});

test("each value that has no place goes to notes", () => {
  const values = (howMet, metDate, metPlace, city, birthdayDay) => ({
    ...{ howMet, metDate, metPlace, city, birthdayDay, birthdayMonth: 5 },
  });
  const kept = entry("a", values("Gym", "2020-01-02", "Vertigo", "York", 9));
  const other = entry("b", {
    ...values("Train", "2021-03-04", "Coach B", "Leeds", 10),
    firstName: "Anita",
  });
  expect(combinePeople(kept, other)).toEqual({
    ...kept,
    notes: [
      "Name: Anita",
      "Also met: Train",
      "Met on: 4 March 2021",
      "Met at: Coach B",
      "City: Leeds",
      "Birthday: 10 May",
    ].join("\n"),
  });
});

test("ends the offer to combine these two, and leaves one about a third entry", () => {
  const other = entry("b", { resemblesId: "a" });
  expect(combinePeople(entry("a", {}), other).resemblesId).toBeUndefined();
  expect(combinePeople(entry("a", { resemblesId: "c" }), other).resemblesId).toBe("c");
});
