import { join } from "node:path";

import { runner } from "node-pg-migrate";

import { CONNECT_TIMEOUT_MS } from "./database";

/** Brings the schema up to date, after any other process that is doing so. Names what it ran. */
export async function migrate(url: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    dir: join(__dirname, "../migrations"),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => {},
  }).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL could not be prepared: ${reason}`, { cause });
  });
  return migrations.map(({ name }) => name);
}
