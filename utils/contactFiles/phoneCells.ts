import { KEYS_AFTER_WAIT, SHORTEST_FULL_NUMBER } from "@/utils/phones/written";

import { LAYOUTS, type LayoutName } from "./layouts";

const FULL_NUMBER = `(?:\\d\\D{0,2}){${SHORTEST_FULL_NUMBER}}`;
const SEMICOLON = `;(?!(?<=${FULL_NUMBER};)${KEYS_AFTER_WAIT})`;
const BETWEEN_EXPORTED = new RegExp(`${SEMICOLON}|${LAYOUTS.Google.separator.source}`);
const TYPED_EXTENSION = "(?:ext|x ?\\d)";
// A bare comma in a number is a pause, and a bare slash may follow its area code.
const BETWEEN_TYPED = new RegExp(
  [
    "[\\n|]",
    `${SEMICOLON}(?! ?${TYPED_EXTENSION})`,
    `(?:, (?!${KEYS_AFTER_WAIT})|(?<=${FULL_NUMBER}) (?:/|or) )(?=[+(\\d])`,
  ].join("|"),
  "i",
);

/** The numbers in a cell, each with the extension or the PIN that is dialled after it. */
export function numbersIn(cell: string, layout: LayoutName | undefined): string[] {
  const numbers = cell.split(layout ? BETWEEN_EXPORTED : BETWEEN_TYPED);
  return numbers.map((number) => number.trim()).filter(Boolean);
}
