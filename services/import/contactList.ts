import { createStore } from "zustand/vanilla";

import type { AddressBook, Contact, ContactsAccess } from "@/types/addressBook";
import { compareRows, rowOf, type ContactRow } from "@/utils/contacts/rows";
import { mapPaced, yieldToScreen } from "@/utils/slices";
import { insertSorted } from "@/utils/sortedList";

import { TaskQueue } from "../storage/taskQueue";
import { KnownPeople, type ImportTarget } from "./knownPeople";

// Android binds one SQL variable for each contact of a page, and allows 999.
const PAGE_SIZE = 500;

interface ContactListState {
  /** Undefined until the phone has said. */
  access: ContactsAccess | undefined;
  /** After a failure, `rows` holds what was read before it. */
  reading: "underWay" | "done" | "failed";
  /** Alphabetical. */
  rows: readonly ContactRow[];
}

/** The same row unless its match has changed, so that it is not drawn again. */
function marked(row: ContactRow, known: KnownPeople): ContactRow {
  const match = known.match(row);
  const isAsBefore = match?.person === row.match?.person && match?.likeness === row.match?.likeness;
  return isAsBefore ? row : { ...row, match };
}

/** The phone's contacts, each marked with whom it resembles in the book. Only ever in memory. */
export class ContactList {
  readonly store = createStore<ContactListState>(() => ({
    access: undefined,
    reading: "underWay",
    rows: [],
  }));
  private readonly queue = new TaskQueue();
  private known: KnownPeople | undefined;
  private markedBy: KnownPeople | undefined;
  private isOpen = false;

  constructor(
    private readonly addressBook: AddressBook,
    private readonly target: ImportTarget,
  ) {}

  async open(): Promise<void> {
    this.isOpen = true;
    await this.refresh();
    // Android says "denied" also when it would ask again. The screen has said why by now.
    if (this.store.getState().access === "denied") await this.requestAccess();
  }

  close(): void {
    this.isOpen = false;
  }

  /** Checks the permission again, and reads whatever may have changed with it. */
  refresh(): Promise<void> {
    return this.update(() => this.addressBook.access());
  }

  requestAccess(): Promise<void> {
    return this.update(() => this.addressBook.requestAccess());
  }

  async chooseMore(): Promise<void> {
    await this.addressBook.chooseMore();
    await this.refresh();
  }

  /** Brings the marks up to date after the book has changed. */
  markAgain(): Promise<void> {
    return this.run(async () => {
      const known = await this.knownPeople();
      if (known === this.markedBy) return;
      const rows = await mapPaced(this.store.getState().rows, (row) => marked(row, known));
      this.markedBy = known;
      this.store.setState({ rows });
    });
  }

  async knownPeople(): Promise<KnownPeople> {
    if (!this.known?.isCurrent) this.known = await KnownPeople.in(this.target);
    return this.known;
  }

  private run(task: () => Promise<void>): Promise<void> {
    return this.queue
      .run(async () => (this.isOpen ? task() : undefined))
      .catch(() => this.store.setState({ reading: "failed" }));
  }

  private update(askAccess: () => Promise<ContactsAccess>): Promise<void> {
    return this.run(async () => {
      const before = this.store.getState();
      const access = await askAccess();
      if (access === "denied" || access === "undetermined") {
        this.store.setState({ access, reading: "done", rows: [] });
        return;
      }
      const hasAll = before.access === "granted" && before.reading === "done";
      if (hasAll && access === "granted" && before.rows.length > 0) return;
      this.store.setState({ access, reading: "underWay" });
      await this.readAll();
    });
  }

  private async readAll(): Promise<void> {
    // A list that is already showing stays until the new one is whole, so that no tick is lost.
    const showsEachPage = this.store.getState().rows.length === 0;
    const seen = new Set<string>();
    let rows: ContactRow[] = [];
    for (let offset = 0; this.isOpen; offset += PAGE_SIZE) {
      const [page, known] = await Promise.all([
        this.addressBook.readPage(offset, PAGE_SIZE),
        this.knownPeople(),
      ]);
      // A contact added on the phone meanwhile pushes another onto a second page.
      const isNew = ({ id }: Contact): boolean => !seen.has(id) && Boolean(seen.add(id));
      const added = await mapPaced(page.filter(isNew), (contact) => marked(rowOf(contact), known));
      rows = insertSorted(rows, added, compareRows);
      if (page.length < PAGE_SIZE) return this.store.setState({ rows, reading: "done" });
      if (showsEachPage) this.store.setState({ rows });
      await yieldToScreen();
    }
  }
}
