import { phoneKey } from "../phones/phones";
import { fold } from "../text/fold";

interface Reachable {
  phones: readonly { number: string; original?: string }[];
  emails: readonly { address: string }[];
}

// After more than one word, a comma leads to a suffix: "John Smith, Jr."
const SURNAME_FIRST = /^([^\s,]+),(.+)/;
const NAME_WORD = /[\p{L}\p{M}\p{N}]+/gu;
// Most folded names are like this, and Unicode's classes are slow to match.
const PLAIN_WORDS = /^[a-z]+(?: [a-z]+)*$/;
const DIGIT_OR_AT = /[@\p{Nd}]/u;
const TITLES = new Set(
  "dr dra prof mr mrs ms miss mx sir dame rev herr frau mme sr sra".split(" "),
);

/** A name's words, with any title. "Ruiz, Ana" is read as "Ana Ruiz". */
export function titledWordsOf(name: string): string[] {
  const folded = fold(name);
  if (PLAIN_WORDS.test(folded)) return folded.split(" ");
  return folded.replace(SURNAME_FIRST, "$2 $1").match(NAME_WORD) ?? [folded];
}

/** A name's words as they are compared. */
export function nameWordsOf(name: string): string[] {
  const words = titledWordsOf(name);
  // With a surname alone, the title is all that tells Mr Smith from Mrs Smith.
  while (words.length > 2 && TITLES.has(words[0] ?? "")) words.shift();
  return words;
}

/** Whether `name` has every word of `other`, in any case and order. */
export function hasAllWordsOf(name: string, other: string): boolean {
  const words = nameWordsOf(name);
  return nameWordsOf(other).every((word) => words.includes(word));
}

/** Equal for names that differ only in case, accents, punctuation, word order or a title. */
export function nameKeyOf(name: string): string {
  return nameWordsOf(name).sort().join(" ");
}

export function emailKey(address: string): string {
  return address.toLowerCase();
}

/** Whether a name is only one of these numbers or addresses, standing in for a real one. */
export function isStandInName(name: string, { phones, emails }: Reachable): boolean {
  if (!DIGIT_OR_AT.test(name)) return false;
  const numbers = phones.flatMap(({ number, original = number }) => [number, original]);
  return (
    numbers.map(phoneKey).includes(phoneKey(name)) ||
    emails.some(({ address }) => emailKey(address) === emailKey(name))
  );
}
