import type { PersonFields } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";
import { applyContact } from "@/utils/contacts/apply";
import { readContact } from "@/utils/contacts/read";

export const THIS_YEAR = 2027;
export const TODAY = { year: THIS_YEAR, month: 1, day: 8 };

/** The new person that import makes of a contact, on a phone in the US. */
export function importedPerson(contact: Contact): PersonFields {
  const read = readContact(contact, { region: "US", today: TODAY });
  return applyContact(undefined, read, "id").fields;
}
