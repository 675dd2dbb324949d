import type { Birthday } from "@/protocol/birthday";
import type { SharedCard } from "@/protocol/card";
import type { Handle } from "@/protocol/handle";
import type { PersonFields } from "@/protocol/person";
import type { TextFile } from "@/types/sharing";
import { NO_YEAR } from "@/utils/birthdays/birthdays";
import { detailsOf } from "@/utils/people/cardMemory";
import { toIsoDate } from "@/utils/dates/dates";
import { profileLink } from "@/utils/handles/handles";
import {
  birthdayFields,
  birthdayOf,
  blankPerson,
  fullName,
  splitName,
} from "@/utils/people/fields";
import { MEETING_PROPERTIES, meetingText } from "@/utils/vcard/meeting";
import { escapeText, foldLine, LINE_END, onOneLine, parameterValue } from "@/utils/vcard/text";

/** The type that Android's contacts apps answer to. */
export const VCARD_MIME_TYPE = "text/x-vcard";

/** A content line, or nothing where the person lacks its value. */
type Line = string | false | undefined;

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

/** A label of the user's own is written twice: as a type for Android, and in a group for Apple. */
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
  return [
    `${group}.${name};TYPE=${parameterValue(`X-${label}`)}:${value}`,
    `${group}.X-ABLabel:${escapeText(label)}`,
  ];
}

/** Version 3.0 has no date without a year. */
function birthdayLine({ day, month, year }: Birthday): string {
  const date = toIsoDate({ year: year ?? NO_YEAR, month, day });
  return year ? `BDAY:${date}` : `BDAY;X-APPLE-OMIT-YEAR=${NO_YEAR}:${date}`;
}

function profileLine(handle: Handle): string {
  const { platform, username } = handle;
  const user = FITS_IN_PARAMETER.test(username) ? `;X-USER=${username}` : "";
  return `X-SOCIALPROFILE;TYPE=${platform}${user}:${escapeText(profileLink(handle) ?? username)}`;
}

/** Android drops profile lines, and keeps links. */
function linkLines(handle: Handle): string[] {
  const link = profileLink(handle);
  return link ? [`URL:${link.replaceAll("\\", "\\\\")}`] : [];
}

/** What every contacts app reads. */
function commonLines(person: PersonFields): Line[] {
  const { firstName, lastName, phones, emails, city, handles, tags, notes } = person;
  const birthday = birthdayOf(person);
  const note = [meetingText(person), notes].filter(Boolean).join("\n");
  return [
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
    ...handles.flatMap(linkLines),
    tags.length > 0 && `CATEGORIES:${tags.map(escapeText).join(",")}`,
    note && `NOTE:${escapeText(note)}`,
  ];
}

function enclose(lines: Line[]): string[] {
  return ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].filter((line): line is string =>
    Boolean(line),
  );
}

function vcard(person: PersonFields, ownLines: Line[] = []): string {
  const lines = [...commonLines(person), ...person.handles.map(profileLine), ...ownLines];
  return enclose(lines).map(foldLine).join("");
}

function exportedVcard(person: PersonFields): string {
  const meeting = MEETING_PROPERTIES.map(([field, name]) => {
    const text = person[field];
    return text && `${name}:${escapeText(text)}`;
  });
  return vcard(person, [...meeting, "PRODID:-//Evermet//EN"]);
}

/** One vCard 3.0 (RFC 2426) a person. */
export function vcards(people: readonly PersonFields[]): string {
  return people.map(exportedVcard).join("");
}

/** What a scan would give. A handle with no link is also the note, where every phone shows it. */
function personOf(card: SharedCard): PersonFields {
  const { name = "", birthday, ...details } = detailsOf(card);
  const unlinked = card.handles.filter((handle) => !profileLink(handle));
  return {
    ...blankPerson("manual"),
    ...splitName(name),
    ...birthdayFields(birthday),
    ...details,
    notes: unlinked.map(({ username }) => username).join("\n"),
  };
}

/** A card for someone without the app, as a file. */
export function contactFileOf(card: SharedCard): TextFile {
  const plainName = Array.from(card.displayName.replace(NOT_FOR_FILE_NAMES, " ").trim())
    .slice(0, MAX_FILE_NAME_CHARACTERS)
    .join("")
    .trim();
  return {
    name: `${plainName || "Contact"}.vcf`,
    mimeType: VCARD_MIME_TYPE,
    text: vcard(personOf(card)),
  };
}

/**
 * A card as the text of a code that any camera reads. Each byte makes the code denser, so a handle
 * is only a link. Lines are not folded, which not every scanner undoes.
 */
export function plainCodeOf(card: SharedCard): string {
  return enclose(commonLines(personOf(card))).join(LINE_END);
}
