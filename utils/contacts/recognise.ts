import type { Person } from "@/protocol/person";
import { fullName } from "@/utils/people/fields";
import { nameWordsOf } from "@/utils/people/match";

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

function canBeCompared({ phoneKeys, emailKeys }: Identity, { phones, emails }: Person): boolean {
  return (phoneKeys.length > 0 && phones.length > 0) || (emailKeys.length > 0 && emails.length > 0);
}

/** Whoever is in the most of these groups, if anyone is in one. */
function sharingMost(candidates: Person[], groups: ReadonlySet<Person>[]): Person | undefined {
  let best: Person | undefined;
  let most = 0;
  for (const person of candidates) {
    const count = groups.filter((group) => group.has(person)).length;
    if (count > most) [best, most] = [person, count];
  }
  return best;
}

/** With no phone or email to go by, whether only the name has been edited on one side. */
function mayBeRenamed(identity: Identity, person: Person): boolean {
  if (canBeCompared(identity, person)) return false;
  const { nameKey, phoneKeys, emailKeys } = identity;
  const words = nameWordsOf(fullName(person));
  return (
    phoneKeys.length + emailKeys.length === 0 ||
    nameKey.split(" ").some((word) => words.includes(word))
  );
}

/** The person in the book who is most like this contact. */
export function recognise(identity: Identity, people: PeopleLookup): Match | undefined {
  const byPhone = identity.phoneKeys.map((key) => people.withContactKey(key));
  const sharers = [...byPhone, ...identity.emailKeys.map((key) => people.withContactKey(key))];
  const namesakes = [...people.withName(identity.nameKey)];

  // A phone that rebuilds its address book hands out the same ids to other people.
  const imported = people.withImportId(identity.importId);
  const idHolds =
    imported &&
    (namesakes.includes(imported) ||
      sharingMost([imported], sharers) ||
      mayBeRenamed(identity, imported));
  const sure = idHolds ? imported : sharingMost(namesakes, sharers);
  if (sure) return { person: sure, likeness: "sure" };

  // One from each group is enough, and thousands may share a switchboard.
  const sharer = sharingMost(
    sharers.flatMap(([first]) => first ?? []),
    sharers,
  );
  if (sharer) {
    const likeness = byPhone.some((group) => group.has(sharer)) ? "phone" : "email";
    return { person: sharer, likeness };
  }
  const namesake = namesakes.find((person) => !canBeCompared(identity, person));
  if (namesake) return { person: namesake, likeness: "name" };
  return imported && { person: imported, likeness: "id" };
}
