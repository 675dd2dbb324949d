import { createStore } from "zustand/vanilla";

import { isSwitchOff } from "@/protocol/switches";
import type { Database } from "@/types/storage";
import { inSlices } from "@/utils/slices";

import type { Exchange } from "../exchange/exchange";
import { inTransaction } from "../storage/bookFile";
import { dropRows, markSent, parsePayload, putRows, type RecordKey } from "../storage/recordRows";
import type { Records } from "../storage/records";
import { HELD_KEY } from "./startOver";

export interface HeldChange extends RecordKey {
  row: number;
  isDeletion: number;
}

export interface HeldState {
  changes: readonly HeldChange[];
  /** Scans, and cards to send back. */
  exchanges: number;
}

/** A change, with the version that it was made on, if the file still has that. */
interface BaseRow extends HeldChange {
  version: string | null;
  stamp: number;
  payload: string | null;
}

const UNSENT_CHANGES = `
  SELECT record AS row, records.type, id, payload IS NULL AS isDeletion,
    iif(records.type = 'person', NULL, payload) AS payload
  FROM outbox CROSS JOIN records ON records.rowid = record`;
const BASES = `
  SELECT outbox.record AS row, outbox.type, records.id, ancestors.version, ancestors.updated_at AS stamp, ancestors.payload
  FROM json_each(?) CROSS JOIN outbox ON outbox.record = value CROSS JOIN records ON records.rowid = value
  LEFT JOIN ancestors ON ancestors.record = value AND ancestors.version = base`;

async function readChanges(sql: Database): Promise<HeldChange[]> {
  const rows = await sql.query<HeldChange & { payload: string | null }>(UNSENT_CHANGES);
  return rows.filter((row) => !isSwitchOff({ ...row, payload: parsePayload(row.payload) }));
}

/** Puts each record back as the server last had it. One whose base is gone is pulled afresh. */
async function revert(sql: Database, changes: readonly HeldChange[]): Promise<BaseRow[]> {
  const bases = await sql.query<BaseRow>(BASES, [JSON.stringify(changes.map(({ row }) => row))]);
  const known = bases.flatMap(({ version, payload, ...rest }) =>
    version ? { ...rest, version, payload: parsePayload(payload) } : [],
  );
  const knownRows = known.map(({ row }) => row);
  await dropRows(
    sql,
    bases.filter(({ version }) => !version).map(({ row }) => row),
  );
  await putRows(sql, known);
  await markSent(sql, knownRows);
  await sql.query("INSERT INTO unconfirmed SELECT value FROM json_each(?)", [
    JSON.stringify(knownRows),
  ]);
  return bases;
}

/**
 * What an earlier sign-in left unsent. Someone else may have had the phone, so nothing but a
 * switch-off goes until the user has chosen to send or discard it.
 */
export class HeldChanges {
  readonly store = createStore<HeldState>(() => ({ changes: [], exchanges: 0 }));

  private constructor(
    private readonly records: Records,
    private readonly exchange: Exchange,
  ) {}

  static async open(records: Records, exchange: Exchange): Promise<HeldChanges> {
    const held = new HeldChanges(records, exchange);
    if (await records.file.get(HELD_KEY)) {
      held.store.setState({
        changes: await records.file.use(readChanges),
        exchanges: exchange.countUnsent(),
      });
      if (held.count === 0) await held.send();
    }
    return held;
  }

  get count(): number {
    const { changes, exchanges } = this.store.getState();
    return changes.length + exchanges;
  }

  async send(): Promise<void> {
    await this.records.file.set(HELD_KEY, "");
    this.store.setState({ changes: [], exchanges: 0 });
  }

  async discard(): Promise<void> {
    await this.exchange.discardUnsent();
    await this.records.file.use(async (sql) => {
      const bases: BaseRow[] = [];
      await inTransaction(sql, () =>
        inSlices(
          this.store.getState().changes,
          async (slice) => void bases.push(...(await revert(sql, slice))),
        ),
      );
      const records = bases.map(({ type, id, payload }) => ({
        type,
        id,
        payload: parsePayload(payload),
      }));
      await this.records.announce({ cause: "pulled", records }, sql);
    });
    await this.send();
  }
}
