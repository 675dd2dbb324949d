import { randomUUID } from "node:crypto";

import { hasEnded, liveTokenOf } from "@/protocol/codes";
import { CODES } from "@/services/storage/migrations/codes";
import { DAY_MS, reply } from "@/test/faults/helpers";
import { loseReplies, twoFriends } from "@/test/support/friends";
import { fieldsOf } from "@/utils/card/describe";

const DEAD = "This code is no longer valid.";

let server, maya, ben, phoneOf, serverAhead;
beforeEach(async () => {
  serverAhead = 0;
  ({ server, maya, ben, phoneOf } = await twoFriends({ now: () => Date.now() + serverAhead }));
});
afterEach(() => server.close());

const codeOn = (phone, id = "main") => phone.account.codes.get(id);
const namesOn = (phone) => phone.account.codes.all.map(({ name }) => name);
const givenBy = ({ token }) =>
  ben.account.api.cards.resolveCard(token).then(
    ({ card }) => fieldsOf(card),
    ({ message }) => message,
  );
const tomorrow = () => new Date(maya.account.codes.now() + DAY_MS).toISOString();

async function make(name, ...fields) {
  const id = randomUUID();
  await maya.account.codes.create(id, name, fields);
  await maya.sync();
  return codeOn(maya, id);
}

/** Hands each request that changes a code to `handle`, and lets the others through. */
function interceptChanges(handle) {
  maya.intercept = (path, forward, request) =>
    path.startsWith("/codes") && request.method === "POST"
      ? handle(path, forward, request)
      : forward();
}

/** Keeps the next change from the server. The returned function delivers it. */
function delayNextChange(meanwhile) {
  let late;
  interceptChanges((path, _forward, request) => {
    maya.intercept = undefined;
    late = () => server.transport(path, { ...request, signal: new AbortController().signal });
    meanwhile();
    return Promise.reject(new Error("No reply."));
  });
  return () => late();
}

describe("several codes", () => {
  test("reach a new phone in order, and the choice outlasts a restart with no signal", async () => {
    const work = await make("Work", "email");
    await make("Friends");
    expect(await givenBy(work)).toEqual(["email"]);
    const tablet = await phoneOf("maya");
    tablet.setOnline(false);
    await tablet.account.codes.choose(work.id);
    await tablet.restart();
    expect(namesOn(tablet)).toEqual(["Main", "Work", "Friends"]);
    expect(tablet.account.codes.store.getState().chosenId).toBe(work.id);
    expect(tablet.account.codes.isOwnToken(work.token)).toBe(true);

    await maya.account.codes.remove(work.id);
    tablet.setOnline(true);
    await tablet.sync();
    expect([namesOn(tablet), tablet.account.codes.store.getState().chosenId]).toEqual([
      ["Main", "Friends"],
      "main",
    ]);
  });

  test("need names that tell them apart", async () => {
    const work = await make("  Day   job ");
    await expect(make("day JOB")).rejects.toThrow("already have a code called Day job");
    await expect(make(" ")).rejects.toThrow("Enter a name");
    await maya.account.codes.rename(work.id, "Day Job");
    expect(namesOn(maya)).toEqual(["Main", "Day Job"]);
  });

  test("are covered only by their own unsent switch-offs, and by a removed value", async () => {
    const work = await make("Work", "email", "city");
    const stillShared = () =>
      ["main", work.id].map((id) => maya.account.card.forCode(id).stillShared);
    await maya.account.card.setShared("email", false, work.id);
    expect(stillShared()).toEqual([[], ["email"]]);
    await maya.account.card.removeValue("city");
    expect(stillShared()).toEqual([["city"], ["email", "city"]]);
  });

  test("don't get the value that replaced a removed one, though that phone was stale", async () => {
    const work = await make("Work");
    const tablet = await phoneOf("maya");
    await maya.account.card.setShared("phone", true, work.id);
    await maya.sync();
    await tablet.account.card.removeValue("phone");
    await tablet.account.card.setValue("phone", "+14155550199");
    await tablet.sync();
    expect(await givenBy(work)).toEqual([]);
  });

  test("cost an idle sync no request", async () => {
    await make("Work");
    await maya.account.codes.setEnd("main", tomorrow());
    await maya.sync();
    maya.requests.length = 0;
    await maya.sync();
    expect(maya.requests).toHaveLength(1);
  });
});

describe.each([
  ["regenerating", (codes, id) => codes.regenerate(id)],
  ["removing", (codes, id) => codes.remove(id)],
  ["ending", (codes, id) => codes.setEnd(id, new Date(Date.now() - 1000).toISOString())],
])("%s a code", (_name, revoke) => {
  let work;
  beforeEach(async () => void (work = await make("Work", "city")));
  const isOnShow = (phone) => {
    const code = codeOn(phone, work.id);
    return code?.token === work.token && !code.inDoubt && !code.ended;
  };

  test("needs a connection, and keeps the code without one", async () => {
    maya.setOnline(false);
    await expect(revoke(maya.account.codes, work.id)).rejects.toThrow("need a connection");
    expect(isOnShow(maya)).toBe(true);
    maya.setOnline(true);
    await maya.sync();
    expect(await givenBy(work)).toEqual(["city"]);
  });

  test("succeeds when the request is delayed by 13 seconds, and acts once", async () => {
    const deliverLate = delayNextChange(() => maya.device.clock.advance(13_000));
    await revoke(maya.account.codes, work.id);
    const after = codeOn(maya, work.id);
    await deliverLate();
    await maya.sync();
    expect([await givenBy(work), codeOn(maya, work.id)]).toEqual([DEAD, after]);
  });

  test("covers it while the request may still arrive, and then finishes", async () => {
    delayNextChange(() => maya.setOnline(false));
    await expect(revoke(maya.account.codes, work.id)).rejects.toThrow("will finish this");
    await maya.restart();
    expect([isOnShow(maya), codeOn(maya).inDoubt, await maya.account.countUnsent()]).toEqual([
      false,
      false,
      1,
    ]);

    maya.setOnline(true);
    await maya.sync();
    expect([isOnShow(maya), await givenBy(work), await maya.account.countUnsent()]).toEqual([
      false,
      DEAD,
      0,
    ]);
  });

  test("is not undone by a late pull, or by a phone that was offline", async () => {
    const tablet = await phoneOf("maya");
    await tablet.account.codes.rename(work.id, "Job");
    maya.intercept = async (_path, forward) => {
      maya.intercept = undefined;
      const latePull = await forward();
      await revoke(maya.account.codes, work.id);
      return latePull;
    };
    await maya.sync();
    await tablet.account.card.setShared("phone", true, work.id);
    await tablet.sync();
    expect([isOnShow(maya), isOnShow(tablet), await givenBy(work)]).toEqual([false, false, DEAD]);
    expect(await tablet.account.countUnsent()).toBe(0);
  });

  test("is done again if the server goes back to a backup unannounced", async () => {
    const account = server.store.accountOf(maya.account.user.id);
    const backup = { ...account, records: new Map(account.records), codes: new Map(account.codes) };
    await revoke(maya.account.codes, work.id);
    await make("Unknown to the backup");
    const main = codeOn(maya);
    Object.assign(account, backup);
    expect(await givenBy(work)).toEqual(["city"]);

    const everOnShow = [];
    maya.account.codes.store.subscribe(() => everOnShow.push(isOnShow(maya)));
    await maya.sync();
    expect(new Set(everOnShow)).toEqual(new Set([false]));
    expect([await givenBy(work), codeOn(maya)]).toEqual([DEAD, main]);
    expect(namesOn(maya)).not.toContain("Unknown to the backup");
  });
});

test("making a code again after its reply was lost makes one code", async () => {
  const id = randomUUID();
  interceptChanges(loseReplies(/./));
  await expect(maya.account.codes.create(id, "Work", ["city"])).rejects.toThrow(
    "The connection dropped. Try again",
  );
  maya.intercept = undefined;
  await maya.sync();
  await maya.account.codes.create(id, "Office", ["city"]);
  await maya.sync();
  expect([namesOn(maya), await givenBy(codeOn(maya, id))]).toEqual([["Main", "Office"], ["city"]]);
});

test("a gateway's failure is not called a lost connection, and the change is finished later", async () => {
  const old = codeOn(maya);
  interceptChanges(async () => reply(502, "Bad Gateway"));
  await expect(maya.account.codes.regenerate()).rejects.toThrow(/^This isn't confirmed yet/);
  expect(codeOn(maya).inDoubt).toBe(true);
  maya.intercept = undefined;
  await maya.sync();
  expect([await givenBy(old), codeOn(maya).inDoubt]).toEqual([DEAD, false]);
});

test("Sign-in counts a regenerate that was left unanswered, as Account did", async () => {
  delayNextChange(() => maya.setOnline(false));
  await expect(maya.account.codes.regenerate()).rejects.toThrow("will finish this");
  await maya.session.signOut();
  expect(maya.session.store.getState()).toMatchObject({ unsent: { count: 1 } });
});

test("a token that another phone revoked leaves the screen though the disk fills up", async () => {
  const tablet = await phoneOf("maya");
  await tablet.account.codes.regenerate();
  await maya.account.records.file.use((sql) =>
    sql.exec(`CREATE TRIGGER full BEFORE INSERT ON meta WHEN new.key LIKE 'code%'
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  );
  await maya.sync();
  expect(maya.token).toBe(tablet.token);
});

test("a regenerate that 1.0.0 left unanswered stays covered after the update, and is finished", async () => {
  const old = codeOn(maya);
  const saved = JSON.stringify({ live: liveTokenOf(old), inDoubt: true });
  await maya.account.records.file.use((sql) =>
    sql.exec(`DELETE FROM records WHERE type = 'code'; DELETE FROM meta WHERE key LIKE 'code%';
      INSERT INTO meta VALUES ('code', '${saved}'); ${CODES}`),
  );
  await maya.restart();
  expect(codeOn(maya)).toMatchObject({ token: old.token, inDoubt: true });
  await maya.sync();
  expect([await givenBy(old), await givenBy(codeOn(maya))]).toEqual([
    DEAD,
    ["phone", "email", "city"],
  ]);
});

describe("an end", () => {
  const isOver = () => hasEnded(codeOn(maya), maya.account.codes.now());

  test("comes by the server's clock, also offline on a phone whose own is wrong", async () => {
    maya.device.clock.set(Date.now() + 30 * DAY_MS);
    await maya.sync();
    await maya.account.codes.setEnd("main", tomorrow());
    maya.setOnline(false);
    expect(isOver()).toBe(false);
    serverAhead = DAY_MS;
    maya.device.clock.advance(DAY_MS);
    expect([isOver(), await givenBy(codeOn(maya))]).toEqual([true, DEAD]);
  });

  test("that the owner has seen stays, though the server's clock steps back", async () => {
    await maya.account.codes.setEnd("main", tomorrow());
    const ended = codeOn(maya);
    serverAhead = 2 * DAY_MS;
    await maya.sync();
    serverAhead = 0;
    await maya.sync();
    await expect(maya.account.codes.setEnd("main", null)).rejects.toThrow("already ended");
    expect([isOver(), await givenBy(ended)]).toEqual([true, DEAD]);

    await maya.account.codes.regenerate("main");
    expect([isOver(), await givenBy(codeOn(maya))]).toEqual([false, ["phone", "email", "city"]]);
  });
});
