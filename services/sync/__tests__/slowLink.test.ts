import {
  addCrowd,
  addPerson,
  BEN,
  MAYA,
  namesOn,
  queueScan,
  syncStateOf,
} from "@/test/faults/helpers";
import { twoPhonesWithOlga, type TwoPhones } from "@/test/faults/twoPhones";
import type { TestPhone } from "@/test/support/phone";

const LATENCY_MS = 500;
const NOTES = "A line that a real entry might hold. ".repeat(12);

let world: TwoPhones;
beforeEach(async () => {
  world = await twoPhonesWithOlga();
  await addCrowd(world.a, 1000, { notes: NOTES });
});
afterEach(() => world.server.close());

/** One uncompressed link, which requests in flight share. `onServed` runs as each is answered. */
function throttle(phone: TestPhone, kilobits: number, onServed?: () => unknown) {
  const link = { timeouts: 0 };
  function carry(text = "") {
    const ms = Math.ceil(LATENCY_MS + (Buffer.byteLength(text) * 8) / kilobits);
    world.trueClock.skip(ms);
    phone.device.clock.advance(ms);
  }
  phone.intercept = async (_path, forward, { body, signal }) => {
    signal.addEventListener("abort", () => (link.timeouts += 1));
    carry(body);
    const reply = await forward();
    await onServed?.();
    carry(await reply.text());
    return reply;
  };
  return link;
}

const namesOnServer = () =>
  world.server.store
    .recordsOf(world.a.account.user.id)
    .map(({ payload }: any) => payload?.firstName);

describe.each([128, 64])("on %i kbit/s,", (kilobits) => {
  test("the user's own person and scan go first, and then the book arrives", async () => {
    const { a, b } = world;
    await a.sync();
    const ben = await world.phoneOf().signIn(BEN);
    await ben.account.card.setValue("displayName", "Ben");
    await ben.sync();
    await addPerson(b, "Kofi");
    await queueScan(b, ben.token);

    let arrivedByThen: number | undefined;
    const link = throttle(b, kilobits, () => {
      const names = namesOnServer();
      if (names.includes("Kofi") && names.includes("Ben")) arrivedByThen ??= b.people.length;
    });
    await b.sync();
    expect(arrivedByThen).toBeLessThan(100);
    expect(b.people).toHaveLength(1003);
    expect([link.timeouts, syncStateOf(b).problem]).toEqual([0, null]);
  });

  test("a large upload completes", async () => {
    const link = throttle(world.a, kilobits);
    await world.a.sync();
    await world.b.sync();
    expect([world.b.people.length, link.timeouts]).toEqual([1001, 0]);
  });
});

test("a switch-off, and an edit that conflicts with the download's end, don't wait for it", async () => {
  const { a, b, server } = world;
  await b.account.card.setShared("email", true);
  await b.sync();
  await a.sync();
  await world.edit(a, { notes: "Sings alto." });
  await a.sync();

  let hasActed = false;
  let arrivedByThen: number | undefined;
  throttle(b, 64, async () => {
    const onServer = JSON.stringify(server.store.recordsOf(a.account.user.id));
    if (onServer.includes("Turin") && onServer.includes('"on":false'))
      arrivedByThen ??= b.people.length;
    if (hasActed || b.people.length < 100) return;
    hasActed = true;
    await b.account.card.setShared("email", false);
    await world.edit(b, { city: "Turin" });
  });
  await b.sync();
  expect(arrivedByThen).toBeLessThan(200);
  expect(world.olgaOn(b)).toMatchObject({ city: "Turin", notes: "Sings alto." });
});

test("a link that slows down in the middle of a download costs one timeout", async () => {
  const { a, b } = world;
  await addCrowd(a, 500, { notes: NOTES });
  await a.sync();
  let link = { timeouts: 0 };
  b.intercept = (_path, forward) => {
    if (b.people.length > 1) link = throttle(b, 64);
    return forward();
  };
  await b.sync();
  await b.sync();
  expect([b.people.length, link.timeouts]).toEqual([1501, 1]);
});

test("the largest person gets through in both directions", async () => {
  const { a, b } = world;
  await world.settle();
  const tags = Array.from({ length: 200 }, (_, index) => `${index}`.padEnd(100, "李"));
  await addPerson(a, "Large", { tags, notes: "李".repeat(1000) });
  const links = [throttle(a, 64), throttle(b, 64)];
  await world.settle();
  expect(namesOn(b)).toContain("Large");
  expect(links).toEqual([{ timeouts: 0 }, { timeouts: 0 }]);
});

test("a new phone shows its code, and what it shares, before the book has arrived", async () => {
  const { a } = world;
  await a.sync();
  await a.account.card.setValue("displayName", "Maya");
  await a.account.card.setShared("email", true);
  await a.sync();

  const phone = world.phoneOf();
  await phone.enterCode(MAYA);
  throttle(phone, 64, () => phone.setOnline(phone.people.length === 0));
  await phone.sync();
  expect(phone.people.length).toBeLessThan(100);
  expect(phone.token).toBe(a.token);
  expect(phone.account.card.forCode("main").card).toEqual(a.account.card.forCode("main").card);
});
