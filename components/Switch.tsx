import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { FIXED_COLORS, OPACITY, RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Tappable } from "./Tappable";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 19;
const TRACK_PADDING = 3;
const SLIDE = { transitionProperty: "all", transitionDuration: 140 } as const;

interface Props {
  /** What a screen reader calls it. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = value ? palette.primary : palette.switchOff;
  const transform = [{ translateX: value ? THUMB_TRAVEL : 0 }];
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, { ...SLIDE, backgroundColor }]}>
        <Animated.View style={[styles.thumb, { ...SLIDE, transform }]} />
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: 10 },
  disabled: { opacity: OPACITY.disabled },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.white,
  },
});
