import { createStore } from "zustand/vanilla";

import type { Contact } from "@/types/addressBook";
import type { Logger } from "@/types/system";
import { compareRows, rowOf, tellApart, type ContactRow } from "@/utils/contacts/rows";
import { logError } from "@/utils/logError";
import { isSame } from "@/utils/same";
import { mapPaced, yieldToScreen } from "@/utils/slices";
import { insertSorted } from "@/utils/sortedList";

import { TaskQueue } from "../storage/taskQueue";
import { withDates, type ContactSource } from "./contactSource";
import { KnownPeople, type ImportTarget } from "./knownPeople";

// Android binds one SQL variable for each contact of a page, and allows 999.
const PAGE_SIZE = 500;

interface ContactListState {
  source: ContactSource | undefined;
  /** After a failure, `rows` holds what was read before it. */
  reading: "underWay" | "done" | "failed";
  /** Alphabetical. */
  rows: readonly ContactRow[];
}

/** The same row unless its match has changed, so that it is not drawn again. */
function marked(row: ContactRow, known: KnownPeople): ContactRow {
  const match = known.match(row.contact);
  return isSame(match, row.match) ? row : { ...row, match };
}

async function withNamesakesApart(rows: readonly ContactRow[]): Promise<ContactRow[]> {
  const result: ContactRow[] = [];
  let namesakes: ContactRow[] = [];
  await mapPaced(rows, (row) => {
    namesakes.push(row);
    if (rows[result.length + namesakes.length]?.sortKey === row.sortKey) return;
    for (const told of namesakes.length > 1 ? tellApart(namesakes) : namesakes) result.push(told);
    namesakes = [];
  });
  return result;
}

/** A source's contacts, each marked with whom it resembles in the book. Only ever in memory. */
export class ContactList {
  readonly store = createStore<ContactListState>(() => ({
    source: undefined,
    reading: "done",
    rows: [],
  }));
  private readonly queue = new TaskQueue();
  private known: KnownPeople | undefined;
  private markedBy: KnownPeople | undefined;
  private needsAllDates = false;

  constructor(
    private readonly target: ImportTarget,
    private readonly log: Logger,
  ) {}

  /** Lists a source in place of the last, or reads the same one again. With none, it empties. */
  show(source: ContactSource | undefined): Promise<void> {
    if (!this.isShowing(source)) this.store.setState({ source, rows: [] });
    return this.read((shown) => this.readAll(shown));
  }

  /** Reads everyone's dates from now on. Android gives them one contact at a time, so it is slow. */
  async includeAllDates(): Promise<void> {
    if (this.needsAllDates) return;
    this.needsAllDates = true;
    await this.read(async () => this.store.getState().rows);
  }

  /** Brings the marks up to date after the book has changed. */
  markAgain(): Promise<void> {
    return this.run(async (source) => {
      const known = await this.knownPeople();
      if (known === this.markedBy) return;
      const rows = await mapPaced(this.store.getState().rows, (row) => marked(row, known));
      this.markedBy = known;
      this.publish(source, { rows });
    });
  }

  async knownPeople(): Promise<KnownPeople> {
    if (!this.known?.isCurrent) this.known = await KnownPeople.in(this.target);
    return this.known;
  }

  private isShowing(source: ContactSource | undefined): boolean {
    return source === this.store.getState().source;
  }

  private publish(source: ContactSource, change: Partial<ContactListState>): void {
    if (this.isShowing(source)) this.store.setState(change);
  }

  /** Drawing a list is slow, so it gets a turn apart from the work on its rows. */
  private async publishNextTurn(
    source: ContactSource,
    change: Partial<ContactListState>,
  ): Promise<void> {
    await yieldToScreen();
    this.publish(source, change);
  }

  /** Work for the present source, which is dropped if another has taken its place. */
  private async run(task: (source: ContactSource) => Promise<void>): Promise<void> {
    const { source } = this.store.getState();
    if (!source) return;
    try {
      await this.queue.run(async () => (this.isShowing(source) ? task(source) : undefined));
    } catch (error) {
      logError(this.log, "list contacts", error);
      this.publish(source, { reading: "failed" });
    }
  }

  private read(rowsOf: (source: ContactSource) => Promise<readonly ContactRow[]>): Promise<void> {
    this.store.setState(({ source }) => ({ reading: source ? "underWay" : "done" }));
    return this.run(async (source) => {
      this.publish(source, { reading: "underWay" });
      const rows = await this.withTellingDates(source, await rowsOf(source));
      await this.publishNextTurn(source, { rows: await withNamesakesApart(rows), reading: "done" });
    });
  }

  private async readAll(source: ContactSource): Promise<ContactRow[]> {
    // A list that is already showing stays until the new one is whole, so that no tick is lost.
    const showsEachPage = this.store.getState().rows.length === 0;
    const seen = new Set<string>();
    let rows: ContactRow[] = [];
    for (let offset = 0; this.isShowing(source); offset += PAGE_SIZE) {
      const [page, known] = await Promise.all([
        source.readPage(offset, PAGE_SIZE),
        this.knownPeople(),
      ]);
      // A contact added on the phone meanwhile pushes another onto a second page.
      const isNew = ({ id }: Contact): boolean => !seen.has(id) && Boolean(seen.add(id));
      const added = await mapPaced(page.filter(isNew), (contact) => marked(rowOf(contact), known));
      rows = insertSorted(rows, added, compareRows);
      if (page.length < PAGE_SIZE) break;
      if (showsEachPage) await this.publishNextTurn(source, { rows });
      await yieldToScreen();
    }
    return rows;
  }

  /** Adds the dates that a page left out, where a birthday could tell two people apart. */
  private async withTellingDates(
    source: ContactSource,
    rows: readonly ContactRow[],
  ): Promise<readonly ContactRow[]> {
    if (!this.isShowing(source)) return [];
    const mayTell = ({ match, sortKey }: ContactRow, index: number): boolean =>
      match?.person.birthdayDay !== undefined ||
      rows[index - 1]?.sortKey === sortKey ||
      rows[index + 1]?.sortKey === sortKey;
    const undated = rows
      .filter((row, index) => !row.contact.dates && (this.needsAllDates || mayTell(row, index)))
      .map(({ contact }) => contact);
    const [dated, known] = [await withDates(source, undated), await this.knownPeople()];
    return mapPaced(rows, (row) => {
      const contact = dated.get(row.contact.id) ?? row.contact;
      return contact === row.contact ? row : marked(rowOf(contact), known);
    });
  }
}
