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
  /** Read while a full batch travels. A pull could outdate it, so it is dropped before any. */
  private nextBatch: Promise<UnsentRow[]> | undefined;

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
    this.nextBatch = undefined;
  }

  /** Values and switches go in one push, so that no scan sees one without the other. */
  async sendCard(): Promise<void> {
    const { outbox } = this.parts;
    // A refused switch-off does not wait for Retry.
    let batch = (await outbox.unsentCard()).filter((row) => !row.refusal || holdsSwitchOff(row));
    while (await this.send(batch))
      batch = (await outbox.unsentCard()).filter((row) => !row.refusal);
  }

  async sendSwitchOffs(): Promise<void> {
    await this.send((await this.parts.outbox.unsentCard()).filter(holdsSwitchOff));
  }

  /** Sends one batch of the other changes. False once there is nothing more to do. */
  async sendBatch(isUpToDate: boolean): Promise<boolean> {
    const readAhead = await this.nextBatch;
    this.nextBatch = undefined;
    let batch = readAhead ?? [];
    for (const type of OTHER_TYPES) {
      if (batch.length === 0) batch = await this.readBatch(type, 0, isUpToDate);
    }
    const last = batch[LIMITS.pushChanges - 1];
    if (last && isUpToDate) {
      this.nextBatch = yieldToScreen()
        .then(() => this.readBatch(last.type, last.row, isUpToDate))
        // It is then read again in its turn, where a failure is reported.
        .catch(() => []);
    }
    return this.send(batch);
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

  /** Tells whether any row got further: sent, refused, or ready to be sent again. */
  private async send(batch: UnsentRow[]): Promise<boolean> {
    if (batch.length === 0) return false;
    const { records, cursor } = this.parts;
    const reply = await this.push(batch);
    if (reply.cursor === undefined) {
      this.nextBatch = undefined;
      this.onNews();
    }
    const latest = latestTrueStamp(records.clock.now());
    let hasProgressed = batch.some(({ stamp }) => stamp > latest);
    records.hasDoubtfulStamps ||= hasProgressed;
    await cursor.move({ cursor: reply.cursor ?? cursor.position.cursor }, async (sql) => {
      const events = await settlePush(sql, records, batch, reply);
      hasProgressed ||= events.length > 0;
      return events;
    });
    return hasProgressed;
  }

  private async push(batch: UnsentRow[]): Promise<Omit<PushReply, "now">> {
    const { api, records, cursor } = this.parts;
    const length = batch.reduce((sum, row) => sum + lengthOf(row), 0);
    try {
      return await records.clock.hear(
        this.batchSize.measure(length, () => api.sync.push(batch.map(changeJson), cursor.position)),
      );
    } catch (error) {
      // The next pull finds the same, and starts over.
      if (error instanceof Refusal && error.code === "cursor_ahead") return { results: [] };
      if (!isFinal(error)) throw error;
      const { message } = error;
      return {
        results: batch.map(({ type, id }) => ({ type, id, status: "rejected", message })),
        cursor: cursor.position.cursor,
      };
    }
  }
}
