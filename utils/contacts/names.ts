import type { Contact } from "@/types/addressBook";

import { joinParts, oneLine } from "./text";

export interface ContactName {
  firstName: string;
  lastName: string;
  /** The contact has no name, so its number or address stands in for one. */
  isMakeshift?: boolean;
}

// Chinese, Japanese and Korean names are written family name first.
const EAST_ASIAN = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]+$/u;

function standInName(contact: Contact): ContactName {
  const { fullName, nickname, extraNames, company, phones, emails } = contact;
  const names = [fullName, nickname, ...(extraNames ?? []).map(({ name }) => name), company];
  const name = oneLine(names.find(oneLine));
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
  if (EAST_ASIAN.test(family + given)) {
    return { firstName: family + given, lastName: oneLine(contact.suffix) };
  }
  return {
    firstName: given || oneLine(contact.prefix),
    lastName: joinParts([family, contact.suffix], " "),
  };
}
