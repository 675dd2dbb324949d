import type { PulledChange } from "@/protocol/changes";
import { recordKey, type RecordType } from "@/protocol/recordTypes";
import { includesVersion, joinVersions, nextVersion, versionOf } from "@/protocol/versions";
import type { Database } from "@/types/storage";
import { Turn } from "@/utils/slices";

import {
  isDeletedPerson,
  markSent,
  parsePayload,
  putRows,
  readHeldRows,
  sendInOrder,
  type HeldRow,
  type LocalRecord,
  type RecordCopy,
} from "../storage/recordRows";
import type { Records } from "../storage/records";
import { resolveConflict } from "./reconcile";
import { withdrawForLostValue, withdrawForRepeatedSetup } from "./switchOns";

interface PayloadRow {
  version: string;
  payload: string | null;
}

const LOCAL_THEN_ANCESTORS = `
  SELECT version, payload FROM records WHERE rowid = ?1
  UNION ALL SELECT version, payload FROM ancestors WHERE record = ?1`;
const SET_BASE = `
  INSERT INTO outbox (record, type, base) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET base = excluded.base`;

/** A record of an unknown type is stored like any other, for the release that will know it. */
export function toCopy(change: PulledChange): RecordCopy {
  const { type, id, payload = null, updatedAt } = change;
  return {
    type: type as RecordType,
    id,
    payload,
    version: versionOf(change),
    stamp: Date.parse(updatedAt),
  };
}

/** Stores `local` as an unsent change on top of the server's version. */
export async function rebase(
  sql: Database,
  row: number,
  local: RecordCopy,
  remote: RecordCopy,
): Promise<void> {
  await putRows(sql, [local]);
  await sql.query("DELETE FROM unconfirmed WHERE record = ?", [row]);
  await sql.query(SET_BASE, [row, local.type, remote.version]);
  if (isDeletedPerson(local)) return;
  const payload = remote.payload ? JSON.stringify(remote.payload) : null;
  await sql.query("INSERT OR IGNORE INTO ancestors VALUES (?, ?, ?, ?)", [
    row,
    remote.version,
    remote.stamp,
    payload,
  ]);
}

/** Keeps what the local version has that the server's lacks. Gives the records that it wrote, if any. */
async function keepLocalWork(
  sql: Database,
  records: Records,
  held: HeldRow,
  remote: RecordCopy,
): Promise<LocalRecord[]> {
  const rows = await sql.query<PayloadRow>(LOCAL_THEN_ANCESTORS, [held.row]);
  const [own, ...ancestors] = rows.map(({ version, payload }) => ({
    version,
    payload: parsePayload(payload),
  }));
  const local = { ...remote, ...own, stamp: held.stamp };
  if (includesVersion(local.version, remote.version)) {
    await rebase(sql, held.row, local, remote);
    return [local];
  }

  const resolution = resolveConflict({ local, remote, ancestors }, records.clock.now());
  if (!resolution) return [];
  const { payload, stamp, overflow } = resolution;
  const version = nextVersion(joinVersions(remote.version, local.version), records.writer);
  const merged = { ...local, payload, stamp, version };
  await rebase(sql, held.row, merged, remote);
  if (!overflow) return [merged];
  const second = { type: local.type, id: records.newId(), payload: overflow };
  await records.saveEdits(sql, [second], stamp);
  await sendInOrder(sql, { from: merged, to: second });
  return [merged, second];
}

/**
 * Takes the server's copies into the file, and gives the records that changed. A page can be older
 * than what a push has told the phone since; a push's own reply can't.
 */
export async function takeServerCopies(
  sql: Database,
  records: Records,
  copies: readonly RecordCopy[],
  source: "page" | "push",
): Promise<LocalRecord[]> {
  if (copies.length === 0) return [];
  const heldRows = await readHeldRows(sql, copies);
  const taken: RecordCopy[] = [];
  const kept: LocalRecord[] = [];
  const settledRows: number[] = [];
  const alsoOnServer: HeldRow[] = [];
  let hasDroppedWork = false;
  const turn = new Turn();
  for (const remote of copies) {
    const held = heldRows.size > 0 && heldRows.get(recordKey(remote));
    if (!held) {
      taken.push(remote);
      continue;
    }
    const { row, base, version, isUnsent, isUnconfirmed } = held;
    if (source === "page" && !isUnconfirmed && base && includesVersion(base, remote.version))
      continue;

    alsoOnServer.push(held);
    const hasLocalWork = (isUnsent || isUnconfirmed) && !includesVersion(remote.version, version);
    const written = hasLocalWork ? await keepLocalWork(sql, records, held, remote) : [];
    kept.push(...written);
    if (written.length === 0) {
      if (hasLocalWork) {
        kept.push(...(await withdrawForLostValue(sql, records, remote)));
        hasDroppedWork = true;
      }
      settledRows.push(row);
      if (isUnsent || remote.version !== version) taken.push(remote);
    } else if (kept.length % 100 === 0 && turn.isOver) await turn.waitForNext();
  }
  await putRows(sql, taken);
  await markSent(sql, settledRows);
  // A version that was dropped may still be on its way to the server.
  if (hasDroppedWork) await records.renewWriter(sql);
  kept.push(...(await withdrawForRepeatedSetup(sql, records, alsoOnServer)));
  return [...taken, ...kept];
}
