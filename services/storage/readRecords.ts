import type { RecordType } from "@/protocol/changes";
import type { Database } from "@/types/storage";

import type { LocalRecord, RecordKey } from "./records";

export interface RecordState extends LocalRecord {
  isUnsent: boolean;
  /** The payload that the server may still be acting on. */
  onServer: unknown;
}

/** Every record of these types, which must be few. */
export async function readRecords(
  sql: Database,
  types: readonly RecordType[],
): Promise<RecordState[]> {
  const rows = await sql.query<
    RecordKey & { unsent: number; payload: string | null; onServer: string | null }
  >(
    `SELECT type, id, unsent, payload, iif(unsent, server_payload, payload) AS onServer
     FROM records WHERE type IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(types)],
  );
  return rows.map(({ type, id, unsent, payload, onServer }) => ({
    type,
    id,
    isUnsent: unsent === 1,
    payload: JSON.parse(payload ?? "null"),
    onServer: JSON.parse(onServer ?? "null"),
  }));
}
