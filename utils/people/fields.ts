import type { Birthday } from "@/protocol/birthday";
import type { PersonFields, PersonSource } from "@/protocol/person";

import { FIRST_EAST_ASIAN } from "../text/alphabet";

export type NameFields = Pick<PersonFields, "firstName" | "lastName">;
type BirthdayFields = Pick<PersonFields, "birthdayDay" | "birthdayMonth" | "birthdayYear">;

// Kana, Han with its variant forms, and Hangul.
const EAST_ASIAN =
  /^(?:[\u3005-\u3007\u3041-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}][\u{e0100}-\u{e01ef}]?)+$/u;

/** The label that a card's number and a new line of the form are given. */
export const DEFAULT_PHONE_LABEL = "Mobile";

/** What every new person starts from. It needs a name before it can be saved. */
export function blankPerson(source: PersonSource): PersonFields {
  return {
    firstName: "",
    lastName: "",
    howMet: "",
    notes: "",
    tags: [],
    phones: [],
    emails: [],
    handles: [],
    remindersOn: true,
    source,
  };
}

/** Whether a name is all Chinese, Japanese or Korean, which put the family name first. */
export function isEastAsian(name: string): boolean {
  return EAST_ASIAN.test(name);
}

export function fullName({ firstName, lastName }: NameFields): string {
  if (lastName >= FIRST_EAST_ASIAN && isEastAsian(lastName + firstName))
    return lastName + firstName;
  return `${firstName} ${lastName}`.trim();
}

/**
 * Splits only a name of two words, since in a longer one it is a guess where the surname starts,
 * and only if it will then be shown as it was given.
 */
export function splitName(name: string): NameFields {
  const whole = name.trim();
  const [firstName = "", lastName = ""] = whole.split(/\s/);
  const parts = { firstName, lastName };
  return fullName(parts) === whole ? parts : { firstName: whole, lastName: "" };
}

export function birthdayOf(person: BirthdayFields): Birthday | undefined {
  const { birthdayDay: day, birthdayMonth: month, birthdayYear: year } = person;
  return day && month ? { day, month, year } : undefined;
}

export function birthdayFields(birthday: Birthday | undefined): BirthdayFields {
  return {
    birthdayDay: birthday?.day,
    birthdayMonth: birthday?.month,
    birthdayYear: birthday?.year,
  };
}
