import { readWrittenDate } from "@/utils/dates/writtenDate";
import { SHORTEST_FULL_NUMBER } from "@/utils/phones/written";

import type { ColumnUse } from "./columnUses";

const EMAIL = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;
const LINK = /^(?:https?:\/\/|www\.)\S+$/i;
const PHONE = new RegExp(`^'?\\+?(?:[ ().-]*\\d){${SHORTEST_FULL_NUMBER},15}$`);

const NO_VALUE = /^(?:#?[nN]\/[aA]|null|NULL|[\p{P}`=]+)$/u;
// Exports wrap a number as ="0123" to keep its zero, and data tools end a whole one with ".0".
const WRAPPED_VALUE = /^="(.*)"$|^(\d+)\.0$/;
const CODE_FENCE = /^(?:`{3,}|~{3,}) ?\w*$/;
const TABLE_RULE = /^(?::?-+:?)?$/;

/** A cell without what tools and people write around a value, or in place of one. */
export function cellValue(cell: string): string {
  return NO_VALUE.test(cell) ? "" : cell.replace(WRAPPED_VALUE, "$1$2");
}

/** Such as 4.15556E+09, whose last digits are gone. */
export function isRoundedNumber(text: string): boolean {
  return /^\d[.,]\d+E\+\d+$/i.test(text);
}

/** A sheet's closing row: a word such as "Total", with no more than counts beside it. */
export function isTotalRow(cells: readonly string[]): boolean {
  const [word = "", ...counts] = cells.filter(Boolean);
  return /^(?:grand )?totals?\b[\d :]*$/i.test(word) && !counts.some(guessFromValue);
}

/** The fence around a table that was copied from a chat, or the rule under its header. */
export function isMarkdownRow(cells: readonly string[]): boolean {
  if (cells.length === 1) return CODE_FENCE.test(cells.join());
  return cells.every((cell) => TABLE_RULE.test(cell)) && cells.filter(Boolean).length > 1;
}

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
