import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import {
  handleField,
  SHARE_FIELDS,
  type CardField,
  type CardValues,
  type HandleField,
  type SharedCard,
  type ShareField,
} from "@/protocol/card";
import type { HandlePlatform } from "@/protocol/handle";
import { sharedValues } from "@/protocol/sharing";

import { formatBirthday } from "../birthdays/birthdays";
import { formatHandle } from "../handles/handles";
import type { DetailChange, Replacement } from "../people/details";
import { formatPhone } from "../phones/phones";

const PLAIN_FIELDS = {
  displayName: { name: "Name", icon: "person-outline" },
  phone: { name: "Phone", icon: "call-outline" },
  email: { name: "Email", icon: "mail-outline" },
  city: { name: "City", icon: "location-outline" },
  birthday: { name: "Birthday", icon: "gift-outline" },
} as const;

const OTHER_HANDLE = { ...SOCIAL_PLATFORMS.other, name: "Link" } as const;

type FieldLabel =
  | (typeof PLAIN_FIELDS)[keyof typeof PLAIN_FIELDS]
  | (typeof SOCIAL_PLATFORMS)[HandlePlatform]
  | typeof OTHER_HANDLE;

export function isHandleField(field: CardField): field is HandleField {
  return !(field in PLAIN_FIELDS);
}

export function platformOfField(field: HandleField): HandlePlatform {
  return field.replace("handle:", "") as HandlePlatform;
}

/** A field's name and icon. */
export function labelOf(field: CardField): FieldLabel {
  if (field === "handle:other") return OTHER_HANDLE;
  return isHandleField(field) ? SOCIAL_PLATFORMS[platformOfField(field)] : PLAIN_FIELDS[field];
}

export function valueText(
  values: CardValues,
  field: CardField,
  languageTag: string,
): string | undefined {
  if (field === "birthday") return values.birthday && formatBirthday(values.birthday, languageTag);
  if (field === "phone") return values.phone && formatPhone(values.phone);
  if (!isHandleField(field)) return values[field];
  const handle = values[field];
  return handle && formatHandle({ ...handle, platform: platformOfField(field) });
}

/** The fields that a card hands over beside the name. */
export function fieldsOf(card: SharedCard): ShareField[] {
  const values = sharedValues(card);
  return SHARE_FIELDS.filter((field) => values[field]);
}

/** Such as "name, phone and Instagram". */
export function fieldsInWords(fields: readonly CardField[]): string {
  const words = fields.map((field) => {
    const isBrand = isHandleField(field) && field !== "handle:other";
    return isBrand ? labelOf(field).name : labelOf(field).name.toLowerCase();
  });
  return [words.slice(0, -1).join(", "), words.at(-1)].filter(Boolean).join(" and ");
}

export function capitalized(words: string): string {
  return words.replace(/^./, (initial) => initial.toUpperCase());
}

export function stillSharedMessage(fields: readonly ShareField[]): string {
  const subject = capitalized(fieldsInWords(fields));
  return `${subject} ${fields.length > 1 ? "are" : "is"} still shared until you're online`;
}

interface ChangeInWords {
  field: CardField;
  from: string | undefined;
  to: string;
}

export function describeChange(change: DetailChange, languageTag: string): ChangeInWords {
  const inWords = <T>(
    field: CardField,
    { from, to }: Replacement<T>,
    write: (value: T) => string,
  ): ChangeInWords => ({
    field,
    from: from === undefined ? undefined : write(from),
    to: write(to),
  });
  switch (change.field) {
    case "name":
      return inWords("displayName", change, String);
    case "city":
      return inWords("city", change, String);
    case "phone":
      return inWords("phone", change, ({ number }) => formatPhone(number));
    case "email":
      return inWords("email", change, ({ address }) => address);
    case "birthday":
      return inWords("birthday", change, (birthday) => formatBirthday(birthday, languageTag));
    case "handle":
      return inWords(handleField(change.to.platform), change, formatHandle);
  }
}
