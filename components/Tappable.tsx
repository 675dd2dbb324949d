import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { OPACITY, TOUCH_SIZE } from "@/constants/theme";

import { useSingleTap } from "./DoubleTapShield";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: large enough for a thumb, and dimmed while it is pressed. */
export function Tappable({ onPress, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={useSingleTap(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: OPACITY.pressed },
});
