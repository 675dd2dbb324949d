/** The swap inbox moves from one value in `meta` to a row for each unanswered swap. */
export const SWAPS = `
  CREATE TABLE swaps (
    id TEXT PRIMARY KEY,
    sender_id TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL,
    swap TEXT NOT NULL,  -- JSON
    seq INTEGER UNIQUE   -- the server's number for this version of it; NULL until that is heard
  );
  CREATE INDEX swaps_by_arrival ON swaps (created_at, id);
  INSERT OR REPLACE INTO swaps (id, sender_id, created_at, swap)
  SELECT held.value ->> 'id', held.value ->> '$.cardSnapshot.ownerId', held.value ->> 'createdAt',
    held.value
  FROM meta, json_each(meta.value, '$.swaps') AS held
  WHERE meta.key = 'inbox'
    AND held.value ->> 'id' NOT IN (SELECT id FROM records WHERE type = 'swap');
  DELETE FROM meta WHERE key = 'inbox';`;
