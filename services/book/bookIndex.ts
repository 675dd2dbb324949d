import type { Person, PersonFields } from "@/protocol/person";
import { importedTwinOf, stillResembles, type DuplicatePair } from "@/utils/identity/duplicates";
import { identityKeysOf } from "@/utils/identity/traits";
import { cardTokensOf } from "@/utils/people/cardLink";
import { tagKey } from "@/utils/people/tags";
import { searchableOf } from "@/utils/people/search";
import { changeSorted } from "@/utils/sortedList";
import { compareKeys, sortKeyOf } from "@/utils/text/alphabet";
import type { Searchable } from "@/utils/search/searchable";

import { Groups } from "@/utils/groups";

export interface BookEntry extends Searchable {
  person: Person;
  sortKey: string;
}

function byName(left: BookEntry, right: BookEntry): number {
  return compareKeys(left.sortKey, right.sortKey) || byId(left.person, right.person);
}

function byId(left: Person, right: Person): number {
  return compareKeys(left.id, right.id);
}

/** The living people in memory, in order and by each thing that they are looked up by. */
export class BookIndex {
  private readonly byContactKey = new Groups<Person>();
  readonly byCardToken = new Groups<Person>();
  readonly byTag = new Groups<Person>();
  private readonly byBirthday = new Groups<Person>();
  private readonly byCardOwner = new Groups<Person>();
  private readonly repeatedOwners = new Set<string>();
  private readonly resembling = new Set<Person>();
  /** Imported entries with the twin that another phone imported, as it was when last found. */
  private readonly twins = new Map<Person, Person>();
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

  withContactKey(key: string): ReadonlySet<Person> {
    return this.byContactKey.get(key);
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
      this.twins.delete(old.person);
    }
    if (!fields) return;
    const person = { id, ...fields };
    const { foldedName, foldedText, nameEnd, numbers, metDate } = searchableOf(person);
    const sortKey = sortKeyOf(foldedName);
    const entry = { person, sortKey, foldedName, foldedText, nameEnd, numbers, metDate };
    this.entries.set(id, entry);
    this.added.add(entry);
    this.regroup("add", person);
    const twin = importedTwinOf(person, this);
    if (twin) this.twins.set(person, twin);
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
    const pairs = new Map<Person, DuplicatePair>();
    const offer = (kept: Person, other: Person, cause: DuplicatePair["cause"]): void => {
      if (!pairs.has(other)) pairs.set(other, { kept, other, cause });
    };
    for (const ownerId of this.repeatedOwners) {
      const [kept, other] = this.withCardOwner(ownerId);
      if (kept && other) offer(kept, other, "sameCard");
    }
    for (const other of this.resembling) {
      const kept = this.get(other.resemblesId ?? "");
      if (kept && stillResembles(other, kept)) offer(kept, other, "resembles");
    }
    for (const [person, last] of this.twins) {
      const twin = last && this.get(last.id) === last ? last : importedTwinOf(person, this);
      if (!twin) {
        this.twins.delete(person);
        continue;
      }
      this.twins.set(person, twin);
      if (byId(person, twin) < 0) offer(person, twin, "importedApart");
      else offer(twin, person, "importedApart");
    }
    return [...pairs.values()];
  }

  private regroup(action: "add" | "delete", person: Person): void {
    for (const key of identityKeysOf(person)) this.byContactKey[action](key, person);
    for (const tag of person.tags) this.byTag[action](tagKey(tag), person);
    const { birthdayDay: day, birthdayMonth: month } = person;
    if (day) this.byBirthday[action](`${day}/${month}`, person);
    if (person.resemblesId) this.resembling[action](person);
    const ownerId = person.linkedCardOwnerId;
    if (!ownerId) return;
    for (const token of cardTokensOf(person)) this.byCardToken[action](token, person);
    this.byCardOwner[action](ownerId, person);
    this.repeatedOwners[this.byCardOwner.get(ownerId).size > 1 ? "add" : "delete"](ownerId);
  }
}
