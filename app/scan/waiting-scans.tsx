import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { EmptyState, LongList, PanelSlice, Screen } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/hooks/useServices";
import { isWaiting, type PendingScan } from "@/services/exchange/exchangeState";

import { FailedScanNotice } from "./components/FailedScanNotice";
import { OutgoingSwapNotice } from "./components/OutgoingSwapNotice";
import { WaitingScanRow } from "./components/WaitingScanRow";

export function WaitingScansScreen(): ReactElement {
  const { scans, swaps } = useStore(useAccount().exchange.store);
  const newestFirst = scans.filter(isWaiting).reverse();
  const count = newestFirst.length;
  const notices = [
    ...scans
      .filter((scan) => !isWaiting(scan))
      .map((scan) => <FailedScanNotice key={scan.id} scan={scan} />),
    ...swaps.map((swap) => <OutgoingSwapNotice key={swap.id} swap={swap} />),
  ];

  // The list recycles its rows, so the key keeps an open question from passing to another scan.
  const renderRow = ({ item, index }: ListRenderItemInfo<PendingScan>): ReactElement => (
    <PanelSlice first={index === 0} last={index === count - 1}>
      <WaitingScanRow key={item.id} scan={item} brief />
    </PanelSlice>
  );

  return (
    <Screen
      back
      title="Waiting scans"
      subtitle={count > 0 ? "Tap one to edit it" : undefined}
      scroll={false}
    >
      {count + notices.length > 0 ? (
        <LongList
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          ListHeaderComponent={notices.length > 0 ? <>{notices}</> : null}
          ListHeaderComponentStyle={styles.notices}
        />
      ) : (
        <EmptyState
          icon="checkmark"
          tone="success"
          title="No scans are waiting"
          message="A scan waits here when its card can't be fetched at once."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
