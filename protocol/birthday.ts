import { z } from "zod";

export interface Birthday {
  day: number;
  month: number;
  year?: number;
}

export const ANY_LEAP_YEAR = 2000;
const GREGORIAN_CYCLE_YEARS = 400;

export const NO_SUCH_DAY_MESSAGE = "That month doesn't have this day.";
export const PARTIAL_BIRTHDAY_MESSAGE = "A birthday needs a day and a month.";
export const FUTURE_YEAR_MESSAGE = "The year can't be in the future.";

/** Months run from 1 to 12. Without a year, February has 29 days. */
export function daysInMonth(month: number, year: number = ANY_LEAP_YEAR): number {
  // Date reads years below 100 as 19xx, so use the same year of a later cycle.
  return new Date(Date.UTC(ANY_LEAP_YEAR + (year % GREGORIAN_CYCLE_YEARS), month, 0)).getUTCDate();
}

function wholeNumber(max: number, error: string): z.ZodInt {
  return z.int(error).min(1, error).max(max, error);
}

export const daySchema = wholeNumber(31, "Enter a day from 1 to 31.");
export const monthSchema = wholeNumber(12, "Choose a month.");
export const yearSchema = wholeNumber(9999, "Enter a year like 1990.");

export const birthdaySchema: z.ZodType<Birthday> = z
  .object({ day: daySchema, month: monthSchema, year: yearSchema.optional() })
  .refine(({ day, month, year }) => day <= daysInMonth(month, year), {
    error: NO_SUCH_DAY_MESSAGE,
    path: ["day"],
  });
