import type { PersonFields } from "@/protocol/person";

import { formatBirthday } from "../birthdays/birthdays";
import { receiveCard } from "../card/receive";
import { importIdsOf, withImportIds } from "../people/importIds";
import { formatIsoDate } from "../dates/dates";
import { withTypedTags } from "../people/tags";
import { birthdayOf, fullName } from "../people/fields";
import { dateSuggestion, withMeeting } from "../people/meeting";
import { mergeDetails } from "../people/merge";
import { addToNotes } from "../people/notes";

/** The values that an entry has only one of, written as lines of notes. */
function singleValues(person: PersonFields, languageTag: string): string[] {
  const birthday = birthdayOf(person);
  return Object.entries({
    Name: fullName(person),
    "Met on": person.metDate && formatIsoDate(person.metDate, languageTag),
    "Met at": person.metPlace,
    City: person.city,
    Birthday: birthday && formatBirthday(birthday, languageTag),
  }).flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
}

function foldIn(kept: PersonFields, other: PersonFields, languageTag: string): PersonFields {
  const { howMet, metDate } = other;
  const isSuggestion = !!metDate && howMet === dateSuggestion(metDate, languageTag);
  const details = { ...other, name: fullName(other), birthday: birthdayOf(other) };
  const combined: PersonFields = {
    ...withMeeting(mergeDetails(kept, details).fields, { howMet, isSuggestion }),
    metDate: kept.metDate ?? metDate,
    metPlace: kept.metPlace || other.metPlace,
    tags: withTypedTags(kept.tags, other.tags.join(",")),
    importedContactId: withImportIds(kept, importIdsOf(other)) || undefined,
    resemblesId: undefined,
  };
  const held = singleValues(combined, languageTag);
  const leftOver = singleValues(other, languageTag).filter((line) => !held.includes(line));
  return { ...combined, notes: addToNotes(combined.notes, [other.notes, ...leftOver]) };
}

/**
 * Folds a second entry for one person into the first. The entry with the older card receives the
 * newer one first. Where they still differ, the second's value goes to notes.
 */
export function combinePeople(
  kept: PersonFields,
  other: PersonFields,
  languageTag: string,
): PersonFields {
  const [newer, older] =
    (other.lastCardAt ?? "") > (kept.lastCardAt ?? "") ? [other, kept] : [kept, other];
  const { lastCard: card, lastCardAt: takenAt, cardToken: token } = newer;
  if (!card || !takenAt) return foldIn(kept, other, languageTag);

  const linked = receiveCard(older, { card, takenAt, token }).fields;
  // With no card it has nothing outdated, and would only regain what the user took out.
  const upToDate = (entry: PersonFields): PersonFields =>
    entry === older && older.lastCard ? linked : entry;
  const heldFirst = new Set([newer, linked].flatMap((entry) => entry.heldFirst ?? []));
  return {
    ...foldIn(upToDate(kept), upToDate(other), languageTag),
    linkedCardOwnerId: linked.linkedCardOwnerId,
    cardToken: linked.cardToken,
    lastCard: linked.lastCard,
    lastCardAt: takenAt,
    heldFirst: heldFirst.size > 0 ? [...heldFirst].sort() : undefined,
  };
}
