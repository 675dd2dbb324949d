import type { Change } from "@/protocol/changes";

import type { Query } from "./database";

/**
 * A statement that stores `rows (owner_id, type, id, updated_at, payload)` as the server's own
 * writes, under each owner's next numbers. They have no version, so each is stamped past the
 * record that it replaces.
 */
export function serverWriteOf(rows: string): string {
  return `
    WITH fresh AS (${rows}), owners AS (
      UPDATE users SET counter = counter + added.count
      FROM (SELECT owner_id, count(*) FROM fresh GROUP BY owner_id) AS added
      WHERE users.id = added.owner_id
      RETURNING added.owner_id, counter - added.count AS counter_before
    )
    INSERT INTO records (owner_id, type, id, updated_at, payload, seq)
    SELECT owner_id, type, id, updated_at, payload,
      counter_before + row_number() OVER (PARTITION BY owner_id ORDER BY type, id)
    FROM fresh JOIN owners USING (owner_id)
    ON CONFLICT (owner_id, type, id) DO UPDATE
    SET payload = excluded.payload, seq = excluded.seq, version = NULL, updated_at = greatest(
      excluded.updated_at,
      to_char(
        greatest(records.updated_at, '1970-01-01')::timestamp + interval '1 millisecond',
        'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
      )
    )`;
}

const WRITE_CHANGES = serverWriteOf(`
  SELECT $1::uuid AS owner_id, type, id, "updatedAt" AS updated_at, payload::text
  FROM json_to_recordset($2) AS changes (type text, id text, "updatedAt" text, payload json)`);

/** For records that are not people, and so count toward no limit. */
export async function writeServerRecords(
  query: Query,
  userId: string,
  changes: Change[],
): Promise<void> {
  await query(WRITE_CHANGES, [userId, JSON.stringify(changes)]);
}
