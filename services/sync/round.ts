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

/** After this long, an upload starts no more batches until everything else has had its turn. */
const UPLOAD_TURN_MS = 1000;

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
  private readonly failures = new Map<Codes | Exchange, unknown>();
  private isBehind = true;
  private isTurnWanted = false;

  constructor(
    private readonly parts: RoundParts,
    private readonly progress: Progress,
  ) {
    this.downloader = new Downloader(parts);
    this.uploader = new Uploader(parts, () => (this.isBehind = true));
  }

  /** Gives back the failure of a scan or a code's change, which must not hold up the book. */
  async run(): Promise<{ undelivered: unknown }> {
    const { downloader, uploader, progress } = this;
    this.failures.clear();
    const clock = this.parts.records.clock.phone;
    downloader.startRound();
    uploader.startRound();
    await this.sendCard();
    let inboxVersion = 0;
    this.isBehind = true;
    for (let hasMore = true; hasMore;) {
      if (this.isBehind) {
        const page = await downloader.pullPage();
        ({ inboxVersion, more: this.isBehind } = page);
        progress.onPage(page.more);
      }
      this.isTurnWanted = false;
      await this.sendCard();
      await this.deliver(this.parts.exchange);
      const turnEnd = clock.elapsed() + UPLOAD_TURN_MS;
      const hasUploaded = await uploader.sendBatches({
        isUpToDate: !this.isBehind,
        isOver: () => this.isTurnWanted || clock.elapsed() >= turnEnd,
        onBatch: progress.onBatch,
      });
      hasMore = (await this.parts.inbox.catchUp(inboxVersion)) || hasUploaded || this.isBehind;
    }
    const [undelivered] = this.failures.values();
    return { undelivered };
  }

  /** There is new work, which waits for no more of an upload than the batch on its way. */
  askForTurn(): void {
    this.isTurnWanted = true;
  }

  private async sendCard(): Promise<void> {
    await this.uploader.sendCard();
    await this.deliver(this.parts.codes);
  }

  private async deliver(queue: Codes | Exchange): Promise<void> {
    if (this.failures.has(queue)) return;
    await queue.deliver().catch((error: unknown) => {
      if (error instanceof TryLater && error.retryAfterMs > 0) throw error;
      this.failures.set(queue, error);
    });
  }
}
