import { createStore } from "zustand/vanilla";

import { ROW_FILTERS, type RowFilter } from "@/utils/contacts/filters";
import type { ContactRow } from "@/utils/contacts/rows";
import { search } from "@/utils/search/search";

import type { ContactList } from "./contactList";

/** With neither id, a contact updates the entry that it surely is, or else is a new person. */
export interface Tick {
  /** The entry that the user chose to update. */
  updateId?: string;
  /** The entry that the row was marked with, and that the user said is someone else. */
  apartFromId?: string;
}

export interface PickedContact {
  row: ContactRow;
  tick: Tick;
}

/** By contact id. */
type Ticks = ReadonlyMap<string, Tick>;

interface SelectionState {
  query: string;
  filters: readonly RowFilter[];
  /** While reviewing, the contacts that were ticked when it began. An unticked one stays in view. */
  reviewed: Ticks | undefined;
  shown: readonly ContactRow[];
  ticks: Ticks;
  /** The ticks made one by one, from Select all or Clear until the next such tick. */
  handPicked: Ticks | undefined;
  /** The ids of the possible matches that Select all left for the user. */
  passedOver: readonly string[];
}

type TickChange = (ticks: Map<string, Tick>, shown: readonly ContactRow[]) => void;

const TICK_OF_SELECT_ALL: Tick = {};

const UNTOUCHED: SelectionState = {
  query: "",
  filters: [],
  reviewed: undefined,
  shown: [],
  ticks: new Map(),
  handPicked: undefined,
  passedOver: [],
};

/** What can be done to all the shown rows at once. */
export function bulkActionOf(state: SelectionState): "selectAll" | "clear" | undefined {
  const { shown, ticks } = state;
  if (shown.some(({ match, contact }) => !match && !ticks.has(contact.id))) return "selectAll";
  return shown.some(({ contact }) => ticks.has(contact.id)) ? "clear" : undefined;
}

export function countPassedOver({ passedOver, ticks }: SelectionState): number {
  return passedOver.filter((id) => !ticks.has(id)).length;
}

/** Which of the list's contacts are shown, and which are ticked. */
export class Selection {
  readonly store = createStore<SelectionState>(() => UNTOUCHED);

  constructor(private readonly list: ContactList) {
    list.store.subscribe(({ source, rows }, before) => {
      if (source !== before.source) this.store.setState(UNTOUCHED);
      else if (rows !== before.rows) this.followRows();
    });
  }

  search(query: string): void {
    this.show({ query });
  }

  filter(filters: readonly RowFilter[]): void {
    this.show({ filters, reviewed: undefined });
    if (filters.includes("birthday")) void this.list.includeAllDates();
  }

  showEveryone(): void {
    this.show({ query: "", filters: [], reviewed: undefined });
  }

  showPossibleMatches(): void {
    this.show({ query: "", filters: ["possibleMatch"], reviewed: undefined });
  }

  review(isOn: boolean): void {
    this.show({ query: "", reviewed: isOn ? this.store.getState().ticks : undefined });
  }

  toggle(contactId: string): void {
    this.changeTicks((ticks, shown) => {
      if (ticks.delete(contactId)) return;
      // A possible match starts as a new person, which its row shows.
      const match = shown.find(({ contact }) => contact.id === contactId)?.match;
      ticks.set(contactId, match?.isSure === false ? { apartFromId: match.person.id } : {});
    });
  }

  /** Ticks a marked contact with the user's answer to whether it is that entry's person. */
  resolve(contactId: string, tick: Tick): void {
    this.changeTicks((ticks) => ticks.set(contactId, tick));
  }

  /** Ticks what is shown, but for those who are or may be in the book. */
  selectAll(): void {
    const passedOver = new Set(this.store.getState().passedOver);
    this.changeInBulk((ticks, shown) => {
      for (const { contact, match } of shown) {
        if (match?.isSure || ticks.has(contact.id)) continue;
        if (match) passedOver.add(contact.id);
        else ticks.set(contact.id, TICK_OF_SELECT_ALL);
      }
    });
    this.store.setState({ passedOver: [...passedOver] });
  }

  /** Unticks what is shown. */
  clear(): void {
    this.changeInBulk((ticks, shown) => shown.forEach(({ contact }) => ticks.delete(contact.id)));
    this.store.setState({ passedOver: [] });
  }

  undoBulk(): void {
    const { ticks, handPicked = ticks } = this.store.getState();
    this.store.setState({ ticks: handPicked, handPicked: undefined, passedOver: [] });
    this.followRows();
  }

  /** Shows everyone, with nothing ticked. */
  reset(): void {
    this.show(UNTOUCHED);
  }

  picked(): PickedContact[] {
    const { ticks } = this.store.getState();
    const picked: PickedContact[] = [];
    for (const row of ticks.size > 0 ? this.list.store.getState().rows : []) {
      const tick = ticks.get(row.contact.id);
      if (tick) picked.push({ row, tick });
    }
    return picked;
  }

  private changeTicks(change: TickChange, handPicked?: Ticks): void {
    const state = this.store.getState();
    const ticks = new Map(state.ticks);
    change(ticks, state.shown);
    this.store.setState({ ticks, handPicked });
  }

  private changeInBulk(change: TickChange): void {
    const { ticks, handPicked = ticks } = this.store.getState();
    this.changeTicks(change, handPicked);
  }

  /**
   * A contact that has left the list takes its tick along, so that the count stays true. So does
   * one that was marked after Select all had ticked it, as when a sync brings its person.
   */
  private followRows(): void {
    const state = this.store.getState();
    const ticks = new Map<string, Tick>();
    const passedOver = [...state.passedOver];
    for (const { row, tick } of this.picked()) {
      if (tick !== TICK_OF_SELECT_ALL || !row.match) ticks.set(row.contact.id, tick);
      else if (!row.match.isSure) passedOver.push(row.contact.id);
    }
    this.show(ticks.size === state.ticks.size ? {} : { ticks, passedOver });
  }

  private show(change: Partial<SelectionState>): void {
    const { query, filters, reviewed } = { ...this.store.getState(), ...change };
    const { rows } = this.list.store.getState();
    const listed = reviewed
      ? rows.filter(({ contact }) => reviewed.has(contact.id))
      : filters.reduce((passed, name) => passed.filter(ROW_FILTERS[name]), rows);
    this.store.setState({ ...change, shown: search(listed, query) });
  }
}
