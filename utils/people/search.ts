import type { PersonFields } from "@/protocol/person";

import { searchTextOf, type Searchable } from "../search/search";
import { fullName } from "./fields";
import { FIELD_RULES } from "./fieldTable";

const SEARCH_TEXTS = FIELD_RULES.flatMap(({ searchText }) => searchText ?? []);

export function searchableOf(person: PersonFields): Searchable {
  const numbers: string[] = [];
  for (const { number, original } of person.phones) {
    numbers.push(number);
    if (original) numbers.push(original);
  }
  const texts = SEARCH_TEXTS.map((searchText) => searchText(person));
  return searchTextOf(fullName(person), texts, numbers);
}
