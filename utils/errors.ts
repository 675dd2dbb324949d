import type { z } from "zod";

/** An error whose message is written for the user. */
export class UserError extends Error {}

/** What to show for a failure. Other errors' own words are for developers. */
export function messageOf(error: unknown): string {
  return error instanceof UserError ? error.message : "Something went wrong. Try again.";
}

/** Parses what the user gave, or throws the first thing wrong with it. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
}
