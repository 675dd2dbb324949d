import { Session } from "@/services/session/session";
import { twoFriends } from "@/test/support/friends";
import { blankPerson } from "@/utils/people/fields";

import { candidatesForCard, candidatesForContact } from "../candidates";
import { likelyResumed } from "../pendingScans";
import { readScannedContact } from "../scannedCode";
import { inbox, queue, queued, regenerate, scan } from "./support";

const REVOKED = { kind: "revoked", message: "This code is no longer valid." };

let server, dev, ben, phoneOf;
beforeEach(async () => {
  ({ server, maya: dev, ben, phoneOf } = await twoFriends());
  await dev.account.card.setValue("displayName", "Dev Patel");
  await dev.sync();
});
afterEach(() => server.close());

/** Scans Dev and saves what Scan result offers, with nothing typed or tapped. */
async function scanAsOffered() {
  const { book, exchange } = ben.account;
  const { card } = await exchange.lookUp(dev.token);
  const resumed = likelyResumed(queued(ben).scans, card.displayName);
  return scan(ben, dev.token, {
    howMet: resumed?.howMet ?? "Met on March 3, 2027",
    isSuggestion: !resumed,
    earlierScanId: resumed?.id,
    intoId: candidatesForCard(book, card).likely?.id,
  });
}

function addByHand(fullName) {
  const { book, exchange } = ben.account;
  const [{ id, howMet }] = queued(ben).scans;
  const contact = readScannedContact({ id, fullName }, ben.device);
  const intoId = candidatesForContact(book, contact).likely?.id;
  return exchange.keepContact(contact, { howMet, earlierScanId: id, intoId });
}

async function failByRevocation(choices?) {
  await queue(ben, dev.token, choices);
  await regenerate(dev);
  await ben.sync();
}

describe("a scan whose code was revoked", () => {
  test.each([
    ["before Add by hand", undefined],
    ["after Add by hand", "Dev Patel"],
    ["after Add by hand under a first name", "Dev"],
  ])("and the new code, scanned %s, make one entry with the line and the card", async (_, name) => {
    await failByRevocation();
    await ben.restart();
    if (name) await addByHand(name);
    await scanAsOffered();
    expect(ben.people).toMatchObject([
      { firstName: "Dev", howMet: "Night train", city: "Leeds", notes: "" },
    ]);
    expect(queued(ben).scans).toEqual([]);
  });

  test("puts its line in the notes of someone who is in the book by that code", async () => {
    await scan(ben, dev.token);
    await failByRevocation();
    expect(ben.people).toMatchObject([
      { howMet: "Climbing gym", notes: expect.stringMatching(/^Also met: Night train/) },
    ]);
    expect(queued(ben).scans).toMatchObject([{ failure: { kind: "revoked" } }]);
    expect(ben.account.exchange.countFailedScansWithText()).toBe(0);
  });

  test("gives its line by hand to someone who is in the book without a card", async () => {
    const name = { firstName: "Dev", lastName: "Patel" };
    await ben.account.book.add({ ...blankPerson("import"), ...name, howMet: "School" });
    await failByRevocation();
    expect(ben.account.exchange.countFailedScansWithText()).toBe(1);
    expect(ben.account.exchange.countUnsent()).toBe(0);
    await addByHand("dev patel");
    expect(ben.people).toMatchObject([
      { ...name, howMet: "School", notes: expect.stringMatching(/^Also met: Night train \(.+\)$/) },
    ]);
  });

  test("while a line was being typed keeps that line for the next scan", async () => {
    await ben.account.exchange.keepRefused(dev.token, { howMet: "Ferry to Oslo" }, REVOKED);
    await regenerate(dev);
    await scanAsOffered();
    expect(ben.people).toMatchObject([{ howMet: "Ferry to Oslo" }]);
    expect(queued(ben).scans).toEqual([]);
  });

  test("while a line was being typed for someone in the book gives it to them, not the next", async () => {
    await scan(ben, dev.token);
    await ben.account.exchange.keepRefused(dev.token, { howMet: "Ferry to Oslo" }, REVOKED);
    expect(ben.people).toMatchObject([
      { notes: expect.stringMatching(/^Also met: Ferry to Oslo/) },
    ]);
    expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeUndefined();
  });

  test.each([
    ["Dev Patel", "Priya Patel", false],
    ["Dev Patel", "Dev Singh", false],
    ["Maria de la Cruz", "Jan de Vries", false],
    ["Dev, came with Ana", "Ana Ruiz", false],
    ["Dev (tall)", "Dev Patel", true],
    ["patel", "Dev Patel", true],
    ["Dev Patel from Leeds", "Dev Patel", true],
  ])("named %j is taken for %s: %s", async (name, cardName, isTaken) => {
    await failByRevocation({ name });
    expect(likelyResumed(queued(ben).scans, cardName) !== undefined).toBe(isTaken);
  });

  test.each([
    ["Dev", "Dev, green hat"],
    ["Bassist", "Bassist, Dev, green hat"],
  ])("keeps its name when the scan that takes it over is named %j", async (name, joined) => {
    await failByRevocation({ name: "Dev, green hat" });
    await queue(ben, dev.token, { name, earlierScanId: queued(ben).scans[0].id });
    await ben.sync();
    expect(ben.people).toMatchObject([{ notes: `Noted as: ${joined}` }]);
  });

  test("stays when the next scan is of someone else, and fills in no later one", async () => {
    await failByRevocation();
    await scan(ben, dev.token);
    expect(queued(ben).scans).toMatchObject([{ howMet: "Night train" }]);
    expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeUndefined();
  });

  test("goes by the name that it was given", async () => {
    await failByRevocation({ name: "Dev, green hat" });
    expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeUndefined();
    await scanAsOffered();
    expect(ben.people).toMatchObject([
      { howMet: "Night train", notes: "Noted as: Dev, green hat" },
    ]);
  });
});

describe("a waiting scan", () => {
  test.each([
    ["dev", ""],
    ["Dev, red scarf", "Noted as: Dev, red scarf"],
  ])("named %j takes the card's name, and notes %j", async (name, notes) => {
    await queue(ben, dev.token, { name });
    await ben.sync();
    expect(ben.people).toMatchObject([{ firstName: "Dev", lastName: "Patel", notes }]);
  });

  test.each([
    ["online", scan],
    ["offline", queue],
  ])("keeps its name and line when its code is scanned again %s", async (_kind, save) => {
    await queue(ben, dev.token, { name: "Red scarf" });
    await save(ben, dev.token, { howMet: "Breakfast" });
    await ben.sync();
    expect(ben.people).toMatchObject([
      {
        howMet: "Night train",
        notes: expect.stringMatching(/^Also met: Breakfast.*\nNoted as: Red scarf$/),
      },
    ]);
  });

  test("can be edited", async () => {
    await queue(ben, dev.token, { howMet: "Nihgt train", sendBack: true });
    const edits = { name: "", howMet: "Night train", sendBack: false };
    await ben.account.exchange.editScan(queued(ben).scans[0], edits);
    await ben.sync();
    await dev.sync();
    expect(ben.people).toMatchObject([{ howMet: "Night train", notes: "" }]);
    expect(inbox(dev)).toEqual([]);
  });

  test("that goes through while it is being edited loses no text, and sends one card", async () => {
    await queue(ben, dev.token, { sendBack: true });
    const [opened] = queued(ben).scans;
    await ben.sync();
    await ben.account.exchange.editScan(opened, { ...opened, name: "Red scarf" });
    await ben.sync();
    expect(ben.people).toMatchObject([{ howMet: "Night train", notes: "Noted as: Red scarf" }]);
    expect(ben.requests.filter(({ path }) => path.endsWith("/swap"))).toHaveLength(1);
  });

  test("doesn't bring back someone who was deleted since on another phone", async () => {
    const id = await scan(ben, dev.token);
    await ben.sync();
    await queue(ben, dev.token);
    const tablet = await phoneOf("ben");
    tablet.device.clock.advance(60_000);
    await tablet.account.book.remove([id]);
    await tablet.sync();
    await ben.sync();
    await tablet.sync();
    expect([ben.people, tablet.people]).toEqual([[], []]);
  });

  test("of someone who was then deleted here keeps its line, and can be tried again", async () => {
    const id = await scan(ben, dev.token);
    await queue(ben, dev.token);
    await ben.account.book.remove([id]);
    await ben.sync();
    expect(ben.people).toEqual([]);
    expect(queued(ben).scans).toMatchObject([{ failure: { kind: "deleted" } }]);

    await ben.account.exchange.retry(queued(ben).scans[0].id);
    await ben.sync();
    expect(ben.people).toMatchObject([{ howMet: "Night train" }]);
  });

  test("and the person that it makes are saved together or not at all", async () => {
    await queue(ben, dev.token, { sendBack: true });
    const [sqlite] = ben.device.databases.files.values();
    sqlite.exec("CREATE TRIGGER fail BEFORE INSERT ON exchange BEGIN SELECT RAISE(FAIL, 'x'); END");
    await ben.sync();
    await ben.restart();
    expect(ben.people).toEqual([]);
    expect(queued(ben)).toMatchObject({ scans: [{ howMet: "Night train" }], swaps: [] });

    sqlite.exec("DROP TRIGGER fail");
    await ben.sync();
    expect(ben.people).toHaveLength(1);
    expect(queued(ben).scans).toEqual([]);
  });
});

test("the scans that 1.0.0 queued move over once, though the app is killed halfway", async () => {
  const { storage } = ben.device;
  const key = `account/${ben.account.user.id}/exchange`;
  const old = {
    id: ben.device.newId(),
    token: dev.token,
    scannedAt: "2027-01-03T21:00:00.000Z",
    metDate: "2027-01-03",
    howMet: "Night train",
    sendBack: true,
    fields: [],
  };
  await ben.account.close();
  await storage.set(key, JSON.stringify({ scans: [old], cardsBack: [], lastHowMet: "" }));
  const { remove } = storage;
  await new Promise((killed) => {
    storage.remove = (removed) => (removed === key ? new Promise(killed) : remove(removed));
    void new Session(ben.device).start();
  });

  storage.remove = remove;
  ben.session = new Session(ben.device);
  await ben.session.start();
  expect(queued(ben).scans).toMatchObject([old]);
  await ben.sync();
  await ben.restart();
  await dev.sync();
  expect(queued(ben).scans).toEqual([]);
  expect(ben.people).toMatchObject([{ howMet: "Night train", metDate: "2027-01-03" }]);
  expect(inbox(dev)).toHaveLength(1);
});

test("a damaged queue from 1.0.0 is left where it is, and the book opens", async () => {
  const key = `account/${ben.account.user.id}/exchange`;
  await scan(ben, dev.token);
  await ben.device.storage.set(key, '{"scans":[{"howMet":"Night');
  await ben.restart();
  expect(ben.people).toHaveLength(1);
  expect(await ben.device.storage.get(key)).toContain("Night");
});
