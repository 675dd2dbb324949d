import type { RecordType } from "@/protocol/changes";
import type { PersonFields } from "@/protocol/person";
import type { Database } from "@/types/storage";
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

// An unsent "on" may have reached the server with its reply lost, so it counts as the server's.
const WRITE = `
  INSERT INTO records (type, id, payload, sort_key, updated_at, unsent)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?, 1 FROM json_each(?) WHERE true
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

/** A record's type, id, payload and sort key, in the order that bulk statements read them. */
export function columnsOf({ type, id, payload }: LocalRecord): unknown[] {
  const isLivingPerson = type === "person" && payload !== null;
  return [type, id, payload, isLivingPerson ? sortKeyOf(fullName(payload as PersonFields)) : null];
}

/** The one way in for local edits: it stamps them, marks them unsent and tells the services. */
export class Records {
  private readonly observers: Observer[] = [];

  constructor(
    readonly file: BookFile,
    private readonly clock: Clock,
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
    onProgress?: (done: number, total: number) => void,
  ): Promise<void> {
    return this.file.use(async (sql) => {
      const records = await plan();
      if (records.length === 0) return;
      await inTransaction(sql, () =>
        inSlices(records, async (slice, done) => {
          await sql.query(WRITE, [this.clock.now(), JSON.stringify(slice.map(columnsOf))]);
          onProgress?.(done, records.length);
        }),
      );
      await this.announce({ cause: "written", records }, sql);
    });
  }
}
