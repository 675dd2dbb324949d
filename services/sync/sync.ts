import { createStore, type StoreApi } from "zustand/vanilla";

import type { LiveToken } from "@/protocol/card";
import type { PullReply } from "@/protocol/sync";
import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import { messageOf } from "@/utils/errors";
import { isSame } from "@/utils/same";
import { yieldToScreen } from "@/utils/slices";

import type { Api } from "../api/api";
import type { CardCode } from "../card/cardCode";
import type { OwnCard } from "../card/ownCard";
import { TryLater, Unreachable } from "../errors";
import type { Exchange } from "../exchange/exchange";
import type { SwapInbox } from "../exchange/swapInbox";
import type { Records } from "../storage/records";
import type { Outbox } from "./outbox";
import { Scheduler } from "./scheduler";
import type { FailedChange, SyncLog } from "./syncLog";
import { Uploader } from "./uploader";

interface SyncState {
  offline: boolean;
  /** Changes, scans and cards that are waiting to be sent. Failed ones are not counted. */
  pending: number;
  failed: readonly FailedChange[];
  /** When the last whole round began. */
  lastSyncedAt: number | null;
  /** This phone has not fetched the book yet, or is in the middle of a long download. */
  downloading: boolean;
  /** Why the last round stopped short, if it did. */
  problem: string | null;
}

interface SyncParts {
  device: Pick<ServiceDevice, "clock" | "connected" | "foreground">;
  api: Api;
  records: Records;
  outbox: Outbox;
  log: SyncLog;
  card: OwnCard;
  code: CardCode;
  exchange: Exchange;
  inbox: SwapInbox;
}

interface AskedPage {
  reply: Promise<PullReply>;
  takeToken: (token: LiveToken) => Promise<void>;
}

/** Keeps one account's file and the server alike, a round at a time. */
export class Sync {
  readonly store: StoreApi<SyncState>;
  private readonly scheduler: Scheduler;
  private readonly uploader: Uploader;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly parts: SyncParts) {
    const { device, api, records, outbox, log, code, exchange } = parts;
    this.store = createStore<SyncState>(() => ({
      offline: !device.connected.current(),
      pending: 0,
      failed: log.failed,
      lastSyncedAt: log.lastSyncedAt,
      downloading: code.store.getState().live === null,
      problem: null,
    }));
    this.scheduler = new Scheduler(device, () => this.round());
    this.uploader = new Uploader(outbox, api, log);

    records.observe(({ cause }) => {
      if (cause === "written") this.noticeWork();
    });
    this.subscriptions = [
      exchange.store.subscribe(() => this.noticeWork()),
      device.foreground.subscribe((isInFront) => isInFront && this.scheduler.soon()),
      device.connected.subscribe((isConnected) =>
        isConnected ? this.scheduler.soon() : this.store.setState({ offline: true }),
      ),
    ];
    this.noticeWork();
  }

  /** Runs a round. It never rejects: `problem` says what went wrong. */
  now(): Promise<void> {
    return this.scheduler.now();
  }

  /** Asks for a round, and doesn't wait for it. */
  soon(): void {
    this.scheduler.soon();
  }

  /** Syncs every few seconds until the returned function is called. */
  watch(): Unsubscribe {
    return this.scheduler.watch();
  }

  async retryFailed(): Promise<void> {
    const { log } = this.parts;
    log.forgetFailures(log.failed);
    await this.recount();
    await this.now();
  }

  stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.parts.api.connection.close();
    return this.scheduler.stop();
  }

  private noticeWork(): void {
    // The round counts again, and reports a file that can't be read.
    this.recount().catch(() => undefined);
    this.scheduler.soon();
  }

  private async recount(): Promise<void> {
    const { outbox, log, exchange } = this.parts;
    const known = log.failed;
    const standing = new Set(await outbox.stillUnsent(known));
    log.forgetFailures(known.filter((failure) => !standing.has(failure)));
    const unsent = await outbox.count();
    const { failed } = log;
    this.store.setState((state) => ({
      pending: Math.max(0, unsent - failed.length) + exchange.countUnsent(),
      failed: isSame(state.failed, failed) ? state.failed : failed,
    }));
  }

  private async round(): Promise<void> {
    const { device, log, inbox } = this.parts;
    const startedAt = device.clock.now();
    let undelivered: unknown;
    try {
      await this.sendCard();
      await this.pull();
      undelivered = await this.deliver();
      await this.sendTheRest();
      await inbox.refresh();
      if (undelivered) throw undelivered;
      await log.saveRound(startedAt);
      this.store.setState({ lastSyncedAt: startedAt, problem: null });
    } catch (error) {
      const offline = error instanceof Unreachable && error !== undelivered;
      this.store.setState({ offline, problem: messageOf(error) });
      throw error;
    } finally {
      await this.recount();
    }
  }

  private get hasUnsentCard(): boolean {
    return this.parts.card.store.getState().unsent.length > 0;
  }

  private async sendCard(): Promise<{ anyLost: boolean }> {
    if (!this.hasUnsentCard) return { anyLost: false };
    return this.uploader.send(await this.uploader.cardBatch());
  }

  private async pull(): Promise<void> {
    const { outbox } = this.parts;
    let next: AskedPage | undefined = this.askForPage(outbox.cursor);
    while (next) {
      const { takeToken } = next;
      const page: PullReply = await next.reply;
      // The next page travels while this one is saved.
      next = page.more ? this.askForPage(page.cursor) : undefined;
      if (next) await yieldToScreen();
      await outbox.takePulled(page.changes, page.cursor);
      // A switch may be on any page, and the code must not show before what it shares is known.
      if (!page.more) await takeToken(page.cardToken);
      this.store.setState({ offline: false, downloading: page.more });

      if (!this.hasUnsentCard) continue;
      const { anyLost } = await this.sendCard();
      // A page that was asked for before that push could hold the card as it was.
      if (anyLost || page.more) next = this.askForPage(outbox.cursor);
    }
  }

  private askForPage(since: number): AskedPage {
    const takeToken = this.parts.code.expectToken();
    const reply = this.parts.api.sync.pull(since);
    // It may fail before it is awaited, or never be.
    reply.catch(() => undefined);
    return { reply, takeToken };
  }

  /** Gives back its failure, so that one stuck scan can't keep the whole book from going up. */
  private deliver(): Promise<unknown> {
    return this.parts.exchange.deliver().catch((error: unknown) => {
      if (error instanceof TryLater && error.retryAfterMs > 0) throw error;
      return error;
    });
  }

  private sendTheRest(): Promise<void> {
    return this.uploader.forEachOtherBatch(async (batch) => {
      const sent = await this.uploader.send(batch);
      this.store.setState(({ pending }) => ({ pending: Math.max(0, pending - batch.length) }));
      // A card change never waits behind a large upload.
      const card = await this.sendCard();
      if (sent.anyLost || card.anyLost) await this.pull();
    });
  }
}
