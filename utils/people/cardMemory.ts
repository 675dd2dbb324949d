import type { SharedCard } from "@/protocol/card";
import type { PersonFields } from "@/protocol/person";

import { heldFirstField } from "./cardLink";
import { asPerson, type Details } from "./details";
import type { SourceMemory } from "./fieldRules";
import { DEFAULT_PHONE_LABEL } from "./fields";
import { heldFirstOf, keysToRemember, NO_MEMORY, sourceValuesOf } from "./sourceMemory";

export function detailsOf(card: SharedCard): Details {
  return {
    name: card.displayName.trim(),
    phones: card.phone ? [{ label: DEFAULT_PHONE_LABEL, number: card.phone }] : [],
    emails: card.email ? [{ label: "", address: card.email }] : [],
    handles: card.handles,
    city: card.city,
    birthday: card.birthday,
  };
}

export function cardMemoryOf({
  lastCard,
  heldFirst = [],
}: Pick<PersonFields, "lastCard" | "heldFirst">): SourceMemory {
  if (!lastCard) return NO_MEMORY;
  const keys = new Set(keysToRemember(sourceValuesOf(asPerson(detailsOf(lastCard))), heldFirst));
  return { gave: (key) => keys.has(key), brought: ({ slotKey }) => keys.has(slotKey) };
}

/** A value that one version held on its own is the user's, even if the other had it from the card. */
export function heldFirstAfterMerge(
  merged: PersonFields,
  versions: PersonFields[],
): string[] | undefined {
  if (!merged.lastCard) return merged.heldFirst;
  const given = sourceValuesOf(asPerson(detailsOf(merged.lastCard)));
  return heldFirstField(
    merged.heldFirst,
    ...versions.map((version) => heldFirstOf(version, given, cardMemoryOf(version))),
  );
}
