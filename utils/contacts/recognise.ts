import type { Person } from "@/protocol/person";
import { fold } from "@/utils/text/fold";

/** What a contact is known by. The keys are those of `contactKeysOf`. */
interface Identity {
  importId: string;
  nameKey: string;
  phoneKeys: string[];
  emailKeys: string[];
}

export interface PeopleLookup {
  withImportId(importId: string): Person | undefined;
  withName(nameKey: string): ReadonlySet<Person>;
  withContactKey(key: string): ReadonlySet<Person>;
}

export interface Match {
  person: Person;
  /** "sure" is already in the book. The others are possible matches, by what they have in common. */
  likeness: "sure" | "phone" | "email" | "name" | "id";
}

const NAME_WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Equal for names that differ only in case, accents, punctuation or the order of their words. */
export function nameKeyOf(name: string): string {
  const folded = fold(name);
  return folded.match(NAME_WORD)?.sort().join(" ") ?? folded;
}

function canBeCompared({ phoneKeys, emailKeys }: Identity, { phones, emails }: Person): boolean {
  return (phoneKeys.length > 0 && phones.length > 0) || (emailKeys.length > 0 && emails.length > 0);
}

/** The person in the book who is most like this contact. */
export function recognise(identity: Identity, people: PeopleLookup): Match | undefined {
  const byPhone = identity.phoneKeys.map((key) => people.withContactKey(key));
  const byEmail = identity.emailKeys.map((key) => people.withContactKey(key));
  const sharers = [...byPhone, ...byEmail];
  const shares = (person: Person): boolean => sharers.some((group) => group.has(person));
  const namesakes = [...people.withName(identity.nameKey)];

  // A phone that rebuilds its address book hands out the same ids to other people.
  const imported = people.withImportId(identity.importId);
  const idHolds =
    imported &&
    (namesakes.includes(imported) || shares(imported) || !canBeCompared(identity, imported));
  const sure = idHolds ? imported : namesakes.find(shares);
  if (sure) return { person: sure, likeness: "sure" };

  for (const [person] of byPhone) if (person) return { person, likeness: "phone" };
  for (const [person] of byEmail) if (person) return { person, likeness: "email" };
  const namesake = namesakes.find((person) => !canBeCompared(identity, person));
  if (namesake) return { person: namesake, likeness: "name" };
  return imported && { person: imported, likeness: "id" };
}
