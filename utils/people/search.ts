import type { PersonFields } from "@/protocol/person";

import { searchTextOf, type Searchable } from "../search/search";
import { fullName } from "./fields";

export function searchableOf(person: PersonFields): Searchable {
  const numbers: string[] = [];
  for (const { number, original } of person.phones) {
    numbers.push(number);
    if (original) numbers.push(original);
  }
  return searchTextOf(
    fullName(person),
    [
      person.howMet,
      person.metPlace,
      person.city,
      ...person.tags,
      ...person.handles.map(({ username }) => `@${username}`),
      ...person.emails.map(({ address }) => address),
      person.notes,
    ],
    numbers,
  );
}
