-- A code's name, token and end are the payload of its record, which the owner's phones pull. This
-- table finds a code by its token, and holds only the tokens that may still work.
CREATE TABLE codes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  token text COLLATE "C" NOT NULL UNIQUE,
  ends_at timestamptz,
  PRIMARY KEY (owner_id, id)
);

-- Each user's one token becomes their Main code, which may well be in other hands already.
INSERT INTO codes (owner_id, id, token) SELECT id, 'main', card_token FROM users;

UPDATE users SET counter = counter + 1;

INSERT INTO records (owner_id, type, id, updated_at, payload, seq)
SELECT id, 'code', 'main', stamp, json_build_object(
  'name', 'Main', 'createdAt', stamp, 'changedAt', stamp, 'revision', 0,
  'token', card_token, 'tokenCreatedAt', stamp, 'endsAt', NULL, 'ended', false
)::text, counter
FROM users, to_char(card_token_created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS stamp;

ALTER TABLE users DROP COLUMN card_token, DROP COLUMN card_token_created_at;
