import type { Person } from "@/protocol/person";

import { formatHandle } from "../handles/handles";
import { formatPhone } from "../phones/phones";
import type { Likeness, SharedTrait } from "./compare";
import type { Match } from "./matches";

const TRAIT_WORDS: Record<SharedTrait, string> = {
  name: "name",
  firstName: "first name",
  phone: "phone",
  email: "email",
  handle: "handle",
  birthday: "birthday",
};

/** Why two may be one person, such as "Same name and email" or "Same name, other number". */
export function reasonFor({ shared, difference }: Likeness): string {
  const words = shared.map((trait) => TRAIT_WORDS[trait]);
  const last = words.pop();
  if (!last) return "Imported before";
  const same = words.length > 0 ? `Same ${words.join(", ")} and ${last}` : `Same ${last}`;
  return difference && shared.includes("name") ? `${same}, other ${difference}` : same;
}

/** What someone can be recognised by, the most telling first. */
function detailsOf({ howMet, city, phones, emails, handles, tags }: Person): string[] {
  return [
    howMet,
    city ?? "",
    ...phones.map(({ number }) => formatPhone(number)),
    ...emails.map(({ address }) => address),
    ...handles.map(formatHandle),
    ...tags,
  ].filter(Boolean);
}

/** The lines under a match's name: what sets it apart from the other matches, and why it is one. */
export function describeMatch(match: Match, all: readonly Match[]): string[] {
  const others = all.filter(({ person }) => person.id !== match.person.id);
  const common = new Set(others.flatMap(({ person }) => detailsOf(person)));
  const own = detailsOf(match.person).find((detail) => !common.has(detail));
  return own ? [own, reasonFor(match)] : [reasonFor(match)];
}
