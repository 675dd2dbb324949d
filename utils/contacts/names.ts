import type { Contact } from "@/types/addressBook";

import { joinParts, oneLine } from "./text";

export interface ContactName {
  firstName: string;
  lastName: string;
}

// Chinese, Japanese and Korean names are written family name first.
const EAST_ASIAN = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]+$/u;

function standInName(contact: Contact): string {
  const { fullName, nickname, extraNames, company, phones, emails } = contact;
  const candidates = [
    fullName,
    nickname,
    ...(extraNames ?? []).map(({ name }) => name),
    company,
    ...(phones ?? []).map(({ number }) => number),
    ...(emails ?? []).map(({ address }) => address),
  ];
  return oneLine(candidates.find(oneLine)) || "No name";
}

/** Never empty. Middle names join the first name, and "Jr." joins the last. */
export function nameOf(contact: Contact): ContactName {
  const given = joinParts([contact.givenName, contact.middleName], " ");
  const family = oneLine(contact.familyName);
  if (!given && !family) return { firstName: standInName(contact), lastName: "" };
  if (EAST_ASIAN.test(family + given)) {
    return { firstName: family + given, lastName: oneLine(contact.suffix) };
  }
  return {
    firstName: given || oneLine(contact.prefix),
    lastName: joinParts([family, contact.suffix], " "),
  };
}
