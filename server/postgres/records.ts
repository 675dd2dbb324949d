import type { Change } from "@/protocol/changes";

import type { HeldRecord, PushPlan } from "../rules/push";
import type { RecordStore } from "../store/records";
import type { Database, Query } from "./database";
import { pullPage, readChanges } from "./pull";
import { pendingSwapIds, settleSwaps } from "./swaps";
import { lockUser } from "./users";

const HELD = `
  SELECT type, id, updated_at AS "updatedAt", version, octet_length(payload) AS "payloadBytes"
  FROM records WHERE owner_id = $1`;

// LIMIT keeps this one key lookup a person: as a join it could be planned to read the whole book.
const READ_HELD = `
  SELECT held.* FROM unnest($2::text[]) AS pushed (id),
    LATERAL (${HELD} AND type = 'person' AND id = pushed.id LIMIT 1) AS held
  UNION ALL ${HELD} AND type <> 'person' AND $3`;

// JSON has no line break of its own, so payloads go as lines, which nobody has to escape or parse.
const WRITE = `
  WITH owner AS (UPDATE users SET counter = $3, living_people = $4, book_bytes = $5 WHERE id = $1)
  INSERT INTO records (owner_id, type, id, updated_at, version, payload, seq)
  SELECT $1, type, id, updated_at, version, payload, $2 + place
  FROM unnest($6::text[], $7::text[], $8::text[], $9::text[], string_to_array($10, E'\\n', 'null'))
    WITH ORDINALITY AS pushed (type, id, updated_at, version, payload, place)
  ON CONFLICT (owner_id, type, id) DO UPDATE SET
    updated_at = excluded.updated_at, version = excluded.version, payload = excluded.payload,
    seq = excluded.seq`;

function readHeld(query: Query, userId: string, changes: Change[]): Promise<HeldRecord[]> {
  const personIds = changes.filter(({ type }) => type === "person").map(({ id }) => id);
  return query<HeldRecord>(READ_HELD, [userId, personIds, personIds.length < changes.length]);
}

async function writePlanned(query: Query, userId: string, plan: PushPlan): Promise<void> {
  const { writes, counterBefore, livingPeople, bookBytes } = plan;
  if (writes.length === 0) return;
  await query(WRITE, [
    userId,
    counterBefore,
    counterBefore + writes.length,
    livingPeople,
    bookBytes,
    writes.map(({ type }) => type),
    writes.map(({ id }) => id),
    writes.map(({ updatedAt }) => updatedAt),
    writes.map(({ version }) => version),
    writes.map(({ payloadJson }) => payloadJson ?? "null").join("\n"),
  ]);
}

export function recordStore(database: Database): RecordStore {
  return {
    push: (userId, changes, plan) =>
      database.transaction(async (query) => {
        const swapIds = changes.filter(({ type }) => type === "swap").map(({ id }) => id);
        const planned = plan({
          ...(await lockUser(query, userId)),
          held: await readHeld(query, userId, changes),
          pendingSwapIds: await pendingSwapIds(query, userId, swapIds),
        });
        await writePlanned(query, userId, planned);
        await settleSwaps(query, userId, planned);
        return planned;
      }),
    pull: (userId, pullQuery) => pullPage(database.query, userId, pullQuery),
    read: (userId, keys, bytes) => readChanges(database.query, userId, keys, bytes),
    async startEpoch(userId: string, epoch: number): Promise<void> {
      await database.query("UPDATE users SET epoch = $2 WHERE id = $1", [userId, epoch]);
    },
  };
}
