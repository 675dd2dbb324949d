import { z } from "zod";

import type { Handle } from "@/protocol/handle";
import {
  NO_NAME_MESSAGE,
  personFieldSchemas,
  type EmailEntry,
  type PersonFields,
  type PhoneEntry,
} from "@/protocol/person";

import { messageOf, parseInput, UserError } from "../errors";
import type { ListField } from "../people/fieldRules";
import { birthdayFields, birthdayOf } from "../people/fields";
import { EMAILS_FIELD, HANDLES_FIELD, PHONES_FIELD } from "../people/fieldTable";
import { withTypedTags } from "../people/tags";
import { formatPhone, regionWrittenIn } from "../phones/phones";
import { isSame } from "../same";
import {
  handleText,
  readEmail,
  readHandle,
  readPhone,
  visibleText,
  type HandleText,
} from "./contactText";
import { birthdayText, dateText, readBirthday, readPastDate, type DateText } from "./dateText";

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

/**
 * Lines that were left blank are dropped. One that repeats a line above is refused, unless the
 * person was stored with both.
 */
function linesReadBy<Typed extends { text: string }, Stored>(
  read: (typed: Typed, stored: Stored | undefined) => Stored,
  { keyOf }: ListField<Stored>,
  noun: string,
): z.ZodType<Stored[], Line<Typed, Stored>[]> {
  const line = readBy(({ typed, stored }: Line<Typed, Stored>) => {
    if (!visibleText(typed.text)) return undefined;
    const item = read(typed, stored);
    return { item, key: keyOf(item), storedKey: stored && keyOf(stored) };
  }, "typed");
  const message = `This ${noun} is listed above. Change or remove one of the two.`;

  return z.array(line).transform((lines, context) => {
    const typedKeys = new Set(lines.map((each) => each?.key !== each?.storedKey && each?.key));
    const seen = new Set<string>();
    return lines.flatMap((each, index) => {
      if (!each) return [];
      if (seen.has(each.key) && typedKeys.has(each.key)) {
        context.addIssue({ code: "custom", message, path: [index, "typed"] });
      }
      seen.add(each.key);
      return [each.item];
    });
  });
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
      const text = typed === shown[field] ? start[field] : visibleText(typed);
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
        PHONES_FIELD,
        "number",
      ),
      emails: linesReadBy<LabelledText, EmailEntry>(
        ({ label, text }, stored) => ({
          label,
          address: text === stored?.address ? text : readEmail(text),
        }),
        EMAILS_FIELD,
        "address",
      ),
      handles: linesReadBy<HandleText, Handle>(
        (typed, stored) =>
          stored && isSame(typed, handleText(stored)) ? stored : readHandle(typed),
        HANDLES_FIELD,
        "handle",
      ),
      tags: readBy(({ added, typing }: PersonText["tags"]) => withTypedTags(added, typing)),
    })
    .refine(({ firstName, lastName }) => firstName !== "" || lastName !== "", {
      error: NO_NAME_MESSAGE,
      path: ["firstName"],
      // Also when another field is wrong, so that every error shows at once.
      when: () => true,
    })
    .transform(({ birthday, ...fields }) => {
      const isSameMeeting = fields.howMet === start.howMet && fields.metDate === start.metDate;
      const howMetSuggested = isSameMeeting ? start.howMetSuggested : undefined;
      return { ...start, ...fields, ...birthdayFields(birthday), howMetSuggested };
    });
}
