import type { Person, PersonFields } from "@/protocol/person";
import { tagKey } from "@/utils/people/tags";
import { fullName } from "@/utils/people/fields";
import { canTakeCardOf, contactKeysOf } from "@/utils/people/match";
import { searchableOf } from "@/utils/people/search";
import { changeSorted } from "@/utils/sortedList";
import { compareKeys, sortKeyOf } from "@/utils/text/alphabet";
import type { Searchable } from "@/utils/search/search";

import { Groups } from "./groups";

export interface BookEntry extends Searchable {
  person: Person;
  sortKey: string;
}

/** Two entries that may be one person. */
export interface DuplicatePair {
  kept: Person;
  other: Person;
  /** Both come from one card, so they are surely the same person. */
  sameCard: boolean;
}

function byName(left: BookEntry, right: BookEntry): number {
  return compareKeys(left.sortKey, right.sortKey) || byId(left.person, right.person);
}

function byId(left: Person, right: Person): number {
  return compareKeys(left.id, right.id);
}

/** The living people in memory, in order and by each thing that they are looked up by. */
export class BookIndex {
  readonly byContactKey = new Groups<Person>();
  readonly byTag = new Groups<Person>();
  private readonly byBirthday = new Groups<Person>();
  private readonly byCardOwner = new Groups<Person>();
  private readonly repeatedOwners = new Set<string>();
  private readonly resembling = new Set<Person>();
  private readonly entries = new Map<string, BookEntry>();
  private sorted: BookEntry[] = [];
  private readonly added = new Set<BookEntry>();
  private readonly removed = new Set<BookEntry>();

  get size(): number {
    return this.entries.size;
  }

  get(id: string): Person | undefined {
    return this.entries.get(id)?.person;
  }

  /** In the order of their ids, so that every phone picks the same one first. */
  withCardOwner(ownerId: string): Person[] {
    return [...this.byCardOwner.get(ownerId)].sort(byId);
  }

  birthdayGroups(): ReadonlySet<Person>[] {
    return this.byBirthday.all().map(([, people]) => people);
  }

  put(id: string, fields: PersonFields | null): void {
    const old = this.entries.get(id);
    if (old) {
      this.entries.delete(id);
      if (!this.added.delete(old)) this.removed.add(old);
      this.regroup("delete", old.person);
    }
    if (!fields) return;
    const person = { id, ...fields };
    const { foldedName, foldedText } = searchableOf(person);
    const entry = { person, foldedName, foldedText, sortKey: sortKeyOf(foldedName) };
    this.entries.set(id, entry);
    this.added.add(entry);
    this.regroup("add", person);
  }

  /** The same array until something is put. */
  inOrder(): readonly BookEntry[] {
    const { removed, added } = this;
    if (removed.size + added.size > 0) {
      this.sorted = changeSorted(this.sorted, { removed, added }, byName);
    }
    added.clear();
    removed.clear();
    return this.sorted;
  }

  /** The most used first, each spelt as on one of its people. */
  tags(): string[] {
    return this.byTag
      .all()
      .sort((left, right) => right[1].size - left[1].size || compareKeys(left[0], right[0]))
      .map(([key, [person]]) => person?.tags.find((tag) => tagKey(tag) === key) ?? key);
  }

  duplicates(): DuplicatePair[] {
    const pairs: DuplicatePair[] = [];
    for (const ownerId of this.repeatedOwners) {
      const [kept, other] = this.withCardOwner(ownerId);
      if (kept && other) pairs.push({ kept, other, sameCard: true });
    }
    for (const other of this.resembling) {
      const kept = this.get(other.resemblesId ?? "");
      if (kept && canTakeCardOf(kept, fullName(other)))
        pairs.push({ kept, other, sameCard: false });
    }
    return pairs;
  }

  private regroup(action: "add" | "delete", person: Person): void {
    for (const key of contactKeysOf(person)) this.byContactKey[action](key, person);
    for (const tag of person.tags) this.byTag[action](tagKey(tag), person);
    const { birthdayDay: day, birthdayMonth: month } = person;
    if (day) this.byBirthday[action](`${day}/${month}`, person);
    if (person.resemblesId) this.resembling[action](person);
    const ownerId = person.linkedCardOwnerId;
    if (!ownerId) return;
    this.byCardOwner[action](ownerId, person);
    this.repeatedOwners[this.byCardOwner.get(ownerId).size > 1 ? "add" : "delete"](ownerId);
  }
}
