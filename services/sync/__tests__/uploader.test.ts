import { BOOK_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import {
  addCrowd,
  addPerson,
  freshServerForEachTest,
  MAYA,
  namesOn,
  never,
  ourError,
  pushesOf,
  reply,
  syncStateOf,
} from "@/test/faults/helpers";
import type { TestPhone } from "@/test/support/phone";
import type { HttpReply } from "@/types/system";

const { server, phoneOf, namesOnServer } = freshServerForEachTest();

let phone: TestPhone;
beforeEach(async () => (phone = await phoneOf(MAYA)));

const onServer = () => namesOnServer(phone.account.user.id);

/** A push that `answer` gives nothing for goes to the server. */
function answerPushes(answer: (bytes: number) => HttpReply | Promise<never> | undefined) {
  phone.intercept = async (path, forward, { body }) =>
    (path === "/sync/push" && answer(Buffer.byteLength(body!))) || forward();
}

describe("batches", () => {
  test("stay under 2 MB where every character takes three bytes", async () => {
    await addCrowd(phone, 600, { notes: "李".repeat(2000) });
    const sizes: number[] = [];
    answerPushes((bytes) => void sizes.push(bytes));
    await phone.sync();
    expect(Math.max(...sizes)).toBeLessThanOrEqual(2_000_000);
    expect(onServer()).toHaveLength(600);
  });

  test("shrink on a link that carries 20 kB in ten seconds, and grow again after it", async () => {
    await addCrowd(phone, 1000);
    let timeouts = 0;
    answerPushes((bytes) => {
      if (bytes <= 20_000) return undefined;
      timeouts += 1;
      phone.device.clock.advance(10_000);
      return never();
    });
    for (let round = 0; round < 12; round++) await phone.sync();
    expect(onServer()).toHaveLength(1000);
    expect(timeouts).toBeLessThan(pushesOf(phone).length / 4);

    phone.intercept = undefined;
    phone.requests.length = 0;
    await addCrowd(phone, 3500);
    await phone.sync();
    expect(pushesOf(phone).map((changes) => changes.length)).toContain(500);
  });

  test("do not shrink because a small push failed", async () => {
    phone.setOnline(false);
    await phone.account.card.setValue("displayName", "Maya");
    await addCrowd(phone, 40);
    for (let round = 0; round < 5; round++) await phone.sync();
    phone.setOnline(true);
    await phone.sync();
    expect(pushesOf(phone).map((changes) => changes.length)).toEqual([1, 40]);
  });
});

test.each([
  ["a hotel's login page", reply(200, "<html>Accept our terms</html>")],
  ["someone else's JSON", reply(200, '{"ok":true}')],
  ["an empty reply", reply(204, "")],
  ["half of our reply", reply(200, '{"results":[{"type":"person"')],
  ["a proxy's 401", reply(401, '{"code":"unauthorized","message":"Log in"}')],
  ["a proxy's 404", reply(404, "<h1>Not Found</h1>")],
  ["a proxy's 413", reply(413, "<h1>Request Entity Too Large</h1>")],
  ["our code under another status", reply(403, '{"code":"signed_out","message":"No"}')],
  ["our 429", ourError("rate_limited")],
  ["our 503", ourError("unavailable")],
])("a change that meets %s stays queued, and goes later", async (_name, answer) => {
  await addPerson(phone, "Ana");
  answerPushes(() => answer);
  await phone.sync();
  expect(syncStateOf(phone)).toMatchObject({ pending: 1, failed: [], problem: expect.any(String) });
  phone.intercept = undefined;
  await phone.sync();
  expect(onServer()).toEqual(["Ana"]);
});

describe("a refused change", () => {
  const NOT_YET_BORN = { birthdayDay: 1, birthdayMonth: 1, birthdayYear: 9000 };

  test("holds nothing back, stays on the phone, and goes once it is corrected", async () => {
    await addPerson(phone, "Ana");
    const id = await addPerson(phone, "Bea", NOT_YET_BORN);
    await addPerson(phone, "Cy");
    await phone.sync();
    await phone.restart();
    await phone.sync();
    expect(pushesOf(phone)).toHaveLength(1);
    expect(onServer()).toEqual(["Ana", "Cy"]);
    expect(namesOn(phone)).toEqual(["Ana", "Bea", "Cy"]);
    expect(syncStateOf(phone)).toMatchObject({
      pending: 0,
      failed: [{ type: "person", id, message: "The year can't be in the future." }],
    });

    const bea = phone.account.book.get(id)!;
    await phone.account.book.edit(bea, { ...bea, birthdayYear: 1990 });
    await phone.sync();
    expect(onServer()).toEqual(["Ana", "Bea", "Cy"]);
    expect(syncStateOf(phone)).toMatchObject({ pending: 0, failed: [] });
  });

  test("names the limit of 100,000 people, and goes on Retry once there is room", async () => {
    server().store.accountOf(phone.account.user.id).livingPeople = LIMITS.people - 1;
    const ana = await addPerson(phone, "Ana");
    await addPerson(phone, "Bea");
    await phone.sync();
    await phone.account.sync.retryFailed();
    expect(syncStateOf(phone).failed).toMatchObject([{ message: BOOK_FULL_MESSAGE }]);

    await phone.account.book.remove([ana]);
    await phone.account.sync.retryFailed();
    expect(onServer()).toEqual(["Bea"]);
    expect(syncStateOf(phone)).toMatchObject({ pending: 0, failed: [] });
  });

  test("waits for Retry after our own 400, unless it is a switch-off", async () => {
    await phone.account.card.setShared("email", true);
    await phone.sync();
    await addPerson(phone, "Ana");
    await phone.account.card.setShared("email", false);
    answerPushes(() => ourError("bad_request"));
    await phone.sync();
    expect(syncStateOf(phone).failed.map(({ type }) => type)).toEqual(["share", "person"]);

    phone.intercept = undefined;
    await phone.sync();
    expect(server().store.cardOf(phone.account.user.id).switches).toEqual({ email: false });
    expect(onServer()).toEqual([]);
    await phone.account.sync.retryFailed();
    expect(onServer()).toEqual(["Ana"]);
  });
});

test("the phone itself refuses to pass 100,000 people", async () => {
  await addPerson(phone, "Ana");
  await expect(addCrowd(phone, 100_000)).rejects.toThrow(
    "Your book is full. It holds up to 100,000 people.",
  );
  expect(namesOn(phone)).toEqual(["Ana"]);
});
