import type { Person } from "@/protocol/person";
import { importIdOf, importIdsOf } from "@/utils/people/importIds";
import { addressIn, type PhoneReader } from "@/utils/contacts/read";
import { recognise, type Match, type PeopleLookup } from "@/utils/contacts/recognise";
import type { ContactRow } from "@/utils/contacts/rows";
import { oneLine } from "@/utils/contacts/text";
import { emailKey, nameKeyOf } from "@/utils/people/match";
import { phoneKey } from "@/utils/phones/phones";
import { mapPaced } from "@/utils/slices";

import type { Book } from "../book/book";
import type { BookEntry } from "../book/bookIndex";
import { Groups } from "../book/groups";

export interface ImportTarget {
  book: Book;
  installationId: string;
  readPhone: PhoneReader;
}

/** However a number is written, it ends in the same digits. */
const ENDING_LENGTH = 5;

/** The book as it is at one moment, by all that a contact can be recognised by. */
export class KnownPeople implements PeopleLookup {
  private readonly byImportId = new Map<string, Person>();
  private readonly byName = new Groups<Person>();
  private readonly numbersByOriginal = new Map<string, string>();
  private readonly endings = new Set<string>();

  private constructor(
    private readonly target: ImportTarget,
    private readonly entries: readonly BookEntry[],
  ) {}

  static async in(target: ImportTarget): Promise<KnownPeople> {
    await target.book.whenLoaded();
    const known = new KnownPeople(target, target.book.store.getState().entries);
    await mapPaced(known.entries, (entry) => known.add(entry));
    return known;
  }

  get isCurrent(): boolean {
    return this.entries === this.target.book.store.getState().entries;
  }

  withImportId(importId: string): Person | undefined {
    return this.byImportId.get(importId);
  }

  withName(nameKey: string): ReadonlySet<Person> {
    return this.byName.get(nameKey);
  }

  withContactKey(key: string): ReadonlySet<Person> {
    return this.target.book.withContactKey(key);
  }

  match({ contact, foldedName }: ContactRow): Match | undefined {
    if (this.entries.length === 0) return undefined;
    const numbers = (contact.phones ?? []).map(({ number }) => oneLine(number)).filter(Boolean);
    const emails = (contact.emails ?? []).flatMap(({ address }) => addressIn(address) ?? []);
    const identity = {
      importId: importIdOf(this.target.installationId, contact.id),
      nameKey: nameKeyOf(foldedName),
      phoneKeys: numbers.map((number) => this.keyOf(number)),
      emailKeys: emails.map(emailKey),
    };
    return recognise(identity, this);
  }

  /**
   * Parsing is slow, so it is left for numbers that could be in the book. Text that was imported
   * before is read as it was then, also if the phone has moved to another region since.
   */
  private keyOf(text: string): string {
    const written = phoneKey(text);
    if (!this.endings.has(written.slice(-ENDING_LENGTH))) return written;
    if (this.withContactKey(written).size > 0) return written;
    return phoneKey(this.numbersByOriginal.get(written) ?? this.target.readPhone(text).number);
  }

  private add({ person, foldedName }: BookEntry): void {
    for (const importId of importIdsOf(person)) this.byImportId.set(importId, person);
    this.byName.add(nameKeyOf(foldedName), person);
    for (const { number, original } of person.phones) {
      this.endings.add(phoneKey(number).slice(-ENDING_LENGTH));
      if (original) this.numbersByOriginal.set(phoneKey(original), number);
    }
  }
}
