import { cleanText } from "@/protocol/text";

export type RawText = string | null | undefined;

// Most text is plain, and this is far quicker than cleaning it.
const UNTIDY = /[^ -~\xc0-\u024f]|^ | $| {2}/;
const BEYOND_LATIN = /[^\t-\u024f]/;
const BREAKS_AND_BLANKS = /[\s\p{Cc}]+/gu;
const DECOMPOSED = /[\p{M}\u1100-\u11ff]/u;
const VISIBLE = /[^\s\p{Cf}]/u;
const APPLE_WRAPPER = /^_\$!<(.*)>!\$_$/;
const CAMEL_CASE = /^[a-z]{2,}(?:[A-Z][a-z]+)*$/;

const KNOWN_LABELS = new Map([
  ["mobile", "Mobile"],
  ["home", "Home"],
  ["work", "Work"],
  ["default", ""],
  ["faxHome", "Home fax"],
  ["faxWork", "Work fax"],
  ["isdn", "ISDN"],
  ["mms", "MMS"],
  ["ttyTdd", "TTY"],
]);

/** Storable text with its accents composed, since Macs save "é" as a letter and a mark. */
export function composed(text: string): string {
  if (!BEYOND_LATIN.test(text)) return text.trim();
  const clean = cleanText(text);
  // Normalising crosses into Java on Android.
  return DECOMPOSED.test(clean) ? clean.normalize("NFC") : clean;
}

/** Storable text on one line, or nothing if none of it would show. */
export function oneLine(text: RawText): string {
  if (!text || !UNTIDY.test(text)) return text ?? "";
  const line = composed(text.replace(BREAKS_AND_BLANKS, " "));
  return VISIBLE.test(line) ? line : "";
}

export function joinParts(parts: RawText[], separator: string): string {
  let joined = "";
  for (const part of parts) {
    const text = oneLine(part);
    if (text) joined = joined ? joined + separator + text : text;
  }
  return joined;
}

/** Ends with an ellipsis where something was left out. */
export function cutTo(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const characters = Array.from(text.slice(0, 2 * limit + 1));
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join("")}…`;
}

/** Turns the system's keys, such as "workMobile", into words. The user's own labels stay. */
export function readableLabel(raw: RawText): string {
  const known = KNOWN_LABELS.get(raw ?? "default");
  if (known !== undefined) return known;
  const label = oneLine(raw).replace(APPLE_WRAPPER, "$1");
  if (!CAMEL_CASE.test(label)) return label;
  const words = label.replace(/[A-Z]/g, " $&").toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
