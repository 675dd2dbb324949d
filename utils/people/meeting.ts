import type { PersonFields } from "@/protocol/person";

import { formatIsoDate } from "../dates/dates";
import { addToNotes } from "./notes";

export interface Meeting {
  howMet: string;
  metDate?: string;
  /** The entry's line as the user saw it, if `howMet` was written over it. */
  replaces?: string;
  /** `howMet` is the date suggestion, which is worth keeping only where there is no other line. */
  isSuggestion?: boolean;
}

export function dateSuggestion(metDate: string, languageTag: string): string {
  return `Met on ${formatIsoDate(metDate, languageTag)}`;
}

/** Records a meeting. Where the entry has a line that the user did not see, this one goes to notes. */
export function withMeeting(
  person: PersonFields,
  { howMet, metDate, replaces, isSuggestion }: Meeting,
): PersonFields {
  if (!person.howMet) return { ...person, howMet, metDate: person.metDate ?? metDate };
  if (person.howMet === replaces) return { ...person, howMet };
  if (!howMet || isSuggestion || howMet === person.howMet || howMet === replaces) return person;
  return { ...person, notes: addToNotes(person.notes, [`Also met: ${howMet}`]) };
}
