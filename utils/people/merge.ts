import type { Birthday } from "@/protocol/birthday";
import type { Handle } from "@/protocol/handle";
import type { EmailEntry, PersonFields, PhoneEntry } from "@/protocol/person";

import { handleKey } from "../handles/handles";
import { phoneKey } from "../phones/phones";
import { isSame } from "../same";
import { fold } from "../text/fold";
import { birthdayFields, birthdayOf, fullName, splitName } from "./fields";
import { contactKeysOf, emailKey, isStandInName } from "./match";

type Name = ReturnType<typeof splitName>;

/** What a card or an address-book contact says about someone. */
export interface Details {
  name?: string;
  /** How `name` is parted, where that is known. */
  nameParts?: Name;
  phones: PhoneEntry[];
  emails: EmailEntry[];
  handles: Handle[];
  city?: string;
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

export interface Merged {
  fields: PersonFields;
  changes: DetailChange[];
}

interface ListRule<T> {
  key: (item: T) => string;
  /** Whether two items stand in the same place on a card. */
  sameSlot: (left: T, right: T) => boolean;
  replace: (held: T, incoming: T) => T;
}

function labelledRule<T extends { label: string }>(key: (item: T) => string): ListRule<T> {
  return { key, sameSlot: () => true, replace: ({ label }, incoming) => ({ ...incoming, label }) };
}

const PHONES = labelledRule<PhoneEntry>(({ number }) => phoneKey(number));
const EMAILS = labelledRule<EmailEntry>(({ address }) => emailKey(address));
const HANDLES: ListRule<Handle> = {
  key: handleKey,
  sameSlot: (left, right) => left.platform === right.platform,
  replace: (_held, incoming) => incoming,
};

/** The keys by which a merge knows each phone, email and handle. */
export function listKeysOf(details: Details): string[] {
  return [...contactKeysOf(details), ...details.handles.map(handleKey)];
}

function mergeList<T>(
  { key, sameSlot, replace }: ListRule<T>,
  held: T[],
  incoming: T[],
  previous: T[] = [],
  heldFirst?: string[],
): { list: T[]; changes: Replacement<T>[] } {
  const list = [...held];
  const keys = held.map(key);
  const changes: Replacement<T>[] = [];
  for (const item of incoming) {
    const itemKey = key(item);
    const before = previous.find((other) => sameSlot(other, item));
    // Unchanged on the card: if the entry lacks it, the user took it out.
    if (before && key(before) === itemKey) continue;
    const isHeld = keys.includes(itemKey);
    const outdated =
      before && !heldFirst?.includes(key(before)) ? list[keys.indexOf(key(before))] : undefined;
    if (isHeld && !outdated) continue;
    const place = outdated ? list.indexOf(outdated) : list.length;
    list.splice(place, 1, ...(isHeld ? [] : [outdated ? replace(outdated, item) : item]));
    keys.splice(place, 1, ...(isHeld ? [] : [itemKey]));
    changes.push({ from: outdated, to: item });
  }
  return { list, changes };
}

/** A single value gives way only if it is blank, or still what the card last said. */
function mergeValue<T>(held?: T, incoming?: T, previous?: T): Replacement<T> | undefined {
  if (!incoming || isSame(incoming, previous)) return undefined;
  if (!held) return { to: incoming };
  return isSame(held, previous) ? { from: held, to: incoming } : undefined;
}

/** Each way to part a name at a space, such that it is still shown as it was given. */
function partingsOf(whole: string): Name[] {
  return Array.from(whole.matchAll(/ /g), ({ index }) => ({
    firstName: whole.slice(0, index),
    lastName: whole.slice(index + 1),
  })).filter((parts) => fullName(parts) === whole);
}

/** Fills a blank first or last name from a name that has the other one in its place. */
function completeName({ firstName, lastName }: Name, given: Name[]): Name | undefined {
  if (firstName && lastName) return undefined;
  for (const parts of given) {
    if (!parts.firstName || !parts.lastName) continue;
    if (firstName && fold(parts.firstName) === fold(firstName)) return { ...parts, firstName };
    if (lastName && fold(parts.lastName) === fold(lastName)) return { ...parts, lastName };
  }
  return undefined;
}

function mergeName(person: PersonFields, incoming: Details, previous?: Details): Name | undefined {
  const { name, nameParts } = incoming;
  const held = fullName(person);
  if (!name || name === held) return undefined;
  if (previous || !held) return mergeValue(held, name, previous?.name) && splitName(name);
  if (isStandInName(held, person) && !isStandInName(name, incoming)) {
    return nameParts ?? splitName(name);
  }
  return completeName(person, nameParts ? [nameParts] : partingsOf(name));
}

/**
 * The one merge rule, for rescans, refreshes, swaps, queued scans and imports. A value that changed
 * since `previous` replaces its old self; what the user typed or edited stays; so does what is no
 * longer given. Without `previous` it only adds values and fills blanks.
 */
export function mergeDetails(person: PersonFields, incoming: Details, previous?: Details): Merged {
  const name = mergeName(person, incoming, previous);
  const city = mergeValue(person.city, incoming.city, previous?.city);
  // A missing year is a blank too, which the same day and month may fill.
  const withoutYear = incoming.birthday?.year
    ? { ...incoming.birthday, year: undefined }
    : undefined;
  const birthday = mergeValue(
    birthdayOf(person),
    incoming.birthday,
    previous?.birthday ?? withoutYear,
  );
  const { heldFirst } = person;
  const phones = mergeList(PHONES, person.phones, incoming.phones, previous?.phones, heldFirst);
  const emails = mergeList(EMAILS, person.emails, incoming.emails, previous?.emails, heldFirst);
  const handles = mergeList(
    HANDLES,
    person.handles,
    incoming.handles,
    previous?.handles,
    heldFirst,
  );

  const changes: (DetailChange | undefined)[] = [
    name && { field: "name", from: fullName(person) || undefined, to: fullName(name) },
    ...phones.changes.map((change) => ({ field: "phone" as const, ...change })),
    ...emails.changes.map((change) => ({ field: "email" as const, ...change })),
    city && { field: "city", ...city },
    birthday && { field: "birthday", ...birthday },
    ...handles.changes.map((change) => ({ field: "handle" as const, ...change })),
  ];
  return {
    fields: {
      ...person,
      ...name,
      ...(city && { city: city.to }),
      ...(birthday && birthdayFields(birthday.to)),
      phones: phones.list,
      emails: emails.list,
      handles: handles.list,
    },
    changes: changes.filter((change) => change !== undefined),
  };
}
