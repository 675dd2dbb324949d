import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema } from "@/protocol/person";
import { cleanText, text } from "@/protocol/text";
import type { ContactEvent } from "@/types/addressBook";
import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import type { Batch } from "@/utils/contacts/apply";
import { readContact, type PhoneReader, type ReadContact } from "@/utils/contacts/read";
import type { ContactRow } from "@/utils/contacts/rows";
import { localDate } from "@/utils/dates/dates";
import { parseInput } from "@/utils/errors";
import { parsePhone } from "@/utils/phones/phones";
import { inSlices, mapPaced, yieldToScreen } from "@/utils/slices";

import type { Account } from "../session/account";
import { ContactList } from "./contactList";
import { ImportPlan, type ImportSummary } from "./importPlan";
import type { ImportTarget } from "./knownPeople";
import { Selection, type PickedContact } from "./selection";

interface ImportState {
  /** From 0 to 1 while an import runs. */
  progress?: number;
  /** Of the import just made. */
  summary?: ImportSummary;
}

interface ReadPick {
  pick: PickedContact;
  read: ReadContact;
}

const typedText = z.string().transform(cleanText);

export const batchSchema: z.ZodType<Batch, Batch> = z.object({
  howMet: typedText.pipe(howMetSchema),
  tags: typedText.pipe(text(TEXT_LIMITS.tag)),
});

/** The part of the progress bar that each stage fills. */
const STAGES = { dates: [0, 0.1], read: [0.1, 0.5], plan: [0.5, 0.65], write: [0.65, 1] } as const;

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
      this.target.book.store.subscribe(() => this.markWhileListed()),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Saves all of the ticked contacts or, if it throws, none. A second tap does nothing. */
  async run(batch: Batch): Promise<void> {
    if (!this.isPicking) return;
    const plan = new ImportPlan(this.target, parseInput(batchSchema, batch), this.device.newId);
    this.store.setState({ progress: 0 });
    try {
      const picked = this.selection.picked();
      await yieldToScreen();
      await this.save(picked, plan);
      this.store.setState({ summary: plan.summary() });
    } finally {
      this.store.setState({ progress: undefined });
      this.markWhileListed();
    }
  }

  /** Removes the people just added, and goes back to the ticks as they were. */
  async undo(): Promise<void> {
    await this.target.book.remove(this.store.getState().summary?.addedIds ?? []);
    await this.list.markAgain();
    this.store.setState({ summary: undefined });
  }

  private get isPicking(): boolean {
    const { progress, summary } = this.store.getState();
    return progress === undefined && !summary;
  }

  private markWhileListed(): void {
    if (this.isPicking) void this.list.markAgain();
  }

  private async save(picked: PickedContact[], plan: ImportPlan): Promise<void> {
    const readable = await this.read(picked, plan);
    await this.target.book.write(
      async () => {
        // Recognised again here, where nothing can change the book before the write.
        const known = await this.list.knownPeople();
        await mapPaced(
          readable,
          ({ pick, read }) => plan.add(pick, read, known),
          (share) => this.report("plan", share),
        );
        await yieldToScreen();
        return plan.writes();
      },
      { onProgress: (done, total) => this.report("write", done / total) },
    );
  }

  /** One bad contact is remarked on, and never stops the others. */
  private async read(picked: PickedContact[], plan: ImportPlan): Promise<ReadPick[]> {
    const { addressBook, clock } = this.device;
    const datesOf = new Map<ContactRow, ContactEvent[]>();
    await inSlices(picked, async (slice, done) => {
      await Promise.allSettled(
        slice.map(async ({ row }) => datesOf.set(row, await addressBook.readDates(row.contact))),
      );
      this.report("dates", done / picked.length);
    });

    const thisYear = localDate(clock.now()).year;
    const readOne = (pick: PickedContact): ReadPick[] => {
      const { contact, name } = pick.row;
      const dates = datesOf.get(pick.row);
      if (!dates) plan.remark("datesUnread", name);
      try {
        return [{ pick, read: readContact(contact, this.target.readPhone, thisYear, dates ?? []) }];
      } catch {
        plan.remark("failed", name);
        return [];
      }
    };
    return (await mapPaced(picked, readOne, (share) => this.report("read", share))).flat();
  }

  private report(stage: keyof typeof STAGES, share: number): void {
    const [from, to] = STAGES[stage];
    this.store.setState({ progress: from + (to - from) * share });
  }
}
