import { randomUUID } from "node:crypto";

import type { Change } from "@/protocol/changes";
import { MIGRATIONS } from "@/services/storage/migrations";
import { signIn, type Member } from "@/test/server/caller";
import { person, removal, share } from "@/test/server/changes";
import { TestPhone } from "@/test/support/phone";

import { freshServerForEachTest, syncStateOf } from "./helpers";

const { server } = freshServerForEachTest();

const olga = person({ city: "Ghent", tags: ["Choir"] });
const editOf = (fields: object) => person({ ...(olga.payload as object), ...fields }, olga.id);

let maya: Member;
beforeEach(async () => {
  maya = await signIn(server());
  await maya.push(olga, share("email", true));
});

/** A phone as 1.0.0 would leave it, up to date but for these unsent changes. */
async function upgradedPhoneWith(...unsent: Change[]) {
  const phone = new TestPhone(server());
  const { databases, secrets, storage } = phone.device;
  const { changes, cursor } = await maya.pull();
  const sql = await databases.open(`book-${maya.user.id}.db`);
  await sql.exec(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
  await sql.query("INSERT INTO meta VALUES ('signIn', 'first'), ('cursor', ?)", [cursor]);
  for (const change of [...changes.filter(({ type }) => type !== "code"), ...unsent] as Change[]) {
    const { type, id, updatedAt, payload } = change;
    await sql.query("INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?, NULL)", [
      type,
      id,
      Date.parse(updatedAt),
      payload ? JSON.stringify(payload) : null,
      Number(unsent.includes(change)),
      type === "person" && payload ? "a" : null,
    ]);
  }
  await storage.set("installation", randomUUID());
  await secrets.set("session", JSON.stringify({ ...maya.signedIn, signInId: "first" }));
  return async function launchAndSync() {
    await phone.session.start();
    await phone.sync();
    expect(syncStateOf(phone)).toMatchObject({ pending: 0, problem: null });
  };
}

describe("a change that 1.0.0 left unsent", () => {
  test("goes as it is where nobody else has changed the record", async () => {
    const edit = editOf({ city: "Turin", tags: [] });
    const added = person();
    const launchAndSync = await upgradedPhoneWith(
      edit,
      added,
      share("email", false),
      share("city", true),
    );
    await launchAndSync();
    expect((await maya.records("person")).map(({ payload }) => payload)).toEqual([
      added.payload,
      edit.payload,
    ]);
    expect(server().store.cardOf(maya.user.id).switches).toEqual({ email: false, city: true });
  });

  test("is merged with what another phone has sent since", async () => {
    const launchAndSync = await upgradedPhoneWith(editOf({ notes: "Sings alto." }));
    await maya.push(editOf({ metPlace: "Leeds" }));
    await launchAndSync();
    expect(await maya.records("person")).toMatchObject([
      { payload: { notes: "Sings alto.", metPlace: "Leeds" } },
    ]);
  });

  test("can be a deletion", async () => {
    await (
      await upgradedPhoneWith(removal(olga))
    )();
    expect(await maya.records("person")).toMatchObject([{ deleted: true }]);
  });
});
