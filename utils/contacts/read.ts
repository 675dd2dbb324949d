import { LIMITS } from "@/protocol/limits";
import type { EmailEntry, PhoneEntry } from "@/protocol/person";
import { cleanText, phoneNumberSchema } from "@/protocol/text";
import type { Contact } from "@/types/addressBook";
import { readEmail } from "@/utils/forms/contactText";
import { fullName } from "@/utils/people/fields";
import type { Details } from "@/utils/people/merge";
import { couldBePhone } from "@/utils/phones/phones";

import { readBirthday } from "./dates";
import { Leftovers, type Remark } from "./leftovers";
import { readHandles } from "./links";
import { nameOf, type ContactName } from "./names";
import { joinParts, oneLine, readableLabel, type RawText } from "./text";

export type PhoneReader = (text: string) => Omit<PhoneEntry, "label">;

/** A contact in the book's terms. Each value fits its field. */
export interface ReadContact {
  name: ContactName;
  details: Details;
  /** Text that has no field, a labelled line each. */
  lines: string[];
  /** The contact's own note. */
  note: string;
  remarks: Remark[];
}

// Twice what a person holds, since linked accounts repeat each other.
const MOST_LIST_ITEMS = 2 * LIMITS.listItems;

/** The address in an email field, if it holds one. */
export function addressIn(text: RawText): string | undefined {
  try {
    return readEmail(oneLine(text));
  } catch {
    return undefined;
  }
}

function readLabel(label: RawText, leftovers: Leftovers): string {
  return leftovers.fit("Label", readableLabel(label), "label");
}

function readPhones(contact: Contact, readPhone: PhoneReader, leftovers: Leftovers): PhoneEntry[] {
  const phones: PhoneEntry[] = [];
  for (const { label, number } of contact.phones ?? []) {
    const text = oneLine(number);
    if (couldBePhone(text) && phoneNumberSchema.safeParse(text).success) {
      phones.push({ label: readLabel(label, leftovers), ...readPhone(text) });
    } else leftovers.keep("badPhone", "Phone", text);
  }
  return phones;
}

function readEmails(contact: Contact, leftovers: Leftovers): EmailEntry[] {
  const emails: EmailEntry[] = [];
  for (const { label, address: text } of contact.emails ?? []) {
    const address = addressIn(text);
    if (address) emails.push({ label: readLabel(label, leftovers), address });
    else leftovers.keep("badEmail", "Email", text);
  }
  return emails;
}

/** The home city, or else the first. An address that says more than that is kept whole. */
function readCity({ addresses }: Contact, leftovers: Leftovers): string | undefined {
  const withCity = (addresses ?? []).filter(({ city }) => oneLine(city));
  const home = oneLine((withCity.find(({ label }) => label === "home") ?? withCity[0])?.city);
  for (const { label, street, city, region, postcode, country } of addresses ?? []) {
    const text = joinParts([...(street ?? "").split("\n"), city, region, postcode, country], ", ");
    const kind = readableLabel(label);
    if (text !== home) leftovers.keep("address", kind ? `${kind} address` : "Address", text);
  }
  return leftovers.fit("City", home, "place") || undefined;
}

function keepDescriptions(contact: Contact, name: ContactName, leftovers: Leftovers): void {
  const keep = (remark: Remark, label: string, text: RawText): void => {
    const isTheName = text && [name.firstName, fullName(name)].includes(oneLine(text));
    if (!isTheName) leftovers.keep(remark, label, text);
  };
  keep("work", "Company", contact.company);
  keep("work", "Department", contact.department);
  keep("work", "Job title", contact.jobTitle);
  keep("names", "Title", contact.prefix);
  keep("names", "Nickname", contact.nickname);
  keep("names", "Maiden name", contact.maidenName);
  for (const { label, name: other } of contact.extraNames ?? []) {
    keep("names", readableLabel(label) || "Nickname", other);
  }
  const { phoneticGivenName: given, phoneticMiddleName: middle, phoneticFamilyName } = contact;
  keep("names", "Pronounced", joinParts([given, middle, phoneticFamilyName], " "));
  for (const { label, name: relative } of contact.relations ?? []) {
    leftovers.keep("relations", readableLabel(label) || "Related to", relative);
  }
}

function capped<T>(items: T[], leftovers: Leftovers): T[] {
  if (items.length <= MOST_LIST_ITEMS) return items;
  leftovers.remarks.add("noRoom");
  return items.slice(0, MOST_LIST_ITEMS);
}

export function readContact(
  contact: Contact,
  readPhone: PhoneReader,
  thisYear: number,
  dates: Contact["dates"] = contact.dates,
): ReadContact {
  const leftovers = new Leftovers();
  const whole = nameOf(contact);
  keepDescriptions(contact, whole, leftovers);
  const details = {
    phones: capped(readPhones(contact, readPhone, leftovers), leftovers),
    emails: capped(readEmails(contact, leftovers), leftovers),
    city: readCity(contact, leftovers),
    birthday: readBirthday({ birthday: contact.birthday, dates }, thisYear, leftovers),
    handles: capped(readHandles(contact, leftovers), leftovers),
  };
  const name = {
    firstName: leftovers.fit("First name", whole.firstName, "name"),
    lastName: leftovers.fit("Last name", whole.lastName, "name"),
    isMakeshift: whole.isMakeshift,
  };
  const note = cleanText(contact.note ?? "").replace(/\r\n?/g, "\n");
  return { name, details, note, lines: [...leftovers.lines], remarks: [...leftovers.remarks] };
}
