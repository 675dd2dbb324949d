import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { TYPE_SCALE, type ColorRole, type TextVariant } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      style={[TYPE_SCALE[variant], { color: palette[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
