import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema } from "@/protocol/person";
import { cleanText, text } from "@/protocol/text";
import type { Contact } from "@/types/addressBook";
import type { ServiceDevice } from "@/types/device";
import type { Unsubscribe } from "@/types/system";
import type { Batch } from "@/utils/contacts/apply";
import { readContact, type ReadContact } from "@/utils/contacts/read";
import { localDate } from "@/utils/dates/dates";
import { parseInput } from "@/utils/errors";
import { logError } from "@/utils/logError";
import { mapPaced, yieldToScreen } from "@/utils/slices";

import type { Account } from "../session/account";
import { AddressBookSource } from "./addressBookSource";
import { ContactList } from "./contactList";
import { withDates, type ContactSource } from "./contactSource";
import { FileSource } from "./fileSource";
import { ImportPlan, type ImportSummary } from "./importPlan";
import type { ImportTarget } from "./knownPeople";
import { LastImport, type UndoOutcome } from "./lastImport";
import { Selection } from "./selection";

interface ImportState {
  /** From 0 to 1 while an import runs. */
  progress?: number;
  /** Of the import just made. */
  summary?: ImportSummary;
  /** Of the Undo just made. */
  undone?: UndoOutcome;
}

const typedText = z.string().transform(cleanText);

export const batchSchema: z.ZodType<Batch, Batch> = z.object({
  howMet: typedText.pipe(howMetSchema),
  tags: typedText.pipe(text(TEXT_LIMITS.tag)),
});

/** The part of the progress bar that each stage fills. */
const STAGES = { dates: [0, 0.1], read: [0.1, 0.5], plan: [0.5, 0.65], write: [0.65, 1] } as const;

/** Reads each contact once, however often it is marked. One bad contact never stops the others. */
function contactReader({ locale, clock, log }: ServiceDevice): ImportTarget["read"] {
  const context = { region: locale.region, today: localDate(clock.now()) };
  const known = new WeakMap<Contact, ReadContact>();
  return (contact) => {
    let read = known.get(contact);
    try {
      if (!read) known.set(contact, (read = readContact(contact, context)));
    } catch (error) {
      logError(log, "read a contact", error);
    }
    return read;
  };
}

/**
 * One visit to the Import screen. The address book or file lives in this object and nowhere else:
 * only ticked contacts leave it, and the rest go when the screen drops it.
 */
export class ContactImport {
  readonly store = createStore<ImportState>(() => ({}));
  readonly list: ContactList;
  readonly selection: Selection;
  readonly addressBook: AddressBookSource;
  readonly file: FileSource;
  readonly last: LastImport;
  private readonly target: ImportTarget;

  constructor(
    private readonly device: ServiceDevice,
    account: Pick<Account, "book" | "records" | "installationId">,
  ) {
    const { book, installationId } = account;
    this.target = { book, installationId, read: contactReader(device) };
    this.list = new ContactList(this.target, device.log);
    this.selection = new Selection(this.list);
    this.addressBook = new AddressBookSource(device, this.list);
    this.file = new FileSource(device, this.list);
    this.last = new LastImport(account);
  }

  /** Reads the address book and keeps the list true, until the returned function is called. */
  open(): Unsubscribe {
    const { addressBook, device } = this;
    void addressBook.open();
    this.last.load().catch((error) => logError(device.log, "load the last import", error));
    const stops = [
      () => addressBook.close(),
      () => this.file.cancel(),
      () => this.list.show(undefined),
      device.foreground.subscribe((isInFront) => {
        if (isInFront && this.isPicking) void addressBook.refresh();
      }),
      this.target.book.store.subscribe(() => this.markWhileListed()),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Saves all of the ticked contacts or, if it throws, none. A second tap does nothing. */
  async run(batch: Batch): Promise<void> {
    const { source } = this.list.store.getState();
    if (!this.isPicking || !source) return;
    const plan = new ImportPlan(this.target, parseInput(batchSchema, batch), this.device.newId);
    this.store.setState({ progress: 0, undone: undefined });
    try {
      await this.readPicked(source, plan);
      await this.save(plan);
      // Indexing the new people, comparing them and drawing the summary each get their own turn.
      await yieldToScreen();
      await plan.remarkOnSharers();
      await yieldToScreen();
      this.store.setState({ summary: plan.summary });
    } finally {
      this.store.setState({ progress: undefined });
      this.markWhileListed();
    }
  }

  /** Takes back the last import, and returns to the list with nothing ticked. */
  async undo(): Promise<void> {
    const undone = await this.last.undo();
    await this.list.markAgain();
    this.selection.reset();
    this.store.setState({ summary: undefined, undone });
  }

  private get isPicking(): boolean {
    const { progress, summary } = this.store.getState();
    return progress === undefined && !summary;
  }

  private markWhileListed(): void {
    if (this.isPicking) void this.list.markAgain();
  }

  private async readPicked(source: ContactSource, plan: ImportPlan): Promise<void> {
    const picked = this.selection.picked();
    await yieldToScreen();
    const contacts = picked.map(({ row }) => row.contact);
    const dated = await withDates(source, contacts, (share) => this.report("dates", share));
    await mapPaced(
      picked,
      (pick) => plan.read(pick, dated.get(pick.row.contact.id)),
      (share) => this.report("read", share),
    );
  }

  private save(plan: ImportPlan): Promise<void> {
    return this.target.book.write(
      // Recognised again here, where nothing can change the book before the write.
      async () => plan.place(await this.list.knownPeople(), (share) => this.report("plan", share)),
      {
        onProgress: (done, total) => this.report("write", done / total),
        alongside: (sql) => this.last.save(sql, plan),
      },
    );
  }

  private report(stage: keyof typeof STAGES, share: number): void {
    const [from, to] = STAGES[stage];
    this.store.setState({ progress: from + (to - from) * share });
  }
}
