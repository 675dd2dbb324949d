import type { PersonFields } from "@/protocol/person";

import type { Merged, SourceMemory, SourceValue } from "./fieldRules";
import { FIELD_RULES } from "./fieldTable";

export const NO_MEMORY: SourceMemory = { gave: () => false, brought: () => false };

export function sourceValuesOf(person: PersonFields): SourceValue[] {
  const values: SourceValue[] = [];
  for (const rule of FIELD_RULES) {
    if (rule.sourceValues) values.push(...rule.sourceValues(person));
  }
  return values;
}

/**
 * The one rule for what a card or a contact does to an entry. What it gave before is passed over,
 * so what the user removed stays removed. A changed value replaces its old self, unless the user
 * typed or edited that. What is no longer given stays.
 */
export function receiveValues(
  person: PersonFields,
  given: PersonFields,
  memory: SourceMemory,
): Merged {
  const merged: Merged = { fields: { ...person }, changes: [], displaced: [] };
  for (const rule of FIELD_RULES) rule.receive?.(merged, given, memory);
  return merged;
}

/** The keys of the list items that the entry held before the source gave them. */
export function heldFirstOf(
  person: PersonFields,
  given: readonly SourceValue[],
  memory: SourceMemory,
): string[] {
  const held = sourceValuesOf(person).map(({ key }) => key);
  return given
    .filter(
      ({ key, slotKey = key }) =>
        slotKey !== key &&
        (memory.gave(key) ? !memory.brought({ key, slotKey }) : held.includes(key)),
    )
    .map(({ key }) => key);
}

/** What is remembered of a source: each value, and the slot of each that it may replace. */
export function keysToRemember(
  given: readonly SourceValue[],
  heldFirst: readonly string[],
): string[] {
  const keys = given.map(({ key }) => key);
  for (const { key, slotKey } of given) {
    if (slotKey && slotKey !== key && !heldFirst.includes(key)) keys.push(slotKey);
  }
  return keys;
}
