import type { PersonFields } from "@/protocol/person";

import type { Merged, SourceMemory, SourceValue } from "./fieldRules";
import { FIELD_RULES } from "./fieldTable";

export const NO_MEMORY: SourceMemory = { gave: () => false, brought: () => false };

function sourceValuesOf(person: PersonFields): SourceValue[] {
  const values: SourceValue[] = [];
  for (const rule of FIELD_RULES) {
    for (const value of rule.sourceValues?.(person) ?? []) values.push(value);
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
  given: PersonFields,
  memory: SourceMemory,
): string[] {
  const held = new Set(sourceValuesOf(person).map(({ key }) => key));
  return sourceValuesOf(given)
    .filter(
      ({ key, slotKey = key }) =>
        slotKey !== key && (memory.gave(key) ? !memory.brought({ key, slotKey }) : held.has(key)),
    )
    .map(({ key }) => key);
}

/** What is remembered of a source: each value, and the slot of each that it may replace. */
export function keysToRemember(given: PersonFields, heldFirst: readonly string[]): string[] {
  const values = sourceValuesOf(given);
  const keys = values.map(({ key }) => key);
  for (const { key, slotKey } of values) {
    if (slotKey && !heldFirst.includes(key)) keys.push(slotKey);
  }
  return keys;
}
