import { randomUUID } from "node:crypto";

import { startMemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import { blankPerson, fullName } from "@/utils/people/fields";

let server, phone;
beforeEach(async () => {
  server = await startMemoryServer();
  phone = await new TestPhone(server).signIn("maya@example.com");
});
afterEach(() => server.close());

const person = (firstName, fields = {}) => ({ ...blankPerson("manual"), firstName, ...fields });
const add = (firstName, fields) => phone.account.book.add(person(firstName, fields));
const found = (filter) => phone.account.book.search(filter).map((entry) => fullName(entry.person));

test("stays alphabetical through adding, renaming and deleting", async () => {
  for (const name of ["Zoe", "Éric", "eva", "Łukasz", "Mia"]) await add(name);
  expect(found({})).toEqual(["Éric", "eva", "Łukasz", "Mia", "Zoe"]);

  const [eric, , , , zoe] = phone.people;
  await phone.account.book.edit(zoe, { ...zoe, firstName: "Fay" });
  await phone.account.book.remove([eric.id]);
  expect(found({})).toEqual(["eva", "Fay", "Łukasz", "Mia"]);
});

describe("search", () => {
  beforeEach(async () => {
    for (const name of ["Álvaro", "Łukasz", "Søren"]) await add(name);
    await add("Abe", { notes: "Knows Ana from the gym", tags: ["Work"] });
    await add("Ana", {
      howMet: "Met at a climbing gym",
      metPlace: "Vertigo",
      city: "Valencia",
      birthdayDay: 10,
      birthdayMonth: 1,
      tags: ["work", "sport"],
      phones: [{ label: "", number: "+447700900123" }],
      emails: [{ label: "", address: "ruiz@example.org" }],
      handles: [{ platform: "x", username: "sam_k" }],
    });
  });

  test.each([
    ["alvaro", ["Álvaro"]],
    ["lukasz", ["Łukasz"]],
    ["soren", ["Søren"]],
    ["gym ana", ["Ana", "Abe"]],
    ["  VERTIGO, valencia ", ["Ana"]],
    ["@sam_k", ["Ana"]],
    ["07700 900-123", ["Ana"]],
    ["+44 (7700) 900123", ["Ana"]],
    ["ruiz@example sport", ["Ana"]],
    ["ana .*", []],
  ])("%j finds %j", (query, names) => {
    expect(found({ query })).toEqual(names);
  });

  test("filters by tag, whatever its case, and by birthday month", () => {
    expect(phone.account.book.store.getState().tags).toEqual(["Work", "sport"]);
    expect(found({ tag: "Work" })).toEqual(["Abe", "Ana"]);
    expect(found({ tag: "Work", birthdayMonth: 1 })).toEqual(["Ana"]);
    expect(found({ birthdayMonth: 2 })).toEqual([]);
  });
});

test("tags that differ by an accent are two tags", async () => {
  await add("Minh", { tags: ["chú"] });
  await add("Quang", { tags: ["chủ"] });
  expect(phone.account.book.store.getState().tags).toHaveLength(2);
  expect([found({ tag: "Chú" }), found({ tag: "chủ" })]).toEqual([["Minh"], ["Quang"]]);
});

test("an edit keeps what arrived while the form was open", async () => {
  await add("Ana", { city: "Leeds", tags: ["gym", "old", "work"] });
  const [opened] = phone.people;
  const { book } = phone.account;
  await book.edit(opened, { ...opened, notes: "From elsewhere", tags: ["gym", "work", "new"] });
  await book.edit(opened, { ...opened, city: undefined, tags: ["old", "work", "mine"] });
  expect(phone.people).toEqual([
    { ...opened, city: undefined, notes: "From elsewhere", tags: ["work", "mine", "new"] },
  ]);
});

test("an edit of the field that a sync changed meanwhile keeps the synced value in notes", async () => {
  await add("Ana", { notes: "Tall" });
  const [opened] = phone.people;
  await phone.account.book.edit(opened, { ...opened, city: "Ghent", notes: "Tall\nSings" });
  await phone.account.book.edit(opened, { ...opened, city: "Turin", notes: "Very tall" });
  expect(phone.people).toMatchObject([{ city: "Turin", notes: "Very tall\nSings\nCity: Ghent" }]);
});

test("an edit with no room for what a sync brought keeps that as an entry to combine", async () => {
  const id = await add("Ana");
  const [opened] = phone.people;
  const [synced, typed] = ["s", "t"].map((letter) => letter.repeat(1500));
  for (const notes of [synced, typed]) await phone.account.book.edit(opened, { ...opened, notes });
  expect(phone.account.book.store.getState().duplicates).toMatchObject([
    { kept: { id, notes: typed }, other: { notes: synced } },
  ]);
});

test("an edit brings back a person who was deleted while the form was open", async () => {
  await add("Ana");
  const [opened] = phone.people;
  await phone.account.book.remove([opened.id]);
  await phone.account.book.edit(opened, { ...opened, notes: "Typed at length" });
  expect(phone.people).toEqual([{ ...opened, notes: "Typed at length" }]);
});

test("one bad person stops a whole write", async () => {
  const writes = ["Ana", " "].map((name) => ({ id: randomUUID(), fields: person(name) }));
  await expect(phone.account.book.write(() => writes)).rejects.toThrow("first or last name");
  await phone.restart();
  expect(phone.people).toEqual([]);
});

test("a large book opens on its first people, and the rest follows", async () => {
  const names = Array.from({ length: 1200 }, (_, index) => `Person ${1000 + index}`);
  const writes = names.toReversed().map((name) => ({ id: randomUUID(), fields: person(name) }));
  await phone.account.book.write(() => writes);
  await phone.restart();
  expect(found({})).toEqual(names.slice(0, 30));

  await add("Zoe");
  expect(found({})).toEqual([...names, "Zoe"]);
});
