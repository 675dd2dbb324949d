import { createStore } from "zustand/vanilla";

import type { ContactRow } from "@/utils/contacts/rows";
import { search } from "@/utils/search/search";

import type { ContactList } from "./contactList";

export interface Tick {
  /** The possible match that the user chose to update, in place of adding a new person. */
  updateId?: string;
}

export type PickedContact = Tick & { row: ContactRow };

interface SelectionState {
  query: string;
  /** While reviewing, the contacts that were ticked when it began. An unticked one stays in view. */
  reviewed: ReadonlyMap<string, Tick> | undefined;
  shown: readonly ContactRow[];
  /** By contact id. */
  ticks: ReadonlyMap<string, Tick>;
  /** The ticks made one by one, from Select all or Clear until the next such tick. */
  handPicked: ReadonlyMap<string, Tick> | undefined;
}

type TickChange = (ticks: Map<string, Tick>, shown: readonly ContactRow[]) => void;

const PLAIN_TICK: Tick = {};

function isInBook({ match }: ContactRow): boolean {
  return match?.likeness === "sure";
}

/** What can be done to all the shown rows at once. */
export function bulkActionOf({ shown, ticks }: SelectionState): "selectAll" | "clear" | undefined {
  if (shown.some((row) => !isInBook(row) && !ticks.has(row.contact.id))) return "selectAll";
  return shown.some((row) => ticks.has(row.contact.id)) ? "clear" : undefined;
}

/** Which of the list's contacts are shown, and which are ticked. */
export class Selection {
  readonly store = createStore<SelectionState>(() => ({
    query: "",
    reviewed: undefined,
    shown: [],
    ticks: new Map(),
    handPicked: undefined,
  }));

  constructor(private readonly list: ContactList) {
    list.store.subscribe(({ rows }, before) => {
      if (rows !== before.rows) this.dropUnlisted();
    });
  }

  search(query: string): void {
    this.show({ query });
  }

  review(isOn: boolean): void {
    this.show({ query: "", reviewed: isOn ? this.store.getState().ticks : undefined });
  }

  toggle(contactId: string): void {
    this.changeTicks((ticks) => {
      if (!ticks.delete(contactId)) ticks.set(contactId, PLAIN_TICK);
    });
  }

  /** Ticks a possible match, to update that person or, without one, to add a new person. */
  resolve(contactId: string, updateId: string | undefined): void {
    this.changeTicks((ticks) => ticks.set(contactId, { updateId }));
  }

  /** Ticks what is shown, but for those already in the book. */
  selectAll(): void {
    this.changeInBulk((ticks, shown) => {
      for (const row of shown) {
        if (!isInBook(row) && !ticks.has(row.contact.id)) ticks.set(row.contact.id, PLAIN_TICK);
      }
    });
  }

  /** Unticks what is shown. */
  clear(): void {
    this.changeInBulk((ticks, shown) => shown.forEach(({ contact }) => ticks.delete(contact.id)));
  }

  undoBulk(): void {
    const { ticks, handPicked = ticks } = this.store.getState();
    this.store.setState({ ticks: handPicked, handPicked: undefined });
    this.dropUnlisted();
  }

  picked(): PickedContact[] {
    const { ticks } = this.store.getState();
    return this.list.store
      .getState()
      .rows.filter(({ contact }) => ticks.has(contact.id))
      .map((row) => ({ row, ...ticks.get(row.contact.id) }));
  }

  private changeTicks(change: TickChange, handPicked?: SelectionState["handPicked"]): void {
    const state = this.store.getState();
    const ticks = new Map(state.ticks);
    change(ticks, state.shown);
    this.store.setState({ ticks, handPicked });
  }

  private changeInBulk(change: TickChange): void {
    const { ticks, handPicked = ticks } = this.store.getState();
    this.changeTicks(change, handPicked);
  }

  /** A contact that has left the list takes its tick along, so that the count stays true. */
  private dropUnlisted(): void {
    const { ticks } = this.store.getState();
    const kept = this.picked().map(({ row, ...tick }) => [row.contact.id, tick] as const);
    this.show({ ticks: kept.length === ticks.size ? ticks : new Map(kept) });
  }

  private show(change: Partial<SelectionState>): void {
    const { query, reviewed } = { ...this.store.getState(), ...change };
    const { rows } = this.list.store.getState();
    const listed = reviewed ? rows.filter(({ contact }) => reviewed.has(contact.id)) : rows;
    this.store.setState({ ...change, shown: search(listed, query) });
  }
}
