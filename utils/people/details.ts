import type { Birthday } from "@/protocol/birthday";
import type { Handle } from "@/protocol/handle";
import type { EmailEntry, PersonFields, PhoneEntry } from "@/protocol/person";

import { splitName, type NameFields } from "./fields";

/** What a source, which is a card or a contact, says about someone. */
export interface Details
  extends
    Pick<PersonFields, "phones" | "emails" | "handles">,
    Partial<Pick<PersonFields, "city" | "howMet" | "metDate" | "metPlace" | "tags" | "notes">> {
  name?: string;
  /** How `name` is split, where that is known. */
  nameParts?: NameFields;
  birthday?: Birthday;
}

export interface Replacement<T> {
  /** Absent when the value is new. */
  from?: T;
  to: T;
}

export type DetailChange =
  | ({ field: "name" | "city" } & Replacement<string>)
  | ({ field: "phone" } & Replacement<PhoneEntry>)
  | ({ field: "email" } & Replacement<EmailEntry>)
  | ({ field: "handle" } & Replacement<Handle>)
  | ({ field: "birthday" } & Replacement<Birthday>);

/** Details in a person's shape, which is what the field rules read. */
export function asPerson(details: Details): PersonFields {
  const { name = "", nameParts, birthday, howMet = "", notes = "", tags = [] } = details;
  const { firstName, lastName } = (name && nameParts) || splitName(name);
  return {
    firstName,
    lastName,
    howMet,
    notes,
    tags,
    metDate: details.metDate,
    metPlace: details.metPlace,
    city: details.city,
    birthdayDay: birthday?.day,
    birthdayMonth: birthday?.month,
    birthdayYear: birthday?.year,
    phones: details.phones,
    emails: details.emails,
    handles: details.handles,
    remindersOn: true,
    source: "import",
  };
}
