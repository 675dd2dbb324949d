import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, TONES, type ColorRole, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Screen readers skip an icon: the text or control beside it says what it means. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} style={styles.icon} />
  );
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = "info", size = 34 }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette[ground] }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
