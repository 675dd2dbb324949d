import type { Clock } from "@/types/system";

// A third of a request's timeout, which leaves room for two others on the same link.
const TARGET_MS = 3000;
// About two seconds at 64 kbit/s.
const FIRST_SIZE = 16_000;
const SMALLEST_SIZE = 2000;
const QUICK_GROWTH = 8;
const GROWTH_AFTER_TIMEOUT = 1.25;

/** How much to send or ask for at once, going by how long the last transfer took. */
export class TransferSize {
  value = FIRST_SIZE;
  private growth = QUICK_GROWTH;

  constructor(
    private readonly clock: Clock,
    private readonly largest: number,
  ) {}

  /** The link may have become slow since the last round. */
  startSmall(): void {
    this.value = Math.min(this.value, FIRST_SIZE);
  }

  /** Times a transfer of `size`. One that fails quickly says nothing of speed. */
  async measure<T>(
    size: number,
    transfer: () => Promise<T>,
    wasFull: (result: T) => boolean = () => true,
  ): Promise<T> {
    const startedAt = this.clock.elapsed();
    const speed = (): number => TARGET_MS / (this.clock.elapsed() - startedAt);
    try {
      const result = await transfer();
      if (speed() >= 1 && wasFull(result)) this.growTo(size * Math.min(speed(), this.growth));
      return result;
    } catch (error) {
      // Some links pass a short burst quickly, and then all but stall.
      if (speed() < 1) this.growth = GROWTH_AFTER_TIMEOUT;
      throw error;
    } finally {
      if (speed() < 1) this.value = Math.max(SMALLEST_SIZE, Math.floor(size * speed()));
    }
  }

  private growTo(size: number): void {
    this.value = Math.min(this.largest, Math.max(this.value, Math.floor(size)));
    if (this.value > this.largest / QUICK_GROWTH) this.growth = QUICK_GROWTH;
  }
}
