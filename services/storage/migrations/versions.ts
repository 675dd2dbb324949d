/** Gives each record a version, and moves the unsent marks to a table of their own. */
export const VERSIONS = `
  -- In these three, "record" is a rowid of records.
  CREATE TABLE outbox (
    record INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    base TEXT,                              -- the server's version; NULL for an edit made in 1.0.0
    phone_at INTEGER,                       -- the phone's clock at the edit, while the stamp rests on it
    earliest_at INTEGER NOT NULL DEFAULT 0, -- the earliest that it can have been, by the server's
    awaits INTEGER,                         -- a record that must be sent before this one
    refusal TEXT
  );
  CREATE INDEX outbox_waiting ON outbox (type) WHERE refusal IS NULL;
  CREATE INDEX outbox_refused ON outbox (record) WHERE refusal IS NOT NULL;
  -- The versions that an unsent record grew out of. One of them is the base of its next merge.
  CREATE TABLE ancestors (
    record INTEGER NOT NULL,
    version TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    payload TEXT,
    PRIMARY KEY (record, version)
  );
  -- After a start-over, the records that the server has yet to show that it holds.
  CREATE TABLE unconfirmed (record INTEGER PRIMARY KEY);

  INSERT INTO outbox (record, type, phone_at) SELECT rowid, type, updated_at FROM records WHERE unsent;
  INSERT INTO ancestors SELECT rowid, 'unknown:1', 0, server_payload FROM records
  WHERE unsent AND server_payload IS NOT NULL;
  ALTER TABLE records RENAME COLUMN server_payload TO version;
  UPDATE records SET version = iif(unsent, hex(randomblob(4)) || ':1', '0:' || max(updated_at, 0));
  DROP INDEX records_unsent;
  ALTER TABLE records DROP COLUMN unsent;`;
