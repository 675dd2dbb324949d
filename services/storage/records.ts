import { recordKey } from "@/protocol/recordTypes";
import { latestTrueStamp, markCombined, nextVersion, NO_VERSION } from "@/protocol/versions";
import type { ServiceDevice } from "@/types/device";
import type { Database } from "@/types/storage";
import { inSlices } from "@/utils/slices";

import { eraseLog, inTransaction, writeMeta, type BookFile } from "./bookFile";
import {
  IN_LISTED,
  isDeletedPerson,
  putRows,
  readHeldRows,
  sendInOrder,
  type HeldRow,
  type LocalRecord,
  type RecordKey,
} from "./recordRows";
import { ServerClock } from "./serverClock";

export type { LocalRecord, RecordKey };

/** Why records changed. "acknowledged" means that only their unsent marks did. */
export type RecordEvent =
  | { cause: "written" | "pulled" | "startedOver"; records: LocalRecord[] }
  | { cause: "acknowledged"; records: RecordKey[] };

/** Called inside the database's queue, so that what it keeps in memory never lags the file. */
type Observer = (event: RecordEvent, sql: Database) => void | Promise<void>;

export interface Edit extends LocalRecord {
  /** One of the two writes of a Combine, which a conflict with a deletion treats apart. */
  isCombine?: boolean;
}

export interface WriteOptions {
  onProgress?: (done: number, total: number) => void;
  /** When the user acted, by `Records.clock`, for a write that the app makes later on their behalf. */
  madeAt?: number;
  /** Records of other types, planned after the rest and saved with them. */
  withRecords?: () => LocalRecord[];
  /** More work for the same transaction. What it returns is called once that has committed. */
  alongside?: (sql: Database) => Promise<void | (() => void)>;
}

const WRITER_LENGTH = 8;

const KEEP_AS_ANCESTORS = `
  INSERT OR IGNORE INTO ancestors
  SELECT rowid, version, updated_at, payload FROM records WHERE rowid ${IN_LISTED}`;
const INTO_OUTBOX =
  "INSERT INTO outbox (record, type, phone_at, earliest_at, base) SELECT rowid, type, ?1";
// An edit is no earlier than the one before it, whatever the clock said since.
const MARK_HELD = `${INTO_OUTBOX}, max(?2, updated_at), version FROM records WHERE rowid ${IN_LISTED}
  ON CONFLICT DO UPDATE SET phone_at = ?1, earliest_at = max(?2, earliest_at), refusal = NULL, awaits = NULL`;
const MARK_NEW = `${INTO_OUTBOX}, ?2, '' FROM records ORDER BY rowid DESC LIMIT ?`;

// If the phone's clock is still as wrong as it was at the edit, today's offset gives the true time.
const CORRECT_STAMPS = `
  UPDATE records SET updated_at = iif(is_possible, by_offset, min(earliest_at, ?3))
  FROM (
    SELECT record, earliest_at, phone_at + ?2 AS by_offset,
      phone_at + ?2 BETWEEN earliest_at AND ?1 AS is_possible
    FROM outbox
  )
  WHERE records.rowid = record
    AND (updated_at > ?1 OR is_possible AND abs(by_offset - updated_at) > ?1 - ?3)`;

/** A write that the user did not just make is no later than their last act. */
function stampOver(held: HeldRow | undefined, now: number, madeAt: number | undefined): number {
  const before = held && held.stamp <= latestTrueStamp(now) ? held.stamp : 0;
  return madeAt === undefined ? Math.max(now, before + 1) : Math.max(Math.min(madeAt, now), before);
}

/** The one way in for local edits: it stamps them, marks them unsent and tells the services. */
export class Records {
  private readonly observers: Observer[] = [];
  /** Some unsent stamp may be wrong, and `correctStamps` has yet to look. */
  hasDoubtfulStamps = true;

  private constructor(
    readonly file: BookFile,
    readonly clock: ServerClock,
    readonly newId: () => string,
    /** This file's name in the versions that it writes. */
    public writer: string,
  ) {}

  static async open(
    file: BookFile,
    { clock, newId }: Pick<ServiceDevice, "clock" | "newId">,
  ): Promise<Records> {
    const writer = await file.get("writer");
    const records = new Records(file, await ServerClock.open(file, clock), newId, writer ?? "");
    if (!writer) await file.use((sql) => records.renewWriter(sql));
    return records;
  }

  /** For a file that drops versions or may be a copy, lest two different edits get one version. */
  renewWriter(sql: Database): Promise<void> {
    this.writer = this.newId().slice(-WRITER_LENGTH);
    return writeMeta(sql, "writer", this.writer);
  }

  observe(observer: Observer): void {
    this.observers.push(observer);
  }

  /** Call it once the change has committed. */
  async announce(event: RecordEvent, sql: Database): Promise<void> {
    // One that fails must not keep the others from hearing of it.
    const failures: unknown[] = [];
    for (const observer of this.observers)
      await observer(event, sql)?.catch((error) => failures.push(error));
    if (event.cause !== "acknowledged" && event.records.some(isDeletedPerson)) await eraseLog(sql);
    if (failures.length > 0) throw failures[0];
  }

  /**
   * Saves all of the planned records or none. `plan` runs inside the queue, so nothing changes
   * between what it reads and what it writes.
   */
  write(
    plan: () => Edit[] | Promise<Edit[]>,
    { onProgress, madeAt, withRecords, alongside }: WriteOptions = {},
  ): Promise<void> {
    return this.file.use(async (sql) => {
      const records = (await plan()).concat(withRecords?.() ?? []);
      if (records.length === 0 && !alongside) return;
      const onCommit = await inTransaction(sql, async () => {
        await inSlices(records, async (slice, done) => {
          await this.saveEdits(sql, slice, madeAt);
          onProgress?.(done, records.length);
        });
        return alongside?.(sql);
      });
      onCommit?.();
      await this.announce({ cause: "written", records }, sql);
    });
  }

  /** The statements of `write`, for a caller that is inside a transaction already. */
  async saveEdits(sql: Database, edits: readonly Edit[], madeAt?: number): Promise<void> {
    const held = await readHeldRows(sql, edits);
    const rowsOf = (listed: readonly LocalRecord[]): string =>
      JSON.stringify(listed.flatMap((edit) => held.get(recordKey(edit))?.row ?? []));
    const now = this.clock.now();
    const isDoubtful = madeAt === undefined && !this.clock.isSure();
    this.hasDoubtfulStamps ||= isDoubtful;
    const times = [isDoubtful ? this.clock.phone.now() : null, this.clock.earliest()];
    if (held.size > 0) {
      await sql.query(KEEP_AS_ANCESTORS, [rowsOf(edits)]);
      // A deletion is never merged, so it needs no base, and the person must leave the disk.
      await sql.query(`DELETE FROM ancestors WHERE record ${IN_LISTED}`, [
        rowsOf(edits.filter(isDeletedPerson)),
      ]);
      await sql.query(MARK_HELD, [...times, rowsOf(edits)]);
    }
    const firstVersion = nextVersion(NO_VERSION, this.writer);
    const newKeys = new Set<string>();
    const copies = edits.map(({ type, id, payload, isCombine }) => {
      const key = recordKey({ type, id });
      const before = held.get(key);
      if (!before) newKeys.add(key);
      const next = before ? nextVersion(before.version, this.writer) : firstVersion;
      const version = isCombine ? markCombined(next, this.writer) : next;
      return { type, id, payload, version, stamp: stampOver(before, now, madeAt) };
    });
    await putRows(sql, copies);
    if (newKeys.size > 0) await sql.query(MARK_NEW, [...times, newKeys.size]);
    const from = edits.find(({ isCombine, payload }) => isCombine && !payload);
    const to = from && edits.find(({ isCombine, payload }) => isCombine && payload);
    if (from && to) await sendInOrder(sql, { from, to });
  }

  /** Checks the stamps that were taken from the phone's clock, once the server's has been heard. */
  async correctStamps(sql: Database): Promise<void> {
    if (!this.hasDoubtfulStamps || !this.clock.isSure()) return;
    const now = this.clock.now();
    await sql.query(CORRECT_STAMPS, [latestTrueStamp(now), now - this.clock.phone.now(), now]);
    await sql.query("UPDATE outbox SET phone_at = NULL WHERE phone_at IS NOT NULL");
    this.hasDoubtfulStamps = false;
  }
}
