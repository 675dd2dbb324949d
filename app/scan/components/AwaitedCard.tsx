import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

const NO_WAIT = "No need to wait. Save now, and their details follow.";

const LOOKS = {
  fetching: { icon: undefined, title: "Fetching their card…", message: NO_WAIT },
  unreachable: {
    icon: "cloud-offline-outline",
    title: "Their card can't be reached right now",
    message: NO_WAIT,
  },
  found: {
    icon: "arrow-down",
    title: undefined,
    message: "Their card has arrived, and is shown below.",
  },
} as const;

interface Props {
  status: keyof typeof LOOKS;
  name: string | undefined;
}

/** Holds a card's place while it is on its way or can't be fetched, and if it came too late for it. */
export function AwaitedCard({ status, name }: Props): ReactElement {
  const palette = usePalette();
  const { icon, title = name, message } = LOOKS[status];
  useAnnouncement(status === "unreachable" ? title : undefined);
  return (
    <View
      style={[styles.card, { backgroundColor: palette.primarySoft, borderColor: palette.primary }]}
    >
      {icon ? (
        <Icon name={icon} size={24} color="primary" />
      ) : (
        <ActivityIndicator aria-hidden color={palette.primary} />
      )}
      <View role="status" style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={name ? 1 : undefined}>
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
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
