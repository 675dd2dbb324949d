import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createDiskDatabases } from "@/test/fakes/databases";
import type { TestPhone } from "@/test/support/phone";

import { addPerson, freshServerForEachTest, MAYA } from "./helpers";

const { phoneOf } = freshServerForEachTest();

let folder: string;
let phone: TestPhone;
let id: string;

/** The files of the open database that hold anything of Kofi's. */
function filesWithTraces() {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .filter((name) => /a secret|kofi/i.test(readFileSync(join(folder, name), "latin1")));
}

async function editKofi() {
  const kofi = phone.account.book.get(id)!;
  await phone.account.book.edit(kofi, { ...kofi, city: "Accra" });
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "evermet-erasure-"));
  phone = await phoneOf(MAYA, { databases: createDiskDatabases(folder, { wal: true }) });
  id = await addPerson(phone, "Kofi", { notes: `${"李".repeat(1900)} a secret` });
  expect(filesWithTraces()).toContainEqual(expect.stringMatching(/-wal$/));
});
afterEach(async () => {
  await phone.account.close();
  rmSync(folder, { recursive: true });
});

test("a deleted person leaves every file, the write-ahead log included", async () => {
  await phone.sync();
  await phone.account.book.remove([id]);
  await phone.sync();
  expect(filesWithTraces()).toEqual([]);
});

test("so do their earlier versions, with no connection", async () => {
  await phone.sync();
  await editKofi();
  await phone.account.book.remove([id]);
  expect(filesWithTraces()).toEqual([]);
});

test("so does a person whom another phone deleted", async () => {
  await phone.sync();
  await editKofi();
  const other = await phoneOf(MAYA);
  other.device.clock.skip(1000);
  await other.account.book.remove([id]);
  await other.sync();
  await phone.sync();
  expect(filesWithTraces()).toEqual([]);
});
