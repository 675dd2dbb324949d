import type { TestPhone } from "@/test/support/phone";

import {
  addCrowd,
  addPerson,
  BEN,
  freshServerForEachTest,
  holdReply,
  MAYA,
  namesOn,
  ourError,
  pass,
  pushesOf,
  queueScan,
  sessionStateOf,
  syncStateOf,
  tracesOf,
  UNKNOWN_TOKEN,
  until,
} from "./helpers";

const { server, phoneOf, namesOnServer } = freshServerForEachTest();

let phone: TestPhone;
let mayasId: string;
beforeEach(async () => {
  phone = await phoneOf(MAYA);
  mayasId = phone.account.user.id;
  await addPerson(phone, "Ana");
  await phone.sync();
});

async function expectBenToHaveNothing() {
  await phone.sync();
  const { user, card, exchange } = phone.account;
  expect(user.email).toBe(BEN);
  expect(phone.people).toEqual([]);
  expect(card.forCode("main").card).toEqual({ values: { email: BEN }, switches: {} });
  expect(exchange.store.getState()).toEqual({ scans: [], swaps: [] });
  expect(server().store.recordsOf(user.id)).toMatchObject([
    { payload: { value: BEN } },
    { type: "code" },
  ]);
}

test("an ended session waits for each open form, and keeps what it saves", async () => {
  const [closeFirst, closeSecond] = ["edit", "scan"].map((key) => phone.session.openForms.add(key));
  await (await phoneOf(MAYA)).session.signOutOthers();
  await phone.sync();
  closeFirst();
  await addPerson(phone, "Kofi");
  expect(sessionStateOf(phone)).toMatchObject({ status: "signedIn", hasEnded: true });

  closeSecond();
  await until(() => sessionStateOf(phone).status === "signedOut");
  await phone.signIn(MAYA);
  expect(namesOnServer(mayasId)).toEqual(["Ana", "Kofi"]);
});

describe("after the server ends a session", () => {
  beforeEach(async () => {
    const cher = await phoneOf("cher@example.com");
    await cher.account.card.setValue("displayName", "Cher");
    await cher.sync();
    await addPerson(phone, "Kofi");
    await phone.account.card.setValue("displayName", "Maya");
    await queueScan(phone, cher.token);
    await (await phoneOf(MAYA)).session.signOutOthers();
    await phone.sync();
    await until(() => sessionStateOf(phone).status === "signedOut");
  });

  test("the same user finds their book, and their unsent work goes up", async () => {
    expect(sessionStateOf(phone)).toEqual({
      status: "signedOut",
      ending: { kind: "signedOutElsewhere", email: MAYA },
      unsent: { email: MAYA, count: 3 },
    });
    expect(namesOnServer(mayasId)).toEqual(["Ana"]);
    await phone.signIn(MAYA);
    expect(namesOn(phone)).toEqual(["Ana", "Cher", "Kofi"]);
    expect(namesOnServer(mayasId)).toEqual(["Ana", "Cher", "Kofi"]);
    expect(server().store.cardOf(mayasId).values.displayName).toBe("Maya");
  });

  test("another user sees and uploads none of it, and leaves it for its owner", async () => {
    await phone.signIn(BEN);
    await expectBenToHaveNothing();
    await phone.session.signOut();
    await phone.signIn(MAYA);
    expect(namesOn(phone)).toEqual(["Ana", "Cher", "Kofi"]);
  });
});

describe("a sync still in flight when another user signs in", () => {
  async function handOverDuring(path: RegExp) {
    const held = holdReply(phone, path);
    const round = phone.sync();
    await held.served;
    await phone.session.signOut();
    await phone.signIn(BEN);
    phone.requests.length = 0;
    held.release();
    await round;
    await pass(phone, 60_000);
  }

  test("brings them none of its download", async () => {
    const other = await phoneOf(MAYA);
    await addPerson(other, "Kofi");
    await other.sync();
    await handOverDuring(/pull/);
    await expectBenToHaveNothing();
    expect(tracesOf(phone, mayasId)).toEqual([]);
  });

  test("sends no more of its upload, which goes when its owner is back", async () => {
    await addCrowd(phone, 600);
    await handOverDuring(/push/);
    await expectBenToHaveNothing();
    expect(pushesOf(phone)).toEqual([]);
    await phone.session.signOut();
    await phone.signIn(MAYA);
    expect(namesOnServer(mayasId)).toHaveLength(601);
  });

  test("does not sign them out with its 401", async () => {
    await (await phoneOf(MAYA)).session.signOutOthers();
    await handOverDuring(/pull/);
    await expectBenToHaveNothing();
  });
});

describe("signing out", () => {
  test("with nothing unsent leaves nothing, and ends the session on the server", async () => {
    const { secrets, shareSheet } = phone.device;
    const { token } = JSON.parse(secrets.values.get("session")!);
    await shareSheet.shareFile({ name: "book.csv", mimeType: "text/csv", text: "Ana" });
    await phone.session.signOut();

    expect(sessionStateOf(phone)).toEqual({ status: "signedOut" });
    expect([...tracesOf(phone, mayasId), ...secrets.values, ...shareSheet.files]).toEqual([]);
    const { status } = await server().transport("/swaps", {
      method: "GET",
      headers: { Authorization: `Bearer ${token}` },
      signal: new AbortController().signal,
    });
    expect(status).toBe(401);
  });

  async function addRefusedPerson() {
    await addPerson(phone, "Kofi");
    phone.intercept = async (path, forward) =>
      path === "/sync/push" ? ourError("bad_request") : forward();
    await phone.sync();
  }

  test.each([
    ["a new person", () => addPerson(phone, "Kofi")],
    ["a deletion", () => phone.account.book.remove([phone.people[0]!.id])],
    ["a switch-off", () => phone.account.card.setShared("phone", false)],
    ["a queued scan", () => queueScan(phone, UNKNOWN_TOKEN)],
    ["a refused change", addRefusedPerson],
  ])("offline with %s keeps the whole book", async (_name, work) => {
    await work();
    const before = tracesOf(phone, mayasId);
    phone.setOnline(false);
    expect(await phone.account.countUnsent()).toBe(1);
    await phone.session.signOut();
    expect(sessionStateOf(phone)).toEqual({
      status: "signedOut",
      unsent: { email: MAYA, count: 1 },
    });
    expect(tracesOf(phone, mayasId)).toEqual(expect.arrayContaining(before));
    expect(before).toContain(`book-${mayasId}.db`);
    expect(phone.device.secrets.values.size).toBe(0);
  });

  test("counts no failed scan as a change, and keeps the line that was typed for it", async () => {
    await queueScan(phone, UNKNOWN_TOKEN);
    await phone.sync();
    expect([await phone.account.countUnsent(), syncStateOf(phone).pending]).toEqual([0, 0]);
    await phone.session.signOut();
    expect(sessionStateOf(phone)).toEqual({ status: "signedOut" });
    await phone.signIn(MAYA);
    expect(phone.account.exchange.store.getState().scans).toMatchObject([
      { howMet: "Night train" },
    ]);
  });

  test("and in again brings back nobody who was deleted meanwhile", async () => {
    await addPerson(phone, "Kofi");
    await phone.session.signOut();
    const other = await phoneOf(MAYA);
    await other.account.book.remove([other.people[0]!.id]);
    await other.sync();
    await phone.signIn(MAYA);
    expect([namesOn(phone), namesOnServer(mayasId)]).toEqual([["Kofi"], ["Kofi"]]);
  });
});

test("a reinstalled app does not take up the session that the keychain kept", async () => {
  phone.device.storage.values.clear();
  await phone.restart();
  expect(sessionStateOf(phone)).toEqual({ status: "signedOut" });
});
