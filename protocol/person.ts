import { z } from "zod";

import {
  daySchema,
  daysInMonth,
  monthSchema,
  NO_SUCH_DAY_MESSAGE,
  PARTIAL_BIRTHDAY_MESSAGE,
  yearSchema,
} from "./birthday";
import { cardTokenSchema, sharedCardSchema } from "./card";
import { handleSchema } from "./handle";
import { bytesOf, LIMITS, TEXT_LIMITS } from "./limits";
import { emailSchema, list, optional, phoneNumberSchema, text, timeSchema } from "./text";

export const NO_NAME_MESSAGE = "Enter a first or last name.";
export const TOO_LARGE_MESSAGE = "This entry is over 64 kB. Remove some of its details.";

const SHORTEST_MONTH = 28;

const labelSchema = text(TEXT_LIMITS.label);

export const howMetSchema = text(TEXT_LIMITS.howMet);
export const tagSchema = text(TEXT_LIMITS.tag).min(1, "Enter a tag.");

const phoneEntrySchema = z.object({
  label: labelSchema,
  number: phoneNumberSchema,
  /** The text as it was written, kept when the country in `number` is a guess. */
  original: optional(phoneNumberSchema),
});

const emailEntrySchema = z.object({ label: labelSchema, address: emailSchema });

export const PERSON_SOURCES = ["manual", "import", "scan", "swap"] as const;

/** Twice the codes that a card can have, since a dead token is found out only by a Refresh. */
export const MOST_CARD_TOKENS = 20;
export const MOST_FINGERPRINT_CHARACTERS = 12_000;

const fingerprintsSchema = z
  .string()
  .max(MOST_FINGERPRINT_CHARACTERS)
  .regex(/^[\w ]*$/);

const lastContactSchema = z.object({
  /** The fingerprint of the contact's import id. */
  id: z.string().regex(/^\w{1,20}$/),
  /** The fingerprints of its values, with spaces between them. */
  gave: fingerprintsSchema,
});

/** So many list items fit, however long each text of the person is. */
export const ITEMS_THAT_ALWAYS_FIT = 12;

/** The most that a card's texts, apart from its handles, take up. */
const ITEMS_IN_A_CARD = 3;

/** Measuring is slow, and nearly everyone is so far under the limit that counting will do. */
function isSurelySmall(person: PersonFields): boolean {
  const { tags, phones, emails, lastCard, lastContacts = [], heldFirst = [] } = person;
  const handles = lastCard ? [...person.handles, ...lastCard.handles] : person.handles;
  const lists = [tags, phones, emails, handles, lastContacts, heldFirst, person.distinctFromIds];
  let items = lastCard ? ITEMS_IN_A_CARD : 0;
  for (const each of lists) items += each?.length ?? 0;
  return (
    items <= ITEMS_THAT_ALWAYS_FIT &&
    handles.every(({ url }) => !url) &&
    lastContacts.every(({ gave }) => gave.length <= TEXT_LIMITS.url) &&
    heldFirst.every((key) => key.length <= TEXT_LIMITS.email)
  );
}

export function isWithinSize(person: PersonFields): boolean {
  return isSurelySmall(person) || bytesOf(person) <= LIMITS.personBytes;
}

const fieldsSchema = z.object({
  firstName: text(TEXT_LIMITS.name),
  lastName: text(TEXT_LIMITS.name),
  howMet: howMetSchema,
  /** `howMet` is the line that the app suggested for `metDate`, not one that the user wrote. */
  howMetSuggested: optional(z.boolean()),
  metDate: optional(z.iso.date("Enter a real date.")),
  metPlace: optional(text(TEXT_LIMITS.place)),
  city: optional(text(TEXT_LIMITS.place)),
  birthdayDay: optional(daySchema),
  birthdayMonth: optional(monthSchema),
  birthdayYear: optional(yearSchema),
  notes: text(TEXT_LIMITS.notes),
  tags: list(tagSchema, LIMITS.listItems, "tags"),
  phones: list(phoneEntrySchema, LIMITS.listItems, "phone numbers"),
  emails: list(emailEntrySchema, LIMITS.listItems, "email addresses"),
  handles: list(handleSchema, LIMITS.listItems, "handles"),
  remindersOn: z.boolean(),
  source: z.enum(PERSON_SOURCES),
  importedContactId: optional(text(TEXT_LIMITS.url)),
  /** What each imported contact last gave, oldest first, which tells its changes from the user's. */
  lastContacts: optional(list(lastContactSchema, LIMITS.listItems, "contacts")),
  linkedCardOwnerId: optional(text(TEXT_LIMITS.label)),
  /** The token of the newest code that was scanned. A token is the only way back to the card. */
  cardToken: optional(cardTokenSchema),
  /** The tokens of the card's other codes that were scanned, newest first. */
  otherCardTokens: optional(list(cardTokenSchema, MOST_CARD_TOKENS - 1, "tokens")),
  /** Each field of their card as last received, which tells their changes from the user's. */
  lastCard: optional(sharedCardSchema),
  lastCardAt: optional(timeSchema),
  /** Keys of the values on `lastCard` that the entry held before the card gave them. */
  heldFirst: optional(list(text(LIMITS.personBytes), LIMITS.listItems, "keys")),
  /** An entry that may be the same person. Book offers to combine the two. */
  resemblesId: optional(z.guid()),
  /** Entries that the user said are someone else, so that Book never offers to combine them. */
  distinctFromIds: optional(list(z.guid(), LIMITS.listItems, "ids")),
});

/** What is wrong across fields, each with the field to show it beside. */
function faultsOf(person: PersonFields): [message: string, ...field: string[]][] {
  const { birthdayDay: day, birthdayMonth: month, birthdayYear: year } = person;
  const faults: ReturnType<typeof faultsOf> = [];
  if (!person.firstName.trim() && !person.lastName.trim()) {
    faults.push([NO_NAME_MESSAGE, "firstName"]);
  }
  if (day && month) {
    if (day > SHORTEST_MONTH && day > daysInMonth(month, year))
      faults.push([NO_SUCH_DAY_MESSAGE, "birthdayDay"]);
  } else if (day || month || year) {
    faults.push([PARTIAL_BIRTHDAY_MESSAGE, "birthdayDay"]);
  }
  if (!isWithinSize(person)) faults.push([TOO_LARGE_MESSAGE]);
  return faults;
}

const checkedSchema = fieldsSchema.check(({ value: person, issues }) => {
  for (const [message, ...path] of faultsOf(person)) {
    issues.push({ code: "custom", input: person, message, path });
  }
});

// Compiled at its first use, so that a launch doesn't pay for it.
export const personSchema = z.lazy(() => z.compile(checkedSchema));
export const personFieldSchemas = fieldsSchema.shape;

/** A piece of a stored person that only a later version of the app understands. */
export interface UnknownPart {
  /** Names the object or list that holds it. */
  place: string;
  key: string;
  value: unknown;
}

/** What is stored and synced of a person. */
export type PersonFields = z.infer<typeof fieldsSchema> & {
  /** Set aside when the person is read, and put back in place when they are stored. */
  unknownParts?: UnknownPart[];
};
export type Person = PersonFields & { id: string };
export type PersonSource = PersonFields["source"];
export type PhoneEntry = z.infer<typeof phoneEntrySchema>;
export type EmailEntry = z.infer<typeof emailEntrySchema>;
