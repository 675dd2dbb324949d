import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useIsCramped } from "./useIsCramped";

// The header does not scroll, so at the largest text sizes it would leave no room for the screen.
const MAX_TEXT_SCALE = 1.5;
// On a narrow phone, the title's usual size would break such a word in two.
const LONG_WORD = /\S{13}/;

export interface ScreenHeaderProps {
  title: string;
  /** Gives the title as many lines as it needs. Otherwise it is cut after two. */
  wholeTitle?: boolean;
  subtitle?: string;
  /** Shows the button that goes back a screen. */
  back?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

function BackButton(): ReactElement {
  const { goBack } = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.back} />;
}

export function ScreenHeader({
  title,
  wholeTitle,
  subtitle,
  back,
  actions,
}: ScreenHeaderProps): ReactElement {
  const hasLongWord = useIsNarrow() && LONG_WORD.test(title);
  const variant = hasLongWord ? "heading" : "title";
  const fit = { maxFontSizeMultiplier: MAX_TEXT_SCALE, style: styles.text };
  // Between two controls there is no room for a long name, or for any in large text.
  const isStacked = (useIsCramped() || hasLongWord) && back && !!actions;
  const titles = (
    <>
      <Text role="heading" variant={variant} numberOfLines={wholeTitle ? undefined : 2} {...fit}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" color="muted" numberOfLines={2} {...fit}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {back && <BackButton />}
        <View style={styles.titles}>{!isStacked && titles}</View>
        {actions}
      </View>
      {isStacked && titles}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.lg },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  back: { marginStart: -SPACE.md, marginEnd: -SPACE.sm },
  titles: { flex: 1 },
  // Keeps a right-to-left name in line with the words beside it.
  text: { textAlign: "left" },
});
