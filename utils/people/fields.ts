import type { Birthday } from "@/protocol/birthday";
import type { PersonFields, PersonSource } from "@/protocol/person";

type NameFields = Pick<PersonFields, "firstName" | "lastName">;
type BirthdayFields = Pick<PersonFields, "birthdayDay" | "birthdayMonth" | "birthdayYear">;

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

export function fullName({ firstName, lastName }: NameFields): string {
  return `${firstName} ${lastName}`.trim();
}

/** Splits only a name of two words: in a longer one, where the surname starts is a guess. */
export function splitName(name: string): NameFields {
  const whole = name.trim();
  const [, firstName = whole, lastName = ""] = /^(\S+) (\S+)$/.exec(whole) ?? [];
  return { firstName, lastName };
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
