import type { SharedCard } from "@/protocol/card";
import type { Person } from "@/protocol/person";

import { formatHandle } from "../handles/handles";
import { formatPhone, phoneKey } from "../phones/phones";

/** What someone can be recognised by, the most telling first. */
function marksOf({ howMet, city, phones, emails, handles, tags }: Person): string[] {
  return [
    howMet,
    city ?? "",
    ...phones.map(({ number }) => formatPhone(number)),
    ...emails.map(({ address }) => address),
    ...handles.map(formatHandle),
    ...tags,
  ].filter(Boolean);
}

/** Lines that say what sets an entry apart from the other look-alikes, and why it is one. */
export function describeLookAlike(person: Person, all: Person[], { phone }: SharedCard): string[] {
  const common = new Set(all.filter((other) => other !== person).flatMap(marksOf));
  const hasPhone =
    phone && person.phones.some(({ number }) => phoneKey(number) === phoneKey(phone));
  return [
    marksOf(person).find((mark) => !common.has(mark)) ?? "",
    `Same ${hasPhone ? "phone" : "email"}${person.linkedCardOwnerId ? ", but from another card" : ""}`,
  ].filter(Boolean);
}
