import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionLabel, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { fieldOfDraft, isBlank } from "@/utils/card/valueDraft";

import type { SetupLine } from "../useSetupForm";
import { ShareSwitch } from "./ShareSwitch";

interface Props {
  line: SetupLine;
  onSwitch: (on: boolean) => void;
  /** The value's box. */
  children: ReactNode;
}

/** A box with its switch beside it, or under it where the switch would squeeze a date's three boxes. */
export function SetupRow({ line: { draft, on }, onSwitch, children }: Props): ReactElement {
  const field = fieldOfDraft(draft);
  const isStacked = useIsNarrow() && draft.kind === "birthday";
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.box}>
        {draft.kind === "handle" && <SectionLabel aria-hidden>Handle</SectionLabel>}
        {children}
      </View>
      {field !== "displayName" && (
        <View style={isStacked ? styles.switchBelow : styles.switchBeside}>
          <Text aria-hidden variant="label" color="muted">
            Share
          </Text>
          <ShareSwitch field={field} on={on} isEmpty={isBlank(draft)} onChange={onSwitch} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  box: { flex: 1 },
  switchBeside: { alignItems: "center", gap: SPACE.xs + 2, marginEnd: -SPACE.sm },
  switchBelow: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    marginEnd: -SPACE.sm,
  },
});
