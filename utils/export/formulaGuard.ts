// Each pattern also guards text that merely looks guarded, so that one apostrophe can always go.

// Papa's own pattern lets through a formula that has a second line, or a space before it.
export const FORMULA_START = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
// In many countries a spreadsheet splits at semicolons, so a call after one would start a cell.
const SEMICOLON_BEFORE_CALL = /;('*)(?=["\s]*[=+\-@][^;]*?\w[(|])/g;
// Prose has "; -" and ";-)" of its own, and must come back as written. But notes can quote a card.
const SEMICOLON_AGAINST_CALL = /;('*)(?="*[=+\-@](?!\))[^;]*?\w[(|])/g;
const PROSE_COLUMNS = ["howMet", "notes"];

function unsafeSemicolons(column: string): RegExp {
  return PROSE_COLUMNS.includes(column) ? SEMICOLON_AGAINST_CALL : SEMICOLON_BEFORE_CALL;
}

/** Puts an apostrophe between a semicolon and a formula. */
export function guardSemicolons(cell: string, column: string): string {
  return cell.replace(unsafeSemicolons(column), ";'$1");
}

/** A cell without the apostrophes that kept a spreadsheet from running it. */
export function withoutGuards(cell: string, column: string): string {
  if (!cell.includes("'")) return cell;
  const text = cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return text.replace(unsafeSemicolons(column), (_whole, marks: string) => `;${marks.slice(1)}`);
}
