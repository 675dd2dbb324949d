import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Icon, Section, Tappable, Text, useToastedAction } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/hooks/useServices";
import type { ThemeChoice } from "@/services/appearance";

// Three fit across the narrowest phone. With larger text they wrap.
const TILE_WIDTH = 84;

const CHOICES = [
  { choice: "system", name: "System", icon: "contrast" },
  { choice: "light", name: "Light", icon: "sunny" },
  { choice: "dark", name: "Dark", icon: "moon" },
] as const;

export function AppearanceSection(): ReactElement {
  const palette = usePalette();
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  const { appearance } = useServices();
  const chosen = useStore(appearance.store, ({ choice }) => choice);
  const choose = useToastedAction((choice: ThemeChoice) => appearance.choose(choice));
  const plain = { backgroundColor: palette.card, borderColor: palette.border };
  const marked = { backgroundColor: palette.primarySoft, borderColor: palette.primary };

  return (
    <Section label="Appearance">
      <View role="radiogroup" aria-label="Appearance" style={styles.tiles}>
        {CHOICES.map(({ choice, name, icon }) => {
          const checked = choice === chosen;
          const ink = checked ? "primary" : "text";
          return (
            <Tappable
              key={choice}
              role="radio"
              aria-checked={checked}
              onPress={() => choose(choice)}
              style={[styles.tile, { flexBasis }, checked ? marked : plain]}
            >
              <Icon name={checked ? icon : `${icon}-outline`} color={ink} />
              <Text variant="secondaryStrong" color={ink}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
