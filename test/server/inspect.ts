import { setTimeout as sleep } from "node:timers/promises";

import type { Database } from "@/server/postgres/database";

export async function until(condition: () => Promise<unknown>) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 5000) throw new Error(`This never came true: ${condition}`);
    await sleep(10);
  }
}

/** Each row of each table, tables yet to be added included, as text. */
export async function everyRow({ query }: Database): Promise<Record<string, string[]>> {
  const tables = await query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rows: Record<string, string[]> = {};
  for (const { name } of tables) {
    const found = await query<{ row: string }>(`SELECT t::text AS row FROM ${name} t ORDER BY 1`);
    rows[name] = found.map(({ row }) => row);
  }
  return rows;
}

export async function tablesMentioning(database: Database, ...traces: string[]) {
  return Object.entries(await everyRow(database))
    .filter(([, rows]) => rows.some((row) => traces.some((trace) => row.includes(trace))))
    .map(([name]) => name);
}

/**
 * Holds a lock until `work` is done, to catch requests in the middle of their transactions.
 * `waiting(n)` resolves once n of them are stuck.
 */
export function whileHolding(
  database: Database,
  lock: string,
  work: (waiting: (count: number) => Promise<void>) => Promise<void>,
) {
  const stuck = () =>
    database.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  return database.transaction(async (query) => {
    await query(lock);
    await work((count) => until(async () => (await stuck()).length >= count));
  });
}
