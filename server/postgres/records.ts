import type { Change } from "@/protocol/changes";
import { LIMITS } from "@/protocol/limits";

import type { PushPlan, PushState, RecordStamp } from "../rules/push";
import type { PullPage, RecordStore } from "../store/records";
import type { Database, Query } from "./database";
import { answerSwaps, eraseFromSnapshots, lockPendingSwaps } from "./swaps";
import { lockUser, ownRow, toLiveToken, type TokenRow } from "./users";

interface PageRow extends TokenRow {
  counter: string;
  changes: string | null;
  last_seq: string | null;
}

/** One statement, so that the changes, the counter and the token are of one moment. */
const PULL_PAGE = `
  SELECT counter, card_token, card_token_created_at, page.changes, page.last_seq
  FROM users, (
    SELECT max(seq) AS last_seq, string_agg(
      concat(
        '{"type":', to_json(type), ',"id":', to_json(id), ',"updatedAt":', to_json(updated_at),
        ',"deleted":', to_json(payload IS NULL), ',"payload":', coalesce(payload, 'null'), '}'
      ),
      ',' ORDER BY seq
    ) AS changes
    FROM (
      SELECT type, id, updated_at, payload, seq,
        sum(coalesce(octet_length(payload), 0) + $5) OVER (ORDER BY seq ROWS UNBOUNDED PRECEDING) AS bytes
      FROM records WHERE owner_id = $1 AND seq > $2 ORDER BY seq
      -- Given the number, a planner that takes the book to be smaller would sort all of it.
      LIMIT (SELECT $3::integer)
    ) AS next
    WHERE bytes <= $4
  ) AS page
  WHERE users.id = $1`;

/** What a change takes up around its payload. */
const ENVELOPE_BYTES = 130;

function readStamps(query: Query, userId: string, changes: Change[]): Promise<RecordStamp[]> {
  // LIMIT keeps this one key lookup a change: as a join it could be planned to read the whole book.
  return query<RecordStamp>(
    `SELECT held.* FROM unnest($2::text[], $3::text[]) AS pushed (type, id), LATERAL (
       SELECT type, id, updated_at AS "updatedAt", payload IS NULL AS deleted FROM records
       WHERE owner_id = $1 AND type = pushed.type AND id = pushed.id LIMIT 1
     ) AS held`,
    [userId, changes.map(({ type }) => type), changes.map(({ id }) => id)],
  );
}

/** Stores records under the user's next numbers. The caller holds the user's lock. */
export async function writeRecords(
  query: Query,
  userId: string,
  writes: Change[],
  livingPeople: number,
): Promise<void> {
  if (writes.length === 0) return;
  await query(
    `WITH owner AS (
       UPDATE users SET counter = counter + $3, living_people = $4 WHERE id = $1
       RETURNING counter - $3 AS counter_before
     )
     INSERT INTO records (owner_id, type, id, updated_at, payload, seq)
     SELECT $1, type, id, "updatedAt", payload, counter_before + ordinality
     FROM owner, ROWS FROM (
       json_to_recordset($2) AS (type text, id text, "updatedAt" text, payload json)
     ) WITH ORDINALITY
     ON CONFLICT (owner_id, type, id) DO UPDATE
     SET updated_at = excluded.updated_at, payload = excluded.payload, seq = excluded.seq`,
    [userId, JSON.stringify(writes), writes.length, livingPeople],
  );
}

export function recordStore(database: Database): RecordStore {
  return {
    push(
      userId: string,
      changes: Change[],
      plan: (state: PushState) => PushPlan,
    ): Promise<PushPlan> {
      const swapIds = changes.filter(({ type }) => type === "swap").map(({ id }) => id);
      return database.transaction(async (query) => {
        const planned = plan({
          ...(await lockUser(query, userId)),
          stamps: await readStamps(query, userId, changes),
          pendingSwapIds: await lockPendingSwaps(query, userId, swapIds),
        });
        await writeRecords(query, userId, planned.writes, planned.livingPeople);
        await answerSwaps(query, planned.swapAnswers);
        await eraseFromSnapshots(query, userId, planned.switchedOff);
        return planned;
      });
    },

    async pull(userId: string, since: number): Promise<PullPage> {
      const values = [userId, since, LIMITS.pullChanges, LIMITS.pullBytes, ENVELOPE_BYTES];
      const page = ownRow(await database.query<PageRow>(PULL_PAGE, values));
      const cursor = Number(page.last_seq ?? page.counter);
      return {
        changesJson: `[${page.changes ?? ""}]`,
        cursor,
        more: cursor < Number(page.counter),
        cardToken: toLiveToken(page),
      };
    },
  };
}
