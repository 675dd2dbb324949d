import type { PersonFields, PhoneEntry } from "@/protocol/person";

import { birthdaysAgree } from "../birthdays/birthdays";
import { handleKey } from "../handles/handles";
import type { Details } from "../people/details";
import { fullName } from "../people/fields";
import { emailKey, isStandInName, nameKeyOf, titledWordsOf } from "../people/match";
import { phoneKey } from "../phones/phones";
import { fold } from "../text/fold";

export type SharedTrait = "name" | "firstName" | "phone" | "email" | "handle" | "birthday";

/** The answer to "is this the same person?". */
export interface Likeness {
  shared: SharedTrait[];
  /** The evidence that they are two people, as a father and son are. */
  difference?: "birthday" | "number";
  /** Enough to treat them as one without asking, where the details come from the user's own lists. */
  isSure: boolean;
}

const MOBILE = /mobile|cell|iphone/i;

function isMobile({ label }: PhoneEntry): boolean {
  return MOBILE.test(label);
}

/** The items of `list` that `other` has too, and those that it lacks. */
function split<T>(list: T[], other: T[], key: (item: T) => string): { common: T[]; own: T[] } {
  const keys = new Set(other.map(key));
  const common = list.filter((item) => keys.has(key(item)));
  return { common, own: list.filter((item) => !common.includes(item)) };
}

/** "reworded" has the same words in another order, or under another title. */
function compareNames(one: Details, other: Details): "same" | "reworded" | "firstName" | undefined {
  if (!one.name || !other.name) return undefined;
  if (one.name === other.name) return "same";
  const [left, right] = [titledWordsOf(one.name), titledWordsOf(other.name)];
  const fewest = Math.min(left.length, right.length);
  if (nameKeyOf(one.name) === nameKeyOf(other.name)) {
    return left.slice(-fewest).join() === right.slice(-fewest).join() ? "same" : "reworded";
  }
  return fewest === 1 && left[0] === right[0] ? "firstName" : undefined;
}

export function isUnnamed(details: Details): boolean {
  return !details.name || isStandInName(details.name, details);
}

export function isUnreachable({ phones, emails, handles }: Details): boolean {
  return phones.length + emails.length + handles.length === 0;
}

/** All else that is said of someone, such as a city or a company, as it is compared. */
export function circumstancesOf(details: Details): string {
  const { birthday, city, howMet, metDate, metPlace, notes } = details;
  return fold([birthday?.day, city, howMet, metDate, metPlace, notes].join()).replace(/\s/g, "");
}

/** The one rule for scans, swaps, imports and the book itself. */
export function compare(one: Details, other: Details): Likeness {
  const keyOfPhone = ({ number }: PhoneEntry): string => phoneKey(number);
  const ones = split(one.phones, other.phones, keyOfPhone);
  const others = split(other.phones, one.phones, keyOfPhone);
  const emails = split(one.emails, other.emails, ({ address }) => emailKey(address)).common;
  const handles = split(one.handles, other.handles, handleKey).common;
  const names = compareNames(one, other);
  const birthdays = one.birthday && other.birthday && birthdaysAgree(one.birthday, other.birthday);

  const shared: SharedTrait[] = [];
  if (ones.common.length > 0) shared.push("phone");
  if (emails.length > 0) shared.push("email");
  if (handles.length > 0) shared.push("handle");
  if (birthdays) shared.push("birthday");
  const isBackedUp =
    shared.length > 0 ||
    (isUnreachable(one) && isUnreachable(other) && circumstancesOf(one) === circumstancesOf(other));
  if (names) shared.unshift(names === "firstName" ? names : "name");

  // A household or an office shares a landline. Beside anything more personal, a second number
  // each is just home and work, unless both are mobiles.
  const sharesPersonal =
    emails.length + handles.length > 0 || [...ones.common, ...others.common].some(isMobile);
  const hasOwnNumber = ({ own }: typeof ones): boolean =>
    sharesPersonal ? own.some(isMobile) : own.length > 0;
  let difference: Likeness["difference"];
  if (birthdays === false) difference = "birthday";
  else if (hasOwnNumber(ones) && hasOwnNumber(others)) difference = "number";

  const namesAgree =
    names === "same" ||
    (names === "reworded" && sharesPersonal) ||
    (isUnnamed(one) && isUnnamed(other));
  return { shared, difference, isSure: namesAgree && isBackedUp && !difference };
}

/** An entry that has a card can take another only in the same name, as after a new sign-up. */
export function canTakeCardOf(person: PersonFields, name: string): boolean {
  return !person.linkedCardOwnerId || nameKeyOf(fullName(person)) === nameKeyOf(name);
}
