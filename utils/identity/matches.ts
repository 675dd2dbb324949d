import type { Person } from "@/protocol/person";

import type { Details } from "../people/details";
import { nameWordsOf } from "../people/match";
import { compareKeys } from "../text/alphabet";
import { compare, type Likeness, type SharedTrait } from "./compare";
import { nameFingerprint, reachKeysOf, traitsOf } from "./traits";

export interface PeopleLookup {
  /** Everyone who has this key from `identityKeysOf`. */
  withContactKey(key: string): ReadonlySet<Person>;
}

export interface Match extends Likeness {
  person: Person;
}

/** Thousands may share a switchboard or a name, and comparing each with each would never end. */
export const MOST_FROM_A_GROUP = 12;

const WEIGHTS: Record<SharedTrait, number> = {
  email: 4,
  handle: 4,
  phone: 3,
  name: 2,
  birthday: 1,
  firstName: 1,
};

function firstFew<T>(group: ReadonlySet<T>, alsoIn: ReadonlySet<T> = group): T[] {
  if (alsoIn.size < group.size) return firstFew(alsoIn, group);
  const few: T[] = [];
  for (const member of group) {
    if (alsoIn.has(member) && few.push(member) === MOST_FROM_A_GROUP) break;
  }
  return few;
}

/** Who is worth comparing: a few from each group, and the namesakes within each. */
export function candidatesAmong<T>(groups: ReadonlySet<T>[], namesakes?: ReadonlySet<T>): T[] {
  const candidates = namesakes ? firstFew(namesakes) : [];
  if (groups.length === 0) return candidates;
  for (const group of groups) {
    candidates.push(...firstFew(group));
    if (namesakes && group.size > MOST_FROM_A_GROUP) candidates.push(...firstFew(group, namesakes));
  }
  return [...new Set(candidates)];
}

function weightOf({ shared, difference, isSure }: Likeness): number {
  const sum = shared.reduce((total, trait) => total + WEIGHTS[trait], 0);
  return (isSure ? 100 : 0) + sum - (difference ? 0.5 : 0);
}

/** Ties go by id, so that every phone picks the same entry. */
export function likeliestFirst(left: Match, right: Match): number {
  return weightOf(right) - weightOf(left) || compareKeys(left.person.id, right.person.id);
}

/** The entries with this name, its first word alone, or one of these phones, emails or handles. */
export function matchesFor(details: Details, people: PeopleLookup): Match[] {
  const { name = "" } = details;
  const firstName = nameFingerprint(nameWordsOf(name)[0] ?? "");
  const groups = [...reachKeysOf(details), firstName].map((key) => people.withContactKey(key));
  return candidatesAmong(groups, people.withContactKey(nameFingerprint(name)))
    .map((person) => ({ person, ...compare(details, traitsOf(person)) }))
    .filter(({ shared }) => shared.length > 0)
    .sort(likeliestFirst);
}

/** The other entries that may be this one's person. */
export function matchesForEntry(entry: Person, people: PeopleLookup): Match[] {
  return matchesFor(traitsOf(entry), people).filter(({ person }) => person.id !== entry.id);
}
