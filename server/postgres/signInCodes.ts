import type { CodeState, CodeStep } from "../rules/signInCodes";
import type { SignInCodeStore } from "../store/signInCodes";
import type { Database } from "./database";

type CodeRow = { mailed_at: Date[] } & (
  { code_hash: string; expires_at: Date; tries_left: number } | { code_hash: null }
);

function toState(row: CodeRow): CodeState {
  const mailedAt = row.mailed_at.map(Number);
  if (row.code_hash === null) return { mailedAt };
  return {
    mailedAt,
    code: { hash: row.code_hash, expiresAt: row.expires_at.getTime(), triesLeft: row.tries_left },
  };
}

export function signInCodeStore(database: Database): SignInCodeStore {
  return {
    update<T>(email: string, step: (state: CodeState) => CodeStep<T>): Promise<T> {
      return database.transaction(async (query) => {
        // Not a row lock, since a new address has no row yet.
        await query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [email]);
        const [row] = await query<CodeRow>(
          "SELECT mailed_at, code_hash, expires_at, tries_left FROM sign_in_codes WHERE email = $1",
          [email],
        );
        const { next, outcome } = step(row ? toState(row) : { mailedAt: [] });
        if (!next) return outcome;

        const { code } = next;
        const mailedAt = next.mailedAt.map((at) => new Date(at));
        await query(
          `INSERT INTO sign_in_codes (email, mailed_at, code_hash, expires_at, tries_left)
           VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (email) DO UPDATE
           SET mailed_at = $2, code_hash = $3, expires_at = $4, tries_left = $5`,
          [email, mailedAt, code?.hash, code && new Date(code.expiresAt), code?.triesLeft],
        );
        return outcome;
      });
    },
  };
}
