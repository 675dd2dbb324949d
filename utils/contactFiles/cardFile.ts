import type { Contact } from "@/types/addressBook";
import { readCard } from "@/utils/vcard/card";
import { addTags, isUsable } from "@/utils/vcard/draft";
import { hasFirstReleaseLayout, readMeetingFromNote } from "@/utils/vcard/meeting";
import type { Property } from "@/utils/vcard/property";
import { VcardReader } from "@/utils/vcard/reader";

import { Pacer, type Pace } from "./pace";
import { checkContactCount } from "./refusal";

export interface FileContacts {
  /** Their ids are their positions, which say nothing of who they are. */
  contacts: Contact[];
  /** Rows or cards that could not be read, or that name nobody. */
  skipped: number;
  /** The file ends in the middle of a card, which is left out. */
  cutShort: boolean;
}

/** Reads the lines of a vCard file. A group's card becomes a tag on its members. */
export class CardFile {
  private readonly reader = new VcardReader((properties) => this.addCard(properties));
  private readonly people: { contact: Contact; uid?: string }[] = [];
  private readonly groupsByMember = new Map<string | undefined, Set<string>>();
  private skipped = 0;
  private isFirstReleaseExport = true;

  addLine(line: string): void {
    this.reader.addLine(line);
  }

  async finish(pace: Pace): Promise<FileContacts> {
    const [unended, ...innerCards] = this.reader.finish();
    for (const properties of innerCards) this.addCard(properties);
    const cutShort = unended !== undefined;
    const pacer = new Pacer(pace);
    const contacts: Contact[] = [];
    for (const { contact, uid } of this.people) {
      for (const group of this.groupsByMember.get(uid) ?? []) addTags(contact, group);
      this.groupsByMember.delete(uid);
      if (this.isFirstReleaseExport) readMeetingFromNote(contact);
      contacts.push(contact);
      if (pacer.isDue) await pacer.pause(1);
    }
    return { contacts, skipped: this.skipped + this.reader.brokenCards, cutShort };
  }

  private addCard(properties: Property[]): void {
    const card = readCard(properties, String(this.people.length + 1));
    if (!card || !isUsable(card.contact)) this.skipped += 1;
    else if (card.isGroup) this.addGroup(card.contact, card.members);
    else checkContactCount(this.people.push(card));
    this.isFirstReleaseExport &&= hasFirstReleaseLayout(properties);
  }

  private addGroup({ fullName, familyName }: Contact, members: string[]): void {
    const name = fullName || familyName;
    if (!name) return;
    for (const uid of members) {
      this.groupsByMember.set(uid, (this.groupsByMember.get(uid) ?? new Set<string>()).add(name));
    }
  }
}
