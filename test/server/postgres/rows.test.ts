import { randomUUID } from "node:crypto";

import { clearExpired } from "@/server/postgres/clearExpired";

import { Authenticator } from "../authenticator";
import { newAddress, signIn, signUp } from "../caller";
import { answer, cardValue, person, removal, share } from "../changes";
import { everyRow, tablesMentioning, whileHolding } from "../inspect";
import { HOUR, MINUTE, serverForSuite, startPostgresServer } from "../servers";

const server = serverForSuite(startPostgresServer);

test("account deletion leaves no trace in any table, and others' books as they were", async () => {
  const [ana, ben, cy] = [
    await signUp(server, "Ana Leaving", person()),
    await signUp(server, "Ben"),
    await signUp(server, "Cy"),
  ];
  await ben.push(
    person({ linkedCardOwnerId: ana.user.id, emails: [{ label: "", address: ana.user.email }] }),
  );
  await cy.sendCardTo(ben);
  const before = await ben.view();

  await signIn(server, ana.user.email);
  await ana.call("POST /auth/sign-out", { others: true });
  await new Authenticator().register(ana);
  await ana.call("POST /auth/passkey/register", {});
  await ana.call("POST /auth/otp/request", { email: ana.user.email });
  const answered = randomUUID();
  await ana.sendCardTo(cy, answered);
  await cy.push(answer(answered, "accepted"));
  await ana.sendCardTo(ben);
  await ben.sendCardTo(ana);
  const traces = [ana.user.id, ana.user.email, await ana.cardToken(), "Ana Leaving"];
  const {
    restore_gaps: _gaps,
    deletion_receipts: _receipts,
    ...tables
  } = await everyRow(server.database);
  expect(await tablesMentioning(server.database, ...traces)).toEqual(Object.keys(tables));

  expect(await ana.outcome("DELETE /account")).toBe(204);
  expect(await ben.view()).toEqual(before);
  await server.database.query("DELETE FROM records WHERE owner_id = $1", [ben.user.id]);
  expect(await tablesMentioning(server.database, ...traces)).toEqual([]);
});

test("a scan writes nothing", async () => {
  const [ana, ben] = [await signUp(server, "Ana"), await signIn(server)];
  const before = await everyRow(server.database);
  expect((await ben.scan(ana)).outcome).toBe(200);
  expect(await everyRow(server.database)).toEqual(before);
});

test("a deleted person and an answered swap leave no content behind", async () => {
  const entry = person({ notes: "Fleeting" });
  const city = cardValue("city", "Fleeting");
  const ana = await signUp(server, "Ana", entry, city, share("city", true));
  const ben = await signUp(server, "Ben");
  const id = randomUUID();
  await ana.sendCardTo(ben);
  await ana.sendCardTo(ben, id);
  await ana.push(removal(entry), cardValue("city", "Leeds"));
  expect(await tablesMentioning(server.database, "Fleeting")).toEqual(["swaps"]);
  await ben.push(answer(id, "dismissed"));
  expect(await tablesMentioning(server.database, "Fleeting")).toEqual([]);
});

test("a removed card value leaves a waiting swap too", async () => {
  const city = cardValue("city", "Passing");
  const ana = await signUp(server, "Ana", city, share("city", true));
  await ana.sendCardTo(await signUp(server, "Ben"));
  expect(await tablesMentioning(server.database, "Passing")).toContain("swaps");
  await ana.push(removal(city));
  expect(await tablesMentioning(server.database, "Passing")).toEqual([]);
});

test("neither a session token nor a sign-in code is stored as it is", async () => {
  const { token, user } = await signIn(server);
  await server.visitor.call("POST /auth/otp/request", { email: user.email });
  const values = Object.values(await everyRow(server.database))
    .join()
    .split(/[(,)]/);
  expect(values).toContain(user.email);
  expect(values).not.toContain(token);
  expect(values).not.toContain(server.lastCodeFor(user.email));
});

test("codes and challenges are cleared once expired, and an address after a day", async () => {
  const email = newAddress();
  await server.visitor.call("POST /auth/otp/request", { email });
  const { challenge } = (await server.visitor.call("POST /auth/passkey/login")).body;
  const hash = await server.store.signInCodes.update(email, ({ code }) => ({
    outcome: code?.hash,
  }));
  async function keptAfter(delay: number) {
    await clearExpired(server.database, new Date(server.clock.now + delay));
    const rows = JSON.stringify(await everyRow(server.database));
    return [email, hash, challenge].filter((trace) => rows.includes(trace));
  }
  expect(await keptAfter(4 * MINUTE)).toEqual([email, hash, challenge]);
  expect(await keptAfter(9 * MINUTE)).toEqual([email, hash]);
  expect(await keptAfter(23 * HOUR)).toEqual([email]);
  expect(await keptAfter(24 * HOUR)).toEqual([]);
});

test("a deletion's receipt is cleared after ten years", async () => {
  const gone = await signIn(server);
  await gone.call("DELETE /account");
  async function outcomeAfter(days: number) {
    await clearExpired(server.database, new Date(server.clock.now + days * 24 * HOUR));
    return gone.outcome("GET /swaps");
  }
  expect([await outcomeAfter(3649), await outcomeAfter(3650)]).toEqual([
    "account_deleted",
    "signed_out",
  ]);
});

test("a passkey from before dates were kept is listed first, with none made up", async () => {
  const ana = await signIn(server);
  await new Authenticator().register(ana);
  await server.database.query(
    "INSERT INTO passkeys (id, user_id, public_key, counter) VALUES ('zzzz', $1, '', 0)",
    [ana.user.id],
  );
  expect((await ana.call("GET /auth/passkeys")).body.passkeys[0]).toEqual({ id: "zzzz" });
});

test("a deletion that waits while its session is revoked deletes nothing", async () => {
  const phone = await signIn(server);
  const lost = await signIn(server, phone.user.email);
  const outcomes: Promise<unknown>[] = [];
  await whileHolding(server.database, "SELECT FROM users FOR UPDATE", async (waiting) => {
    outcomes.push(phone.outcome("POST /auth/sign-out", { others: true }));
    await waiting(1);
    outcomes.push(lost.outcome("DELETE /account"));
    await waiting(2);
  });
  expect(await Promise.all(outcomes)).toEqual([204, "signed_out"]);
  expect(await phone.outcome("GET /account")).toBe(200);
});

test("an account whose deletion is under way is not said to exist", async () => {
  const ana = await signIn(server);
  const outcomes: Promise<unknown>[] = [];
  await whileHolding(server.database, "LOCK deletion_receipts", async (waiting) => {
    outcomes.push(ana.outcome("DELETE /account"));
    await waiting(1);
    outcomes.push(ana.outcome("GET /account"));
    await waiting(2);
  });
  expect(await Promise.all(outcomes)).toEqual([204, "account_deleted"]);
});

test("two users who lock each other's swaps in the same moment both get through", async () => {
  const [ana, ben] = [
    await signUp(server, "Ana", share("email", true)),
    await signUp(server, "Ben", share("email", true)),
  ];
  const [toAna, toBen] = [randomUUID(), randomUUID()];
  await ben.sendCardTo(ana, toAna);
  await ana.sendCardTo(ben, toBen);
  let statuses!: Promise<string[][]>;
  await whileHolding(server.database, "LOCK records IN SHARE MODE", (waiting) => {
    statuses = Promise.all([
      ana.push(answer(toAna, "accepted"), share("email", false)),
      ben.push(answer(toBen, "accepted"), share("email", false)),
    ]);
    return waiting(2);
  });
  expect((await statuses).flat()).toEqual(["applied", "applied", "applied", "applied"]);
});
