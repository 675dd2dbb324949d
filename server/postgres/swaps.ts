import type { SwapAnswer } from "@/protocol/recordTypes";

import { ApiError } from "../errors";
import type { PushPlan } from "../rules/push";
import { planSwap, type SwapHistory } from "../rules/swaps";
import type { NewSwap, PendingSwap, SnapshotRule, SwapStore } from "../store/swaps";
import { lockToken, readCardOfCode } from "./cards";
import type { Database, Query } from "./database";
import { lockUser } from "./users";

type SwapWork = Pick<PushPlan, "swapAnswers" | "switchedOff">;

/** The version of user $1's inbox. */
export const INBOX_VERSION = "coalesce((SELECT version FROM inboxes WHERE user_id = $1), 0)";

const PENDING = "FROM swaps WHERE recipient_id = $1 AND state = 'pending'";
const SENT_IDS = "(id || earlier_ids)";
const FORGET_CARD = "snapshot = NULL, code_id = NULL, met_date = NULL";

/**
 * Raises the versions of the inboxes that `owners` selects. A waiting swap changes only under its
 * inbox's lock, and a transaction takes all of those here, in one order, so two users who swap with
 * each other can't deadlock.
 */
async function raiseVersions(query: Query, owners: string, values: unknown[]): Promise<void> {
  await query(
    `UPDATE inboxes SET version = version + 1 WHERE user_id = ANY (ARRAY(
       SELECT user_id FROM inboxes WHERE user_id IN (${owners}) ORDER BY user_id FOR NO KEY UPDATE
     ))`,
    values,
  );
}

/** Those of `ids` that wait for this user's answer. */
export async function pendingSwapIds(
  query: Query,
  userId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await query<{ id: string }>(`SELECT id ${PENDING} AND id = ANY ($2)`, [userId, ids]);
  return rows.map(({ id }) => id);
}

async function saveAnswers(
  query: Query,
  userId: string,
  answers: SwapWork["swapAnswers"],
): Promise<void> {
  const idsOf = (answer: SwapAnswer): string[] =>
    answers.filter(({ state }) => state === answer).map(({ id }) => id);
  const [dismissed, accepted] = [idsOf("dismissed"), idsOf("accepted")];
  // A dismissal counts though its swap has been replaced, or resending often would escape the count.
  await query(
    `UPDATE swaps SET dismissals = (
       SELECT jsonb_object_agg(sent, token_hash) FROM unnest(${SENT_IDS}) AS sent WHERE sent = ANY ($2)
     ) || dismissals
     WHERE recipient_id = $1 AND ${SENT_IDS} && $2 AND state <> 'accepted'`,
    [userId, dismissed],
  );
  // A card that was dismissed by mistake can still be accepted, which clears its sender's count.
  await query(
    `UPDATE swaps SET dismissals = '{}' WHERE recipient_id = $1 AND dismissals <> '{}' AND ${SENT_IDS} && $2`,
    [userId, accepted],
  );
  await query(
    `UPDATE swaps SET state = CASE WHEN id = ANY ($2) THEN 'accepted' ELSE 'dismissed' END, ${FORGET_CARD}
     WHERE recipient_id = $1 AND (id = ANY ($2) OR (id = ANY ($3) AND state = 'pending'))`,
    [userId, accepted, dismissed],
  );
}

/** The fields in JSON list $2 that were switched off on the code that a swap was made from. */
const FIELDS_OFF = `ARRAY(
  SELECT field FROM jsonb_to_recordset($2) AS off ("codeId" text, field text) WHERE "codeId" = code_id
)`;
const HOLDS_FIELD_OFF = `sender_id = $1 AND snapshot ?| ${FIELDS_OFF}`;

/**
 * Saves a push's answers, and erases its switched-off fields from the swaps that this user has
 * sent. The caller holds the user's lock.
 */
export async function settleSwaps(
  query: Query,
  userId: string,
  { swapAnswers, switchedOff }: SwapWork,
): Promise<void> {
  const hasAnswers = swapAnswers.length > 0;
  if (!hasAnswers && switchedOff.length === 0) return;
  const erasure = [userId, JSON.stringify(switchedOff)];
  await raiseVersions(
    query,
    `SELECT recipient_id FROM swaps WHERE ${HOLDS_FIELD_OFF} UNION SELECT $1 WHERE $3`,
    [...erasure, hasAnswers],
  );
  if (hasAnswers) await saveAnswers(query, userId, swapAnswers);
  await query(
    `UPDATE swaps SET snapshot = snapshot - ${FIELDS_OFF}, seq = version
     FROM inboxes WHERE user_id = recipient_id AND ${HOLDS_FIELD_OFF}`,
    erasure,
  );
}

/** Tells the inboxes where this user's swaps wait, before the account's deletion takes the rows. */
export async function withdrawSwapsOf(query: Query, userId: string): Promise<void> {
  // Waits for the swaps on their way from and to this user, and holds later ones back.
  await query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
  await raiseVersions(
    query,
    "SELECT recipient_id FROM swaps WHERE sender_id = $1 AND state = 'pending' UNION SELECT $1",
    [userId],
  );
}

export async function withdrawAllSwaps(query: Query): Promise<void> {
  await query("UPDATE inboxes SET version = version + 1");
  await query(`UPDATE swaps SET state = 'withdrawn', ${FORGET_CARD} WHERE state = 'pending'`);
}

const REPLACE_SWAP = `
  INSERT INTO swaps (
    recipient_id, sender_id, id, created_at, state, token_hash, earlier_ids, seq, snapshot, code_id,
    met_date
  )
  -- Another pair's swap may have this id.
  SELECT $1, $2, $3, $4, $5, $6, $7, ${INBOX_VERSION}, $8, $9, $10
  WHERE NOT EXISTS (SELECT FROM swaps WHERE id = $3)
  ON CONFLICT (recipient_id, sender_id) DO UPDATE SET
    id = $3, created_at = $4, state = $5, token_hash = $6, earlier_ids = $7, seq = excluded.seq,
    snapshot = $8, code_id = $9, met_date = $10`;

export function swapStore(database: Database): SwapStore {
  return {
    send(swap: NewSwap, snapshotOf: SnapshotRule): Promise<void> {
      const { id, senderId, codeId, recipientToken, metDate, createdAt } = swap;
      return database.transaction(async (query) => {
        // These locks hold back the sender's switch-offs, and the recipient's regeneration and answers.
        await lockUser(query, senderId);
        const recipientId = await lockToken(query, recipientToken);
        if (!recipientId) throw new ApiError("card_not_found");
        const card = await readCardOfCode(query, senderId, codeId);
        await query(
          `INSERT INTO inboxes (user_id, version) VALUES ($1, 1)
           ON CONFLICT (user_id) DO UPDATE SET version = inboxes.version + 1`,
          [recipientId],
        );
        const pair = [recipientId, senderId];
        const [history] = await query<SwapHistory>(
          `SELECT id, earlier_ids AS "earlierIds", dismissals
           FROM swaps WHERE recipient_id = $1 AND sender_id = $2`,
          pair,
        );
        const plan = planSwap(swap, history);
        if (!plan) return;
        const { state, tokenHash, earlierIds } = plan;
        // Made for a blocked sender too, who must get the same refusals as any other.
        const snapshot = snapshotOf(card);
        const shown = state === "pending" ? [snapshot, codeId, metDate] : [null, null, null];
        await query(REPLACE_SWAP, [...pair, id, createdAt, state, tokenHash, earlierIds, ...shown]);
      });
    },

    async inboxVersion(userId: string): Promise<number> {
      const statement = `SELECT ${INBOX_VERSION} AS version`;
      const [row] = await database.query<{ version: string }>(statement, [userId]);
      return Number(row?.version);
    },

    async pendingFor(userId: string, afterSeq = 0, limit?: number): Promise<PendingSwap[]> {
      const rows = await database.query<Omit<PendingSwap, "seq"> & { seq: string }>(
        `SELECT id, sender_id AS "senderId", met_date AS "metDate", created_at AS "createdAt", seq,
           snapshot
         ${PENDING} AND seq > $2 ORDER BY seq LIMIT $3`,
        [userId, afterSeq, limit],
      );
      return rows.map((row) => ({ ...row, seq: Number(row.seq) }));
    },

    async pendingSeqs(userId: string): Promise<number[]> {
      const statement = `SELECT seq ${PENDING} ORDER BY seq`;
      const rows = await database.query<{ seq: string }>(statement, [userId]);
      return rows.map(({ seq }) => Number(seq));
    },
  };
}
