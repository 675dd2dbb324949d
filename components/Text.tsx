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
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color: palette[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a word that is wider than its row break, in a browser as on a phone.
  text: { minWidth: 0 },
  centered: { textAlign: "center" },
});
