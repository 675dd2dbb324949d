import type { PersonFields, PhoneEntry } from "@/protocol/person";
import { withTypedTags } from "@/utils/people/tags";
import { blankPerson, fullName } from "@/utils/people/fields";
import { withMeeting } from "@/utils/people/meeting";
import { mergeDetails } from "@/utils/people/merge";
import { addToNotes } from "@/utils/people/notes";
import { phoneKey } from "@/utils/phones/phones";

import { displacedLines } from "./differences";
import { fitToLimits, type Fitted } from "./fit";
import { withImportIds } from "../people/importIds";
import type { ReadContact } from "./read";

/** What the user says of everyone in one import. Either may be empty. */
export interface Batch {
  howMet: string;
  /** As typed, with commas between them. */
  tags: string;
}

function wasWritten({ number, original = number }: PhoneEntry, text: string): boolean {
  return phoneKey(original) === phoneKey(text);
}

/**
 * A new person made of a contact, or `person` with what the contact adds to them. The result is
 * always fit to save, and applying the same contact again changes nothing.
 */
export function applyContact(
  person: PersonFields | undefined,
  read: ReadContact,
  importId: string,
  { howMet, tags }: Batch,
): Fitted {
  const { name, details, lines, note } = read;
  const nameParts = { firstName: name.firstName, lastName: name.lastName };
  const held = person ?? Object.assign(blankPerson("import"), nameParts);
  // The same text, read in another region than last time, is not a new number.
  const phones = details.phones.filter(
    ({ original }) => !original || !held.phones.some((phone) => wasWritten(phone, original)),
  );
  const realName = person && !name.isMakeshift ? fullName(name) : undefined;
  let { fields } = mergeDetails(held, { ...details, phones, name: realName, nameParts });
  if (howMet) fields = withMeeting(fields, { howMet });
  const displaced = person ? displacedLines(fields, read) : [];
  // Line by line, so that a note which has grown on the phone adds only what is new.
  const noteParts = held.notes ? note.split("\n") : [note];
  fields.notes = addToNotes(fields.notes, [...displaced, ...lines, ...noteParts]);
  if (tags) fields.tags = withTypedTags(held.tags, tags);
  fields.importedContactId = withImportIds(held, [importId]);

  const fitted = fitToLimits(held, fields);
  if (displaced.length > 0) fitted.remarks.push("differs");
  return fitted;
}
