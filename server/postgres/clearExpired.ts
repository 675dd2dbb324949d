import { MAIL_MEMORY_MS } from "../rules/signInCodes";
import type { Database } from "./database";

/** Erases dead codes, challenges and receipts, and an address once its mails no longer count. */
export async function clearExpired({ query }: Database, now: Date): Promise<void> {
  await query("DELETE FROM passkey_challenges WHERE expires_at <= $1", [now]);
  await query("DELETE FROM deletion_receipts WHERE expires_at <= $1", [now]);
  await query(
    `UPDATE sign_in_codes SET code_hash = NULL, expires_at = NULL, tries_left = NULL, used_by = NULL
     WHERE expires_at <= $1`,
    [now],
  );
  await query("DELETE FROM sign_in_codes WHERE code_hash IS NULL AND $1 >= ALL (mailed_at)", [
    new Date(now.getTime() - MAIL_MEMORY_MS),
  ]);
}
