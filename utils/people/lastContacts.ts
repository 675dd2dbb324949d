import { LIMITS } from "@/protocol/limits";
import { MOST_FINGERPRINT_CHARACTERS, type PersonFields } from "@/protocol/person";

export type LastContact = NonNullable<PersonFields["lastContacts"]>[number];

const BASE_32 = "0123456789abcdefghijklmnopqrstuv";
const LENGTH = 10;
const MOST_FINGERPRINTS = Math.floor(MOST_FINGERPRINT_CHARACTERS / (LENGTH + 1));

function mixed(hash: number): number {
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
}

/** The top 25 bits of each. Adding digit to digit would make a string at every step. */
function digitsOf(left: number, right: number): string {
  return String.fromCharCode(
    BASE_32.charCodeAt((left >>> 27) & 31),
    BASE_32.charCodeAt((left >>> 22) & 31),
    BASE_32.charCodeAt((left >>> 17) & 31),
    BASE_32.charCodeAt((left >>> 12) & 31),
    BASE_32.charCodeAt((left >>> 7) & 31),
    BASE_32.charCodeAt((right >>> 27) & 31),
    BASE_32.charCodeAt((right >>> 22) & 31),
    BASE_32.charCodeAt((right >>> 17) & 31),
    BASE_32.charCodeAt((right >>> 12) & 31),
    BASE_32.charCodeAt((right >>> 7) & 31),
  );
}

/**
 * Fifty bits that tell whether a text was seen before, without keeping it readable: two FNV-style
 * hashes side by side. Fingerprints are stored and synced, so this must never change.
 */
export function fingerprint(key: string): string {
  let left = 0x811c9dc5;
  let right = 0x41c6ce57;
  for (let index = 0; index < key.length; index += 1) {
    const unit = key.charCodeAt(index);
    left = Math.imul(left ^ unit, 0x9e3779b1);
    right = Math.imul(right ^ unit, 0x5f356495);
  }
  return digitsOf(mixed(left), mixed(right));
}

export function lastContactOf(importId: string, keys: readonly string[]): LastContact {
  const gave = [...new Set(keys)].slice(0, MOST_FINGERPRINTS).map(fingerprint);
  return { id: fingerprint(importId), gave: gave.join(" ") };
}

/** A list for each contact that the entry remembers. */
export function fingerprintsOf({
  lastContacts = [],
}: Pick<PersonFields, "lastContacts">): string[][] {
  return lastContacts.map(({ gave }) => gave.split(" "));
}

/** The oldest contacts are forgotten when there is no room for all. */
export function lastContactsField(contacts: LastContact[]): LastContact[] | undefined {
  const kept = contacts.slice(-LIMITS.listItems);
  let length = kept.reduce((sum, { gave }) => sum + gave.length, 0);
  while (length > MOST_FINGERPRINT_CHARACTERS) length -= kept.shift()?.gave.length ?? 0;
  return kept.length > 0 ? kept : undefined;
}
