import { Turn } from "@/utils/slices";

/** How the caller follows a long read. Once `signal` is aborted, the read rejects. */
export interface Pace {
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

export class Pacer {
  private readonly turn = new Turn();

  constructor(private readonly pace: Pace) {}

  get isDue(): boolean {
    return this.turn.isOver || Boolean(this.pace.signal?.aborted);
  }

  /** Reports the share that is done, and lets the screen draw it and take a tap on Cancel. */
  async pause(share: number): Promise<void> {
    this.pace.onProgress?.(share);
    await this.turn.waitForNext();
    if (this.pace.signal?.aborted) throw new Error("The read was cancelled.");
  }
}
