import { TEXT_LIMITS } from "@/protocol/limits";
import { ContactImport } from "@/services/import/contactImport";
import { addPerson, DAY_MS, holdReply, namesOn, pushesOf, queueScan } from "@/test/faults/helpers";
import { OLGAS_EMAIL, twoPhonesWithOlga, type TwoPhones } from "@/test/faults/twoPhones";
import { signIn } from "@/test/server/caller";
import { person } from "@/test/server/changes";
import { loseReplies } from "@/test/support/friends";
import type { TestPhone } from "@/test/support/phone";
import { combinePeople } from "@/utils/combine/combine";

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * DAY_MS;

let world: TwoPhones;
let a: TestPhone;
let b: TestPhone;
beforeEach(async () => {
  world = await twoPhonesWithOlga({ howMet: "Choir" });
  ({ a, b } = world);
  world.pass(MINUTE_MS);
});
afterEach(() => world.server.close());

const mobile = (number: string) => ({ label: "Mobile", number });

async function linkOlgasCard() {
  const olga = await world.phoneOf().signIn(OLGAS_EMAIL.address);
  await olga.account.card.setValue("displayName", "Olga");
  await olga.account.card.setShared("email", true);
  await olga.sync();
  const scanned = await a.account.exchange.lookUp(olga.token);
  await a.account.exchange.keep(scanned, {
    howMet: "Choir",
    sendBack: false,
    intoId: world.olgaOn(a).id,
  });
  await world.settle();
  await olga.account.card.setValue("city", "Turin");
  await olga.account.card.setShared("city", true);
  await olga.sync();
  world.pass(MINUTE_MS);
  return olga;
}

describe("a note that A has synced stays when B, 20 seconds later,", () => {
  async function importOlga() {
    b.device.addressBook.contacts = [
      { id: "1", givenName: "Olga", emails: [OLGAS_EMAIL], addresses: [{ city: "Turin" }] },
    ];
    const visit = new ContactImport(b.device, b.account);
    await visit.addressBook.open();
    await visit.addressBook.requestAccess();
    visit.selection.toggle("1");
    await visit.run({ howMet: "", tags: "" });
  }

  test.each([
    ["sets her city", () => world.edit(b, { city: "Turin" })],
    ["taps Refresh from card", () => b.account.exchange.refresh(world.olgaOn(b).id)],
    ["imports her again", importOlga],
    ["resolves a waiting scan of her", (token: string) => queueScan(b, token)],
  ])("%s", async (_name, act) => {
    const { token } = await linkOlgasCard();
    await world.edit(a, { notes: "Sings alto." });
    await a.sync();
    world.pass(20_000);
    await act(token);
    expect(await world.settle(b, a)).toMatchObject({
      notes: expect.stringContaining("Sings alto."),
      city: "Turin",
    });
    expect(namesOn(a)).toEqual(["Olga"]);
  });
});

describe.each([
  ["A", () => world.settle(a, b)],
  ["B", () => world.settle(b, a)],
])("after offline edits, with %s syncing first,", (_first, settle) => {
  test("changes to different list items all stay", async () => {
    await world.edit(a, { phones: [mobile("+14155550101")], tags: ["Choir"] });
    world.pass(MINUTE_MS);
    await world.edit(b, { phones: [mobile("+14155550102")], emails: [] });
    const { phones, tags, emails, notes } = await settle();
    expect(phones.map(({ number }) => number).sort()).toEqual(["+14155550101", "+14155550102"]);
    expect({ tags, emails, notes }).toEqual({ tags: ["Choir"], emails: [], notes: "" });
  });

  test("each phone's line of notes stays, once", async () => {
    await world.edit(a, { notes: "Sings alto." });
    await world.edit(b, { notes: "Has my tent." });
    expect((await settle()).notes.split("\n").sort()).toEqual(["Has my tent.", "Sings alto."]);
  });

  test("the later city wins, and one line of notes keeps the other", async () => {
    await world.edit(a, { city: "Ghent" });
    world.pass(MINUTE_MS);
    await world.edit(b, { city: "Turin" });
    expect(await settle()).toMatchObject({ city: "Turin", notes: "City: Ghent" });
  });

  test("notes with no room for both make a second entry, which Book offers to combine", async () => {
    const notes = ["a", "b"].map((letter) => letter.repeat(TEXT_LIMITS.notes));
    await world.edit(a, { notes: notes[0] });
    world.pass(MINUTE_MS);
    await world.edit(b, { notes: notes[1] });
    await settle();
    expect(a.people.map((entry) => entry.notes).sort()).toEqual(notes);
    expect(a.account.book.store.getState().duplicates).toHaveLength(1);
  });

  test("the later of an edit and a deletion wins: the deletion", async () => {
    await world.edit(a, { city: "Ghent" });
    world.pass(MINUTE_MS);
    await world.remove(b);
    world.pass(100 * DAY_MS);
    expect(await settle()).toBeUndefined();
  });

  test("the later of an edit and a deletion wins: the edit", async () => {
    await world.remove(b);
    world.pass(MINUTE_MS);
    await world.edit(a, { city: "Ghent" });
    expect(await settle()).toMatchObject({ city: "Ghent", emails: [OLGAS_EMAIL] });
  });

  const setClock = (errorMs: number) => b.device.clock.set(world.trueClock.now() + errorMs);

  describe.each([
    ["is 10 minutes slow", () => (setClock(-10 * MINUTE_MS), b.sync()), () => undefined],
    [
      "is 10 minutes slow, and B has restarted",
      () => (setClock(-10 * MINUTE_MS), b.sync().then(() => b.restart())),
      () => undefined,
    ],
    ["was put back 10 minutes while offline", () => setClock(-10 * MINUTE_MS), () => undefined],
    ["was put a year forward while offline", () => setClock(YEAR_MS), () => undefined],
    [
      "was a year fast for the edit, and has been corrected",
      () => setClock(YEAR_MS),
      () => setClock(0),
    ],
    [
      "was once a year fast, and has been corrected",
      async () => {
        setClock(YEAR_MS);
        await world.edit(b, { metPlace: "Leeds" });
        await world.settle(b, a);
        setClock(0);
      },
      () => undefined,
    ],
  ])("where B's clock %s,", (_name, before, after) => {
    test.each(["A", "B"])("%s's edit wins if it was really later", async (last) => {
      await before();
      const [first, second] = last === "A" ? [b, a] : [a, b];
      for (const [phone, city] of [
        [first, "Ghent"],
        [second, "Turin"],
      ] as const) {
        world.pass(MINUTE_MS);
        await world.edit(phone, { city });
      }
      world.pass(MINUTE_MS);
      after();
      expect(await settle()).toMatchObject({ city: "Turin", notes: "City: Ghent" });
      for (const { updatedAt } of world.server.store.recordsOf(a.account.user.id)) {
        expect(Date.parse(updatedAt)).toBeLessThanOrEqual(world.trueClock.now());
      }
    });
  });
});

test("a waiting scan that resolves after a deletion does not bring the person back", async () => {
  await queueScan(b, (await linkOlgasCard()).token);
  world.pass(MINUTE_MS);
  await world.remove(a);
  world.pass(MINUTE_MS);
  await world.settle(b, a);
  expect(namesOn(a)).toEqual([]);
});

test("a merge does not bring back a person who was deleted after both edits", async () => {
  const c = await world.phoneOf().signIn(a.account.user.email);
  await world.edit(a, { city: "Ghent" });
  await world.edit(b, { notes: "Sings alto." });
  world.pass(MINUTE_MS);
  await world.remove(c);
  world.pass(MINUTE_MS);
  await world.settle();
  expect(await world.settle(c, a)).toBeUndefined();
});

describe("when a push's reply is lost,", () => {
  beforeEach(async () => {
    await world.edit(a, { city: "Ghent", notes: "Sings alto." });
    a.intercept = loseReplies(/push/);
    await a.sync();
    a.intercept = undefined;
    await b.sync();
    world.pass(MINUTE_MS);
  });

  test("what another phone then changes or removes stays so", async () => {
    await world.edit(b, { city: "Oslo", notes: "" });
    expect(await world.settle(b, a)).toMatchObject({ city: "Oslo", notes: "" });
  });

  test("the phone's next edit does not conflict with its own last one", async () => {
    await world.edit(a, { city: "Turin", notes: "" });
    await world.edit(b, { tags: ["Choir"] });
    expect(await world.settle(b, a)).toMatchObject({ city: "Turin", notes: "", tags: ["Choir"] });
  });
});

test("an edit made while a conflict's reply travels is merged too", async () => {
  await world.edit(b, { notes: "Sings alto." });
  await world.edit(a, { city: "Ghent" });
  const page = holdReply(a, /pull/);
  const round = a.sync();
  await page.served;
  await b.sync();
  const push = holdReply(a, /push/);
  page.release();
  await push.served;
  await world.edit(a, { tags: ["Choir"] });
  push.release();
  await round;
  expect(await world.settle()).toMatchObject({
    city: "Ghent",
    notes: "Sings alto.",
    tags: ["Choir"],
  });
});

test("a switch-off beats an unsent switch-on from a phone that is 10 minutes fast", async () => {
  a.device.clock.set(world.trueClock.now() + 10 * MINUTE_MS);
  await a.account.card.setShared("email", true);
  world.pass(MINUTE_MS);
  await b.account.card.setShared("email", false);
  await world.settle(b, a);
  expect(world.server.store.cardOf(a.account.user.id).switches).toEqual({ email: false });
  expect(a.account.card.forCode("main").card.switches).toEqual({ email: false });
});

test.each(["earlier", "later"])(
  "a switch-on never opens the value that another phone saved %s",
  async (when) => {
    const saveOnB = () => b.account.card.setValue("phone", "+14155550111").then(() => b.sync());
    if (when === "earlier") await saveOnB();
    world.pass(MINUTE_MS);
    await a.account.card.save({ values: { phone: "+14155550199" }, switches: { phone: true } });
    world.pass(MINUTE_MS);
    if (when === "later") await saveOnB();

    const given = new Set();
    a.intercept = (_path, forward) =>
      forward().finally(() => {
        const { values, switches } = world.server.store.cardOf(a.account.user.id);
        if (switches.phone) given.add(values.phone);
      });
    await world.settle();
    expect([...given]).toEqual(when === "earlier" ? ["+14155550199"] : []);
  },
);

test("an edit after a restart, on a clock corrected since the last sync, beats an earlier deletion", async () => {
  b.device.clock.set(world.trueClock.now() + YEAR_MS);
  await b.sync();
  b.device.clock.set(world.trueClock.now());
  world.pass(30 * MINUTE_MS);
  await world.remove(a);
  world.pass(30 * MINUTE_MS);
  await b.restart();
  await world.edit(b, { city: "Turin" });
  expect(await world.settle()).toMatchObject({ city: "Turin" });
});

test("a fast clock's deletion loses to a later edit, although its stamp is past when it syncs", async () => {
  b.device.clock.set(world.trueClock.now() + 10 * MINUTE_MS);
  await world.remove(b);
  world.pass(5 * MINUTE_MS);
  await world.edit(a, { city: "Turin" });
  world.pass(15 * MINUTE_MS);
  expect(await world.settle()).toMatchObject({ city: "Turin" });
});

test("an edit that a client with no base stamped in the future is not lost to a deletion", async () => {
  const { id } = world.olgaOn(a);
  await world.remove(b);
  world.pass(MINUTE_MS);
  const updatedAt = new Date(world.trueClock.now() + YEAR_MS).toISOString();
  await (
    await signIn(world.server, a.account.user.email)
  ).push({ ...person({ city: "Turin" }, id), updatedAt });
  expect(await world.settle(b, a)).toMatchObject({ city: "Turin" });
});

test("what was combined into an entry outlives a deletion that never saw it", async () => {
  const { book } = a.account;
  const other = book.get(await addPerson(a, "Olga", { notes: "Ten years of notes" }))!;
  const kept = await world.settle();
  await book.combine(kept, other, combinePeople(kept, other));
  world.pass(MINUTE_MS);
  await world.remove(b);
  await world.settle();
  expect(a.people).toMatchObject([{ notes: "Ten years of notes" }]);
});

test("a number typed on one phone while the other gets it from a card stays the user's", async () => {
  const olga = await linkOlgasCard();
  async function refreshTo(phone: string) {
    await olga.account.card.save({ values: { phone }, switches: { phone: true } });
    await olga.sync();
    await a.account.exchange.refresh(world.olgaOn(a).id);
    return (await world.settle()).phones.map(({ number }) => number);
  }
  await world.edit(b, { phones: [mobile("+14155550111")] });
  await refreshTo("+14155550111");
  expect(await refreshTo("+14155550122")).toEqual(["+14155550111", "+14155550122"]);
});

test("a late switch-off is not mistaken for the switch-on that this phone made after losing one", async () => {
  let arrive;
  a.intercept = (_path, forward) => ((arrive = forward), Promise.reject(new Error("Delayed.")));
  await a.account.card.setShared("email", false);
  await a.sync();
  a.intercept = undefined;
  await a.account.card.setShared("email", true);
  await b.account.card.setShared("email", false);
  await world.settle(b, a);

  await a.account.card.setShared("email", true);
  await arrive();
  await world.settle();
  expect(a.account.card.forCode("main").card).toEqual(world.server.store.cardOf(a.account.user.id));
});

test.each(["Combine", "a merge with no room"])(
  "what %s moves to another entry is on the server at every moment",
  async (mover) => {
    const notes = "Ten years of notes".padEnd(1500, ".");
    const { book } = a.account;
    if (mover === "Combine") {
      const other = book.get(await addPerson(a, "Olga", { notes }))!;
      const kept = await world.settle();
      await book.combine(kept, other, combinePeople(kept, other));
    } else {
      await world.edit(b, { notes });
      await b.sync();
      world.pass(MINUTE_MS);
      await world.edit(a, { notes: "x".repeat(1500) });
    }
    a.requests.length = 0;
    await world.settle();
    expect(
      pushesOf(a).map((changes) => changes.map((change) => JSON.stringify(change).includes(notes))),
    ).toEqual([[true], [false]]);
  },
);

test("correcting an edit's stamp never dates it before the edit that it followed", async () => {
  await world.remove(a);
  world.pass(MINUTE_MS);
  await world.edit(b, { city: "Turin" });
  await b.restart();
  b.device.clock.set(world.trueClock.now() + YEAR_MS);
  await world.edit(b, { tags: ["Choir"] });
  b.device.clock.set(world.trueClock.now());
  expect(await world.settle()).toMatchObject({ city: "Turin", tags: ["Choir"] });
});
