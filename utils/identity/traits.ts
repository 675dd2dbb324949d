import type { PersonFields } from "@/protocol/person";

import { handleKey } from "../handles/handles";
import type { Details } from "../people/details";
import { birthdayOf, fullName } from "../people/fields";
import { fingerprint } from "../people/lastContacts";
import { emailKey, nameKeyOf } from "../people/match";
import { phoneKey } from "../phones/phones";

/** What an entry says about who someone is, in the shape that a card or a contact gives it. */
export function traitsOf(person: PersonFields): Details {
  const { phones, emails, handles, city, howMet, metDate, metPlace, notes } = person;
  const [name, birthday] = [fullName(person), birthdayOf(person)];
  return { name, birthday, phones, emails, handles, city, howMet, metDate, metPlace, notes };
}

// Indexing an entry and looking for its twin ask for the same name in a row.
const last = { name: "", fingerprint: fingerprint(nameKeyOf("")) };

/** A fingerprint, so that the name which a contact once gave is looked up like the entry's own. */
export function nameFingerprint(name: string): string {
  if (name !== last.name) {
    last.name = name;
    last.fingerprint = fingerprint(nameKeyOf(name));
  }
  return last.fingerprint;
}

/** A key for each phone, email and handle. */
export function reachKeysOf({ phones, emails, handles }: Details): string[] {
  const keys = phones.map(({ number }) => phoneKey(number));
  for (const { address } of emails) keys.push(emailKey(address));
  for (const handle of handles) keys.push(handleKey(handle));
  return keys;
}

/** Every key under which an entry is indexed. Those who share one may be the same person. */
export function identityKeysOf(person: PersonFields): string[] {
  const keys = reachKeysOf(person);
  const name = nameFingerprint(fullName(person));
  keys.push(name);
  // What a contact gave begins with its signature and its name: see `keysToRecognise`.
  for (const { gave } of person.lastContacts ?? []) {
    for (const key of gave.split(" ", 2)) if (key !== name) keys.push(key);
  }
  return keys;
}
