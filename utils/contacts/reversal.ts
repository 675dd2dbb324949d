import { z } from "zod";

import type { Birthday } from "@/protocol/birthday";
import { personFieldSchemas, personSchema, type PersonFields } from "@/protocol/person";
import { birthdayFields, birthdayOf } from "@/utils/people/fields";
import { fingerprint } from "@/utils/people/lastContacts";
import { linesOf } from "@/utils/people/versions";

const fieldChangeSchema = z.object({
  field: z.string(),
  /** Fingerprints, so that what the user has since removed can't be read here. */
  added: z.array(z.string()),
  /** What the import replaced, each with its place in the list. */
  replaced: z.array(z.tuple([z.number(), z.unknown()])),
});

/** How to take an import back for one person: the fingerprint of one who was added, or the changes. */
export const reversalSchema = z.union([z.string(), z.array(fieldChangeSchema)]);

export type Reversal = z.infer<typeof reversalSchema>;
type FieldChange = z.infer<typeof fieldChangeSchema>;

export interface Reversed {
  /** Null if the person goes. */
  fields: PersonFields | null;
  /** Something that the import brought stays, since the user has changed it. */
  keptEdits: boolean;
}

/** What an import notes for itself, which the user never sees. */
const BOOKKEEPING: string[] = [
  "importedContactId",
  "lastContacts",
  "distinctFromIds",
] satisfies (keyof PersonFields)[];
const CONTENT = (Object.keys(personFieldSchemas) as (keyof PersonFields)[])
  .filter((field) => !BOOKKEEPING.includes(field))
  .sort();

/** The same for equal values, whatever the order of their keys. */
function textOf(value: unknown): string {
  if (typeof value === "string") return value;
  if (typeof value !== "object" || !value) return String(value ?? "");
  return Object.values(value).map(textOf).sort().join("");
}

/** Changes with anything of an entry that the user can see. */
export function contentFingerprint(person: PersonFields): string {
  const texts: string[] = [];
  for (const field of CONTENT) {
    const text = textOf(person[field]);
    if (text) texts.push(field, text);
  }
  return fingerprint(texts.join(""));
}

/** An entry by the units that are reverted: a birthday whole, and notes line by line. */
function partsOf(person: PersonFields): Record<string, unknown> {
  const notes = linesOf(person.notes);
  return { ...person, ...birthdayFields(undefined), birthday: birthdayOf(person), notes };
}

function itemsOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return [...value];
  return value === undefined ? [] : [value];
}

function markOf(item: unknown): string {
  return fingerprint(textOf(item));
}

/** Takes the last item with this mark out of the list, and says whether there was one. */
function takeOut(marks: string[], mark: string, items: unknown[] = []): boolean {
  const index = marks.lastIndexOf(mark);
  if (index >= 0) for (const list of [marks, items]) list.splice(index, 1);
  return index >= 0;
}

export function reversalOf(before: PersonFields | undefined, after: PersonFields): Reversal {
  if (!before) return contentFingerprint(after);
  const [old, imported] = [partsOf(before), partsOf(after)];
  return Object.keys(imported).flatMap((field): FieldChange[] => {
    if (old[field] === imported[field]) return [];
    const added = itemsOf(imported[field]).map(markOf);
    const replaced = [...itemsOf(old[field]).entries()].filter(
      ([, item]) => !takeOut(added, markOf(item)),
    );
    return added.length + replaced.length > 0 ? [{ field, added, replaced }] : [];
  });
}

/** The person without what the import did, but with all that the user has done since. */
export function reverse(person: PersonFields, reversal: Reversal): Reversed {
  if (typeof reversal === "string") {
    const keptEdits = reversal !== contentFingerprint(person);
    return { fields: keptEdits ? person : null, keptEdits };
  }
  const parts = partsOf(person);
  let keptEdits = false;
  for (const { field, added, replaced } of reversal) {
    const isList = Array.isArray(parts[field]);
    const items = itemsOf(parts[field]);
    const marks = items.map(markOf);
    const isEdited = added.filter((mark) => !takeOut(marks, mark, items)).length > 0;
    if (isEdited && !BOOKKEEPING.includes(field)) keptEdits = true;
    if (isEdited && !isList) continue;
    for (const [index, item] of replaced) {
      if (!marks.includes(markOf(item))) items.splice(index, 0, item);
    }
    parts[field] = isList ? items : items[0];
    if (items.length === 0 && BOOKKEEPING.includes(field)) parts[field] = undefined;
  }
  const { data } = personSchema.safeParse({
    ...parts,
    ...birthdayFields(parts.birthday as Birthday | undefined),
    notes: itemsOf(parts.notes).join("\n").trim(),
  });
  // The user's edits may have left no room for what the import replaced.
  return data ? { fields: data, keptEdits } : { fields: person, keptEdits: true };
}
