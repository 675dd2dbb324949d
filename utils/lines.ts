/** Twice what a whole person may take up. Readers keep no more than this of one line or value. */
export const MAX_LINE_LENGTH = 128_000;

// A Windows line end that was converted twice has two carriage returns.
const LINE_END = /\r{0,2}\n|\r/;

export function splitLines(text: string): string[] {
  return text.split(LINE_END);
}

/** Splits text that arrives in chunks into lines, cut to `MAX_LINE_LENGTH`. */
export class LineSplitter {
  private unfinishedLine = "";
  private unfinishedEnd = "";

  /** The lines that this chunk completes. */
  add(chunk: string, isLast: boolean): string[] {
    const text = this.unfinishedEnd + chunk;
    this.unfinishedEnd = isLast ? "" : (/\r*$/.exec(text.slice(-2))?.[0] ?? "");
    const lines = splitLines(text.slice(0, text.length - this.unfinishedEnd.length));
    lines[0] = (this.unfinishedLine + lines[0]).slice(0, MAX_LINE_LENGTH);
    this.unfinishedLine = isLast ? "" : (lines.pop() ?? "");
    return lines;
  }
}
