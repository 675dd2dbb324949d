import { randomUUID } from "node:crypto";

import { newAddress, signIn } from "../caller";
import { people, times } from "../changes";
import { whileHolding } from "../inspect";
import { startDatabaseRelay } from "./databaseRelay";
import { Deployment, type Instance } from "./deployment";

let deployment: Deployment;
let relay: Awaited<ReturnType<typeof startDatabaseRelay>>;
let server: Instance;

beforeEach(async () => {
  deployment = await Deployment.create();
  relay = await startDatabaseRelay(deployment.databaseUrl);
  server = await deployment.start({ DATABASE_URL: relay.url });
});
afterEach(async () => {
  await deployment.close();
  await relay.stop();
});

const health = () => server.visitor.outcome("GET /health");

test("/health reports a silent PostgreSQL long before a request gives up on it, and then mends", async () => {
  const ana = await signIn(server);
  expect(await health()).toBe(200);
  relay.faults.isSilent = true;
  const request = Promise.allSettled([ana.call("GET /swaps")]).then(
    () => "the request ended first",
  );
  // The first checks find a connection open, and the second ones have to make one.
  for (let round = 0; round < 2; round++) {
    const checks = Promise.all(times(20, health));
    expect(await Promise.race([checks, request])).toEqual(times(20, () => "unavailable"));
  }
  relay.faults.isSilent = false;
  expect(await health()).toBe(200);
});

test("/health answers while requests hold every connection", async () => {
  const ana = await signIn(server);
  let pushes!: Promise<unknown>;
  await whileHolding(deployment.database, "SELECT FROM users FOR UPDATE", async (waiting) => {
    pushes = Promise.all(times(10, () => ana.push(...people(1))));
    await waiting(10);
    expect(await health()).toBe(200);
  });
  await pushes;
});

/** Cuts one sign-in at each message in turn, and gives the outcome of each second try. */
async function retriesAfterCuts(attempt: () => object) {
  const outcomes = [];
  for (;;) {
    const email = newAddress();
    await server.visitor.call("POST /auth/otp/request", { email });
    const body = { email, code: server.lastCodeFor(email), ...attempt() };
    relay.faults.cutAtMessage = outcomes.length + 1;
    const first = await server.visitor.outcome("POST /auth/otp/verify", body);
    if (first === 200) return outcomes;
    expect(first).toBe("unavailable");
    outcomes.push(await server.visitor.outcome("POST /auth/otp/verify", body));
  }
}

test("wherever the database is cut during a sign-in, the same attempt works again", async () => {
  const outcomes = await retriesAfterCuts(() => ({ attemptId: randomUUID() }));
  expect(new Set(outcomes)).toEqual(new Set([200]));
});

test("with no attempt named, only a cut after the commit spends the code", async () => {
  const outcomes = await retriesAfterCuts(() => ({}));
  expect(outcomes.pop()).toBe("code_expired");
  expect(new Set(outcomes)).toEqual(new Set([200]));
});
