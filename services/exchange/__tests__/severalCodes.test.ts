import { DAY_MS } from "@/test/faults/helpers";
import { MAYAS_PHONE, twoFriends } from "@/test/support/friends";
import { cardLink } from "@/utils/card/link";
import { cardTokensOf } from "@/utils/people/cardLink";

import { inbox, queue, queued, regenerate, scan } from "./support";

let server, maya, ben, phoneOf, serverTime;
beforeEach(async () => {
  serverTime = Date.now();
  ({ server, maya, ben, phoneOf } = await twoFriends({ now: () => (serverTime += 1) }));
});
afterEach(() => server.close());

async function addCode(phone, fields) {
  const id = phone.device.newId();
  await phone.account.codes.create(id, "Work", fields);
  await phone.sync();
  return { id, token: phone.account.codes.get(id).token };
}

async function receivedByMaya() {
  await ben.sync();
  await maya.sync();
  return inbox(maya).map(({ cardSnapshot: { phone, email } }) => ({ phone, email }));
}

test("each of the user's own codes is known as theirs, offline too", async () => {
  const { token } = await addCode(maya, []);
  maya.setOnline(false);
  await maya.restart();
  expect(() => maya.account.exchange.readCodes([cardLink(token)])).toThrow("your own code");
});

describe("two of someone's codes", () => {
  let work, id;
  const refresh = () => ben.account.exchange.refresh(id);
  async function change(city, username) {
    await maya.account.card.setValue("city", city);
    await maya.account.card.setValue("handle:linkedin", { username });
    await maya.sync();
  }

  beforeEach(async () => {
    await change("Leeds", "maya-o");
    work = await addCode(maya, ["handle:linkedin"]);
    id = await scan(ben, maya.token);
    await scan(ben, work.token);
  });

  test("give one entry, and Refresh brings the fields of both", async () => {
    await change("Lisbon", "maya-okafor");
    expect(await refresh()).toHaveLength(2);
    expect(ben.people).toMatchObject([
      { city: "Lisbon", phones: [{ number: MAYAS_PHONE }], handles: [{ username: "maya-okafor" }] },
    ]);
  });

  test.each([
    ["first", () => regenerate(maya), "Leeds", "maya-okafor"],
    ["second", () => maya.account.codes.remove(work.id), "Lisbon", "maya-o"],
  ])("refresh by the other alone once the %s is dead", async (_which, kill, city, username) => {
    await kill();
    await change("Lisbon", "maya-okafor");
    await refresh();
    expect(ben.people).toMatchObject([{ city, handles: [{ username }] }]);
    expect(cardTokensOf(ben.people[0])).toHaveLength(1);
  });

  test("both stay when only one gets an answer", async () => {
    ben.intercept = async (path, forward) =>
      path.includes(work.token) ? new Response("Not found", { status: 404 }) : forward();
    await expect(refresh()).rejects.toThrow();
    expect(cardTokensOf(ben.people[0])).toHaveLength(2);
  });
});

describe("a queued swap from a picked code", () => {
  let work;
  beforeEach(async () => {
    work = await addCode(ben, ["email"]);
    await queue(ben, maya.token, { sendBack: true, codeId: work.id });
  });

  test("carries that code's fields as they were at Save", async () => {
    await ben.account.card.setShared("phone", true, work.id);
    expect(await receivedByMaya()).toEqual([{ email: "ben@example.com" }]);
  });

  test("carries no more after the code has ended", async () => {
    const tablet = await phoneOf("ben");
    await tablet.account.codes.setEnd(work.id, new Date(serverTime + DAY_MS).toISOString());
    serverTime += 2 * DAY_MS;
    expect(await receivedByMaya()).toEqual([{ email: "ben@example.com" }]);
  });

  test("is not sent once the code has been removed, and the user is told", async () => {
    await (await phoneOf("ben")).account.codes.remove(work.id);
    expect(await receivedByMaya()).toEqual([]);
    expect(ben.people).toHaveLength(1);
    expect(queued(ben).swaps).toMatchObject([
      { failure: { message: expect.stringContaining("removed") } },
    ]);
  });
});
