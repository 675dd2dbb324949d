import type { SignedIn } from "@/protocol/auth";
import type { Change, RecordType } from "@/protocol/changes";
import type { Database } from "@/types/storage";

import { inTransaction, writeMeta } from "../storage/bookFile";
import {
  insertRecords,
  isCardRecord,
  type RecordEvent,
  type RecordKey,
  type Records,
} from "../storage/records";

/** One version of a record. */
export interface RecordVersion extends RecordKey {
  stamp: number;
}

export interface UnsentRow extends RecordVersion {
  position: number;
  payload: string | null;
}

// Switches that were sent are dropped and pulled afresh: sending one again could turn it back on.
const START_OVER = `
  DELETE FROM meta;
  DELETE FROM records WHERE type = 'share' AND NOT unsent;
  UPDATE records SET unsent = 1, server_payload = iif(type = 'card', payload, NULL)
  WHERE type IN ('person', 'card') AND NOT unsent AND updated_at > 0`;

// A restored server has forgotten the later switch-off that an unsent switch-on may have lost to.
const DROP_SWITCH_ONS = "DELETE FROM records WHERE type = 'share' AND payload ->> 'on'";

const UNSENT = `
  SELECT rowid AS position, type, id, updated_at AS stamp, payload
  FROM records INDEXED BY records_unsent WHERE unsent`;
const UNSENT_CARD = `${UNSENT} AND type IN ('card', 'share')`;
const UNSENT_PAGE = `${UNSENT} AND type = ? AND rowid > ? ORDER BY rowid LIMIT ?`;

/** Joins the listed versions to their rows, leaving out any row that has changed since. */
const UNCHANGED = `
  FROM json_each(?) AS listed CROSS JOIN records
  ON records.type = value ->> 0 AND records.id = value ->> 1 AND updated_at = value ->> 2 AND unsent`;

// An unsent switch-off is stamped past whatever it meets, so that it always gets through. Even a
// pulled "off" can't stand in for it: the switch may have gone on again while that page travelled.
const MEET_PULLED_CARD = `
  UPDATE records SET
    server_payload = value ->> 'payload',
    updated_at = iif(payload ->> 'on' = 0, max(updated_at, (value ->> 'stamp') + 1), updated_at)
  FROM json_each(?)
  WHERE unsent AND records.type = value ->> 'type' AND records.id = value ->> 'id'`;

const UNLESS_UNSENT_AND_LATER = `
  ON CONFLICT DO UPDATE SET
    payload = excluded.payload, sort_key = excluded.sort_key, updated_at = excluded.updated_at,
    unsent = 0, server_payload = NULL
  WHERE NOT (unsent AND updated_at > excluded.updated_at)
  RETURNING type || id AS key`;

function versionsJson(versions: readonly RecordVersion[]): string {
  return JSON.stringify(versions.map(({ type, id, stamp }) => [type, id, stamp]));
}

/** The file's side of sync: the unsent marks and the pull cursor. */
export class Outbox {
  private constructor(
    private readonly records: Records,
    /** The server's counter up to which this phone has everything. */
    public cursor: number,
  ) {}

  /**
   * A file left by an earlier sign-in starts over: it pulls everything and offers everything,
   * which also mends a server that was restored from a backup.
   */
  static async open(
    records: Records,
    { signInId, restoreGaps = [] }: SignedIn & { signInId: string },
  ): Promise<Outbox> {
    const { file } = records;
    if ((await file.get("signIn")) !== signInId) {
      const restores = JSON.stringify(restoreGaps);
      const wasRestored = restores !== ((await file.get("restores")) ?? "[]");
      await file.use((sql) =>
        inTransaction(sql, async () => {
          await sql.exec(START_OVER);
          if (wasRestored) await sql.exec(DROP_SWITCH_ONS);
          await writeMeta(sql, "restores", restores);
          await writeMeta(sql, "signIn", signInId);
        }),
      );
    }
    return new Outbox(records, Number(await file.get("cursor")));
  }

  async count(): Promise<number> {
    const [row] = await this.records.file.use((sql) =>
      sql.query<{ count: number }>("SELECT count(*) AS count FROM records WHERE unsent"),
    );
    return row?.count ?? 0;
  }

  /** In one read, so that a value is never parted from the switch that was written with it. */
  unsentCard(): Promise<UnsentRow[]> {
    return this.records.file.use((sql) => sql.query(UNSENT_CARD));
  }

  unsent(type: RecordType, afterPosition: number, limit: number): Promise<UnsentRow[]> {
    return this.records.file.use((sql) => sql.query(UNSENT_PAGE, [type, afterPosition, limit]));
  }

  async stillUnsent<T extends RecordVersion>(versions: readonly T[]): Promise<T[]> {
    if (versions.length === 0) return [];
    const rows = await this.records.file.use((sql) =>
      sql.query<{ key: number }>(`SELECT listed.key ${UNCHANGED}`, [versionsJson(versions)]),
    );
    return rows.flatMap(({ key }) => versions[key] ?? []);
  }

  /** Clears the marks of these versions. A row that changed while in flight keeps its mark. */
  acknowledge(versions: RecordVersion[], cursor: number = this.cursor): Promise<void> {
    return this.advance(cursor, async (sql) => {
      await sql.query(
        `UPDATE records SET unsent = 0, server_payload = NULL
         WHERE rowid IN (SELECT records.rowid ${UNCHANGED})`,
        [versionsJson(versions)],
      );
      return { cause: "acknowledged", records: versions };
    });
  }

  /** A pulled record replaces the local one, unless that is unsent and later. */
  async takePulled(changes: Change[], cursor: number): Promise<void> {
    if (changes.length === 0 && cursor === this.cursor) return;
    const pulled = changes.map(({ type, id, payload = null, updatedAt }) => ({
      type,
      id,
      payload,
      stamp: Date.parse(updatedAt),
    }));
    await this.advance(cursor, async (sql) => {
      const cardRecords = pulled.filter(isCardRecord);
      if (cardRecords.length > 0) await sql.query(MEET_PULLED_CARD, [JSON.stringify(cardRecords)]);
      const rows: { key: string }[] = await insertRecords(sql, pulled, {
        unsent: false,
        stampOf: ({ stamp }) => stamp,
        onConflict: UNLESS_UNSENT_AND_LATER,
      });
      const taken = new Set(rows.map(({ key }) => key));
      return { cause: "pulled", records: pulled.filter(({ type, id }) => taken.has(type + id)) };
    });
  }

  /** Saves the cursor together with the work that it stands for. */
  private advance(cursor: number, work: (sql: Database) => Promise<RecordEvent>): Promise<void> {
    return this.records.file.use(async (sql) => {
      const event = await inTransaction(sql, async () => {
        await writeMeta(sql, "cursor", String(cursor));
        return work(sql);
      });
      this.cursor = cursor;
      await this.records.announce(event, sql);
    });
  }
}
