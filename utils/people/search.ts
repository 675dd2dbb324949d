import type { PersonFields } from "@/protocol/person";

import { NO_MATCH, type Matcher } from "../search/matchers";
import { searchTextOf, type Searchable } from "../search/searchable";
import type { SearchRule } from "./fieldRules";
import { fullName } from "./fields";
import { FIELD_RULES } from "./fieldTable";

const SEARCH_RULES = FIELD_RULES.flatMap(({ search }) => search ?? []);
/** A match that ends within this many characters is in view on a narrow row. */
const CHARACTERS_IN_VIEW = 20;

export function searchableOf(person: PersonFields): Searchable {
  const texts: string[] = [];
  const numbers: string[] = [];
  SEARCH_RULES.forEach(({ kind, collect }) => {
    if (kind !== "metDate") collect(person, kind === "phone" ? numbers : texts);
  });
  return searchTextOf(fullName(person), texts, numbers, person.metDate);
}

function searchableValue(value: string, kind: SearchRule["kind"]): Searchable {
  if (kind === "metDate") return searchTextOf("", [], [], value);
  return kind === "phone" ? searchTextOf("", [], [value]) : searchTextOf("", [value], []);
}

/** The text from shortly before its match. Folding moves positions, so the match is found by halving. */
function excerpt(text: string, matches: (start: string) => boolean): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  let [low, matchEnd] = [1, characters.length];
  while (low < matchEnd) {
    const middle = (low + matchEnd) >>> 1;
    if (matches(characters.slice(0, middle).join(""))) matchEnd = middle;
    else low = middle + 1;
  }
  const earliest = matchEnd - CHARACTERS_IN_VIEW;
  if (earliest <= 0) return characters.join("");
  const wordStart = characters.indexOf(" ", earliest - 1) + 1;
  const start =
    wordStart > 0 && wordStart < matchEnd ? wordStart : matchEnd - CHARACTERS_IN_VIEW / 2;
  return `…${characters.slice(start).join("")}`;
}

function describeTerm(
  person: PersonFields,
  term: Matcher,
  languageTag: string,
): string | undefined {
  const rankOf = (value: string, { kind }: SearchRule): number =>
    term(searchableValue(value, kind));
  const [best] = SEARCH_RULES.flatMap((rule) => {
    const values: string[] = [];
    rule.collect(person, values);
    return values.map((value) => ({ rule, value, rank: rankOf(value, rule) }));
  }).sort((left, right) => left.rank - right.rank);
  if (!best || best.rank === NO_MATCH) return undefined;
  const { rule, value, rank } = best;
  const shown =
    rule.kind === "longText" ? excerpt(value, (start) => rankOf(start, rule) <= rank) : value;
  return rule.describe(shown, person, languageTag);
}

/** The line under a search result's name: what matched, unless the name or the how-met line did. */
export function describeSearchMatch(
  person: PersonFields,
  terms: readonly Matcher[],
  languageTag: string,
): string {
  const unseen = terms.filter(
    (term) => term(searchTextOf(fullName(person), [person.howMet], [])) === NO_MATCH,
  );
  const lines = new Set(unseen.flatMap((term) => describeTerm(person, term, languageTag) ?? []));
  return [...lines].join(" · ") || person.howMet;
}
