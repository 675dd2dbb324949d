import type { Contact } from "@/types/addressBook";
import type { Match } from "@/utils/identity/matches";
import { fullName } from "@/utils/people/fields";
import { searchTextOf, type Searchable } from "@/utils/search/searchable";
import { compareKeys, sortKeyOf } from "@/utils/text/alphabet";

import { describeDate, writtenBirthday } from "./dates";
import { nameOf } from "./names";
import { joinParts, oneLine, type RawText } from "./text";

/** A contact as the list shows it. */
export interface ContactRow extends Searchable {
  contact: Contact;
  name: string;
  /** The line under the name. */
  detail: string;
  sortKey: string;
  match?: Match;
}

function textsOf<Item>(items: Item[] | null | undefined, text: (item: Item) => RawText): string[] {
  return items ? items.map((item) => oneLine(item ? text(item) : "")) : [];
}

/** All that a row may show under the name, the most telling first. */
function factsOf(contact: Contact): { numbers: string[]; texts: string[] } {
  const { emails, addresses, socialProfiles, handles, urlAddresses } = contact;
  const birthday = writtenBirthday(contact);
  const texts = textsOf(emails, ({ address }) => address).concat(
    oneLine(contact.jobTitle),
    textsOf(addresses, ({ city }) => city),
    oneLine(contact.howMet),
    oneLine(contact.company),
    birthday ? `Born ${describeDate(birthday)}` : "",
    textsOf(socialProfiles, ({ username, url }) => username ?? url),
    textsOf(handles, ({ username }) => username),
    textsOf(urlAddresses, ({ url }) => url),
    oneLine(contact.note?.split("\n", 1)[0]),
  );
  return { numbers: textsOf(contact.phones, ({ number }) => number), texts };
}

/** Numbers are shown and searched as written: parsing them would hold up the first rows. */
export function rowOf(contact: Contact): ContactRow {
  const name = fullName(nameOf(contact));
  const company = oneLine(contact.company);
  const { numbers, texts } = factsOf(contact);
  const unshown = [
    contact.prefix,
    contact.nickname,
    contact.maidenName,
    contact.phoneticGivenName,
    contact.phoneticFamilyName,
    ...(contact.extraNames ?? []).map((extra) => extra.name),
    ...(contact.tags ?? []),
  ].map(oneLine);

  const first = numbers.concat(texts).find((text) => text && text !== name);
  const detail = joinParts([first, company === name || company === first ? "" : company], " · ");
  const searchable = searchTextOf(name, texts.concat(unshown), numbers);
  return { contact, name, detail, sortKey: sortKeyOf(searchable.foldedName), ...searchable };
}

/** Rows with one name. Those that would look the same get the fact that the fewest others have. */
export function tellApart(namesakes: readonly ContactRow[]): ContactRow[] {
  const counts = new Map<string, number>();
  const countOf = (text: string): number => counts.get(text) ?? 0;
  const described = namesakes.map((row) => {
    const { numbers, texts } = factsOf(row.contact);
    const facts = [row.detail, ...new Set([...numbers, ...texts])].filter(
      (fact, index) => index === 0 || (fact && fact !== row.detail),
    );
    for (const fact of facts) counts.set(fact, countOf(fact) + 1);
    return { row, facts };
  });
  return described.map(({ row, facts }) => {
    const rarest = facts.reduce((best, fact) => (countOf(fact) < countOf(best) ? fact : best));
    return rarest === row.detail ? row : { ...row, detail: `${rarest} · ${row.detail}` };
  });
}

export function compareRows(left: ContactRow, right: ContactRow): number {
  return compareKeys(left.sortKey, right.sortKey) || compareKeys(left.contact.id, right.contact.id);
}
