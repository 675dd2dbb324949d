import { howMetSchema, personFieldSchemas } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";

import type { Property } from "./property";

type Meeting = Pick<Contact, "howMet" | "metDate" | "metPlace">;

/** Other apps show the meeting from the top of the note. These bring it back exactly. */
export const MEETING_PROPERTIES = [
  ["howMet", "X-EVERMET-HOW-MET"],
  ["metDate", "X-EVERMET-MET-DATE"],
  ["metPlace", "X-EVERMET-MET-PLACE"],
] as const;

const FIRST_RELEASE_LAYOUT =
  /^VERSION N FN( TEL( X-ABLABEL)?)*( EMAIL( X-ABLABEL)?)*( ADR)?( BDAY)?( X-SOCIALPROFILE)*( CATEGORIES)?( NOTE)?$/;
const MET_LINE = /^(?:(.*)\n)??Met: (?:(\d{4}-\d\d-\d\d)(?:, |(?=\n|$)))?(.*)\n?/;
// Import and merges write lines such as "Job title: Editor" into the notes.
const LABELLED_LINE = /^\p{Lu}\p{Ll}*(?: \p{Ll}+)?: /u;

/** The lines that head an exported note. */
export function meetingText({ howMet, metDate, metPlace }: Meeting): string {
  const whenAndWhere = [metDate, metPlace].filter(Boolean).join(", ");
  return [howMet, whenAndWhere && `Met: ${whenAndWhere}`].filter(Boolean).join("\n");
}

/** Takes out of the note what the contact holds in its meeting fields. */
export function removeMeetingFromNote(contact: Contact): void {
  contact.metDate &&= personFieldSchemas.metDate.safeParse(contact.metDate).data;
  const text = meetingText(contact);
  if (text && contact.note && `${contact.note}\n`.startsWith(`${text}\n`)) {
    contact.note = contact.note.slice(text.length + 1);
  }
}

/** Evermet 1.0.0 did not sign its export, so its cards are known by their lines and their order. */
export function hasFirstReleaseLayout(properties: readonly Property[]): boolean {
  const [version, name] = properties;
  if (version?.value !== "3.0" || !name?.value.endsWith(";;;")) return false;
  return FIRST_RELEASE_LAYOUT.test(properties.map((property) => property.name).join(" "));
}

/**
 * Evermet 1.0.0 wrote the meeting into the note only. With no "Met:" line nothing marks where
 * how-met ends, so the first line is taken for it if it could be one.
 */
export function readMeetingFromNote(contact: Contact): void {
  if (!contact.note) return;
  const [marked, aboveMetLine, metDate, metPlace] = MET_LINE.exec(contact.note) ?? [];
  const [firstLine = ""] = contact.note.split("\n", 1);
  if (marked) Object.assign(contact, { howMet: aboveMetLine, metDate, metPlace });
  else if (howMetSchema.safeParse(firstLine).success && !LABELLED_LINE.test(firstLine)) {
    contact.howMet = firstLine;
  }
  removeMeetingFromNote(contact);
}
