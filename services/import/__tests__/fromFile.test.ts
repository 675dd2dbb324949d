import { SAMPLE_CONTACTS } from "@/dev/standIns/addressBookSamples";
import { exportBook } from "@/services/export/exportBook";
import { sampleFile } from "@/test/support/contactFiles";
import { blankPerson } from "@/utils/people/fields";

import { ContactImport } from "../contactImport";
import {
  contact,
  edit,
  marks,
  NO_BATCH,
  openImport,
  runImport,
  setUpPhones,
  shownNames,
} from "./support";

const newPhone = setUpPhones();
const stepOf = (visit: ContactImport) => visit.file.store.getState().step;

async function openFile(phone, name: string, content: string | Uint8Array = sampleFile(name)) {
  const visit = new ContactImport(phone.device, phone.account);
  visit.open();
  phone.device.filePicker.next = { name, content };
  await visit.file.choose();
  return visit;
}

async function importAll(visit: ContactImport) {
  for (const { contact } of visit.list.store.getState().rows) visit.selection.toggle(contact.id);
  await visit.run(NO_BATCH);
}

test("a known layout goes straight to the list, with no permission and nothing ticked", async () => {
  const phone = await newPhone([]);
  const visit = await openFile(phone, "linkedin.csv");
  expect(visit.list.store.getState().source?.file).toMatchObject({
    layout: "LinkedIn",
    skipped: 1,
  });
  expect(visit.selection.store.getState().ticks.size).toBe(0);
  await importAll(visit);
  expect(phone.people).toMatchObject([
    { firstName: "Priya", metDate: "2025-03-05", source: "import" },
  ]);
  expect(await phone.device.addressBook.access()).toBe("undetermined");
  expect(phone.device.filePicker.openFiles).toBe(0);
});

test("another table's columns can be corrected, and the order of its dates is asked", async () => {
  const phone = await newPhone([]);
  const visit = await openFile(
    phone,
    "party.csv",
    "Name,Birthday,Table\nSara Lind,03/04/1990,Choir",
  );
  expect(stepOf(visit)).toMatchObject({ kind: "columns" });
  visit.file.changeColumn(2, { use: "tags" });
  await visit.file.proceed();
  expect(stepOf(visit)).toMatchObject({ kind: "dates", question: { sample: "03/04/1990" } });
  visit.file.changeColumn(1, { dateOrder: "dayFirst" });
  await visit.file.proceed();
  await importAll(visit);
  expect(phone.people).toMatchObject([
    { firstName: "Sara", lastName: "Lind", birthdayDay: 3, birthdayMonth: 4, tags: ["Choir"] },
  ]);
});

test("a file that is refused, cancelled or not chosen leaves the list and its ticks", async () => {
  const phone = await newPhone([contact(1, "Ana Ruiz")]);
  const { filePicker } = phone.device;
  const visit = await openImport(phone);
  visit.selection.toggle("1");
  await visit.file.choose();
  filePicker.next = { name: "empty.csv", content: "" };
  await visit.file.choose();
  expect(stepOf(visit)).toMatchObject({
    name: "empty.csv",
    message: expect.stringContaining("empty"),
  });

  filePicker.next = { name: "iphone.vcf", content: sampleFile("iphone.vcf") };
  visit.file.store.subscribe(({ step }) => step?.kind === "reading" && visit.file.cancel());
  await visit.file.choose();
  expect([stepOf(visit), shownNames(visit), filePicker.openFiles]).toEqual([
    undefined,
    ["Ana Ruiz"],
    0,
  ]);
  expect(visit.selection.picked()).toHaveLength(1);
});

test("a file is known again after edits, and an older one replaces nothing", async () => {
  const card = (...lines: string[]) =>
    [
      "BEGIN:VCARD",
      "VERSION:3.0",
      "FN:Tom Berg",
      "EMAIL:tom@example.com",
      ...lines,
      "END:VCARD",
    ].join("\r\n");
  const phone = await newPhone([]);
  await importAll(await openFile(phone, "contacts.vcf", card("TEL:+14155550150", "NOTE:Sails")));
  await edit(phone, "Tom", { firstName: "Thomas", notes: "", emails: [] });
  await importAll(await openFile(phone, "contacts.vcf", card("TEL:+12125550100", "NOTE:Sails")));
  expect(phone.people).toMatchObject([
    {
      firstName: "Thomas",
      notes: "",
      emails: [],
      phones: [{ number: "+14155550150" }, { number: "+12125550100" }],
    },
  ]);
});

describe.each(["csv", "vcard"])("our own %s export", (format) => {
  const TYPED = [
    { firstName: "Mum" },
    { firstName: "Sam", lastName: "Lee", howMet: "=Choir", notes: "Tenor\n\nTall" },
    { firstName: "Sam", lastName: "Lee", howMet: "Gym", metDate: "2024-06-01", metPlace: "Leeds" },
    { lastName: "Okafor", city: "Lagos", tags: ["Old friends"], birthdayDay: 29, birthdayMonth: 2 },
    { firstName: "Zoe", handles: [{ platform: "instagram", username: "zoe.r" }] },
    { firstName: "Desk", phones: [{ label: "Work", number: "415 555 0133 x12" }] },
  ];
  let phone;
  let file;
  beforeAll(async () => {
    phone = await newPhone(SAMPLE_CONTACTS.map((sample, id) => ({ ...sample, id: String(id) })));
    await runImport(phone);
    for (const fields of TYPED)
      await phone.account.book.add({ ...blankPerson("manual"), ...fields });
    const shareFile = jest.spyOn(phone.device.shareSheet, "shareFile");
    await exportBook(phone.account.book, phone.device, format);
    [[file]] = shareFile.mock.calls;
  });

  test("is all Already in book", async () => {
    const all = marks(await openFile(phone, file.name, file.text));
    expect(all).toHaveLength(phone.people.length);
    expect(all.filter(([, mark]) => mark !== "sure")).toEqual([]);
  });

  test("gives everyone back in an empty book", async () => {
    const empty = await newPhone([]);
    await importAll(await openFile(empty, file.name, file.text));
    const exported = ({ people }) =>
      people
        .map((person) => [
          person.firstName,
          person.lastName,
          person.howMet,
          person.metDate,
          person.metPlace,
          person.city,
          person.birthdayDay,
          person.birthdayMonth,
          person.birthdayYear,
          person.notes,
          person.tags,
          person.handles,
          person.phones.map(({ number }) => number),
          person.emails.map(({ address }) => address),
        ])
        .map((values) => JSON.stringify(values))
        .sort();
    expect(exported(empty)).toEqual(exported(phone));
  });
});
