-- An inbox's version rises with each change to the swaps that wait in it. It is not a column of
-- users, so that a sender never waits for the lock that the recipient's pushes hold.
CREATE TABLE inboxes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL
);

-- A row is now one sender's latest swap to one recipient.
ALTER TABLE swaps
  -- The inbox's version when this swap arrived, or when its snapshot last changed.
  ADD seq bigint,
  -- The sender's code that the snapshot was made from.
  ADD code_id text,
  -- The day of the scan where the sender stood, as YYYY-MM-DD.
  ADD met_date text,
  -- The hash of the recipient's token that the swap came through.
  ADD token_hash text,
  -- The id of each of this sender's swaps that was dismissed, with such a hash.
  ADD dismissals jsonb NOT NULL DEFAULT '{}',
  -- The swaps that this one replaced, newest first, so that a late retry of one does nothing.
  ADD earlier_ids uuid[] NOT NULL DEFAULT '{}';

WITH pairs AS (
  SELECT array_agg(id ORDER BY state = 'pending' DESC, created_at DESC) AS ids
  FROM swaps GROUP BY recipient_id, sender_id HAVING count(*) > 1
), latest AS (
  UPDATE swaps SET earlier_ids = ids[2:101] FROM pairs WHERE id = ids[1]
)
DELETE FROM swaps WHERE id IN (SELECT unnest(ids[2:]) FROM pairs);

UPDATE swaps SET code_id = 'main', seq = numbered.seq
FROM (
  SELECT id, row_number() OVER (PARTITION BY recipient_id ORDER BY created_at, id) AS seq
  FROM swaps WHERE state = 'pending'
) AS numbered
WHERE swaps.id = numbered.id;

INSERT INTO inboxes (user_id, version)
SELECT recipient_id, coalesce(max(seq), 0) FROM swaps GROUP BY recipient_id;

ALTER TABLE swaps ADD CHECK (state <> 'pending' OR num_nulls(seq, code_id) = 0);
DROP INDEX swaps_pending, swaps_by_recipient;
CREATE UNIQUE INDEX swaps_of_pair ON swaps (recipient_id, sender_id);
CREATE UNIQUE INDEX swaps_in_order ON swaps (recipient_id, seq) WHERE state = 'pending';
