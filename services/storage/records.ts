import type { RecordType } from "@/protocol/changes";
import type { PersonFields } from "@/protocol/person";
import type { Database, SqlValue } from "@/types/storage";
import type { Clock } from "@/types/system";
import { fullName } from "@/utils/people/fields";
import { inSlices } from "@/utils/slices";
import { sortKeyOf } from "@/utils/text/alphabet";

import { inTransaction, type BookFile } from "./bookFile";

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface LocalRecord extends RecordKey {
  /** Null once deleted. */
  payload: unknown;
}

/** Why records changed. "acknowledged" means that only their unsent marks did. */
export type RecordEvent =
  | { cause: "written" | "pulled"; records: LocalRecord[] }
  | { cause: "acknowledged"; records: RecordKey[] };

/** Called inside the database's queue, so that what it keeps in memory never lags the file. */
type Observer = (event: RecordEvent, sql: Database) => void | Promise<void>;

export interface WriteOptions {
  onProgress?: (done: number, total: number) => void;
  /** When the user acted, by `Records.clock`, for a write that the app makes later on their behalf. */
  madeAt?: number;
  /** Records of other types, planned after the rest and saved with them. */
  withRecords?: () => LocalRecord[];
  /** More work for the same transaction. What it returns is called once that has committed. */
  alongside?: (sql: Database) => Promise<void | (() => void)>;
}

interface Insertion<Stored> {
  unsent: boolean;
  stampOf: (record: Stored) => number;
  onConflict: string;
}

// An unsent "on" may have reached the server with its reply lost, so it counts as the server's.
const OVERWRITE = `
  ON CONFLICT DO UPDATE SET
    server_payload = CASE
      WHEN type NOT IN ('card', 'share') THEN NULL
      WHEN unsent AND payload ->> 'on' IS NOT 1 THEN server_payload
      ELSE payload END,
    payload = excluded.payload,
    sort_key = excluded.sort_key,
    updated_at = max(excluded.updated_at, updated_at + 1),
    unsent = 1`;

export function isCardRecord({ type }: RecordKey): boolean {
  return type === "card" || type === "share";
}

/** Inserts records in one statement, which `onConflict` finishes. */
export async function insertRecords<Stored extends LocalRecord, Row>(
  sql: Database,
  records: readonly Stored[],
  { unsent, stampOf, onConflict }: Insertion<Stored>,
): Promise<Row[]> {
  if (records.length === 0) return [];
  const values: SqlValue[] = [];
  for (const record of records) {
    const { type, id, payload } = record;
    const name = type === "person" && payload ? fullName(payload as PersonFields) : null;
    values.push(
      type,
      id,
      payload ? JSON.stringify(payload) : null,
      name && sortKeyOf(name),
      stampOf(record),
    );
  }
  const rows = records.map(() => `(?, ?, ?, ?, ?, ${unsent})`).join();
  return sql.query(
    `INSERT INTO records (type, id, payload, sort_key, updated_at, unsent) VALUES ${rows} ${onConflict}`,
    values,
  );
}

/** The one way in for local edits: it stamps them, marks them unsent and tells the services. */
export class Records {
  private readonly observers: Observer[] = [];

  constructor(
    readonly file: BookFile,
    readonly clock: Pick<Clock, "now">,
  ) {}

  observe(observer: Observer): void {
    this.observers.push(observer);
  }

  async announce(event: RecordEvent, sql: Database): Promise<void> {
    for (const observer of this.observers) await observer(event, sql);
  }

  /**
   * Saves all of the planned records or none. `plan` runs inside the queue, so nothing changes
   * between what it reads and what it writes.
   */
  write(
    plan: () => LocalRecord[] | Promise<LocalRecord[]>,
    { onProgress, madeAt = Infinity, withRecords, alongside }: WriteOptions = {},
  ): Promise<void> {
    return this.file.use(async (sql) => {
      const records = (await plan()).concat(withRecords?.() ?? []);
      if (records.length === 0 && !alongside) return;
      const stamp = Math.min(madeAt, this.clock.now());
      const onCommit = await inTransaction(sql, async () => {
        await inSlices(records, async (slice, done) => {
          await insertRecords(sql, slice, {
            unsent: true,
            stampOf: () => stamp,
            onConflict: OVERWRITE,
          });
          onProgress?.(done, records.length);
        });
        return alongside?.(sql);
      });
      onCommit?.();
      await this.announce({ cause: "written", records }, sql);
    });
  }
}
