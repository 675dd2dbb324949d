-- The sessions that deleted their account, so that a phone whose reply was lost can still be told.
CREATE TABLE deletion_receipts (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
