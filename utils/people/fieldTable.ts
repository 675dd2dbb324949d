import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import type { Birthday } from "@/protocol/birthday";
import type { Handle } from "@/protocol/handle";
import { LIMITS } from "@/protocol/limits";
import type { EmailEntry, PersonFields, PhoneEntry } from "@/protocol/person";

import { birthdaysAgree } from "../birthdays/birthdays";
import { formatMonthAndYear, fromIsoDate } from "../dates/dates";
import { formatHandle, handleKey } from "../handles/handles";
import { formatPhone, phoneKey } from "../phones/phones";
import { fold } from "../text/fold";
import { CARD_LINK } from "./cardLink";
import {
  bookkeepingList,
  laterWins,
  listField,
  NOTES,
  singleField,
  type FieldRule,
  type ListField,
  type SingleField,
} from "./fieldRules";
import { birthdayFields, birthdayOf, blankPerson, DEFAULT_PHONE_LABEL } from "./fields";
import { importIdsOf, withImportIds } from "./importIds";
import { lastContactsField } from "./lastContacts";
import { emailKey } from "./match";
import { NAME_FIELD } from "./nameField";
import { dateForNotes } from "./notes";
import { tagKey } from "./tags";

function isSameText(left: string, right: string): boolean {
  return fold(left) === fold(right);
}

function unlessEmpty<T>(items: T[]): T[] | undefined {
  return items.length > 0 ? items : undefined;
}

function textField(name: "metDate" | "metPlace" | "city", label: string): SingleField<string> {
  return {
    label,
    read: (person) => person[name] || undefined,
    write: (value) => ({ [name]: value }),
    show: String,
    reconcile: (kept, other) => (isSameText(kept, other) ? kept : undefined),
  };
}

/** Such as "Met in Lisbon, April 2025". */
function describeMeeting(
  _matched: string,
  { metPlace, metDate }: PersonFields,
  languageTag: string,
): string {
  const month = metDate && formatMonthAndYear(fromIsoDate(metDate), languageTag);
  return `Met in ${[metPlace, month].filter(Boolean).join(", ")}`;
}

/** What phones and emails have in common: each has a label, which is the user's to choose. */
function labelled<T extends { label: string }>(
  show: (item: T) => string,
): Pick<ListField<T>, "slotOf" | "replace" | "reconcile"> {
  return {
    slotOf: ({ label }) => label,
    replace: ({ label }, incoming) => ({ ...incoming, label }),
    reconcile(kept, other, base) {
      const label = kept.label || other.label;
      const wasChosen = other.label && (base || other.label !== DEFAULT_PHONE_LABEL);
      const agree = !wasChosen || isSameText(label, other.label);
      return {
        item: { ...kept, label },
        displaced: agree ? undefined : `${other.label}: ${show(other)}`,
      };
    },
  };
}

export const CITY_FIELD: SingleField<string> = {
  ...textField("city", "City"),
  change: (replacement) => ({ field: "city", ...replacement }),
  search: {
    kind: "text",
    collect: ({ city }, values) => city && values.push(city),
    describe: (city) => `Lives in ${city}`,
  },
};

// One value, since one side's day with the other's month would be a date that nobody gave.
export const BIRTHDAY_FIELD: SingleField<Birthday> = {
  label: "Birthday",
  read: birthdayOf,
  write: birthdayFields,
  show: dateForNotes,
  reconcile: (kept, other) =>
    birthdaysAgree(kept, other) ? { ...kept, year: kept.year ?? other.year } : undefined,
  change: (replacement) => ({ field: "birthday", ...replacement }),
};

export const PHONES_FIELD: ListField<PhoneEntry> = {
  ...labelled<PhoneEntry>(({ number }) => number),
  read: ({ phones }) => phones,
  write: (phones) => ({ phones }),
  keyOf: ({ number }) => phoneKey(number),
  // The same text, read on a phone in another region, is not a new number.
  aliasOf: ({ original }) => original && phoneKey(original),
  change: (replacement) => ({ field: "phone", ...replacement }),
  search: {
    kind: "phone",
    collect: ({ phones }, values) =>
      phones.forEach(({ number, original }) =>
        original ? values.push(number, original) : values.push(number),
      ),
    describe: formatPhone,
  },
};

export const EMAILS_FIELD: ListField<EmailEntry> = {
  ...labelled<EmailEntry>(({ address }) => address),
  read: ({ emails }) => emails,
  write: (emails) => ({ emails }),
  keyOf: ({ address }) => emailKey(address),
  change: (replacement) => ({ field: "email", ...replacement }),
  search: {
    kind: "text",
    collect: ({ emails }, values) => emails.forEach(({ address }) => values.push(address)),
    describe: String,
  },
};

export const HANDLES_FIELD: ListField<Handle> = {
  read: ({ handles }) => handles,
  write: (handles) => ({ handles }),
  keyOf: handleKey,
  slotOf: ({ platform }) => platform,
  change: (replacement) => ({ field: "handle", ...replacement }),
  search: {
    kind: "text",
    collect: ({ handles }, values) =>
      handles.forEach(({ username }) => values.push(`@${username}`)),
    describe: (value, { handles }) =>
      handles
        .filter(({ username }) => value === `@${username}`)
        .map((handle) => `${SOCIAL_PLATFORMS[handle.platform].name}: ${formatHandle(handle)}`)
        .join(" · "),
  },
};

const NAME = singleField(NAME_FIELD);
const BIRTHDAY = singleField(BIRTHDAY_FIELD);

const HOW_MET = singleField<Pick<PersonFields, "howMet" | "howMetSuggested">>({
  label: "Also met",
  read: ({ howMet, howMetSuggested }) => (howMet ? { howMet, howMetSuggested } : undefined),
  write: (line) => ({ howMet: line?.howMet ?? "", howMetSuggested: line?.howMetSuggested }),
  show: ({ howMet }) => howMet,
  reconcile(kept, other) {
    // A suggested line says only the date, which has a field of its own.
    if (other.howMetSuggested) return kept;
    if (kept.howMetSuggested) return other;
    return isSameText(kept.howMet, other.howMet) ? kept : undefined;
  },
  search: {
    kind: "text",
    collect: ({ howMet }, values) => howMet && values.push(howMet),
    describe: String,
  },
});

/**
 * How each of a person's fields is compared, merged, shown in notes and searched. Edit, Combine,
 * import, a card and sync all go by it. Keys that make up one value share a rule. The name has no
 * `search` rule, since every search looks at it first.
 */
const PERSON_FIELDS: Record<keyof PersonFields, FieldRule> = {
  firstName: NAME,
  lastName: NAME,
  howMet: HOW_MET,
  howMetSuggested: HOW_MET,
  metDate: singleField({
    ...textField("metDate", "Met on"),
    show: (date) => dateForNotes(fromIsoDate(date)),
    search: {
      kind: "metDate",
      collect: ({ metDate }, values) => metDate && values.push(metDate),
      describe: describeMeeting,
    },
  }),
  metPlace: singleField({
    ...textField("metPlace", "Met at"),
    search: {
      kind: "text",
      collect: ({ metPlace }, values) => metPlace && values.push(metPlace),
      describe: describeMeeting,
    },
  }),
  phones: listField(PHONES_FIELD),
  emails: listField(EMAILS_FIELD),
  city: singleField(CITY_FIELD),
  birthdayDay: BIRTHDAY,
  birthdayMonth: BIRTHDAY,
  birthdayYear: BIRTHDAY,
  handles: listField(HANDLES_FIELD),
  tags: listField<string>({
    read: ({ tags }) => tags,
    write: (tags) => ({ tags }),
    keyOf: (tag) => `Tag: ${tagKey(tag)}`,
    search: {
      kind: "text",
      collect: ({ tags }, values) => values.push(...tags),
      describe: (tag) => `Tag: ${tag}`,
    },
  }),
  notes: NOTES,
  remindersOn: laterWins("remindersOn"),

  source: laterWins("source"),
  importedContactId: bookkeepingList({
    read: importIdsOf,
    write: (ids) => ({ importedContactId: withImportIds(blankPerson("import"), ids) || undefined }),
    keyOf: String,
  }),
  lastContacts: bookkeepingList({
    read: ({ lastContacts = [] }) => lastContacts,
    write: (contacts) => ({ lastContacts: lastContactsField(contacts) }),
    keyOf: ({ id }) => id,
  }),
  linkedCardOwnerId: CARD_LINK,
  cardToken: CARD_LINK,
  otherCardTokens: CARD_LINK,
  lastCard: CARD_LINK,
  lastCardAt: CARD_LINK,
  heldFirst: CARD_LINK,
  resemblesId: laterWins("resemblesId"),
  distinctFromIds: bookkeepingList({
    read: ({ distinctFromIds = [] }) => distinctFromIds,
    write: (ids) => ({ distinctFromIds: unlessEmpty(ids.slice(-LIMITS.listItems)) }),
    keyOf: String,
  }),
  unknownParts: bookkeepingList({
    read: ({ unknownParts = [] }) => unknownParts,
    write: (parts) => ({ unknownParts: unlessEmpty(parts) }),
    keyOf: ({ place, key }) => `${place}\n${key}`,
  }),
};

export const FIELD_RULES: readonly FieldRule[] = [...new Set(Object.values(PERSON_FIELDS))];
