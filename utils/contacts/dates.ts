import { birthdaySchema, type Birthday } from "@/protocol/birthday";
import type { Contact, ContactDate, ContactEvent } from "@/types/addressBook";
import { birthdaysAgree, NO_YEAR } from "@/utils/birthdays/birthdays";
import { daysBetween, type CalendarDate } from "@/utils/dates/dates";
import { dateForNotes } from "@/utils/people/notes";

import type { Leftovers } from "./leftovers";
import { readableLabel } from "./text";

// Some systems write 0, 1, 4 or a huge number for "no year", and others one of these.
const FIRST_YEAR = 1000;
const LAST_YEAR = 9998;
const PLACEHOLDER_YEARS = [NO_YEAR, 1900];

function realYear({ year }: ContactDate): number | undefined {
  const isReal =
    year && year >= FIRST_YEAR && year <= LAST_YEAR && !PLACEHOLDER_YEARS.includes(year);
  return isReal ? year : undefined;
}

export function describeDate(date: ContactDate): string {
  const { day, month } = date;
  const year = realYear(date);
  return birthdaySchema.safeParse({ day, month, year }).success
    ? dateForNotes({ day, month, year })
    : `day ${day} of month ${month}${year ? `, ${year}` : ""}`;
}

function isBirthday({ label }: ContactEvent): boolean {
  return readableLabel(label).toLowerCase() === "birthday";
}

/** Unchecked. Android holds birthdays among the other dates. */
export function writtenBirthday({ birthday, dates }: Contact): ContactDate | undefined {
  return birthday ?? dates?.find((event) => event.date && isBirthday(event))?.date ?? undefined;
}

function yearOfBirth(
  date: ContactDate,
  today: CalendarDate,
  leftovers: Leftovers,
): number | undefined {
  const year = realYear(date);
  if (!year || year < today.year || daysBetween(today, { ...date, year }) <= 0) return year;
  leftovers.futureYear = year;
  return undefined;
}

/** The first birthday that can be true. Linked accounts repeat it, and not always with its year. */
export function readBirthday(
  { birthday, dates }: Contact,
  today: CalendarDate,
  leftovers: Leftovers,
): Birthday | undefined {
  let found: Birthday | undefined;
  for (const event of [{ label: "Birthday", date: birthday }, ...(dates ?? [])]) {
    const { date } = event;
    if (!date) continue;
    if (!isBirthday(event)) {
      const label = readableLabel(event.label);
      leftovers.keep("dates", label && label !== "Other" ? label : "Date", describeDate(date));
      continue;
    }
    const { data } = birthdaySchema.safeParse({
      ...date,
      year: yearOfBirth(date, today, leftovers),
    });
    if (!data) leftovers.keep("badBirthday", "Birthday", describeDate(date));
    else if (!found || birthdaysAgree(found, data)) {
      found = { ...data, year: found?.year ?? data.year };
    } else leftovers.keep("dates", "Other birthday", describeDate(date));
  }
  return found;
}
