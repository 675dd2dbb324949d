import type { RecordType } from "@/protocol/recordTypes";
import { mostRevealing } from "@/protocol/switches";
import type { Database } from "@/types/storage";

import { IN_LISTED, parsePayload, type LocalRecord, type RecordKey } from "./recordRows";

export interface RecordState extends LocalRecord {
  isUnsent: boolean;
  /** The payload that the server may still be acting on. */
  onServer: unknown;
}

interface Row extends RecordKey {
  isUnsent: number;
  payload: string | null;
  /** A JSON array of payloads, the base's first. */
  earlier: string;
}

const RECORDS_OF_TYPES = `
  SELECT records.type, id, payload, outbox.record IS NOT NULL AS isUnsent, (
    SELECT json_group_array(json(payload)) FROM (
      SELECT (SELECT payload FROM ancestors WHERE record = outbox.record AND version = coalesce(base, version)) AS payload
      UNION ALL SELECT payload FROM ancestors WHERE record = outbox.record
    )
  ) AS earlier
  FROM records LEFT JOIN outbox ON record = records.rowid WHERE records.type ${IN_LISTED}`;

/** Every record of these types, which must be few. */
export async function readRecords(
  sql: Database,
  types: readonly RecordType[],
): Promise<RecordState[]> {
  const rows = await sql.query<Row>(RECORDS_OF_TYPES, [JSON.stringify(types)]);
  return rows.map(({ isUnsent, payload, earlier, ...rest }) => ({
    ...rest,
    isUnsent: isUnsent === 1,
    payload: parsePayload(payload),
    onServer: isUnsent ? mostRevealing(JSON.parse(earlier)) : parsePayload(payload),
  }));
}
