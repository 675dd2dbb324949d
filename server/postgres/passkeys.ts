import type { ListedPasskey } from "@/protocol/auth";

import type { Session } from "../store/accounts";
import type { Challenge, Passkey, PasskeyStore } from "../store/passkeys";
import { startSession } from "./accounts";
import type { Database } from "./database";
import { lockUser } from "./users";

interface ListedRow {
  id: string;
  created_at: Date | null;
  last_used_at: Date | null;
}

/** Writes take the user's lock, so that none slips past "sign out other phones". */
export function passkeyStore(database: Database): PasskeyStore {
  return {
    addChallenge({ value, userId, expiresAt }: Challenge): Promise<void> {
      return database.transaction(async (query) => {
        if (userId) await lockUser(query, userId);
        await query(
          "INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)",
          [value, userId, expiresAt],
        );
      });
    },

    async takeChallenge(value: string): Promise<Challenge | undefined> {
      const [row] = await database.query<{ user_id: string | null; expires_at: Date }>(
        "DELETE FROM passkey_challenges WHERE challenge = $1 RETURNING user_id, expires_at",
        [value],
      );
      return row && { value, userId: row.user_id, expiresAt: row.expires_at };
    },

    add(session: Session, { id, publicKey, counter }: Passkey, now: Date): Promise<boolean> {
      return database.transaction(async (query) => {
        await lockUser(query, session.userId);
        const added = await query(
          `INSERT INTO passkeys (id, user_id, public_key, counter, created_at)
           SELECT $1, user_id, $2, $3, $4 FROM sessions WHERE token_hash = $5
           ON CONFLICT DO NOTHING RETURNING id`,
          [id, publicKey, counter, now, session.tokenHash],
        );
        return added.length > 0;
      });
    },

    async listOf(userId: string): Promise<ListedPasskey[]> {
      const rows = await database.query<ListedRow>(
        `SELECT id, created_at, last_used_at FROM passkeys WHERE user_id = $1
         ORDER BY created_at NULLS FIRST, id`,
        [userId],
      );
      return rows.map((row) => ({
        id: row.id,
        createdAt: row.created_at?.toISOString(),
        lastUsedAt: row.last_used_at?.toISOString(),
      }));
    },

    async remove(userId: string, id: string): Promise<void> {
      await database.query("DELETE FROM passkeys WHERE id = $1 AND user_id = $2", [id, userId]);
    },

    async find(id: string): Promise<(Passkey & { userId: string }) | undefined> {
      const [row] = await database.query<{ user_id: string; public_key: Buffer; counter: string }>(
        "SELECT user_id, public_key, counter FROM passkeys WHERE id = $1",
        [id],
      );
      if (!row) return undefined;
      const publicKey = new Uint8Array(row.public_key);
      return { id, userId: row.user_id, publicKey, counter: Number(row.counter) };
    },

    signIn({ id, counter }: Passkey, session: Session, now: Date): Promise<boolean> {
      return database.transaction(async (query) => {
        await lockUser(query, session.userId);
        const [used] = await query(
          `UPDATE passkeys SET counter = greatest(counter, $3), last_used_at = $4
           WHERE id = $1 AND user_id = $2 RETURNING id`,
          [id, session.userId, counter, now],
        );
        if (used) await startSession(query, session);
        return Boolean(used);
      });
    },
  };
}
