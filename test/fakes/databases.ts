import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";

import { Database as Sqlite } from "node-sqlite3-wasm";

import type { Database, DatabaseFiles } from "@/types/storage";

function connectionTo(sqlite: Sqlite, close: () => void): Database {
  let isOpen = true;
  const live = () => {
    if (!isOpen) throw new Error("The database is closed.");
    return sqlite;
  };
  return {
    exec: async (script) => live().exec(script),
    query: async (statement, parameters) => live().all(statement, parameters) as never,
    async close() {
      live();
      isOpen = false;
      close();
    },
  };
}

/** Real SQLite in memory. As on a disk, what was committed outlives a connection. */
export function createMemoryDatabases() {
  const files = new Map<string, Sqlite>();
  return {
    files,
    list: async () => [...files.keys()],
    async open(name: string) {
      const sqlite = files.get(name) ?? new Sqlite();
      files.set(name, sqlite);
      if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
      return connectionTo(sqlite, () => undefined);
    },
    async remove(name: string) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}

/** Real SQLite files in a folder. This driver has a write-ahead log only if it holds its lock. */
export function createDiskDatabases(folder: string, { wal = false } = {}): DatabaseFiles {
  return {
    list: async () => readdirSync(folder),
    async open(name) {
      const sqlite = new Sqlite(join(folder, name));
      if (wal) sqlite.exec("PRAGMA locking_mode = EXCLUSIVE");
      return connectionTo(sqlite, () => sqlite.close());
    },
    async remove(name) {
      rmSync(join(folder, name), { force: true });
    },
  };
}
