import { matchesForCard } from "../../card/matches";
import { applyContact } from "../../contacts/apply";
import { readContact, withTypedName } from "../../contacts/read";
import { Groups } from "../../groups";
import { blankPerson, fullName } from "../../people/fields";
import { describeMatch, reasonFor } from "../describe";
import { matchesForEntry } from "../matches";
import { matchesForContact } from "../recognise";
import { identityKeysOf } from "../traits";

const PHONE = { label: "", number: "+14155550150" };
const HANDLE = { platform: "instagram", username: "tom.b" };
const CARD = { ownerId: "tom", displayName: "Tom Berg", phone: PHONE.number, handles: [HANDLE] };

function bookOf(...entries) {
  const people = entries.map((fields, id) => ({
    ...blankPerson("manual"),
    ...fields,
    id: `${id}`,
  }));
  const groups = new Groups();
  for (const person of people) for (const key of identityKeysOf(person)) groups.add(key, person);
  return { people, withContactKey: (key) => groups.get(key) };
}

test("a card is offered namesakes and sharers, the likeliest first, and none is sure", () => {
  const book = bookOf(
    { firstName: "Tom" },
    { firstName: "Tom Berg", phones: [{ label: "", number: "+12125550100" }] },
    { firstName: "tom", lastName: "berg" },
    { firstName: "Front desk", phones: [PHONE] },
    { firstName: "Climber", handles: [HANDLE] },
    { firstName: "Tom Berg", phones: [PHONE], handles: [HANDLE] },
    { firstName: "Ida Berg", phones: [PHONE], linkedCardOwnerId: "ida" },
    { firstName: "Tom Wolf" },
  );
  const matches = matchesForCard(CARD, book);
  expect(matches.map((match) => [fullName(match.person), reasonFor(match)])).toEqual([
    ["Tom Berg", "Same name, phone and handle"],
    ["Climber", "Same handle"],
    ["Front desk", "Same phone"],
    ["tom berg", "Same name"],
    ["Tom Berg", "Same name, other number"],
    ["Tom", "Same first name"],
  ]);
  expect(matches.some(({ isSure }) => isSure)).toBe(false);
});

test("each match shows something that the others lack", () => {
  const sam = { firstName: "Sam", howMet: "Work", phones: [PHONE] };
  const matches = matchesForCard(
    CARD,
    bookOf(sam, { ...sam, howMet: "Gym" }, { ...sam, city: "Leeds" }),
  );
  expect(matches.map((match) => describeMatch(match, matches))).toEqual([
    ["Same phone"],
    ["Gym", "Same phone"],
    ["Leeds", "Same phone"],
  ]);
});

test("among a thousand on one switchboard, an entry's namesake is its likeliest match", () => {
  const staff = Array.from({ length: 1000 }, (_, index) => ({
    firstName: `Clerk ${index}`,
    phones: [PHONE],
  }));
  const book = bookOf(...staff, staff[700]);
  expect(matchesForEntry(book.people[1000], book)[0].person.id).toBe("700");
});

test("a code with only a link finds its entry again, under the name that was typed", () => {
  const read = readContact({ id: "1", handles: [HANDLE] }, { region: "US" });
  const { fields } = applyContact(undefined, withTypedName(read, "Tom Berg"));
  expect(fields).toMatchObject({ source: "scan", firstName: "Tom", lastName: "Berg" });
  const book = bookOf({ firstName: "Climber", handles: [HANDLE] }, { ...fields, handles: [] });
  expect(matchesForContact(read, book)).toMatchObject([
    { isSure: true, person: { firstName: "Tom" } },
    { isSure: false, person: { firstName: "Climber" } },
  ]);
});
