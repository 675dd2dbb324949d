import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type TextProps } from "react-native";

import { SPACE } from "@/constants/theme";

import { Text } from "./Text";

/** The small line above a panel or a field. */
export function SectionLabel(props: Omit<TextProps, "style">): ReactElement {
  return <Text variant="label" color="muted" style={styles.label} {...props} />;
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel role="heading">{label}</SectionLabel>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs, textAlign: "left" },
  content: { gap: SPACE.sm },
});
