import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Fills it with the primary colour, and is the state of a checkbox or a radio. */
  selected?: boolean;
  role?: "button" | "checkbox" | "radio";
  "aria-label"?: string;
}

export function Chip({
  label,
  icon,
  selected = false,
  role = "button",
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const ink = selected ? "onPrimary" : "text";
  const colors = selected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, colors]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: 280, paddingVertical: SPACE.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
