import type { SharedCard } from "@/protocol/card";
import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema, type Person, type PersonFields } from "@/protocol/person";
import { countCharacters } from "@/protocol/text";
import type { Database } from "@/types/storage";
import { detailsOf, receiveCard, type CardReceipt } from "@/utils/card/receive";
import { UserError } from "@/utils/errors";
import { readText } from "@/utils/forms/contactText";
import { blankPerson, fullName } from "@/utils/people/fields";
import { canTakeCardOf, contactKeysOf, nameWordsOf } from "@/utils/people/match";
import { withMeeting } from "@/utils/people/meeting";
import { addToNotes } from "@/utils/people/notes";
import { withTypedTags } from "@/utils/people/tags";
import { mapPaced } from "@/utils/slices";

import type { Book } from "../book/book";
import type { WriteOptions } from "../storage/records";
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

export type Placement = Target & DatedMeeting;

export interface CardToPlace {
  receipt: CardReceipt;
  placement: Placement;
}

export interface PlannedEntry {
  id: string;
  fields: PersonFields;
}

class NotesFullError extends UserError {}

export function checkHowMet(howMet: string): string {
  return readText(requiredHowMetSchema, howMet);
}

/**
 * Entries with the card's phone or email that could be its owner's. Anyone can type any number on
 * a card, so these are offered and never merged unasked.
 */
export function lookAlikesOf(book: Book, card: SharedCard): Person[] {
  const people = contactKeysOf(detailsOf(card)).flatMap((key) => [...book.withContactKey(key)]);
  return [...new Set(people)].filter((person) => canTakeCardOf(person, card.displayName));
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
  const heldWords = nameWordsOf(fullName(person));
  const saysMore = name !== "" && nameWordsOf(name).some((word) => !heldWords.includes(word));
  const notes = saysMore ? addToNotes(met.notes, [`Noted as: ${name}`]) : met.notes;
  if (countCharacters(notes) > TEXT_LIMITS.notes) {
    throw new NotesFullError(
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
    resemblesId: unattended ? lookAlikesOf(book, receipt.card)[0]?.id : undefined,
  };
  return { id: held?.id ?? newId, fields: receiveCard(person, receipt).fields };
}

function planPlacement(book: Book, { receipt, placement }: CardToPlace): PlannedEntry {
  const { id, fields } = entryWithCard(book, receipt, placement);
  return { id, fields: withAnswers(fields, { name: "", meetings: [placement] }) };
}

/** Saves a card into its owner's entry, and gives that entry's id. */
export async function placeCard(
  book: Book,
  receipt: CardReceipt,
  placement: Placement,
  options?: WriteOptions,
): Promise<string> {
  let id = placement.newId;
  await book.write(() => {
    const entry = planPlacement(book, { receipt, placement });
    ({ id } = entry);
    return [entry];
  }, options);
  return id;
}

/**
 * Saves many cards in one write, and gives those that it placed. It leaves for the user any card
 * that has a possible match, that finds no room in the notes, or whose owner came earlier in the list.
 */
export async function placeCards<Card extends CardToPlace>(
  book: Book,
  cards: readonly Card[],
  alongside: (sql: Database, placed: Card[]) => Promise<void | (() => void)>,
): Promise<Card[]> {
  const placedByOwner = new Map<string, Card>();

  function plan(card: Card): PlannedEntry[] {
    const shared = card.receipt.card;
    const needsChoice = !book.withCardOwner(shared.ownerId) && lookAlikesOf(book, shared).length > 0;
    if (needsChoice || placedByOwner.has(shared.ownerId)) return [];
    try {
      const entry = planPlacement(book, card);
      placedByOwner.set(shared.ownerId, card);
      return [entry];
    } catch (error) {
      if (error instanceof NotesFullError) return [];
      throw error;
    }
  }

  await book.write(async () => (await mapPaced(cards, plan)).flat(), {
    alongside: (sql) => alongside(sql, [...placedByOwner.values()]),
  });
  return [...placedByOwner.values()];
}
