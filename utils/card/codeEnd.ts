import { birthdaySchema } from "@/protocol/birthday";
import type { Locale } from "@/types/system";

import {
  daysBetween,
  formatDayAndMonth,
  formatFullDate,
  formatMoment,
  localDate,
} from "../dates/dates";
import { parseInput, UserError } from "../errors";
import type { DateText } from "../forms/dateText";
import { plainDigits } from "../text/digits";

const HOUR_MS = 3_600_000;
const HOURS_IN = { day: 24, week: 7 * 24 };

export type EndChoice = "never" | keyof typeof HOURS_IN | "date";

function lastMomentOfDay(ms: number): number {
  return new Date(ms).setHours(24, 0, 0, -1);
}

/** A code with a date works to the end of that day, on the phone's calendar. */
function readLastDay(text: DateText, nowMs: number): number {
  const [day, month, year] = [text.day, text.month, text.year].map((part) =>
    Number(plainDigits(part)),
  );
  if (!day || !month || !year) throw new UserError("A date needs a day, a month and a year.");
  if (year < 1000 || year >= 9999)
    throw new UserError(`Enter a year like ${localDate(nowMs).year}.`);
  parseInput(birthdaySchema, { day, month, year });
  const end = lastMomentOfDay(new Date(year, month - 1, day, 12).getTime());
  if (end <= nowMs) throw new UserError("That day has passed. Pick today or a later one.");
  return end;
}

/** The moment at which the code is to stop working, or null for never. */
export function readEnd(choice: EndChoice, date: DateText, nowMs: number): string | null {
  if (choice === "never") return null;
  return new Date(
    choice === "date" ? readLastDay(date, nowMs) : nowMs + HOURS_IN[choice] * HOUR_MS,
  ).toISOString();
}

/** For the middle of a sentence: "15 January" for a whole day, or else "tomorrow at 9:30 PM". */
export function endInWords(endsAt: string, nowMs: number, locale: Locale): string {
  const end = Date.parse(endsAt);
  const date = localDate(end);
  const today = localDate(nowMs);
  if (end === lastMomentOfDay(end)) {
    return date.year === today.year
      ? formatDayAndMonth(date.day, date.month, locale.languageTag)
      : formatFullDate(date, locale.languageTag);
  }
  const moment = formatMoment(end, nowMs, locale);
  return Math.abs(daysBetween(today, date)) > 1
    ? moment
    : moment.replace(/^./, (initial) => initial.toLowerCase());
}
