const BEYOND_ASCII = /[^\0-\x7f]/gu;
const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row from 0 to 9, so a digit's place is its value. */
function plainDigit(character: string): string {
  if (!DIGIT.test(character)) return character;
  const code = character.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((code - first) % 10);
}

/** Writes the digits of any script as 0 to 9. */
export function plainDigits(text: string): string {
  return text.replace(BEYOND_ASCII, plainDigit);
}
