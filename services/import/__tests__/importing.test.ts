import { SAMPLE_CONTACTS } from "@/dev/standIns/addressBookSamples";
import { Session } from "@/services/session/session";
import type { Contact } from "@/types/addressBook";
import { birthdayOf } from "@/utils/people/fields";

import { contact, crowd, NO_BATCH, openImport, runImport, setUpPhones } from "./support";

const newPhone = setUpPhones();
const ANA = contact(2, "Ana Ruiz", "(415) 555-0132");
const KOFI = contact(3, "Kofi Mensah", "(917) 555-0123");

test("an import made offline carries its how-met line and tag, and syncs afterwards", async () => {
  const phone = await newPhone([ANA, KOFI, ...crowd(48)]);
  phone.setOnline(false);
  await runImport(phone, [2, 3], { howMet: " Choir ", tags: "Singers " });
  phone.setOnline(true);
  await phone.sync();
  const second = await newPhone([], phone.account.user.email);
  const batch = { source: "import", howMet: "Choir", tags: ["Singers"] };
  expect(second.people).toMatchObject([
    { firstName: "Ana", ...batch },
    { firstName: "Kofi", ...batch },
  ]);
});

test("a how-met line that is too long is refused before anything is saved", async () => {
  const phone = await newPhone([ANA]);
  await expect(runImport(phone, [2], { howMet: "x".repeat(141), tags: "" })).rejects.toThrow(
    "Use 140 characters or fewer.",
  );
  expect(phone.people).toEqual([]);
});

test("a double tap on Import 200 adds exactly 200", async () => {
  const phone = await newPhone(crowd(200));
  const visit = await openImport(phone);
  visit.selection.selectAll();
  await Promise.all([visit.run(NO_BATCH), visit.run(NO_BATCH)]);
  await visit.run(NO_BATCH);
  expect(phone.people).toHaveLength(200);
  expect(visit.store.getState().summary?.added).toBe(200);
});

test.each([200, 700])(
  "quitting before %i are saved leaves none, and a repeat adds each once",
  async (size) => {
    const phone = await newPhone(crowd(size));
    const visit = await openImport(phone);
    visit.selection.selectAll();
    const [file] = phone.device.databases.files.values();
    const run = file!.all.bind(file);
    // The app dies right after its first insert: nothing more of it runs.
    await new Promise<void>((quit) => {
      jest.spyOn(file!, "all").mockImplementationOnce((...statement) => {
        run(...statement);
        quit();
        return new Promise(() => undefined) as never;
      });
      void visit.run(NO_BATCH);
    });
    expect(file!.inTransaction).toBe(true);
    phone.session = new Session(phone.device);
    await phone.session.start();

    expect(phone.people).toHaveLength(0);
    await runImport(phone);
    expect(phone.people).toHaveLength(size);
  },
);

test("a failed write saves no one and keeps the ticks for another try", async () => {
  const phone = await newPhone([ANA, KOFI]);
  const visit = await openImport(phone);
  visit.selection.selectAll();
  const [file] = phone.device.databases.files.values();
  jest.spyOn(file!, "all").mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
  await expect(visit.run(NO_BATCH)).rejects.toThrow("Couldn't save on this phone.");
  expect(phone.people).toHaveLength(0);
  await visit.run(NO_BATCH);
  expect(phone.people).toHaveLength(2);
});

test("ticking Ana again keeps what the user wrote, and takes her new number", async () => {
  const phone = await newPhone([ANA]);
  await runImport(phone);
  const own = { howMet: "Climbing gym", tags: ["Climbing"], city: "Oakland" };
  await phone.account.book.edit(phone.people[0]!, { ...phone.people[0]!, ...own });
  phone.device.addressBook.contacts = [
    { ...contact(2, "Ana Ruiz", "(510) 555-0100"), addresses: [{ city: "Fresno" }] },
  ];
  expect(await runImport(phone, [2])).toMatchObject({ added: 0, updated: 1, unchanged: 0 });
  expect(phone.people).toMatchObject([{ ...own, phones: [{ number: "+15105550100" }] }]);
});

test("importing an untidy address book twice changes nothing, and sends nothing", async () => {
  const phone = await newPhone(
    SAMPLE_CONTACTS.map((sample, id) => ({ ...sample, id: String(id) })),
  );
  const everyone = [...SAMPLE_CONTACTS.keys()];
  const batch = { howMet: "Old phone", tags: "Imported" };
  await runImport(phone, everyone, batch);
  await phone.sync();
  const { people } = phone;
  expect(await runImport(phone, everyone, batch)).toEqual({
    added: 0,
    updated: 0,
    unchanged: 50,
    remarks: new Map(),
  });
  expect(phone.people).toEqual(people);
  expect(await phone.account.countUnsent()).toBe(0);
});

test("bad contacts stop no one, and the summary names each", async () => {
  const dates = [{ label: "birthday", date: { day: 10, month: 3, year: 1978 } }];
  const phone = await newPhone([
    { ...ANA, dates },
    { ...KOFI, dates },
    { ...contact(4, "Dana"), emails: [{ address: "n/a" }] },
    { ...contact(5, "Garbled"), urlAddresses: [null] } as unknown as Contact,
  ]);
  phone.device.addressBook.contactsWithBadDates = ["3"];
  const { remarks } = await runImport(phone);
  expect(
    phone.people.map(({ firstName, birthdayDay, notes }) => [firstName, birthdayDay, notes]),
  ).toEqual([
    ["Ana", 10, ""],
    ["Dana", undefined, "Email: n/a"],
    ["Kofi", undefined, ""],
  ]);
  expect(Object.fromEntries(remarks)).toEqual({
    datesUnread: ["Kofi Mensah"],
    badEmail: ["Dana"],
    failed: ["Garbled"],
  });
});

test("progress on a long import only moves forward, and reaches the end", async () => {
  const visit = await openImport(await newPhone(crowd(1200)));
  const steps: number[] = [];
  visit.store.subscribe(({ progress }) => progress !== undefined && steps.push(progress));
  visit.selection.selectAll();
  await visit.run(NO_BATCH);
  expect(new Set(steps).size).toBeGreaterThan(8);
  expect(steps).toEqual([...steps].sort((left, right) => left - right));
  expect([steps[0], steps.at(-1)]).toEqual([0, 1]);
});

test("1900 is no year, and the summary names a year of birth that is still to come", async () => {
  const phone = await newPhone([
    { ...ANA, birthday: { day: 9, month: 5, year: 1900 } },
    { ...KOFI, birthday: { day: 9, month: 5, year: 2068 } },
  ]);
  const { remarks } = await runImport(phone);
  expect(phone.people.map(birthdayOf)).toEqual([
    { day: 9, month: 5 },
    { day: 9, month: 5 },
  ]);
  expect(Object.fromEntries(remarks)).toEqual({ futureYear: ["Kofi Mensah (2068)"] });
});

test("the summary names those in one import who may be the same person", async () => {
  const phone = await newPhone([
    ANA,
    contact(4, "Ana (gym)", "415 555 0132"),
    contact(5, "Pat Diaz", "(718) 555-0140", "(415) 555-0181"),
    contact(6, "Jo Diaz", "(718) 555-0140", "(213) 555-0196"),
  ]);
  expect((await runImport(phone)).remarks.get("shared")).toEqual(["Ana (gym)", "Ana Ruiz"]);
});
