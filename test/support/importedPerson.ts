import type { PersonFields } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";
import { applyContact } from "@/utils/contacts/apply";
import { readContact } from "@/utils/contacts/read";
import { parsePhone } from "@/utils/phones/phones";

export const THIS_YEAR = 2027;

/** The new person that import makes of a contact, on a phone in the US. */
export function importedPerson(contact: Contact): PersonFields {
  const read = readContact(contact, (text) => parsePhone(text, "US"), THIS_YEAR);
  return applyContact(undefined, read, "id", { howMet: "", tags: "" }).fields;
}
