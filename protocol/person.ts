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

/** So many phones, emails, handles and tags fit, however long each text of the person is. */
export const ITEMS_THAT_ALWAYS_FIT = 12;

export function isWithinSize(person: PersonFields): boolean {
  const { tags, phones, emails, handles, lastCard, heldFirst } = person;
  const items = tags.length + phones.length + emails.length + handles.length;
  const mayHoldLinks = lastCard || heldFirst || handles.some(({ url }) => url);
  // Measuring is slow, and nearly everyone is far under the limit.
  if (items <= ITEMS_THAT_ALWAYS_FIT && !mayHoldLinks) return true;
  return bytesOf(person) <= LIMITS.personBytes;
}

const fieldsSchema = z.object({
  firstName: text(TEXT_LIMITS.name),
  lastName: text(TEXT_LIMITS.name),
  howMet: howMetSchema,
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
  source: z.enum(["manual", "import", "scan", "swap"]),
  importedContactId: optional(text(TEXT_LIMITS.url)),
  linkedCardOwnerId: optional(text(TEXT_LIMITS.label)),
  /** The token that was scanned: the only way back to the card. */
  cardToken: optional(cardTokenSchema),
  /** Each field of their card as last received, which tells their changes from the user's. */
  lastCard: optional(sharedCardSchema),
  lastCardAt: optional(timeSchema),
  /** Keys of the values on `lastCard` that the entry held before the card gave them. */
  heldFirst: optional(list(text(LIMITS.personBytes), LIMITS.listItems, "keys")),
  /** An entry that had the same phone or email when a queued scan added this one. */
  resemblesId: optional(z.guid()),
});

/** What is wrong across fields, each with the field to show it beside. */
function faultsOf(person: PersonFields): [message: string, ...field: string[]][] {
  const { birthdayDay: day, birthdayMonth: month, birthdayYear: year } = person;
  const faults: ReturnType<typeof faultsOf> = [];
  if (!person.firstName.trim() && !person.lastName.trim()) {
    faults.push([NO_NAME_MESSAGE, "firstName"]);
  }
  if (day && month) {
    if (day > daysInMonth(month, year)) faults.push([NO_SUCH_DAY_MESSAGE, "birthdayDay"]);
  } else if (day || month || year) {
    faults.push([PARTIAL_BIRTHDAY_MESSAGE, "birthdayDay"]);
  }
  if (!isWithinSize(person)) faults.push(["This entry is over 64 kB. Remove some of its details."]);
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

/** What is stored and synced of a person. */
export type PersonFields = z.infer<typeof fieldsSchema>;
export type Person = PersonFields & { id: string };
export type PersonSource = PersonFields["source"];
export type PhoneEntry = z.infer<typeof phoneEntrySchema>;
export type EmailEntry = z.infer<typeof emailEntrySchema>;
