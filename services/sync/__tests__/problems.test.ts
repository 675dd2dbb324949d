import { ACCOUNT_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import {
  addCrowd,
  addPerson,
  BEN,
  MAYA,
  namesOn,
  queueScan,
  reply,
  syncStateOf,
} from "@/test/faults/helpers";
import { twoPhonesWithOlga, type TwoPhones } from "@/test/faults/twoPhones";
import type { TestPhone } from "@/test/support/phone";

let world: TwoPhones;
let a: TestPhone;
let b: TestPhone;
beforeEach(async () => {
  world = await twoPhonesWithOlga();
  ({ a, b } = world);
});
afterEach(() => world.server.close());

describe("what only a later release understands", () => {
  function rewriteReplies(phone: TestPhone, rewrite: (body: string) => string) {
    phone.intercept = async (_path, forward) => {
      const served = await forward();
      return reply(served.status, rewrite(await served.text()));
    };
  }

  test("is kept, survives an edit, and stops nothing", async () => {
    await world.edit(a, { city: "Ghent" });
    await a.sync();
    const pet = {
      type: "pet",
      id: "rex",
      updatedAt: "2027-01-01T00:00:00.000Z",
      deleted: false,
      payload: { legs: 4 },
    };
    rewriteReplies(b, (body) =>
      body
        .replace('"changes":[{', `"changes":[${JSON.stringify(pet)},{`)
        .replace(
          '"handles":[]',
          '"pronouns":"she","handles":[{"platform":"mastodon","username":"olga"}]',
        ),
    );
    await b.sync();
    expect(world.olgaOn(b)).toMatchObject({ city: "Ghent", handles: [] });

    await b.restart();
    await world.edit(b, { city: "Turin" });
    await b.sync();
    expect(JSON.parse(b.requests.at(-1)!.body!).changes[0].payload).toMatchObject({
      city: "Turin",
      pronouns: "she",
      handles: [{ platform: "mastodon", username: "olga" }],
    });
    expect(syncStateOf(b)).toMatchObject({ pending: 0, problem: null });
    const pets = await b.account.records.file.use((sql) =>
      sql.query("SELECT payload FROM records WHERE type = 'pet'"),
    );
    expect(pets).toEqual([{ payload: '{"legs":4}' }]);
  });

  test("leaves a swap to be shown without that handle", async () => {
    await a.account.card.setValue("displayName", "Maya");
    await a.sync();
    const ben = await world.phoneOf().signIn(BEN);
    await ben.account.card.setValue("displayName", "Ben");
    await ben.account.card.setValue("handle:x", { username: "ben" });
    for (const field of ["email", "handle:x"] as const)
      await ben.account.card.setShared(field, true);
    await queueScan(ben, a.token, true);
    await ben.sync();

    rewriteReplies(a, (body) => body.replace('"platform":"x"', '"platform":"mastodon"'));
    await a.sync();
    expect(a.account.inbox.store.getState().swaps).toMatchObject([
      { cardSnapshot: { email: BEN, handles: [] } },
    ]);
  });
});

describe("a failing sync", () => {
  test("is not called offline after a 502, and is flagged from the second round until one works", async () => {
    a.intercept = async () => reply(502, "<h1>Bad Gateway</h1>");
    await a.sync();
    expect(syncStateOf(a)).toMatchObject({ offline: false, isFailing: false });
    await a.sync();
    expect(syncStateOf(a)).toMatchObject({
      offline: false,
      isFailing: true,
      problem: expect.stringContaining("server"),
    });
    a.intercept = undefined;
    await a.sync();
    expect(syncStateOf(a)).toMatchObject({ isFailing: false, problem: null });
  });

  test("is only offline without a connection", async () => {
    a.setOnline(false);
    for (let round = 0; round < 3; round++) await a.sync();
    expect(syncStateOf(a)).toMatchObject({ offline: true, isFailing: false });
  });

  test("is logged once, with its causes and none of the user's data", async () => {
    a.intercept = async () => reply(502, `Olga\n    at ${MAYA}`);
    await a.sync();
    await a.sync();
    const { entries } = a.device.log;
    expect(entries).toMatchObject([
      { task: "sync", errors: [{ name: "GatewayFailure", code: "502" }, { name: "SyntaxError" }] },
    ]);
    expect(JSON.stringify(entries)).not.toMatch(/olga|maya/i);
  });
});

test("a full account says so, loses nothing, and has room again after a deletion", async () => {
  world.server.store.accountOf(a.account.user.id).bookBytes = LIMITS.bookBytes;
  await addPerson(a, "Kofi");
  await a.account.book.remove([await addPerson(a, "Never sent")]);
  await a.account.card.setValue("displayName", "Maya");
  await a.sync();
  expect(syncStateOf(a)).toMatchObject({
    pending: 0,
    failedCount: 1,
    failed: [{ message: ACCOUNT_FULL_MESSAGE }],
  });
  expect(namesOn(a)).toEqual(["Kofi", "Olga"]);

  await world.remove(a);
  await a.sync();
  await b.sync();
  expect(namesOn(b)).toEqual([]);
  // Olga's tombstone keeps some of her room.
  world.server.store.accountOf(a.account.user.id).bookBytes -= LIMITS.recordOverheadBytes;
  await a.account.sync.retryFailed();
  await world.settle();
  expect(namesOn(b)).toEqual(["Kofi"]);
});

test("a new phone downloads no tombstone, but hears of a deletion made during its download", async () => {
  await addCrowd(a, 2000);
  await a.sync();
  await a.account.book.remove(a.people.slice(0, 1800).map(({ id }) => id));
  await a.sync();

  const phone = world.phoneOf();
  const tombstones: string[] = [];
  phone.intercept = async (path, forward) => {
    const served = await forward();
    if (!path.includes("pull")) return served;
    const { changes } = JSON.parse(await served.text());
    tombstones.push(...changes.filter(({ deleted }) => deleted));
    await world.remove(a).then(() => a.sync());
    return served;
  };
  await phone.signIn(MAYA);
  expect(tombstones).toHaveLength(1);
  expect(phone.people).toEqual(a.people);
});

test("a change to a code that keeps failing does not hold up the book", async () => {
  a.intercept = async (path, forward, { method }) =>
    path.startsWith("/codes") && method === "POST" ? reply(500, "") : forward();
  await expect(a.account.codes.regenerate()).rejects.toThrow("isn't confirmed yet");
  await addPerson(a, "Kofi");
  for (const phone of [a, b]) await phone.sync();
  expect([namesOn(b), syncStateOf(a).problem]).toEqual([["Kofi", "Olga"], expect.any(String)]);
});
