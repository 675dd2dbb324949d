import type { User } from "@/protocol/auth";

import type { AccountStore, NewAccount, RestoreGap, Session } from "../store/accounts";
import { ANY_KEY, batched } from "./batched";
import type { Database, Query } from "./database";
import { writeRecords } from "./records";
import { lockUser, ownRow } from "./users";

interface UserRow {
  id: string;
  email: string;
  created_at: Date;
}

const FIND_SESSIONS = {
  name: "find_sessions",
  text: `SELECT token_hash AS key, user_id FROM sessions WHERE token_hash = ${ANY_KEY}`,
};

function toUser({ id, email, created_at }: UserRow): User {
  return { id, email, createdAt: created_at.toISOString() };
}

export async function startSession(query: Query, { tokenHash, userId }: Session): Promise<void> {
  await query("INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)", [tokenHash, userId]);
}

export function accountStore(database: Database): AccountStore {
  const findSessionRow = batched((hashes) =>
    database.query<{ key: string; user_id: string }>(FIND_SESSIONS, [hashes]),
  );

  return {
    signIn({ user, cardToken, firstRecord }: NewAccount, tokenHash: string): Promise<User> {
      return database.transaction(async (query) => {
        // The update changes nothing: it is there to lock and return an existing row.
        const row = ownRow(
          await query<UserRow>(
            `INSERT INTO users (id, email, created_at, card_token, card_token_created_at)
             VALUES ($1, $2, $3, $4, $3)
             ON CONFLICT (email) DO UPDATE SET counter = users.counter
             RETURNING id, email, created_at`,
            [user.id, user.email, user.createdAt, cardToken],
          ),
        );
        if (row.id === user.id) await writeRecords(query, user.id, [firstRecord], 0);
        await startSession(query, { userId: row.id, tokenHash });
        return toUser(row);
      });
    },

    async findSession(tokenHash: string): Promise<Session | undefined> {
      const row = await findSessionRow(tokenHash);
      return row && { userId: row.user_id, tokenHash };
    },

    async user(userId: string): Promise<User> {
      const rows = await database.query<UserRow>(
        "SELECT id, email, created_at FROM users WHERE id = $1",
        [userId],
      );
      return toUser(ownRow(rows));
    },

    async endSession({ tokenHash }: Session): Promise<void> {
      await database.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
    },

    endOtherSessions({ userId, tokenHash }: Session): Promise<void> {
      return database.transaction(async (query) => {
        await lockUser(query, userId);
        await query(
          `WITH removed AS (DELETE FROM passkeys WHERE user_id = $1)
           DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2`,
          [userId, tokenHash],
        );
      });
    },

    remove({ userId, tokenHash }: Session, receiptExpiresAt: Date): Promise<void> {
      return database.transaction(async (query) => {
        // Every other table follows by its foreign key.
        await query(
          `WITH removed AS (DELETE FROM users WHERE id = $1 RETURNING email)
           DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM removed)`,
          [userId],
        );
        await query(
          `INSERT INTO deletion_receipts (token_hash, expires_at) VALUES ($1, $2)
           ON CONFLICT DO NOTHING`,
          [tokenHash, receiptExpiresAt],
        );
      });
    },

    async hasDeletionReceipt(tokenHash: string): Promise<boolean> {
      const rows = await database.query("SELECT FROM deletion_receipts WHERE token_hash = $1", [
        tokenHash,
      ]);
      return rows.length > 0;
    },

    async restoreGaps(): Promise<RestoreGap[]> {
      const rows = await database.query<{ began_at: Date; ended_at: Date }>(
        "SELECT began_at, ended_at FROM restore_gaps ORDER BY ended_at",
      );
      return rows.map((row) => ({
        from: row.began_at.toISOString(),
        to: row.ended_at.toISOString(),
      }));
    },
  };
}
