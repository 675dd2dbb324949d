import { swapSchema, type InboxPage, type Swap } from "@/protocol/swaps";
import type { Database } from "@/types/storage";

/** How many swaps wait, and when the last of them came. */
export interface InboxTotals {
  count: number;
  newestAt: string;
}

// A swap replaces its sender's last. One that was answered while its page travelled stays out.
const INSERT_UNANSWERED = `
  INSERT OR REPLACE INTO swaps (id, sender_id, created_at, swap, seq)
  SELECT value ->> '$.swap.id', value ->> '$.swap.cardSnapshot.ownerId',
    value ->> '$.swap.createdAt', value -> 'swap', value ->> 'seq'
  FROM json_each(?)
  WHERE NOT EXISTS (SELECT 1 FROM records WHERE type = 'swap' AND id = value ->> '$.swap.id')
  RETURNING id`;

const DELETE_OUTSIDE_RUNS = `
  DELETE FROM swaps WHERE rowid NOT IN (
    SELECT swaps.rowid FROM json_each(?) CROSS JOIN swaps ON seq BETWEEN value ->> 0 AND value ->> 1
  )`;

const IN_LIST = "IN (SELECT value FROM json_each(?))";

async function queryIds(sql: Database, statement: string, list: unknown[]): Promise<Set<string>> {
  const rows = await sql.query<{ id: string }>(statement, [JSON.stringify(list)]);
  return new Set(rows.map(({ id }) => id));
}

/** Gives the swaps that are new to this phone. */
export async function savePage(sql: Database, { changed, waiting }: InboxPage): Promise<Swap[]> {
  const readable = changed.flatMap(({ seq, swap }) => {
    const { data } = swapSchema.safeParse(swap);
    return data ? [{ seq, swap: data }] : [];
  });
  const swaps = readable.map(({ swap }) => swap);
  const ids = swaps.map(({ id }) => id);
  const held = await queryIds(sql, `SELECT id FROM swaps WHERE id ${IN_LIST}`, ids);
  const saved = await queryIds(sql, INSERT_UNANSWERED, readable);
  if (waiting) await sql.query(DELETE_OUTSIDE_RUNS, [JSON.stringify(waiting)]);
  return swaps.filter(({ id }) => saved.has(id) && !held.has(id));
}

export async function deleteSwaps(sql: Database, ids: readonly string[]): Promise<void> {
  await sql.query(`DELETE FROM swaps WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Oldest first. */
export async function readSwaps(
  sql: Database,
  after: Swap | undefined,
  limit: number,
): Promise<Swap[]> {
  const rows = await sql.query<{ swap: string }>(
    "SELECT swap FROM swaps WHERE (created_at, id) > (?, ?) ORDER BY created_at, id LIMIT ?",
    [after?.createdAt ?? "", after?.id ?? "", limit],
  );
  return rows.map(({ swap }) => swapSchema.parse(JSON.parse(swap)));
}

export async function readSwapIds(sql: Database, newestAt: string): Promise<string[]> {
  const rows = await sql.query<{ id: string }>("SELECT id FROM swaps WHERE created_at <= ?", [
    newestAt,
  ]);
  return rows.map(({ id }) => id);
}

export async function readTotals(sql: Database): Promise<InboxTotals> {
  const [totals] = await sql.query<{ count: number; newestAt: string | null }>(
    "SELECT (SELECT count(*) FROM swaps) AS count, (SELECT max(created_at) FROM swaps) AS newestAt",
  );
  return { count: totals?.count ?? 0, newestAt: totals?.newestAt ?? "" };
}

export async function hasSwapFrom(sql: Database, senderId: string): Promise<boolean> {
  return (await sql.query("SELECT id FROM swaps WHERE sender_id = ?", [senderId])).length > 0;
}
