import { LIMITS, MAX_UTF8_BYTES_PER_UNIT } from "@/protocol/limits";
import { CARD_UPLOAD_ORDER, recordTypesWhere, type RecordType } from "@/protocol/recordTypes";
import { isSwitchOff } from "@/protocol/switches";
import type { PushReply } from "@/protocol/sync";
import { latestTrueStamp, NO_VERSION } from "@/protocol/versions";
import { yieldToScreen } from "@/utils/slices";

import type { Api } from "../api/api";
import { isFinal, Refusal } from "../errors";
import { parsePayload } from "../storage/recordRows";
import type { Records } from "../storage/records";
import type { Cursor } from "./cursor";
import type { Outbox, UnsentRow } from "./outbox";
import { settlePush } from "./settlePush";
import { TransferSize } from "./transferSize";

const ENVELOPE_LENGTH = 150;
const OTHER_TYPES = recordTypesWhere(({ uploadOrder }) => uploadOrder > CARD_UPLOAD_ORDER);

interface UploaderParts {
  api: Api;
  records: Records;
  outbox: Outbox;
  cursor: Cursor;
}

/** Rows, and the JSON of their changes. */
interface Batch {
  rows: UnsentRow[];
  changes: string[];
}

type Reply = Omit<PushReply, "now">;

interface UploadTurn {
  isUpToDate: boolean;
  /** Whether something else is waiting to use the link. */
  isOver(): boolean;
  onBatch(): Promise<void>;
}

function changeJson({ type, id, stamp, version, base, payload }: UnsentRow): string {
  const updatedAt = new Date(stamp).toISOString();
  const envelope = JSON.stringify({
    type,
    id,
    updatedAt,
    version,
    base: base ?? NO_VERSION,
    deleted: payload === null,
  });
  return `${envelope.slice(0, -1)},"payload":${payload}}`;
}

function batchOf(rows: UnsentRow[]): Batch {
  return { rows, changes: rows.map(changeJson) };
}

function holdsSwitchOff(row: UnsentRow): boolean {
  return isSwitchOff({ ...row, payload: parsePayload(row.payload) });
}

function lengthOf({ version, payload }: UnsentRow): number {
  return ENVELOPE_LENGTH + 2 * version.length + (payload?.length ?? 0);
}

/** Sends unsent rows, in batches that fit the link. */
export class Uploader {
  /** In characters of JSON. */
  private readonly batchSize: TransferSize;

  constructor(
    private readonly parts: UploaderParts,
    /** Called when a reply shows that the server holds something that this phone has not pulled. */
    private readonly onNews: () => void,
  ) {
    const largest = Math.floor(LIMITS.pushBytes / MAX_UTF8_BYTES_PER_UNIT);
    this.batchSize = new TransferSize(parts.records.clock.phone, largest);
  }

  startRound(): void {
    this.batchSize.startSmall();
  }

  /** Values and switches go in one push, so that no scan sees one without the other. */
  async sendCard(): Promise<void> {
    const { outbox } = this.parts;
    // A refused switch-off does not wait for Retry.
    let rows = (await outbox.unsentCard()).filter((row) => !row.refusal || holdsSwitchOff(row));
    while (await this.send(rows)) rows = (await outbox.unsentCard()).filter((row) => !row.refusal);
  }

  async sendSwitchOffs(): Promise<void> {
    await this.send((await this.parts.outbox.unsentCard()).filter(holdsSwitchOff));
  }

  /**
   * Sends the other changes, and tells whether any row got further. Full batches follow one another
   * until the turn is over: while one travels, the last is settled and the next is read.
   */
  async sendBatches({ isUpToDate, isOver, onBatch }: UploadTurn): Promise<boolean> {
    let rows: UnsentRow[] = [];
    for (const type of OTHER_TYPES) {
      if (rows.length === 0) rows = await this.readBatch(type, 0, isUpToDate);
    }
    let pushing = this.push(batchOf(rows));
    let hasProgressed = false;
    while (pushing) {
      const next = batchOf(isUpToDate ? await this.readAfter(rows) : []);
      const reply = await pushing;
      // A reply with no cursor calls for a pull, which could outdate the next batch.
      pushing = reply.cursor === undefined || isOver() ? undefined : this.push(next, reply.cursor);
      if (pushing) await yieldToScreen();
      try {
        if (await this.settle(rows, reply)) {
          hasProgressed = true;
          await onBatch();
        }
      } catch (error) {
        // The next round must not start beside this one's last push.
        await pushing?.catch(() => undefined);
        throw error;
      }
      ({ rows } = next);
    }
    return hasProgressed;
  }

  /** The batch that follows a full one. */
  private async readAfter(rows: UnsentRow[]): Promise<UnsentRow[]> {
    const last = rows[LIMITS.pushChanges - 1];
    if (!last) return [];
    await yieldToScreen();
    // After a failure it is read again in its own turn, which reports that.
    return this.readBatch(last.type, last.row, true).catch(() => []);
  }

  private async readBatch(
    type: RecordType,
    afterRow: number,
    isUpToDate: boolean,
  ): Promise<UnsentRow[]> {
    const size = this.batchSize.value;
    const limit = Math.min(LIMITS.pushChanges, Math.ceil(size / ENVELOPE_LENGTH));
    const rows = await this.parts.outbox.unsent(type, { afterRow, limit, isUpToDate });
    let length = 0;
    return rows.filter((row, index) => (length += lengthOf(row)) <= size || index === 0);
  }

  private async send(rows: UnsentRow[]): Promise<boolean> {
    const reply = await this.push(batchOf(rows));
    return reply !== undefined && this.settle(rows, reply);
  }

  /** Tells whether any row got further: sent, refused, or ready to be sent again. */
  private async settle(rows: UnsentRow[], reply: Reply): Promise<boolean> {
    const { records, cursor } = this.parts;
    if (reply.cursor === undefined) this.onNews();
    const latest = latestTrueStamp(records.clock.now());
    let hasProgressed = rows.some(({ stamp }) => stamp > latest);
    records.hasDoubtfulStamps ||= hasProgressed;
    await cursor.move({ cursor: reply.cursor ?? cursor.position.cursor }, async (sql) => {
      const events = await settlePush(sql, records, rows, reply);
      hasProgressed ||= events.length > 0;
      return events;
    });
    return hasProgressed;
  }

  /** Starts a push, unless the batch is empty. */
  private push(
    batch: Batch,
    since: number = this.parts.cursor.position.cursor,
  ): Promise<Reply> | undefined {
    if (batch.rows.length === 0) return undefined;
    const reply = this.request(batch, since);
    // It may fail before it is awaited.
    reply.catch(() => undefined);
    return reply;
  }

  private async request({ rows, changes }: Batch, since: number): Promise<Reply> {
    const { api, records, cursor } = this.parts;
    const position = { cursor: since, epoch: cursor.position.epoch };
    const length = rows.reduce((sum, row) => sum + lengthOf(row), 0);
    try {
      return await records.clock.hear(
        this.batchSize.measure(length, () => api.sync.push(changes, position)),
      );
    } catch (error) {
      // The next pull finds the same, and starts over.
      if (error instanceof Refusal && error.code === "cursor_ahead") return { results: [] };
      if (!isFinal(error)) throw error;
      const { message } = error;
      return {
        results: rows.map(({ type, id }) => ({ type, id, status: "rejected", message })),
        cursor: since,
      };
    }
  }
}
