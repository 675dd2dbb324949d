import { blankPerson } from "@/utils/people/fields";

import {
  contact,
  crowd,
  edit,
  marks,
  NO_BATCH,
  openImport,
  runImport,
  setUpPhones,
} from "./support";

const newPhone = setUpPhones();
const ANA = contact(2, "Ana Ruiz", "(415) 555-0132");
const KOFI = contact(3, "Kofi Mensah", "(917) 555-0123");
const DAY_MS = 24 * 60 * 60 * 1000;

async function undo(phone) {
  const visit = await openImport(phone);
  await visit.undo();
  return visit.store.getState().undone;
}

const undoable = async (phone) => (await openImport(phone)).last.store.getState().undoable;

function idsInUndo(phone) {
  const [file] = phone.device.databases.files.values();
  return file.all("SELECT person_id FROM import_undo").map((row) => row.person_id);
}

test("after a restart, Undo takes 2,999 of 3,000, reverts an update and keeps an edited one", async () => {
  const phone = await newPhone([ANA]);
  await runImport(phone);
  const [ana] = phone.people;
  const changed = {
    ...contact(2, "Ana Ruiz", "(510) 555-0100", "ana@example.com"),
    note: "Climbs",
  };
  phone.device.addressBook.contacts = [changed, KOFI, ...crowd(2999)];
  const visit = await openImport(phone);
  visit.selection.selectAll();
  visit.selection.toggle("2");
  await visit.run({ howMet: "Old phone", tags: "Imported" });
  await phone.restart();
  await phone.account.book.whenLoaded();
  await edit(phone, "Kofi", { notes: "Sings bass" });

  expect(await undoable(phone)).toMatchObject({ added: 3000, updated: 1 });
  expect(await undo(phone)).toEqual({ removed: 2999, reverted: 1, keptNames: ["Kofi Mensah"] });
  expect(phone.people).toEqual([ana, expect.objectContaining({ notes: "Sings bass" })]);
  expect([await undoable(phone), idsInUndo(phone)]).toEqual([undefined, []]);
}, 30_000);

test("Undo from the summary leaves nothing ticked, and the marks as they were", async () => {
  const phone = await newPhone([ANA, KOFI]);
  await runImport(phone, [2]);
  const visit = await openImport(phone);
  visit.selection.selectAll();
  await visit.run(NO_BATCH);
  await visit.undo();
  expect(visit.selection.store.getState().ticks.size).toBe(0);
  expect(marks(visit)).toEqual([
    ["Ana Ruiz", "sure"],
    ["Kofi Mensah", undefined],
  ]);
});

test("an update is reverted around the user's edits", async () => {
  const extras = {
    note: "Climbs",
    addresses: [{ city: "Fresno" }],
    birthday: { day: 9, month: 5 },
  };
  const phone = await newPhone([
    { ...contact(2, "Ana Ruiz", "4155550132", "ana@example.com"), ...extras },
  ]);
  const own = {
    firstName: "Ana",
    lastName: "Ruiz",
    phones: [{ label: "", number: "+14155550132" }],
  };
  const id = await phone.account.book.add({ ...blankPerson("manual"), ...own });
  await runImport(phone, [2]);
  await edit(phone, "Ana", { city: "Oakland", notes: "Climbs\nHas my rope" });
  expect(await undo(phone)).toMatchObject({ keptNames: ["Ana Ruiz"] });
  expect(phone.people).toEqual([
    { ...blankPerson("manual"), ...own, id, city: "Oakland", notes: "Has my rope" },
  ]);
});

test.each(["before", "after"])(
  "a note from another phone stays, if it syncs %s the Undo",
  async (when) => {
    const a = await newPhone([ANA, KOFI]);
    await runImport(a);
    await a.sync();
    const b = await newPhone([], a.account.user.email);
    await edit(b, "Kofi", { notes: "Sings bass" });
    if (when === "before") for (const phone of [b, a]) await phone.sync();
    await undo(a);
    for (const phone of [a, b, a]) await phone.sync();
    expect([a.people, b.people]).toMatchObject([
      [{ notes: "Sings bass" }],
      [{ notes: "Sings bass" }],
    ]);
  },
);

test("a person who is deleted, on any phone, leaves the Undo too", async () => {
  const a = await newPhone([ANA, KOFI, contact(4, "Zoe")]);
  await runImport(a);
  const [ana, kofi, zoe] = a.people.map(({ id }) => id);
  await a.account.book.remove([ana]);
  expect(idsInUndo(a).sort()).toEqual([kofi, zoe].sort());
  await a.sync();
  const b = await newPhone([], a.account.user.email);
  await b.account.book.remove([kofi]);
  for (const phone of [b, a]) await phone.sync();
  expect(idsInUndo(a)).toEqual([zoe]);
});

test("the next import takes the Undo's place, unless it changes nothing", async () => {
  const phone = await newPhone([ANA, KOFI]);
  for (const id of [2, 3, 2]) await runImport(phone, [id]);
  await undo(phone);
  expect(phone.people).toMatchObject([{ firstName: "Ana" }]);
});

test("the Undo lasts 30 days", async () => {
  const phone = await newPhone([ANA]);
  await runImport(phone);
  const { clock } = phone.account.records;
  const importedAt = clock.now();
  const now = jest.spyOn(clock, "now").mockReturnValue(importedAt + 29 * DAY_MS);
  expect(await undoable(phone)).toMatchObject({ added: 1 });
  now.mockReturnValue(importedAt + 31 * DAY_MS);
  expect([await undoable(phone), idsInUndo(phone)]).toEqual([undefined, []]);
});

test("an expired Undo leaves the disk at the next launch, though Import is never opened", async () => {
  const phone = await newPhone([ANA]);
  await runImport(phone);
  phone.setOnline(false);
  await phone.restart();
  expect(idsInUndo(phone)).toHaveLength(1);
  const { clock } = phone.device;
  jest.spyOn(clock, "now").mockReturnValue(clock.now() + 31 * DAY_MS);
  await phone.restart();
  expect(idsInUndo(phone)).toEqual([]);
});
