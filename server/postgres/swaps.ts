import type { Card, CardValues, ShareField } from "@/protocol/card";

import { ApiError } from "../errors";
import type { PushPlan } from "../rules/push";
import type { NewSwap, PendingSwap, SwapStore } from "../store/swaps";
import { readCard } from "./cards";
import type { Database, Query } from "./database";
import { lockUser } from "./users";

/** Those of `ids` that wait for this user's answer. */
export async function lockPendingSwaps(
  query: Query,
  userId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await query<{ id: string }>(
    `SELECT id FROM swaps WHERE recipient_id = $1 AND state = 'pending' AND id = ANY ($2)
     FOR UPDATE`,
    [userId, ids],
  );
  return rows.map(({ id }) => id);
}

export async function answerSwaps(query: Query, answers: PushPlan["swapAnswers"]): Promise<void> {
  if (answers.length === 0) return;
  await query(
    `UPDATE swaps SET state = answer.state, snapshot = NULL
     FROM unnest($1::uuid[], $2::text[]) AS answer (id, state) WHERE swaps.id = answer.id`,
    [answers.map(({ id }) => id), answers.map(({ state }) => state)],
  );
}

export async function eraseFromSnapshots(
  query: Query,
  senderId: string,
  fields: ShareField[],
): Promise<void> {
  if (fields.length === 0) return;
  await query(
    "UPDATE swaps SET snapshot = snapshot - $2::text[] WHERE sender_id = $1 AND snapshot ?| $2",
    [senderId, fields],
  );
}

export function swapStore(database: Database): SwapStore {
  return {
    send(swap: NewSwap, snapshotOf: (senderCard: Card) => CardValues): Promise<void> {
      const { id, senderId, recipientToken, createdAt } = swap;
      return database.transaction(async (query) => {
        // These two locks hold back the sender's switch-offs and the recipient's regeneration.
        await lockUser(query, senderId);
        const [recipient] = await query<{ id: string }>(
          "SELECT id FROM users WHERE card_token = $1 FOR KEY SHARE",
          [recipientToken],
        );
        if (!recipient) throw new ApiError("card_not_found");
        const [seen] = await query("SELECT id FROM swaps WHERE id = $1", [id]);
        if (seen) return;

        const snapshot = snapshotOf(await readCard(query, senderId));
        await query(
          `UPDATE swaps SET state = 'withdrawn', snapshot = NULL
           WHERE sender_id = $1 AND recipient_id = $2 AND state = 'pending'`,
          [senderId, recipient.id],
        );
        await query(
          `INSERT INTO swaps (id, sender_id, recipient_id, state, snapshot, created_at)
           VALUES ($1, $2, $3, 'pending', $4, $5) ON CONFLICT (id) DO NOTHING`,
          [id, senderId, recipient.id, snapshot, createdAt],
        );
      });
    },

    pendingFor(userId: string): Promise<PendingSwap[]> {
      return database.query<PendingSwap>(
        `SELECT id, sender_id AS "senderId", created_at AS "createdAt", snapshot FROM swaps
         WHERE recipient_id = $1 AND state = 'pending' ORDER BY created_at, id`,
        [userId],
      );
    },
  };
}
