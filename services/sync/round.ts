import type { Api } from "../api/api";
import type { Codes } from "../card/codes";
import { TryLater } from "../errors";
import type { Exchange } from "../exchange/exchange";
import type { SwapInbox } from "../exchange/swapInbox";
import type { Records } from "../storage/records";
import type { Cursor } from "./cursor";
import { Downloader } from "./downloader";
import type { Outbox } from "./outbox";
import { Uploader } from "./uploader";

export interface RoundParts {
  api: Api;
  records: Records;
  cursor: Cursor;
  outbox: Outbox;
  codes: Codes;
  exchange: Exchange;
  inbox: SwapInbox;
}

interface Progress {
  onPage(hasMore: boolean): void;
  onBatch(): Promise<void>;
}

/** One round of sync. Its steps take turns, so that none waits for another that is long. */
export class Round {
  private readonly downloader: Downloader;
  readonly uploader: Uploader;
  private isBehind = true;

  constructor(
    private readonly parts: RoundParts,
    private readonly progress: Progress,
  ) {
    this.downloader = new Downloader(parts);
    this.uploader = new Uploader(parts, () => (this.isBehind = true));
  }

  /** Gives back a scan's failure, since one stuck scan must not keep the book from going up. */
  async run(): Promise<{ undelivered: unknown }> {
    const { downloader, uploader, progress } = this;
    downloader.startRound();
    uploader.batchSize.startSmall();
    await this.sendCard();
    let undelivered: unknown;
    let inboxVersion = 0;
    this.isBehind = true;
    for (let hasMore = true; hasMore;) {
      if (this.isBehind) {
        const page = await downloader.pullPage();
        ({ inboxVersion, more: this.isBehind } = page);
        progress.onPage(page.more);
      }
      await this.sendCard();
      undelivered ??= await this.deliver();
      const hasUploaded = await uploader.sendBatch(!this.isBehind);
      if (hasUploaded) await progress.onBatch();
      hasMore = (await this.parts.inbox.catchUp(inboxVersion)) || hasUploaded || this.isBehind;
    }
    return { undelivered };
  }

  private async sendCard(): Promise<void> {
    await this.uploader.sendCard();
    await this.parts.codes.deliver();
  }

  private deliver(): Promise<unknown> {
    return this.parts.exchange.deliver().catch((error: unknown) => {
      if (error instanceof TryLater && error.retryAfterMs > 0) throw error;
      return error;
    });
  }
}
