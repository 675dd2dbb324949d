import type { SignInCodeRule, SignInCodeState } from "../rules/signInCodes";
import type { SignInCodeStore } from "../store/signInCodes";
import type { Database, Query } from "./database";

type SignInCodeRow = { mailed_at: Date[] } & (
  | { code_hash: string; expires_at: Date; tries_left: number; used_by: string | null }
  | { code_hash: null }
);

function toState(row: SignInCodeRow): SignInCodeState {
  const mailedAt = row.mailed_at.map(Number);
  if (row.code_hash === null) return { mailedAt };
  const { code_hash: hash, tries_left: triesLeft, used_by: usedBy } = row;
  return { mailedAt, code: { hash, expiresAt: row.expires_at.getTime(), triesLeft, usedBy } };
}

/** Applies a rule to an address's sign-in code, which stays locked until the transaction ends. */
export async function updateSignInCode<T>(
  query: Query,
  email: string,
  rule: SignInCodeRule<T>,
): Promise<T> {
  // A row lock is not enough, since a new address has no row yet.
  await query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [email]);
  const [row] = await query<SignInCodeRow>(
    `SELECT mailed_at, code_hash, expires_at, tries_left, used_by FROM sign_in_codes
     WHERE email = $1 FOR UPDATE`,
    [email],
  );
  const { next, outcome } = rule(row ? toState(row) : { mailedAt: [] });
  if (!next) return outcome;

  const { code } = next;
  const mailedAt = next.mailedAt.map((at) => new Date(at));
  await query(
    `INSERT INTO sign_in_codes (email, mailed_at, code_hash, expires_at, tries_left, used_by)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email) DO UPDATE
     SET mailed_at = $2, code_hash = $3, expires_at = $4, tries_left = $5, used_by = $6`,
    [email, mailedAt, code?.hash, code && new Date(code.expiresAt), code?.triesLeft, code?.usedBy],
  );
  return outcome;
}

export function signInCodeStore(database: Database): SignInCodeStore {
  return {
    update: (email, rule) => database.transaction((query) => updateSignInCode(query, email, rule)),
  };
}
