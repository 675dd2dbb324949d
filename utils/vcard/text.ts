const MAX_LINE_BYTES = 75;
export const LINE_END = "\r\n";

// Some readers also end a line at Unicode's own breaks.
const LINE_BREAKS = /\r\n|[\n\v\f\r\x85\u2028\u2029]/g;
// A vCard can't hold these, escaped or not.
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f]/g;
const DELIMITERS = /[\\,;]/g;
// Apple and Google also escape colons and quotation marks.
const ESCAPED = /\\([\\,;:"n])/gi;
const BEYOND_ASCII = /[^\0-\x7f]/;

export function escapeText(text: string): string {
  return text.replace(DELIMITERS, "\\$&").replace(LINE_BREAKS, "\\n").replace(CONTROLS, "");
}

export function unescapeText(text: string): string {
  if (!text.includes("\\")) return text;
  return text.replace(ESCAPED, (_whole, mark: string) => ("nN".includes(mark) ? "\n" : mark));
}

/** Splits at each separator that is not escaped. The parts keep their escapes. */
export function splitEscaped(text: string, separator: ";" | ","): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === "\\") index += 1;
    else if (text[index] === separator) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  parts.push(text.slice(start));
  return parts;
}

/** For a value whose type has no escapes, such as a phone number. */
export function onOneLine(text: string): string {
  return text.replace(LINE_BREAKS, " ").replace(CONTROLS, "");
}

/** Version 3.0 has no escapes inside a parameter, only quotation marks around it. */
export function parameterValue(text: string): string {
  const value = onOneLine(text).replaceAll('"', "'").replaceAll("\\", "/");
  return /[,;:]/.test(value) ? `"${value}"` : value;
}

function utf8Length(codePoint: number): number {
  return codePoint < 0x80 ? 1 : codePoint < 0x800 ? 2 : codePoint < 0x10000 ? 3 : 4;
}

/** Ends a content line, and folds it at 75 bytes without cutting a character in two. */
export function foldLine(line: string): string {
  if (line.length <= MAX_LINE_BYTES && !BEYOND_ASCII.test(line)) return line + LINE_END;
  let folded = "";
  let start = 0;
  let bytes = 0;
  for (let index = 0; index < line.length;) {
    const size = utf8Length(line.codePointAt(index) ?? 0);
    if (bytes + size > MAX_LINE_BYTES) {
      folded += `${line.slice(start, index)}${LINE_END} `;
      start = index;
      bytes = 1;
    }
    bytes += size;
    index += size === 4 ? 2 : 1;
  }
  return folded + line.slice(start) + LINE_END;
}
