import type { PersonFields } from "@/protocol/person";

import { asPerson, type Details } from "./details";
import type { Merged, SourceMemory } from "./fieldRules";
import { fingerprint, fingerprintsOf, lastContactOf, lastContactsField } from "./lastContacts";
import { addToNotes } from "./notes";
import {
  heldFirstOf,
  keysToRemember,
  NO_MEMORY,
  receiveValues,
  sourceValuesOf,
} from "./sourceMemory";

export interface ContactReceipt {
  importId: string;
  details: Details;
  /** More texts to remember, by which the contact can be recognised. */
  identityKeys?: readonly string[];
}

/**
 * A contact's id differs from phone to phone, so what any of an entry's contacts gave counts as
 * given. Only the contact that brought a value replaces it, and only while no other gives it.
 */
function memoryOf({ lastContacts }: PersonFields, importId: string): SourceMemory {
  if (!lastContacts) return NO_MEMORY;
  const ownId = fingerprint(importId);
  const givenBy = (isOwn: boolean): Set<string> => {
    const contacts = lastContacts.filter(({ id }) => (id === ownId) === isOwn);
    return new Set(fingerprintsOf({ lastContacts: contacts }).flat());
  };
  const [own, others] = [givenBy(true), givenBy(false)];
  return {
    gave: (key) => own.has(fingerprint(key)) || others.has(fingerprint(key)),
    brought: ({ key, slotKey }) => own.has(fingerprint(slotKey)) && !others.has(fingerprint(key)),
  };
}

/**
 * Merges a contact into an entry, and remembers it for the next import. What differs from the
 * entry's own values goes to notes. The result may be over a person's limits.
 */
export function receiveContact(
  person: PersonFields,
  { importId, details, identityKeys = [] }: ContactReceipt,
): Merged {
  const given = asPerson(details);
  const memory = memoryOf(person, importId);
  const merged = receiveValues(person, given, memory);
  const values = sourceValuesOf(given);
  const keys = keysToRemember(values, heldFirstOf(person, values, memory));
  const contact = lastContactOf(importId, [...identityKeys, ...keys]);

  const contacts = [...(person.lastContacts ?? [])];
  const index = contacts.findIndex(({ id }) => id === contact.id);
  contacts[index < 0 ? contacts.length : index] = contact;
  merged.fields.lastContacts = lastContactsField(contacts);
  merged.fields.notes = addToNotes(merged.fields.notes, merged.displaced);
  return merged;
}

/**
 * What `receiveContact` makes of a blank person, where that is just the contact's own values: it
 * has a name, and gives nothing twice. A large import is nearly all such contacts.
 */
export function personOfContact({
  importId,
  details,
  identityKeys = [],
}: ContactReceipt): Merged | undefined {
  const fields = asPerson(details);
  const keys = keysToRemember(sourceValuesOf(fields), []);
  if (!details.name || new Set(keys).size < keys.length) return undefined;
  fields.lastContacts = [lastContactOf(importId, identityKeys.concat(keys))];
  return { fields, changes: [], displaced: [] };
}
