import { randomUUID } from "node:crypto";

import { SHARE_FIELDS } from "@/protocol/card";

import { Authenticator } from "../authenticator";
import { signIn, signUp } from "../caller";
import { cardValue, person, share } from "../changes";
import { ServerProcess } from "../serverProcess";
import { HOUR, serverForSuite, startPostgresServer } from "../servers";

const server = serverForSuite(startPostgresServer);

test("npm run server:restored revokes all that can be revoked, and keeps the books", async () => {
  const entry = person();
  const fromFastClock = {
    ...share("phone", true),
    updatedAt: new Date(Date.now() + 24 * HOUR).toISOString(),
  };
  const sinceBackup = { ...share("email", true), updatedAt: new Date().toISOString() };
  const ana = await signUp(server, "Ana", entry, cardValue("phone", "+14155550132"), fromFastClock);
  const ben = await signUp(server, "Ben");
  const { email } = ana.user;
  const swapId = randomUUID();
  await ana.sendCardTo(ben, swapId);
  const passkey = new Authenticator();
  expect(await passkey.register(ana)).toBe(204);
  await ana.call("POST /auth/otp/request", { email });
  const workId = randomUUID();
  const { body: work } = await ana.call(`POST /codes/${workId}`, {
    action: "create",
    name: "Work",
  });
  await ana.push({ ...share("phone", true), id: `${workId}/phone` });
  const before = await ana.pull();

  const command = new ServerProcess({ DATABASE_URL: server.databaseUrl }, [
    "npm",
    "run",
    "server:restored",
  ]);
  expect(await command.exitCode).toBe(0);
  expect(command.output).toContain("Accounts reset: 2.");

  const code = server.lastCodeFor(email);
  expect(await ana.outcome("GET /swaps")).toBe("signed_out");
  expect(await ana.outcome("POST /auth/otp/verify", { email, code })).toBe("code_expired");
  expect((await passkey.logIn(server.visitor)).outcome).toBe("passkey_refused");

  const [anaAgain, benAgain] = [await signIn(server, email), await signIn(server, ben.user.email)];
  expect(await benAgain.outcome(`GET /cards/${before.cardToken.token}`)).toBe("card_not_found");
  await anaAgain.sendCardTo(benAgain, swapId);
  expect(await benAgain.swaps()).toEqual([]);
  expect(await anaAgain.push(fromFastClock, sinceBackup)).toEqual(["stale", "stale"]);
  expect((await benAgain.scan(anaAgain)).body).toEqual({
    ownerId: ana.user.id,
    displayName: "Ana",
    handles: [],
  });

  const { body: workAgain } = await anaAgain.call(`GET /codes/${workId}`);
  expect(await benAgain.outcome(`GET /cards/${work.code.token}`)).toBe("card_not_found");
  expect((await benAgain.call(`GET /cards/${workAgain.code.token}`)).body).toEqual(
    (await benAgain.scan(anaAgain)).body,
  );

  const { changes, cardToken, more } = await anaAgain.pull(before.cursor);
  expect(changes.filter(({ id }) => SHARE_FIELDS.includes(id))).toMatchObject(
    SHARE_FIELDS.toSorted().map((id) => ({ id, payload: { on: false } })),
  );
  expect([more, cardToken.createdAt > before.cardToken.createdAt]).toEqual([false, true]);
  expect(await anaAgain.records("person")).toEqual([entry]);

  expect(ana.signedIn).not.toHaveProperty("restoreGaps");
  expect(anaAgain.signedIn.restoreGaps).toMatchObject([{ from: ben.user.createdAt }]);

  await anaAgain.call("DELETE /account");
  expect(await ana.outcome("GET /account")).toBe("account_deleted");
});
