/** The phone's side of the switch rule: a switch-on that has come into doubt is not sent. */
import { CARD_TYPES, recordKey } from "@/protocol/recordTypes";
import { fieldSwitchedOn, isFirstName } from "@/protocol/switches";
import type { Database } from "@/types/storage";
import { isSame } from "@/utils/same";

import { readRecords } from "../storage/readRecords";
import type { HeldRow, LocalRecord } from "../storage/recordRows";
import type { Records } from "../storage/records";
import type { UnsentRow } from "./outbox";

/** Turns the unsent switch-ons that are in doubt into switch-offs, and gives those. */
async function withdraw(
  sql: Database,
  records: Records,
  isInDoubt: (switchOn: LocalRecord, card: LocalRecord[]) => boolean,
): Promise<LocalRecord[]> {
  const card = await readRecords(sql, CARD_TYPES);
  const offs = card
    .filter((held) => held.isUnsent && fieldSwitchedOn(held) && isInDoubt(held, card))
    .map(({ type, id }) => ({ type, id, payload: { on: false } }));
  await records.saveEdits(sql, offs);
  return offs;
}

/** For when `remote` is about to replace a local change. A switch-on was meant for the old value. */
export async function withdrawForLostValue(
  sql: Database,
  records: Records,
  remote: LocalRecord,
): Promise<LocalRecord[]> {
  if (remote.type !== "card") return [];
  const isAsRemote = (held: LocalRecord): boolean =>
    recordKey(held) === recordKey(remote) && isSame(held.payload, remote.payload);
  return withdraw(
    sql,
    records,
    (switchOn, card) => fieldSwitchedOn(switchOn) === remote.id && !card.some(isAsRemote),
  );
}

/** For rows of which the server has a copy. If one is a set-up's name, the card was set up before. */
export async function withdrawForRepeatedSetup(
  sql: Database,
  records: Records,
  alsoOnServer: readonly HeldRow[],
): Promise<LocalRecord[]> {
  return alsoOnServer.some(isFirstName) ? withdraw(sql, records, () => true) : [];
}

/** For a push's results. A set-up's switch-ons stand only if they were stored with its name. */
export async function withdrawForPartialSetup(
  sql: Database,
  records: Records,
  { batch, sent }: Record<"batch" | "sent", readonly UnsentRow[]>,
): Promise<LocalRecord[]> {
  if (!sent.some(isFirstName)) return [];
  const unstored = new Set(batch.filter((row) => !sent.includes(row)).map(recordKey));
  return withdraw(sql, records, (switchOn) => unstored.has(recordKey(switchOn)));
}
