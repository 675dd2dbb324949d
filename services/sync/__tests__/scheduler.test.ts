import {
  addPerson,
  freshServerForEachTest,
  holdReply,
  MAYA,
  ourError,
  pass,
  syncStateOf,
  until,
} from "@/test/faults/helpers";
import type { TestPhone } from "@/test/support/phone";

const { phoneOf, namesOnServer } = freshServerForEachTest();

let phone: TestPhone;
beforeEach(async () => {
  phone = await phoneOf(MAYA);
  await pass(phone, 0);
  await phone.sync();
  phone.requests.length = 0;
});
afterEach(() => phone.account.close());

/** On the phone's own clock. */
async function secondsToNextRequest() {
  const before = phone.requests.length;
  for (let seconds = 0; seconds <= 300; seconds++) {
    await pass(phone, seconds === 0 ? 0 : 1000);
    if (phone.requests.length > before) return seconds;
  }
  return "never";
}

function flick(signal: { set(value: boolean): void }) {
  signal.set(false);
  signal.set(true);
}

test.each([
  ["a write", () => addPerson(phone, "Ana")],
  ["reconnecting", () => flick(phone.device.connected)],
  ["coming to the front", () => flick(phone.device.foreground)],
])("%s starts a round", async (_name, cause) => {
  await cause();
  expect(await secondsToNextRequest()).toBe(0);
});

test("an open app syncs each minute, and one in the background does not", async () => {
  expect(await secondsToNextRequest()).toBe(60);
  await phone.sync();
  phone.device.foreground.set(false);
  expect(await secondsToNextRequest()).toBe("never");
});

test("a watching screen gets a round every three seconds until it leaves", async () => {
  const leave = phone.account.sync.watch();
  await pass(phone, 0);
  await phone.sync();
  expect(await secondsToNextRequest()).toBe(3);
  leave();
  await phone.sync();
  expect(await secondsToNextRequest()).toBe(60);
});

test("one round runs at a time, and many requests for another make one", async () => {
  const pull = holdReply(phone, /pull/);
  void phone.sync();
  await pull.served;
  const later = [phone.sync(), phone.sync(), phone.sync()];
  await pass(phone, 0);
  expect(phone.requests).toHaveLength(1);
  pull.release();
  await Promise.all(later);
  expect(phone.requests.filter(({ path }) => path.includes("pull"))).toHaveLength(2);
});

test("failures back off up to a minute, and a success starts the count again", async () => {
  const failing = async () => ourError("server_error");
  phone.intercept = failing;
  await addPerson(phone, "Ana");
  const pauses = [];
  while (pauses.length < 9) pauses.push(await secondsToNextRequest());
  expect(pauses).toEqual([0, 1, 2, 4, 8, 16, 32, 60, 60]);
  expect(syncStateOf(phone)).toMatchObject({
    pending: 1,
    failed: [],
    offline: false,
    problem: "The server says server_error.",
  });

  phone.intercept = undefined;
  await pass(phone, 60_000);
  await until(() => syncStateOf(phone).problem === null);
  expect(namesOnServer(phone.account.user.id)).toEqual(["Ana"]);
  phone.intercept = failing;
  await phone.sync();
  expect(await secondsToNextRequest()).toBe(1);
});

test("nothing is sent before Retry-After has passed, whatever the user does", async () => {
  phone.intercept = async () => ourError("rate_limited", "90");
  await phone.sync();
  phone.intercept = undefined;
  await addPerson(phone, "Ana");
  flick(phone.device.foreground);
  await phone.sync();
  expect(phone.requests).toHaveLength(1);
  expect(await secondsToNextRequest()).toBe(90);
  await until(() => syncStateOf(phone).problem === null);
  expect(namesOnServer(phone.account.user.id)).toEqual(["Ana"]);
});
