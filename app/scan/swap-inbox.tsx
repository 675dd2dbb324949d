import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import {
  Button,
  ButtonRow,
  CardFace,
  DoubleTapGuard,
  EmptyState,
  Notice,
  Panel,
  Row,
  Screen,
  Section,
  showToast,
  Text,
  useToastedAction,
} from "@/components";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { Swap } from "@/protocol/swaps";
import { formatMoment } from "@/utils/dates/dates";
import { compareKeys } from "@/utils/text/alphabet";

function SwapRow({ swap, onDismiss }: { swap: Swap; onDismiss: () => void }): ReactElement {
  const navigation = useNavigation();
  const { locale } = useDevice();
  const name = swap.cardSnapshot.displayName;
  return (
    <Section label={formatMoment(Date.parse(swap.createdAt), useNow(), locale)}>
      <CardFace card={swap.cardSnapshot} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Dismiss"
          aria-label={`Dismiss ${name}`}
          onPress={onDismiss}
        />
        <Button
          label="Accept"
          aria-label={`Accept ${name}`}
          onPress={() => navigation.navigate("SwapAccept", { swap })}
        />
      </ButtonRow>
    </Section>
  );
}

function DismissedRow({ swap }: { swap: Swap }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel>
      <Row
        title={swap.cardSnapshot.displayName}
        subtitle="Dismissed. You can still keep it until you leave this screen."
        accessory={
          <Text variant="bodyStrong" color="primary">
            Keep
          </Text>
        }
        onPress={() => navigation.navigate("SwapAccept", { swap })}
      />
    </Panel>
  );
}

function byArrival(left: Swap, right: Swap): number {
  return compareKeys(left.createdAt + left.id, right.createdAt + right.id);
}

export function SwapInboxScreen(): ReactElement {
  const { inbox, sync } = useAccount();
  const { swaps, dismissed } = useStore(inbox.store);
  const listed = [...swaps, ...dismissed].sort(byArrival);
  const offline = useStore(sync.store, (state) => state.offline);
  useFocusEffect(useCallback(() => sync.watch(), [sync]));
  useEffect(() => () => inbox.resetList(), [inbox]);
  const dismiss = useToastedAction(async (id: string) => {
    await inbox.dismiss(id);
    showToast("Card dismissed.");
  });

  return (
    <Screen back title="Swap inbox" subtitle="Cards sent back to you">
      {offline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. New cards arrive when you reconnect."
        />
      )}
      {listed.map((swap, place) => (
        // When a card goes, the next one moves under the finger.
        <DoubleTapGuard key={swap.id} action={`answer in place ${place} of ${swaps.length}`}>
          {dismissed.includes(swap) ? (
            <DismissedRow swap={swap} />
          ) : (
            <SwapRow swap={swap} onDismiss={() => dismiss(swap.id)} />
          )}
        </DoubleTapGuard>
      ))}
      {listed.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title="No cards are waiting"
          message="When someone scans your code and sends their card back, it shows up here."
        />
      )}
    </Screen>
  );
}
