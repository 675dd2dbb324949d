import fs from "node:fs";
import { dirname, join } from "node:path";

import { Database } from "node-sqlite3-wasm";

import type { Disk } from "./disk";
import type { Os } from "./permission";

/** iOS binds every number as a real. This driver can't be told to, so the statement converts them. */
function withRealNumbers(source: string, values: unknown[]) {
  let count = 0;
  return source.replace(/\?(\d*)/g, (mark, position) =>
    typeof values[(position || ++count) - 1] === "number" ? `(${mark} + 0.0)` : mark,
  );
}

/** The native half of expo-sqlite 57, over real SQLite files. */
export function createSqlite(os: Os, disk: Disk) {
  const connections = new Set<NativeDatabase>();

  class NativeDatabase {
    sqlite!: Database;

    constructor(readonly path: string) {}

    async initAsync() {
      this.sqlite = new Database(this.path);
      connections.add(this);
    }

    async execAsync(script: string) {
      this.sqlite.exec(script);
    }

    async prepareAsync(statement: NativeStatement, source: string) {
      statement.source = source;
    }

    async closeAsync() {
      connections.delete(this);
      this.sqlite.close();
    }
  }

  class NativeStatement {
    source = "";
    private rows: object[] = [];

    async runAsync({ sqlite }: NativeDatabase, parameters: object, blobs: object) {
      const values = Object.values({ ...parameters, ...blobs });
      const source = os === "ios" ? withRealNumbers(this.source, values) : this.source;
      this.rows = sqlite.all(source, values);
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }

    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    getAllAsync = async () => this.rows.slice(1).map((row) => Object.values(row));
    finalizeAsync = async () => undefined;
  }

  async function deleteDatabaseAsync(path: string) {
    const name = os === "ios" ? path : `'${path}'`;
    if ([...connections].some((connection) => connection.path === path)) {
      throw new Error(`Unable to delete database ${name} that is currently open.`);
    }
    if (!fs.existsSync(path)) throw new Error(`Database ${name} not found`);
    fs.rmSync(path);
  }

  return {
    closeAll: () => Promise.all([...connections].map((connection) => connection.closeAsync())),
    modules: {
      ExpoSQLite: {
        defaultDatabaseDirectory: join(disk.documents, "SQLite"),
        NativeDatabase,
        NativeStatement,
        deleteDatabaseAsync,
        ensureDatabasePathExistsAsync: async (path: string) =>
          void fs.mkdirSync(dirname(path), { recursive: true }),
      },
    },
  };
}
