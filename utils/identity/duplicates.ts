import { LIMITS } from "@/protocol/limits";
import type { Person, PersonFields } from "@/protocol/person";

import { fullName } from "../people/fields";
import { importingPhonesOf, wasImportedBy } from "../people/importIds";
import { canTakeCardOf, compare, isUnreachable } from "./compare";
import { candidatesAmong, type PeopleLookup } from "./matches";
import { nameFingerprint, reachKeysOf, traitsOf } from "./traits";

/** Two entries that Book offers to combine. */
export interface DuplicatePair {
  kept: Person;
  other: Person;
  /**
   * "sameCard" is surely one person. "resembles" was added with nobody there to ask, and names the
   * other in `resemblesId`. "importedApart" came from two phones that hadn't synced.
   */
  cause: "sameCard" | "resembles" | "importedApart";
}

function wereToldApart(one: Person, other: Person): boolean {
  return Boolean(
    one.distinctFromIds?.includes(other.id) || other.distinctFromIds?.includes(one.id),
  );
}

/** The entry, noting that the user said it is not the person with this id. */
export function toldApartFrom<Fields extends PersonFields>(person: Fields, id: string): Fields {
  const ids = new Set(person.distinctFromIds).add(id);
  return { ...person, distinctFromIds: [...ids].slice(-LIMITS.listItems) };
}

/** Whether an entry that names `kept` in `resemblesId` is still worth an offer. */
export function stillResembles(other: Person, kept: Person): boolean {
  const ownerId = other.linkedCardOwnerId;
  const cardFits =
    !ownerId || (ownerId !== kept.linkedCardOwnerId && canTakeCardOf(kept, fullName(other)));
  return cardFits && !wereToldApart(kept, other);
}

function areAlike(one: Person, other: Person): boolean {
  const { isSure, shared, difference } = compare(traitsOf(one), traitsOf(other));
  // Each import may have been given its own how-met line, so bare namesakes are worth asking about.
  return isSure || (shared.includes("name") && !difference && [one, other].every(isUnreachable));
}

/** For each phone, email and handle that is not this entry's alone, all who have it. */
function sharingGroupsOf(person: Person, people: PeopleLookup): ReadonlySet<Person>[] {
  return reachKeysOf(person)
    .map((key) => people.withContactKey(key))
    .filter(({ size }) => size > 1);
}

/** The entry that an import would have updated, had the two phones synced in time. */
export function importedTwinOf(person: Person, people: PeopleLookup): Person | undefined {
  if (!person.importedContactId) return undefined;
  const namesakes = people.withContactKey(nameFingerprint(fullName(person)));
  if (namesakes.size < 2) return undefined;
  const phones = importingPhonesOf(person);
  return candidatesAmong(sharingGroupsOf(person, people), namesakes).find(
    (other) =>
      other !== person &&
      other.importedContactId &&
      !phones.some((phone) => wasImportedBy(other, phone)) &&
      !wereToldApart(person, other) &&
      areAlike(person, other),
  );
}

/** The entries that share a phone, email or handle with this one, and show no sign of being another. */
export function sharersWith(person: Person, people: PeopleLookup): Person[] {
  return candidatesAmong(sharingGroupsOf(person, people)).filter(
    (other) =>
      other !== person &&
      !wereToldApart(person, other) &&
      !compare(traitsOf(person), traitsOf(other)).difference,
  );
}
