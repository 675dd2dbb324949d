import { ANY_LEAP_YEAR } from "@/protocol/birthday";
import { certainDate, readWrittenDate } from "@/utils/dates/writtenDate";

import { guessColumns, type ColumnSurvey } from "./columns";
import { CsvRows } from "./csvRows";
import { findHeader, MAX_COLUMNS, type Header } from "./header";
import { layoutOf } from "./layouts";
import { checkContactCount } from "./refusal";
import type { ContactTable } from "./table";
import { isMarkdownRow, isTotalRow } from "./values";

const VALUES_TO_GUESS_FROM = 9;
const COULD_BE_EITHER_ORDER = /^\D{0,12}\d\d?\W{1,3}\d/;

function surveyCell(survey: ColumnSurvey, text: string): void {
  if (survey.firstValues.length < VALUES_TO_GUESS_FROM) survey.firstValues.push(text);
  if (!COULD_BE_EITHER_ORDER.test(text)) return;
  // The century of a two-digit year has no bearing on the order.
  const readings = readWrittenDate(text, ANY_LEAP_YEAR);
  const { dayFirst, monthFirst } = readings;
  if (dayFirst && !monthFirst) survey.dateOrders.add("dayFirst");
  else if (monthFirst && !dayFirst) survey.dateOrders.add("monthFirst");
  else if (dayFirst && !certainDate(readings)) survey.ambiguousDate ??= text;
}

/** Reads the lines of a CSV file into rows, and notes what each column holds. */
export class TableFile {
  private readonly header: Header;
  private readonly reader: CsvRows;
  private readonly rows: string[][] = [];
  private readonly surveys: (ColumnSurvey | undefined)[] = [];
  private rowsSeen = 0;
  private shiftedRows = 0;

  /** `head` is the file's first lines, which are then added like the rest. */
  constructor(head: readonly string[]) {
    this.header = findHeader(head);
    this.reader = new CsvRows(this.header.delimiter, (cells) => this.addRow(cells));
  }

  addLine(line: string): void {
    this.reader.addLine(line);
  }

  finish(): ContactTable {
    this.reader.finish();
    if (isTotalRow(this.rows.at(-1) ?? [])) this.rows.pop();
    const layout = layoutOf(this.header.titles);
    return {
      layout,
      columns: guessColumns(this.header.titles, this.surveys, layout),
      rows: this.rows,
      badRows: this.reader.brokenRows + this.shiftedRows,
    };
  }

  private addRow(allCells: string[]): void {
    const { titles, rowsBeforeData } = this.header;
    const cells = allCells.slice(0, allCells.findLastIndex(Boolean) + 1);
    this.rowsSeen += 1;
    const repeatsHeader = cells.every((text, position) => text === titles[position]);
    if (this.rowsSeen <= rowsBeforeData || repeatsHeader || isMarkdownRow(allCells)) return;
    // A separator inside an unquoted value has pushed the cells after it into the wrong columns.
    if (cells.length > (titles.length || MAX_COLUMNS)) {
      this.shiftedRows += 1;
      return;
    }
    checkContactCount(this.rows.push(cells));
    cells.forEach((text, position) => {
      if (!text) return;
      surveyCell((this.surveys[position] ??= { firstValues: [], dateOrders: new Set() }), text);
    });
  }
}
