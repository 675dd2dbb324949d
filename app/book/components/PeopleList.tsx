import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import { AlphabetRail, LongList, showToast } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { usePalette } from "@/hooks/usePalette";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { BookEntry } from "@/services/book/bookIndex";
import { describeSearchMatch } from "@/utils/people/search";
import { parseQuery } from "@/utils/search/query";
import { headingOf } from "@/utils/text/alphabet";

import type { Filter } from "../useBookFilter";
import { PersonRow } from "./PersonRow";

function idOf({ person }: BookEntry): string {
  return person.id;
}

interface Props {
  entries: readonly BookEntry[];
  filter: Filter;
  now: number;
  header: ReactElement;
  whenEmpty: ReactElement;
}

export function PeopleList({ entries, filter, now, header, whenEmpty }: Props): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const { sync } = useAccount();
  const list = useRef<FlashListRef<BookEntry>>(null);
  const { languageTag } = useDevice().locale;
  const terms = useMemo(() => parseQuery(filter.query, languageTag), [filter.query, languageTag]);
  // A search puts name matches first, so its results are not in the order of the alphabet.
  const isAlphabetical = terms.length === 0 && !filter.recentlyMet;

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const refresh = useAction(async () => {
    await sync.now();
    const { problem } = sync.store.getState();
    if (problem) showToast(problem, "danger");
  });

  const open = useCallback(
    (personId: string) => navigation.navigate("PersonDetail", { personId }),
    [navigation],
  );

  // A row learns its place from its two neighbours, so only the rows on screen cost anything.
  const renderRow = useCallback<ListRenderItem<BookEntry>>(
    ({ item, index }) => {
      const [above, letter, below] = [entries[index - 1], item, entries[index + 1]].map(
        (entry) => entry && (isAlphabetical ? headingOf(entry.sortKey) : ""),
      );
      return (
        <PersonRow
          person={item.person}
          subtitle={describeSearchMatch(item.person, terms, languageTag)}
          heading={letter === above ? undefined : letter}
          first={letter !== above}
          last={letter !== below}
          now={now}
          onOpen={open}
        />
      );
    },
    [entries, isAlphabetical, languageTag, now, open, terms],
  );

  return (
    <View style={styles.frame}>
      <LongList
        ref={list}
        data={entries}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={whenEmpty}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={refresh.busy}
            onRefresh={refresh.run}
            tintColor={palette.muted}
            colors={[palette.primary]}
            progressBackgroundColor={palette.card}
          />
        }
      />
      {isAlphabetical && <AlphabetRail items={entries} list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  header: { gap: SPACE.sm, paddingVertical: SPACE.xs },
});
