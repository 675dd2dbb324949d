import type { SharedCard } from "@/protocol/card";
import { splitName } from "@/utils/people/fields";

import type { KeepDraft } from "./useKeepDraft";

const NAME_THAT_FITS_PROMPT = 16;

export function keepPrompt(card: SharedCard | undefined, { target }: KeepDraft): string {
  if (target) return "Already in your book – update?";
  const name = card && splitName(card.displayName).firstName;
  return `Add ${name && name.length <= NAME_THAT_FITS_PROMPT ? name : "them"} to your book`;
}

export function keptMessage({ target }: KeepDraft): string {
  return target ? "Updated in your book." : "Added to your book.";
}
