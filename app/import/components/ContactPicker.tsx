import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button, DoubleTapGuard, EmptyState, LongList, SearchField } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import type { ContactRow } from "@/utils/contacts/rows";
import { formatCount } from "@/utils/text/count";

import { ContactChoice } from "./ContactChoice";
import { ListNotices } from "./ListNotices";
import { SelectionBar } from "./SelectionBar";

export function ContactPicker({ visit }: { visit: ContactImport }): ReactElement {
  const { list, selection } = visit;
  const { languageTag } = useDevice().locale;
  const total = useStore(list.store, ({ rows }) => rows.length);
  const query = useStore(selection.store, (state) => state.query);
  const shown = useStore(selection.store, (state) => state.shown);
  const isReviewing = useStore(selection.store, ({ reviewed }) => !!reviewed);

  const rows = useRef<FlashListRef<ContactRow>>(null);
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isReviewing]);

  const all = formatCount(total, "contact", languageTag);
  return (
    <>
      <SearchField
        label="Search contacts"
        placeholder={`Search ${isReviewing ? "those selected" : all}`}
        value={query}
        onChangeText={(text) => selection.search(text)}
      />
      <SelectionBar visit={visit} />
      <DoubleTapGuard action="tick" style={styles.list}>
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
          ListHeaderComponent={<ListNotices list={list} />}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="No one matches"
              message="Try part of a name, company, number or email."
            >
              <Button variant="plain" label="Show everyone" onPress={() => selection.search("")} />
            </EmptyState>
          }
        />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: SPACE.xs, borderRadius: RADIUS.control, overflow: "hidden" },
});
