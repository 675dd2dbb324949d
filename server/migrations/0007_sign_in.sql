-- Sessions that were ended from elsewhere. Their phones still hold the book, so if the account is
-- deleted they get a receipt too.
CREATE TABLE revoked_sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX revoked_sessions_by_user ON revoked_sessions (user_id);

UPDATE deletion_receipts SET expires_at = expires_at - interval '30 days' + interval '3650 days';

-- The attempt that used the code, which alone may enter it again.
ALTER TABLE sign_in_codes ADD COLUMN used_by uuid;

-- A passkey that is older than these columns has no created_at.
ALTER TABLE passkeys ADD COLUMN created_at timestamptz, ADD COLUMN last_used_at timestamptz;
