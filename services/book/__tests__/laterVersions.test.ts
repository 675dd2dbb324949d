import { randomUUID } from "node:crypto";

import { createMemoryDatabases } from "@/test/fakes/databases";
import { createFakeClock } from "@/test/fakes/system";
import { receiveCard } from "@/utils/card/receive";
import { combinePeople } from "@/utils/combine/combine";
import { blankPerson } from "@/utils/people/fields";
import { receiveContact } from "@/utils/people/receiveContact";

import { BookFile } from "../../storage/bookFile";
import { readRecords } from "../../storage/readRecords";
import { Records } from "../../storage/records";
import { Book } from "../book";

const X = { platform: "x", username: "olga" };
const BLUESKY = { platform: "bluesky", username: "olga.example" };
const CARD = { ownerId: "olga", displayName: "Olga", handles: [] };
const OLGA = {
  ...blankPerson("scan"),
  firstName: "Olga",
  source: "tap",
  pronouns: { subject: "she" },
  phones: [{ label: "Mobile", number: "+14155550132", verified: true }],
  handles: [{ ...X, followers: 3 }, BLUESKY],
  linkedCardOwnerId: "olga",
  lastCard: { ...CARD, handles: [BLUESKY], employer: "Fieldstone" },
  lastCardAt: "2027-03-01T12:00:00.000Z",
};
const ID = randomUUID();

let records, book;
const store = (id, payload) => records.write(() => [{ type: "person", id, payload }]);
const onDisk = async () =>
  (await records.file.use((sql) => readRecords(sql, ["person"]))).flatMap(
    (row) => row.payload ?? [],
  );

beforeEach(async () => {
  const file = await BookFile.open(createMemoryDatabases(), "book.db");
  records = await Records.open(file, { clock: createFakeClock(Date.now()), newId: randomUUID });
  await store(ID, OLGA);
  book = await Book.open(records, randomUUID);
});

test("a person from a later version is found, without the handles that are unknown", () => {
  expect(book.search({ query: "olga 5550132" })).toHaveLength(1);
  expect(book.get(ID).handles).toEqual([X]);
});

const update = (change) => book.write(() => [{ id: ID, fields: change(book.get(ID)).fields }]);

test.each([
  ["an edit", () => book.edit(book.get(ID), { ...book.get(ID), city: "Turin" })],
  [
    "a card",
    () =>
      update((olga) =>
        receiveCard(olga, { card: { ...CARD, city: "Turin" }, takenAt: OLGA.lastCardAt }),
      ),
  ],
  [
    "an import",
    () =>
      update((olga) =>
        receiveContact(olga, {
          importId: "phone:1",
          details: { city: "Turin", phones: [], emails: [], handles: [X] },
        }),
      ),
  ],
  [
    "being combined into another entry",
    async () => {
      const phones = [{ label: "Mobile", number: "+14155550132" }];
      const kept = book.get(
        await book.add({ ...blankPerson("manual"), firstName: "Olga", city: "Turin", phones }),
      );
      await book.combine(kept, book.get(ID), combinePeople(kept, book.get(ID)));
    },
  ],
])("what is unknown survives %s", async (_name, act) => {
  await act();
  expect(await onDisk()).toMatchObject([{ ...OLGA, city: "Turin" }]);
  expect((await onDisk())[0]).not.toHaveProperty("unknownParts");
});

test("saving such a person unchanged writes nothing", async () => {
  const observer = jest.fn();
  records.observe(observer);
  await book.edit(book.get(ID), book.get(ID));
  expect(observer).not.toHaveBeenCalled();
});

test.each([
  { name: { given: "Olga" } },
  { ...OLGA, phones: "none" },
  { ...OLGA, handles: [null] },
  "Olga",
])("what is no person (%#) is not shown, and stays on the disk", async (payload) => {
  await store(randomUUID(), payload);
  for (const opened of [book, await Book.open(records, randomUUID)]) {
    expect(opened.search({}).map(({ person }) => person.id)).toEqual([ID]);
  }
  expect(await onDisk()).toContainEqual(payload);
});

test("a row that is not JSON doesn't stop the book from opening", async () => {
  const id = await book.add({ ...blankPerson("manual"), firstName: "Ana" });
  await records.file.use((sql) => sql.query("UPDATE records SET payload = '{' WHERE id = ?", [id]));
  expect((await Book.open(records, randomUUID)).search({})).toHaveLength(1);
});
