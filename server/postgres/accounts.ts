import type { User } from "@/protocol/auth";

import { ApiError } from "../errors";
import type { NewAccount } from "../rules/newAccount";
import type { SignInCodeRefusal, SignInCodeRule } from "../rules/signInCodes";
import type { AccountStore, RestoreGap, Session } from "../store/accounts";
import { ANY_KEY, batched } from "./batched";
import type { Database, Query } from "./database";
import { findOrCreateUser, type UserRow } from "./newAccount";
import { updateSignInCode } from "./signInCodes";
import { withdrawSwapsOf } from "./swaps";
import { lockUser, ownRow } from "./users";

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

async function eraseUser(query: Query, userId: string, receiptExpiresAt: Date): Promise<void> {
  // Withdrawing locks the user's row, so from here on no session starts.
  await withdrawSwapsOf(query, userId);
  await query(
    `INSERT INTO deletion_receipts (token_hash, expires_at)
           SELECT token_hash, $2::timestamptz FROM sessions WHERE user_id = $1
           UNION SELECT token_hash, $2 FROM revoked_sessions WHERE user_id = $1`,
    [userId, receiptExpiresAt],
  );
  // Every other table follows by its foreign key.
  await query(
    `WITH removed AS (DELETE FROM users WHERE id = $1 RETURNING email)
           DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM removed)`,
    [userId],
  );
}

/** For the operator, who has no session. False if no account has this address. */
export function removeAccountByEmail(
  database: Database,
  email: string,
  receiptExpiresAt: Date,
): Promise<boolean> {
  return database.transaction(async (query) => {
    const [user] = await query<{ id: string }>("SELECT id FROM users WHERE email = $1 FOR UPDATE", [
      email,
    ]);
    if (user) await eraseUser(query, user.id, receiptExpiresAt);
    return !!user;
  });
}

export function accountStore(database: Database): AccountStore {
  const findSessionRow = batched((hashes) =>
    database.query<{ key: string; user_id: string }>(FIND_SESSIONS, [hashes]),
  );

  return {
    signIn(
      account: NewAccount,
      tokenHash: string,
      trySignInCode: SignInCodeRule<"accepted" | SignInCodeRefusal>,
    ): Promise<User | SignInCodeRefusal> {
      return database.transaction(async (query) => {
        const outcome = await updateSignInCode(query, account.user.email, trySignInCode);
        if (outcome !== "accepted") return outcome;
        const row = await findOrCreateUser(query, account);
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
        "SELECT id, email, created_at FROM users WHERE id = $1 FOR SHARE",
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
          `WITH removed_passkeys AS (
             DELETE FROM passkeys WHERE user_id = $1
           ), used_code AS (
             UPDATE sign_in_codes SET expires_at = 'epoch'
             WHERE used_by IS NOT NULL AND email = (SELECT email FROM users WHERE id = $1)
           ), revoked AS (
             DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2 RETURNING token_hash
           )
           INSERT INTO revoked_sessions (token_hash, user_id) SELECT token_hash, $1 FROM revoked`,
          [userId, tokenHash],
        );
      });
    },

    remove({ userId, tokenHash }: Session, receiptExpiresAt: Date): Promise<void> {
      return database.transaction(async (query) => {
        // Once the user is locked, no session is revoked.
        await query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
        const [live] = await query("SELECT FROM sessions WHERE token_hash = $1", [tokenHash]);
        if (!live) throw new ApiError("signed_out");
        await eraseUser(query, userId, receiptExpiresAt);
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
