import {
  birthdaySchema,
  FUTURE_YEAR_MESSAGE,
  PARTIAL_BIRTHDAY_MESSAGE,
  type Birthday,
} from "@/protocol/birthday";

import { fromIsoDate, localDate, localIsoDate, toIsoDate } from "../dates/dates";
import { parseInput, UserError } from "../errors";
import { plainDigits } from "../text/digits";

/** A date as its three boxes hold it. The month is "1" to "12", or empty. */
export interface DateText {
  day: string;
  month: string;
  year: string;
}

export function birthdayText(birthday: Partial<Birthday> | undefined): DateText {
  const { day = "", month = "", year = "" } = birthday ?? {};
  return { day: String(day), month: String(month), year: String(year) };
}

export function dateText(isoDate: string | undefined): DateText {
  return birthdayText(isoDate ? fromIsoDate(isoDate) : undefined);
}

/** Some keypads type the digits of their own script. */
function numberIn(text: string): number | undefined {
  const digits = plainDigits(text).trim();
  if (!digits) return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function readParts(text: DateText, nowMs: number, incomplete: string): Birthday | undefined {
  const [day, month, year] = [text.day, text.month, text.year].map(numberIn);
  if ((day ?? month ?? year) === undefined) return undefined;
  if (day === undefined || month === undefined) throw new UserError(incomplete);
  if (year === undefined) return parseInput(birthdaySchema, { day, month });
  if (year < 1000) throw new UserError("Enter all four digits of the year.");
  if (year > localDate(nowMs).year) throw new UserError(FUTURE_YEAR_MESSAGE);
  const date = parseInput(birthdaySchema, { day, month, year });
  if (toIsoDate({ day, month, year }) > localIsoDate(nowMs)) {
    throw new UserError("The date can't be in the future.");
  }
  return date;
}

/** Gives nothing for three empty boxes. */
export function readBirthday(text: DateText, nowMs: number): Birthday | undefined {
  return readParts(text, nowMs, PARTIAL_BIRTHDAY_MESSAGE);
}

/** Gives a day up to today as "YYYY-MM-DD", or nothing for three empty boxes. */
export function readPastDate(text: DateText, nowMs: number): string | undefined {
  const incomplete = "A date needs a day, a month and a year.";
  const parts = readParts(text, nowMs, incomplete);
  if (!parts) return undefined;
  if (!parts.year) throw new UserError(incomplete);
  return toIsoDate({ ...parts, year: parts.year });
}
