import type { StoreApi } from "zustand/vanilla";

import { MAIN_CODE_ID } from "@/protocol/codes";
import { shareCard } from "@/protocol/sharing";
import type { KeyValueStore } from "@/types/storage";
import { fieldsOf } from "@/utils/card/describe";
import { tokenInCode, tokenInText } from "@/utils/card/link";
import { applyContact } from "@/utils/contacts/apply";
import type { ReadContact } from "@/utils/contacts/read";
import type { DetailChange } from "@/utils/people/details";

import { lookUpCard, refreshFromCard, swapTo, type ScannedCard } from "./cardLookup";
import { Delivery } from "./delivery";
import {
  isWaiting,
  upsert,
  waitingIn,
  without,
  type ExchangeState,
  type Failure,
  type PendingScan,
} from "./exchangeState";
import { ExchangeTable } from "./exchangeTable";
import { migrateQueues } from "./migrateQueues";
import { Occasions } from "./occasions";
import type { ExchangeParts } from "./parts";
import { resumableIn } from "./pendingScans";
import { checkHowMet, checkName, entryWithCard } from "./bookEntry";
import { pickCode, type ScannedCode } from "./scannedCode";
import { ScanWriter, type ScanChoices } from "./scanWriter";

type SwapChoice = Pick<ScanChoices, "sendBack" | "codeId">;

/** The scanner's side of an exchange: reading a code, keeping its person, and sending a swap. */
export class Exchange {
  readonly store: StoreApi<ExchangeState>;
  readonly occasion: Occasions;
  private readonly writer: ScanWriter;
  private readonly delivery: Delivery;

  private constructor(
    private readonly parts: ExchangeParts,
    private readonly table: ExchangeTable,
  ) {
    this.store = table.store;
    this.occasion = new Occasions(parts, table);
    this.writer = new ScanWriter(parts, table, this.occasion);
    this.delivery = new Delivery(parts, table, this.occasion);
  }

  static async open(parts: ExchangeParts, storage: KeyValueStore): Promise<Exchange> {
    const table = await ExchangeTable.open(parts.records.file);
    await migrateQueues(storage, table, parts.device.log);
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

  /** Reads the codes that the camera or a photo gave. Nothing is fetched. */
  readCodes(contents: readonly string[]): ScannedCode {
    return pickCode(this.parts, contents, tokenInCode);
  }

  /** Pasted text may be a whole message around the link. */
  readPasted(text: string): ScannedCode {
    return pickCode(this.parts, [text], tokenInText);
  }

  scanWithId(id: string): PendingScan | undefined {
    return this.table.state.scans.find((scan) => scan.id === id);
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
    const swap = { ...this.swapOf(choices), id: device.newId() };
    return this.writer.saveEntry(choices, {
      token: scanned.token,
      entryOf: (newId) => entryWithCard(book, scanned, { intoId: choices.intoId, newId }),
      swapOn: swap.sendBack ? (metDate) => swapTo(scanned, { ...swap, metDate }) : undefined,
    });
  }

  /** Adds or updates someone who has no card to fetch, and gives their entry's id. */
  keepContact(contact: ReadContact, choices: ScanChoices): Promise<string> {
    return this.writer.saveEntry(choices, {
      entryOf: (newId) => {
        const held = this.parts.book.get(choices.intoId ?? "");
        return { id: held?.id ?? newId, fields: applyContact(held, contact).fields };
      },
    });
  }

  /** Keeps a scan until its card can be fetched. A code that is queued again stays one scan. */
  async queue(token: string, choices: ScanChoices): Promise<void> {
    await this.writer.saveScan(choices, { token, ...this.swapOf(choices) });
  }

  /**
   * Keeps what was typed for a code that was then refused: in the entry that has the code, or else
   * for the next scan. Gives the failed scan, which says which.
   */
  async keepRefused(
    token: string,
    choices: ScanChoices,
    failure: Failure,
  ): Promise<PendingScan | undefined> {
    const plan = { token, failure, ...this.swapOf(choices) };
    const id = await this.writer.saveScan(choices, { ...plan, lineKeptFor: "nextScan" });
    const scan = this.scanWithId(id);
    if (scan?.personId) await this.delivery.failScan(scan, failure);
    return this.scanWithId(id);
  }

  /** A scan that went through while it was being edited is queued again, to carry the new text. */
  editScan(scan: PendingScan, edits: SwapChoice & { name: string; howMet: string }): Promise<void> {
    const { device, records } = this.parts;
    return this.table.update(({ scans }) => {
      const held = this.scanWithId(scan.id);
      const swap = this.swapOf(edits);
      const howMet = checkHowMet(edits.howMet);
      const edited: PendingScan = {
        ...(held ?? { ...scan, id: device.newId() }),
        ...swap,
        sendBack: swap.sendBack && (!!held || !scan.sendBack),
        name: checkName(edits.name),
        howMet,
        isSuggestion: scan.isSuggestion && howMet === scan.howMet,
        lineKeptFor: undefined,
        savedAt: records.clock.timeOfAct(),
      };
      return { scans: upsert(scans, edited) };
    });
  }

  /** Puts a failed scan back in the queue. It may then add again someone who was deleted. */
  retry(scanId: string): Promise<void> {
    const savedAt = this.parts.records.clock.timeOfAct();
    return this.table.update(({ scans }) => ({
      scans: scans.map((scan) =>
        scan.id === scanId ? { ...scan, failure: undefined, personId: undefined, savedAt } : scan,
      ),
    }));
  }

  /** Cancels a waiting scan or swap, or dismisses one that failed. */
  dismiss(id: string): Promise<void> {
    return this.table.update(({ scans, swaps }) => ({
      scans: without(scans, id),
      swaps: without(swaps, id),
    }));
  }

  /** A sync round's step: resolves waiting scans, then sends swaps. */
  deliver(): Promise<void> {
    return this.delivery.run();
  }

  private swapOf({
    sendBack = false,
    codeId = MAIN_CODE_ID,
  }: SwapChoice): Pick<PendingScan, "sendBack" | "codeId" | "fields"> {
    const shared = shareCard(this.parts.userId, this.parts.card.forCode(codeId).card);
    return { sendBack, codeId, fields: shared ? fieldsOf(shared) : [] };
  }
}
