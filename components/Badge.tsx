import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TONES, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Read out in place of the label, where the icon carries part of the meaning. */
  "aria-label"?: string;
}

export function Badge({ label, tone = "info", icon, "aria-label": spoken }: Props): ReactElement {
  const palette = usePalette();
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={spoken ? "img" : undefined}
      aria-label={spoken}
      style={[styles.badge, { backgroundColor: palette[ground] }]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="captionStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
