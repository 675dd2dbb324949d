import type { PersonFields } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";
import { applyContact, type Batch } from "@/utils/contacts/apply";
import type { Remark } from "@/utils/contacts/leftovers";
import type { ReadContact } from "@/utils/contacts/read";
import { contentFingerprint, reversalOf, type Reversal } from "@/utils/contacts/reversal";
import { compare } from "@/utils/identity/compare";
import { sharersWith, toldApartFrom } from "@/utils/identity/duplicates";
import { groupRepeats, inFixedOrder, repeatKeyOf } from "@/utils/identity/repeats";
import type { Details } from "@/utils/people/details";
import { fullName } from "@/utils/people/fields";
import { importIdOf } from "@/utils/people/importIds";
import { mapPaced, Turn, yieldToScreen } from "@/utils/slices";

import type { PersonWrite } from "../book/book";
import type { ImportTarget, KnownPeople } from "./knownPeople";
import type { PickedContact } from "./selection";

export interface ImportSummary {
  added: number;
  updated: number;
  /** People in the book to whom their contact had nothing to add. */
  unchanged: number;
  /** The names of the contacts that each remark is about. */
  remarks: ReadonlyMap<Remark, readonly string[]>;
}

interface ReadPick extends PickedContact {
  /** With its dates. */
  contact: Contact;
  read: ReadContact;
  details: Details;
}

interface Draft {
  fields: PersonFields;
  /** The first contact that went into it. */
  first: Details;
  /** It has a contact to remember for the first time, even if nothing visible has changed. */
  hasNewContact: boolean;
}

function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

function bringsNews(held: PersonFields | undefined, fields: PersonFields): boolean {
  return !held || contentFingerprint(held) !== contentFingerprint(fields);
}

/** Works out what one import writes: `read` each picked contact, then `place` them all. */
export class ImportPlan {
  private readonly remarks = new Map<Remark, string[]>();
  readonly summary: ImportSummary = { added: 0, updated: 0, unchanged: 0, remarks: this.remarks };
  /** For each person who is added or visibly updated, by their id. */
  readonly reversals: [string, Reversal][] = [];
  private readonly namesakes = new Map<string, ReadPick[]>();
  private readonly drafts = new Map<string, Draft>();
  private readCount = 0;

  constructor(
    private readonly target: ImportTarget,
    private readonly batch: Batch,
    private readonly newId: () => string,
  ) {}

  /** `dated` is the contact with its dates, if they could be read. */
  read({ row, tick }: PickedContact, dated: Contact | undefined): void {
    if (!dated) append(this.remarks, "datesUnread", row.name);
    const contact = dated ?? row.contact;
    const read = this.target.read(contact);
    if (!read) return append(this.remarks, "failed", row.name);
    const { details } = read;
    this.readCount += 1;
    append(this.namesakes, repeatKeyOf(details), { row, tick, contact, read, details });
  }

  async place(known: KnownPeople, onProgress: (share: number) => void): Promise<PersonWrite[]> {
    const turn = new Turn();
    let placed = 0;
    for (const count of this.placeAll(known)) {
      placed += count;
      if (!turn.isOver) continue;
      onProgress(placed / this.readCount);
      await turn.waitForNext();
    }
    const writes: PersonWrite[] = [];
    await mapPaced([...this.drafts], ([id, { fields, hasNewContact }]) => {
      const held = this.target.book.get(id);
      const isChanged = bringsNews(held, fields);
      if (isChanged || hasNewContact) writes.push({ id, fields });
      if (isChanged) this.reversals.push([id, reversalOf(held, fields)]);
      if (!held) this.summary.added += 1;
      else this.summary[isChanged ? "updated" : "unchanged"] += 1;
    });
    await yieldToScreen();
    return writes;
  }

  /** Once written, names those in this import who may be one person. No row could show that. */
  async remarkOnSharers(): Promise<void> {
    const { book } = this.target;
    await mapPaced(this.reversals, ([id]) => {
      const person = book.get(id);
      const mayRepeat =
        person && sharersWith(person, book).some((other) => this.drafts.has(other.id));
      if (mayRepeat) append(this.remarks, "shared", fullName(person));
    });
  }

  /** Yields how many contacts each step placed, so that a thousand namesakes can't hold the screen. */
  private *placeAll(known: KnownPeople): Generator<number> {
    for (const namesakes of this.namesakes.values()) {
      const strangers: ReadPick[] = [];
      for (const pick of inFixedOrder(namesakes)) {
        const isPlaced = this.updateEntry(pick, known);
        if (!isPlaced) strangers.push(pick);
        yield Number(isPlaced);
      }
      for (const repeats of groupRepeats(strangers)) {
        const id = this.newId();
        for (const pick of repeats) {
          this.apply(id, pick, true);
          yield 1;
        }
      }
    }
  }

  /** Applies a contact to the entry that the user chose or that it surely is, if there is one. */
  private updateEntry(pick: ReadPick, known: KnownPeople): boolean {
    const { updateId, apartFromId } = pick.tick;
    const match = known.match(pick.contact);
    let entry = this.target.book.get(updateId ?? "");
    if (!entry && match?.isSure && match.person.id !== apartFromId) {
      // An entry with only the family's landline fits both father and son, but takes just one.
      const first = this.drafts.get(match.person.id)?.first;
      const isTaken = first && !match.isRemembered && compare(first, pick.details).difference;
      if (!isTaken) entry = match.person;
    }
    if (entry) this.apply(entry.id, pick, entry !== match?.person || !match.isRemembered);
    return entry !== undefined;
  }

  private apply(id: string, { row, tick, read, details }: ReadPick, isNewContact: boolean): void {
    const { book, installationId } = this.target;
    const draft = this.drafts.get(id);
    const held = draft?.fields ?? book.get(id);
    const importId = importIdOf(installationId, row.contact.id);
    const { fields, remarks } = applyContact(held, read, importId, this.batch);
    this.drafts.set(id, {
      fields: tick.apartFromId ? toldApartFrom(fields, tick.apartFromId) : fields,
      first: draft?.first ?? details,
      hasNewContact: isNewContact || !!draft?.hasNewContact,
    });

    if (draft) remarks.push("repeated");
    if (bringsNews(held, fields)) {
      remarks.push(...read.remarks.filter((remark) => !remarks.includes(remark)));
      if (read.futureYear) append(this.remarks, "futureYear", `${row.name} (${read.futureYear})`);
    }
    for (const remark of remarks) append(this.remarks, remark, row.name);
  }
}
