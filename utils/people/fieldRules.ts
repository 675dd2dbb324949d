import type { PersonFields } from "@/protocol/person";

import { isSame } from "../same";
import type { DetailChange, Replacement } from "./details";
import { linesOf, mapVersions, mergeLines, mergeList, mergeValue, type Versions } from "./versions";

/** A merge under way, which each field's rule adds to. */
export interface Merged {
  fields: PersonFields;
  /** What a source added or replaced. */
  changes: DetailChange[];
  /** The values that lost their only place to another, as lines for notes. */
  displaced: string[];
}

/** One value from a card or a contact, as it is remembered. */
export interface SourceValue {
  key: string;
  /** Names the value together with its slot, such as "this number, as Work". */
  slotKey?: string;
}

/** What a card or a contact last gave, which tells its changes from the user's. */
export interface SourceMemory {
  gave(key: string): boolean;
  /** Whether the entry has this value only from the source, which may therefore replace it. */
  brought(value: Required<SourceValue>): boolean;
}

export interface SearchRule {
  /** A phone is matched by its digits, a met date by its year and month. Long text is shown in part. */
  kind: "text" | "longText" | "phone" | "metDate";
  /** Adds the field's values to a list. A list for each field would slow the loading of a book. */
  collect(person: PersonFields, values: string[]): void;
  /** What a search result says when this value matched, such as "Lives in Lisbon". */
  describe(value: string, person: PersonFields, languageTag: string): string;
}

/** How one field is merged and searched. The user's own fields can also come from a source. */
export interface FieldRule {
  /** Merges the earlier version into `merged`, which starts as the later one. */
  merge(merged: Merged, versions: Versions<PersonFields>): void;
  /** Merges what a source gives into `merged`, which starts as the entry. */
  receive?(merged: Merged, given: PersonFields, memory: SourceMemory): void;
  sourceValues?(person: PersonFields): SourceValue[];
  search?: SearchRule;
}

export interface SingleField<T> {
  label: string;
  /** Undefined when blank. */
  read(person: PersonFields): T | undefined;
  write(value: T | undefined): Partial<PersonFields>;
  /** As notes show it, which is the same on every phone. */
  show(value: T): string;
  /** A value that says all that both do, if they agree. It is `kept` unless `other` says more. */
  reconcile(kept: T, other: T): T | undefined;
  /** For a value whose parts are edited apart: `kept` with the parts that only `other` changed. */
  mergeParts?(kept: T, other: T, base: T): T;
  /** Set for the fields that a card has, whose changes are listed for the user. */
  change?(replacement: Replacement<T>): DetailChange;
  search?: SearchRule;
}

/** The rule for a field with room for one value. What differs from it goes to notes. */
export function singleField<T>(field: SingleField<T>): FieldRule {
  const { label, read, write, show, reconcile, mergeParts, change, search } = field;
  const lineOf = (value: T): string => `${label}: ${show(value)}`;
  const sourceValueOf = (value: T): Required<SourceValue> => {
    const key = lineOf(value);
    return { key, slotKey: key };
  };

  function settle({ displaced }: Merged, kept: T, other: T): T {
    const both = reconcile(kept, other);
    if (both === undefined) displaced.push(lineOf(other));
    return both ?? kept;
  }

  return {
    search,
    merge(merged, versions) {
      const values = mapVersions(versions, read);
      const value = mergeValue(values, (later, earlier, base) =>
        base && mergeParts
          ? settle(merged, mergeParts(later, earlier, base), mergeParts(earlier, later, base))
          : settle(merged, later, earlier),
      );
      if (value !== values.later) Object.assign(merged.fields, write(value));
    },
    receive(merged, given, memory) {
      const incoming = read(given);
      if (incoming === undefined || memory.gave(lineOf(incoming))) return;
      const from = read(merged.fields);
      const givesWay = from === undefined || memory.brought(sourceValueOf(from));
      const to = givesWay ? incoming : settle(merged, from, incoming);
      if (isSame(from, to)) return;
      Object.assign(merged.fields, write(to));
      if (change) merged.changes.push(change({ from, to }));
    },
    sourceValues(person) {
      const value = read(person);
      return value === undefined ? [] : [sourceValueOf(value)];
    },
  };
}

export interface ListField<T> {
  read(person: PersonFields): T[];
  write(items: T[]): Partial<PersonFields>;
  /** Equal for two spellings of one item. */
  keyOf(item: T): string;
  /** A second key by which a source's item is known, if it has one. */
  aliasOf?(item: T): string | undefined;
  /** An item that is new at a source replaces the one that the source had in the same slot. */
  slotOf?(item: T): string;
  /** The new item, with what the user chose for the one that it replaces. */
  replace?(outdated: T, incoming: T): T;
  /** Settles two versions of one item. */
  reconcile?(kept: T, other: T, base?: T): { item: T; displaced?: string };
  change?(replacement: Replacement<T>): DetailChange;
  search?: SearchRule;
}

export function listField<T>(field: ListField<T>): FieldRule {
  const { read, write, keyOf, aliasOf, slotOf, replace, reconcile, change, search } = field;
  const slotKeyOf = (slot: string, key: string): string => `${slot}\n${key}`;

  return {
    search,
    merge(merged, versions) {
      const items = mergeList(mapVersions(versions, read), keyOf, (later, earlier, base) => {
        const { item = later, displaced } = reconcile?.(later, earlier, base) ?? {};
        if (displaced) merged.displaced.push(displaced);
        return item;
      });
      Object.assign(merged.fields, write(items));
    },
    receive(merged, given, memory) {
      const incoming = read(given);
      if (incoming.length === 0) return;
      const items = [...read(merged.fields)];
      const keys = items.map(keyOf);
      const heldAliases = items.map((item, index) => aliasOf?.(item) ?? keys[index]);

      for (const to of incoming) {
        const key = keyOf(to);
        const alias = aliasOf?.(to);
        const isKnownAlias = alias && (memory.gave(alias) || heldAliases.includes(alias));
        if (isKnownAlias || memory.gave(key)) continue;
        const index = keys.findIndex(
          (held) =>
            slotOf &&
            memory.brought({ key: held, slotKey: slotKeyOf(slotOf(to), held) }) &&
            !incoming.some((item) => keyOf(item) === held),
        );
        const from = items[index];
        if (!keys.includes(key)) {
          const place = from ? index : items.length;
          items[place] = from && replace ? replace(from, to) : to;
          keys[place] = key;
        } else if (from) {
          items.splice(index, 1);
          keys.splice(index, 1);
        } else continue;
        if (change) merged.changes.push(change({ from, to }));
      }
      Object.assign(merged.fields, write(items));
    },
    sourceValues(person) {
      const values: SourceValue[] = [];
      for (const item of read(person)) {
        const [key, alias] = [keyOf(item), aliasOf?.(item)];
        values.push({ key, slotKey: slotOf && slotKeyOf(slotOf(item), key) });
        if (alias) values.push({ key: alias });
      }
      return values;
    },
  };
}

const noteKey = (line: string): string => `Note: ${line}`;

/** The rule for notes, where each line counts by itself. */
export const NOTES: FieldRule = {
  search: {
    kind: "longText",
    collect: ({ notes }, values) => notes && values.push(notes),
    describe: (text) => `Notes: ${text}`,
  },
  merge({ fields }, versions) {
    fields.notes = mergeLines(mapVersions(versions, ({ notes }) => notes));
  },
  receive({ fields }, { notes }, memory) {
    if (!notes) return;
    const held = new Set(linesOf(fields.notes));
    const lines = linesOf(notes);
    const isKnown = (line: string): boolean =>
      line !== "" && (held.has(line) || memory.gave(noteKey(line)));
    // A note that is all new comes whole, with its empty lines.
    const added = lines.some(isKnown) ? lines.filter((line) => line && !isKnown(line)) : lines;
    fields.notes = [...linesOf(fields.notes), ...added].join("\n");
  },
  sourceValues: ({ notes }) =>
    linesOf(notes).flatMap((line) => (line ? { key: noteKey(line) } : [])),
};

/** The rule for a setting or a piece of bookkeeping: the later change wins, with no line in notes. */
export function laterWins(name: keyof PersonFields): FieldRule {
  return {
    merge({ fields }, versions) {
      Object.assign(fields, {
        [name]: mergeValue(mapVersions(versions, (person) => person[name])),
      });
    },
  };
}

/** The rule for a list that the app keeps for itself: both versions' changes hold. */
export function bookkeepingList<T>({
  read,
  write,
  keyOf,
}: Pick<ListField<T>, "read" | "write" | "keyOf">): FieldRule {
  return { merge: listField({ read, write, keyOf }).merge };
}
