import type { Clock } from "@/types/system";
import { messageOf } from "@/utils/errors";

import type { Exchange } from "./exchange";
import type { ScannedCode } from "./scannedCode";

/** A code counts as in view for this long after the camera last reported it. */
export const IN_VIEW_MS = 2000;

/** A "repeat" was opened or closed already, and is often still in view after its result. */
export type Sighting =
  | { kind: "new"; code: ScannedCode }
  | { kind: "repeat"; code: ScannedCode }
  | { kind: "refusal"; message: string };

/** Steadies the camera's reports, which name each code in view in turn, many times a second. */
export class CameraReader {
  private readonly handled = new Set<string>();
  private offer?: { text: string; seenAt: number };

  constructor(
    private readonly exchange: Pick<Exchange, "readCodes">,
    private readonly clock: Pick<Clock, "elapsed">,
  ) {}

  /** Gives nothing for a report that leaves the offer on screen as it is. */
  read(text: string): Sighting | undefined {
    try {
      if (this.yieldsToOffer(text)) return undefined;
      const code = this.exchange.readCodes([text]);
      return { kind: this.handled.has(text) ? "repeat" : "new", code };
    } catch (error) {
      return this.offer ? undefined : { kind: "refusal", message: messageOf(error) };
    }
  }

  markOffered({ text }: ScannedCode): void {
    this.offer = { text, seenAt: this.clock.elapsed() };
  }

  /** The code was opened, or its offer was closed. */
  markHandled({ text }: ScannedCode): void {
    this.handled.add(text);
    this.offer = undefined;
  }

  forgetHandled(): void {
    this.handled.clear();
  }

  /** A printed card may show two codes. The offer goes to the one that holds more, and stays. */
  private yieldsToOffer(text: string): boolean {
    const { offer, clock, exchange } = this;
    if (!offer) return false;
    if (text === offer.text) offer.seenAt = clock.elapsed();
    if (text === offer.text || this.handled.has(text)) return true;
    const isOfferInView = clock.elapsed() - offer.seenAt < IN_VIEW_MS;
    return isOfferInView && exchange.readCodes([offer.text, text]).text === offer.text;
  }
}
