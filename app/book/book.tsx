import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button, FirstSync, Screen, SearchField, SyncNotice } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

import { ExchangeNotices } from "../scan";
import { BookActions } from "./components/BookActions";
import { CardInvitation } from "./components/CardInvitation";
import { CombineOffer } from "./components/CombineOffer";
import { FilterChips } from "./components/FilterChips";
import { EmptyBook, NoMatches } from "./components/NobodyListed";
import { PeopleList } from "./components/PeopleList";
import { isNarrowed, NO_FILTER, useBookFilter } from "./useBookFilter";

// Below this, the longer subtitle would wrap beside the count of cards.
const ROOMY_WIDTH = 375;

function useSubtitle(matchCount: number | undefined): string {
  const { book, sync } = useAccount();
  const { languageTag } = useDevice().locale;
  const { entries, loaded } = useStore(book.store);
  const downloading = useStore(sync.store, (state) => state.downloading);
  const narrow = useIsNarrow(ROOMY_WIDTH);
  const people = formatCount(entries.length, "person", languageTag);

  if (!loaded || entries.length === 0) return "Everyone you have met";
  if (downloading) return `Fetching… ${people} so far`;
  if (matchCount === undefined) return narrow ? people : `${people} you have met`;
  return `${matchCount.toLocaleString(languageTag)} of ${people}`;
}

export function BookScreen(): ReactElement {
  const navigation = useNavigation();
  const { book, sync } = useAccount();
  const { entries, loaded, tags } = useStore(book.store);
  const downloading = useStore(sync.store, (state) => state.downloading);
  const now = useNow();
  const isNarrow = useIsNarrow();
  const { filter, change, applied, matches } = useBookFilter(now);
  const subtitle = useSubtitle(isNarrowed(applied) ? matches.length : undefined);
  useAnnouncement(isNarrowed(applied) ? subtitle : undefined);

  const hasPeople = entries.length > 0;
  const withoutPeople = downloading ? <FirstSync awaited="book" /> : <EmptyBook />;
  const addPerson = (
    <Button
      icon="add-circle-outline"
      label="Add person"
      onPress={() => navigation.navigate("PersonEdit")}
    />
  );

  return (
    <Screen
      title="Book"
      subtitle={subtitle}
      actions={<BookActions />}
      scroll={false}
      // Above the keyboard, the button would take the room of a search's results.
      footer={(hasPeople || downloading) && (!filter.query || matches.length === 0) && addPerson}
      contentStyle={styles.content}
    >
      <View style={styles.pinned}>
        <SyncNotice />
        {hasPeople && (
          <SearchField
            label="Search your book"
            placeholder={isNarrow ? "Search your book" : "Search names, how you met, notes"}
            value={filter.query}
            onChangeText={(query) => change({ query })}
          />
        )}
      </View>
      <PeopleList
        entries={matches}
        filter={applied}
        now={now}
        header={
          <>
            {hasPeople ? (
              <FilterChips tags={tags} filter={filter} onChange={change} />
            ) : (
              <CardInvitation />
            )}
            <ExchangeNotices />
            <CombineOffer />
          </>
        }
        whenEmpty={
          hasPeople ? (
            <NoMatches loaded={loaded} onClear={() => change(NO_FILTER)} />
          ) : (
            withoutPeople
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs, paddingHorizontal: 0, paddingBottom: 0 },
  pinned: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
