import type { Contact } from "@/types/addressBook";
import { fullName } from "@/utils/people/fields";
import { compareKeys, sortKeyOf } from "@/utils/text/alphabet";
import { searchTextOf, type Searchable } from "@/utils/search/search";

import { nameOf } from "./names";
import type { Match } from "./recognise";
import { oneLine } from "./text";

/** A contact as the list shows it. */
export interface ContactRow extends Searchable {
  contact: Contact;
  name: string;
  /** Enough to tell namesakes apart. */
  detail: string;
  sortKey: string;
  match?: Match;
}

/** Numbers are shown and searched as written: parsing them would hold up the first rows. */
export function rowOf(contact: Contact): ContactRow {
  const name = fullName(nameOf(contact));
  const company = oneLine(contact.company);
  const numbers = (contact.phones ?? []).map(({ number }) => oneLine(number));
  const emails = (contact.emails ?? []).map(({ address }) => oneLine(address));
  const cities = (contact.addresses ?? []).map(({ city }) => oneLine(city));
  const otherNames = [
    contact.prefix,
    contact.nickname,
    contact.maidenName,
    contact.phoneticGivenName,
    contact.phoneticFamilyName,
    ...(contact.extraNames ?? []).map((extra) => extra.name),
  ].map(oneLine);

  const tellsApart = (text: string | undefined): boolean => Boolean(text) && text !== name;
  const firstDetail = [...numbers, ...emails, ...cities].find(tellsApart);
  const detail = [firstDetail, company].filter(tellsApart).join(" · ");
  const searchable = searchTextOf(name, [company, ...emails, ...otherNames], numbers);
  return { contact, name, detail, sortKey: sortKeyOf(searchable.foldedName), ...searchable };
}

export function compareRows(left: ContactRow, right: ContactRow): number {
  return compareKeys(left.sortKey, right.sortKey) || compareKeys(left.contact.id, right.contact.id);
}
