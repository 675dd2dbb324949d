import { HANDLE_PLATFORMS, handleSchema, webLinkSchema, type Handle } from "@/protocol/handle";
import type { Contact } from "@/types/addressBook";
import { certainDate, readWrittenDate } from "@/utils/dates/writtenDate";
import { otherHandleFromLink, profileLink } from "@/utils/handles/handles";

import { addDate, addItem, addNote, addTags, setText, type TextField } from "./draft";
import { groupLabel, labelOfTypes } from "./labels";
import { MEETING_PROPERTIES, removeMeetingFromNote } from "./meeting";
import { partsOf, textOf, type Property } from "./property";

/** What one vCard says. A group's card has its name in `contact`, and its members' ids. */
export interface Vcard {
  contact: Contact;
  uid?: string;
  isGroup?: boolean;
  members: string[];
}

type Reader = (card: Vcard, property: Property, label: string | undefined) => void;

// Vendors put their own prefixes before the same names: X-MS-SPOUSE, X-EVOLUTION-SPOUSE, X-SPOUSE.
const VENDOR_PREFIX = /^X-(?:MS-|EVOLUTION-|ADDRESSBOOKSERVER-)?/;
// Google and Android put everyone in the first of their own groups.
const EVERYONE_GROUP = /^(?:myContacts|My Contacts)$/;
const BUILT_IN_GROUP = /^(?:myContacts|My Contacts|starred|Starred in Android)$/;
const SERVICES = "AIM GTalk Google-Talk ICQ Jabber MSN QQ Skype Twitter Yahoo".split(" ");
const RELATIONS = ["Spouse", "Manager", "Assistant"];
const ANDROID_EVENTS = [undefined, "Anniversary", "Date", "Birthday"];

function uidOf(property: Property): string {
  return textOf(property).toLowerCase().replace("urn:uuid:", "");
}

function addWrittenDate(contact: Contact, label: string, text: string): void {
  addDate(contact, label, certainDate(readWrittenDate(text)), text);
}

function textReader(field: TextField, label: string): Reader {
  return ({ contact }, property) => setText(contact, field, label, textOf(property));
}

function relationReader(relation?: string): Reader {
  return ({ contact }, property, label) =>
    addItem(contact, "relations", { label: relation ?? label, name: textOf(property) });
}

function serviceReader(service: string): Reader {
  return ({ contact }, property) =>
    addItem(contact, "imAddresses", { service, username: textOf(property) });
}

/** The handle that Evermet would write as exactly this profile line. */
function exportedHandle({ types, parameters }: Property, text: string): Handle | undefined {
  const platform = HANDLE_PLATFORMS.find((known) => known === types[0]);
  if (!platform) return undefined;
  const isLink = platform === "other" && webLinkSchema.safeParse(text).success;
  const linked = isLink ? otherHandleFromLink(text) : undefined;
  const username = parameters["X-USER"] ?? linked?.username ?? text;
  const { data: handle } = handleSchema.safeParse({ ...linked, platform, username });
  return handle && (profileLink(handle) ?? username) === text ? handle : undefined;
}

const READERS: Record<string, Reader> = {
  N: ({ contact }, property) => {
    const [familyName, givenName, middleName, prefix, suffix] = partsOf({
      ...property,
      // Several middle names or titles have bare commas between them.
      value: property.value.replace(/(?<!\\),(?=\S)/g, " "),
    });
    if (contact.givenName || contact.familyName) return;
    Object.assign(contact, { familyName, givenName, middleName, prefix, suffix });
  },
  FN: textReader("fullName", "Name"),
  NICKNAME: textReader("nickname", "Nickname"),
  MAIDENNAME: textReader("maidenName", "Maiden name"),
  "PHONETIC-FIRST-NAME": textReader("phoneticGivenName", "Pronounced"),
  "PHONETIC-MIDDLE-NAME": textReader("phoneticMiddleName", "Pronounced"),
  "PHONETIC-LAST-NAME": textReader("phoneticFamilyName", "Pronounced"),
  TITLE: textReader("jobTitle", "Job title"),
  ROLE: ({ contact }, property) => addNote(contact, textOf(property), "Role"),
  ORG: ({ contact }, property) => {
    const [company = "", ...units] = partsOf(property);
    setText(contact, "company", "Company", company);
    setText(contact, "department", "Department", units.filter(Boolean).join(", "));
  },
  TEL: ({ contact }, property, label) => {
    const text = textOf(property);
    const number = /^tel:(.*)/is.exec(text)?.[1]?.replace(/;ext=/i, " ext. ") ?? text;
    if (number) addItem(contact, "phones", { label, number });
  },
  EMAIL: ({ contact }, property, label) => {
    const address = textOf(property);
    if (address) addItem(contact, "emails", { label, address });
  },
  ADR: ({ contact }, property, label) => {
    const [box, flat, road, city, region, postcode, country] = partsOf(property);
    const street = [box, flat, road].filter(Boolean).join("\n");
    addItem(contact, "addresses", { label, street, city, region, postcode, country });
  },
  BDAY: ({ contact }, property) => {
    const standInYear = property.parameters["X-APPLE-OMIT-YEAR"];
    const text = textOf(property);
    addWrittenDate(contact, "Birthday", standInYear ? text.replace(`${standInYear}-`, "--") : text);
  },
  ANNIVERSARY: ({ contact }, property) => addWrittenDate(contact, "Anniversary", textOf(property)),
  ABDATE: ({ contact }, property, label = "Date") =>
    addWrittenDate(contact, label, textOf(property)),
  URL: ({ contact }, property, label) => {
    const url = textOf(property);
    if (url) addItem(contact, "urlAddresses", { label, url });
  },
  SOCIALPROFILE: ({ contact }, property, label) => {
    const { parameters } = property;
    const text = textOf(property);
    const handle = exportedHandle(property, text);
    if (handle) return addItem(contact, "handles", handle);
    const url = /[:/]/.test(text) ? text : undefined;
    const username = parameters["X-USER"] ?? (url ? undefined : text);
    const service = parameters["SERVICE-TYPE"] ?? label;
    if (url || username) addItem(contact, "socialProfiles", { service, username, url });
  },
  IMPP: ({ contact }, property) => {
    const [, scheme, username] = /^(?:([\w-]+):)?(.*)/s.exec(textOf(property)) ?? [];
    const service = property.parameters["X-SERVICE-TYPE"] ?? scheme;
    addItem(contact, "imAddresses", { service, username });
  },
  IMADDRESS: serviceReader("Chat"),
  RELATED: relationReader(),
  ABRELATEDNAMES: relationReader(),
  "ANDROID-CUSTOM": ({ contact }, property) => {
    const [kind = "", text = "", type, label] = partsOf(property);
    if (kind.endsWith("/nickname")) setText(contact, "nickname", "Nickname", text);
    if (kind.endsWith("/relation")) addItem(contact, "relations", { label, name: text });
    if (kind.endsWith("/contact_event")) {
      addWrittenDate(contact, ANDROID_EVENTS[Number(type)] ?? (label || "Date"), text);
    }
  },
  CATEGORIES: ({ contact }, property) => {
    const names = partsOf(property, ",");
    const hasBuiltIn = names.some((name) => EVERYONE_GROUP.test(name));
    for (const name of names) if (!hasBuiltIn || !BUILT_IN_GROUP.test(name)) addTags(contact, name);
  },
  NOTE: ({ contact }, property) => addNote(contact, textOf(property)),
  ABSHOWAS: ({ contact }, property) => {
    contact.isCompany = /^company$/i.test(textOf(property));
  },
  KIND: (card, property) => {
    card.isGroup = /^group$/i.test(textOf(property));
    card.contact.isCompany = /^org$/i.test(textOf(property));
  },
  UID: (card, property) => {
    card.uid = uidOf(property);
  },
  MEMBER: ({ members }, property) => members.push(uidOf(property)),
};
for (const service of SERVICES) READERS[service.toUpperCase()] = serviceReader(service);
for (const relation of RELATIONS) READERS[relation.toUpperCase()] = relationReader(relation);
for (const [field, name] of MEETING_PROPERTIES) {
  READERS[name.replace(VENDOR_PREFIX, "")] = textReader(field, "Met");
}

/** A handle is written twice, as a profile for iPhones and as a link for Android. */
function removeLinksToHandles(contact: Contact): void {
  if (!contact.handles) return;
  const links = new Set<unknown>(contact.handles.map(profileLink));
  contact.urlAddresses &&= contact.urlAddresses.filter(({ url }) => !links.has(url));
}

function readProperties(properties: readonly Property[], id: string): Vcard {
  const groupLabels = new Map<string | undefined, string>();
  for (const property of properties) {
    const { group, name } = property;
    if (group && name === "X-ABLABEL") groupLabels.set(group, groupLabel(textOf(property)));
  }
  const card: Vcard = { contact: { id }, members: [] };
  for (const property of properties) {
    const { group, name, types } = property;
    const read = READERS[name.replace(VENDOR_PREFIX, "")];
    read?.(card, property, groupLabels.get(group) || labelOfTypes(types));
  }
  removeLinksToHandles(card.contact);
  removeMeetingFromNote(card.contact);
  return card;
}

/** Programs' own records are passed over. A card in an unknown character set gives nothing. */
export function readCard(properties: readonly Property[], id: string): Vcard | undefined {
  try {
    return readProperties(properties, id);
  } catch {
    return undefined;
  }
}
