import { PG_MIGRATE_LOCK_ID } from "node-pg-migrate";

import type { Change } from "@/protocol/changes";

import { newAddress, otherCodeThan, signIn, signUp, type Member } from "../caller";
import { people, share, times } from "../changes";
import { tablesMentioning, until, whileHolding } from "../inspect";
import { Deployment, type Instance } from "./deployment";

let deployment: Deployment;
let one: Instance;
let two: Instance;
const either = (index: number) => (index % 2 ? one : two);

beforeAll(async () => {
  deployment = await Deployment.create();
  let starting!: Promise<[Instance, Instance]>;
  const migrationLock = `SELECT pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`;
  await whileHolding(deployment.database, migrationLock, async (waiting) => {
    starting = Promise.all([deployment.start(), deployment.start()]);
    await waiting(2);
  });
  [one, two] = await starting;
});
afterAll(() => deployment.close());

/** Lets `fault` strike a push that has written its people but has not committed. */
async function duringPush(
  member: Member,
  fault: (waiting: (count: number) => Promise<void>) => Promise<unknown>,
) {
  const added = people(100);
  let outcome!: Promise<unknown>;
  await whileHolding(deployment.database, "LOCK swaps IN SHARE MODE", async (waiting) => {
    const changes = [...added, share("phone", false)];
    outcome = member.outcome("POST /sync/push", { changes }).catch(() => "no reply");
    await waiting(1);
    await fault(waiting);
  });
  return { added, outcome: await outcome };
}

test("both start together, and one of them migrates", async () => {
  expect([one, two].filter(({ process }) => process.output.includes("migrated"))).toHaveLength(1);
  for (const { visitor } of [one, two]) expect(await visitor.outcome("GET /health")).toBe(200);
});

test("phones that pull while others push skip no change", async () => {
  const ana = await signIn(one);
  const pushed: Change[] = [];
  let pushing = true;
  const pushers = times(6, async (phone) => {
    for (let round = 0; round < 15; round++) {
      const batch = people(round % 3 ? 1 : 40);
      await ana.via(either(phone)).push(...batch);
      pushed.push(...batch);
    }
  });
  const pullers = times(4, async (phone) => {
    const seen: string[] = [];
    for (let cursor = 0, turn = phone, done = false; !done; turn++) {
      const wasCalm = !pushing;
      const page = await ana.via(either(turn)).pull(cursor);
      seen.push(...page.changes.filter(({ type }) => type === "person").map(({ id }) => id));
      cursor = page.cursor;
      done = wasCalm && !page.more;
    }
    return seen.sort();
  });
  await Promise.all(pushers).finally(() => (pushing = false));
  const ids = pushed.map(({ id }) => id).sort();
  expect(await Promise.all(pullers)).toEqual(times(4, () => ids));
});

test("50 regenerations at once leave one live token, and the old one is dead after each", async () => {
  const [ana, ben] = [await signUp(one, "Ana"), await signUp(two, "Ben")];
  const old = await ana.cardToken();
  const use = (token: string) =>
    Promise.all(
      [one, two].flatMap((server) => [
        ben.via(server).outcome(`GET /cards/${token}`),
        ben.via(server).outcome(`POST /cards/${token}/swap`),
      ]),
    );
  const [alive, dead] = [[200, 204, 200, 204], times(4, () => "card_not_found")];
  expect(await use(old)).toEqual(alive);

  const tokens = await Promise.all(
    times(50, async (index) => {
      const { body } = await ana.via(either(index)).call("POST /cards/regenerate");
      expect(await use(old)).toEqual(dead);
      return body;
    }),
  );
  expect(new Set(tokens.map(({ createdAt }) => createdAt)).size).toBe(50);
  const [latest, ...replaced] = tokens.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  expect((await ana.pull()).cardToken).toEqual(latest);
  expect(await use(latest.token)).toEqual(alive);
  for (const { token } of replaced) expect(await use(token)).toEqual(dead);
});

test("a switch-off and a sign-out on one hold on the other at once", async () => {
  const ana = await signUp(one, "Ana", share("email", true));
  const ben = await signIn(two);
  expect((await ben.scan(ana)).body.email).toBe(ana.user.email);
  await ana.push(share("email", false));
  expect((await ben.scan(ana)).body).toEqual({
    ownerId: ana.user.id,
    displayName: "Ana",
    handles: [],
  });
  await ben.via(one).call("POST /auth/sign-out");
  expect((await ben.scan(ana)).outcome).toBe("signed_out");
});

test("50 guesses at once spend only 5 tries", async () => {
  const email = newAddress();
  await one.visitor.call("POST /auth/otp/request", { email });
  const code = one.lastCodeFor(email);
  const enter = (server: Instance, code: string) =>
    server.visitor.outcome("POST /auth/otp/verify", { email, code });
  const outcomes = await Promise.all(
    times(50, (index) => enter(either(index), otherCodeThan(code))),
  );
  expect(outcomes.sort()).toEqual(
    times(50, (index) => (index < 46 ? "code_expired" : "code_wrong")),
  );
  expect(await enter(two, code)).toBe("code_expired");
});

test("the two together mail an address only 5 codes", async () => {
  const email = newAddress();
  await Promise.all(
    times(20, (index) => either(index).visitor.call("POST /auth/otp/request", { email })),
  );
  expect(deployment.codes.filter((mail) => mail.email === email)).toHaveLength(5);
});

test("deleting an account during a push leaves nothing", async () => {
  const ana = await signUp(one, "Ana");
  let deletion!: Promise<unknown>;
  let latePush!: Promise<unknown>;
  await duringPush(ana, async (waiting) => {
    deletion = ana.via(two).outcome("DELETE /account");
    await waiting(2);
    latePush = ana.outcome("POST /sync/push", { changes: people(5) });
    await waiting(3);
  });
  expect(await deletion).toBe(204);
  expect([200, "account_deleted"]).toContain(await latePush);
  expect(await tablesMentioning(deployment.database, ana.user.id, ana.user.email)).toEqual([]);
});

test("cutting one's database connections mid-push loses nothing acknowledged, and it mends", async () => {
  const acknowledged = people(3);
  const ana = await signUp(one, "Ana", ...acknowledged);
  const { added, outcome } = await duringPush(ana, () =>
    deployment.database.query(
      `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [one.name],
    ),
  );
  expect(outcome).toBe("unavailable");
  expect(await ana.via(two).records("person")).toEqual(acknowledged);
  await ana.push(...added);
  expect(await ana.records("person")).toEqual([...acknowledged, ...added]);
});

test("killing one mid-push loses nothing acknowledged, and the other takes the retry", async () => {
  const doomed = await deployment.start();
  const acknowledged = people(3);
  const ana = await signUp(doomed, "Ana", ...acknowledged);
  const { added, outcome } = await duringPush(ana, () => doomed.process.stop("SIGKILL"));
  expect(outcome).toBe("no reply");
  expect(await ana.via(two).records("person")).toEqual(acknowledged);
  expect(await ana.via(two).push(...added)).toEqual(added.map(() => "applied"));
  expect(await ana.via(two).records("person")).toEqual([...acknowledged, ...added]);
});

test("SIGTERM finishes what is in flight", async () => {
  const leaving = await deployment.start();
  const ana = await signIn(leaving);
  const { added, outcome } = await duringPush(ana, () => {
    void leaving.process.stop("SIGTERM");
    return until(() =>
      leaving.visitor.call("GET /health").then(
        () => false,
        () => true,
      ),
    );
  });
  expect(outcome).toBe(200);
  expect(await leaving.process.exitCode).toBe(0);
  expect(await ana.via(two).records("person")).toEqual(added);
});
