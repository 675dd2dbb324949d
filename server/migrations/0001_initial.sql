CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- The one live token. Overwriting it is what revokes the one before.
  card_token text NOT NULL UNIQUE,
  card_token_created_at timestamptz NOT NULL,
  -- The highest seq among the user's records. Raised only under this row's lock.
  counter bigint NOT NULL DEFAULT 0,
  living_people integer NOT NULL DEFAULT 0
);

CREATE TABLE records (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text COLLATE "C" NOT NULL CHECK (type IN ('person', 'card', 'share')),
  id text COLLATE "C" NOT NULL,
  -- The phone's own stamp, in fixed-width ISO 8601, which sorts as text.
  updated_at text COLLATE "C" NOT NULL,
  -- JSON, kept as text so that a pull hands it on unparsed. Null marks a deleted record.
  payload text,
  seq bigint NOT NULL,
  PRIMARY KEY (owner_id, type, id)
);
-- Both are partial so that each query has one best index. The planner takes a book that it has no
-- statistics for to be tiny, and would otherwise read all of it to find one record.
CREATE INDEX records_in_order ON records (owner_id, seq) WHERE seq > 0;
CREATE INDEX records_of_card ON records (owner_id) WHERE type <> 'person';

-- A swap's row outlives its snapshot, so that a late retry of its id does nothing.
CREATE TABLE swaps (
  id uuid PRIMARY KEY,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('pending', 'accepted', 'dismissed', 'withdrawn')),
  snapshot jsonb,
  created_at timestamptz NOT NULL,
  CHECK ((state = 'pending') = (snapshot IS NOT NULL))
);
CREATE UNIQUE INDEX swaps_pending ON swaps (recipient_id, sender_id) WHERE state = 'pending';
CREATE INDEX swaps_by_sender ON swaps (sender_id);
CREATE INDEX swaps_by_recipient ON swaps (recipient_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  mailed_at timestamptz[] NOT NULL,
  code_hash text,
  expires_at timestamptz,
  tries_left integer,
  CHECK (num_nulls(code_hash, expires_at, tries_left) IN (0, 3))
);

CREATE TABLE passkeys (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL
);
CREATE INDEX passkeys_by_user ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- Who may register with it. Null for a sign-in.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
