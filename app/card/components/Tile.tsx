import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconDisc, Tappable, Text, type IconName } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function Tile({ icon, label, onPress }: Props): ReactElement {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.tile, colors]}>
      <IconDisc name={icon} />
      <Text variant="label" centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
