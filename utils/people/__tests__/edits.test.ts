import { combinePeople } from "../../combine/combine";
import { applyEdits } from "../edits";
import { birthdayOf, blankPerson } from "../fields";

const ana = { ...blankPerson("import"), firstName: "Ana", birthdayDay: 1, birthdayMonth: 1 };

test.each([
  ["moved it to February", { birthdayMonth: 2 }],
  ["removed it", { birthdayDay: undefined, birthdayMonth: undefined }],
])("an edited birthday is saved whole although a sync has %s", (_name, synced) => {
  const saved = applyEdits(ana, { ...ana, birthdayDay: 31 }, { ...ana, ...synced });
  expect(birthdayOf(saved)).toEqual({ day: 31, month: 1 });
});

test("combining keeps both entries' contact ids, and a tag once however it is spelt", () => {
  const kept = { ...ana, tags: ["Gym"], importedContactId: "phone:1" };
  const other = { ...ana, tags: ["gym", "Work"], importedContactId: "tablet:2" };
  expect(combinePeople(kept, other, "en-GB")).toMatchObject({
    tags: ["Gym", "Work"],
    importedContactId: "phone:1 tablet:2",
  });
});
