import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema } from "@/protocol/person";
import { cleanText, text } from "@/protocol/text";
import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import type { Batch } from "@/utils/contacts/apply";
import { readContact, type PhoneReader, type ReadContact } from "@/utils/contacts/read";
import type { ContactRow } from "@/utils/contacts/rows";
import { localDate } from "@/utils/dates/dates";
import { parseInput } from "@/utils/errors";
import { parsePhone } from "@/utils/phones/phones";
import { inSlices } from "@/utils/slices";

import type { Account } from "../session/account";
import { ContactList } from "./contactList";
import { ImportPlan, type ImportSummary } from "./importPlan";
import type { ImportTarget } from "./knownPeople";
import { Selection, type PickedContact } from "./selection";

export interface ImportState {
  /** From 0 to 1 while an import runs. */
  progress?: number;
  /** Of the import just made. */
  summary?: ImportSummary;
}

const typedText = z.string().transform(cleanText);

export const batchSchema: z.ZodType<Batch, Batch> = z.object({
  howMet: typedText.pipe(howMetSchema),
  tags: typedText.pipe(text(TEXT_LIMITS.tag)),
});

/** The part of the progress bar that each stage fills. */
const STAGES = { read: [0, 0.45], plan: [0.45, 0.6], write: [0.6, 1] } as const;

function onceEach(region: string | undefined): PhoneReader {
  const parsed = new Map<string, ReturnType<PhoneReader>>();
  return (written) => {
    let phone = parsed.get(written);
    if (!phone) parsed.set(written, (phone = parsePhone(written, region)));
    return phone;
  };
}

/**
 * One visit to the Import screen. The address book lives in this object and nowhere else: only
 * ticked contacts leave it, and the rest go when the screen drops it.
 */
export class ContactImport {
  readonly store = createStore<ImportState>(() => ({}));
  readonly list: ContactList;
  readonly selection: Selection;
  private readonly target: ImportTarget;

  constructor(
    private readonly device: ServiceDevice,
    { book, installationId }: Pick<Account, "book" | "installationId">,
  ) {
    this.target = { book, installationId, readPhone: onceEach(device.locale.region) };
    this.list = new ContactList(device.addressBook, this.target);
    this.selection = new Selection(this.list);
  }

  /** Reads the address book and keeps the list true, until the returned function is called. */
  open(): Unsubscribe {
    const { list } = this;
    void list.open();
    const stops = [
      () => list.close(),
      this.device.foreground.subscribe((isInFront) => isInFront && void list.refresh()),
      this.target.book.store.subscribe(() => void list.markAgain()),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Saves all of the ticked contacts or, if it throws, none. A second tap does nothing. */
  async run(batch: Batch): Promise<void> {
    const { progress, summary } = this.store.getState();
    if (progress !== undefined || summary) return;
    const plan = new ImportPlan(this.target, parseInput(batchSchema, batch), this.device.newId);
    this.store.setState({ progress: 0 });
    try {
      await this.save(this.selection.picked(), plan);
      this.store.setState({ summary: plan.summary() });
    } finally {
      this.store.setState({ progress: undefined });
    }
  }

  /** Removes the people just added, and goes back to the ticks as they were. */
  async undo(): Promise<void> {
    await this.target.book.remove(this.store.getState().summary?.addedIds ?? []);
    await this.list.markAgain();
    this.store.setState({ summary: undefined });
  }

  private async save(picked: PickedContact[], plan: ImportPlan): Promise<void> {
    const readable: [PickedContact, ReadContact][] = [];
    await inSlices(picked, async (slice, done) => {
      const reads = await Promise.all(slice.map(({ row }) => this.read(row, plan)));
      slice.forEach((pick, index) => reads[index] && readable.push([pick, reads[index]]));
      this.report("read", done / picked.length);
    });
    await this.target.book.write(
      async () => {
        // Recognised again here, where nothing can change the book before the write.
        const known = await this.list.knownPeople();
        await inSlices(readable, (slice, done) => {
          for (const [pick, read] of slice) plan.add(pick, read, known);
          this.report("plan", done / readable.length);
        });
        return plan.writes();
      },
      (done, total) => this.report("write", done / total),
    );
  }

  /** One bad contact is remarked on, and never stops the others. */
  private async read(
    { contact, name }: ContactRow,
    plan: ImportPlan,
  ): Promise<ReadContact | undefined> {
    const { addressBook, clock } = this.device;
    const dates = await addressBook.readDates(contact).catch(() => {
      plan.remark("datesUnread", name);
      return [];
    });
    try {
      return readContact({ ...contact, dates }, this.target.readPhone, localDate(clock.now()).year);
    } catch {
      plan.remark("failed", name);
      return undefined;
    }
  }

  private report(stage: keyof typeof STAGES, share: number): void {
    const [from, to] = STAGES[stage];
    this.store.setState({ progress: from + (to - from) * share });
  }
}
