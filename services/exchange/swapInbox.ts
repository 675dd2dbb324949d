import { createStore } from "zustand/vanilla";

import { personSchema } from "@/protocol/person";
import type { SwapAnswer } from "@/protocol/recordTypes";
import type { Swap } from "@/protocol/swaps";
import type { Database } from "@/types/storage";
import type { Unsubscribe } from "@/types/system";
import { matchesForCard } from "@/utils/card/matches";
import type { CardReceipt } from "@/utils/card/receive";
import { localIsoDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import { mapPaced } from "@/utils/slices";

import type { Api } from "../api/api";
import type { Book, PersonWrite } from "../book/book";
import { inTransaction, writeMeta } from "../storage/bookFile";
import type { Records, WriteOptions } from "../storage/records";
import { entryWithCard, withAnswers, type KeepChoices } from "./bookEntry";
import type { ScanAnswers } from "./pendingScans";
import {
  deleteSwaps,
  hasSwapFrom,
  readSwapIds,
  readSwaps,
  readTotals,
  savePage,
  type InboxTotals,
} from "./swapTable";

const VERSION_KEY = "inboxVersion";
const LISTED_AT_A_TIME = 20;
const ACCEPTED_AT_A_TIME = 200;

interface SwapInboxState extends InboxTotals {
  /** The oldest of those that wait. `listMore` adds to them. */
  swaps: Swap[];
  /** Held only in memory, so that a mis-tap can be mended: these can still be accepted. */
  dismissed: Swap[];
  /** This phone has not fetched the inbox yet, or the server has more pages of it. */
  downloading: boolean;
}

interface SwapInboxParts {
  api: Api;
  book: Book;
  records: Records;
  newId: () => string;
}

export function receiptOf(swap: Swap): CardReceipt {
  return { card: swap.cardSnapshot, takenAt: swap.createdAt };
}

export function metDateOf(swap: Swap): string {
  return swap.metDate ?? localIsoDate(Date.parse(swap.createdAt));
}

/** Whether the sender is in the book for certain, perhaps, or not at all. */
export function bookMatchOf(book: Book, { cardSnapshot }: Swap): "known" | "possible" | undefined {
  if (book.withCardOwner(cardSnapshot.ownerId)) return "known";
  return matchesForCard(cardSnapshot, book).length > 0 ? "possible" : undefined;
}

/** The swaps that wait for the user's answer. The phone keeps them, so that it works offline. */
export class SwapInbox {
  readonly store = createStore<SwapInboxState>(() => ({
    count: 0,
    newestAt: "",
    swaps: [],
    dismissed: [],
    downloading: false,
  }));
  private readonly arrivalListeners = new Set<(swap: Swap) => void>();
  private listLimit = LISTED_AT_A_TIME;

  private constructor(private readonly parts: SwapInboxParts) {}

  static async open(parts: SwapInboxParts): Promise<SwapInbox> {
    const inbox = new SwapInbox(parts);
    const { file } = parts.records;
    const downloading = (await file.get(VERSION_KEY)) === null;
    inbox.store.setState({ ...(await file.use((sql) => inbox.readList(sql))), downloading });
    return inbox;
  }

  holdsCardOf(ownerId: string): Promise<boolean> {
    return this.parts.records.file.use((sql) => hasSwapFrom(sql, ownerId));
  }

  /** Of several swaps that arrive together, the listener hears of the last. */
  onArrival(listener: (swap: Swap) => void): Unsubscribe {
    this.arrivalListeners.add(listener);
    return () => this.arrivalListeners.delete(listener);
  }

  /**
   * A sync round's step. Unless the phone has the server's `version` of the inbox, it fetches one
   * page of what changed, and says whether there is more.
   */
  async catchUp(version: number): Promise<boolean> {
    const { file } = this.parts.records;
    const held = await file.get(VERSION_KEY);
    if (held === String(version)) return false;
    const page = await this.parts.api.swaps.inboxPage(Number(held));
    const downloading = !page.waiting;
    await file.use(async (sql) => {
      const arrived = await inTransaction(sql, async () => {
        await writeMeta(sql, VERSION_KEY, String(page.cursor));
        return savePage(sql, page);
      });
      this.store.setState({ ...(await this.readList(sql)), downloading });
      const last = arrived.at(-1);
      if (last && !downloading) this.arrivalListeners.forEach((listener) => listener(last));
    });
    return downloading;
  }

  listMore(): Promise<void> {
    return this.parts.records.file.use(async (sql) => {
      const { swaps, count } = this.store.getState();
      if (swaps.length === count) return;
      this.listLimit += LISTED_AT_A_TIME;
      this.store.setState(await this.readList(sql, swaps));
    });
  }

  /** For when the user leaves the list: lets go of what it grew by, and of the dismissed swaps. */
  resetList(): void {
    this.listLimit = LISTED_AT_A_TIME;
    this.store.setState(({ swaps }) => ({ swaps: swaps.slice(0, this.listLimit), dismissed: [] }));
  }

  /** Adds or updates the sender, and gives their entry's id. */
  async accept(swap: Swap, choices: KeepChoices): Promise<string> {
    let personId = "";
    const plan = (): PersonWrite[] => {
      const write = this.entryFor(swap, choices);
      personId = write.id;
      return [write];
    };
    await this.parts.book.write(plan, this.answerOptions([swap.id], "accepted"));
    return personId;
  }

  /**
   * Accepts every swap that needs no choice of the user's, and says how many those were. Any that
   * arrive meanwhile stay: the user wasn't asked.
   */
  async acceptAll(choicesFor: (swap: Swap) => KeepChoices): Promise<number> {
    const { book, records } = this.parts;
    const { newestAt } = this.store.getState();
    let total = 0;
    let batch: Swap[] = [];
    do {
      const after = batch.at(-1);
      const swaps = await records.file.use((sql) => readSwaps(sql, after, ACCEPTED_AT_A_TIME));
      const acceptedIds: string[] = [];
      const acceptOne = (swap: Swap): PersonWrite[] => {
        if (swap.createdAt > newestAt) return [];
        const write = this.entryIfCertain(swap, choicesFor(swap));
        if (write) acceptedIds.push(swap.id);
        return write ? [write] : [];
      };
      const plan = async (): Promise<PersonWrite[]> => (await mapPaced(swaps, acceptOne)).flat();
      await book.write(plan, this.answerOptions(acceptedIds, "accepted"));
      total += acceptedIds.length;
      batch = swaps;
    } while (batch.length === ACCEPTED_AT_A_TIME);
    return total;
  }

  dismiss(id: string): Promise<void> {
    const keepable = this.store.getState().swaps.filter((swap) => swap.id === id);
    return this.parts.records.write(() => [], this.answerOptions([id], "dismissed", keepable));
  }

  /** Says how many it dismissed. Any that came after `newestAt` stay: the user wasn't asked. */
  async dismissAll(newestAt: string): Promise<number> {
    const { records } = this.parts;
    const ids = await records.file.use((sql) => readSwapIds(sql, newestAt));
    await records.write(() => [], this.answerOptions(ids, "dismissed"));
    return ids.length;
  }

  private entryFor(swap: Swap, { intoId, ...meeting }: KeepChoices): PersonWrite {
    const { book, newId } = this.parts;
    const { id, fields } = entryWithCard(book, receiptOf(swap), { intoId, newId: newId() });
    const answers: ScanAnswers = { name: "", meetings: [{ ...meeting, metDate: metDateOf(swap) }] };
    return { id, fields: withAnswers(fields, answers) };
  }

  /** Gives nothing for a possible match, or for a card that would fail the whole write. */
  private entryIfCertain(swap: Swap, choices: KeepChoices): PersonWrite | undefined {
    if (bookMatchOf(this.parts.book, swap) === "possible") return undefined;
    try {
      const entry = this.entryFor(swap, choices);
      return personSchema.safeParse(entry.fields).success ? entry : undefined;
    } catch (error) {
      if (error instanceof UserError) return undefined;
      throw error;
    }
  }

  /** Makes a write answer these swaps in its own transaction. Its plan may still add to `ids`. */
  private answerOptions(ids: string[], state: SwapAnswer, keepable: Swap[] = []): WriteOptions {
    return {
      withRecords: () => ids.map((id) => ({ type: "swap", id, payload: { state } })),
      alongside: async (sql) => {
        const answered = new Set(ids);
        const others = (swaps: Swap[]): Swap[] => swaps.filter(({ id }) => !answered.has(id));
        await deleteSwaps(sql, ids);
        const list = await this.readList(sql, others(this.store.getState().swaps));
        return () =>
          this.store.setState(({ dismissed }) => ({
            ...list,
            dismissed: [...others(dismissed), ...keepable],
          }));
      },
    };
  }

  /** Reads only the swaps that follow `listed`, so that an answer costs the same at any length. */
  private async readList(sql: Database, listed: Swap[] = []): Promise<Partial<SwapInboxState>> {
    const room = Math.max(0, this.listLimit - listed.length);
    const swaps = [...listed, ...(await readSwaps(sql, listed.at(-1), room))];
    return { swaps, ...(await readTotals(sql)) };
  }
}
