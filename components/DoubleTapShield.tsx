import type { ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

import { TOUCH_SIZE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";

/** Two taps within this time and this distance of each other are one double tap. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_SLOP = TOUCH_SIZE / 2;

interface Point {
  x: number;
  y: number;
}

const useRecentTap = create<Point | null>(() => null);

function isSecondTap({ x, y }: Point): boolean {
  const first = useRecentTap.getState();
  return !!first && Math.max(Math.abs(x - first.x), Math.abs(y - first.y)) < DOUBLE_TAP_SLOP;
}

/**
 * The press handler of every control, which makes a double tap act once. It goes by the place of
 * the tap and not by the control, since the first tap may put another control under the finger.
 */
export function useSingleTap(onPress?: () => void): (event: GestureResponderEvent) => void {
  const { clock } = useDevice();
  return ({ nativeEvent: { pageX, pageY } }) => {
    // A press from a keyboard or a screen reader has no place.
    if (pageX || pageY) {
      const tap = { x: pageX, y: pageY };
      // A busy phone can take the second tap before it has drawn the shield.
      if (isSecondTap(tap)) return;
      useRecentTap.setState(tap, true);
      clock.after(DOUBLE_TAP_MS, () => {
        if (useRecentTap.getState() === tap) useRecentTap.setState(null, true);
      });
    }
    onPress?.();
  };
}

/**
 * Covers the place just tapped, so that a second tap reaches no text box or tab there either.
 * Each window draws one last: the app's own, and each modal's.
 */
export function DoubleTapShield(): ReactElement | null {
  const tap = useRecentTap();
  if (!tap) return null;
  return (
    <View
      testID="double-tap-shield"
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - DOUBLE_TAP_SLOP, top: tap.y - DOUBLE_TAP_SLOP }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});
