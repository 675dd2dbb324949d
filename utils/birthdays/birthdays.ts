import { daysInMonth, type Birthday } from "@/protocol/birthday";
import {
  daysBetween,
  formatDayAndMonth,
  formatFullDate,
  localDate,
  type CalendarDate,
} from "@/utils/dates/dates";

/** The leap year that address books write for a birthday whose year is not known. */
export const NO_YEAR = 1604;

/** The day that a birthday is kept in that year: 29 February is the 28th in a common year. */
export function birthdayIn(year: number, { day, month }: Birthday): CalendarDate {
  return { year, month, day: Math.min(day, daysInMonth(month, year)) };
}

/** Whether two birthdays can be the same one: a missing year agrees with any. */
export function birthdaysAgree(left: Birthday, right: Birthday): boolean {
  const yearsAgree = !left.year || !right.year || left.year === right.year;
  return left.day === right.day && left.month === right.month && yearsAgree;
}

/** Zero on the day itself. */
export function daysUntilBirthday(birthday: Birthday, nowMs: number): number {
  const today = localDate(nowMs);
  const thisYear = daysBetween(today, birthdayIn(today.year, birthday));
  return thisYear >= 0 ? thisYear : daysBetween(today, birthdayIn(today.year + 1, birthday));
}

/** Undefined without a year, and before the day of birth. */
export function ageOf(birthday: Birthday, nowMs: number): number | undefined {
  if (birthday.year === undefined) return undefined;
  const today = localDate(nowMs);
  const isStillToCome = daysBetween(today, birthdayIn(today.year, birthday)) > 0;
  const age = today.year - birthday.year - (isStillToCome ? 1 : 0);
  return age >= 0 ? age : undefined;
}

/** Such as "9 May 1990", or "9 May" without a year. */
export function formatBirthday({ day, month, year }: Birthday, languageTag: string): string {
  return year === undefined
    ? formatDayAndMonth(day, month, languageTag)
    : formatFullDate({ year, month, day }, languageTag);
}
