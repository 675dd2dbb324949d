import type { PersonFields } from "@/protocol/person";
import { recordKey, type RecordType } from "@/protocol/recordTypes";
import type { Version } from "@/protocol/versions";
import type { Database, SqlValue } from "@/types/storage";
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

const HELD_ROWS = `
  SELECT records.rowid AS row, records.type, records.id, version, updated_at AS stamp,
    outbox.record IS NOT NULL AS isUnsent, iif(outbox.record IS NULL, version, base) AS base,
    records.rowid IN unconfirmed AS isUnconfirmed
  FROM json_each(?) CROSS JOIN records ON records.type = value ->> 0 AND records.id = value ->> 1
  LEFT JOIN outbox ON record = records.rowid`;

/** Those of `keys` that the file holds, by `recordKey`. */
export async function readHeldRows(
  sql: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, HeldRow>> {
  const listed = JSON.stringify(keys.map(({ type, id }) => [type, id]));
  const rows = await sql.query<HeldRow>(HELD_ROWS, [listed]);
  return new Map(rows.map((row) => [recordKey(row), row]));
}

/** Stores the copies in one statement. New records get rowids above all others. */
export async function putRows(sql: Database, copies: readonly RecordCopy[]): Promise<void> {
  if (copies.length === 0) return;
  const values: SqlValue[] = [];
  for (const { type, id, version, stamp, payload } of copies) {
    const name = type === "person" && payload ? fullName(payload as PersonFields) : null;
    values.push(
      type,
      id,
      version,
      stamp,
      payload ? JSON.stringify(payload) : null,
      name && sortKeyOf(name),
    );
  }
  await sql.query(
    `INSERT INTO records (type, id, version, updated_at, payload, sort_key)
     VALUES ${copies.map(() => "(?, ?, ?, ?, ?, ?)").join()}
     ON CONFLICT DO UPDATE SET version = excluded.version, updated_at = excluded.updated_at,
       payload = excluded.payload, sort_key = excluded.sort_key`,
    values,
  );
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
