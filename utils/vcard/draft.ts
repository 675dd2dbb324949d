import type { Contact, ContactDate } from "@/types/addressBook";

type ListField = {
  [Field in keyof Contact]-?: NonNullable<Contact[Field]> extends unknown[] ? Field : never;
}[keyof Contact];

export type TextField = {
  [Field in keyof Contact]-?: NonNullable<Contact[Field]> extends string ? Field : never;
}[keyof Contact];

// Outlook writes "0/0/00" for no date.
const NO_DATE = /^[0\s./-]*$/;

/** Adds to one of the lists of a contact that is being read from a file or a code. */
export function addItem<Field extends ListField>(
  contact: Contact,
  field: Field,
  item: NonNullable<Contact[Field]>[number],
): void {
  const lists: Partial<Record<ListField, unknown[] | null>> = contact;
  const list: unknown[] = (lists[field] ??= []);
  list.push(item);
}

/** No tag holds a comma or a semicolon, so Thunderbird's escaped commas also part them. */
export function addTags(contact: Contact, text: string): void {
  for (const tag of text.split(/[,;\n]/)) if (tag.trim()) addItem(contact, "tags", tag.trim());
}

export function addNote(contact: Contact, text: string, label?: string): void {
  if (!text) return;
  const line = label ? `${label}: ${text}` : text;
  contact.note = contact.note ? `${contact.note}\n${line}` : line;
}

/** A contact has one of each of these, so a second goes to the note. */
export function setText(contact: Contact, field: TextField, label: string, text: string): void {
  if (!text) return;
  contact[field] ??= text;
  if (contact[field] !== text) addNote(contact, text, label);
}

/** Text that could not be read as a date is kept in the note. */
export function addDate(
  contact: Contact,
  label: string,
  date: ContactDate | undefined,
  text: string,
): void {
  if (!date) addNote(contact, NO_DATE.test(text) ? "" : text, label);
  else if (label === "Birthday" && !contact.birthday) contact.birthday = date;
  else addItem(contact, "dates", { label, date });
}

function nameText({ fullName, givenName, middleName, familyName, nickname }: Contact): string {
  return [fullName, givenName, middleName, familyName, nickname].join("");
}

export function hasName(contact: Contact): boolean {
  return Boolean(nameText(contact) || contact.company);
}

/** Whether it has a name or a way to reach someone, and no letter of the name failed to decode. */
export function isUsable(contact: Contact): boolean {
  if (nameText(contact).includes("\ufffd")) return false;
  const { phones, emails, handles, socialProfiles, urlAddresses } = contact;
  return hasName(contact) || Boolean(phones ?? emails ?? handles ?? socialProfiles ?? urlAddresses);
}
