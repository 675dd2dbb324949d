import { onPostgres } from "@/dev/launcher/database";
import { revokeAll } from "@/server/postgres/revokeAll";
import { startPostgresServer, type PostgresServer } from "@/test/server/servers";
import { loseReplies } from "@/test/support/friends";
import { TestPhone, type TestServer } from "@/test/support/phone";
import { createThrowawayDatabase, type ThrowawayDatabase } from "@/test/support/postgres";

import { addPerson, BEN, DAY_MS, MAYA, namesOn, sessionStateOf, tracesOf, until } from "./helpers";

let live: ThrowawayDatabase;
let backup: ThrowawayDatabase;
let server: PostgresServer;
let maya: TestPhone;
let ben: TestPhone;

/** To a phone, the restored server is the same one. */
const address: TestServer = {
  transport: (path, request) => server.transport(path, request),
  lastCodeFor: (email) => server.lastCodeFor(email),
};
const phoneOf = (email: string) => new TestPhone(address).signIn(email);

async function serveFrom({ url }: ThrowawayDatabase) {
  server = await startPostgresServer({}, { url, drop: async () => undefined });
}

async function backUp() {
  const [from, to] = [live, backup].map(({ url }) => new URL(url).pathname.slice(1));
  await Promise.all([server.close(), backup.drop()]);
  await onPostgres(live.url, (client) => client.query(`CREATE DATABASE ${to} TEMPLATE ${from}`));
  await serveFrom(live);
}

async function restoreAndSignIn(...phones: TestPhone[]) {
  await server.close();
  await serveFrom(backup);
  await revokeAll(server.database, new Date());
  for (const phone of phones) await signInAgain(phone);
}

async function signInAgain(phone: TestPhone) {
  const { email } = phone.account.user;
  await phone.sync();
  await until(() => sessionStateOf(phone).status === "signedOut");
  await phone.signIn(email);
}

async function setShared(phone: TestPhone, field: "city" | "email", on: boolean) {
  await phone.account.card.setShared(field, on);
  await phone.sync();
}

async function expectOnlyTheNameShared() {
  const { card } = await ben.account.exchange.lookUp(maya.token);
  expect(card).toEqual({ ownerId: maya.account.user.id, displayName: "Maya", handles: [] });
  expect(Object.values(maya.account.card.forCode("main").card.switches)).not.toContain(true);
}

beforeEach(async () => {
  [live, backup] = await Promise.all([createThrowawayDatabase(), createThrowawayDatabase()]);
  await serveFrom(live);
  maya = await phoneOf(MAYA);
  ben = await phoneOf(BEN);
  for (const name of ["Ana", "Bea", "Cy"]) await addPerson(maya, name);
  await maya.account.card.setValue("displayName", "Maya");
  await maya.account.card.setValue("city", "Leeds");
  await setShared(maya, "city", true);
  await backUp();
});

afterEach(async () => {
  await server.close();
  await Promise.all([live.drop(), backup.drop()]);
});

test("a restored server gets back what its backup lacks", async () => {
  const [ana, bea] = maya.people;
  await maya.account.book.edit(ana!, { ...ana!, firstName: "Anna" });
  await maya.account.book.remove([bea!.id]);
  await addPerson(maya, "Dov");
  await maya.account.card.setValue("city", "York");
  await maya.sync();
  expect(await maya.account.countUnsent()).toBe(0);

  await restoreAndSignIn(maya);
  const newPhone = await phoneOf(MAYA);
  expect(namesOn(newPhone)).toEqual(["Anna", "Cy", "Dov"]);
  expect(newPhone.account.card.forCode("main").card.values.city).toBe("York");
});

test("an account made after the backup gets its book back under its new id", async () => {
  const cher = await phoneOf("cher@example.com");
  const lostId = cher.account.user.id;
  await addPerson(cher, "Dov");
  await cher.account.card.setValue("city", "York");
  await setShared(cher, "city", true);
  await cher.account.reminders.setTime("07:30");

  await restoreAndSignIn(cher);
  await cher.restart();
  expect(cher.account.user.id).not.toBe(lostId);
  expect(cher.account.reminders.settings.getState().time).toBe("07:30");
  for (const phone of [cher, await phoneOf("cher@example.com")]) {
    const { values, switches } = phone.account.card.forCode("main").card;
    expect([namesOn(phone), values.city, switches]).toEqual([["Dov"], "York", {}]);
  }

  await cher.session.signOut();
  expect(tracesOf(cher, lostId)).toEqual([]);
});

test("an account deleted after the restore still has its old book removed", async () => {
  const { id } = ben.account.user;
  await addPerson(ben, "Dov");
  await restoreAndSignIn(ben);
  await (await phoneOf(BEN)).session.deleteAccount();
  await signInAgain(ben);
  expect([ben.people, tracesOf(ben, id)]).toEqual([[], []]);
});

test("no switch comes back on, and no revoked code works again", async () => {
  const revoked = maya.token;
  await maya.account.codes.regenerate();
  maya.device.clock.set(Date.now() + DAY_MS);
  await setShared(maya, "city", false);
  await setShared(maya, "email", true);
  await setShared(await phoneOf(MAYA), "email", false);

  await restoreAndSignIn(maya, ben);
  await expectOnlyTheNameShared();
  await expect(ben.account.exchange.lookUp(revoked)).rejects.toThrow("no longer valid");
});

test("a switch stays off against a switch-on that is sent again because its reply was lost", async () => {
  maya.device.clock.set(Date.now() + DAY_MS);
  maya.intercept = loseReplies(/push/);
  await setShared(maya, "email", true);
  maya.intercept = undefined;
  await setShared(await phoneOf(MAYA), "email", false);

  await restoreAndSignIn(maya, ben);
  await expectOnlyTheNameShared();
});
