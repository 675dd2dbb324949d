import {
  addCrowd,
  addPerson,
  BEN,
  DAY_MS,
  freshServerForEachTest,
  holdReply,
  MAYA,
  namesOn,
  ourError,
  pushesOf,
  queueScan,
  reply,
  syncStateOf,
  UNKNOWN_TOKEN,
} from "@/test/faults/helpers";
import type { TestPhone } from "@/test/support/phone";

const { server, phoneOf, namesOnServer } = freshServerForEachTest();

let phone: TestPhone;
beforeEach(async () => {
  phone = await phoneOf(MAYA);
  phone.requests.length = 0;
});

function rename(on: TestPhone, firstName: string) {
  const person = on.people[0]!;
  return on.account.book.edit(person, { ...person, firstName });
}

async function secondPhoneSharing(firstName: string) {
  await addPerson(phone, firstName);
  await phone.sync();
  const other = await phoneOf(MAYA);
  other.device.clock.set(phone.device.clock.now());
  return other;
}

test("a round sends the card, pulls, scans, sends cards back, then sends the rest", async () => {
  const ben = await phoneOf(BEN);
  await ben.account.card.setValue("displayName", "Ben");
  await ben.sync();
  await phone.account.inbox.dismiss(phone.device.newId());
  await addPerson(phone, "Ana");
  await queueScan(phone, ben.token, true);
  await phone.account.card.setValue("displayName", "Maya");
  await phone.account.card.setShared("email", true);
  await phone.sync();

  expect(phone.requests.map(({ path }) => path.split("?")[0])).toEqual([
    "/sync/push",
    "/sync/pull",
    `/cards/${ben.token}`,
    `/cards/${ben.token}/swap`,
    "/sync/push",
    "/sync/push",
  ]);
  expect(pushesOf(phone).map((changes) => changes.map(({ type }) => type))).toEqual([
    ["card", "share"],
    ["person", "person"],
    ["swap"],
  ]);
  expect(syncStateOf(phone)).toMatchObject({ pending: 0, lastSyncedAt: phone.device.clock.now() });
});

test("a card change does not wait behind a large upload", async () => {
  await addCrowd(phone, 1200);
  const firstBatch = holdReply(phone, /push/);
  const round = phone.sync();
  await firstBatch.served;
  await phone.account.card.setShared("phone", false);
  firstBatch.release();
  await round;
  const types = pushesOf(phone).map((changes) => changes[0]!.type);
  expect(types.slice(0, 3)).toEqual(["person", "share", "person"]);
});

describe("while full batches follow one another", () => {
  /** Runs `act` when the second full batch has been served, and gives the requests after it. */
  async function uploadAround(act: () => unknown) {
    await addCrowd(phone, 3000);
    let fullBatches = 0;
    let servedByThen = 0;
    phone.intercept = async (path, forward, { body }) => {
      const served = await forward();
      if (path === "/sync/push" && JSON.parse(body!).changes.length === 500) {
        if (++fullBatches === 2) {
          servedByThen = phone.requests.length;
          await act();
        }
      }
      return served;
    };
    await phone.sync();
    expect(servedByThen).toBeGreaterThan(0);
    return phone.requests.slice(servedByThen);
  }

  test("a switch-off goes next", async () => {
    await phone.account.card.setShared("email", true);
    const [next] = await uploadAround(() => phone.account.card.setShared("email", false));
    expect(JSON.parse(next!.body!).changes).toMatchObject([
      { type: "share", payload: { on: false } },
    ]);
    expect(namesOnServer(phone.account.user.id)).toHaveLength(3000);
  });

  test("a switch-off that was refused is sent again once the upload has had a second", async () => {
    await phone.account.card.setShared("email", true);
    await phone.sync();
    await addCrowd(phone, 3000);
    await phone.account.card.setShared("email", false);
    const types: string[] = [];
    phone.intercept = async (path, forward, { body }) => {
      if (path !== "/sync/push") return forward();
      const [{ type }] = JSON.parse(body!).changes;
      types.push(type);
      if (type === "share") return ourError("bad_request");
      phone.device.clock.skip(1000);
      return forward();
    };
    await phone.sync();
    expect(types.join()).not.toContain("person,person");
    expect(namesOnServer(phone.account.user.id)).toHaveLength(3000);
  });

  test("a scan goes next", async () => {
    const [next] = await uploadAround(() => queueScan(phone, UNKNOWN_TOKEN));
    expect(next!.path).toBe(`/cards/${UNKNOWN_TOKEN}`);
  });

  test("what another phone sends is still pulled", async () => {
    const other = await phoneOf(MAYA);
    await uploadAround(() => addPerson(other, "Ana").then(() => other.sync()));
    expect(namesOn(phone)).toContain("Ana");
    expect(namesOnServer(phone.account.user.id)).toHaveLength(3001);
  });

  test("a lost reply loses and doubles nobody", async () => {
    await uploadAround(() => Promise.reject(new Error("The reply was lost.")));
    expect(syncStateOf(phone).pending).toBeGreaterThan(1000);
    await phone.sync();
    expect(syncStateOf(phone)).toMatchObject({ pending: 0, problem: null });
    expect(namesOnServer(phone.account.user.id)).toHaveLength(3000);
    expect(phone.people).toHaveLength(3000);
  });
});

test("a scan that a proxy keeps failing does not keep the book from going up", async () => {
  await queueScan(phone, UNKNOWN_TOKEN);
  await addPerson(phone, "Ana");
  phone.intercept = async (path, forward) =>
    path.startsWith("/cards/") ? reply(404, "<h1>Not Found</h1>") : forward();
  await phone.sync();
  expect(namesOnServer(phone.account.user.id)).toEqual(["Ana"]);
  expect(syncStateOf(phone)).toMatchObject({ pending: 1, offline: false });
});

describe("pulling", () => {
  function notePageSizes(on: TestPhone) {
    const sizes: number[] = [];
    on.intercept = async (path, forward) => {
      const page = await forward();
      if (path.includes("pull")) sizes.push(JSON.parse(await page.text()).changes.length);
      return page;
    };
    return sizes;
  }

  test("goes a page at a time, and after a restart goes on where it stopped", async () => {
    const other = await phoneOf(MAYA);
    await addCrowd(other, 2300);
    await other.sync();

    phone.intercept = (_path, forward) =>
      forward().finally(() => phone.setOnline(phone.requests.length < 3));
    await phone.sync();
    const arrived = phone.people.length;
    expect(arrived).toBeGreaterThan(0);
    expect(syncStateOf(phone)).toMatchObject({ downloading: true, offline: true });

    await phone.restart();
    await phone.account.book.whenLoaded();
    phone.setOnline(true);
    const sizes = notePageSizes(phone);
    await phone.sync();
    expect(sizes.reduce((sum, size) => sum + size)).toBe(2300 - arrived);
    expect(phone.people).toEqual(other.people);
    expect(syncStateOf(phone)).toMatchObject({ downloading: false, offline: false });
  });

  test("does not bring back the phone's own upload", async () => {
    await addCrowd(phone, 1200);
    const sizes = notePageSizes(phone);
    await phone.sync();
    await phone.sync();
    expect(sizes).toEqual([0, 0]);
  });

  test("still brings what another phone sent in the middle of that upload", async () => {
    const other = await phoneOf(MAYA);
    await addCrowd(phone, 600);
    const firstBatch = holdReply(phone, /push/);
    void phone.sync();
    await firstBatch.served;
    await addPerson(other, "Ana");
    await other.sync();
    firstBatch.release();
    await phone.sync();
    expect(namesOn(phone)).toContain("Ana");
  });

  test("brings a change made last week and uploaded today", async () => {
    const other = await phoneOf(MAYA);
    await addPerson(other, "Ana");
    phone.device.clock.advance(7 * DAY_MS);
    await addPerson(phone, "Kofi");
    for (const each of [phone, other, phone]) await each.sync();
    expect(namesOn(phone)).toEqual(["Ana", "Kofi"]);
  });
});

describe("when changes meet", () => {
  test("an edit made while its push is in flight is still sent", async () => {
    await addPerson(phone, "Ana");
    const push = holdReply(phone, /push/);
    void phone.sync();
    await push.served;
    await rename(phone, "Anna");
    push.release();
    await phone.sync();
    expect(namesOnServer(phone.account.user.id)).toEqual(["Anna"]);
  });

  test("a slow clock still beats what it has seen", async () => {
    const slow = await secondPhoneSharing("Ana");
    slow.device.clock.set(phone.device.clock.now() - 3 * DAY_MS);
    await rename(slow, "Anna");
    for (const each of [slow, phone]) await each.sync();
    expect(namesOn(phone)).toEqual(["Anna"]);
  });

  test("a switch-off gets through although the page that was on its way said off already", async () => {
    const fast = await phoneOf(MAYA);
    const switchEmail = (on: boolean) =>
      fast.account.card.setShared("email", on).then(() => fast.sync());
    await switchEmail(true);
    await phone.sync();
    fast.device.clock.set(Date.now() + DAY_MS);
    await switchEmail(false);

    const page = holdReply(phone, /pull/);
    void phone.sync();
    await page.served;
    await switchEmail(true);
    await phone.account.card.setShared("email", false);
    page.release();
    await phone.sync();
    expect(server().store.cardOf(phone.account.user.id).switches).toEqual({ email: false });
  });
});
