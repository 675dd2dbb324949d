import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type AccessibilityProps } from "react-native";

import { OPACITY, SPACE, type ColorRole } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { usePalette } from "@/hooks/usePalette";

import { useSingleTap } from "./DoubleTapShield";
import { IconDisc, type IconName } from "./Icon";
import { Text } from "./Text";

export interface RowProps extends Pick<AccessibilityProps, "role" | "aria-label" | "aria-checked"> {
  /** Drawn on a tinted disc. */
  icon?: IconName;
  /** Anything else before the text, such as an avatar. */
  leading?: ReactNode;
  /** Names the value in `title`. */
  overline?: string;
  title: ReactNode;
  titleColor?: ColorRole;
  subtitle?: string;
  /** Cuts the title and the subtitle short. They wrap otherwise. */
  lines?: number;
  /** Stands after the text, or under it where it would squeeze it. */
  badge?: ReactNode;
  /** An icon or a count after the text. A tap on it is a tap on the row. */
  accessory?: ReactNode;
  /** A switch or a button at the end, which takes its own taps. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({
  icon,
  leading,
  overline,
  title,
  titleColor,
  subtitle,
  lines,
  badge,
  accessory,
  control,
  onPress,
  disabled,
  ...accessibility
}: RowProps): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const press = useSingleTap(onPress);
  const trailing = accessory || (!isNarrow && badge);
  const bodyStyle = [styles.body, !!control && styles.beforeControl, disabled && styles.disabled];
  const fit = { numberOfLines: lines, style: styles.text };
  const body = (
    <>
      {icon ? <IconDisc name={icon} /> : leading}
      <View style={styles.texts}>
        {!!overline && (
          <Text variant="caption" color="muted">
            {overline}
          </Text>
        )}
        <Text variant={overline ? "body" : "bodyStrong"} color={titleColor} {...fit}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="muted" {...fit}>
            {subtitle}
          </Text>
        )}
        {isNarrow && !!badge && <View style={styles.badgeBelow}>{badge}</View>}
      </View>
      {!!trailing && <View style={styles.accessory}>{trailing}</View>}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={press}
          style={({ pressed }) => [bodyStyle, pressed && { backgroundColor: palette.pressed }]}
          {...accessibility}
        >
          {body}
        </Pressable>
      ) : (
        <View accessible style={bodyStyle} {...accessibility}>
          {body}
        </View>
      )}
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  beforeControl: { paddingEnd: SPACE.xs },
  disabled: { opacity: OPACITY.disabled },
  texts: { flex: 1 },
  // Keeps a right-to-left name beside its avatar.
  text: { textAlign: "left" },
  badgeBelow: { flexDirection: "row", paddingTop: SPACE.xs },
  accessory: { maxWidth: "45%" },
  control: { flexDirection: "row", alignItems: "center", paddingEnd: SPACE.xs },
});
