-- The record's version vector. Null while only clients that keep none have written it.
ALTER TABLE records ADD COLUMN version text;
-- protocol/recordTypes.ts lists the types.
ALTER TABLE records DROP CONSTRAINT records_type_check;

-- A stamp from the future is brought back to now. Its version stays as phones have worked it out.
-- A switch keeps its stamp, which shields it from a late repeat of the switch-on before it.
UPDATE records SET
  version = '0:' || (extract(epoch FROM updated_at::timestamptz) * 1000)::bigint,
  updated_at = to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
WHERE type <> 'share'
  AND updated_at > to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Deleted people get an index of their own, so that a new phone's pull need not step over them.
DROP INDEX records_in_order;
CREATE INDEX records_in_order ON records (owner_id, seq)
  WHERE seq > 0 AND (payload IS NOT NULL OR type <> 'person');
CREATE INDEX tombstones_in_order ON records (owner_id, seq)
  WHERE seq > 0 AND payload IS NULL AND type = 'person';

ALTER TABLE users
  -- What the quota counts: for each person or tombstone, its payload, its version and 200 bytes.
  ADD COLUMN book_bytes bigint NOT NULL DEFAULT 0,
  -- Changed when a phone's cursor shows that the server has gone back to a backup.
  ADD COLUMN epoch bigint NOT NULL DEFAULT 0;

UPDATE users SET book_bytes = books.bytes
FROM (
  SELECT owner_id, sum(200 + coalesce(length(version), 0) + coalesce(octet_length(payload), 0)) AS bytes
  FROM records WHERE type = 'person' GROUP BY owner_id
) AS books
WHERE users.id = books.owner_id;
