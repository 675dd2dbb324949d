import { isFinal } from "../errors";
import { lookUpCard, swapTo } from "./cardLookup";
import {
  upsert,
  waitingIn,
  without,
  withSwap,
  type ExchangeState,
  type Failure,
  type OutgoingSwap,
  type PendingScan,
  type Queued,
} from "./exchangeState";
import type { ExchangeTable, Outcome } from "./exchangeTable";
import { DeletedSinceScanError, failureOf } from "./failures";
import type { Occasions } from "./occasions";
import type { ExchangeParts } from "./parts";
import { answersIn, holdsTypedText } from "./pendingScans";
import { entryWithCard, withAnswers, type PlannedEntry } from "./bookEntry";

/** Works off the waiting scans and swaps. */
export class Delivery {
  /** How often each token's request has failed since the launch. */
  private readonly failureCounts = new Map<string, number>();

  constructor(
    private readonly parts: ExchangeParts,
    private readonly table: ExchangeTable,
    private readonly occasions: Occasions,
  ) {}

  async run(): Promise<void> {
    const tried = new Set<Queued>();
    for (let item = this.nextUntried(tried); item; item = this.nextUntried(tried)) {
      tried.add(item);
      try {
        await ("howMet" in item ? this.resolveScan(item) : this.sendSwap(item));
      } catch (error) {
        this.failureCounts.set(item.token, this.failureCountOf(item) + 1);
        if (!isFinal(error)) throw error;
        const failure = failureOf(error);
        await ("howMet" in item ? this.failScan(item, failure) : this.failSwap(item, failure));
      }
    }
  }

  /** What keeps failing goes last, so that it can't hold the others back for good. */
  private nextUntried(tried: ReadonlySet<Queued>): PendingScan | OutgoingSwap | undefined {
    return waitingIn(this.table.state)
      .filter((item) => !tried.has(item))
      .sort((left, right) => this.failureCountOf(left) - this.failureCountOf(right))[0];
  }

  private failureCountOf({ token }: Queued): number {
    return this.failureCounts.get(token) ?? 0;
  }

  private async resolveScan(waiting: PendingScan): Promise<void> {
    const { book, device } = this.parts;
    const scanned = await lookUpCard(this.parts, waiting.token);
    await this.commit(waiting, (scan, { scans, swaps }) => {
      const { id, fields } = entryWithCard(book, scanned, {
        intoId: scan.personId,
        newId: device.newId(),
        unattended: true,
      });
      if (scan.personId && !book.get(id)) throw new DeletedSinceScanError(scanned.card.displayName);
      return {
        entry: { id, fields: withAnswers(fields, answersIn(scan)) },
        scans: without(scans, scan.id),
        swaps: scan.sendBack ? withSwap(swaps, swapTo(scanned, scan)) : swaps,
      };
    });
  }

  /** The line of a revoked scan goes to its person if they are known, and is kept otherwise. */
  failScan(waiting: PendingScan, failure: Failure): Promise<void> {
    return this.commit(waiting, (scan, { scans }) => {
      const failed = (lineKeptFor?: PendingScan["lineKeptFor"]): Outcome => ({
        scans: upsert(scans, { ...scan, failure, lineKeptFor }),
      });
      if (failure.kind !== "revoked" || !holdsTypedText(scan)) return failed();
      const entry = this.knownEntryWithAnswers(scan);
      if (entry) return { entry, ...failed("entry") };
      // At an occasion the next scan is most likely of someone else, and is saved with one tap.
      return failed(this.occasions.current() ? undefined : "nextScan");
    });
  }

  private knownEntryWithAnswers(scan: PendingScan): PlannedEntry | undefined {
    const { book } = this.parts;
    const person = book.withCardToken(scan.token) ?? book.get(scan.personId ?? "");
    try {
      return person && { id: person.id, fields: withAnswers(person, answersIn(scan)) };
    } catch (error) {
      if (isFinal(error)) return undefined;
      throw error;
    }
  }

  /**
   * Saves a scan's outcome in one transaction. The scan is read afresh, since the user can cancel
   * or edit it while its request is out.
   */
  private commit(
    { id, savedAt }: PendingScan,
    outcomeOf: (scan: PendingScan, state: ExchangeState) => Outcome,
  ): Promise<void> {
    const plan = (state: ExchangeState): Outcome => {
      const scan = state.scans.find((held) => held.id === id);
      return scan ? outcomeOf(scan, state) : {};
    };
    return this.table.updateWithBook(this.parts.book, plan, savedAt);
  }

  private async sendSwap({ id, token, codeId, fields, metDate }: OutgoingSwap): Promise<void> {
    // The server makes the snapshot, so it must first have every change that bears on it.
    if (this.parts.card.hasUnsentFor(codeId)) return;
    await this.parts.api.swaps.send(token, id, fields, { codeId, metDate });
    await this.table.update(({ swaps }) => ({ swaps: without(swaps, id) }));
  }

  private failSwap({ id }: OutgoingSwap, failure: Failure): Promise<void> {
    return this.table.update(({ swaps }) => ({
      swaps: swaps.map((swap) => (swap.id === id ? { ...swap, failure } : swap)),
    }));
  }
}
