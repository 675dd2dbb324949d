import { LIMITS } from "@/protocol/limits";
import type { PullQuery, PullReply } from "@/protocol/sync";
import { yieldToScreen } from "@/utils/slices";

import type { Api } from "../api/api";
import type { Records } from "../storage/records";
import type { Cursor, Position } from "./cursor";
import { takeServerCopies, toCopy } from "./incoming";
import { OFFER_UNCONFIRMED, startOver } from "./startOver";
import { TransferSize } from "./transferSize";

const CARD_CHECK_EVERY_MS = 30_000;

interface DownloaderParts {
  api: Api;
  records: Records;
  cursor: Cursor;
}

/** Pulls the server's changes, in pages that fit the link. */
export class Downloader {
  private readonly pageSize: TransferSize;
  /** The next page travels while the one before it is saved. */
  private nextPage: Promise<PullReply> | undefined;
  private cardCheckedAt = -Infinity;

  constructor(private readonly parts: DownloaderParts) {
    this.pageSize = new TransferSize(parts.records.clock.phone, LIMITS.pullBytes);
  }

  startRound(): void {
    this.pageSize.startSmall();
    this.nextPage = undefined;
    this.cardCheckedAt = -Infinity;
  }

  async pullPage(): Promise<PullReply> {
    const { records, cursor } = this.parts;
    const { position } = cursor;
    const asked =
      this.nextPage ??
      this.ask({ since: position.cursor, deletedSince: position.deletedSince, people: true });
    this.nextPage = undefined;
    const page = await asked;
    if (position.cursor > 0 && page.epoch !== position.epoch) {
      await startOver(records, cursor, "silentRestore");
      this.startRound();
      return this.pullPage();
    }

    const deletedSince = Math.min(position.deletedSince, page.counter);
    if (page.more) {
      await this.pullAheadOfPeople(page.epoch);
      this.nextPage = this.ask({ since: page.cursor, deletedSince, people: true });
      await yieldToScreen();
    }
    await this.save(page, { cursor: page.cursor, epoch: page.epoch, deletedSince });
    return page;
  }

  /**
   * Fetches the card, its codes and the settings, which must not wait for a long download. They are
   * saved together, since a code must not show before what it shares is known.
   */
  private async pullAheadOfPeople(epoch: number): Promise<void> {
    const { records, cursor } = this.parts;
    const now = records.clock.phone.elapsed();
    if (now - this.cardCheckedAt < CARD_CHECK_EVERY_MS) return;
    this.cardCheckedAt = now;
    const changes: PullReply["changes"] = [];
    for (let since = cursor.position.cursor; ;) {
      const page = await this.ask({ since, deletedSince: 0, people: false });
      if (page.epoch !== epoch) return;
      changes.push(...page.changes);
      since = page.cursor;
      if (page.more) continue;
      return this.save({ ...page, changes }, {});
    }
  }

  private async save({ changes, more }: PullReply, to: Partial<Position>): Promise<void> {
    const { records, cursor } = this.parts;
    if (changes.length === 0 && (to.cursor ?? 0) <= cursor.position.cursor) return;
    await cursor.move(to, async (sql) => {
      const taken = await takeServerCopies(sql, records, changes.map(toCopy), "page");
      if (to.cursor && !more) await sql.exec(OFFER_UNCONFIRMED);
      return [{ cause: "pulled", records: taken }];
    });
  }

  private ask({ since, ...query }: Omit<PullQuery, "bytes">): Promise<PullReply> {
    const { api, records, cursor } = this.parts;
    const { epoch } = cursor.position;
    const bytes = this.pageSize.value;
    const request = (): Promise<PullReply> => api.sync.pull(since, { ...query, epoch, bytes });
    // A last page may be far smaller than was asked for, and so no reason to ask for more.
    const reply = records.clock.hear(this.pageSize.measure(bytes, request, ({ more }) => more));
    // It may fail before it is awaited, or never be.
    reply.catch(() => undefined);
    return reply;
  }
}
