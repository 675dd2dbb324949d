import { NavigationContext, useFocusEffect } from "@react-navigation/native";
import { useCallback, useContext, useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { create } from "zustand";

import { RADIUS, SHADOWS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, TONE_ICONS } from "./Icon";
import { Text } from "./Text";

type ToastTone = "success" | "info" | "danger";

const SHOWN_MS: Record<ToastTone, number> = { success: 3000, info: 4000, danger: 6000 };

const useBottomBars = create(() => ({ height: 0 }));
const useToastCount = create(() => 0);

/** While this screen is in front, toasts clear its footer and tab bar, which are this high. */
export function useToastsAbove(height: number): void {
  // Absent for the screens that stand outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const report = (): void => useBottomBars.setState({ height });
    if (!navigation || navigation.isFocused()) report();
    return navigation?.addListener("focus", report);
  }, [navigation, height]);
}

/** Tells of a result that needs no answer. */
export function showToast(message: string, tone: ToastTone = "success"): void {
  Toast.show({ type: "note", text1: message, props: { tone }, visibilityTime: SHOWN_MS[tone] });
  useToastCount.setState((count) => count + 1);
  AccessibilityInfo.announceForAccessibility(message);
}

/**
 * A toast ends when the screen that it was first drawn over loses focus. One that is shown together
 * with a change of screen is first drawn over the new screen, and so stays.
 */
export function ToastScope(): null {
  const count = useToastCount();
  useFocusEffect(
    useCallback(
      () => () => {
        if (useToastCount.getState() === count) Toast.hide();
      },
      [count],
    ),
  );
  return null;
}

function Note({ message, tone }: { message?: string; tone: ToastTone }): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone === "danger" ? palette.danger : palette.text;
  return (
    <View role={tone === "danger" ? "alert" : "status"} style={[styles.note, { backgroundColor }]}>
      <Icon name={TONE_ICONS[tone]} color="card" />
      <Text variant="secondaryStrong" color="card" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = {
  // A hidden toast stays mounted, where a screen reader would still find its words.
  note: ({ isVisible, text1, props }) => isVisible && <Note message={text1} tone={props.tone} />,
};

/** Draws what `showToast` is given. Taps go through it to the screen. */
export function ToastHost(): ReactElement {
  // The library fixes its offset as a toast appears, and the screen may change after that.
  const bottom = useSafeAreaInsets().bottom + useBottomBars().height;
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom }]}>
      <Toast config={CONFIG} type="note" position="bottom" bottomOffset={SPACE.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: "hidden", pointerEvents: "none" },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "90%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.floating,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
