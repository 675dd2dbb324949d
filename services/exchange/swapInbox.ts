import { createStore } from "zustand/vanilla";

import type { SwapAnswer } from "@/protocol/changes";
import type { Swap } from "@/protocol/swaps";
import type { CardReceipt } from "@/utils/card/receive";
import { localIsoDate } from "@/utils/dates/dates";

import type { Api } from "../api/api";
import type { Book } from "../book/book";
import type { Records } from "../storage/records";
import { StoredValue } from "../storage/storedValue";
import { placeCard, type KeepChoices } from "./placement";

interface Fetched {
  swaps: Swap[];
}

interface SwapInboxState extends Fetched {
  /** Held only in memory, so that a mis-tap can be mended: these can still be accepted. */
  dismissed: Swap[];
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

/** Cards that were sent back to the user. The list is kept, so that answering works offline. */
export class SwapInbox {
  readonly store = createStore<SwapInboxState>(() => ({ swaps: [], dismissed: [] }));

  private constructor(
    private readonly parts: SwapInboxParts,
    private readonly fetched: StoredValue<Fetched>,
    private readonly answered: Set<string>,
  ) {
    fetched.store.subscribe(() => this.publish());
    this.publish();
  }

  static async open(parts: SwapInboxParts): Promise<SwapInbox> {
    const { file } = parts.records;
    const fetched = await StoredValue.load<Fetched>(file, "inbox", { swaps: [] });
    const answers = await file.use((sql) =>
      sql.query<{ id: string }>("SELECT id FROM records WHERE type = 'swap'"),
    );
    return new SwapInbox(parts, fetched, new Set(answers.map(({ id }) => id)));
  }

  holdsCardOf(ownerId: string): boolean {
    return this.store.getState().swaps.some(({ cardSnapshot }) => cardSnapshot.ownerId === ownerId);
  }

  /** A sync round's step. */
  async refresh(): Promise<void> {
    await this.fetched.update({ swaps: await this.parts.api.swaps.list() });
  }

  /** Adds or updates the sender, and gives their entry's id. */
  async accept(swap: Swap, choices: KeepChoices): Promise<string> {
    const { book, newId } = this.parts;
    const metDate = localIsoDate(Date.parse(swap.createdAt));
    const personId = await placeCard(book, receiptOf(swap), {
      ...choices,
      metDate,
      newId: newId(),
    });
    await this.answer(swap.id, "accepted");
    return personId;
  }

  dismiss(id: string): Promise<void> {
    return this.answer(id, "dismissed");
  }

  forgetDismissed(): void {
    this.store.setState({ dismissed: [] });
  }

  private async answer(id: string, state: SwapAnswer): Promise<void> {
    await this.parts.records.write(() => [{ type: "swap", id, payload: { state } }]);
    this.answered.add(id);
    this.store.setState(({ swaps, dismissed }) => {
      const isOther = (swap: Swap): boolean => swap.id !== id;
      return {
        swaps: swaps.filter(isOther),
        dismissed:
          state === "dismissed"
            ? [...dismissed, ...swaps.filter((swap) => swap.id === id)]
            : dismissed.filter(isOther),
      };
    });
  }

  private publish(): void {
    const swaps = this.fetched.value.swaps.filter(({ id }) => !this.answered.has(id));
    this.store.setState({ swaps });
  }
}
