import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Avatar, EmptyState, LongList, PanelSlice, Row, SectionLabel } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import { describeMatch } from "@/utils/identity/describe";
import { matchesForEntry } from "@/utils/identity/matches";
import { fullName } from "@/utils/people/fields";
import { search } from "@/utils/search/search";

interface Props {
  person: Person;
  query: string;
  onPick: (otherId: string) => void;
}

function idOf({ id }: Person): string {
  return id;
}

function NobodyToPick({ isSearch }: { isSearch: boolean }): ReactElement {
  return isSearch ? (
    <EmptyState
      icon="search-outline"
      title="No one matches"
      message="Try fewer words, or another spelling."
    />
  ) : (
    <EmptyState
      icon="git-merge-outline"
      title="No other entry"
      message="This is the only person in your book."
    />
  );
}

/** Everyone but `person`, with those who may be the same person first. */
export function EntryPicker({ person, query, onPick }: Props): ReactElement {
  const { book } = useAccount();
  const entries = useStore(book.store, (state) => state.entries);
  const paddingBottom = SPACE.lg + useSafeAreaInsets().bottom;
  const list = useRef<FlashListRef<Person>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const { matches, people } = useMemo(() => {
    const found = search(entries, query).map((entry) => entry.person);
    const likely = query.trim() ? [] : matchesForEntry(person, book);
    const listed = likely.map((match) => match.person);
    const skipped = new Set([person, ...listed]);
    return { matches: likely, people: listed.concat(found.filter((other) => !skipped.has(other))) };
  }, [book, entries, person, query]);

  const renderRow: ListRenderItem<Person> = ({ item, index }) => {
    const name = fullName(item);
    const match = matches[index];
    const isFirst = index === 0 || index === matches.length;
    const isLast = index === people.length - 1 || index === matches.length - 1;
    return (
      <>
        {isFirst && (
          <View style={styles.heading}>
            <SectionLabel role="heading">{match ? "Possible matches" : "Your book"}</SectionLabel>
          </View>
        )}
        <PanelSlice first={isFirst} last={isLast}>
          <Row
            leading={<Avatar name={name} />}
            title={name}
            subtitle={match ? describeMatch(match, matches).join("\n") : item.howMet}
            lines={match ? undefined : 1}
            onPress={() => onPick(item.id)}
          />
        </PanelSlice>
      </>
    );
  };

  return (
    <LongList
      ref={list}
      data={people}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListEmptyComponent={<NobodyToPick isSearch={entries.length > 1} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  heading: { paddingTop: SPACE.sm },
});
