import {
  addCrowd,
  addPerson,
  MAYA,
  namesOn,
  pushesOf,
  queueScan,
  sessionStateOf,
  syncStateOf,
  tracesOf,
  UNKNOWN_TOKEN,
  until,
} from "@/test/faults/helpers";
import { twoPhonesWithOlga, type TwoPhones } from "@/test/faults/twoPhones";
import { Session } from "@/services/session/session";
import { signIn } from "@/test/server/caller";
import { person } from "@/test/server/changes";
import type { TestPhone } from "@/test/support/phone";

let world: TwoPhones;
let a: TestPhone;
let b: TestPhone;
let userId: string;
beforeEach(async () => {
  world = await twoPhonesWithOlga({ city: "Ghent" });
  ({ a, b } = world);
  userId = a.account.user.id;
});
afterEach(() => world.server.close());

const newPhone = () => world.phoneOf().signIn(MAYA);
const switchesOnServer = () => world.server.store.cardOf(userId).switches;

/** Gives a function that takes the account's records back to now, and tells nobody. */
function backUp() {
  const account = world.server.store.accountOf(userId);
  const { records, counter, livingPeople, bookBytes, epoch } = account;
  const copy = new Map(records);
  return () => Object.assign(account, { records: copy, counter, livingPeople, bookBytes, epoch });
}

describe("a server that went back to a backup without a word", () => {
  test("is offered everything again", async () => {
    const restore = backUp();
    await addCrowd(a, 20);
    await world.edit(a, { city: "Turin" });
    await world.settle();
    restore();
    await world.settle();
    const phone = await newPhone();
    expect(phone.people).toHaveLength(21);
    expect(world.olgaOn(phone)).toMatchObject({ city: "Turin", notes: "" });
  });

  test("is noticed although an unsent change would bring its counter level", async () => {
    const restore = backUp();
    await addPerson(a, "Kofi");
    await a.sync();
    restore();
    await a.account.card.setValue("displayName", "Maya");
    await a.sync();
    expect(namesOn(await newPhone())).toEqual(["Kofi", "Olga"]);
  });

  test("is noticed by a second phone, whose cursor the counter has passed again", async () => {
    const restore = backUp();
    await addPerson(a, "Kofi");
    await world.settle();
    await addPerson(b, "Lena");
    await b.sync();
    restore();
    await addCrowd(a, 5);
    await world.settle();
    expect(a.people).toHaveLength(8);
  });

  test("gets back a record that was stamped in the future", async () => {
    const restore = backUp();
    await (
      await signIn(world.server, MAYA)
    ).push({ ...person(), updatedAt: "2099-01-01T00:00:00.000Z" });
    await a.sync();
    restore();
    await a.sync();
    expect(namesOn(await newPhone())).toEqual(["Ana", "Olga"]);
  });

  test("gets a switch-off back, and no switch-on", async () => {
    await a.account.card.setShared("email", true);
    await a.sync();
    const restore = backUp();
    await a.account.card.setShared("email", false);
    await a.account.card.setValue("city", "Leeds");
    await a.account.card.setShared("city", true);
    await a.sync();
    restore();
    await a.sync();
    expect(switchesOnServer()).toEqual({ email: false });
  });
});

describe("a phone that another one has signed out", () => {
  async function signAOut() {
    await b.session.signOutOthers();
    a.setOnline(true);
    await a.sync();
    await until(() => sessionStateOf(a).status === "signedOut");
  }

  test("invents no conflict at its next sign-in, and has nothing pending", async () => {
    await addCrowd(a, 300);
    await world.settle();
    await signAOut();
    await world.edit(b, { city: "Turin", emails: [] });
    await b.sync();

    await a.enterCode(MAYA);
    a.requests.length = 0;
    const pending = new Set([syncStateOf(a).pending]);
    a.account.sync.store.subscribe((state) => pending.add(state.pending));
    expect(await world.settle()).toMatchObject({ city: "Turin", emails: [], notes: "" });
    expect([pushesOf(a), [...pending]]).toEqual([[], [0]]);
  });

  test("offers a switch-off again that the server has lost meanwhile", async () => {
    await a.account.card.setShared("email", true);
    await a.sync();
    const restore = backUp();
    await a.account.card.setShared("email", false);
    await a.sync();
    restore();
    await signAOut();
    await a.signIn(MAYA);
    expect(switchesOnServer()).toEqual({ email: false });
  });

  test("keeps its book at a sign-out until it has checked that the server holds it", async () => {
    await signAOut();
    await a.enterCode(MAYA);
    await a.session.signOut();
    expect(tracesOf(a, userId)).toContain(`book-${userId}.db`);
    await a.signIn(MAYA);
    await a.session.signOut();
    expect(tracesOf(a, userId)).toEqual([]);
  });

  describe("after its holder deleted two people offline", () => {
    beforeEach(async () => {
      const ids = [await addPerson(a, "Kofi"), await addPerson(a, "Lena")];
      await world.settle();
      a.setOnline(false);
      await a.account.book.remove(ids);
    });

    test("says so on Sign-in, and sends nothing until the user chooses, whatever restarts", async () => {
      await signAOut();
      a.session = new Session(a.device);
      await a.session.start();
      expect(sessionStateOf(a)).toMatchObject({ unsent: { email: MAYA, count: 2 } });

      await a.enterCode(MAYA);
      await a.restart();
      for (const phone of [a, b]) await phone.sync();
      expect([a.account.held.count, namesOn(b)]).toEqual([2, ["Kofi", "Lena", "Olga"]]);
      await a.account.held.send();
      await world.settle();
      expect(namesOn(b)).toEqual(["Olga"]);
    });

    test("Discard undoes all that was done, but for a switch-off", async () => {
      await b.account.card.setShared("email", true);
      await b.sync();
      await world.edit(a, { city: "Nowhere" });
      await addPerson(a, "Intruder");
      await a.account.card.setValue("email", "intruder@example.com");
      await a.account.card.setShared("email", false);
      await queueScan(a, UNKNOWN_TOKEN, true);
      await signAOut();

      await a.enterCode(MAYA);
      expect(a.account.held.count).toBe(6);
      await a.account.held.discard();
      expect(await world.settle()).toMatchObject({ city: "Ghent", notes: "" });
      expect(namesOn(a)).toEqual(["Kofi", "Lena", "Olga"]);
      expect(a.account.exchange.store.getState().scans).toEqual([]);
      expect(a.account.card.values).toEqual({ email: MAYA });
      expect(switchesOnServer()).toEqual({ email: false });
    });
  });
});
