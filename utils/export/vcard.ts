import type { Birthday } from "@/protocol/birthday";
import type { SharedCard } from "@/protocol/card";
import type { Handle } from "@/protocol/handle";
import type { PersonFields } from "@/protocol/person";
import type { TextFile } from "@/types/sharing";
import { NO_YEAR } from "@/utils/birthdays/birthdays";
import { detailsOf } from "@/utils/card/receive";
import { toIsoDate } from "@/utils/dates/dates";
import { profileLink } from "@/utils/handles/handles";
import {
  birthdayFields,
  birthdayOf,
  blankPerson,
  fullName,
  splitName,
} from "@/utils/people/fields";

import { escapeText, foldLine, onOneLine } from "./vcardText";

/** The type that Android's contacts apps answer to. */
export const VCARD_MIME_TYPE = "text/x-vcard";

const PLACE_TYPES: [label: string, type: string][] = [
  ["home", "HOME"],
  ["work", "WORK"],
];
const STANDARD_TYPES = {
  EMAIL: new Map(PLACE_TYPES),
  TEL: new Map([...PLACE_TYPES, ["mobile", "CELL"], ["fax", "FAX"], ["pager", "PAGER"]]),
};

// Version 3.0 has no escapes inside a parameter.
const FITS_IN_PARAMETER = /^[\p{L}\p{M}\p{N}._/-]+$/u;
const NOT_FOR_FILE_NAMES = /[^\p{L}\p{M}\p{N}-]+/gu;
const MAX_FILE_NAME_CHARACTERS = 50;

/** A label of the user's own is tied to its line by a group name, as Apple and Google write it. */
function labelledLines(
  name: "TEL" | "EMAIL",
  value: string,
  label: string,
  position: number,
): string[] {
  if (!label) return [`${name}:${value}`];
  const type = STANDARD_TYPES[name].get(label.toLowerCase());
  if (type) return [`${name};TYPE=${type}:${value}`];
  const group = `item${position + 1}`;
  return [`${group}.${name}:${value}`, `${group}.X-ABLabel:${escapeText(label)}`];
}

/** Version 3.0 has no date without a year. */
function birthdayLine({ day, month, year }: Birthday): string {
  const date = toIsoDate({ year: year ?? NO_YEAR, month, day });
  return year ? `BDAY:${date}` : `BDAY;X-APPLE-OMIT-YEAR=${NO_YEAR}:${date}`;
}

function handleLine(handle: Handle): string {
  const { platform, username } = handle;
  const user = FITS_IN_PARAMETER.test(username) ? `;X-USER=${username}` : "";
  return `X-SOCIALPROFILE;TYPE=${platform}${user}:${escapeText(profileLink(handle) ?? username)}`;
}

function noteOf({ howMet, metDate, metPlace, notes }: PersonFields): string {
  const whenAndWhere = [metDate, metPlace].filter(Boolean).join(", ");
  return [howMet, whenAndWhere && `Met: ${whenAndWhere}`, notes].filter(Boolean).join("\n");
}

function vcard(person: PersonFields): string {
  const { firstName, lastName, phones, emails, city, handles, tags } = person;
  const birthday = birthdayOf(person);
  const note = noteOf(person);
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    `N:${escapeText(lastName)};${escapeText(firstName)};;;`,
    `FN:${escapeText(fullName(person))}`,
    ...phones.flatMap(({ label, number }, index) =>
      labelledLines("TEL", onOneLine(number), label, index),
    ),
    ...emails.flatMap(({ label, address }, index) =>
      labelledLines("EMAIL", escapeText(address), label, phones.length + index),
    ),
    city && `ADR;TYPE=HOME:;;;${escapeText(city)};;;`,
    birthday && birthdayLine(birthday),
    ...handles.map(handleLine),
    tags.length > 0 && `CATEGORIES:${tags.map(escapeText).join(",")}`,
    note && `NOTE:${escapeText(note)}`,
    "END:VCARD",
  ];
  return lines.map((line) => (line ? foldLine(line) : "")).join("");
}

/** One vCard 3.0 (RFC 2426) a person. */
export function vcards(people: readonly PersonFields[]): string {
  return people.map(vcard).join("");
}

/** A card for someone without the app: what a scan would give them, and nothing more. */
export function contactFileOf(card: SharedCard): TextFile {
  const { name = "", birthday, ...details } = detailsOf(card);
  const plainName = Array.from(name.replace(NOT_FOR_FILE_NAMES, " "))
    .slice(0, MAX_FILE_NAME_CHARACTERS)
    .join("")
    .trim();
  return {
    name: `${plainName || "Contact"}.vcf`,
    mimeType: VCARD_MIME_TYPE,
    text: vcard({
      ...blankPerson("manual"),
      ...splitName(name),
      ...birthdayFields(birthday),
      ...details,
    }),
  };
}
