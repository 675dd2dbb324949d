import type { PersonFields } from "@/protocol/person";
import { applyContact, type Batch } from "@/utils/contacts/apply";
import { mayBeTwoPeople } from "@/utils/contacts/differences";
import { importIdOf } from "@/utils/people/importIds";
import type { Remark } from "@/utils/contacts/leftovers";
import type { ReadContact } from "@/utils/contacts/read";
import { contactKeysOf, nameKeyOf } from "@/utils/people/match";
import { isSame } from "@/utils/same";

import type { PersonWrite } from "../book/book";
import type { ImportTarget, KnownPeople } from "./knownPeople";
import type { PickedContact } from "./selection";

export interface ImportSummary {
  addedIds: string[];
  updated: number;
  /** People in the book to whom their contact had nothing to add. */
  unchanged: number;
  /** The names of the contacts that each remark is about. */
  remarks: ReadonlyMap<Remark, readonly string[]>;
}

/** Works out what one import writes, a picked contact at a time. */
export class ImportPlan {
  private readonly planned = new Map<string, PersonFields>();
  private readonly addedIds: string[] = [];
  private readonly updatedIds = new Set<string>();
  private readonly remarks = new Map<Remark, string[]>();
  /** Who this import has placed, by name with each phone and email. Address books repeat people. */
  private readonly placed = new Map<string, string>();

  constructor(
    private readonly target: ImportTarget,
    private readonly batch: Batch,
    private readonly newId: () => string,
  ) {}

  add({ row, updateId }: PickedContact, read: ReadContact, known: KnownPeople): void {
    const { book, installationId } = this.target;
    const nameKey = nameKeyOf(row.foldedName);
    const keys = contactKeysOf(read.details).map((key) => `${nameKey}\n${key}`);
    const match = known.match(row);
    const updates = match && (match.likeness === "sure" || match.person.id === updateId);
    const inBook = updates ? match.person : undefined;
    const id = inBook?.id ?? this.repeatedId(keys, read) ?? this.newId();

    const isRepeat = this.planned.has(id);
    const held = this.planned.get(id) ?? inBook;
    const importId = importIdOf(installationId, row.contact.id);
    const { fields, remarks } = applyContact(held, read, importId, this.batch);
    this.planned.set(id, fields);
    for (const key of keys) this.placed.set(key, id);

    const bringsNews =
      !held || !isSame(held, { ...fields, importedContactId: held.importedContactId });
    if (!held) this.addedIds.push(id);
    else if (bringsNews && book.get(id)) this.updatedIds.add(id);
    if (isRepeat) remarks.push("repeated");
    if (bringsNews) remarks.push(...read.remarks);
    for (const remark of new Set(remarks)) this.remark(remark, row.name);
  }

  remark(remark: Remark, name: string): void {
    const names = this.remarks.get(remark);
    if (names) names.push(name);
    else this.remarks.set(remark, [name]);
  }

  writes(): PersonWrite[] {
    return Array.from(this.planned, ([id, fields]) => ({ id, fields }));
  }

  summary(): ImportSummary {
    const { addedIds, updatedIds, planned, remarks } = this;
    const updated = updatedIds.size;
    return { addedIds, updated, unchanged: planned.size - addedIds.length - updated, remarks };
  }

  private repeatedId(keys: string[], { details }: ReadContact): string | undefined {
    for (const key of keys) {
      const id = this.placed.get(key);
      const person = id && this.planned.get(id);
      if (person && !mayBeTwoPeople(person, details)) return id;
    }
    return undefined;
  }
}
