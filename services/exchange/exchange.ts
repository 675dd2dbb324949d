import type { StoreApi } from "zustand/vanilla";

import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import type { ServiceDevice } from "@/types/device";
import type { KeyValueStore } from "@/types/storage";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { localIsoDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import type { DetailChange } from "@/utils/people/merge";

import type { Api } from "../api/api";
import type { Book } from "../book/book";
import type { CardCode } from "../card/cardCode";
import type { OwnCard } from "../card/ownCard";
import { isFinal } from "../errors";
import { StoredValue } from "../storage/storedValue";
import { checkHowMet, placeCard, type KeepChoices } from "./placement";

interface Queued {
  id: string;
  token: string;
  /** Why it can never be done. It then stays, as a notice, until the user dismisses it. */
  failure?: string;
}

/** A scan whose card could not be fetched at the time. */
export interface PendingScan extends Queued {
  scannedAt: string;
  /** The day where the user stood, which a later time zone must not move. */
  metDate: string;
  howMet: string;
  sendBack: boolean;
}

/** The user's card on its way back to someone. Its id makes a retry harmless. */
export interface CardBack extends Queued {
  recipientName: string;
}

export interface ExchangeState {
  scans: PendingScan[];
  cardsBack: CardBack[];
  lastHowMet: string;
}

export type ScannedCard = Required<CardReceipt>;

export interface ScanChoices extends KeepChoices {
  sendBack: boolean;
}

interface ExchangeParts {
  device: Pick<ServiceDevice, "clock" | "newId">;
  userId: string;
  api: Api;
  book: Book;
  card: OwnCard;
  code: CardCode;
}

export const OWN_CODE_MESSAGE = "This is your own code.";

function isWaiting({ failure }: Queued): boolean {
  return failure === undefined;
}

function without<T extends Queued>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** The scanner's side of an exchange: fetching a card, keeping it, and sending one back. */
export class Exchange {
  readonly store: StoreApi<ExchangeState>;

  private constructor(
    private readonly parts: ExchangeParts,
    private readonly saved: StoredValue<ExchangeState>,
  ) {
    this.store = saved.store;
  }

  static async open(parts: ExchangeParts, storage: KeyValueStore): Promise<Exchange> {
    const empty: ExchangeState = { scans: [], cardsBack: [], lastHowMet: "" };
    return new Exchange(parts, await StoredValue.load(storage, "exchange", empty));
  }

  get waitingCount(): number {
    const { scans, cardsBack } = this.saved.value;
    return [...scans, ...cardsBack].filter(isWaiting).length;
  }

  refuseOwnCode(token: string): void {
    if (token === this.parts.code.store.getState().live?.token)
      throw new UserError(OWN_CODE_MESSAGE);
  }

  waitingScanOf(token: string): PendingScan | undefined {
    return this.saved.value.scans.find((scan) => scan.token === token && isWaiting(scan));
  }

  /** Fetches a code's card and saves nothing. If the error is not final, the scan can be queued. */
  async lookUp(token: string): Promise<ScannedCard> {
    const { api, userId, device } = this.parts;
    this.refuseOwnCode(token);
    const card = await api.resolveCard(token);
    if (card.ownerId === userId) throw new UserError(OWN_CODE_MESSAGE);
    return { card, token, takenAt: new Date(device.clock.now()).toISOString() };
  }

  /** Adds or updates the card's owner, and gives their entry's id. */
  async keep(scanned: ScannedCard, { sendBack, ...choices }: ScanChoices): Promise<string> {
    const { book, device } = this.parts;
    const metDate = localIsoDate(device.clock.now());
    const personId = await placeCard(book, scanned, { ...choices, metDate, newId: device.newId() });
    await this.saved.update(({ lastHowMet }) => ({
      lastHowMet: choices.howMet === choices.replaces ? lastHowMet : checkHowMet(choices.howMet),
      ...(sendBack && this.withCardBack(scanned, device.newId())),
    }));
    return personId;
  }

  /** Keeps a scan until its card can be fetched. Queueing a code again rewrites its scan. */
  async queue(token: string, choices: ScanChoices): Promise<void> {
    const { clock, newId } = this.parts.device;
    const howMet = checkHowMet(choices.howMet);
    await this.saved.update(({ scans }) => {
      const scan = this.waitingScanOf(token) ?? {
        id: newId(),
        token,
        scannedAt: new Date(clock.now()).toISOString(),
        metDate: localIsoDate(clock.now()),
      };
      return {
        scans: [...without(scans, scan.id), { ...scan, howMet, sendBack: choices.sendBack }],
        lastHowMet: howMet,
      };
    });
  }

  /** Cancels a waiting scan or card, or dismisses one that failed. */
  dismiss(id: string): Promise<void> {
    return this.saved.update(({ scans, cardsBack }) => ({
      scans: without(scans, id),
      cardsBack: without(cardsBack, id),
    }));
  }

  /** Updates an entry by the code that was scanned for it, and tells what changed. */
  async refresh(personId: string): Promise<DetailChange[]> {
    const { book } = this.parts;
    const token = book.get(personId)?.cardToken;
    if (!token) throw new UserError(CODE_INVALID_MESSAGE);
    const scanned = await this.lookUp(token);
    let changes: DetailChange[] = [];
    await book.write(() => {
      const person = book.get(personId);
      if (!person) return [];
      const merged = receiveCard(person, scanned);
      ({ changes } = merged);
      return [{ id: personId, fields: merged.fields }];
    });
    return changes;
  }

  /** A sync round's step: resolves waiting scans, then sends cards back. */
  async deliver(): Promise<void> {
    await this.workThrough("scans", (scan) => this.resolve(scan));
    await this.workThrough("cardsBack", (cardBack) => this.sendBack(cardBack));
  }

  private async workThrough(
    queue: "scans" | "cardsBack",
    work: (item: Queued) => Promise<void>,
  ): Promise<void> {
    for (const item of this.saved.value[queue].filter(isWaiting)) {
      try {
        await work(item);
      } catch (error) {
        if (!isFinal(error)) throw error;
        await this.saved.update((state) => ({
          [queue]: state[queue].map((other) =>
            other.id === item.id ? { ...other, failure: error.message } : other,
          ),
        }));
      }
    }
  }

  private async resolve({ id, token }: Queued): Promise<void> {
    const { book, device } = this.parts;
    const scanned = await this.lookUp(token);
    // The user may have cancelled or rewritten it while the request was out.
    const scan = this.saved.value.scans.find((other) => other.id === id);
    if (!scan) return;
    const { howMet, metDate } = scan;
    await placeCard(book, scanned, { howMet, metDate, newId: device.newId(), unattended: true });
    // Last, so that a crash repeats the scan, which changes nothing, and never loses it.
    await this.saved.update(({ scans }) => ({
      scans: without(scans, id),
      ...(scan.sendBack && this.withCardBack(scanned, id)),
    }));
  }

  private async sendBack({ id, token }: Queued): Promise<void> {
    // The server makes the snapshot, so it must have the name and every switch first.
    const { unsent } = this.parts.card.store.getState();
    if (unsent.some((record) => record.type === "share" || record.id === "displayName")) return;
    if (!this.saved.value.cardsBack.some((other) => other.id === id)) return;
    await this.parts.api.sendCardBack(token, id);
    await this.dismiss(id);
  }

  private withCardBack({ card, token }: ScannedCard, id: string): Pick<ExchangeState, "cardsBack"> {
    const others = this.saved.value.cardsBack.filter((other) => other.token !== token);
    return { cardsBack: [...others, { id, token, recipientName: card.displayName }] };
  }
}
