import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button, ButtonRow, EmptyState, Notice, Screen, useSwapCountLabel } from "@/components";
import { useAccount } from "@/hooks/useServices";

import { AcceptAllDialog } from "./components/AcceptAllDialog";
import { DismissAllDialog } from "./components/DismissAllDialog";
import { SwapList } from "./components/SwapList";

const OFFLINE_MESSAGE = "You're offline. New cards arrive when you reconnect.";
const FAILING_MESSAGE = "Sync isn't working, so new cards may be missing here.";

export function SwapInboxScreen(): ReactElement {
  const { inbox, sync } = useAccount();
  const hasSeveral = useStore(inbox.store, ({ count }) => count > 1);
  const downloading = useStore(inbox.store, (state) => state.downloading);
  const offline = useStore(sync.store, (state) => state.offline);
  const isStalled = useStore(sync.store, (state) => state.offline || state.isFailing);
  const [asked, ask] = useState<"acceptAll" | "dismissAll">();
  useFocusEffect(useCallback(() => sync.watch(), [sync]));

  const stalled = (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={offline ? OFFLINE_MESSAGE : FAILING_MESSAGE}
    />
  );

  return (
    <Screen
      back
      title="Swap inbox"
      subtitle={`${useSwapCountLabel() ?? "Cards"} sent back to you`}
      scroll={false}
      contentStyle={styles.content}
      footer={
        hasSeveral && (
          <ButtonRow>
            <Button variant="secondary" label="Dismiss all" onPress={() => ask("dismissAll")} />
            <Button label="Accept all" onPress={() => ask("acceptAll")} />
          </ButtonRow>
        )
      }
    >
      <SwapList
        header={isStalled ? stalled : null}
        isFetching={downloading && !isStalled}
        whenEmpty={
          <EmptyState
            icon="swap-horizontal"
            title="No cards are waiting"
            message="When someone scans your code and sends their card back, it shows up here."
          />
        }
      />
      {asked === "acceptAll" && <AcceptAllDialog onClose={() => ask(undefined)} />}
      {asked === "dismissAll" && <DismissAllDialog onClose={() => ask(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
});
