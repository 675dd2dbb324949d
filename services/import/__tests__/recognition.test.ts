import type { PersonFields } from "@/protocol/person";
import { blankPerson } from "@/utils/people/fields";

import { contact, marks, NO_BATCH, openImport, runImport, setUpPhones } from "./support";

const newPhone = setUpPhones();
const ana = (id: number) => contact(id, "Ana Ruiz", "(415) 555-0132");
const kofi = (id: number) => contact(id, "Kofi Mensah", "(917) 555-0123");

const LANDLINE = "(718) 555-0140";
const SCANNED_ANA: PersonFields = {
  ...blankPerson("scan"),
  firstName: "Ana",
  lastName: "Ruíz",
  phones: [{ label: "", number: "+14155550132" }],
  emails: [{ label: "", address: "ana@example.com" }],
};

test.each(["US", "DE"])(
  "on a new phone in %s, Ana is known under her new id and Kofi is not under her old one",
  async (region) => {
    const oldPhone = await newPhone([ana(2)]);
    await runImport(oldPhone);
    await oldPhone.sync();
    const phone = await newPhone([ana(23), kofi(2)], oldPhone.account.user.email);
    phone.device.locale.region = region;
    expect(marks(await openImport(phone))).toEqual([
      ["Ana Ruiz", "sure"],
      ["Kofi Mensah", undefined],
    ]);
    await runImport(phone, [23]);
    expect(phone.people).toMatchObject([{ phones: [{ number: "+14155550132" }] }]);
  },
);

test.each([
  ["sure", "ana ruiz", ["415.555.0132"]],
  ["sure", "Ruiz, Ana", ["ANA@example.com", "(212) 555-0100"]],
  ["Same phone", "Ana (gym)", ["1 415 555 0132"]],
  ["Same name and phone", "Ruiz Ana", ["415.555.0132"]],
  ["Same email", "Anita", ["ana@example.com"]],
  ["Same name", "Ana Ruiz", []],
  ["Same name, other number", "Ana Ruiz", ["(315) 555-0132"]],
  [undefined, "Ana Silva", []],
])("the likeness to someone scanned is %s for %s %j", async (likeness, name, ways) => {
  const phone = await newPhone([contact(1, name, ...ways)]);
  await phone.account.book.add(SCANNED_ANA);
  expect(marks(await openImport(phone))).toEqual([[name, likeness]]);
});

test("a suffix is the same with or without its comma", async () => {
  const phone = await newPhone([{ ...ana(1), suffix: "MD" }]);
  await phone.account.book.add({ ...SCANNED_ANA, lastName: "Ruiz, MD" });
  expect(marks(await openImport(phone))).toEqual([["Ana Ruiz MD", "sure"]]);
});

test("a contact stays known after the user renames its entry", async () => {
  const phone = await newPhone([contact(1, "Mike plumber")]);
  await runImport(phone);
  await phone.account.book.edit(phone.people[0]!, { ...phone.people[0]!, lastName: "Novak" });
  expect(marks(await openImport(phone))).toEqual([["Mike plumber", "sure"]]);
});

test("an id that the phone has given to someone else is not trusted", async () => {
  const phone = await newPhone([ana(2)]);
  await runImport(phone);
  phone.device.addressBook.contacts = [kofi(2)];
  expect(marks(await openImport(phone))).toEqual([["Kofi Mensah", undefined]]);
  await runImport(phone);
  expect(phone.people.map(({ phones }) => phones.length)).toEqual([1, 1]);
});

test("nor is it when the two have no kind of detail in common", async () => {
  const phone = await newPhone([ana(2)]);
  await runImport(phone);
  phone.device.addressBook.contacts = [contact(2, "Kofi Mensah", "kofi@example.com")];
  expect(marks(await openImport(phone))).toEqual([["Kofi Mensah", undefined]]);
});

test("of several look-alikes, the one with the most in common is offered", async () => {
  const phone = await newPhone([
    contact(1, "Pat Diaz", LANDLINE),
    contact(2, "Jo", "(415) 555-0181", "jo@example.com"),
    contact(3, "Jo Diaz", LANDLINE, "(415) 555-0181", "jo@example.com"),
  ]);
  await runImport(phone, [1, 2]);
  const { rows } = (await openImport(phone)).list.store.getState();
  expect(rows[1]).toMatchObject({ name: "Jo Diaz", match: { person: { firstName: "Jo" } } });
});

const born = (year: number) => ({ birthday: { day: 9, month: 5, year } });

test.each([
  [
    "a mobile each",
    contact(1, "José García", LANDLINE, "(415) 555-0181"),
    contact(2, "Jose Garcia", LANDLINE, "(213) 555-0196"),
  ],
  [
    "different birthdays",
    { ...contact(1, "José García", LANDLINE), ...born(1958) },
    { ...contact(2, "José García", LANDLINE), ...born(1991) },
  ],
  [
    "their names the other way round",
    contact(1, "Li Yang", LANDLINE),
    contact(2, "Yang Li", LANDLINE),
  ],
])("two on one landline with %s stay two, also when ticked again", async (_what, ...contacts) => {
  const phone = await newPhone(contacts);
  expect((await runImport(phone)).added).toBe(2);
  expect(await runImport(phone, [1, 2])).toMatchObject({ added: 0, unchanged: 2 });
});

test("an update keeps in notes what the entry has no place for, once", async () => {
  const details = { ...born(1991), addresses: [{ city: "Lisbon" }] };
  const phone = await newPhone([{ ...contact(1, "Ana Silva", "4155550132"), ...details }]);
  const held = { ...SCANNED_ANA, city: "Leeds", birthdayDay: 1, birthdayMonth: 2 };
  const id = await phone.account.book.add(held);
  const visit = await openImport(phone);
  visit.selection.resolve("1", { updateId: id });
  await visit.run(NO_BATCH);
  expect(visit.store.getState().summary!.remarks.get("differs")).toEqual(["Ana Silva"]);
  expect(await runImport(phone, [1])).toMatchObject({ unchanged: 1 });
  expect(phone.people).toMatchObject([
    { ...held, notes: "Name: Ana Silva\nCity: Lisbon\nBirthday: 9 May 1991" },
  ]);
});

test("namesakes with different mobiles, and a couple on one landline, are four people", async () => {
  const contacts = [
    contact(1, "Sam Lee", "(415) 555-0181"),
    contact(2, "Sam Lee", "(213) 555-0196"),
    contact(3, "Pat Diaz", LANDLINE),
    contact(4, "Jo Diaz", LANDLINE),
  ];
  const [together, inTurn] = [await newPhone(contacts), await newPhone(contacts)];
  await runImport(together);
  for (const id of [1, 2, 3, 4]) await runImport(inTurn, [id]);
  expect([together.people.length, inTurn.people.length]).toEqual([4, 4]);
});

test("a possible match is updated only when the user chooses to, and is known from then on", async () => {
  const phone = await newPhone([ana(2), contact(5, "Ana (gym)", "4155550132", "gym@example.com")]);
  await runImport(phone, [2]);
  const visit = await openImport(phone);
  visit.selection.resolve("5", { updateId: phone.people[0]!.id });
  await visit.run(NO_BATCH);
  expect(phone.people).toMatchObject([
    { lastName: "Ruiz", emails: [{ address: "gym@example.com" }] },
  ]);
  expect(marks(await openImport(phone)).map(([, likeness]) => likeness)).toEqual(["sure", "sure"]);
});

test("a contact that the address book repeats comes in once, with all its details", async () => {
  const phone = await newPhone([ana(2), contact(9, "Ana Ruiz", "+14155550132", "ana@example.com")]);
  const summary = await runImport(phone);
  expect(phone.people).toMatchObject([{ phones: [{}], emails: [{ address: "ana@example.com" }] }]);
  expect(summary).toMatchObject({ added: 1, updated: 0, unchanged: 0 });
  expect(summary.remarks.get("repeated")).toEqual(["Ana Ruiz"]);
});

test("someone who reaches the book as the import starts is not added again", async () => {
  const phone = await newPhone([ana(2)]);
  const visit = await openImport(phone);
  visit.selection.selectAll();
  await Promise.all([phone.account.book.add(SCANNED_ANA), visit.run(NO_BATCH)]);
  expect(phone.people).toMatchObject([{ source: "scan" }]);
});

test("the marks follow the book while the list is open", async () => {
  const phone = await newPhone([ana(2)]);
  const visit = await openImport(phone);
  const changed = new Promise((resolve) => visit.list.store.subscribe(resolve));
  await Promise.all([phone.account.book.add(SCANNED_ANA), changed]);
  expect(marks(visit)).toEqual([["Ana Ruiz", "sure"]]);
});

const mobile = (number: string) => ({ label: "mobile", number });

test.each([
  [
    "a phone, an email, and both",
    contact(1, "Ida Brandt", "(303) 555-0182"),
    contact(2, "Ida Brandt", "ida@example.com"),
    contact(3, "Ida Brandt", "(303) 555-0182", "ida@example.com"),
  ],
  [
    "a title in its own box and in the name",
    { ...contact(1, "Ida Brandt"), prefix: "Dr.", phones: [mobile("3035550182")] },
    { id: "2", givenName: "Dr. Ida Brandt", phones: [mobile("(303) 555-0182")] },
  ],
  [
    "one mobile, and the name either way round",
    { ...contact(1, "Nia Cole"), phones: [mobile("3035550182")] },
    { ...contact(2, "Cole Nia"), phones: [mobile("(303) 555-0182")] },
  ],
])("contacts with %s are one person", async (_what, ...contacts) => {
  const phone = await newPhone(contacts);
  await runImport(phone);
  expect(phone.people).toMatchObject([
    { phones: [{ number: "+13035550182" }], notes: expect.not.stringContaining("Name") },
  ]);
});

test("a son on his father's landline is a possible match, and a new person when ticked", async () => {
  const john = (id: number, year: number, ...numbers: string[]) => ({
    ...contact(id, "John Smith", LANDLINE, ...numbers),
    dates: [{ label: "birthday", date: born(year).birthday }],
  });
  const phone = await newPhone([
    john(1, 1958, "(415) 555-0181"),
    john(2, 1991, "(213) 555-0196"),
    john(3, 2020),
  ]);
  await runImport(phone, [1]);
  const [father] = phone.people;
  expect(marks(await openImport(phone)).map(([, mark]) => mark)).toEqual([
    "sure",
    "Same name and phone, other birthday",
    "Same name and phone, other birthday",
  ]);
  expect(await runImport(phone, [2])).toMatchObject({ added: 1, updated: 0 });
  expect(phone.people).toContainEqual(father);
});

test("an entry with only the landline doesn't take both father and son", async () => {
  const phone = await newPhone([
    contact(1, "John Smith", LANDLINE),
    contact(2, "John Smith", LANDLINE, "(415) 555-0181"),
    contact(3, "John Smith", LANDLINE, "(213) 555-0196"),
  ]);
  await runImport(phone, [1]);
  expect(await runImport(phone, [2, 3])).toMatchObject({ added: 1, updated: 1 });
});

test("Already in book can be overruled, and the contact is then known as the new person", async () => {
  const phone = await newPhone([ana(2)]);
  const id = await phone.account.book.add(SCANNED_ANA);
  const visit = await openImport(phone);
  visit.selection.resolve("2", { apartFromId: id });
  await visit.run(NO_BATCH);
  expect(phone.account.book.get(id)).toEqual({ id, ...SCANNED_ANA });
  const { rows } = (await openImport(phone)).list.store.getState();
  expect(rows).toMatchObject([{ match: { isSure: true, person: { source: "import" } } }]);
});

test.each([
  ["Lou Reed", "Uncle Bob", undefined],
  ["Aunt Rosa", "Aunt Mary", "Imported before"],
])("%s's old id doesn't put a name-only %s in the book", async (was, name, mark) => {
  const phone = await newPhone([contact(1, was, "(415) 555-0181")]);
  await runImport(phone);
  phone.device.addressBook.contacts = [contact(1, name)];
  expect(marks(await openImport(phone))).toEqual([[name, mark]]);
});

test("an entry from 1.0.0, which remembers only an id, is known by that and a likeness", async () => {
  const phone = await newPhone([ana(1), contact(2, "Mike plumber"), contact(3, "Uncle Bob")]);
  const { book, installationId } = phone.account;
  const corrected = [{ label: "", number: "+14155550199" }];
  for (const [index, firstName] of ["Ana Ruiz", "Mike Novak", "Lou Reed"].entries()) {
    const importedContactId = `${installationId}:${index + 1}`;
    await book.add({ ...blankPerson("import"), firstName, importedContactId, phones: corrected });
  }
  expect(marks(await openImport(phone))).toEqual([
    ["Ana Ruiz", "sure"],
    ["Mike plumber", "sure"],
    ["Uncle Bob", "Imported before"],
  ]);
});
