import type { Birthday } from "@/protocol/birthday";

const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

/** "9 May 1990", whatever the phone's language, so that another phone finds the line already there. */
export function dateForNotes({ day, month, year }: Birthday): string {
  return [day, MONTHS[month - 1], year].filter(Boolean).join(" ");
}

/** Adds each piece of text on a line of its own, unless the notes have it already. */
export function addToNotes(notes: string, additions: readonly string[]): string {
  return additions.reduce((text, addition) => {
    if (!addition || `\n${text}\n`.includes(`\n${addition}\n`)) return text;
    return text ? `${text}\n${addition}` : addition;
  }, notes);
}
