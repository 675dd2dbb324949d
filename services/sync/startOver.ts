import type { SignedIn } from "@/protocol/auth";
import { recordTypesWhere, type RecordRules } from "@/protocol/recordTypes";
import { survivesStartOver, type StartOverReason } from "@/protocol/switches";
import type { Database } from "@/types/storage";

import { writeMeta } from "../storage/bookFile";
import { readRecords } from "../storage/readRecords";
import { dropRows, IN_LISTED, readHeldRows, type RecordKey } from "../storage/recordRows";
import type { Records } from "../storage/records";
import type { Cursor } from "./cursor";

/** Set while the changes that an earlier sign-in left wait for the user's word. */
export const HELD_KEY = "held";

const FORGET_FETCHED = "DELETE FROM meta WHERE key IN ('codeReplies', 'inboxVersion')";
const ROWS_OF_OTHER_TYPES = `SELECT rowid AS row, type, id FROM records WHERE type NOT ${IN_LISTED}`;
const DOUBT_SENT_ROWS = `
  INSERT OR IGNORE INTO unconfirmed SELECT rowid FROM records
  WHERE type ${IN_LISTED} AND rowid NOT IN (SELECT record FROM outbox)`;

/** Run when a download is complete: whatever the server has not shown by then, it lacks. */
export const OFFER_UNCONFIRMED = `
  INSERT OR IGNORE INTO outbox (record, type, base)
  SELECT record, type, '' FROM unconfirmed CROSS JOIN records ON records.rowid = record;
  DELETE FROM unconfirmed`;

function typesJson(...restores: RecordRules["restore"][]): string {
  return JSON.stringify(recordTypesWhere(({ restore }) => restores.includes(restore)));
}

/**
 * Pulls everything again, and offers the server whatever it turns out to lack. That mends a server
 * that has gone back to a backup, and sends nothing to one that has not.
 */
export async function startOver(
  records: Records,
  cursor: Cursor,
  reason: StartOverReason,
  alongside?: (sql: Database) => Promise<void>,
): Promise<void> {
  await cursor.move({ cursor: 0, deletedSince: 0 }, async (sql) => {
    const switches = await readRecords(
      sql,
      recordTypesWhere(({ restore }) => restore === "switchRule"),
    );
    const unsafe = switches.filter((record) => !survivesStartOver(record, reason));
    const dropped = [
      ...(await readHeldRows(sql, unsafe)).values(),
      ...(await sql.query<RecordKey & { row: number }>(ROWS_OF_OTHER_TYPES, [
        typesJson("offerAgain", "keepUnoffered", "switchRule"),
      ])),
    ];
    await dropRows(
      sql,
      dropped.map(({ row }) => row),
    );
    await sql.query(DOUBT_SENT_ROWS, [typesJson("offerAgain", "switchRule")]);
    await sql.exec(FORGET_FETCHED);
    await records.renewWriter(sql);
    await alongside?.(sql);
    return [
      {
        cause: "startedOver",
        records: dropped.map(({ type, id }) => ({ type, id, payload: null })),
      },
    ];
  });
}

/** Readies a file for this sign-in. One that an earlier sign-in left starts over. */
export async function takeUpFile(
  records: Records,
  cursor: Cursor,
  { signInId, restoreGaps = [] }: SignedIn & { signInId: string },
): Promise<void> {
  const { file } = records;
  const earlierId = await file.get("signIn");
  if (earlierId === signInId) return;
  const restores = JSON.stringify(restoreGaps);
  async function noteSignIn(sql: Database): Promise<[]> {
    await writeMeta(sql, "restores", restores);
    await writeMeta(sql, "signIn", signInId);
    return [];
  }
  if (!earlierId) return cursor.move({ deletedSince: Number.MAX_SAFE_INTEGER }, noteSignIn);

  const wasRestored = restores !== ((await file.get("restores")) ?? "[]");
  await startOver(records, cursor, wasRestored ? "declaredRestore" : "signIn", async (sql) => {
    await noteSignIn(sql);
    await writeMeta(sql, HELD_KEY, "true");
  });
}
