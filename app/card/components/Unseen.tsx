import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Takes up the room that its content needs, at any width and text size, and shows nothing. */
export function Unseen({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.unseen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: "none" },
});
