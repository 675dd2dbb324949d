import { toldApartFrom } from "@/utils/identity/duplicates";

import { contact, edit, marks, openImport, runImport, setUpPhones, withOtherIds } from "./support";

const newPhone = setUpPhones();

async function secondPhoneOf(first) {
  await first.sync();
  return newPhone(withOtherIds(first.device.addressBook.contacts), first.account.user.email);
}

test("Gareth is already in the book on a second phone, though his number was corrected", async () => {
  const a = await newPhone([contact(1, "Gareth Lloyd", "(415) 555-0111")]);
  await runImport(a);
  await edit(a, "Gareth", { phones: [{ label: "", number: "+14155550112" }] });
  expect(marks(await openImport(await secondPhoneOf(a)))).toEqual([["Gareth Lloyd", "sure"]]);
});

test("contacts with little to go by are known on a second phone, also once renamed", async () => {
  const a = await newPhone([
    { ...contact(1, "Aunt Rosa"), dates: [{ label: "birthday", date: { day: 2, month: 6 } }] },
    contact(2, "Mike plumber"),
    contact(3, "", "(415) 555-0177"),
  ]);
  await runImport(a);
  await edit(a, "Mike", { firstName: "Michael", lastName: "Novak" });
  await edit(a, "(415) 555-0177", { firstName: "Vet" });
  const b = await secondPhoneOf(a);
  expect(marks(await openImport(b)).map(([, mark]) => mark)).toEqual(["sure", "sure", "sure"]);
  await runImport(b);
  expect(b.people).toHaveLength(3);
});

describe("Aiko, whose work number the user removed and whose notes they rewrote", () => {
  const AIKO = {
    ...contact(1, "Aiko Tanaka"),
    company: "Fieldstone",
    note: "Owes me lunch",
    phones: [
      { label: "mobile", number: "(415) 555-0121" },
      { label: "work", number: "(415) 555-0122" },
    ],
  };
  const EDITS = { phones: [{ label: "Mobile", number: "+14155550121" }], notes: "Moved on" };
  let phone;
  beforeEach(async () => {
    phone = await newPhone([AIKO]);
    await runImport(phone);
    await edit(phone, "Aiko", EDITS);
    await phone.sync();
  });

  test("keeps no readable trace of them", () => {
    const [file] = phone.device.databases.files.values();
    const stored = JSON.stringify(
      ["records", "import_undo"].map((table) => file.all(`SELECT * FROM ${table}`)),
    );
    expect(stored).toContain("Moved on");
    expect(stored).not.toMatch(/555.?0122|Fieldstone|lunch/);
  });

  test("doesn't change when she is ticked again", async () => {
    expect(await runImport(phone, [1])).toMatchObject({ updated: 0, unchanged: 1 });
    expect(phone.people).toMatchObject([EDITS]);
    expect(await phone.account.countUnsent()).toBe(0);
  });

  test.each(["this", "another"])("gains only her new email, on %s phone", async (which) => {
    phone.device.addressBook.contacts = [{ ...AIKO, emails: [{ address: "aiko@example.com" }] }];
    const importer = which === "this" ? phone : await secondPhoneOf(phone);
    await runImport(importer, [importer.device.addressBook.contacts[0].id]);
    expect(importer.people).toMatchObject([
      { ...EDITS, emails: [{ address: "aiko@example.com" }] },
    ]);
  });
});

test("Book offers to combine someone whom two phones imported apart, until the user declines", async () => {
  const contacts = [
    contact(1, "Max Wolf", "max@example.com"),
    contact(2, "Sam Lee", "(415) 555-0181"),
    contact(3, "Sam Lee", "(213) 555-0196"),
  ];
  const a = await newPhone(contacts);
  const b = await secondPhoneOf(a);
  await runImport(a, [1, 2]);
  await runImport(b, [91, 93]);
  const offers = (phone) => phone.account.book.store.getState().duplicates;
  for (const phone of [a, b, a]) await phone.sync();
  const max = { firstName: "Max" };
  expect(offers(a)).toMatchObject([{ cause: "importedApart", kept: max, other: max }]);
  expect(offers(b)).toEqual(offers(a));

  const [{ kept, other }] = offers(a);
  await a.account.book.edit(other, toldApartFrom(other, kept.id));
  for (const phone of [a, b]) await phone.sync();
  expect([offers(a), offers(b)]).toEqual([[], []]);
});

test("a contact whose accents are saved in another way has not changed", async () => {
  const zoe = { ...contact(1, "Zoé Müller"), company: "Café Nørd", note: "Née à Sète" };
  const phone = await newPhone([zoe]);
  await runImport(phone);
  await edit(phone, "Zoé", { notes: "" });
  phone.device.addressBook.contacts = [JSON.parse(JSON.stringify(zoe).normalize("NFD"))];
  expect(await runImport(phone, [1])).toMatchObject({ unchanged: 1 });
});

test("an entry from 1.0.0 is named if it gains details, and then remembers like any other", async () => {
  const phone = await newPhone([
    contact(1, "Aiko Tanaka", "(415) 555-0121", "aiko@example.com"),
    contact(2, "Max Wolf", "max@example.com"),
  ]);
  await runImport(phone);
  await edit(phone, "Aiko", { emails: [], lastContacts: undefined });
  await edit(phone, "Max", { lastContacts: undefined });

  const { remarks } = await runImport(phone, [1, 2], { howMet: "", tags: "Choir" });
  expect([...remarks]).toEqual([["mayBeRemoved", ["Aiko Tanaka"]]]);
  await edit(phone, "Aiko", { emails: [] });
  expect(await runImport(phone, [1])).toMatchObject({ unchanged: 1, remarks: new Map() });
});
