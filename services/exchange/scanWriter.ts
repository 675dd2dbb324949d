import { localIsoDate } from "@/utils/dates/dates";

import {
  upsert,
  withSwap,
  type ExchangeState,
  type OutgoingSwap,
  type PendingScan,
} from "./exchangeState";
import type { ExchangeTable } from "./exchangeTable";
import type { Occasions } from "./occasions";
import type { ExchangeParts } from "./parts";
import { answersIn, joinAnswers, withoutCarriedLines, type ScanAnswers } from "./pendingScans";
import {
  checkHowMet,
  checkName,
  withAnswers,
  type KeepChoices,
  type PlannedEntry,
} from "./bookEntry";

/** What the user answers on Scan result. */
export interface ScanChoices extends KeepChoices {
  /** What the user calls them, for want of their card. */
  name?: string;
  /** A saved scan of the same person, whose text this one takes over. */
  earlierScanId?: string;
  sendBack?: boolean;
  /** The user's code to send back. Main, unless they have picked another. */
  codeId?: string;
}

interface EntryPlan {
  token?: string;
  entryOf: (newId: string) => PlannedEntry;
  swapOn?: (metDate: string) => OutgoingSwap;
}

type ScanPlan = Pick<
  PendingScan,
  "token" | "sendBack" | "codeId" | "fields" | "failure" | "lineKeptFor"
>;

/** Saves a scan together with what earlier scans of that person hold, so that no line is dropped. */
export class ScanWriter {
  constructor(
    private readonly parts: ExchangeParts,
    private readonly table: ExchangeTable,
    private readonly occasions: Occasions,
  ) {}

  /** Saves an entry, takes its scans off the list and queues its swap, in one transaction. */
  async saveEntry(choices: ScanChoices, { token, entryOf, swapOn }: EntryPlan): Promise<string> {
    let personId = this.parts.device.newId();
    await this.table.updateWithBook(this.parts.book, (state) => {
      const { earlier, answers } = this.takeOver(state, token, choices);
      const { id, fields } = entryOf(personId);
      const swap = swapOn?.(answers.meetings[0].metDate);
      personId = id;
      return {
        ...this.occasions.renewal(),
        entry: { id, fields: withAnswers(fields, answers) },
        scans: withoutCarriedLines(state.scans.filter((scan) => !earlier.includes(scan))),
        swaps: swap ? withSwap(state.swaps, swap) : state.swaps,
      };
    });
    return personId;
  }

  /** Saves a scan that has no card yet, and gives its id. */
  async saveScan(choices: ScanChoices, plan: ScanPlan): Promise<string> {
    const { book, device, records } = this.parts;
    let id = device.newId();
    await book.whenLoaded();
    await this.table.update((state) => {
      const { earlier, answers } = this.takeOver(state, plan.token, choices);
      const [meeting, ...alsoMet] = answers.meetings;
      // A request that is out for the same code must still find its scan.
      id = earlier.find(({ token }) => token === plan.token)?.id ?? id;
      const scan: PendingScan = {
        ...plan,
        ...meeting,
        id,
        alsoMet,
        name: answers.name,
        personId: book.withCardToken(plan.token)?.id,
        scannedAt: earlier[0]?.scannedAt ?? new Date(device.clock.now()).toISOString(),
        savedAt: records.clock.timeOfAct(),
      };
      const others = state.scans.filter((held) => held.id === id || !earlier.includes(held));
      return { ...this.occasions.renewal(), scans: upsert(withoutCarriedLines(others), scan) };
    });
    return id;
  }

  /** The saved scans that a new one takes the place of, and their answers joined with its own. */
  private takeOver(
    { scans }: ExchangeState,
    token: string | undefined,
    { earlierScanId, name = "", howMet, isSuggestion, metPlace, tags }: ScanChoices,
  ): { earlier: PendingScan[]; answers: ScanAnswers } {
    const earlier = scans.filter((scan) => scan.id === earlierScanId || scan.token === token);
    const metDate = localIsoDate(this.parts.device.clock.now());
    const latest: ScanAnswers = {
      name: checkName(name),
      meetings: [{ howMet: checkHowMet(howMet), isSuggestion, metDate, metPlace, tags }],
    };
    return { earlier, answers: joinAnswers([...earlier.map(answersIn), latest]) };
  }
}
