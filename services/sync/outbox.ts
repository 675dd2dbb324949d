import { CARD_TYPES, type RecordType } from "@/protocol/recordTypes";
import type { Version } from "@/protocol/versions";
import type { SqlValue } from "@/types/storage";

import { IN_LISTED, type RecordKey } from "../storage/recordRows";
import type { Records } from "../storage/records";

export interface UnsentRow extends RecordKey {
  row: number;
  stamp: number;
  version: Version;
  /** Null for an edit made in 1.0.0, which kept no base. */
  base: Version | null;
  payload: string | null;
}

/** A change that the server refused. It stays on the phone, unsent. */
export interface FailedChange extends RecordKey {
  stamp: number;
  message: string;
}

interface OutboxCounts {
  unsent: number;
  failed: number;
  unconfirmed: number;
}

// A full book can refuse thousands at once, all for the same reason.
const MOST_FAILURES_LISTED = 10;

const COLUMNS = "record AS row, records.type, id, updated_at AS stamp, version, base, payload";
const WITH_RECORDS = "outbox CROSS JOIN records ON records.rowid = record";
const UNSENT_CARD = `
  SELECT ${COLUMNS}, refusal FROM records CROSS JOIN outbox ON record = records.rowid
  WHERE records.type ${IN_LISTED} ORDER BY records.type`;
const UNSENT_OF_TYPE = `
  SELECT ${COLUMNS} FROM ${WITH_RECORDS}
  WHERE outbox.type = ? AND refusal IS NULL AND record > ? AND (base IS NOT NULL OR ?)
    AND NOT EXISTS (SELECT 1 FROM outbox AS first WHERE first.record = outbox.awaits)
  ORDER BY record LIMIT ?`;
const FAILED = `
  SELECT records.type, id, updated_at AS stamp, refusal AS message FROM ${WITH_RECORDS}
  WHERE refusal IS NOT NULL LIMIT ${MOST_FAILURES_LISTED}`;
const COUNTS = `
  SELECT (SELECT count(*) FROM outbox) AS unsent, (SELECT count(*) FROM unconfirmed) AS unconfirmed,
    (SELECT count(*) FROM outbox WHERE refusal IS NOT NULL) AS failed`;

/** The changes that the server does not have yet. */
export class Outbox {
  constructor(private readonly records: Records) {}

  async counts(): Promise<OutboxCounts> {
    const [counts = { unsent: 0, failed: 0, unconfirmed: 0 }] =
      await this.query<OutboxCounts>(COUNTS);
    return counts;
  }

  firstFailed(): Promise<FailedChange[]> {
    return this.query(FAILED);
  }

  async forgetRefusals(): Promise<void> {
    await this.query("UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL");
  }

  /** In one read, so that a value is never parted from the switch that was written with it. Values come first. */
  unsentCard(): Promise<(UnsentRow & { refusal: string | null })[]> {
    return this.query(UNSENT_CARD, [JSON.stringify(CARD_TYPES)]);
  }

  /** A change with no base has to wait until the phone is up to date. */
  unsent(
    type: RecordType,
    page: { afterRow: number; limit: number; isUpToDate: boolean },
  ): Promise<UnsentRow[]> {
    return this.query(UNSENT_OF_TYPE, [type, page.afterRow, Number(page.isUpToDate), page.limit]);
  }

  private query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.records.file.use((sql) => sql.query(statement, parameters));
  }
}
