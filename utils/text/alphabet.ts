import { fold } from "./fold";

// Sorts after every letter, for names that begin with a digit or hold no letter.
const NOT_A_LETTER = "\u{10ffff}";
const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Most names are like this, and need no folding.
const PLAIN_NAME = /^[A-Za-z][A-Za-z .-]*$/;
const STARTS_WITH_LETTER = /^\p{L}/u;

// Unicode lists these apart from their alphabets. Each key is the letter that it follows, a mark
// that sorts after all letters, and then the letter itself.
const FOLLOWS: Record<string, string> = {
  ґ: "г",
  ђ: "д",
  ѓ: "д",
  є: "е",
  ѕ: "з",
  і: "и",
  ї: "и",
  ј: "й",
  љ: "л",
  њ: "н",
  ћ: "т",
  ќ: "т",
  ў: "у",
  џ: "ч",
  پ: "ب",
  چ: "ج",
  ژ: "ز",
  گ: "ك",
};
const AFTER = "\uffff";
const DISPLACED = new RegExp(`[${Object.keys(FOLLOWS).join("")}]`, "g");

/** Text that sorts before this is not East Asian, which is far quicker to test than a pattern. */
export const FIRST_EAST_ASIAN = "\u3005";
const HAN = /^[\u3400-\u9fff\u{20000}-\u{3ffff}]/u;
const HIRAGANA = /^[\u3041-\u3096]/;
const KANA_ROWS = Array.from("あかさたなはまやらわ");
const HANGUL_INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const FIRST_HANGUL_INITIAL = 0x1100;

/** A key whose plain order is alphabetical. Collators are too slow on phones for a whole book. */
export function sortKeyOf(name: string): string {
  if (PLAIN_NAME.test(name)) return name.toLowerCase();
  const folded = fold(name);
  const key = folded
    .slice(Math.max(0, folded.search(FIRST_LETTER_OR_DIGIT)))
    .replace(DISPLACED, (letter) => FOLLOWS[letter] + AFTER + letter);
  return STARTS_WITH_LETTER.test(key) ? key : NOT_A_LETTER + key;
}

export function compareKeys(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

/** The heading that a sort key is listed under. */
export function headingOf(sortKey: string): string {
  if (sortKey.startsWith(NOT_A_LETTER)) return "#";
  const code = sortKey.codePointAt(sortKey[1] === AFTER ? 2 : 0) ?? 0;
  const letter = String.fromCodePoint(code);
  if (code < FIRST_HANGUL_INITIAL) return letter.toUpperCase();
  if (HAN.test(letter)) return "字";
  if (HIRAGANA.test(letter)) return KANA_ROWS.findLast((row) => row <= letter) ?? "あ";
  return HANGUL_INITIALS[code - FIRST_HANGUL_INITIAL] ?? letter.toUpperCase();
}

export interface Section {
  heading: string;
  /** Of its first item. */
  index: number;
}

/** The headings of an alphabetical list. Each is found by halving, so few items are looked at. */
export function sectionsOf(items: readonly { sortKey: string }[]): Section[] {
  const headingAt = (index: number): string => headingOf(items[index]?.sortKey ?? "");
  const sections: Section[] = [];
  let index = 0;
  while (index < items.length) {
    const heading = headingAt(index);
    sections.push({ heading, index });
    let end = items.length;
    while (index < end) {
      const middle = (index + end) >>> 1;
      if (headingAt(middle) === heading) index = middle + 1;
      else end = middle;
    }
  }
  return sections;
}
