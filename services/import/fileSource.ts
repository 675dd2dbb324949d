import { createStore } from "zustand/vanilla";

import type { ServiceDevice } from "@/types/device";
import { readContactFile, type FileContacts, type Pace } from "@/utils/contactFiles/contactFile";
import { FileRefusal } from "@/utils/contactFiles/refusal";
import {
  contactsOfTable,
  dateQuestion,
  type Column,
  type ContactTable,
  type DateQuestion,
} from "@/utils/contactFiles/table";
import { localDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import { logError } from "@/utils/logError";

import type { ContactList } from "./contactList";
import type { FileFacts } from "./contactSource";

const UNOPENED = "This file couldn't be opened. Save it to this phone, and choose it again.";
const NOBODY_IN_COLUMNS = "Choose a column that has names, phone numbers or emails.";

/** How far a chosen file is on its way to the list. */
export type FileStep = { name: string } & (
  | { kind: "reading"; progress: number }
  | { kind: "columns"; table: ContactTable; error?: string }
  | { kind: "dates"; table: ContactTable; question: DateQuestion }
  | { kind: "refused"; message: string }
);

/** Picks a file, reads it on the phone, asks what only the user can say, and lists its contacts. */
export class FileSource {
  readonly store = createStore<{ step?: FileStep }>(() => ({}));
  private reading = new AbortController();

  constructor(
    private readonly device: Pick<ServiceDevice, "filePicker" | "clock" | "newId" | "log">,
    private readonly list: ContactList,
  ) {}

  /** Whatever is listed stays, with its ticks, until the new file has been read. */
  choose(): Promise<void> {
    return this.attempt(async (signal) => {
      const file = await this.device.filePicker.pick();
      if (!file) return;
      const { name } = file;
      const content = await readContactFile(file, this.pace(name, signal)).finally(file.close);
      if (signal.aborted) return;
      if (content.kind === "cards") await this.show(content, { name, unit: "card" });
      else if (content.table.layout) await this.readTable(name, content.table, signal);
      else this.go({ kind: "columns", name, table: content.table });
    });
  }

  /** Corrects our guess at a column, or says in which order its dates are. */
  changeColumn(index: number, change: Partial<Pick<Column, "use" | "dateOrder">>): void {
    const { step } = this.store.getState();
    if (!step || !("table" in step)) return;
    const columns = step.table.columns.map((column, place) =>
      place === index ? { ...column, ...change } : column,
    );
    this.go({ ...step, table: { ...step.table, columns } });
  }

  /** Goes on from the columns or the dates, as they now stand. */
  async proceed(): Promise<void> {
    const { step } = this.store.getState();
    if (!step || !("table" in step)) return;
    await this.attempt((signal) => this.readTable(step.name, step.table, signal));
  }

  cancel(): void {
    this.reading.abort();
    this.go(undefined);
  }

  private go(step: FileStep | undefined): void {
    this.store.setState({ step });
  }

  private async attempt(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = (this.reading = new AbortController());
    try {
      await work(signal);
    } catch (error) {
      if (signal.aborted) return;
      const isExplained = error instanceof UserError;
      if (!isExplained) logError(this.device.log, "read a contacts file", error);
      const name = this.store.getState().step?.name ?? "";
      this.go({ kind: "refused", name, message: isExplained ? error.message : UNOPENED });
    }
  }

  private pace(name: string, signal: AbortSignal): Pace {
    const onProgress = (progress: number): void => {
      if (!signal.aborted) this.go({ kind: "reading", name, progress });
    };
    onProgress(0);
    return { signal, onProgress };
  }

  private async readTable(name: string, table: ContactTable, signal: AbortSignal): Promise<void> {
    const { columns, layout } = table;
    const thisYear = localDate(this.device.clock.now()).year;
    const question = dateQuestion(columns, thisYear);
    if (question) return this.go({ kind: "dates", name, table, question });
    const content = await contactsOfTable(table, columns, thisYear, this.pace(name, signal));
    if (signal.aborted) return;
    if (content.contacts.length > 0) await this.show(content, { name, layout, unit: "row" });
    else if (layout) throw new FileRefusal("noContacts");
    else this.go({ kind: "columns", name, table, error: NOBODY_IN_COLUMNS });
  }

  private show(content: FileContacts, facts: Omit<FileFacts, keyof FileContacts>): Promise<void> {
    const { contacts, skipped, cutShort } = content;
    // A place in a file says nothing of who it is, so no two readings share an id. It follows that
    // a file only adds to an entry: an old export never replaces a newer value.
    const reading = this.device.newId().slice(-8);
    for (const contact of contacts) contact.id = `${reading}-${contact.id}`;
    const shown = this.list.show({
      file: { ...facts, skipped, cutShort },
      readPage: async (offset, limit) => contacts.slice(offset, offset + limit),
      readDates: async ({ dates }) => dates ?? [],
    });
    this.go(undefined);
    return shown;
  }
}
