import type { StoreApi } from "zustand/vanilla";

import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import { MAIN_CODE_ID } from "@/protocol/codes";
import { personFieldSchemas } from "@/protocol/person";
import { shareCard } from "@/protocol/sharing";
import type { KeyValueStore } from "@/types/storage";
import { fieldsOf } from "@/utils/card/describe";
import { localIsoDate } from "@/utils/dates/dates";
import { readText, readWords } from "@/utils/forms/contactText";
import type { DetailChange } from "@/utils/people/merge";

import { lookUpCard, refreshFromCard, refuseOwnCode, swapTo, type ScannedCard } from "./cardLookup";
import { Delivery } from "./delivery";
import {
  isWaiting,
  upsert,
  waitingIn,
  withoutIds,
  withSwap,
  type ExchangeState,
  type OutgoingSwap,
  type PendingScan,
} from "./exchangeState";
import { ExchangeTable } from "./exchangeTable";
import { migrateQueues } from "./migrateQueues";
import { Occasions } from "./occasions";
import type { ExchangeParts } from "./parts";
import {
  answersIn,
  joinAnswers,
  resumableIn,
  withoutCarriedLines,
  type ScanAnswers,
} from "./pendingScans";
import {
  checkHowMet,
  entryWithCard,
  withAnswers,
  type KeepChoices,
  type PlannedEntry,
} from "./placement";

/** What the user answers on Scan result. */
export interface ScanChoices extends KeepChoices {
  name?: string;
  /** A failed scan of the same person, whose text this one takes over. */
  failedScanId?: string;
  sendBack?: boolean;
  /** The user's code to send back. Main, unless they have picked another. */
  codeId?: string;
}

type SwapChoice = Pick<PendingScan, "sendBack" | "codeId" | "fields">;

export function checkName(name: string): string {
  return readText(personFieldSchemas.firstName, readWords(name));
}

/** The scanner's side of an exchange: fetching a card, keeping it, and sending a swap. */
export class Exchange {
  readonly store: StoreApi<ExchangeState>;
  readonly occasion: Occasions;
  private readonly delivery: Delivery;

  private constructor(
    private readonly parts: ExchangeParts,
    private readonly table: ExchangeTable,
  ) {
    this.store = table.store;
    this.occasion = new Occasions(table, parts.book, parts.device);
    this.delivery = new Delivery(parts, table, this.occasion);
  }

  static async open(parts: ExchangeParts, storage: KeyValueStore): Promise<Exchange> {
    const table = await ExchangeTable.open(parts.records.file);
    await migrateQueues(storage, table);
    return new Exchange(parts, table);
  }

  /** How many scans and swaps can still be sent. */
  countUnsent(): number {
    return waitingIn(this.table.state).length;
  }

  /** Failed scans can never be sent, but what the user typed for them is only on this phone. */
  countFailedScansWithText(): number {
    return resumableIn(this.table.state.scans).length;
  }

  discardUnsent(): Promise<void> {
    return this.table.update(({ scans, swaps }) => ({
      scans: scans.filter((scan) => !isWaiting(scan)),
      swaps: swaps.filter((swap) => !isWaiting(swap)),
    }));
  }

  refuseOwnCode(token: string): void {
    refuseOwnCode(this.parts, token);
  }

  waitingScanOf(token: string): PendingScan | undefined {
    return this.table.state.scans.find((scan) => scan.token === token && isWaiting(scan));
  }

  /** Fetches a code's card and saves nothing. If the error is not final, the scan can be queued. */
  lookUp(token: string): Promise<ScannedCard> {
    return lookUpCard(this.parts, token);
  }

  /** Updates an entry by the codes that were scanned for it, and tells what changed. */
  refresh(personId: string): Promise<DetailChange[]> {
    return refreshFromCard(this.parts, personId);
  }

  /** Adds or updates the card's owner, and gives their entry's id. */
  keep(scanned: ScannedCard, choices: ScanChoices): Promise<string> {
    const { book, device } = this.parts;
    const { sendBack, ...swap } = this.swapChoiceOf(choices);
    return this.saveEntry(choices, {
      token: scanned.token,
      entryOf: (newId) => entryWithCard(book, scanned, { intoId: choices.intoId, newId }),
      swapOn: (metDate) => sendBack && swapTo(scanned, { ...swap, id: device.newId(), metDate }),
    });
  }

  /** Keeps a scan until its card can be fetched. A code that is queued again stays one scan. */
  queue(token: string, choices: ScanChoices): Promise<void> {
    return this.saveScan(token, choices, {});
  }

  /** Keeps what was typed for a code that turned out to be revoked, for the next scan to take. */
  keepForNextScan(token: string, choices: ScanChoices): Promise<void> {
    const failure = { kind: "revoked", message: CODE_INVALID_MESSAGE } as const;
    return this.saveScan(token, choices, { failure, lineKeptFor: "nextScan" });
  }

  /** Puts a failed scan back in the queue. It may then add again someone who was deleted. */
  retry(scanId: string): Promise<void> {
    const fresh = {
      failure: undefined,
      personId: undefined,
      savedAt: this.parts.records.clock.now(),
    };
    return this.table.update(({ scans }) => ({
      scans: scans.map((scan) => (scan.id === scanId ? { ...scan, ...fresh } : scan)),
    }));
  }

  /** Cancels a waiting scan or swap, or dismisses one that failed. */
  dismiss(id: string): Promise<void> {
    return this.table.update(({ scans, swaps }) => ({
      scans: withoutIds(scans, [id]),
      swaps: withoutIds(swaps, [id]),
    }));
  }

  /** A sync round's step: resolves waiting scans, then sends swaps. */
  deliver(): Promise<void> {
    return this.delivery.run();
  }

  private swapChoiceOf({ sendBack = false, codeId = MAIN_CODE_ID }: ScanChoices): SwapChoice {
    const shared = shareCard(this.parts.userId, this.parts.card.forCode(codeId).card);
    return { sendBack, codeId, fields: shared ? fieldsOf(shared) : [] };
  }

  /** The saved scans that a new one takes the place of, and their answers joined with its own. */
  private takeOver(
    token: string | undefined,
    { failedScanId, name = "", howMet, isSuggestion, metPlace, tags }: ScanChoices,
  ): { earlier: PendingScan[]; answers: ScanAnswers } {
    const earlier = this.table.state.scans.filter(
      (scan) => scan.id === failedScanId || scan.token === token,
    );
    const metDate = localIsoDate(this.parts.device.clock.now());
    const latest: ScanAnswers = {
      name: checkName(name),
      meetings: [{ howMet: checkHowMet(howMet), isSuggestion, metDate, metPlace, tags }],
    };
    return { earlier, answers: joinAnswers([...earlier.map(answersIn), latest]) };
  }

  private saveScan(token: string, choices: ScanChoices, more: Partial<PendingScan>): Promise<void> {
    const { book, device, records } = this.parts;
    const swap = this.swapChoiceOf(choices);
    return this.table.update((state) => {
      const { earlier, answers } = this.takeOver(token, choices);
      const [meeting, ...alsoMet] = answers.meetings;
      const scan: PendingScan = {
        id: earlier[0]?.id ?? device.newId(),
        token,
        scannedAt: earlier[0]?.scannedAt ?? new Date(device.clock.now()).toISOString(),
        savedAt: records.clock.now(),
        personId: book.store.getState().entries.find(({ person }) => person.cardToken === token)
          ?.person.id,
        name: answers.name,
        alsoMet,
        ...meeting,
        ...swap,
        ...more,
      };
      const others = state.scans.filter((held) => held.id === scan.id || !earlier.includes(held));
      return { ...this.occasion.renewal(state), scans: upsert(withoutCarriedLines(others), scan) };
    });
  }

  /** Saves an entry, takes its scans off the list and queues its swap, in one transaction. */
  private async saveEntry(choices: ScanChoices, plan: EntryPlan): Promise<string> {
    const { book, device } = this.parts;
    const { table } = this;
    let personId = device.newId();
    let next: Partial<ExchangeState> = {};
    await book.write(
      () => {
        const { earlier, answers } = this.takeOver(plan.token, choices);
        const { id, fields } = plan.entryOf(personId);
        const swap = plan.swapOn?.(answers.meetings[0].metDate);
        const { scans, swaps } = table.state;
        personId = id;
        next = {
          ...this.occasion.renewal(table.state),
          scans: withoutCarriedLines(scans.filter((scan) => !earlier.includes(scan))),
          swaps: swap ? withSwap(swaps, swap) : swaps,
        };
        return [{ id, fields: withAnswers(fields, answers) }];
      },
      { alongside: (sql) => table.stage(sql, () => next) },
    );
    return personId;
  }
}

interface EntryPlan {
  token?: string;
  entryOf: (newId: string) => PlannedEntry;
  swapOn?: (metDate: string) => OutgoingSwap | false;
}
