import { parsePhone } from "./phones";
import {
  EXTENSION,
  firstNumberIn,
  MOST_DIGITS,
  plainKeys,
  SEPARATORS,
  SHORTEST_FULL_NUMBER,
} from "./written";

const SPELLED_DIGITS = /\d[-.]?[A-Z][A-Z\d-]+\b/g;
const KEYPAD = "22233344455566677778889999";
// As in "2nd line" and "Office 2 - ".
const DIGITS_OF_WORDS = /\s\d\d?\p{Ll}|\p{L} ?[1-9] [-–/] /gu;
const HOUR = "(?:2[0-4]|1\\d|0?[1-9])";
const UNTIL = "(?: ?[-–] ?| to )";
// As in "9AM", "9:30", "9h" and "9-5pm".
const TIME_OF_DAY = new RegExp(
  `\\s(?:${HOUR}${UNTIL})?${HOUR}(?::\\d\\d|(?:\\.\\d\\d)? ?[ap]\\.?m\\b|h(?![a-z]))`,
  "gi",
);
// A number can end in "10-18" too, so such a range counts as hours only after enough digits.
const OPENING_HOURS = new RegExp(
  `\\s(?:(?<=(?:\\d\\D*){7})${HOUR}(?:${UNTIL}[1-9]| to ${HOUR})|(?<=(?:\\d\\D*){10})${HOUR}${UNTIL}${HOUR})(?![\\d-])`,
  "g",
);
// Before a space and a full number a comma parts a list, unless that is a code which ends in #.
const LIST_COMMA = /(\d)[,;]\s(?=(?:\D*\d){7})(?!.*#)/g;
const NUMBER_AND_PAUSES = new RegExp(
  `([+*#]*[ (]*\\d(?:[\\d*#]|${SEPARATORS.source})*)([,;][\\d*#,; -]*)?`,
  "gu",
);
const BRACKETED_TRUNK = /(\d\s*)\(0\)/;

function toKeypad(word: string): string {
  return word.replace(/[A-Z]/g, (letter) => KEYPAD.charAt(parseInt(letter, 36) - 10));
}

function countDigits(keys: string): number {
  return keys.replace(/^0(?:0|11)|\D/g, "").length;
}

/** Too many digits for one number are two, with only a space between them. */
function firstOfPair(keys: string): string {
  const count = countDigits(keys);
  if (count <= MOST_DIGITS) return keys;
  return new RegExp(`(?:\\D*\\d){${Math.floor(count / 2)}}\\S*`).exec(keys)?.[0] ?? keys;
}

/** The keys to press for the first full number in the text, or else its longest. */
function keysToPress(text: string): { number: string; pauses: string } {
  const keys = plainKeys(text)
    .replace(EXTENSION, "$1,")
    .replace(TIME_OF_DAY, "|")
    .replace(OPENING_HOURS, "|")
    .replace(SPELLED_DIGITS, toKeypad)
    .replace(DIGITS_OF_WORDS, "|")
    .replace(LIST_COMMA, "$1|");
  let best = { number: "", pauses: "" };
  for (const [, run = "", pauses = ""] of keys.matchAll(NUMBER_AND_PAUSES)) {
    const first = firstOfPair(firstNumberIn(run));
    // Parsing knows where the 0 after a country code is dialled, as in Italy.
    const number = parsePhone(first, undefined).number.replace(BRACKETED_TRUNK, "$1");
    if (countDigits(number) > countDigits(best.number) || !best.number) {
      best = { number, pauses: first === run ? pauses : "" };
    }
    if (countDigits(number) >= SHORTEST_FULL_NUMBER) break;
  }
  return best;
}

function linkTo(scheme: string, keys: string): string {
  return `${scheme}:${keys.replace(SEPARATORS, "").replaceAll("#", "%23")}`;
}

export function callLink(text: string): string {
  const { number, pauses } = keysToPress(text);
  return linkTo("tel", number + pauses);
}

export function textLink(text: string): string {
  return linkTo("sms", keysToPress(text).number);
}
