import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Text } from "./Text";

interface Props {
  message: string;
  /** From 0 to 1, where the end of the job is known. */
  progress?: number;
}

export function LoadingState({ message, progress }: Props): ReactElement {
  const palette = usePalette();
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.state}
    >
      {percent === undefined ? (
        <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      ) : (
        <View style={[styles.track, { backgroundColor: palette.border }]}>
          <View style={{ width: `${percent}%`, backgroundColor: palette.primary }} />
        </View>
      )}
      <Text variant="secondary" color="muted" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  track: {
    flexDirection: "row",
    width: "80%",
    height: 8,
    borderRadius: RADIUS.round,
    overflow: "hidden",
  },
});
