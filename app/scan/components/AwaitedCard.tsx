import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

/** Holds a card's place while it is on its way, or can't be fetched yet. */
export function AwaitedCard({ isFetching }: { isFetching: boolean }): ReactElement {
  const palette = usePalette();
  const title = isFetching ? "Fetching their card…" : "Their card can't be reached right now";
  useAnnouncement(isFetching ? undefined : title);
  return (
    <View
      style={[styles.card, { backgroundColor: palette.primarySoft, borderColor: palette.primary }]}
    >
      {isFetching ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon name="cloud-offline-outline" size={24} color="primary" />
      )}
      <View role="status" style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">No need to wait. Save now, and their details follow.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 106,
    padding: SPACE.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
