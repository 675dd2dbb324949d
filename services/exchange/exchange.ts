import type { StoreApi } from "zustand/vanilla";

import { CODE_INVALID_MESSAGE, type ShareField } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";
import type { ServiceDevice } from "@/types/device";
import type { KeyValueStore } from "@/types/storage";
import { fieldsOf } from "@/utils/card/describe";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { localIsoDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import type { DetailChange } from "@/utils/people/merge";

import type { Api } from "../api/api";
import type { Book } from "../book/book";
import type { CardCode } from "../card/cardCode";
import type { OwnCard } from "../card/ownCard";
import { isFinal } from "../errors";
import type { RecordKey } from "../storage/records";
import { StoredValue } from "../storage/storedValue";
import { checkHowMet, placeCard, type KeepChoices } from "./placement";
import {
  isWaiting,
  waitingIn,
  withCardBack,
  withFailure,
  without,
  type CardBack,
  type PendingScan,
  type Queued,
  type Queues,
} from "./queues";
import type { SwapInbox } from "./swapInbox";

interface ExchangeState extends Queues {
  lastHowMet: string;
}

export type ScannedCard = Required<CardReceipt>;

interface ScanChoices extends KeepChoices {
  sendBack: boolean;
}

interface ExchangeParts {
  device: Pick<ServiceDevice, "clock" | "newId">;
  userId: string;
  api: Api;
  book: Book;
  card: OwnCard;
  code: CardCode;
  inbox: SwapInbox;
}

export const OWN_CODE_MESSAGE = "This is your own code.";

/** Only a line that the user wrote is offered for the next scan. */
function lineToOffer({ howMet, replaces, isSuggestion }: KeepChoices): Partial<ExchangeState> {
  return isSuggestion || howMet === replaces ? {} : { lastHowMet: checkHowMet(howMet) };
}

/** The scanner's side of an exchange: fetching a card, keeping it, and sending one back. */
export class Exchange {
  readonly store: StoreApi<ExchangeState>;
  /** How often each token's request has failed since the launch. */
  private readonly setbacks = new Map<string, number>();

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
    return waitingIn(this.saved.value).length;
  }

  /** How many scans and swaps can still be sent. */
  countUnsent(): number {
    return waitingIn(this.saved.value).length;
  }

  /** Failed scans can never be sent, but what the user typed for them is only on this phone. */
  countFailedScansWithText(): number {
    return this.saved.value.scans.filter((scan) => !isWaiting(scan) && !scan.isSuggestion).length;
  }

  discardUnsent(): Promise<void> {
    return this.saved.update({ scans: [], cardsBack: [] });
  }

  refuseOwnCode(token: string): void {
    if (token === this.parts.code.store.getState().live?.token) {
      throw new UserError(OWN_CODE_MESSAGE);
    }
  }

  waitingScanOf(token: string): PendingScan | undefined {
    return this.saved.value.scans.find((scan) => scan.token === token && isWaiting(scan));
  }

  /** Fetches a code's card and saves nothing. If the error is not final, the scan can be queued. */
  async lookUp(token: string): Promise<ScannedCard> {
    const { api, inbox, userId } = this.parts;
    this.refuseOwnCode(token);
    const receipt = await api.cards.resolveCard(token);
    if (receipt.card.ownerId === userId) throw new UserError(OWN_CODE_MESSAGE);
    return { ...receipt, token, overtakesSwap: inbox.holdsCardOf(receipt.card.ownerId) };
  }

  /**
   * Adds or updates the card's owner, and gives their entry's id. These answers take the place of
   * those in a waiting scan of the same code.
   */
  async keep(scanned: ScannedCard, { sendBack, ...choices }: ScanChoices): Promise<string> {
    const { book, device } = this.parts;
    const fields = this.sharedFields();
    const earlier = this.waitingScanOf(scanned.token);
    const metDate = earlier?.metDate ?? localIsoDate(device.clock.now());
    const personId = await placeCard(book, scanned, { ...choices, metDate, newId: device.newId() });
    await this.saved.update((state) => {
      const rest = without(state, earlier?.id);
      return {
        ...(sendBack ? withCardBack(rest, scanned, { id: device.newId(), fields }) : rest),
        ...lineToOffer(choices),
      };
    });
    return personId;
  }

  /** Keeps a scan until its card can be fetched. Queueing a code again rewrites its scan. */
  async queue(token: string, choices: ScanChoices): Promise<void> {
    const { clock, newId } = this.parts.device;
    const howMet = checkHowMet(choices.howMet);
    const { isSuggestion, sendBack } = choices;
    const answers = { howMet, isSuggestion, sendBack, fields: this.sharedFields() };
    await this.saved.update((state) => {
      const scan = this.waitingScanOf(token) ?? {
        id: newId(),
        token,
        scannedAt: new Date(clock.now()).toISOString(),
        metDate: localIsoDate(clock.now()),
      };
      return {
        scans: [...without(state, scan.id).scans, { ...scan, ...answers }],
        ...lineToOffer(choices),
      };
    });
  }

  /** Cancels a waiting scan or card, or dismisses one that failed. */
  dismiss(id: string): Promise<void> {
    return this.saved.update((state) => without(state, id));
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
    const tried = new Set<Queued>();
    for (let item = this.nextBut(tried); item; item = this.nextBut(tried)) {
      const { id, token } = item;
      tried.add(item);
      try {
        await ("howMet" in item ? this.resolve(item) : this.sendBack(item));
      } catch (error) {
        this.setbacks.set(token, this.setbacksOf(item) + 1);
        if (!isFinal(error)) throw error;
        await this.saved.update((state) => withFailure(state, id, error.message));
      }
    }
  }

  private sharedFields(): ShareField[] {
    const shared = shareCard(this.parts.userId, this.parts.card.store.getState().card);
    return shared ? fieldsOf(shared) : [];
  }

  /** What keeps failing goes last, so that it can't hold the others back for good. */
  private nextBut(tried: ReadonlySet<Queued>): PendingScan | CardBack | undefined {
    return waitingIn(this.saved.value)
      .filter((item) => !tried.has(item))
      .sort((left, right) => this.setbacksOf(left) - this.setbacksOf(right))[0];
  }

  private setbacksOf({ token }: Queued): number {
    return this.setbacks.get(token) ?? 0;
  }

  private async resolve({ id, token }: PendingScan): Promise<void> {
    const { book, device } = this.parts;
    // Read afresh at each step, since the user can cancel or rewrite the scan at any moment.
    const current = (): PendingScan | undefined =>
      this.saved.value.scans.find((scan) => scan.id === id);
    const scanned = await this.lookUp(token);
    const scan = current();
    if (!scan) return;
    const meeting = { howMet: scan.howMet, metDate: scan.metDate, isSuggestion: scan.isSuggestion };
    await placeCard(book, scanned, { ...meeting, newId: device.newId(), unattended: true });
    // Last, so that a crash repeats the scan, which changes nothing, and never loses it.
    await this.saved.update((state) => {
      const rest = without(state, id);
      const latest = current();
      return latest?.sendBack ? withCardBack(rest, scanned, latest) : rest;
    });
  }

  private async sendBack({ id, token, fields }: CardBack): Promise<void> {
    // The server makes the snapshot, so it must first have every change that bears on it.
    const { card, unsent } = this.parts.card.store.getState();
    const bearsOnSnapshot = ({ type, id: field }: RecordKey): boolean =>
      type === "share" || field === "displayName" || card.switches[field as ShareField] === true;
    if (unsent.some(bearsOnSnapshot)) return;
    await this.parts.api.swaps.send(token, id, fields);
    await this.dismiss(id);
  }
}
