import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import {
  AlphabetRail,
  Button,
  EmptyState,
  LongList,
  SearchField,
  useIsCramped,
} from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import type { ContactRow } from "@/utils/contacts/rows";
import { formatCount } from "@/utils/text/count";

import { ContactChoice } from "./ContactChoice";
import { LastImportRow } from "./LastImportRow";
import { ListNotices } from "./ListNotices";
import { PassedOver } from "./PassedOver";
import { SelectionBar } from "./SelectionBar";
import { SourceRow } from "./SourceRow";

// On a shorter screen the source's row scrolls away with the list, to leave room for contacts.
const HEIGHT_FOR_SOURCE = 720;

export function ContactPicker({ visit }: { visit: ContactImport }): ReactElement {
  const { list, selection } = visit;
  const { languageTag } = useDevice().locale;
  const total = useStore(list.store, ({ rows }) => rows.length);
  const query = useStore(selection.store, (state) => state.query);
  const filters = useStore(selection.store, (state) => state.filters);
  const shown = useStore(selection.store, (state) => state.shown);
  const isReviewing = useStore(selection.store, ({ reviewed }) => !!reviewed);
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= HEIGHT_FOR_SOURCE;
  const isCramped = useIsCramped();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const isSearching = query.trim() !== "";

  const rows = useRef<FlashListRef<ContactRow>>(null);
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, isReviewing]);

  const isWhole = !isSearching && !isReviewing && filters.length === 0;
  const header = (
    <View style={styles.header}>
      {isCramped && <PassedOver selection={selection} />}
      {isWhole && !isTall && <SourceRow visit={visit} />}
      {isWhole && <LastImportRow visit={visit} />}
      <ListNotices visit={visit} />
      {/* Brings the gap under the header only when that holds something. */}
      <View />
    </View>
  );
  const nobody = (
    <EmptyState
      icon="search-outline"
      title="No one matches"
      message={
        filters.length > 0 ? "A filter is on." : "Try part of a name, company, number or email."
      }
    >
      <Button variant="plain" label="Show everyone" onPress={() => selection.showEveryone()} />
    </EmptyState>
  );

  const all = filters.length > 0 ? "in this filter" : formatCount(total, "contact", languageTag);
  return (
    <>
      {isTall && !isTyping && <SourceRow visit={visit} />}
      <SearchField
        label="Search contacts"
        placeholder={`Search ${isReviewing ? "those selected" : all}`}
        value={query}
        onChangeText={(text) => selection.search(text)}
      />
      <SelectionBar visit={visit} />
      {!isCramped && <PassedOver selection={selection} />}
      <View style={styles.withRail}>
        <View style={styles.list}>
          <LongList
            ref={rows}
            data={shown}
            keyExtractor={({ contact }) => contact.id}
            renderItem={({ item, index }) => (
              <ContactChoice
                row={item}
                selection={selection}
                first={index === 0}
                last={index === shown.length - 1}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={nobody}
          />
        </View>
        {/* A search puts name matches first, so its results are not in the order of the alphabet. */}
        {!isSearching && <AlphabetRail items={shown} list={rows} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  withRail: { flex: 1, marginRight: -SPACE.lg, paddingRight: SPACE.lg },
  list: { flex: 1, marginBottom: SPACE.xs, borderRadius: RADIUS.control, overflow: "hidden" },
  header: { gap: SPACE.sm },
});
