import { MAIN_CODE_ID, switchId, type Code } from "@/protocol/codes";

import { codeRecord, planCodeChange, withNewToken, type CodeRule } from "../rules/codes";
import type { CardStore } from "../store/cards";
import { cardFinder } from "./cards";
import type { Database, Query } from "./database";
import { serverWriteOf, writeServerRecords } from "./serverRecords";
import { settleSwaps } from "./swaps";
import { lockUser } from "./users";

interface CodeRow<Payload = Code> {
  ownerId: string;
  id: string;
  code: Payload;
}

const CODE_ROWS = `
  SELECT owner_id AS "ownerId", id, payload::json AS code FROM records WHERE type = 'code'`;

/**
 * For a query on `users`. The inner SELECT keeps this a key lookup: told the type, the planner
 * may read all of the card's records through their index instead.
 */
export const MAIN_CODE = `(
  SELECT payload::json FROM records
  WHERE owner_id = users.id AND type = (SELECT 'code') AND records.id = '${MAIN_CODE_ID}')`;

const WRITE_RECORDS_OF_MANY = serverWriteOf(`
  SELECT "ownerId" AS owner_id, type, id, "updatedAt" AS updated_at, payload::text
  FROM json_to_recordset($1) AS ("ownerId" uuid, type text, id text, "updatedAt" text, payload json)`);

const CODES_A_BATCH = 10_000;

/** Makes these codes' tokens work, in place of those that they had. */
export async function activateTokens(query: Query, rows: CodeRow[]): Promise<void> {
  await query(
    `INSERT INTO codes (owner_id, id, token, ends_at)
     SELECT * FROM json_to_recordset($1) AS ("ownerId" uuid, id text, token text, "endsAt" timestamptz)
     ON CONFLICT (owner_id, id) DO UPDATE SET token = excluded.token, ends_at = excluded.ends_at`,
    [
      JSON.stringify(
        rows.map(({ ownerId, id, code: { token, endsAt } }) => ({ ownerId, id, token, endsAt })),
      ),
    ],
  );
}

async function changeCode(
  query: Query,
  ownerId: string,
  id: string,
  rule: CodeRule,
): Promise<Code | null> {
  await lockUser(query, ownerId);
  const rows = await query<CodeRow<Code | null>>(`${CODE_ROWS} AND owner_id = $1`, [ownerId]);
  const held = {
    id,
    code: rows.find((row) => row.id === id)?.code,
    count: rows.filter((row) => row.code).length,
    countEver: rows.length,
  };
  const { code, record, switchedOff } = planCodeChange(held, rule);
  if (!record) return code;

  if (code && !code.ended) await activateTokens(query, [{ ownerId, id, code }]);
  else await query("DELETE FROM codes WHERE owner_id = $1 AND id = $2", [ownerId, id]);
  await query("DELETE FROM records WHERE owner_id = $1 AND type = 'share' AND id = ANY ($2)", [
    ownerId,
    switchedOff.map(({ field }) => switchId(id, field)),
  ]);
  await writeServerRecords(query, ownerId, [record]);
  await settleSwaps(query, ownerId, { swapAnswers: [], switchedOff });
  return code;
}

/** Gives every code of every user a new token. The caller holds all the users' locks. */
export async function replaceAllTokens(query: Query, now: Date): Promise<void> {
  const all = await query<CodeRow>(`${CODE_ROWS} AND payload IS NOT NULL`);
  for (let start = 0; start < all.length; start += CODES_A_BATCH) {
    const rows = all
      .slice(start, start + CODES_A_BATCH)
      .map((row) => ({ ...row, code: withNewToken(row.code, now.getTime()) }));
    const records = rows.map(({ ownerId, id, code }) => ({ ownerId, ...codeRecord(id, code) }));
    await activateTokens(query, rows);
    await query(WRITE_RECORDS_OF_MANY, [JSON.stringify(records)]);
  }
}

export function cardStore(database: Database): CardStore {
  return {
    findByToken: cardFinder(database),
    changeCode: (userId, codeId, rule) =>
      database.transaction((query) => changeCode(query, userId, codeId, rule)),
  };
}
