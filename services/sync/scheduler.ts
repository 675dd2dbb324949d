import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";

import { TryLater } from "../errors";

const IDLE_PAUSE_MS = 60_000;
const WATCHING_PAUSE_MS = 3000;
const FIRST_RETRY_MS = 1000;

/** Decides when sync rounds run: one at a time, soon after a request, and slower after failures. */
export class Scheduler {
  private running: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | undefined;
  private cancelTimer: Unsubscribe | undefined;
  private failures = 0;
  private watchers = 0;
  /** The server asked for a pause, which only its timer ends. */
  private isHeldBack = false;
  private isStopped = false;

  constructor(
    private readonly device: Pick<ServiceDevice, "clock" | "foreground">,
    private readonly round: () => Promise<void>,
  ) {}

  /** Runs a round that starts after this call. It never rejects. */
  now(): Promise<void> {
    this.waiting ??= this.running.then(() => {
      this.waiting = undefined;
      return (this.running = this.runRound());
    });
    return this.waiting;
  }

  /** Asks for a round, leaving the caller time to finish and draw first. */
  soon(): void {
    if (this.isStopped) return;
    this.device.clock.after(0, () => void this.now());
  }

  /** Runs a round every few seconds until the returned function is called. */
  watch(): Unsubscribe {
    this.watchers += 1;
    this.soon();
    return () => (this.watchers -= 1);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer?.();
    return this.running;
  }

  private async runRound(): Promise<void> {
    if (this.isStopped || this.isHeldBack) return;
    this.cancelTimer?.();
    let retryAfterMs = 0;
    try {
      await this.round();
      this.failures = 0;
    } catch (error) {
      this.failures += 1;
      if (error instanceof TryLater) ({ retryAfterMs } = error);
    }
    if (this.isStopped) return;
    this.isHeldBack = retryAfterMs > 0;
    this.cancelTimer = this.device.clock.after(retryAfterMs || this.pauseMs(), () => {
      this.isHeldBack = false;
      if (this.device.foreground.current()) void this.now();
    });
  }

  private pauseMs(): number {
    const usual = this.watchers > 0 ? WATCHING_PAUSE_MS : IDLE_PAUSE_MS;
    return this.failures > 0 ? Math.min(usual, FIRST_RETRY_MS * 2 ** (this.failures - 1)) : usual;
  }
}
