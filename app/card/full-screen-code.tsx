import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Text, useSingleTap, useToastsAbove } from "@/components";
import { FIXED_COLORS, SPACE } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";
import type { CodeWithCard } from "@/hooks/useCodes";
import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import { cardLink } from "@/utils/card/link";

import type { ScreenProps } from "../navigation/routes";
import { CodePlate } from "./components/CodePlate";
import { Square } from "./components/Square";
import { IN_DOUBT_TITLE } from "./useCodeView";
import { useOpenedCode } from "./useOpenedCode";
import { useBrightScreen, useWatchForSwaps } from "./useShowingCode";

function NamedCode({ code }: { code: CodeWithCard }): ReactElement {
  useBrightScreen();
  return (
    <>
      <Text variant="title" centered numberOfLines={3} style={styles.name}>
        {code.shared?.displayName}
      </Text>
      <Square>{(side) => <CodePlate content={cardLink(code.token)} width={side} />}</Square>
    </>
  );
}

export function FullScreenCodeScreen({ navigation }: ScreenProps<"FullScreenCode">): ReactElement {
  const code = useOpenedCode();
  useWatchForSwaps();
  useToastsAbove(0);

  return (
    <Pressable role="button" onPress={useSingleTap(navigation.goBack)} style={styles.screen}>
      <StatusBar style="dark" />
      <SchemeContext value="light">
        {code && !code.inDoubt && !code.hasEnded ? (
          <NamedCode code={code} />
        ) : (
          <Text variant="heading" centered>
            {code?.inDoubt ? IN_DOUBT_TITLE : CODE_INVALID_MESSAGE}
          </Text>
        )}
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
  name: { paddingHorizontal: SPACE.lg },
});
