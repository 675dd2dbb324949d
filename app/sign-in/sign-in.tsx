import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Mark, PrivacyLink, Text } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import type { SignedOutState } from "@/services/session/phase";

import { CodeStep } from "./components/CodeStep";
import { EmailStep } from "./components/EmailStep";
import { SignedOutNotice } from "./components/SignedOutNotice";
import { WaitingCardNotice } from "./components/WaitingCardNotice";

// Keeps the field's error and the button under it above the keyboard.
const ROOM_UNDER_CARET = 140;
const WELCOME_SHARE_OF_HEIGHT = 0.38;

export function SignInScreen({ ending, unsent }: SignedOutState): ReactElement {
  const { signInCodes } = useServices().session;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height * WELCOME_SHARE_OF_HEIGHT;
  const [awaited, setAwaited] = useState(() => signInCodes.latest());
  const returning = ending && ending.kind !== "deleted" ? ending : unsent;
  const [email, setEmail] = useState((awaited ?? returning)?.email ?? "");
  const sheet = { backgroundColor: palette.sheet, paddingBottom: insets.bottom + SPACE.lg };

  return (
    <View style={[styles.screen, { backgroundColor: palette.band, paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.welcome, { minHeight }]}>
          <Mark />
          <Text role="heading" variant="display" style={styles.name}>
            Evermet
          </Text>
          <Text color="muted">
            Your private book of everyone you have ever met, and how you met them.
          </Text>
        </View>
        <View style={[styles.sheet, sheet]}>
          <WaitingCardNotice />
          <SignedOutNotice ending={ending} unsent={unsent} isCodeStep={!!awaited} />
          {awaited ? (
            <CodeStep awaited={awaited} onChangeAddress={() => setAwaited(undefined)} />
          ) : (
            <EmailStep email={email} onChangeEmail={setEmail} onAwaitCode={setAwaited} />
          )}
          <View style={styles.promise}>
            <Text variant="caption" color="muted" centered>
              No feed, no followers, no public profile.
            </Text>
            <PrivacyLink />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  welcome: {
    justifyContent: "flex-end",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  name: { marginTop: SPACE.md },
  sheet: {
    flexGrow: 1,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  promise: { marginTop: "auto", paddingTop: SPACE.md },
});
