import { jsonBytes } from "@/protocol/limits";
import type { PersonFields } from "@/protocol/person";
import { recordKey, type RecordType } from "@/protocol/recordTypes";
import type { Version } from "@/protocol/versions";
import type { Database } from "@/types/storage";
import { fullName } from "@/utils/people/fields";
import { sortKeyOf } from "@/utils/text/alphabet";

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface LocalRecord extends RecordKey {
  /** Null once deleted. */
  payload: unknown;
}

/** One version of a record. */
export interface RecordCopy extends LocalRecord {
  version: Version;
  /** When the user last changed it, by the server's clock. */
  stamp: number;
}

/** What the file holds of a record, but for its payload. */
export interface HeldRow extends Omit<RecordCopy, "payload"> {
  row: number;
  isUnsent: number;
  /** The server's version, as far as this phone knows. */
  base: Version | null;
  isUnconfirmed: number;
}

export function isDeletedPerson({ type, payload }: LocalRecord): boolean {
  return type === "person" && payload === null;
}

/** Follows `record` or `rowid` in a statement that takes a JSON array of rowids. */
export const IN_LISTED = "IN (SELECT value FROM json_each(?))";

/**
 * The items of a parameter that `jsonBytes` made. Drivers convert each string that they bind, but
 * only copy bytes. Without the cast, SQLite would read them as JSONB.
 */
export const EACH_IN_BYTES = "json_each(CAST(? AS TEXT))";

const HELD_ROWS = `
  SELECT records.rowid AS row, records.type, records.id, version, updated_at AS stamp,
    outbox.record IS NOT NULL AS isUnsent, iif(outbox.record IS NULL, version, base) AS base,
    records.rowid IN unconfirmed AS isUnconfirmed
  FROM ${EACH_IN_BYTES} CROSS JOIN records ON records.type = value ->> 0 AND records.id = value ->> 1
  LEFT JOIN outbox ON record = records.rowid`;

// Takes payloads, each under a key that lists its other columns, so that no payload is parsed twice.
// Without a WHERE, SQLite would take the ON for a join's.
const PUT_ROWS = `
  INSERT INTO records (type, id, version, updated_at, sort_key, payload)
  SELECT key ->> 0, key ->> 1, key ->> 2, key ->> 3, key ->> 4, nullif(json_quote(value), 'null')
  FROM ${EACH_IN_BYTES} WHERE true
  ON CONFLICT DO UPDATE SET version = excluded.version, updated_at = excluded.updated_at,
    payload = excluded.payload, sort_key = excluded.sort_key`;

/** Those of `keys` that the file holds, by `recordKey`. */
export async function readHeldRows(
  sql: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, HeldRow>> {
  const listed = jsonBytes(keys.map(({ type, id }) => [type, id]));
  const rows = await sql.query<HeldRow>(HELD_ROWS, [listed]);
  return new Map(rows.map((row) => [recordKey(row), row]));
}

/** Stores the copies in one statement. New records get rowids above all others. */
export async function putRows(sql: Database, copies: readonly RecordCopy[]): Promise<void> {
  if (copies.length === 0) return;
  const rows = copies.map(({ type, id, version, stamp, payload }, index) => {
    const name = type === "person" && payload ? fullName(payload as PersonFields) : null;
    // The index keeps two copies of one record apart, so that the last one wins.
    const key = JSON.stringify([type, id, version, stamp, name && sortKeyOf(name), index]);
    return [key, payload ?? null];
  });
  await sql.query(PUT_ROWS, [jsonBytes(Object.fromEntries(rows))]);
}

/**
 * For details that have moved from one unsent record to another. If `from` went first, they would
 * be on this phone alone, and lost with it or with a Discard.
 */
export async function sendInOrder(
  sql: Database,
  { from, to }: Record<"from" | "to", RecordKey>,
): Promise<void> {
  const rowOf = "(SELECT rowid FROM records WHERE type = ? AND id = ?)";
  await sql.query(`UPDATE outbox SET awaits = ${rowOf} WHERE record = ${rowOf}`, [
    to.type,
    to.id,
    from.type,
    from.id,
  ]);
}

/** The server holds these rows as they are here. */
export async function markSent(sql: Database, rows: readonly number[]): Promise<void> {
  if (rows.length === 0) return;
  for (const table of ["outbox", "ancestors", "unconfirmed"]) {
    await sql.query(`DELETE FROM ${table} WHERE record ${IN_LISTED}`, [JSON.stringify(rows)]);
  }
}

/** Forgets rows altogether, which is no deletion: a pull can bring them again. */
export async function dropRows(sql: Database, rows: readonly number[]): Promise<void> {
  await markSent(sql, rows);
  await sql.query(`DELETE FROM records WHERE rowid ${IN_LISTED}`, [JSON.stringify(rows)]);
}

export function parsePayload(json: string | null): unknown {
  return JSON.parse(json ?? "null");
}
