import type { SharedCard } from "@/protocol/card";
import { splitName } from "@/utils/people/fields";

import type { KeepDraft } from "./useKeepDraft";

export function keepPrompt(card: SharedCard, { target }: KeepDraft): string {
  return target
    ? "Already in your book – update?"
    : `Add ${splitName(card.displayName).firstName} to your book`;
}

export function keptMessage({ target }: KeepDraft): string {
  return target ? "Updated in your book." : "Added to your book.";
}
