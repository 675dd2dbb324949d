import type { PersonFields } from "@/protocol/person";

import { formatBirthday } from "../birthdays/birthdays";
import { importIdsOf, withImportIds } from "../contacts/importIds";
import { formatIsoDate } from "../dates/dates";
import { withTypedTags } from "../forms/tagText";
import { birthdayOf, fullName } from "./fields";
import { withMeeting } from "./meeting";
import { mergeDetails } from "./merge";
import { addToNotes } from "./notes";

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

/** Folds a second entry for one person into the first. Where they differ, its value goes to notes. */
export function combinePeople(
  kept: PersonFields,
  other: PersonFields,
  languageTag: string,
): PersonFields {
  const { fields } = mergeDetails(kept, { ...other, birthday: birthdayOf(other) });
  const [newer, older] =
    (other.lastCardAt ?? "") > (kept.lastCardAt ?? "") ? [other, kept] : [kept, other];
  const combined: PersonFields = {
    ...withMeeting(fields, other),
    metDate: kept.metDate ?? other.metDate,
    metPlace: kept.metPlace || other.metPlace,
    tags: withTypedTags(kept.tags, other.tags.join(",")),
    importedContactId: withImportIds(kept, importIdsOf(other)) || undefined,
    linkedCardOwnerId: newer.linkedCardOwnerId ?? older.linkedCardOwnerId,
    cardToken: newer.cardToken ?? older.cardToken,
    lastCard: newer.lastCard,
    lastCardAt: newer.lastCardAt,
    resemblesId: undefined,
  };
  const held = singleValues(combined, languageTag);
  const leftOver = singleValues(other, languageTag).filter((line) => !held.includes(line));
  return { ...combined, notes: addToNotes(combined.notes, [other.notes, ...leftOver]) };
}
