import { setTimeout as sleep } from "node:timers/promises";

import { signIn, signUp, type Caller } from "../caller";
import { people, times } from "../changes";
import { until, whileHolding } from "../inspect";
import { Deployment, type Instance } from "./deployment";
import {
  fullPush,
  jsonOf,
  largestPush,
  nestedPush,
  repeatDuring,
  signUpCrowd,
  startCapped,
  stopForPeakMegabytes,
  Upload,
} from "./load";

const MEMORY_CAP_MB = 500;
const UPLOAD_MEMORY_BYTES = 64_000_000;
const IN_FLIGHT = 9;

jest.setTimeout(180_000);

let deployment: Deployment;
let server: Instance;
let uploads: Upload[];

beforeEach(async () => {
  deployment = await Deployment.create();
  server = await startCapped(deployment);
  uploads = [];
});
afterEach(async () => {
  for (const upload of uploads) upload.hangUp();
  const peak = await stopForPeakMegabytes(server);
  await deployment.close();
  expect(peak).toBeLessThan(MEMORY_CAP_MB);
});

function upload(caller: Caller, body: Buffer, path = "/sync/push") {
  const started = new Upload(server.url + path, caller, body);
  uploads.push(started);
  return started;
}

/** Sends all of a body but its last byte. */
async function stall(caller: Caller, body: Buffer, path?: string) {
  const stalled = upload(caller, body, path);
  await stalled.send(body.length - 1);
  return stalled;
}

const untilAtMostOpen = (count: number, among: Upload[]) =>
  until(async () => among.filter(({ isOver }) => !isOver).length <= count);

test("300 pushes at once from one account fail no bystander's scan", async () => {
  const [ana, ben] = [await signUp(server, "Ana"), await signIn(server)];
  const scan = `GET /cards/${await ana.cardToken()}`;
  const flood = Promise.all(times(300, () => upload(ana, fullPush).finish()));
  expect(new Set(await repeatDuring(flood, () => ben.outcome(scan)))).toEqual(new Set([200]));
  expect(new Set(await flood)).toEqual(new Set([200, "rate_limited"]));
  expect(await ana.records("person")).toHaveLength(500);
});

test("pushes that wait for their user's lock leave others a connection, even after hanging up", async () => {
  const [ana, ben] = [await signIn(server), await signIn(server)];
  const lock = `SELECT FROM users WHERE id = '${ana.user.id}' FOR UPDATE`;
  await whileHolding(deployment.database, lock, async (waiting) => {
    const pushes = times(30, () => upload(ana, fullPush));
    await Promise.all(pushes.map((push) => push.send()));
    await Promise.all([waiting(IN_FLIGHT), untilAtMostOpen(IN_FLIGHT, pushes)]);
    for (const push of pushes) push.hangUp();

    expect(await ben.push(...people(1))).toEqual(["applied"]);
    const { outcome, headers } = await ana.call("GET /swaps");
    expect([outcome, headers.get("retry-after")]).toEqual(["rate_limited", "1"]);
  });
  await until(async () => (await ana.outcome("GET /swaps")) === 200);
});

test("a request past the cap is refused unread, and broken-off ones give their places back", async () => {
  const ana = await signIn(server);
  for (let round = 0; round < 30; round++) {
    const broken = upload(ana, fullPush);
    await broken.send(1);
    // Half of them hang up at once, while their session is still being looked up.
    if (round % 2) await ana.call("GET /swaps");
    broken.hangUp();
  }
  await until(async () => server.process.output.split('"bad_request"').length > 30);

  const stalled = await Promise.all(times(IN_FLIGHT + 1, () => stall(ana, fullPush)));
  expect(await Promise.race(stalled.map(({ outcome }) => outcome))).toBe("rate_limited");
  const outcomes = await Promise.all(stalled.map((push) => push.finish()));
  expect(outcomes.filter((outcome) => outcome === 200)).toHaveLength(IN_FLIGHT);
});

test("stalled uploads of many accounts and of none fit in memory, and lock nobody out", async () => {
  const [slow, fast, ...stallers] = await signUpCrowd(server, 52);
  const guess = jsonOf({ email: "ana@example.com", code: "0".repeat(60_000) });
  async function stallAndServeOthers() {
    const [stalled] = await Promise.all([
      Promise.all(stallers.flatMap((member) => times(6, () => stall(member, largestPush)))),
      Promise.all(times(100, () => stall(server.visitor, guess, "/auth/otp/verify"))),
    ]);
    await untilAtMostOpen((UPLOAD_MEMORY_BYTES - 100 * guess.length) / largestPush.length, stalled);
    return [
      await upload(fast!, largestPush).finish(),
      await (await signIn(server)).outcome("GET /swaps"),
    ];
  }

  const slowPush = upload(slow!, largestPush);
  const sendAt64Kbits = () => Promise.all([slowPush.send(800), sleep(100)]);
  await sendAt64Kbits();
  const others = stallAndServeOthers();
  await repeatDuring(others, sendAt64Kbits);
  expect(await others).toEqual([200, 200]);
  expect(await slowPush.finish()).toBe(200);
});

test("2 MB of nested JSON, 80 times over two connections, is refused", async () => {
  const [ana, ben] = [await signIn(server), await signIn(server)];
  const flood = Promise.all(
    times(2, async () => {
      for (let sent = 0; sent < 40; sent++)
        expect(await upload(ana, nestedPush).finish()).toBe("bad_request");
    }),
  );
  const outcomes = await repeatDuring(flood, () => ben.outcome("GET /swaps"));
  await flood;
  expect(new Set(outcomes)).toEqual(new Set([200]));
});

test("500 people at a venue all sign up from its one address", async () => {
  const members = await signUpCrowd(server, 500);
  expect(new Set(members.map(({ user }) => user.id)).size).toBe(500);
});

test("behind a proxy on the same machine, one address's flood limits that address alone", async () => {
  const through = (route: string, address?: string) =>
    server.visitor.outcome(route, undefined, address ? { "x-forwarded-for": address } : {});
  async function flood(route: string, address?: string) {
    const outcomes = [];
    while (outcomes.length < 620) {
      outcomes.push(...(await Promise.all(times(20, () => through(route, address)))));
    }
    return new Set(outcomes);
  }
  expect(await flood("GET /swaps", "192.0.2.1")).toEqual(new Set(["signed_out", "rate_limited"]));
  expect(await through("GET /swaps", "192.0.2.2, 192.0.2.1")).toBe("rate_limited");
  expect(await through("GET /swaps", "192.0.2.2")).toBe("signed_out");
  expect(await flood("GET /health")).toEqual(new Set([200]));
});
