import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { DOUBLE_TAP_MS, TOUCH_SIZE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";

interface Props {
  /** Names the screen that is in front. */
  screenKey: string | undefined;
  children: ReactNode;
}

/** After a change of screen, briefly covers the line last tapped, so a double tap acts once. */
export function SecondTapShield({ screenKey, children }: Props): ReactElement {
  const { clock } = useDevice();
  const tappedY = useRef<number>(undefined);
  const [top, setTop] = useState<number>();

  useLayoutEffect(() => {
    setTop(tappedY.current);
    return clock.after(DOUBLE_TAP_MS, () => setTop(undefined));
  }, [clock, screenKey]);

  function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
    tappedY.current = nativeEvent.pageY;
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteTap} style={styles.fill}>
      {children}
      {top !== undefined && (
        <View onStartShouldSetResponder={() => true} style={[styles.shield, { top }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: "absolute", width: "100%", height: TOUCH_SIZE, marginTop: -TOUCH_SIZE / 2 },
});
