import type { Database, DatabaseFiles } from "@/types/storage";
import { UserError } from "@/utils/errors";

import { StorageFailure } from "../errors";
import { MIGRATIONS } from "./migrations";
import { TaskQueue } from "./taskQueue";

// Without secure_delete, a deleted person's details would linger in the file's free pages, and
// without temp_store in temporary files.
// Large pages spare a download or an import most of its writes. An existing file keeps its own.
// The cache is 16 MB at most, which holds a full book's indexes. It is counted in pages, so it is set
// after their size.
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY`;

export async function inTransaction<T>(sql: Database, work: () => Promise<T>): Promise<T> {
  await sql.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it again.
    await sql.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export async function readMeta(sql: Database, key: string): Promise<string | null> {
  const [row] = await sql.query<{ value: string }>("SELECT value FROM meta WHERE key = ?", [key]);
  return row?.value ?? null;
}

export async function writeMeta(sql: Database, key: string, value: string): Promise<void> {
  await sql.query("INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)", [key, value]);
}

/** Empties the write-ahead log, which holds earlier copies of the pages that were changed. */
export function eraseLog(sql: Database): Promise<void> {
  // On a full disk this fails although the change is saved. The next launch tries again.
  return sql.exec("PRAGMA wal_checkpoint(TRUNCATE)").catch(() => undefined);
}

async function migrate(sql: Database): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UserError("A newer version of Evermet saved your book. Update the app to open it.");
  }
  await sql.exec(CONNECTION_SETTINGS);
  if (version === MIGRATIONS.length) return;
  const scripts = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  await inTransaction(sql, () => sql.exec(scripts.join("\n")));
}

/** One account's SQLite file: one connection, used by one task at a time. */
export class BookFile {
  private readonly queue = new TaskQueue();

  private constructor(private readonly sql: Database) {}

  /** A file that can't be opened is left exactly as it is. */
  static async open(files: DatabaseFiles, name: string): Promise<BookFile> {
    const sql = await files.open(name);
    try {
      await migrate(sql);
      await eraseLog(sql);
      return new BookFile(sql);
    } catch (error) {
      await sql.close();
      throw error;
    }
  }

  use<T>(task: (sql: Database) => Promise<T>): Promise<T> {
    return this.queue.run(() => task(this.sql)).catch(StorageFailure.raise);
  }

  get(key: string): Promise<string | null> {
    return this.use((sql) => readMeta(sql, key));
  }

  set(key: string, value: string): Promise<void> {
    return this.use((sql) => writeMeta(sql, key, value));
  }

  close(): Promise<void> {
    return this.use((sql) => sql.close());
  }
}
