import { createStore, type StoreApi } from "zustand/vanilla";

import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import { messageOf } from "@/utils/errors";
import { logError } from "@/utils/logError";
import { isSame } from "@/utils/same";

import { Offline } from "../errors";
import type { HeldChanges } from "./heldChanges";
import type { LastSynced } from "./lastSynced";
import type { FailedChange } from "./outbox";
import { Round, type RoundParts } from "./round";
import { Scheduler } from "./scheduler";

interface SyncState {
  offline: boolean;
  /** Changes, scans and cards that are waiting to be sent. Failed ones are not counted. */
  pending: number;
  /** The first few of `failedCount`. */
  failed: readonly FailedChange[];
  failedCount: number;
  /** When the last whole round began. */
  lastSyncedAt: number | null;
  /** This phone has not fetched the book yet, or is in the middle of a long download. */
  downloading: boolean;
  /** Why the last round stopped short, if it did. */
  problem: string | null;
  /** Two rounds running have failed, and not for lack of a connection. */
  isFailing: boolean;
}

interface SyncParts extends RoundParts {
  device: Pick<ServiceDevice, "clock" | "connected" | "foreground" | "log">;
  held: HeldChanges;
  lastSynced: LastSynced;
}

/** Keeps one account's file and the server alike, and says how that is going. */
export class Sync {
  readonly store: StoreApi<SyncState>;
  private readonly scheduler: Scheduler;
  private readonly round: Round;
  private readonly subscriptions: Unsubscribe[];
  private failuresWhileOnline = 0;

  private constructor(private readonly parts: SyncParts) {
    const { device, records, cursor, codes, exchange, held, lastSynced } = parts;
    this.store = createStore<SyncState>(() => ({
      ...lastSynced.value,
      offline: !device.connected.current(),
      pending: 0,
      failed: [],
      failedCount: 0,
      downloading: cursor.position.cursor === 0,
      problem: null,
      isFailing: false,
    }));
    this.scheduler = new Scheduler(device, () => this.runRound());
    this.round = new Round(parts, {
      onPage: (downloading) => this.store.setState({ offline: false, downloading }),
      onBatch: () => this.recount(),
    });

    records.observe(({ cause }) => {
      if (cause === "written") this.noticeWork();
    });
    this.subscriptions = [
      codes.store.subscribe(() => this.noticeWork()),
      exchange.store.subscribe(() => this.noticeWork()),
      held.store.subscribe(() => this.noticeWork()),
      device.foreground.subscribe((isInFront) => isInFront && this.soon()),
      device.connected.subscribe((isConnected) =>
        isConnected ? this.soon() : this.store.setState({ offline: true }),
      ),
    ];
  }

  static async start(parts: SyncParts): Promise<Sync> {
    const sync = new Sync(parts);
    // The round counts again, and reports a file that can't be read.
    await sync.recount().catch(() => undefined);
    sync.soon();
    return sync;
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
    await this.parts.outbox.forgetRefusals();
    await this.recount();
    await this.now();
  }

  stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.parts.api.connection.close();
    return this.scheduler.stop();
  }

  private noticeWork(): void {
    this.round.askForTurn();
    this.recount().catch(() => undefined);
    this.soon();
  }

  private async recount(): Promise<void> {
    const { outbox, codes, exchange } = this.parts;
    const { unsent, failed: failedCount } = await outbox.counts();
    const failed = failedCount > 0 ? await outbox.firstFailed() : [];
    this.store.setState((state) => ({
      pending: unsent - failedCount + codes.pendingCount + exchange.countUnsent(),
      failed: isSame(state.failed, failed) ? state.failed : failed,
      failedCount,
    }));
  }

  private async runRound(): Promise<void> {
    const { device, held, lastSynced } = this.parts;
    if (held.count > 0) return this.round.uploader.sendSwitchOffs();
    const lastSyncedAt = device.clock.now();
    let undelivered: unknown;
    try {
      ({ undelivered } = await this.round.run());
      if (undelivered) throw undelivered;
      await lastSynced.update({ lastSyncedAt });
      this.failuresWhileOnline = 0;
      this.store.setState({ lastSyncedAt, problem: null, isFailing: false });
    } catch (error) {
      this.report(error, error instanceof Offline && error !== undelivered);
      throw error;
    } finally {
      await this.recount();
    }
  }

  private report(error: unknown, offline: boolean): void {
    const problem = messageOf(error);
    // Rounds repeat every few seconds, and would fill the log with one lasting fault.
    if (problem !== this.store.getState().problem) logError(this.parts.device.log, "sync", error);
    this.failuresWhileOnline = offline ? 0 : this.failuresWhileOnline + 1;
    this.store.setState({ offline, problem, isFailing: this.failuresWhileOnline > 1 });
  }
}
