import { TEXT_LIMITS } from "@/protocol/limits";
import type { PersonFields } from "@/protocol/person";

// `importedContactId` lists every contact that a person came from: there can be several, on one
// phone or on many.
const SEPARATOR = " ";

/** A contact's id means something only on its own phone. */
export function importIdOf(installationId: string, contactId: string): string {
  return `${installationId}:${encodeURIComponent(contactId)}`;
}

export function importIdsOf({ importedContactId }: PersonFields): string[] {
  return importedContactId?.split(SEPARATOR) ?? [];
}

/** The installations that imported this person. */
export function importingPhonesOf(person: PersonFields): string[] {
  return importIdsOf(person).map((importId) => importId.slice(0, importId.lastIndexOf(":")));
}

export function wasImportedBy(
  { importedContactId }: PersonFields,
  installationId: string,
): boolean {
  return `${SEPARATOR}${importedContactId}`.includes(SEPARATOR + importIdOf(installationId, ""));
}

/** The person's `importedContactId` with more ids. The oldest give way when it is full. */
export function withImportIds(person: PersonFields, importIds: string[]): string {
  const ids = [...new Set(importIdsOf(person).concat(importIds))];
  while (ids.join(SEPARATOR).length > TEXT_LIMITS.url) ids.shift();
  return ids.join(SEPARATOR);
}
