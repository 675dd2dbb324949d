import { birthdaySchema, type Birthday } from "@/protocol/birthday";
import type { Contact, ContactDate } from "@/types/addressBook";
import { formatBirthday, NO_YEAR } from "@/utils/birthdays/birthdays";

import type { Leftovers } from "./leftovers";
import { readableLabel } from "./text";

// Some systems write 0, 1, 4 or a huge number for "no year".
const FIRST_YEAR = 1000;
const LAST_YEAR = 9998;
// The same on every phone, so that importing on the next one finds the line already there.
const NOTES_LANGUAGE = "en-GB";

function realYear({ year }: ContactDate, latest: number): number | undefined {
  return year && year >= FIRST_YEAR && year <= latest && year !== NO_YEAR ? year : undefined;
}

export function describeDate(date: ContactDate): string {
  const { day, month } = date;
  const year = realYear(date, LAST_YEAR);
  return birthdaySchema.safeParse({ day, month, year }).success
    ? formatBirthday({ day, month, year }, NOTES_LANGUAGE)
    : `day ${day} of month ${month}${year ? `, ${year}` : ""}`;
}

/** The first birthday that can be true. Android holds birthdays among the other dates. */
export function readBirthday(
  { birthday: date, dates }: Pick<Contact, "birthday" | "dates">,
  thisYear: number,
  leftovers: Leftovers,
): Birthday | undefined {
  let found: Birthday | undefined;
  for (const event of [{ label: "birthday", date }, ...(dates ?? [])]) {
    if (!event.date) continue;
    const label = readableLabel(event.label);
    if (label.toLowerCase() !== "birthday") {
      leftovers.keep(
        "dates",
        label && label !== "Other" ? label : "Date",
        describeDate(event.date),
      );
      continue;
    }
    const { data } = birthdaySchema.safeParse({
      ...event.date,
      year: realYear(event.date, thisYear),
    });
    if (!data) leftovers.keep("badBirthday", "Birthday", describeDate(event.date));
    else if (!found || birthdaysAgree(found, data))
      found = { ...data, year: found?.year ?? data.year };
    else leftovers.keep("dates", "Other birthday", describeDate(event.date));
  }
  return found;
}

/** Linked accounts repeat a birthday, and not always with its year. */
export function birthdaysAgree(left: Birthday, right: Birthday): boolean {
  const yearsAgree = !left.year || !right.year || left.year === right.year;
  return left.day === right.day && left.month === right.month && yearsAgree;
}
