import type { PersonFields } from "@/protocol/person";

import { isSame } from "../same";
import { birthdayFields, birthdayOf } from "./fields";

function mergeListEdits(
  base: unknown[] = [],
  edited: unknown[],
  current: unknown[] = [],
): unknown[] {
  const has = (list: unknown[], item: unknown): boolean =>
    list.some((other) => isSame(other, item));
  return [
    ...edited.filter((item) => has(current, item) || !has(base, item)),
    ...current.filter((item) => !has(base, item) && !has(edited, item)),
  ];
}

/**
 * Applies only what the user changed between `base` and `edited` to the person as they now are,
 * so that whatever a sync brought while the form was open is kept.
 */
export function applyEdits(
  base: PersonFields,
  edited: PersonFields,
  current: PersonFields,
): PersonFields {
  const changed: Record<string, unknown> = {};
  for (const field of Object.keys({ ...base, ...edited }) as (keyof PersonFields)[]) {
    const value = edited[field];
    if (isSame(base[field], value)) continue;
    changed[field] = Array.isArray(value)
      ? mergeListEdits(base[field] as unknown[], value, current[field] as unknown[])
      : value;
  }
  // A birthday is one value: the user's day with a synced month would be a date that nobody gave.
  const birthday = birthdayOf(edited);
  if (!isSame(birthdayOf(base), birthday)) Object.assign(changed, birthdayFields(birthday));
  return { ...current, ...changed };
}
