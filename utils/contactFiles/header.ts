import { CsvRows } from "./csvRows";
import { FileRefusal } from "./refusal";
import { guessFromTitle } from "./titles";
import { guessFromValue } from "./values";

/** How a table starts. */
export interface Header {
  delimiter: string;
  /** Empty if the table has no header. */
  titles: string[];
  /** The header and what stands above it, not counting empty rows. */
  rowsBeforeData: number;
}

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_TO_SEARCH = 15;
export const MAX_COLUMNS = 1000;

function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

function rowsOf(lines: readonly string[], delimiter: string): string[][] {
  const rows: string[][] = [];
  const reader = new CsvRows(delimiter, (cells) => rows.push(cells.slice(0, MAX_COLUMNS + 1)));
  for (const line of lines) reader.addLine(line);
  reader.finish();
  return rows;
}

const filledCells = (row: string[]): number => row.filter(Boolean).length;
const knownTitles = (row: string[]): number => row.filter(guessFromTitle).length;

/** The header is above the first phone, email or date, and has more than a heading's one cell. */
function findTitles(rows: string[][]): string[] | undefined {
  const wide = rows.filter((row) => filledCells(row) > 1);
  const [firstRow = []] = rows;
  if (wide.length === 0) return rows.slice(0, 2).findLast(knownTitles);

  const titled = best(wide, knownTitles) ?? [];
  if (knownTitles(titled) > 1 && !titled.some(guessFromValue)) return titled;
  const firstData = wide.findIndex((row) => row.some(guessFromValue));
  const above = firstData < 0 ? wide.slice(0, 1).filter(knownTitles) : wide.slice(0, firstData);
  return (
    best(above, knownTitles) ?? (firstData < 0 && knownTitles(firstRow) ? firstRow : undefined)
  );
}

/** Takes the separator under which the most titles are known, and then the most rows fit them. */
export function findHeader(lines: readonly string[]): Header {
  const readings = DELIMITERS.map((delimiter) => {
    const rows = rowsOf(lines, delimiter);
    const titles = findTitles(rows.slice(0, ROWS_TO_SEARCH)) ?? [];
    const fitting = rows.filter((row) => (row.length === 1) === (titles.length === 1));
    const score = knownTitles(titles) * lines.length + fitting.length;
    return { delimiter, titles, rowsBeforeData: rows.indexOf(titles) + 1, score };
  });
  const header = readings.reduce((most, reading) => (reading.score > most.score ? reading : most));
  if (header.titles.length > MAX_COLUMNS) throw new FileRefusal("tooManyColumns");
  return header;
}
