import type { Person } from "@/protocol/person";

import { handleKey } from "../handles/handles";
import { asPerson, type Details } from "../people/details";
import { fullName } from "../people/fields";
import { fingerprint, fingerprintsOf } from "../people/lastContacts";
import { emailKey, nameKeyOf, nameWordsOf } from "../people/match";
import { dateForNotes } from "../people/notes";
import { sourceValuesOf } from "../people/sourceMemory";
import { phoneKey } from "../phones/phones";
import { fold } from "../text/fold";
import { circumstancesOf, compare, isUnreachable, type SharedTrait } from "./compare";
import {
  candidatesAmong,
  likeliestFirst,
  matchesFor,
  type Match,
  type PeopleLookup,
} from "./matches";
import { nameFingerprint, reachKeysOf, traitsOf } from "./traits";

export interface ContactIdentity {
  details: Details;
  /** From `signatureOf`. */
  signature: string;
}

export interface Recognition extends Match {
  /** The entry came from this very contact, and doesn't just look like it. */
  isRemembered: boolean;
}

const WEAK_TRAITS: SharedTrait[] = ["firstName", "birthday"];

/**
 * What a contact is known by on any phone: its name with every way to reach it or, if there is
 * none, with all else that it says. Numbers count as written, since regions read them differently.
 */
export function signatureOf(details: Details): string {
  const phones = details.phones.map(({ label, number, original = number }) => ({
    label,
    number: original,
  }));
  const keys = reachKeysOf({ phones, emails: details.emails, handles: details.handles });
  return `Signature: ${fold(details.name ?? "")}\n${keys.sort().join() || circumstancesOf(details)}`;
}

/** What an entry remembers of a contact beside its values, to know it after the user's edits. */
export function keysToRecognise({ details, signature }: ContactIdentity): string[] {
  const { name = "", birthday } = details;
  return [signature, nameKeyOf(name), ...(birthday ? [dateForNotes(birthday)] : [])];
}

function memoryOf(person: Person): (key: string) => boolean {
  const remembered = new Set(fingerprintsOf(person).flat());
  return (key) => remembered.has(fingerprint(key));
}

/** The entry with those of the contact's values that it was once given, and has since lost. */
function beforeEdits(person: Person, contact: Details, gave: (key: string) => boolean): Details {
  const { name, birthday, phones, emails, handles } = contact;
  const held = traitsOf(person);
  const nameKey = nameKeyOf(name ?? "");
  const wasRenamed = gave(nameKey) && nameKey !== nameKeyOf(fullName(person));
  const givenPhones = phones.filter(({ number, original = number }) =>
    [number, original].map(phoneKey).some(gave),
  );
  return {
    ...held,
    name: wasRenamed ? name : held.name,
    birthday: birthday && gave(dateForNotes(birthday)) ? birthday : held.birthday,
    phones: [...held.phones, ...givenPhones],
    emails: [...held.emails, ...emails.filter(({ address }) => gave(emailKey(address)))],
    handles: [...held.handles, ...handles.filter((handle) => gave(handleKey(handle)))],
  };
}

/** Whether a contact that has only a name shares a word of it with the entry. */
function mayBeRenamed(contact: Details, person: Person): boolean {
  const words = nameWordsOf(fullName(person));
  return (
    isUnreachable(contact) && nameWordsOf(contact.name ?? "").some((word) => words.includes(word))
  );
}

function judge(
  { details, signature }: ContactIdentity,
  person: Person,
  hasItsId: boolean,
): Recognition {
  const gave = memoryOf(person);
  const { shared, difference, isSure } = compare(details, beforeEdits(person, details, gave));
  // A phone that rebuilds its address book hands out the same ids to other people, so an id only
  // backs up a likeness. A relative on the same landline has that much.
  const idHolds =
    hasItsId &&
    difference !== "birthday" &&
    !(difference && shared.includes("phone")) &&
    (shared.some((trait) => !WEAK_TRAITS.includes(trait)) ||
      (!person.lastContacts && mayBeRenamed(details, person)));
  const isRemembered = gave(signature) && difference !== "birthday";
  return { person, shared, difference, isRemembered, isSure: isSure || isRemembered || idHolds };
}

/**
 * The entry that is most like a contact, whatever the user has edited since it was imported.
 * `imported` is the entry that was imported under the contact's id on this phone.
 */
export function recognise(
  contact: ContactIdentity,
  people: PeopleLookup,
  imported?: Person,
): Recognition | undefined {
  const { details, signature } = contact;
  const namesakes = details.name ? people.withContactKey(nameFingerprint(details.name)) : undefined;
  const keys = [fingerprint(signature), ...reachKeysOf(details)];
  const groups = keys.map((key) => people.withContactKey(key));
  if (imported) groups.push(new Set([imported]));
  const matches = candidatesAmong(groups, namesakes)
    .map((person) => judge(contact, person, person === imported))
    // An entry from 1.0.0 remembers nothing, so its id may be all that is left to go by.
    .filter(
      ({ person, isSure, shared }) =>
        isSure || shared.length > 0 || !person.lastContacts || mayBeRenamed(details, person),
    )
    .sort(likeliestFirst);
  // Two people can have one signature. The contact is the one whose entry knows more of it, or else
  // the one that the user added in place of the other.
  const known = ({ person }: Recognition): number =>
    sourceValuesOf(asPerson(details))
      .map(({ key }) => key)
      .filter(memoryOf(person)).length;
  const overruled = ({ person }: Recognition): number => person.distinctFromIds?.length ?? 0;
  const remembering = matches.filter(({ isRemembered }) => isRemembered);
  remembering.sort(
    (left, right) => known(right) - known(left) || overruled(right) - overruled(left),
  );
  return remembering[0] ?? matches[0];
}

/** The entries that may be the person in a scanned contact. Only its own earlier entry is sure. */
export function matchesForContact(contact: ContactIdentity, people: PeopleLookup): Match[] {
  const known = recognise(contact, people);
  const own = known?.isRemembered ? [known] : [];
  const others = matchesFor(contact.details, people).filter(
    ({ person }) => person !== own[0]?.person,
  );
  return [...own, ...others.map((match) => ({ ...match, isSure: false }))];
}
