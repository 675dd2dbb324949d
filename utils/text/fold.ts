import { plainDigits } from "./digits";

// Letters that Unicode does not split into a base and an accent, and look-alike punctuation.
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ŋ: "n",
  ə: "e",
  ς: "σ",
  ё: "е",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
  "“": '"',
  "”": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
};

/** How German and Nordic letters are written on a keyboard that lacks them. */
export const DIGRAPHS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** With the ʻokina, the ʿayn and their like, which Unicode counts as letters. */
export const APOSTROPHES = /['’‘\u02b9-\u02bf]/g;
// What else people leave out when they type: accents, vowel signs and invisible marks.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\ufe0f|\p{Cf}/gu;
// These look accented, but are letters of their own in their alphabets.
const WHOLE_LETTERS = /[йїўѓќ]/;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// Any character beyond ASCII. A Cyrillic letter is taken with its mark, since the two may spell a
// whole letter. With the `u` flag, or with alternatives at its start, it would take twice as long.
const FOLDABLE = /[^\0-\x7f](?:[\udc00-\udfff]|(?<=[иіугк])[\u0301\u0306\u0308])?/g;

// Normalising crosses into Java on Android, so each character is worked out once.
const foldedCharacters = new Map<string, string>();

function plainForm(character: string): string {
  const composed = character.normalize("NFC");
  if (WHOLE_LETTERS.test(composed)) return composed;
  return plainDigits(character)
    .normalize("NFKD")
    .toLowerCase()
    .replace(APOSTROPHES, "")
    .replace(OPTIONAL_MARKS, "")
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(FOLDABLE, (letter) => PLAIN_FORMS[letter] ?? letter);
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) foldedCharacters.set(character, (folded = plainForm(character)));
  return folded;
}

/** A loop, since `replace` with a function is slower, and every person's text comes through here. */
function foldEach(text: string, foldOne: (character: string) => string): string {
  let folded = "";
  let from = 0;
  for (let match; (match = FOLDABLE.exec(text)); FOLDABLE.lastIndex = from) {
    folded += text.slice(from, match.index) + foldOne(match[0]);
    from = match.index + match[0].length;
  }
  return (folded + text.slice(from)).replaceAll("'", "");
}

/** Text as it is compared: without case, accents or width, and with the digits 0 to 9. */
export function fold(text: string): string {
  return foldLowerCase(text.toLowerCase());
}

/** `fold` for text that is in lower case already. */
export function foldLowerCase(text: string): string {
  return foldEach(text, foldCharacter);
}

/** Folds "müller" to "mueller", where `fold` gives "muller". */
export function foldWithDigraphs(lowerCase: string): string {
  return foldEach(lowerCase, (letter) => DIGRAPHS[letter] ?? foldCharacter(letter));
}
