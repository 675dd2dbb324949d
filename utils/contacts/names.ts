import type { Contact } from "@/types/addressBook";
import { isEastAsian, splitName } from "@/utils/people/fields";

import { joinParts, oneLine } from "./text";

export interface ContactName {
  firstName: string;
  lastName: string;
  /** The contact has no name, so its number or address stands in for one. */
  isMakeshift?: boolean;
}

const DIGIT = /\d/;
const SURNAME_FIRST = /^([^\s,]+), ?(\p{Lu}[^,]*)$/u;
// "Cher, PhD" and "Acme, Inc." are in their order already.
const ENDS_IN_SUFFIX =
  /, ?(?:Jr|Sr|Esq|Inc|Ltd|Co|Corp|GmbH|Ph\.?D|[A-Z][A-Z.]{1,4}(?<=\p{Ll}.*))\.?$/u;

/** A name that is all in one box. Lists often write it as "Ruiz, Ana". */
function partsOfName(name: string): ContactName {
  const [, lastName, firstName] = SURNAME_FIRST.exec(name) ?? [];
  const isTurned = lastName && firstName && !ENDS_IN_SUFFIX.test(name);
  return isTurned ? { firstName, lastName } : splitName(name);
}

function standInName(contact: Contact): ContactName {
  const { fullName, nickname, extraNames, company, phones, emails } = contact;
  const names = [fullName, nickname, ...(extraNames ?? []).map(({ name }) => name), company];
  const name = oneLine(names.find(oneLine));
  const isPersonal = name === oneLine(fullName) && name !== oneLine(company) && !contact.isCompany;
  // Android gives a contact with no name its number or address as one.
  if (name && isPersonal && !DIGIT.test(name)) return partsOfName(name);
  if (name) return { firstName: name, lastName: "" };
  const ways = [
    ...(phones ?? []).map(({ number }) => number),
    ...(emails ?? []).map(({ address }) => address),
  ];
  return { firstName: oneLine(ways.find(oneLine)) || "No name", lastName: "", isMakeshift: true };
}

/** Never empty. Middle names join the first name, and "Jr." joins the last. */
export function nameOf(contact: Contact): ContactName {
  const given = joinParts([contact.givenName, contact.middleName], " ");
  const family = oneLine(contact.familyName);
  if (!given && !family) return standInName(contact);
  // Joined to such a family name, a suffix would turn the name's order round.
  if (contact.suffix && isEastAsian(family + given)) {
    return { firstName: family + given, lastName: oneLine(contact.suffix) };
  }
  return {
    firstName: given || oneLine(contact.prefix),
    lastName: joinParts([family, contact.suffix], " "),
  };
}
