import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createDiskDatabases } from "@/test/fakes/databases";
import {
  addPerson,
  BEN,
  freshServerForEachTest,
  MAYA,
  namesOn,
  never,
  queueScan,
  reply,
  sessionStateOf,
  UNKNOWN_TOKEN,
} from "@/test/faults/helpers";
import { TestPhone, type TestServer } from "@/test/support/phone";

const { server, phoneOf, namesOnServer } = freshServerForEachTest();

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), "evermet-backup-"))));
afterEach(() => rmSync(folder, { recursive: true }));

const bookFiles = () => readdirSync(folder).filter((name) => name.endsWith(".db"));

/** An iOS backup brings back the database files, and neither the keys nor the keychain. */
async function restorePhone(to: TestServer = server()) {
  const phone = new TestPhone(to, { databases: createDiskDatabases(folder) });
  await phone.session.start();
  return phone;
}

describe("a book that comes back from a backup", () => {
  let userId: string;
  beforeEach(async () => {
    const old = await phoneOf(MAYA, { databases: createDiskDatabases(folder) });
    userId = old.account.user.id;
    await addPerson(old, "Ana");
    await old.sync();
    await addPerson(old, "Kofi");
    await queueScan(old, UNKNOWN_TOKEN);
    await old.account.close();
  });

  test("is named on Sign-in, keeps what was unsent, and goes with its account", async () => {
    const phone = await restorePhone();
    expect(sessionStateOf(phone)).toEqual({
      status: "signedOut",
      unsent: { email: MAYA, count: 2 },
    });
    await phone.signIn(MAYA);
    expect(namesOnServer(userId)).toEqual(["Ana", "Kofi"]);
    expect(phone.account.exchange.store.getState().scans).toMatchObject([
      { howMet: "Night train" },
    ]);
    await phone.session.deleteAccount();
    expect(bookFiles()).toEqual([]);
  });

  test("is removed when its address signs up again after a deletion", async () => {
    await (await phoneOf(MAYA)).session.deleteAccount();
    const phone = await (await restorePhone()).signIn(MAYA);
    expect([namesOn(phone), bookFiles()]).toEqual([[], [`book-${phone.account.user.id}.db`]]);
  });

  test("and won't open stands in nobody's way, and is left as it is", async () => {
    const path = join(folder, `book-${userId}.db`);
    const sound = readFileSync(path);
    const damaged = Buffer.from(sound).fill("?", 0, 16);
    writeFileSync(path, damaged);

    const phone = await (await restorePhone()).signIn(BEN);
    await addPerson(phone, "Lena");
    await phone.session.signOut();
    expect(sessionStateOf(phone)).toMatchObject({ unsent: { email: BEN, count: 1 } });
    await expect(phone.signIn(MAYA)).rejects.toThrow("broken");
    expect(readFileSync(path).equals(damaged)).toBe(true);

    writeFileSync(path, sound);
    await phone.session.start();
    expect(namesOn(phone)).toEqual(["Ana", "Kofi"]);
  });
});

describe("a book that 1.0.0 saved", () => {
  const FIXTURE = join(__dirname, "../../../test/fixtures/phone-1.0.0");
  const keys = JSON.parse(readFileSync(join(FIXTURE, "keys.json"), "utf8"));
  const { email } = JSON.parse(keys.secrets.session).user;
  const onlySignsIn = {
    transport: async (path) =>
      path === "/auth/otp/verify" ? reply(200, keys.secrets.session) : never(),
    lastCodeFor: never,
  };
  beforeEach(() => cpSync(FIXTURE, folder, { recursive: true }));

  test("is found without its keys when its owner signs in", async () => {
    const phone = await restorePhone(onlySignsIn);
    await phone.session.signInWithCode(email, "123456");
    expect(namesOn(phone)).toEqual(["Álvaro", "Kofi", "Maya", "Zed", "李娜"]);
  });

  test("and left signed out takes its owner and waiting scans into the next backup", async () => {
    const upgraded = new TestPhone(onlySignsIn, { databases: createDiskDatabases(folder) });
    for (const [key, value] of Object.entries(keys.storage))
      await upgraded.device.storage.set(key, value);
    await upgraded.session.start();
    expect(sessionStateOf(upgraded)).toMatchObject({ unsent: { email } });

    const restored = await restorePhone(onlySignsIn);
    expect(sessionStateOf(restored)).toEqual(sessionStateOf(upgraded));
    await restored.session.signInWithCode(email, "123456");
    expect(restored.account.exchange.countUnsent()).toBeGreaterThan(0);
  });
});
