import { bytesOf, LIMITS, TEXT_LIMITS } from "@/protocol/limits";
import { isWithinSize, type PersonFields } from "@/protocol/person";
import { countCharacters } from "@/protocol/text";

import type { Remark } from "./leftovers";
import { cutTo } from "./text";

export interface Fitted {
  fields: PersonFields;
  remarks: Remark[];
}

const LISTS = ["tags", "phones", "emails", "handles"] as const;
/** With less room than this, a cut line would say nothing. */
const SHORTEST_CUT = 20;

function fitNotes(held: string, grown: string): string {
  const notes = cutTo(grown, TEXT_LIMITS.notes);
  if (notes === grown) return grown;
  return countCharacters(held) + SHORTEST_CUT <= TEXT_LIMITS.notes ? notes : held;
}

function fitLists(held: PersonFields, grown: PersonFields): PersonFields {
  const areShort = LISTS.every((list) => grown[list].length <= LIMITS.listItems);
  if (areShort && isWithinSize(grown)) return grown;

  const withoutAdded = LISTS.map((list) => [list, grown[list].slice(0, held[list].length)]);
  const fields: PersonFields = { ...grown, ...Object.fromEntries(withoutAdded) };
  let room = LIMITS.personBytes - bytesOf(fields);
  if (room < 0) return held;
  for (const list of LISTS) {
    const kept: unknown[] = fields[list];
    for (const item of grown[list].slice(kept.length)) {
      const bytes = bytesOf(item) + (kept.length > 0 ? ",".length : 0);
      if (bytes > room || kept.length === LIMITS.listItems) continue;
      kept.push(item);
      room -= bytes;
    }
  }
  return LISTS.every((list) => fields[list].length === grown[list].length) ? grown : fields;
}

/** Takes back as little of what was added to `held` as brings it within a person's limits. */
export function fitToLimits(held: PersonFields, grown: PersonFields): Fitted {
  const notes = fitNotes(held.notes, grown.notes);
  const noted = notes === grown.notes ? grown : { ...grown, notes };
  const fields = fitLists(held, noted);
  const remarks: Remark[] = [];
  if (noted !== grown) remarks.push("notesCut");
  if (fields !== noted) remarks.push("noRoom");
  return { fields, remarks };
}
