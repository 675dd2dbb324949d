import fc from "fast-check";

import { personSchema } from "@/protocol/person";

import { combinePeople } from "../../combine/combine";
import { cardTokensOf } from "../../people/cardLink";
import { blankPerson } from "../../people/fields";
import { cardDifferencesOf } from "../cardDifferences";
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

describe.each([
  ["phones", (n) => ({ phone: `+1415555013${n}` }), (n) => ({ number: `+1415555013${n}` })],
  ["emails", (n) => ({ email: `m${n}@example.com` }), (n) => ({ address: `m${n}@example.com` })],
  [
    "handles",
    (n) => ({ handles: [{ platform: "x", username: `m${n}` }] }),
    (n) => ({ platform: "x", username: `m${n}` }),
  ],
])("one of the %s that was held before the card gave it", (list, card, item) => {
  const typed = {
    ...blankPerson("manual"),
    firstName: "Maya",
    [list]: [{ label: "Home", ...item(1) }],
  };
  const after = (person, ...versions) => versions.reduce((held, n) => scan(held, card(n)), person);

  test("stays, while the card's own values come and go", () => {
    expect(after(typed, 1, 1, 2)[list]).toMatchObject([item(1), item(2)]);
    expect(after(typed, 1, 2, 3)[list]).toMatchObject([item(1), item(3)]);
    expect(after(typed, 2, 1)[list]).toEqual(typed[list]);
    expect(after(typed, 2, 1, 3)[list]).toMatchObject([item(1), item(3)]);
  });

  test("stays if the card hid it for a while", () => {
    expect(after(scan(after(typed, 1), {}), 2)[list]).toMatchObject([item(1), item(2)]);
  });

  test("stays if the two met by combining", () => {
    const combined = combinePeople(typed, met(card(1)));
    expect(after(combined, 2)[list]).toMatchObject([item(1), item(2)]);
  });
});

test.each([
  [["Maya", ""], "Maya Okafor", ["Maya", "Okafor"]],
  [["maria jose", ""], "María José de la Cruz", ["maria jose", "de la Cruz"]],
  [["", "Okafor"], "Maya Okafor", ["Maya", "Okafor"]],
  [["(415) 555-0132", ""], "Maya Okafor", ["Maya", "Okafor"]],
  [["+1 415 555 0132", ""], "Cher", ["Cher", ""]],
  [["Maya@example.com", ""], "Maya Okafor", ["Maya", "Okafor"]],
  [["May", ""], "Maya Okafor", ["May", ""]],
  [["Maya (gym)", ""], "Maya Okafor", ["Maya (gym)", ""]],
  [["Maya", "O."], "Maya Okafor", ["Maya", "O."]],
  [["Mum", ""], "Maya \u200e", ["Mum", ""]],
  [["", "Mum"], "\u200e Maya", ["", "Mum"]],
  [["山田", ""], "山田 太郎", ["山田", ""]],
  [["Room 132", ""], "Maya Okafor", ["Room 132", ""]],
])("%j updated from a first card of %s is %j", ([firstName, lastName], displayName, name) => {
  const phones = [{ label: "", number: "+14155550132", original: "(415) 555-0132" }];
  const emails = [{ label: "", address: "maya@example.com" }];
  const person = scan(
    { ...blankPerson("import"), firstName, lastName, phones, emails },
    { displayName },
  );
  expect([person.firstName, person.lastName]).toEqual(name);
});

test("two codes of one card give the fields of both, and both tokens are kept", () => {
  const second = "u".repeat(22);
  const card = cardWith({ city: "Leeds" });
  const { fields } = receiveCard(met({ email: "maya@example.com" }), {
    card,
    takenAt: onDay(6),
    token: second,
  });
  expect(fields).toMatchObject({ city: "Leeds", emails: [{ address: "maya@example.com" }] });
  expect(cardTokensOf(fields)).toEqual([second, TOKEN]);
  expect(scan(fields, { email: "maya@example.com" }, 7)).toEqual(fields);
});

test("the card's value is told where the user's differs, and not where it is only spelt otherwise", () => {
  const person = met({ city: "São Paulo", birthday: { day: 9, month: 5 } });
  const respelt = { ...person, firstName: "MAYA", city: "sao paulo", birthdayYear: 1990 };
  expect(cardDifferencesOf(respelt, "en-GB")).toEqual({});
  const changed = { ...person, firstName: "Mum", city: "York", birthdayDay: 10 };
  expect(cardDifferencesOf(changed, "en-US")).toEqual({
    name: "Maya",
    city: "São Paulo",
    birthday: "May 9",
  });
});

test("a last name that the user took out stays out", () => {
  const card = { displayName: "Maya Okafor" };
  expect(scan({ ...met(card), lastName: "" }, card).lastName).toBe("");
});

test("another owner's card only adds, and the old code is forgotten", () => {
  const card = cardWith({ ownerId: "maya-again", phone: "+12125550199", city: "Lisbon" });
  const before = met({ phone: "+14155550132", city: "Leeds", email: "maya@example.com" });
  const { fields } = receiveCard(before, { card, takenAt: onDay(1) });
  expect(fields).toMatchObject({
    phones: [{ number: "+14155550132" }, { number: "+12125550199" }],
    city: "Leeds",
    linkedCardOwnerId: "maya-again",
    cardToken: undefined,
  });
  expect(fields.lastCard).toEqual(card);
});

test.each(["older", "newer"])(
  "combining into the %s entry gives the newer card's values",
  (keep) => {
    const older = met({ city: "Leeds", phone: "+14155550132", email: "old@example.com" });
    const card = { city: "Lisbon", phone: "+12125550199" };
    const newer = scan(blankPerson("scan"), card, 6);
    const [kept, other] = keep === "older" ? [older, newer] : [newer, older];
    const combined = combinePeople(kept, other);
    expect(combined).toMatchObject({ city: "Lisbon", phones: [{ number: card.phone }], notes: "" });
    expect(scan(combined, card, 7)).toEqual(combined);
    expect(scan(combined, { email: "new@example.com" }, 7).emails).toMatchObject([
      { address: "new@example.com" },
    ]);
  },
);

test("combining writes no date suggestion to notes", () => {
  const kept = { ...met({}), howMet: "Gym", metDate: "2027-03-05" };
  expect(
    combinePeople(kept, { ...kept, howMet: "Met on 5. März 2027", howMetSuggested: true }).notes,
  ).toBe("");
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
  expect(combinePeople(typed, scanned)).toMatchObject({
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
  const start = oneOf(blankPerson("scan"), {
    ...blankPerson("import"),
    firstName: "a@example.com",
    phones: [{ label: "", number: "+14155550132" }],
    emails: [{ label: "", address: "a@example.com" }],
    handles: [{ platform: "x", username: "a" }],
  });
  fc.assert(
    fc.property(start, fc.array(receipt, { minLength: 1 }), (first, receipts) => {
      const person = receipts.reduce((held, next) => receiveCard(held, next).fields, first);
      expect(receiveCard(person, receipts.at(-1))).toEqual({ fields: person, changes: [] });
      expect(personSchema.safeParse(person).error).toBeUndefined();
    }),
    { seed: 7, numRuns: 500 },
  );
});
