import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { OPACITY, RADIUS, SPACE, type ColorRole } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Variant = "primary" | "secondary" | "danger" | "dangerSecondary" | "plain";

const VARIANTS: Record<Variant, { ink: ColorRole; ground?: ColorRole; edge?: ColorRole }> = {
  primary: { ink: "onPrimary", ground: "primary" },
  secondary: { ink: "text", ground: "card", edge: "border" },
  danger: { ink: "onDanger", ground: "danger" },
  dangerSecondary: { ink: "danger", ground: "card", edge: "border" },
  plain: { ink: "primary" },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where several buttons have the same label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { ink, ground, edge } = VARIANTS[variant];
  const box = ground && [
    styles.box,
    { backgroundColor: palette[ground], borderColor: palette[edge ?? ground] },
  ];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, box, disabled && styles.disabled, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant="bodyStrong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  box: {
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
});
