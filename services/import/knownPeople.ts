import type { Person } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";
import type { ReadContact } from "@/utils/contacts/read";
import { recognise, type Recognition } from "@/utils/identity/recognise";
import { importIdOf, importIdsOf } from "@/utils/people/importIds";
import { inSlices } from "@/utils/slices";

import type { Book } from "../book/book";
import type { BookEntry } from "../book/bookIndex";

export interface ImportTarget {
  book: Book;
  installationId: string;
  /** Undefined for a contact that can't be read. */
  read(contact: Contact): ReadContact | undefined;
}

/** The book as it is at one moment, ready to recognise contacts. */
export class KnownPeople {
  private readonly byImportId = new Map<string, Person>();

  private constructor(
    private readonly target: ImportTarget,
    private readonly entries: readonly BookEntry[],
  ) {}

  static async in(target: ImportTarget): Promise<KnownPeople> {
    await target.book.whenLoaded();
    const known = new KnownPeople(target, target.book.store.getState().entries);
    await inSlices(known.entries, (slice) => {
      for (const { person } of slice) {
        for (const importId of importIdsOf(person)) known.byImportId.set(importId, person);
      }
    });
    return known;
  }

  get isCurrent(): boolean {
    return this.entries === this.target.book.store.getState().entries;
  }

  match(contact: Contact): Recognition | undefined {
    if (this.entries.length === 0) return undefined;
    const { book, installationId } = this.target;
    const read = this.target.read(contact);
    const imported = this.byImportId.get(importIdOf(installationId, contact.id));
    return read && recognise(read, book, imported);
  }
}
