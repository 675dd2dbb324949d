import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AVATAR_COLORS, RADIUS } from "@/constants/theme";
import { initialsOf } from "@/utils/text/initials";

import { Icon } from "./Icon";
import { Text } from "./Text";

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
