import { z } from "zod";

import { TEXT_LIMITS } from "./limits";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/gu;
// Much quicker, and rules out nearly every text.
const MAY_BE_UNSTORABLE = /[\0\ud800-\udfff]/;
const EMAIL = /^[^\s\p{Cc}@,;:<>()[\]"\\]+@[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+$/u;

/** Makes typed, pasted or imported text storable. */
export function cleanText(value: string): string {
  return value.replace(UNSTORABLE, "").trim();
}

/** Counts code points, so that a plain emoji is one character. */
export function countCharacters(value: string): number {
  return Array.from(value).length;
}

function fitsIn(value: string, limit: number): boolean {
  return value.length <= limit || (value.length <= 2 * limit && countCharacters(value) <= limit);
}

function isStorable(value: string): boolean {
  return !MAY_BE_UNSTORABLE.test(value) || value.search(UNSTORABLE) < 0;
}

export function text(limit: number): z.ZodString {
  return z.string().refine((value) => fitsIn(value, limit) && isStorable(value), {
    abort: true,
    error: ({ input }) =>
      fitsIn(String(input), limit)
        ? "This text has a character that can't be saved."
        : `Use ${limit.toLocaleString("en")} characters or fewer.`,
  });
}

/** A field that may be left out. Null means the same. */
export function optional<T>(schema: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

/** Refuses an overlong list before looking at its items, and any other at its first bad one. */
export function list<T>(item: z.ZodType<T>, limit: number, noun: string): z.ZodType<T[]> {
  let compiled: z.ZodType<T> | undefined;
  return z.unknown().transform((values, context) => {
    if (!Array.isArray(values) || values.length > limit) {
      context.addIssue(
        Array.isArray(values) ? `Use ${limit} ${noun} or fewer.` : `Send a list of ${noun}.`,
      );
      return z.NEVER;
    }
    const items: T[] = [];
    for (const value of values) {
      const result = (compiled ??= z.compile(item)).safeParse(value);
      if (!result.success) {
        for (const issue of result.error.issues) {
          context.addIssue({ ...issue, path: [items.length, ...issue.path] });
        }
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}

export const emailSchema = text(TEXT_LIMITS.email).regex(
  EMAIL,
  "Enter an email address like name@example.com.",
);

export const phoneNumberSchema = text(TEXT_LIMITS.phone).min(1, "Enter a phone number.");

export const timeSchema = z.iso.datetime({ precision: 3, error: "The time is not valid." });
