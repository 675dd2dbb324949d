import { SHARE_FIELDS } from "@/protocol/card";

import { newCardToken } from "../secrets";
import { replaceTokens } from "./cards";
import type { Database, Query } from "./database";

/** Also the switches that have no record, since a phone may hold one that the backup lacks. */
async function switchEverythingOff(query: Query, now: Date): Promise<void> {
  await query(
    `WITH owners AS (
       UPDATE users SET counter = counter + $3 RETURNING id, counter - $3 AS counter_before
     )
     INSERT INTO records (owner_id, type, id, updated_at, payload, seq)
     SELECT owners.id, 'share', field, $2, '{"on":false}', counter_before + ordinality
     FROM owners, unnest($1::text[]) WITH ORDINALITY AS field
     ON CONFLICT (owner_id, type, id) DO UPDATE
     SET payload = excluded.payload, seq = excluded.seq, updated_at = to_char(
       greatest(records.updated_at, excluded.updated_at)::timestamp + interval '1 millisecond',
       'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
     )`,
    [SHARE_FIELDS, now.toISOString(), SHARE_FIELDS.length],
  );
}

/**
 * A backup can't know what was revoked after it was made, so this revokes everything that could
 * have been, and notes the time in which new accounts were lost. Gives the number of accounts.
 */
export function revokeAll(database: Database, now: Date): Promise<number> {
  return database.transaction(async (query) => {
    const users = await query<{ id: string }>("SELECT id FROM users FOR UPDATE");
    await query("TRUNCATE sessions, passkeys, passkey_challenges, sign_in_codes");
    await query("UPDATE swaps SET state = 'withdrawn', snapshot = NULL WHERE state = 'pending'");
    await replaceTokens(
      query,
      users.map(({ id }) => ({ id, token: newCardToken() })),
      now,
    );
    await switchEverythingOff(query, now);
    await query(
      `INSERT INTO restore_gaps (began_at, ended_at)
       SELECT coalesce(max(created_at), 'epoch'), $1 FROM users`,
      [now],
    );
    return users.length;
  });
}
