import { z } from "zod";

import type { Clock } from "@/types/system";

import type { BookFile } from "./bookFile";
import { StoredValue } from "./storedValue";

// A reply that took longer was held up, as by a suspended app, and its time is out of date.
const SLOWEST_REPLY_MS = 10_000;
const NOTABLE_SHIFT_MS = 1000;
const SAVE_EVERY_MS = 60_000;

const readingSchema = z.object({
  /** The server's time minus the phone's. */
  offset: z.number().default(0),
  heardAt: z.number().default(0),
});

type Reading = z.infer<typeof readingSchema>;

/** The server's time as last heard, run on by the phone. Edits are stamped by it. */
export class ServerClock {
  private reading: Reading;
  private elapsedAtReading: number;
  private hasHeard = false;

  private constructor(
    readonly phone: Clock,
    private readonly saved: StoredValue<Reading>,
  ) {
    this.reading = saved.value;
    this.elapsedAtReading = phone.elapsed();
  }

  static async open(file: BookFile, phone: Clock): Promise<ServerClock> {
    return new ServerClock(phone, await StoredValue.open(file, "clock", readingSchema));
  }

  now(): number {
    return Math.max(this.phone.now() + this.reading.offset, this.earliest());
  }

  /** The `madeAt` of an act that is written later. With no time ever heard, it counts from then. */
  timeOfAct(): number {
    return this.reading.heardAt > 0 ? this.now() : Number.MAX_SAFE_INTEGER;
  }

  /** The least that it can be, however the phone's clock has been set. */
  earliest(): number {
    return Math.floor(this.reading.heardAt + this.phone.elapsed() - this.elapsedAtReading);
  }

  /** False from a launch, a sleep or a change of the phone's clock until the server is next heard. */
  isSure(): boolean {
    const drift = this.phone.now() + this.reading.offset - this.earliest();
    return this.hasHeard && Math.abs(drift) <= NOTABLE_SHIFT_MS;
  }

  /** Takes the time from the reply to a request that has just been sent. */
  async hear<Reply extends { now: string }>(request: Promise<Reply>): Promise<Reply> {
    const sentAt = this.phone.now();
    const reply = await request;
    const [heardAt, receivedAt] = [Date.parse(reply.now), this.phone.now()];
    if (Math.abs(receivedAt - sentAt) <= SLOWEST_REPLY_MS) {
      this.reading = { heardAt, offset: heardAt - receivedAt };
      this.elapsedAtReading = this.phone.elapsed();
      this.hasHeard = true;
      // A full disk must not lose the reply. The next one tries again.
      await this.save().catch(() => undefined);
    }
    return reply;
  }

  /** Keeps the reading for the next launch, if it is news. */
  private async save(): Promise<void> {
    const { reading, saved } = this;
    const hasShifted = Math.abs(reading.offset - saved.value.offset) > NOTABLE_SHIFT_MS;
    if (hasShifted || reading.heardAt > saved.value.heardAt + SAVE_EVERY_MS)
      await saved.update(reading);
  }
}
