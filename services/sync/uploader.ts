import { LIMITS, MAX_UTF8_BYTES_PER_UNIT } from "@/protocol/limits";
import type { PushReply } from "@/protocol/sync";

import type { Api } from "../api/api";
import { isFinal, Unreachable } from "../errors";
import type { Outbox, UnsentRow } from "./outbox";
import type { SyncLog } from "./syncLog";

const ENVELOPE_LENGTH = 150;
const LARGEST_BATCH = Math.floor(LIMITS.pushBytes / MAX_UTF8_BYTES_PER_UNIT);
const SMALLEST_BATCH = 2000;

function changeJson({ type, id, stamp, payload }: UnsentRow): string {
  const updatedAt = new Date(stamp).toISOString();
  const envelope = JSON.stringify({ type, id, updatedAt, deleted: payload === null });
  return `${envelope.slice(0, -1)},"payload":${payload}}`;
}

function isSwitchOff({ type, payload }: UnsentRow): boolean {
  return type === "share" && payload !== null && !(JSON.parse(payload) as { on: boolean }).on;
}

function lengthOf(row: UnsentRow): number {
  return ENVELOPE_LENGTH + (row.payload?.length ?? 0);
}

/** Sends unsent rows, in batches that shrink on a slow link. */
export class Uploader {
  /** In characters of JSON. */
  private batchLength = LARGEST_BATCH;

  constructor(
    private readonly outbox: Outbox,
    private readonly api: Api,
    private readonly log: SyncLog,
  ) {}

  /** Values and switches go in one push, so that no scan sees one without the other. */
  async cardBatch(): Promise<UnsentRow[]> {
    return this.withoutFailed(await this.outbox.unsentCard());
  }

  /** People go before swap answers, so that an accepted card is saved before its snapshot goes. */
  async forEachOtherBatch(work: (batch: UnsentRow[]) => Promise<void>): Promise<void> {
    for (const type of ["person", "swap"] as const) {
      let position = 0;
      for (;;) {
        const most = Math.min(LIMITS.pushChanges, Math.ceil(this.batchLength / ENVELOPE_LENGTH));
        const batch = this.fitted(await this.outbox.unsent(type, position, most));
        const last = batch.at(-1);
        if (!last) break;
        position = last.position;
        await work(this.withoutFailed(batch));
      }
    }
  }

  /** Tells whether any row lost to a copy on the server, which then has to be pulled. */
  async send(batch: UnsentRow[]): Promise<{ anyLost: boolean }> {
    if (batch.length === 0) return { anyLost: false };
    const { results, cursor } = await this.push(batch);
    const settled = batch.filter((row, index) => {
      const { status, message = "The server refused this change." } = results[index] ?? {};
      if (status === "rejected") this.log.addFailure(row, message);
      return status === "applied" || (status === "stale" && !isSwitchOff(row));
    });
    await this.outbox.acknowledge(settled, cursor);
    return { anyLost: cursor === undefined && results.some(({ status }) => status === "stale") };
  }

  private async push(batch: UnsentRow[]): Promise<PushReply> {
    try {
      const reply = await this.api.sync.push(batch.map(changeJson), this.outbox.cursor);
      this.batchLength = Math.min(LARGEST_BATCH, this.batchLength * 1.25);
      return reply;
    } catch (error) {
      if (isFinal(error)) {
        const { message } = error;
        return {
          results: batch.map(({ type, id }) => ({ type, id, status: "rejected", message })),
        };
      }
      const length = batch.reduce((sum, row) => sum + lengthOf(row), 0);
      // A small push that fails says nothing about the link's speed.
      if (error instanceof Unreachable && length > SMALLEST_BATCH) {
        this.batchLength = Math.max(SMALLEST_BATCH, length / 4);
      }
      throw error;
    }
  }

  /** As many of the first rows as fit in a batch, and at least one. */
  private fitted(rows: UnsentRow[]): UnsentRow[] {
    let length = 0;
    const firstOver = rows.findIndex((row) => (length += lengthOf(row)) > this.batchLength);
    return firstOver < 0 ? rows : rows.slice(0, Math.max(1, firstOver));
  }

  /** A refused switch-off does not wait for Retry. */
  private withoutFailed(rows: UnsentRow[]): UnsentRow[] {
    return rows.filter((row) => !this.log.hasFailed(row) || isSwitchOff(row));
  }
}
