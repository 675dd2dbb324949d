import { tagSchema } from "@/protocol/person";
import { cleanText } from "@/protocol/text";

import { parseInput } from "../errors";
import { fold } from "../text/fold";

const SEPARATORS = /[,;，、،\n]/;

/** Adds the tags in typed text, which commas part. One that is already held is not repeated. */
export function withTypedTags(tags: readonly string[], text: string): string[] {
  const all = [...tags];
  const held = new Set(tags.map(fold));
  for (const tag of text.split(SEPARATORS).map(cleanText)) {
    if (!tag || held.has(fold(tag))) continue;
    all.push(parseInput(tagSchema, tag));
    held.add(fold(tag));
  }
  return all;
}
