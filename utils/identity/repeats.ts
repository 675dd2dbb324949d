import { Groups } from "../groups";
import type { Details } from "../people/details";
import { nameKeyOf } from "../people/match";
import { compareKeys } from "../text/alphabet";
import { circumstancesOf, compare, isUnnamed, isUnreachable } from "./compare";
import { candidatesAmong, MOST_FROM_A_GROUP } from "./matches";
import { reachKeysOf } from "./traits";

/** Contacts can repeat each other only if this is equal. */
export function repeatKeyOf(details: Details): string {
  return isUnnamed(details) ? `\n${reachKeysOf(details)[0]}` : nameKeyOf(details.name ?? "");
}

/** What two contacts with one name must have in common to be one person. */
function linksOf(details: Details): string[] {
  const { birthday } = details;
  const links = isUnreachable(details) ? [circumstancesOf(details)] : reachKeysOf(details);
  return birthday ? [...links, `${birthday.day}/${birthday.month}`] : links;
}

/** An order that depends on what the contacts say, and not on how their source lists them. */
export function inFixedOrder<T extends { details: Details }>(contacts: readonly T[]): readonly T[] {
  if (contacts.length < 2) return contacts;
  return contacts
    .map((contact) => ({ contact, text: JSON.stringify(contact.details) }))
    .sort(
      (left, right) => right.text.length - left.text.length || compareKeys(left.text, right.text),
    )
    .map(({ contact }) => contact);
}

/**
 * Sorts contacts with one `repeatKeyOf` into people, since address books repeat them. A contact
 * joins a person if it is surely one of their contacts, and differs from none.
 */
export function* groupRepeats<T extends { details: Details }>(
  contacts: readonly T[],
): Generator<T[]> {
  if (contacts.length < 2) return yield* contacts.map((contact) => [contact]);
  const waiting = new Set(contacts);
  const byLink = new Groups<T>();
  for (const contact of contacts) {
    for (const link of linksOf(contact.details)) byLink.add(link, contact);
  }
  const take = (contact: T): T => {
    waiting.delete(contact);
    for (const link of linksOf(contact.details)) byLink.delete(link, contact);
    return contact;
  };

  for (const first of waiting) {
    const person = [take(first)];
    for (const { details } of person) {
      const linked = linksOf(details).map((link) => byLink.get(link));
      for (const other of candidatesAmong(linked)) {
        const differs = (member: T): boolean => !!compare(member.details, other.details).difference;
        const fits =
          compare(details, other.details).isSure &&
          !person.slice(0, MOST_FROM_A_GROUP).some(differs);
        if (fits) person.push(take(other));
      }
    }
    yield person;
  }
}
