import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Icon, Tappable, Text } from "@/components";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";
import { useDevice } from "@/hooks/useServices";
import { countPassedOver, type Selection } from "@/services/import/selection";

/** Says how many possible matches Select all left unticked, and leads to them. */
export function PassedOver({ selection }: { selection: Selection }): ReactElement | null {
  const palette = usePalette();
  const { languageTag } = useDevice().locale;
  const count = useStore(selection.store, (state) =>
    state.filters.includes("possibleMatch") ? 0 : countPassedOver(state),
  );
  const matches = `${count.toLocaleString(languageTag)} possible ${count === 1 ? "match" : "matches"}`;
  const message = count > 0 ? `${matches} left unticked` : undefined;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Tappable
      onPress={() => selection.showPossibleMatches()}
      style={[styles.bar, { backgroundColor: palette.warningSoft }]}
    >
      <Text variant="secondaryStrong" color="warning" style={styles.message}>
        {message}
      </Text>
      <Icon name="chevron-forward" color="warning" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
