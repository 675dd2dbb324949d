import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

// In a wide window, this leaves room for the name above a code.
const MOST_OF_HEIGHT = 0.8;

/** As wide as there is room for, with its side handed to what it holds. */
export function Square({ children }: { children: (side: number) => ReactElement }): ReactElement {
  const [side, setSide] = useState(0);
  const maxWidth = useWindowDimensions().height * MOST_OF_HEIGHT;
  return (
    <View
      onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width)}
      style={[styles.square, { maxWidth }]}
    >
      {side > 0 && children(side)}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: "100%", aspectRatio: 1 },
});
