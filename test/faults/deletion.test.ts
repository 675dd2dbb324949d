import { Session } from "@/services/session/session";
import type { TestPhone } from "@/test/support/phone";

import {
  addPerson,
  BEN,
  freshServerForEachTest,
  MAYA,
  namesOn,
  never,
  ourError,
  queueScan,
  sessionStateOf,
  tracesOf,
  UNKNOWN_TOKEN,
  until,
} from "./helpers";

const { server, phoneOf, namesOnServer } = freshServerForEachTest();

let phone: TestPhone;
let userId: string;
beforeEach(async () => {
  phone = await phoneOf(MAYA);
  userId = phone.account.user.id;
  await addPerson(phone, "Ana");
  await phone.sync();
  await addPerson(phone, "Kofi");
});

const signedOut = () => until(() => sessionStateOf(phone).status === "signedOut");

async function expectAllGone() {
  await until(() => sessionStateOf(phone).ending?.kind === "deleted");
  expect(sessionStateOf(phone)).toEqual({
    status: "signedOut",
    ending: { kind: "deleted", email: MAYA },
  });
  expect([...tracesOf(phone, userId), ...phone.device.secrets.values]).toEqual([]);
  expect(() => server().store.accountOf(userId)).toThrow();
}

test("deleting removes everything, unsent work included", async () => {
  await queueScan(phone, UNKNOWN_TOKEN);
  await phone.session.deleteAccount();
  await expectAllGone();
});

test("deleting needs a connection, and removes nothing without one", async () => {
  phone.setOnline(false);
  await expect(phone.session.deleteAccount()).rejects.toThrow("Check your connection");
  expect([namesOn(phone), namesOnServer(userId)]).toEqual([["Ana", "Kofi"], ["Ana"]]);
});

/** Gives each DELETE in turn its fate. Those after the last one go through. */
function onDeletes(...fates: ((forward: () => Promise<unknown>) => Promise<unknown>)[]) {
  phone.intercept = (_path, forward, { method }) =>
    (method === "DELETE" && fates.shift()?.(forward)) || forward();
}

const dropped = () => Promise.reject(new Error("Dropped."));
const replyLost = (forward) => forward().then(dropped);
const replyAwaited = (forward) => forward().then(never);
const UNKNOWN_OUTCOME = "can't tell yet whether your account was deleted";

async function deleteAndHearNothing() {
  let isServed = false;
  onDeletes((forward) => replyAwaited(() => forward().then(() => (isServed = true))));
  const deleting = phone.session.deleteAccount();
  await until(() => isServed);
  return { deleting };
}

async function expectNotDeleted(unsentCount: number) {
  await signedOut();
  expect(sessionStateOf(phone)).toEqual({
    status: "signedOut",
    ending: { kind: "notDeleted", email: MAYA },
    unsent: { email: MAYA, count: unsentCount },
  });
}

test.each([
  ["whose reply is lost", replyLost],
  ["that is dropped on its way", dropped],
])("a deletion %s is repeated, and is said to be done", async (_name, fate) => {
  onDeletes(fate);
  await phone.session.deleteAccount();
  await expectAllGone();
});

test("a deletion that loses both replies says that it can't tell, until the next round does", async () => {
  onDeletes(replyLost, replyLost);
  await expect(phone.session.deleteAccount()).rejects.toThrow(UNKNOWN_OUTCOME);
  await expectAllGone();
});

test("a deletion that meets the rate limit is in no doubt", async () => {
  onDeletes(async () => ourError("rate_limited", "5"));
  await expect(phone.session.deleteAccount()).rejects.toThrow("rate_limited");
  expect(namesOnServer(userId)).toEqual(expect.arrayContaining(["Ana"]));
});

test("a deletion during which the app quits is finished at the next launch", async () => {
  const { deleting } = await deleteAndHearNothing();
  deleting.catch(() => undefined);
  await phone.restart();
  phone.device.clock.advance(0);
  await expectAllGone();
});

test("a deletion that a sync hears of first counts as done, and waits for no form", async () => {
  phone.session.openForms.add("edit");
  const { deleting } = await deleteAndHearNothing();
  await phone.sync();
  await deleting;
  await expectAllGone();
});

test("a deletion that never arrived does not make a later 401 wipe the book", async () => {
  phone.intercept = (path, forward, { method }) =>
    path === "/account" && method === "GET" ? forward() : dropped();
  await expect(phone.session.deleteAccount()).rejects.toThrow(UNKNOWN_OUTCOME);

  await addPerson(phone, "Lena");
  await (await phoneOf(MAYA)).session.signOutOthers();
  phone.intercept = undefined;
  await phone.sync();
  await expectNotDeleted(2);
  await phone.signIn(MAYA);
  expect(namesOnServer(userId)).toEqual(["Ana", "Kofi", "Lena"]);
});

test("a Delete that plainly failed is not brought up when the session ends later", async () => {
  phone.setOnline(false);
  await expect(phone.session.deleteAccount()).rejects.toThrow("Check your connection");
  await (await phoneOf(MAYA)).session.signOutOthers();
  phone.setOnline(true);
  await phone.sync();
  await signedOut();
  expect(sessionStateOf(phone).ending.kind).toBe("signedOutElsewhere");
});

test("Delete on a session that has just ended says that nothing was deleted", async () => {
  await (await phoneOf(MAYA)).session.signOutOthers();
  await phone.session.deleteAccount();
  await expectNotDeleted(1);
  await phone.signIn(MAYA);
  expect(namesOn(phone)).toEqual(["Ana", "Kofi"]);
});

test.each([
  ["syncs", () => phone.sync()],
  ["signs out", () => phone.session.signOut()],
  ["deletes it too", () => phone.session.deleteAccount()],
])("an account deleted on another phone is erased when this one %s", async (_name, act) => {
  await (await phoneOf(MAYA)).session.deleteAccount();
  await act();
  await expectAllGone();
});

describe("an account deleted after another phone signed this one out", () => {
  beforeEach(async () => {
    await queueScan(phone, UNKNOWN_TOKEN);
    const other = await phoneOf(MAYA);
    await other.session.signOutOthers();
    await phone.sync();
    await signedOut();
    await other.session.deleteAccount();
  });

  async function relaunch() {
    phone.session = new Session(phone.device);
    await phone.session.start();
  }
  const toggle = (signal) => [false, true].forEach(signal.set);

  test.each([
    ["at the next launch", relaunch],
    ["when the connection returns", () => toggle(phone.device.connected)],
    ["when the app comes to the front", () => toggle(phone.device.foreground)],
  ])("has its hidden book erased %s", async (_name, act) => {
    await act();
    await expectAllGone();
  });

  test("is erased without a word to someone else who has signed in", async () => {
    await phone.signIn(BEN);
    await addPerson(phone, "Lena");
    await phone.restart();
    await until(() => phone.device.secrets.values.size === 1);
    expect([tracesOf(phone, userId), namesOn(phone)]).toEqual([[], ["Lena"]]);
  });
});

describe("an account deleted after this phone signed out, whose address signs up again", () => {
  beforeEach(async () => {
    await queueScan(phone, UNKNOWN_TOKEN);
    await phone.session.signOut();
    await (await phoneOf(MAYA)).session.deleteAccount();
    expect(tracesOf(phone, userId)).not.toEqual([]);
  });

  function expectFreshStart() {
    const { user, exchange } = phone.account;
    expect(tracesOf(phone, userId)).toEqual([]);
    expect([phone.people, exchange.store.getState().scans]).toEqual([[], []]);
    expect(namesOnServer(user.id)).toEqual([]);
  }

  test("has its old book removed, not uploaded", async () => {
    await phone.signIn(" Maya@Example.com ");
    expectFreshStart();
  });

  test("has it removed on the next try, if the first removal fails halfway", async () => {
    const { remove } = phone.device.databases;
    jest.spyOn(phone.device.databases, "remove").mockImplementationOnce(async (name) => {
      await remove(name);
      throw new Error("I/O error");
    });
    await expect(phone.signIn(MAYA)).rejects.toThrow("broken");
    await phone.session.start();
    await phone.sync();
    expectFreshStart();
  });
});
