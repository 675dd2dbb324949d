import type { PersonFields } from "@/protocol/person";
import { keysToRecognise } from "@/utils/identity/recognise";
import type { DetailChange } from "@/utils/people/details";
import { blankPerson } from "@/utils/people/fields";
import { withImportIds } from "@/utils/people/importIds";
import { withMeeting } from "@/utils/people/meeting";
import { personOfContact, receiveContact } from "@/utils/people/receiveContact";
import { withTypedTags } from "@/utils/people/tags";

import { fitToLimits, type Fitted } from "./fit";
import type { ReadContact } from "./read";

/** What the user says of everyone in one import. Either may be empty. */
export interface Batch {
  howMet: string;
  /** As typed, with commas between them. */
  tags: string;
}

/**
 * A new person made of a contact, or `person` with what has changed in the contact since it was
 * last applied. The result is always fit to save. A scanned contact has no `importId`.
 */
export function applyContact(
  person: PersonFields | undefined,
  read: ReadContact,
  importId?: string,
  { howMet, tags }: Partial<Batch> = {},
): Fitted & { changes: DetailChange[] } {
  const held = person ?? blankPerson(importId ? "import" : "scan");
  if (!person && read.name.isMakeshift) held.firstName = read.name.firstName;
  const receipt = {
    importId: importId ?? read.signature,
    details: read.details,
    identityKeys: keysToRecognise(read),
  };
  const merged = (!person && importId && personOfContact(receipt)) || receiveContact(held, receipt);
  const grown = howMet ? withMeeting(merged.fields, { howMet }) : merged.fields;
  if (tags) grown.tags = withTypedTags(grown.tags, tags);
  if (importId) grown.importedContactId = withImportIds(held, [importId]);

  const { fields, remarks } = fitToLimits(held, grown);
  if (merged.displaced.length > 0) remarks.push("differs");
  // An entry from 1.0.0 remembers nothing, so what the user removed looks like news, this once.
  const hasNoMemory = importId && held.importedContactId && !held.lastContacts;
  if (hasNoMemory && (merged.changes.length > 0 || merged.fields.notes !== held.notes)) {
    remarks.push("mayBeRemoved");
  }
  return { fields, remarks, changes: merged.changes };
}
