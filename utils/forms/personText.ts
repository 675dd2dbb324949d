import { z } from "zod";

import type { Handle } from "@/protocol/handle";
import {
  NO_NAME_MESSAGE,
  personFieldSchemas,
  type EmailEntry,
  type PersonFields,
  type PhoneEntry,
} from "@/protocol/person";
import { cleanText } from "@/protocol/text";

import { messageOf, parseInput, UserError } from "../errors";
import { handleKey } from "../handles/handles";
import { birthdayFields, birthdayOf } from "../people/fields";
import { emailKey } from "../people/match";
import { formatPhone, phoneKey, regionWrittenIn } from "../phones/phones";
import { isSame } from "../same";
import { handleText, readEmail, readHandle, readPhone, type HandleText } from "./contactText";
import { birthdayText, dateText, readBirthday, readPastDate, type DateText } from "./dateText";
import { withTypedTags } from "../people/tags";

export type PlainTextField = "firstName" | "lastName" | "howMet" | "metPlace" | "city" | "notes";

interface LabelledText {
  label: string;
  text: string;
}

/** One line of a list: what its boxes hold, and the entry that they were filled from. */
interface Line<Typed, Stored> {
  typed: Typed;
  stored?: Stored;
}

/** A person as the form holds them. */
export interface PersonText extends Record<PlainTextField, string> {
  metDate: DateText;
  birthday: DateText;
  phones: Line<LabelledText, PhoneEntry>[];
  emails: Line<LabelledText, EmailEntry>[];
  handles: Line<HandleText, Handle>[];
  /** `typing` is in the box and not yet a chip. It is saved all the same. */
  tags: { added: string[]; typing: string };
  remindersOn: boolean;
}

function phoneText({ label, number, original }: PhoneEntry): LabelledText {
  return { label, text: original ?? formatPhone(number) };
}

/** A changed number may be of its old country or of the phone's. If it fits both, the user must say. */
function readPhoneLine(
  { label, text }: LabelledText,
  stored: PhoneEntry | undefined,
  region: string | undefined,
): PhoneEntry {
  if (stored && text === phoneText(stored).text) return { ...stored, label };
  const here = readPhone(text, region);
  const atHome = stored && readPhone(text, regionWrittenIn(stored));
  if (!atHome?.original) return { ...here, label };
  if (here.original && here.number !== atHome.number) {
    throw new UserError(
      `Add the country code: this could be ${formatPhone(atHome.number)} or ${formatPhone(here.number)}.`,
    );
  }
  return { ...atHome, label };
}

function emailText({ label, address }: EmailEntry): LabelledText {
  return { label, text: address };
}

export function personText(person: PersonFields): PersonText {
  const { firstName, lastName, howMet, metPlace = "", city = "", notes, remindersOn } = person;
  return {
    firstName,
    lastName,
    howMet,
    metPlace,
    city,
    notes,
    remindersOn,
    metDate: dateText(person.metDate),
    birthday: birthdayText(birthdayOf(person)),
    phones: person.phones.map((stored) => ({ typed: phoneText(stored), stored })),
    emails: person.emails.map((stored) => ({ typed: emailText(stored), stored })),
    handles: person.handles.map((stored) => ({ typed: handleText(stored), stored })),
    tags: { added: person.tags, typing: "" },
  };
}

/** Makes a schema of a function that throws what is wrong. The error is filed under `path`. */
function readBy<Typed, Value>(
  read: (typed: Typed) => Value,
  ...path: string[]
): z.ZodType<Value, Typed> {
  return z.custom<Typed>().transform((typed, context) => {
    try {
      return read(typed);
    } catch (error) {
      context.addIssue({ code: "custom", message: messageOf(error), path: [...path] });
      return z.NEVER;
    }
  });
}

function withoutRepeats<T>(items: T[], keyOf: (item: T) => string): T[] {
  const firstByKey = new Map<string, T>();
  for (const item of items) {
    const key = keyOf(item);
    if (!firstByKey.has(key)) firstByKey.set(key, item);
  }
  return [...firstByKey.values()];
}

/** Lines that were left blank are dropped, and so are those that share a key with one above. */
function linesReadBy<Typed extends { text: string }, Stored>(
  read: (typed: Typed, stored: Stored | undefined) => Stored,
  keyOf: (stored: Stored) => string,
): z.ZodType<Stored[], Line<Typed, Stored>[]> {
  const line = readBy(
    ({ typed, stored }: Line<Typed, Stored>) =>
      cleanText(typed.text) ? [read(typed, stored)] : [],
    "typed",
  );
  return z.array(line).transform((lines) => withoutRepeats(lines.flat(), keyOf));
}

/**
 * Turns the form back into a person, or reports each field that is wrong. A value that the user
 * did not touch is not read anew, so it comes back exactly as it is in `start`.
 */
export function personTextSchema(
  start: PersonFields,
  region: string | undefined,
  nowMs: number,
): z.ZodType<PersonFields, PersonText> {
  const shown = personText(start);
  const plain = <F extends PlainTextField>(field: F): z.ZodType<PersonFields[F], string> =>
    readBy((typed: string) => {
      const text = typed === shown[field] ? start[field] : cleanText(typed);
      return parseInput<unknown>(personFieldSchemas[field], text) as PersonFields[F];
    });

  return z
    .object({
      firstName: plain("firstName"),
      lastName: plain("lastName"),
      howMet: plain("howMet"),
      metPlace: plain("metPlace"),
      city: plain("city"),
      notes: plain("notes"),
      remindersOn: z.boolean(),
      metDate: readBy((typed: DateText) =>
        isSame(typed, shown.metDate) ? start.metDate : readPastDate(typed, nowMs),
      ),
      birthday: readBy((typed: DateText) =>
        isSame(typed, shown.birthday) ? birthdayOf(start) : readBirthday(typed, nowMs),
      ),
      phones: linesReadBy<LabelledText, PhoneEntry>(
        (typed, stored) => readPhoneLine(typed, stored, region),
        ({ number }) => phoneKey(number),
      ),
      emails: linesReadBy<LabelledText, EmailEntry>(
        ({ label, text }, stored) => ({
          label,
          address: text === stored?.address ? text : readEmail(text),
        }),
        ({ address }) => emailKey(address),
      ),
      handles: linesReadBy<HandleText, Handle>(
        (typed, stored) =>
          stored && isSame(typed, handleText(stored)) ? stored : readHandle(typed),
        handleKey,
      ),
      tags: readBy(({ added, typing }: PersonText["tags"]) => withTypedTags(added, typing)),
    })
    .refine(({ firstName, lastName }) => firstName !== "" || lastName !== "", {
      error: NO_NAME_MESSAGE,
      path: ["firstName"],
      // Also when another field is wrong, so that every error shows at once.
      when: () => true,
    })
    .transform(({ birthday, ...fields }) => ({
      ...start,
      ...fields,
      ...birthdayFields(birthday),
      ...(fields.howMet !== start.howMet && { howMetSuggested: undefined }),
    }));
}
