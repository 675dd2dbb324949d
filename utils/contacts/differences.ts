import type { PersonFields } from "@/protocol/person";
import { birthdayOf, fullName } from "@/utils/people/fields";
import { nameWordsOf } from "@/utils/people/match";
import type { Details } from "@/utils/people/merge";
import { phoneKey } from "@/utils/phones/phones";
import { fold } from "@/utils/text/fold";

import { birthdaysAgree, describeDate } from "./dates";
import type { ReadContact } from "./read";

function otherBirthday(person: PersonFields, { birthday }: Details): Details["birthday"] {
  const held = birthdayOf(person);
  return held && birthday && !birthdaysAgree(held, birthday) ? birthday : undefined;
}

/** Whether two namesakes who share a number may still be two people, as a father and son are. */
export function mayBeTwoPeople(person: PersonFields, details: Details): boolean {
  const hasOwnNumber = (one: Details, other: Details): boolean => {
    const keys = new Set(other.phones.map(({ number }) => phoneKey(number)));
    return one.phones.some(({ number }) => !keys.has(phoneKey(number)));
  };
  return (
    otherBirthday(person, details) !== undefined ||
    (hasOwnNumber(person, details) && hasOwnNumber(details, person))
  );
}

/** As lines of notes, the contact's values whose only place the person's own have taken. */
export function displacedLines(person: PersonFields, { name, details }: ReadContact): string[] {
  const heldWords = nameWordsOf(fullName(person));
  const birthday = otherBirthday(person, details);
  const lines: string[] = [];
  if (!name.isMakeshift && nameWordsOf(fullName(name)).some((word) => !heldWords.includes(word))) {
    lines.push(`Name: ${fullName(name)}`);
  }
  if (details.city && fold(details.city) !== fold(person.city ?? "")) {
    lines.push(`City: ${details.city}`);
  }
  if (birthday) lines.push(`Other birthday: ${describeDate(birthday)}`);
  return lines;
}
