import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { openDatabase } from "@/server/postgres/database";
import { createThrowawayDatabase } from "@/test/support/postgres";

import { Member, signUp } from "../caller";
import { answer, share, times } from "../changes";
import { tablesMentioning, whileHolding } from "../inspect";
import { serverForSuite, startPostgresServer } from "../servers";

describe("swaps", () => {
  const server = serverForSuite(startPostgresServer);

  test("resends keep one row, of a bounded size and with no token in it", async () => {
    const [ana, ben] = [await signUp(server, "Ana"), await signUp(server, "Ben")];
    const token = await ana.cardToken();
    const ids = times(105, () => randomUUID());
    for (const id of [...ids, ids[5]]) await ben.call(`POST /cards/${token}/swap`, { id });
    const rows = await server.database.query(
      "SELECT id, cardinality(earlier_ids) AS earlier FROM swaps WHERE sender_id = $1",
      [ben.user.id],
    );
    expect(rows).toEqual([{ id: ids.at(-1), earlier: 100 }]);
    expect(await tablesMentioning(server.database, token)).not.toContain("swaps");
  });

  test("two users who answer each other and switch off take the inboxes in the same order", async () => {
    const members = [
      await signUp(server, "Ana", share("email", true)),
      await signUp(server, "Ben", share("email", true)),
    ];
    const ids = times(2, () => randomUUID());
    for (const [index, member] of members.entries()) {
      await members[1 - index].sendCardTo(member, ids[index]);
    }
    const [first, second] = members.map(({ user }) => user.id).sort();
    const lock = (id) => `SELECT FROM inboxes WHERE user_id = '${id}' FOR UPDATE SKIP LOCKED`;
    let statuses;
    await whileHolding(server.database, lock(first), async (waiting) => {
      statuses = members.map((member, index) =>
        member.push(answer(ids[index], "accepted"), share("email", false)),
      );
      await waiting(2);
      expect(await server.database.query(lock(second))).toHaveLength(1);
    });
    expect((await Promise.all(statuses)).flat()).toEqual(times(4, () => "applied"));
  });
});

describe("the rows that 1.0.0 piled up", () => {
  const read = (name) => readFileSync(join(__dirname, "../../fixtures/server-1.0.0", name), "utf8");
  const contents = JSON.parse(read("contents.json"));
  const replacedIds = times(3, () => randomUUID());
  const server = serverForSuite(async () => {
    const throwaway = await createThrowawayDatabase();
    const database = openDatabase(throwaway.url);
    await database.query(read("dump.sql"));
    await database.query(
      `INSERT INTO public.swaps
       SELECT replaced, sender_id, recipient_id, 'withdrawn', NULL, created_at + interval '1 hour'
       FROM public.swaps, unnest($1::uuid[]) AS replaced WHERE state = 'pending'`,
      [replacedIds],
    );
    await database.close();
    return startPostgresServer({ now: () => contents.now }, throwaway);
  });

  test("fold into the one that waits, and their retries still do nothing", async () => {
    const [ana, ben] = contents.accounts.map(
      ({ signedIn }) => new Member(server.transport, signedIn),
    );
    for (const id of replacedIds) expect(await ben.sendCardTo(ana, id)).toBe(204);
    expect(await ana.swaps()).toEqual(contents.accounts[0].view.swaps);
    expect((await ana.call("GET /swaps?since=0")).body.waiting).toEqual([[1, 1]]);
    expect(await server.database.query("SELECT FROM swaps")).toHaveLength(2);
  });
});
