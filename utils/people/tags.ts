import { tagSchema } from "@/protocol/person";
import { cleanText } from "@/protocol/text";

import { parseInput } from "../errors";

const SEPARATORS = /[,;，、،\n]/;
const BEYOND_ASCII = /[^\0-\x7f]/;

/** Equal for two spellings of one tag. Accents count, since "año" and "ano" are different words. */
export function tagKey(tag: string): string {
  // Normalising crosses into Java on Android.
  if (!BEYOND_ASCII.test(tag)) return tag.toLowerCase();
  // Lower-casing would give the Turkish "İ" a second dot.
  return tag.normalize("NFC").replaceAll("İ", "i").toLowerCase();
}

/** Adds the tags in typed text, which commas part. One that is already held is not repeated. */
export function withTypedTags(tags: readonly string[], text: string): string[] {
  const all = [...tags];
  const held = new Set(tags.map(tagKey));
  for (const tag of text.split(SEPARATORS).map(cleanText)) {
    if (!tag || held.has(tagKey(tag))) continue;
    all.push(parseInput(tagSchema, tag));
    held.add(tagKey(tag));
  }
  return all;
}
