import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Appearance } from "@/services/appearance";
import { createDiskDatabases } from "@/test/fakes/databases";
import { contentsOf } from "@/test/fixtures/phoneContents";
import { TestPhone } from "@/test/support/phone";

import { namesOn, never } from "./helpers";

const FIXTURES = join(__dirname, "../fixtures");

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), "evermet-fixture-"))));
afterEach(() => rmSync(folder, { recursive: true }));

const readJson = (name: string) => JSON.parse(readFileSync(join(folder, name), "utf8"));

/** What a release showed, under the names that the services have for it now. */
function inTodaysTerms(fixture: string, contents) {
  if (fixture !== "phone-1.0.0") return contents;
  const { scans, cardsBack } = contents.exchange;
  const withFailure = ({ failure, ...scan }) => ({
    ...scan,
    ...(failure && { failure: { message: failure } }),
  });
  // Its three reminder settings are now changes to send, and its failed scan is not one.
  const sync = { ...contents.sync, unsent: contents.sync.unsent + 3 - 1 };
  return { ...contents, sync, exchange: { scans: scans.map(withFailure), swaps: cardsBack } };
}

test.each(readdirSync(FIXTURES).filter((name) => name.startsWith("phone-")))(
  "%s opens whole, signed in and with no server",
  async (name) => {
    cpSync(join(FIXTURES, name), folder, { recursive: true });
    const noServer = { transport: never, lastCodeFor: never };
    const phone = new TestPhone(noServer, { databases: createDiskDatabases(folder) });
    for (const store of ["storage", "secrets"] as const) {
      for (const [key, value] of Object.entries<string>(readJson("keys.json")[store])) {
        await phone.device[store].set(key, value);
      }
    }
    const appearance = new Appearance(phone.device.storage);
    await Promise.all([phone.session.start(), appearance.load()]);

    expect(await contentsOf(phone.account)).toMatchObject(
      inTodaysTerms(name, readJson("contents.json")),
    );
    expect(namesOn(phone)).toEqual(["Álvaro", "Kofi", "Maya", "Zed", "李娜"]);
    expect(appearance.store.getState().choice).toBe("dark");
    await phone.account.close();
  },
);
