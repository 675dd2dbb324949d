import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Text, useToastsAbove } from "@/components";
import { FIXED_COLORS } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";
import { useAccount } from "@/hooks/useServices";
import { cardLink } from "@/utils/card/link";

import type { ScreenProps } from "../navigation/routes";
import { CodePlate } from "./components/CodePlate";
import { Square } from "./components/Square";
import { useBrightScreen, useWatchForCards } from "./useShowingCode";

export function FullScreenCodeScreen({ navigation }: ScreenProps<"FullScreenCode">): ReactElement {
  const token = useStore(useAccount().code.store, ({ live }) => live?.token);
  useBrightScreen();
  useWatchForCards();
  useToastsAbove(0);

  return (
    <Pressable
      role="button"
      aria-label="Your code. Tap to close"
      onPress={() => navigation.isFocused() && navigation.goBack()}
      style={styles.screen}
    >
      <StatusBar style="dark" />
      {!!token && <Square>{(side) => <CodePlate content={cardLink(token)} width={side} />}</Square>}
      <SchemeContext value="light">
        <Text variant="secondary" color="muted">
          Tap to close
        </Text>
      </SchemeContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FIXED_COLORS.white,
  },
});
