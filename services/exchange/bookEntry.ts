import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema, personFieldSchemas, type PersonFields } from "@/protocol/person";
import { countCharacters } from "@/protocol/text";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { UserError } from "@/utils/errors";
import { readText, readWords } from "@/utils/forms/contactText";
import { blankPerson, fullName } from "@/utils/people/fields";
import { canTakeCardOf } from "@/utils/identity/compare";
import { hasAllWordsOf } from "@/utils/people/match";
import { withMeeting } from "@/utils/people/meeting";
import { addToNotes } from "@/utils/people/notes";
import { withTypedTags } from "@/utils/people/tags";

import type { Book } from "../book/book";
import { candidatesForCard } from "./candidates";
import type { DatedMeeting } from "./exchangeState";
import type { ScanAnswers } from "./pendingScans";

const requiredHowMetSchema = howMetSchema.min(1, "Write a few words on how you met.");

/** What the user answers when they keep a card. */
export interface KeepChoices extends Omit<DatedMeeting, "metDate"> {
  /** A possible match that the user said is this person. */
  intoId?: string;
}

interface Target {
  intoId?: string;
  /** The id to use if the card's owner is new to the book. */
  newId: string;
  /** Nobody was there to ask about possible matches, so Book asks later. */
  unattended?: boolean;
}

export interface PlannedEntry {
  id: string;
  fields: PersonFields;
}

export function checkHowMet(howMet: string): string {
  return readText(requiredHowMetSchema, howMet);
}

export function checkName(name: string): string {
  return readText(personFieldSchemas.firstName, readWords(name));
}

export function withTaggedMeeting(
  person: PersonFields,
  { tags = [], ...meeting }: DatedMeeting,
): PersonFields {
  const met = withMeeting(person, { ...meeting, howMet: checkHowMet(meeting.howMet) });
  return { ...met, tags: tags.reduce(withTypedTags, met.tags) };
}

/** Writes the user's answers into an entry. A name that says more than the entry's goes to notes. */
export function withAnswers(person: PersonFields, { name, meetings }: ScanAnswers): PersonFields {
  const met = meetings.reduce(withTaggedMeeting, person);
  const saysMore = name !== "" && !hasAllWordsOf(fullName(person), name);
  const notes = saysMore ? addToNotes(met.notes, [`Noted as: ${name}`]) : met.notes;
  if (countCharacters(notes) > TEXT_LIMITS.notes) {
    throw new UserError(
      `${fullName(person)} is in your book already, and their notes have no room for this line.`,
    );
  }
  return { ...met, notes };
}

/** The entry of a card's owner with the card merged in. One is made only if there is none. */
export function entryWithCard(
  book: Book,
  receipt: CardReceipt,
  { newId, intoId, unattended }: Target,
): PlannedEntry {
  const { ownerId, displayName } = receipt.card;
  const chosen = book.get(intoId ?? "");
  const held =
    book.withCardOwner(ownerId) ??
    (chosen && canTakeCardOf(chosen, displayName) ? chosen : undefined);
  const person = held ?? {
    ...blankPerson(receipt.token ? "scan" : "swap"),
    resemblesId: unattended
      ? candidatesForCard(book, receipt.card).matches[0]?.person.id
      : undefined,
  };
  return { id: held?.id ?? newId, fields: receiveCard(person, receipt).fields };
}
