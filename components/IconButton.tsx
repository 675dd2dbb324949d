import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, type ColorRole } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, size = 24, style }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: RADIUS.round },
});
