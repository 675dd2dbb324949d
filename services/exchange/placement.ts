import type { SharedCard } from "@/protocol/card";
import { TEXT_LIMITS } from "@/protocol/limits";
import { howMetSchema, type Person } from "@/protocol/person";
import { countCharacters } from "@/protocol/text";
import { detailsOf, receiveCard, type CardReceipt } from "@/utils/card/receive";
import { UserError } from "@/utils/errors";
import { readText } from "@/utils/forms/contactText";
import { blankPerson, fullName } from "@/utils/people/fields";
import { canTakeCardOf, contactKeysOf } from "@/utils/people/match";
import { withMeeting, type Meeting } from "@/utils/people/meeting";

import type { Book } from "../book/book";

const requiredHowMetSchema = howMetSchema.min(1, "Write a few words on how you met.");

/** What the user answers when they keep a card. */
export interface KeepChoices extends Pick<Meeting, "howMet" | "replaces" | "isSuggestion"> {
  /** A look-alike that the user said is this person. */
  intoId?: string;
}

interface Placement extends KeepChoices, Meeting {
  /** The id to use if the card's owner is new to the book. */
  newId: string;
  /** Nobody was there to ask about look-alikes, so Book asks later. */
  unattended?: boolean;
}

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

/** Saves a card into its owner's entry, making one only if there is none. Gives the entry's id. */
export async function placeCard(
  book: Book,
  receipt: CardReceipt,
  { newId, intoId, unattended, ...meeting }: Placement,
): Promise<string> {
  const howMet = checkHowMet(meeting.howMet);
  const { ownerId, displayName } = receipt.card;
  let id = newId;
  await book.write(() => {
    const chosen = book.get(intoId ?? "");
    const held =
      book.withCardOwner(ownerId) ??
      (chosen && canTakeCardOf(chosen, displayName) ? chosen : undefined);
    const person = held ?? {
      ...blankPerson(receipt.token ? "scan" : "swap"),
      resemblesId: unattended ? lookAlikesOf(book, receipt.card)[0]?.id : undefined,
    };
    const fields = withMeeting(receiveCard(person, receipt).fields, { ...meeting, howMet });
    if (countCharacters(fields.notes) > TEXT_LIMITS.notes) {
      throw new UserError(
        `${fullName(person)} is in your book already, and their notes have no room for this line.`,
      );
    }
    id = held?.id ?? newId;
    return [{ id, fields }];
  });
  return id;
}
