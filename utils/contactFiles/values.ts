import { readWrittenDate } from "@/utils/dates/writtenDate";
import { SHORTEST_FULL_NUMBER } from "@/utils/phones/written";

import type { ColumnUse } from "./columnUses";

const EMAIL = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;
const LINK = /^(?:https?:\/\/|www\.)\S+$/i;
const PHONE = new RegExp(`^'?\\+?(?:[ ().-]*\\d){${SHORTEST_FULL_NUMBER},15}$`);

/** What a cell plainly is, whatever its column is called. */
export function guessFromValue(text: string): ColumnUse | undefined {
  if (EMAIL.test(text)) return "email";
  if (LINK.test(text)) return "link";
  const { dayFirst, monthFirst } = readWrittenDate(text);
  if ((dayFirst ?? monthFirst)?.year) return "date";
  return PHONE.test(text) ? "phone" : undefined;
}

/** What most of a column's first cells are. */
export function guessFromValues(texts: readonly string[]): ColumnUse | undefined {
  const uses = texts.map(guessFromValue);
  return uses.find((use) => uses.filter((other) => other === use).length > uses.length / 2);
}
