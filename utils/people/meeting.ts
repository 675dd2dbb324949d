import type { PersonFields } from "@/protocol/person";

import { formatIsoDate, fromIsoDate } from "../dates/dates";
import { fold } from "../text/fold";
import { addToNotes, dateForNotes } from "./notes";

export interface Meeting {
  howMet: string;
  /** `howMet` is the date suggestion, which is worth keeping only where there is no other line. */
  isSuggestion?: boolean;
  metDate?: string;
  metPlace?: string;
}

export function dateSuggestion(metDate: string, languageTag: string): string {
  return `Met on ${formatIsoDate(metDate, languageTag)}`;
}

function lineForNotes({ howMet, metDate, metPlace }: Meeting): string {
  const date = metDate && dateForNotes(fromIsoDate(metDate));
  const whenAndWhere = [date, metPlace].filter(Boolean).join(", ");
  return `Also met: ${howMet}${whenAndWhere && ` (${whenAndWhere})`}`;
}

/** Records a meeting. A second line never replaces the first: it goes to notes, with its date. */
export function withMeeting(person: PersonFields, meeting: Meeting): PersonFields {
  const { howMet, isSuggestion, metDate, metPlace } = meeting;
  const addsNothing = person.howMet && (isSuggestion || fold(howMet) === fold(person.howMet));
  if (!howMet || addsNothing) return person;
  // The suggestion for this very day stands for the same meeting, and the user didn't write it.
  const isFirst = !person.howMet || (person.howMetSuggested && person.metDate === metDate);
  if (!isFirst) return { ...person, notes: addToNotes(person.notes, [lineForNotes(meeting)]) };
  const firstDate = person.metDate ?? metDate;
  return {
    ...person,
    howMet,
    howMetSuggested: (isSuggestion && firstDate === metDate) || undefined,
    metDate: firstDate,
    metPlace: person.metPlace || metPlace || undefined,
  };
}
