import type { PersonFields } from "@/protocol/person";
import { blankPerson } from "@/utils/people/fields";

import { contact, marks, NO_BATCH, openImport, runImport, setUpPhones } from "./support";

const newPhone = setUpPhones();
const ana = (id: number) => contact(id, "Ana Ruiz", "(415) 555-0132");
const kofi = (id: number) => contact(id, "Kofi Mensah", "(917) 555-0123");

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
  ["phone", "Ana (gym)", ["1 415 555 0132"]],
  ["email", "Anita", ["ana@example.com"]],
  ["name", "Ana Ruiz", []],
  [undefined, "Ana Ruiz", ["(315) 555-0132"]],
  [undefined, "Ana Silva", []],
])("the likeness to someone scanned is %s for %s %j", async (likeness, name, ways) => {
  const phone = await newPhone([contact(1, name, ...ways)]);
  await phone.account.book.add(SCANNED_ANA);
  expect(marks(await openImport(phone))).toEqual([[name, likeness]]);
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
  expect(marks(await openImport(phone))).toEqual([["Kofi Mensah", "id"]]);
  await runImport(phone);
  expect(phone.people.map(({ phones }) => phones.length)).toEqual([1, 1]);
});

test("namesakes with different mobiles, and a couple on one landline, are four people", async () => {
  const contacts = [
    contact(1, "Sam Lee", "(415) 555-0181"),
    contact(2, "Sam Lee", "(213) 555-0196"),
    contact(3, "Pat Diaz", "(718) 555-0140"),
    contact(4, "Jo Diaz", "(718) 555-0140"),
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
  visit.selection.resolve("5", phone.people[0]!.id);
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
  expect(summary).toMatchObject({ addedIds: [phone.people[0]!.id], updated: 0, unchanged: 0 });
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
