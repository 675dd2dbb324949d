import { SHARE_FIELDS } from "@/protocol/card";

import { replaceAllTokens } from "./codes";
import type { Database } from "./database";
import { serverWriteOf } from "./serverRecords";
import { withdrawAllSwaps } from "./swaps";

// Also Main's switches that have no record, since a phone may hold one that the backup lacks.
const SWITCH_EVERYTHING_OFF = serverWriteOf(`
  SELECT owner_id, 'share' AS type, id, $2::text AS updated_at, '{"on":false}' AS payload FROM (
    SELECT users.id AS owner_id, field AS id FROM users, unnest($1::text[]) AS field
    UNION SELECT owner_id, id FROM records WHERE type = 'share' AND payload IS NOT NULL
  ) AS switches`);

/**
 * A backup can't know what was revoked after it was made, so this revokes everything that could
 * have been, and notes the time in which new accounts were lost. Gives the number of accounts.
 */
export function revokeAll(database: Database, now: Date): Promise<number> {
  return database.transaction(async (query) => {
    const users = await query<{ id: string }>("SELECT id FROM users FOR UPDATE");
    // So that a phone that never signs in again still hears of a later deletion.
    await query("INSERT INTO revoked_sessions SELECT token_hash, user_id FROM sessions");
    await query("TRUNCATE sessions, passkeys, passkey_challenges, sign_in_codes");
    await withdrawAllSwaps(query);
    await replaceAllTokens(query, now);
    await query(SWITCH_EVERYTHING_OFF, [SHARE_FIELDS, now.toISOString()]);
    await query(
      `INSERT INTO restore_gaps (began_at, ended_at)
       SELECT coalesce(max(created_at), 'epoch'), $1 FROM users`,
      [now],
    );
    return users.length;
  });
}
