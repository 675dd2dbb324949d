import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import { useTrailing } from "@/hooks/useTrailing";
import type { BookEntry } from "@/services/book/bookIndex";
import { localDate } from "@/utils/dates/dates";
import { tagKey } from "@/utils/people/tags";

export interface Filter {
  query: string;
  tag: string | undefined;
  birthdayThisMonth: boolean;
  recentlyMet: boolean;
}

export const NO_FILTER: Filter = {
  query: "",
  tag: undefined,
  birthdayThisMonth: false,
  recentlyMet: false,
};

interface FilteredBook {
  /** What the controls show. */
  filter: Filter;
  change: (change: Partial<Filter>) => void;
  /** What `matches` is the answer to. It trails `filter`, so that typing never waits for a list. */
  applied: Filter;
  matches: readonly BookEntry[];
}

export function isNarrowed({ query, tag, birthdayThisMonth }: Filter): boolean {
  return query.trim() !== "" || tag !== undefined || birthdayThisMonth;
}

export function useBookFilter(now: number): FilteredBook {
  const { book } = useAccount();
  const { languageTag } = useDevice().locale;
  const { entries, tags } = useStore(book.store);
  const [chosen, setChosen] = useState(NO_FILTER);

  // A tag that no one has any more has no chip left to turn it off with.
  const tag = chosen.tag && tags.find((held) => tagKey(held) === tagKey(chosen.tag ?? ""));
  if (chosen.tag && !tag) setChosen({ ...chosen, tag: undefined });
  const filter = useMemo(() => ({ ...chosen, tag }), [chosen, tag]);
  const applied = useTrailing(filter);
  const birthdayMonth = applied.birthdayThisMonth ? localDate(now).month : undefined;

  const matches = useMemo(
    () =>
      isNarrowed(applied) || applied.recentlyMet
        ? book.search({ ...applied, birthdayMonth, languageTag })
        : entries,
    [book, entries, applied, birthdayMonth, languageTag],
  );

  return { filter, applied, matches, change: (change) => setChosen({ ...filter, ...change }) };
}
