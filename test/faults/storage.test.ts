import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Session } from "@/services/session/session";
import { MIGRATIONS } from "@/services/storage/migrations";
import { createDiskDatabases } from "@/test/fakes/databases";
import type { TestPhone } from "@/test/support/phone";
import type { Database } from "@/types/storage";

import {
  addCrowd,
  addPerson,
  freshServerForEachTest,
  MAYA,
  namesOn,
  queueScan,
  sessionStateOf,
  syncStateOf,
  UNKNOWN_TOKEN,
  until,
} from "./helpers";

const NO_SPACE = "Couldn't save on this phone. Free up some space and try again.";
const WONT_OPEN = /^Evermet couldn't use this phone's storage/;
/** Smaller than a new file's, so that one person can overflow a page. */
const PAGE_BYTES = 4096;
const USER_VERSION_OFFSET = 60;
/** More than a page, so it can't fit in what a full file has to spare. */
const LONG_TEXT = "李".repeat(1900);

const { phoneOf, namesOnServer } = freshServerForEachTest();

let folder: string;
let path: string;
let phone: TestPhone;
let connection: Database;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "evermet-storage-"));
  const disk = createDiskDatabases(folder);
  const open = async (name: string) => (connection = await disk.open(name));
  phone = await phoneOf(MAYA, { databases: { ...disk, open } });
  path = join(folder, `book-${phone.account.user.id}.db`);
  await connection.exec(`PRAGMA page_size = ${PAGE_BYTES}; VACUUM`);
  await addPerson(phone, "Ana");
  await phone.sync();
});
afterEach(() => rmSync(folder, { recursive: true }));

describe("on a full disk", () => {
  // SQLite raises a limit that is too low to the file's present size.
  const limitPages = (pages: number) => connection.exec(`PRAGMA max_page_count = ${pages}`);
  const freeSpace = () => limitPages(1_000_000);

  async function everything() {
    const { book, card, sync, countUnsent } = phone.account;
    const stores = [book, card, sync].map(({ store }) => store.getState());
    return { stores, unsent: await countUnsent(), file: readFileSync(path, "base64") };
  }

  function editAna() {
    const ana = phone.people[0]!;
    return phone.account.book.edit(ana, { ...ana, notes: LONG_TEXT });
  }

  function addLink() {
    const url = `https://example.com/${LONG_TEXT}`;
    return phone.account.card.setValue("handle:other", { username: "maya", url });
  }

  test.each([
    ["adding a person", 1, () => addPerson(phone, "Kofi", { notes: LONG_TEXT })],
    ["editing a person", 1, editAna],
    ["changing the card", 1, addLink],
    ["an import that runs out of room halfway", 100, () => addCrowd(phone, 2000)],
  ])("%s says so, changes nothing, and works once there is space", async (_name, pages, write) => {
    const before = await everything();
    await limitPages(pages);
    await expect(write()).rejects.toThrow(
      expect.objectContaining({
        message: NO_SPACE,
        cause: expect.objectContaining({ message: "database or disk is full" }),
      }),
    );
    expect(await everything()).toEqual(before);

    await freeSpace();
    await write();
    await phone.restart();
    expect(await phone.account.countUnsent()).toBeGreaterThan(0);
    await phone.account.close();
  });

  test("a download that doesn't fit says so, and skips nobody", async () => {
    const other = await phoneOf(MAYA);
    await addCrowd(other, 200);
    await other.sync();
    await limitPages(1);
    await phone.sync();
    expect(namesOn(phone)).toEqual(["Ana"]);
    expect(syncStateOf(phone)).toMatchObject({ problem: NO_SPACE, offline: false });

    await freeSpace();
    await phone.sync();
    expect(phone.people).toEqual(other.people);
  });

  test("an upload that can't be marked as sent says so, and leaves no push under way", async () => {
    await addCrowd(phone, 3000);
    let fullBatches = 0;
    let underWay = 0;
    phone.intercept = async (_path, forward, { body }) => {
      if (JSON.parse(body ?? "{}").changes?.length !== 500) return forward();
      if (++fullBatches === 1) await connection.exec("PRAGMA query_only = ON");
      underWay += 1;
      await new Promise((resolve) => setTimeout(resolve, 50));
      return forward().finally(() => (underWay -= 1));
    };
    await phone.sync();
    expect({ fullBatches, underWay }).toEqual({ fullBatches: 2, underWay: 0 });
    expect(syncStateOf(phone).problem).toBe(NO_SPACE);

    await connection.exec("PRAGMA query_only = OFF");
    await phone.sync();
    expect(syncStateOf(phone)).toMatchObject({ pending: 0, problem: null });
    expect(namesOnServer(phone.account.user.id)).toHaveLength(3001);
  });

  test("a scan that can't be queued says so, and the book still opens", async () => {
    await connection.exec("PRAGMA query_only = ON");
    await expect(queueScan(phone, UNKNOWN_TOKEN)).rejects.toThrow(NO_SPACE);
    expect(phone.account.exchange.store.getState().scans).toEqual([]);
    await phone.restart();
    expect(namesOn(phone)).toEqual(["Ana"]);
  });
});

describe("a file that won't open", () => {
  async function relaunchWith(damage: (file: Buffer) => Buffer) {
    await phone.account.close();
    const sound = readFileSync(path);
    const damaged = damage(Buffer.from(sound));
    writeFileSync(path, damaged);
    phone.session = new Session(phone.device);
    await phone.session.start();
    return { sound, isUntouched: () => readFileSync(path).equals(damaged) };
  }

  function fromNewerVersion(file: Buffer) {
    file.writeUInt32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET);
    return file;
  }

  test.each([
    ["has a ruined header", (file: Buffer) => file.fill("?", 0, 16), WONT_OPEN],
    ["has ruined pages", (file: Buffer) => file.fill("?", PAGE_BYTES), WONT_OPEN],
    ["is cut short", (file: Buffer) => file.subarray(0, 2 * PAGE_BYTES), WONT_OPEN],
    ["is from a newer version", fromNewerVersion, /newer version.*Update the app/],
  ])(
    "because it %s is left byte for byte, whatever the user tries",
    async (_name, damage, words) => {
      const { id } = phone.account.user;
      await addPerson(phone, "Kofi");
      const { sound, isUntouched } = await relaunchWith(damage);
      const broken = { status: "broken", message: expect.stringMatching(words) };
      expect(sessionStateOf(phone)).toEqual(broken);

      await phone.session.start();
      phone.device.notifier.calls = [];
      await phone.session.signOut();
      expect(phone.device.notifier.calls).toEqual(["cancelAll", "dismissShown"]);
      expect(sessionStateOf(phone)).toEqual({ status: "signedOut" });
      await expect(phone.signIn(MAYA)).rejects.toThrow("broken");
      expect(isUntouched()).toBe(true);

      writeFileSync(path, sound);
      await phone.session.start();
      await phone.account.held.send();
      await phone.sync();
      expect(namesOnServer(id)).toEqual(["Ana", "Kofi"]);
    },
  );

  test("past its first screenful is kept by a sign-out, although nothing is unsent", async () => {
    await addCrowd(phone, 100);
    await addCrowd(phone, 100, { firstName: "Zoe", notes: "On the last page" });
    await phone.sync();
    const { isUntouched } = await relaunchWith((file) => {
      const page = Math.floor(file.lastIndexOf("On the last page") / PAGE_BYTES);
      return file.fill("?", page * PAGE_BYTES, (page + 1) * PAGE_BYTES);
    });
    expect(sessionStateOf(phone).status).toBe("signedIn");
    await until(() => sessionStateOf(phone).status === "broken");
    await phone.session.signOut();
    expect(isUntouched()).toBe(true);
  });
});
