import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import {
  Badge,
  Button,
  CardFace,
  Panel,
  Row,
  showToast,
  Tappable,
  Text,
  useToastedAction,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { Swap } from "@/protocol/swaps";
import { bookMatchOf } from "@/services/exchange/swapInbox";
import { formatMoment } from "@/utils/dates/dates";

const MATCH_BADGES = {
  known: { label: "Already in book", tone: "success" },
  possible: { label: "Possible match", tone: "warning" },
} as const;

interface Props {
  swap: Swap;
  now: number;
}

export const SwapRow = memo(function SwapRow({ swap, now }: Props): ReactElement {
  const navigation = useNavigation();
  const { locale } = useDevice();
  const { book, inbox } = useAccount();
  const match = useStore(book.store, () => bookMatchOf(book, swap));
  const name = swap.cardSnapshot.displayName;
  const dismiss = useToastedAction(async (id: string) => {
    await inbox.dismiss(id);
    showToast("Card dismissed.");
  });

  return (
    <Panel>
      <CardFace card={swap.cardSnapshot} style={styles.card} />
      <View style={styles.bar}>
        <View style={styles.facts}>
          <Text variant="caption" color="muted">
            {formatMoment(Date.parse(swap.createdAt), now, locale)}
          </Text>
          {match && <Badge {...MATCH_BADGES[match]} />}
        </View>
        <View style={styles.answers}>
          <Tappable aria-label={`Dismiss ${name}`} onPress={() => dismiss(swap.id)}>
            <Text variant="bodyStrong" color="muted">
              Dismiss
            </Text>
          </Tappable>
          <Button
            variant="plain"
            label="Accept"
            aria-label={`Accept ${name}`}
            onPress={() => navigation.navigate("SwapAccept", { swap })}
          />
        </View>
      </View>
    </Panel>
  );
});

export function DismissedSwapRow({ swap }: Pick<Props, "swap">): ReactElement {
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

const styles = StyleSheet.create({
  card: { borderRadius: 0 },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  facts: { alignItems: "flex-start", gap: SPACE.xs, maxWidth: "100%", paddingVertical: SPACE.xs },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.lg,
    maxWidth: "100%",
    marginStart: "auto",
  },
});
