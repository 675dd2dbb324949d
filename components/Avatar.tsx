import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AVATAR_COLORS, RADIUS } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

const FIRST_LETTER = /^\p{L}\p{M}*/u;

function initialsOf(name: string): string {
  const [first = "", ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER) ?? []);
  // In a script without capitals, two letters side by side would read as a word.
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return hasCapitals ? (first + (others.at(-1) ?? "")).toUpperCase() : first;
}

function colorOf(name: string): string | undefined {
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return AVATAR_COLORS[sum % AVATAR_COLORS.length];
}

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colorOf(name) }]}>
      {initials ? (
        <Text variant="bodyStrong" color="onBrand" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" color="onBrand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
