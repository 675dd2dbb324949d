-- The times that restored backups missed. An account made in one was lost, not deleted.
CREATE TABLE restore_gaps (
  began_at timestamptz NOT NULL,
  ended_at timestamptz PRIMARY KEY
);
