import { LIMITS, TEXT_LIMITS } from "@/protocol/limits";
import type { EmailEntry, PhoneEntry } from "@/protocol/person";
import type { Contact } from "@/types/addressBook";
import type { CalendarDate } from "@/utils/dates/dates";
import { readEmail } from "@/utils/forms/contactText";
import { signatureOf, type ContactIdentity } from "@/utils/identity/recognise";
import type { Details } from "@/utils/people/details";
import { fullName, splitName } from "@/utils/people/fields";
import { couldBePhone, parsePhone } from "@/utils/phones/phones";

import { readBirthday } from "./dates";
import { Leftovers, type Remark } from "./leftovers";
import { readHandles } from "./links";
import { nameOf, type ContactName } from "./names";
import { composed, cutTo, joinParts, oneLine, readableLabel, type RawText } from "./text";

/** What a contact is read by: the phone's region, and the day. */
export interface ReadingContext {
  region: string | undefined;
  today: CalendarDate;
}

/** A contact in the book's terms. Each value fits its field. */
export interface ReadContact extends ContactIdentity {
  /** What a new entry is called. `details` has no name where this one is makeshift. */
  name: ContactName;
  remarks: Remark[];
  futureYear?: number;
}

// Twice what a person holds, since linked accounts repeat each other.
const MOST_LIST_ITEMS = 2 * LIMITS.listItems;
const BETWEEN_ADDRESSES = / (?:or|and|&|\/) |[ ,;]/;

function addressesOf(texts: string[]): string[] | undefined {
  try {
    return texts.map(readEmail);
  } catch {
    return undefined;
  }
}

/** The addresses in an email field, unless it holds anything else. */
function addressesIn(field: RawText): string[] {
  const text = oneLine(field);
  return addressesOf([text]) ?? addressesOf(text.split(BETWEEN_ADDRESSES).filter(Boolean)) ?? [];
}

function readLabel(label: RawText, leftovers: Leftovers): string {
  return leftovers.fit("Label", readableLabel(label), "label");
}

function readPhones(
  contact: Contact,
  region: string | undefined,
  leftovers: Leftovers,
): PhoneEntry[] {
  const phones: PhoneEntry[] = [];
  for (const { label, number } of contact.phones ?? []) {
    const text = oneLine(number);
    if (couldBePhone(text) && text.length <= TEXT_LIMITS.phone) {
      phones.push({ label: readLabel(label, leftovers), ...parsePhone(text, region) });
    } else leftovers.keep("badPhone", "Phone", text);
  }
  return phones;
}

function readEmails(contact: Contact, leftovers: Leftovers): EmailEntry[] {
  const emails: EmailEntry[] = [];
  for (const { label, address: text } of contact.emails ?? []) {
    const addresses = addressesIn(text);
    for (const address of addresses) emails.push({ label: readLabel(label, leftovers), address });
    if (addresses.length === 0) leftovers.keep("badEmail", "Email", text);
  }
  return emails;
}

/** The home city, or else the first. An address that says more than that is kept whole. */
function readCity({ addresses }: Contact, leftovers: Leftovers): string | undefined {
  if (!addresses) return undefined;
  const withCity = addresses.filter(({ city }) => oneLine(city));
  const home = oneLine((withCity.find(({ label }) => label === "home") ?? withCity[0])?.city);
  for (const { label, street, city, region, postcode, country } of addresses) {
    const text = joinParts([...(street ?? "").split("\n"), city, region, postcode, country], ", ");
    const kind = readableLabel(label);
    if (text !== home) leftovers.keep("address", kind ? `${kind} address` : "Address", text);
  }
  return leftovers.fit("City", home, "place") || undefined;
}

/** The texts of a contact that go to notes, each with its remark and its label there. */
const DESCRIPTIONS = [
  { field: "company", remark: "work", label: "Company" },
  { field: "department", remark: "work", label: "Department" },
  { field: "jobTitle", remark: "work", label: "Job title" },
  { field: "prefix", remark: "names", label: "Title" },
  { field: "nickname", remark: "names", label: "Nickname" },
  { field: "maidenName", remark: "names", label: "Maiden name" },
] as const;

function unlessTheName(text: RawText, name: ContactName): RawText {
  return text && [name.firstName, fullName(name)].includes(oneLine(text)) ? undefined : text;
}

function keepDescriptions(contact: Contact, name: ContactName, leftovers: Leftovers): void {
  for (const { field, remark, label } of DESCRIPTIONS) {
    if (contact[field]) leftovers.keep(remark, label, unlessTheName(contact[field], name));
  }
  for (const { label, name: other } of contact.extraNames ?? []) {
    leftovers.keep("names", readableLabel(label) || "Nickname", unlessTheName(other, name));
  }
  const { phoneticGivenName: given, phoneticMiddleName: middle, phoneticFamilyName } = contact;
  const pronounced = joinParts([given, middle, phoneticFamilyName], " ");
  leftovers.keep("names", "Pronounced", unlessTheName(pronounced, name));
  for (const { label, name: relative } of contact.relations ?? []) {
    leftovers.keep("relations", readableLabel(label) || "Related to", relative);
  }
}

function capped<T>(items: T[], leftovers: Leftovers): T[] {
  if (items.length <= MOST_LIST_ITEMS) return items;
  leftovers.remarks.add("noRoom");
  return items.slice(0, MOST_LIST_ITEMS);
}

function readTags({ tags }: Contact, leftovers: Leftovers): string[] {
  const fitted = (tags ?? []).map((tag) => leftovers.fit("Tag", oneLine(tag), "tag"));
  return capped(fitted.filter(Boolean), leftovers);
}

/** Text that has no field becomes labelled lines of notes, above the contact's own note. */
export function readContact(contact: Contact, { region, today }: ReadingContext): ReadContact {
  const leftovers = new Leftovers();
  const whole = nameOf(contact);
  keepDescriptions(contact, whole, leftovers);
  const name = {
    firstName: leftovers.fit("First name", whole.firstName, "name"),
    lastName: leftovers.fit("Last name", whole.lastName, "name"),
    isMakeshift: whole.isMakeshift,
  };
  const note = composed(contact.note ?? "").replace(/\r\n?/g, "\n");
  const details: Details = {
    name: name.isMakeshift ? undefined : fullName(name),
    nameParts: name,
    phones: capped(readPhones(contact, region, leftovers), leftovers),
    emails: capped(readEmails(contact, leftovers), leftovers),
    city: readCity(contact, leftovers),
    handles: capped(readHandles(contact, leftovers), leftovers),
    tags: readTags(contact, leftovers),
    howMet: leftovers.fit("How you met", oneLine(contact.howMet), "howMet"),
    metDate: contact.metDate || undefined,
    metPlace: leftovers.fit("Met at", oneLine(contact.metPlace), "place") || undefined,
    notes: leftovers.above(note),
  };
  // Signed before the dates are read, since Android lists its contacts without them.
  const signature = signatureOf(details);
  if (contact.birthday || contact.dates) {
    details.birthday = readBirthday(contact, today, leftovers);
    details.notes = leftovers.above(note);
  }
  const { remarks, futureYear } = leftovers;
  return { name, details, signature, remarks: [...remarks], futureYear };
}

/** A contact that had no name, under the one that the user typed. Its signature stays. */
export function withTypedName(read: ReadContact, typed: string): ReadContact {
  const name = splitName(cutTo(oneLine(typed), TEXT_LIMITS.name));
  const details = { ...read.details, name: fullName(name), nameParts: name };
  return details.name ? { ...read, name, details } : read;
}
