import type { PersonFields } from "@/protocol/person";

import { UserError } from "../errors";
import { isSame } from "../same";
import { NO_CARD_LINK } from "./cardLink";
import { heldFirstAfterMerge } from "./cardMemory";
import type { Merged } from "./fieldRules";
import { FIELD_RULES } from "./fieldTable";
import { addToNotes } from "./notes";
import { fromPayload, toPayload } from "./payload";
import { mapVersions, type Versions } from "./versions";

export interface MergedVersions<T> {
  merged: T;
  /** The earlier version as a second entry, when one entry has no room for both. */
  overflow?: T;
}

/**
 * Keeps what either version changed. Where both changed one field, the later wins and the other's
 * value goes to notes. The result may be over a person's limits.
 */
export function mergeKeepingAll(versions: Versions<PersonFields>): PersonFields {
  const merged: Merged = { fields: { ...versions.later }, changes: [], displaced: [] };
  for (const rule of FIELD_RULES) rule.merge(merged, versions);
  const { fields, displaced } = merged;
  return {
    ...fields,
    notes: addToNotes(fields.notes, displaced),
    heldFirst: heldFirstAfterMerge(fields, [versions.earlier, versions.later]),
  };
}

function canBeStored(fields: PersonFields): boolean {
  try {
    toPayload(fields);
    return true;
  } catch (error) {
    if (error instanceof UserError) return false;
    throw error;
  }
}

function asSecondEntry(id: string, { earlier, later }: Versions<PersonFields>): PersonFields {
  // A card belongs to one entry, or the next scan might update the second.
  const isSameCard = earlier.linkedCardOwnerId === later.linkedCardOwnerId;
  const entry = { ...earlier, ...(isSameCard && NO_CARD_LINK), resemblesId: id };
  return canBeStored(entry) ? entry : earlier;
}

/** Merges two versions of the person `id`. Nothing is ever cut to make them fit. */
export function mergeWithinLimits(
  id: string,
  versions: Versions<PersonFields>,
): MergedVersions<PersonFields> {
  const merged = mergeKeepingAll(versions);
  if (canBeStored(merged)) return { merged };
  return { merged: versions.later, overflow: asSecondEntry(id, versions) };
}

/** The three-way merge of sync, from stored payloads to stored payloads. */
export function mergePersonVersions({
  id,
  ...payloads
}: Versions<unknown> & { id: string }): MergedVersions<unknown> {
  if (isSame(payloads.earlier, payloads.later)) return { merged: payloads.later };
  const { base, earlier, later } = mapVersions(payloads, fromPayload);
  if (earlier && later) {
    const { merged, overflow } = mergeWithinLimits(id, { base, earlier, later });
    return { merged: toPayload(merged), overflow: overflow && toPayload(overflow) };
  }
  // A version that can't be read is left as it is, and one that can becomes a second entry.
  const readable = earlier ?? later;
  return {
    merged: later ? payloads.earlier : payloads.later,
    overflow: readable && toPayload(readable),
  };
}
