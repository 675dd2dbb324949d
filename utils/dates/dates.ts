import { ANY_LEAP_YEAR } from "@/protocol/birthday";
import type { Locale } from "@/types/system";

import { plainDigits } from "../text/digits";

/** A day of the Gregorian calendar, in no time zone. Months run from 1 to 12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const CLOCK_DIGITS = /\p{Nd}.*\p{Nd}/u;

const STYLES = {
  date: { day: "numeric", month: "long", year: "numeric" },
  dayAndMonth: { day: "numeric", month: "long" },
  weekday: { weekday: "long", day: "numeric", month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
  month: { month: "long" },
  time: { hour: "numeric", minute: "2-digit" },
  timeTo12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  timeTo24: { hour: "numeric", minute: "2-digit", hourCycle: "h23" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const GREGORIAN_IN_UTC = { calendar: "gregory", timeZone: "UTC" };

/** Hermes drops the `calendar` option, so a Persian or Thai phone may still count its own way. */
function writesGregorianYears(languageTag: string): boolean {
  const years = new Intl.DateTimeFormat(languageTag, { ...GREGORIAN_IN_UTC, year: "numeric" });
  return plainDigits(years.format(0)).includes("1970");
}

/** A date that the locale would write in another calendar is written in English. */
function newFormatter(style: Intl.DateTimeFormatOptions, languageTag: string): Intl.DateTimeFormat {
  const locale = !style.month || writesGregorianYears(languageTag) ? languageTag : "en-GB";
  return new Intl.DateTimeFormat(locale, { ...GREGORIAN_IN_UTC, ...style });
}

// Building a formatter is slow on phones. Each works in UTC, so none goes stale on a journey.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(style: keyof typeof STYLES, utcMs: number, languageTag: string): string {
  const key = `${style} ${languageTag}`;
  let formatter = formatters.get(key);
  if (!formatter) formatters.set(key, (formatter = newFormatter(STYLES[style], languageTag)));
  return formatter.format(utcMs);
}

function utcMidnight({ year, month, day }: CalendarDate): number {
  // Date.UTC would read a year below 100 as 19xx.
  return new Date(0).setUTCFullYear(year, month - 1, day);
}

/** The date on the phone's calendar at that moment. */
export function localDate(ms: number): CalendarDate {
  const moment = new Date(ms);
  return { year: moment.getFullYear(), month: moment.getMonth() + 1, day: moment.getDate() };
}

/** Whole days, whatever the clocks do in between. Negative when `to` is the earlier. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
}

export function padNumber(value: number, width: number = 2): string {
  return String(value).padStart(width, "0");
}

/** "YYYY-MM-DD". */
export function toIsoDate({ year, month, day }: CalendarDate): string {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

export function fromIsoDate(iso: string): CalendarDate {
  return {
    year: Number(iso.slice(0, 4)),
    month: Number(iso.slice(5, 7)),
    day: Number(iso.slice(8, 10)),
  };
}

export function localIsoDate(ms: number): string {
  return toIsoDate(localDate(ms));
}

/** Such as "3 March 2027". */
export function formatFullDate(date: CalendarDate, languageTag: string): string {
  return format("date", utcMidnight(date), languageTag);
}

export function formatIsoDate(iso: string, languageTag: string): string {
  return formatFullDate(fromIsoDate(iso), languageTag);
}

/** Such as "3 March". */
export function formatDayAndMonth(day: number, month: number, languageTag: string): string {
  return format("dayAndMonth", utcMidnight({ year: ANY_LEAP_YEAR, month, day }), languageTag);
}

/** Such as "March 2027". */
export function formatMonthAndYear(date: CalendarDate, languageTag: string): string {
  return format("monthAndYear", utcMidnight(date), languageTag);
}

/** Such as "Wednesday 3 March". */
export function formatWithWeekday(date: CalendarDate, languageTag: string): string {
  return format("weekday", utcMidnight(date), languageTag);
}

/** January first. */
export function monthNames(languageTag: string): string[] {
  return Array.from({ length: 12 }, (_, index) =>
    format("month", Date.UTC(ANY_LEAP_YEAR, index, 1), languageTag),
  );
}

/** "9:30 PM" or "21:30", as the locale has it. */
function formatTimeOfDay(hour: number, minute: number, locale: Locale): string {
  const { languageTag, uses24Hours } = locale;
  const switched = uses24Hours ? "timeTo24" : "timeTo12";
  const style = uses24Hours === undefined ? "time" : switched;
  return format(style, (hour * 60 + minute) * MINUTE_MS, languageTag);
}

/** The locale's "AM" and "PM", or none where it counts to 24 hours. */
export function dayPeriods(locale: Locale): string[] {
  const periods = [1, 13].map((hour) =>
    formatTimeOfDay(hour, 0, locale).replace(CLOCK_DIGITS, "").trim(),
  );
  return periods[0] === periods[1] ? [] : periods;
}

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Such as "Today at 9:00 AM". The year is given only when it is not this one. */
export function formatMoment(ms: number, nowMs: number, locale: Locale): string {
  const date = localDate(ms);
  const today = localDate(nowMs);
  const day =
    NEAR_DAYS[daysBetween(today, date)] ??
    (date.year === today.year
      ? formatDayAndMonth(date.day, date.month, locale.languageTag)
      : formatFullDate(date, locale.languageTag));
  const moment = new Date(ms);
  return `${day} at ${formatTimeOfDay(moment.getHours(), moment.getMinutes(), locale)}`;
}
