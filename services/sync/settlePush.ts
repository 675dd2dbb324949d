import { recordKey } from "@/protocol/recordTypes";
import type { PushReply } from "@/protocol/sync";
import { joinVersions, NO_VERSION, type Version } from "@/protocol/versions";
import type { Database } from "@/types/storage";

import { markSent, parsePayload, type RecordCopy } from "../storage/recordRows";
import type { RecordEvent, Records } from "../storage/records";
import { rebase, takeServerCopies, toCopy } from "./incoming";
import type { UnsentRow } from "./outbox";
import { withdrawForPartialSetup } from "./switchOns";

/** Gives those of the listed [row, version] pairs whose row has been edited since. */
const EDITED_SINCE = `
  SELECT records.rowid AS row, value ->> 1 AS version FROM json_each(?)
  CROSS JOIN records ON records.rowid = value ->> 0 WHERE records.version <> value ->> 1`;

const SET_BASES =
  "UPDATE outbox SET base = value ->> 1 FROM json_each(?) WHERE record = value ->> 0";
// A refusal is of one version. A row that has been edited since gets another try.
const SET_REFUSALS = `
  UPDATE outbox SET refusal = value ->> 2
  FROM json_each(?) CROSS JOIN records ON records.rowid = value ->> 0 AND version = value ->> 1
  WHERE record = value ->> 0`;

/** A row that was edited while its push was in flight stays unsent, on top of what was sent. */
async function acknowledge(
  sql: Database,
  sent: UnsentRow[],
  bases: Map<number, Version>,
): Promise<void> {
  const listed = JSON.stringify(sent.map(({ row, version }) => [row, version]));
  const edited = await sql.query<{ row: number; version: Version }>(EDITED_SINCE, [listed]);
  for (const { row, version } of edited) bases.set(row, version);
  await markSent(
    sql,
    sent.map(({ row }) => row).filter((row) => !bases.has(row)),
  );
}

/** An edit with no base was made on top of the server's copy, if the phone has pulled past that. */
async function adoptBase(sql: Database, { row }: UnsentRow, remote: RecordCopy): Promise<void> {
  const [held] = await sql.query<UnsentRow>(
    "SELECT version, updated_at AS stamp, payload FROM records WHERE rowid = ?",
    [row],
  );
  if (!held) return;
  const version = joinVersions(remote.version, held.version);
  await rebase(
    sql,
    row,
    { ...remote, version, stamp: held.stamp, payload: parsePayload(held.payload) },
    remote,
  );
}

/** Writes a push's results into the file. The events name only the rows that got any further. */
export async function settlePush(
  sql: Database,
  records: Records,
  batch: readonly UnsentRow[],
  { results, conflicts = [], cursor }: Omit<PushReply, "now">,
): Promise<RecordEvent[]> {
  const remotes = new Map(conflicts.map((change) => [recordKey(change), toCopy(change)]));
  const sent: UnsentRow[] = [];
  const toMerge: RecordCopy[] = [];
  const bases = new Map<number, Version>();
  const refusals: [row: number, version: Version, message: string][] = [];
  const settled: UnsentRow[] = [];
  for (const [
    index,
    { status, current, message = "The server refused this change." },
  ] of results.entries()) {
    const change = batch[index];
    if (!change) break;
    const remote = current && remotes.get(recordKey(change));
    if (status === "rejected") refusals.push([change.row, change.version, message]);
    else if (current === undefined) sent.push(change);
    else if (current === NO_VERSION && change.base !== NO_VERSION)
      bases.set(change.row, NO_VERSION);
    else if (remote && change.base !== null) toMerge.push(remote);
    else if (remote && cursor !== undefined) await adoptBase(sql, change, remote);
    else continue;
    settled.push(change);
  }

  await acknowledge(sql, sent, bases);
  if (bases.size > 0) await sql.query(SET_BASES, [JSON.stringify([...bases])]);
  if (refusals.length > 0) await sql.query(SET_REFUSALS, [JSON.stringify(refusals)]);
  const merged = await takeServerCopies(sql, records, toMerge, "push");
  merged.push(...(await withdrawForPartialSetup(sql, records, { batch, sent })));
  const events: RecordEvent[] = [
    { cause: "acknowledged", records: settled },
    { cause: "pulled", records: merged },
  ];
  return events.filter((event) => event.records.length > 0);
}
