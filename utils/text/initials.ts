import { APOSTROPHES } from "./fold";

const FIRST_LETTER = /^\p{L}\p{M}*/u;

export function initialsOf(name: string): string {
  const [first = "", ...others] = name
    .replace(APOSTROPHES, "")
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER) ?? []);
  // In a script without capitals, two letters side by side would read as a word.
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return hasCapitals ? (first + (others.at(-1) ?? "")).toUpperCase() : first;
}
