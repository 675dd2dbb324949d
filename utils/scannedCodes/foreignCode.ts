import type { Handle } from "@/protocol/handle";
import { emailSchema, phoneNumberSchema } from "@/protocol/text";
import type { Contact } from "@/types/addressBook";
import { handleFromLink, otherHandleFromLink } from "@/utils/handles/handles";
import { isSiteName, linkIn, readLink, type WebLink } from "@/utils/handles/webLink";
import { splitLines } from "@/utils/lines";
import { withoutInvisibles } from "@/utils/text/invisible";
import { readCard } from "@/utils/vcard/card";
import { addItem, hasName, isUsable } from "@/utils/vcard/draft";
import type { Property } from "@/utils/vcard/property";
import { beginsVcard, VcardReader } from "@/utils/vcard/reader";

import { MECARD_PREFIX, mecardProperties } from "./mecard";

/** "profile" is on a platform that we know, and "link" is any other web page. */
export type ForeignCodeKind = "contact" | "profile" | "link" | "phone" | "email";

/** A code that is not Evermet's, and holds a way to reach someone. */
export interface ForeignCode {
  kind: ForeignCodeKind;
  contact: Contact;
  hasName: boolean;
}

type Found = [kind: ForeignCodeKind, details: Omit<Contact, "id">];

const CONTACT_ID = "1";
/** The most text that a QR code holds. Only a pasted vCard, with its photo, may be longer. */
const LONGEST_CODE = 4296;
// Tags and the meeting are the user's to write, not the other person's.
const PRIVATE_PROPERTY = /EVERMET-|CATEGORIES$/;
const OWN_LINK = /evermet:\/\/|\/c\/?#/i;
// Such a code may mention a web link, as a Wi-Fi name or a calendar event can, without being one.
const OTHER_SCHEME = /^(?!https?:)[a-z][a-z\d+-]*:\S/i;
// Stars and hashes would make a call of it run a carrier's command.
const DIALLED_NUMBER = /^\+?[ ().-]*\d[\d ().,-]*(?: ext\. \d+)?$/;
const WHATSAPP_HOST = /^(?:www\.)?wa\.me$|^(?:api|web|www)\.whatsapp\.com$/;
const WHATSAPP_NUMBER = /(?:^\/|[?&]phone=)(?:\+|%2B)?(\d{7,15})(?:$|[/&])/i;

function percentDecoded(text: string): string {
  try {
    return decodeURIComponent(text).trim();
  } catch {
    return "";
  }
}

function handleOfLink(url: string): Handle | undefined {
  return handleFromLink(url) ?? otherHandleFromLink(url);
}

function firstVcard(lines: string[]): Property[] {
  let first: Property[] | undefined;
  const reader = new VcardReader((properties) => (first ??= properties));
  for (const line of lines) reader.addLine(line);
  const [unended] = reader.finish();
  return first ?? unended ?? [];
}

function readContactCode(properties: Property[]): Found | undefined {
  const theirs = properties.filter(({ name }) => !PRIVATE_PROPERTY.test(name));
  const card = readCard(theirs, CONTACT_ID);
  if (!card || card.isGroup || !isUsable(card.contact)) return undefined;
  // A link that someone hands out is meant to be opened, so it becomes a handle and not a note.
  const { urlAddresses, ...contact } = card.contact;
  for (const link of urlAddresses ?? []) {
    const handle = handleOfLink(link.url ?? "");
    if (handle) addItem(contact, "handles", handle);
    else addItem(contact, "urlAddresses", link);
  }
  return ["contact", contact];
}

function readPhoneCode(target: string): Found | undefined {
  const [number = ""] = percentDecoded(target).replace(/;ext=/i, " ext. ").split(/[;:]/, 1);
  if (!phoneNumberSchema.safeParse(number).success || !DIALLED_NUMBER.test(number))
    return undefined;
  return ["phone", { phones: [{ number }] }];
}

function readEmailCode(target: string): Found | undefined {
  const { data: address } = emailSchema.safeParse(percentDecoded(target).split(",", 1)[0]);
  return address ? ["email", { emails: [{ address }] }] : undefined;
}

function readWhatsAppCode({ path, query }: Pick<WebLink, "path" | "query">): Found | undefined {
  const digits = (WHATSAPP_NUMBER.exec(path) ?? WHATSAPP_NUMBER.exec(query))?.[1];
  return digits ? ["phone", { phones: [{ label: "mobile", number: `+${digits}` }] }] : undefined;
}

function readLinkCode(text: string): Found | undefined {
  if (OWN_LINK.test(text) || OTHER_SCHEME.test(text)) return undefined;
  const link = readLink(isSiteName(text) ? text : (linkIn(text) ?? ""));
  if (!link) return undefined;
  const chat = WHATSAPP_HOST.test(link.host) && readWhatsAppCode(link);
  if (chat) return chat;
  const handle = handleOfLink(link.url);
  return handle && [handle.platform === "other" ? "link" : "profile", { handles: [handle] }];
}

function find(text: string): Found | undefined {
  const lines = splitLines(text);
  if (lines.some(beginsVcard)) return readContactCode(firstVcard(lines));
  if (text.length > LONGEST_CODE) return undefined;
  if (MECARD_PREFIX.test(text)) return readContactCode(mecardProperties(text));

  const visible = withoutInvisibles(text);
  const [, scheme = "", target = "", query = ""] = /^(\w+):\/*([^?]*)(.*)/.exec(visible) ?? [];
  switch (scheme.toLowerCase()) {
    case "tel":
      return readPhoneCode(target);
    case "mailto":
      return readEmailCode(target);
    case "whatsapp":
      return readWhatsAppCode({ path: "", query });
    default:
      return readLinkCode(visible);
  }
}

/** Reads scanned or pasted text. Nothing in it is fetched or opened. */
export function readForeignCode(text: string): ForeignCode | undefined {
  const [kind, details] = find(text.trim()) ?? [];
  if (!kind) return undefined;
  const contact = { ...details, id: CONTACT_ID };
  return { kind, contact, hasName: hasName(contact) };
}
