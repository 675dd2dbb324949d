import fc from "fast-check";

import { personSchema } from "@/protocol/person";

import { combinePeople } from "../../people/combine";
import { blankPerson } from "../../people/fields";
import { receiveCard } from "../receive";

const TOKEN = "t".repeat(22);
const onDay = (day) => `2027-03-0${day}T12:00:00.000Z`;
const cardWith = (fields) => ({ ownerId: "maya", displayName: "Maya", handles: [], ...fields });
const scan = (person, fields, day = 5) =>
  receiveCard(person, { card: cardWith(fields), takenAt: onDay(day), token: TOKEN }).fields;
const met = (fields) => scan(blankPerson("scan"), fields);

test("a changed name, city and birthday follow the card unless the user edited them", () => {
  const before = met({ city: "Leeds", birthday: { day: 1, month: 2, year: 1990 } });
  const after = { displayName: "Maya Okafor", city: "Lisbon", birthday: { day: 2, month: 1 } };
  expect(scan(before, after)).toMatchObject({
    lastName: "Okafor",
    city: "Lisbon",
    birthdayDay: 2,
    birthdayYear: undefined,
  });
  const edits = { firstName: "May", lastName: "", city: "York", birthdayDay: 9 };
  expect(scan({ ...before, ...edits }, after)).toMatchObject(edits);
});

test("what the user removed stays removed while the card has not changed it", () => {
  const card = { phone: "+14155550132", city: "Leeds" };
  const trimmed = { ...met(card), phones: [], city: undefined };
  expect(scan(scan(trimmed, {}), card)).toEqual(trimmed);
});

test("a value that was hidden for a while is still replaced when it changes", () => {
  const hidden = scan(met({ email: "old@example.com" }), {});
  expect(hidden.emails).toMatchObject([{ address: "old@example.com" }]);
  expect(scan(hidden, { email: "new@example.com" }).emails).toMatchObject([
    { address: "new@example.com" },
  ]);
});

test("a handle replaces only the card's own handle on that platform", () => {
  const handle = (platform, username) => ({ platform, username });
  const before = met({ handles: [handle("instagram", "old"), handle("x", "maya")] });
  const edited = { ...before, handles: [...before.handles, handle("instagram", "her.dog")] };
  expect(scan(edited, { handles: [handle("instagram", "new")] }).handles).toEqual([
    handle("instagram", "new"),
    handle("x", "maya"),
    handle("instagram", "her.dog"),
  ]);
});

test("a card sent back before the last scan adds to it and undoes nothing", () => {
  const card = cardWith({ city: "Leeds", email: "maya@example.com" });
  const { fields } = receiveCard(met({ city: "Lisbon" }), { card, takenAt: onDay(1) });
  expect(fields).toMatchObject({
    city: "Lisbon",
    emails: [{ address: "maya@example.com" }],
    cardToken: TOKEN,
  });
});

test("combining keeps the link, and puts what differs in notes", () => {
  const typed = { ...blankPerson("manual"), firstName: "May", city: "York", tags: ["gym"] };
  const scanned = { ...met({ city: "Leeds" }), howMet: "Train", notes: "Tall", tags: ["gym", "a"] };
  expect(combinePeople(typed, scanned, "en-GB")).toMatchObject({
    firstName: "May",
    howMet: "Train",
    tags: ["gym", "a"],
    notes: "Tall\nName: Maya\nCity: Leeds",
    linkedCardOwnerId: "maya",
    cardToken: TOKEN,
  });
});

test("after any run of cards, merging the last again changes nothing, and it can be saved", () => {
  const oneOf = fc.constantFrom;
  const handle = fc.record({ platform: oneOf("x", "other"), username: oneOf("a", "A", "b") });
  const card = fc.record(
    {
      displayName: oneOf("Maya", "Maya Okafor", " 李 娜 ", "María José de la Cruz"),
      phone: oneOf("+14155550132", "+1 415 555 0132", "*86"),
      email: oneOf("a@example.com", "A@example.com", "b@example.com"),
      city: oneOf("Leeds", "Lisbon"),
      birthday: oneOf(
        { day: 29, month: 2 },
        { day: 29, month: 2, year: 1996 },
        { day: 1, month: 1, year: 1991 },
      ),
      handles: fc.uniqueArray(handle, { selector: ({ platform }) => platform }),
    },
    { requiredKeys: [] },
  );
  const receipt = fc.record({
    card: card.map(cardWith),
    takenAt: oneOf(1, 2, 3).map(onDay),
    token: oneOf(TOKEN, undefined),
  });
  fc.assert(
    fc.property(fc.array(receipt, { minLength: 1 }), (receipts) => {
      const person = receipts.reduce(
        (held, next) => receiveCard(held, next).fields,
        blankPerson("scan"),
      );
      expect(receiveCard(person, receipts.at(-1))).toEqual({ fields: person, changes: [] });
      expect(personSchema.safeParse(person).error).toBeUndefined();
    }),
    { seed: 7, numRuns: 500 },
  );
});
