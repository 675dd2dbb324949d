import type { ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LoadingState, LongList, useToastedAction } from "@/components";
import { SPACE } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import { useAccount } from "@/hooks/useServices";
import type { Swap } from "@/protocol/swaps";
import { compareKeys } from "@/utils/text/alphabet";

import { DismissedSwapRow, SwapRow } from "./SwapRow";

function byArrival(left: Swap, right: Swap): number {
  return compareKeys(left.createdAt, right.createdAt) || compareKeys(left.id, right.id);
}

function idOf({ id }: Swap): string {
  return id;
}

interface Props {
  header: ReactElement | null;
  whenEmpty: ReactElement;
  isFetching: boolean;
}

export function SwapList({ header, whenEmpty, isFetching }: Props): ReactElement {
  const { inbox } = useAccount();
  const { swaps, dismissed } = useStore(inbox.store);
  const now = useNow();
  const listed = useMemo(() => [...swaps, ...dismissed].sort(byArrival), [swaps, dismissed]);
  const listMore = useToastedAction(() => inbox.listMore());
  useEffect(() => () => inbox.resetList(), [inbox]);

  const renderRow = useCallback<ListRenderItem<Swap>>(
    ({ item }) => (
      <View style={styles.block}>
        {dismissed.includes(item) ? (
          <DismissedSwapRow swap={item} />
        ) : (
          <SwapRow swap={item} now={now} />
        )}
      </View>
    ),
    [dismissed, now],
  );

  return (
    <LongList
      data={listed}
      keyExtractor={idOf}
      renderItem={renderRow}
      onEndReached={() => listMore()}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.block}
      ListEmptyComponent={isFetching ? null : whenEmpty}
      ListFooterComponent={isFetching ? <LoadingState message="Fetching cards…" /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  block: { paddingBottom: SPACE.md },
});
