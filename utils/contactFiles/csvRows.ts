import Papa from "papaparse";

import { TEXT_LIMITS } from "@/protocol/limits";
import { MAX_LINE_LENGTH } from "@/utils/lines";

/** "open" ends inside a quoted cell, which the next line may go on with. */
type Parsed = { cells: string[]; quotes: "closed" | "open" | "broken" };

/** Room for a note made of nothing but line breaks. */
const MAX_ROW_LINES = 2 * TEXT_LIMITS.notes;

/**
 * Gathers a CSV file's lines into rows. Papa is given a line at a time, since given the whole file
 * it lets one stray quotation mark swallow all the rows that follow.
 */
export class CsvRows {
  brokenRows = 0;
  private openLines: string[] = [];
  private openLength = 0;
  private readonly spacedQuotedCell: RegExp;

  constructor(
    private readonly delimiter: string,
    private readonly onRow: (cells: string[]) => void,
  ) {
    this.spacedQuotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*"?) *`, "g");
  }

  addLine(line: string): void {
    if (this.openLines.length > 0 && this.continueRow(line)) return;
    this.finish();
    const parsed = this.parse(line);
    if (parsed.quotes === "open") this.hold(line);
    else this.emit(parsed);
  }

  /** A quotation mark that never closed was a stray one, so the lines after it are rows. */
  finish(): void {
    for (const line of this.release()) this.emit(this.parse(line));
  }

  private continueRow(line: string): boolean {
    if (this.openLength > MAX_LINE_LENGTH || this.openLines.length > MAX_ROW_LINES) return false;
    const { quotes } = this.parse(`"${line}`);
    if (quotes === "broken") return false;
    this.hold(line);
    if (quotes === "closed") this.emit(this.parse(this.release().join("\n")));
    return true;
  }

  private hold(line: string): void {
    this.openLines.push(line);
    this.openLength += line.length;
  }

  private release(): string[] {
    this.openLength = 0;
    return this.openLines.splice(0);
  }

  private emit({ cells, quotes }: Parsed): void {
    if (quotes !== "closed") this.brokenRows += 1;
    else if (cells.some(Boolean)) this.onRow(cells);
  }

  private parse(text: string): Parsed {
    if (text.length >= MAX_LINE_LENGTH) return { cells: [], quotes: "broken" };
    // People type a space after each separator, and Papa sees no quoted cell after one.
    const tidied = text.includes('"') ? text.replace(this.spacedQuotedCell, "$1$2") : text;
    const { data, errors } = Papa.parse<string[]>(tidied, {
      delimiter: this.delimiter,
      newline: "\n",
    });
    const cells = (data[0] ?? []).map((cell) => cell.trim());
    if (errors.some(({ code }) => code === "InvalidQuotes")) return { cells, quotes: "broken" };
    return { cells, quotes: errors.length > 0 ? "open" : "closed" };
  }
}
