import { loseReplies } from "@/test/support/friends";
import type { TestPhone } from "@/test/support/phone";

import {
  addPerson,
  freshServerForEachTest,
  holdReply,
  MAYA,
  namesOn,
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
  await signedOut();
  expect(sessionStateOf(phone)).toEqual({ status: "signedOut" });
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

test("a deletion whose reply is lost is finished by the next round", async () => {
  phone.intercept = loseReplies(/account/);
  await expect(phone.session.deleteAccount()).rejects.toThrow("If the deletion did get through");
  await expectAllGone();
});

test("a deletion during which the app quits is finished at the next launch", async () => {
  const deletion = holdReply(phone, /account/);
  phone.session.deleteAccount().catch(() => undefined);
  await deletion.served;
  await phone.restart();
  phone.device.clock.advance(0);
  await expectAllGone();
});

test("a deletion that a sync hears of first counts as done, and waits for no form", async () => {
  phone.session.keepScreens();
  const deletion = holdReply(phone, /account/);
  const deleting = phone.session.deleteAccount();
  await deletion.served;
  await phone.sync();
  await deleting;
  await expectAllGone();
});

test("a deletion that never arrived does not make a later 401 wipe the book", async () => {
  phone.intercept = () => Promise.reject(new Error("Dropped."));
  await expect(phone.session.deleteAccount()).rejects.toThrow("If the deletion did get through");

  await addPerson(phone, "Lena");
  await (await phoneOf(MAYA)).session.signOutOthers();
  phone.intercept = undefined;
  await phone.sync();
  await signedOut();
  await phone.signIn(MAYA);
  expect(namesOnServer(userId)).toEqual(["Ana", "Kofi", "Lena"]);
});

test("a session that had ended already does not pass for a deletion", async () => {
  await (await phoneOf(MAYA)).session.signOutOthers();
  await expect(phone.session.deleteAccount()).rejects.toThrow();
  await signedOut();
  expect(sessionStateOf(phone)).toEqual({
    status: "signedOut",
    endedFor: MAYA,
    unsent: { email: MAYA, count: 1 },
  });
  await phone.signIn(MAYA);
  expect(namesOn(phone)).toEqual(["Ana", "Kofi"]);
});

test("an account that is deleted on another phone is erased from this one", async () => {
  await (await phoneOf(MAYA)).session.deleteAccount();
  await phone.sync();
  await expectAllGone();
});

describe("an account deleted while this phone is signed out, whose address signs up again", () => {
  beforeEach(async () => {
    await queueScan(phone, UNKNOWN_TOKEN);
    const other = await phoneOf(MAYA);
    await other.session.signOutOthers();
    await phone.sync();
    await signedOut();
    await other.session.deleteAccount();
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
    jest.spyOn(phone.device.storage, "remove").mockRejectedValueOnce(new Error("I/O error"));
    await expect(phone.signIn(MAYA)).rejects.toThrow("broken");
    await phone.session.start();
    await phone.sync();
    expectFreshStart();
  });
});
