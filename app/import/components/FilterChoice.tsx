import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Chip, ChoiceRow, Dialog } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { Selection } from "@/services/import/selection";
import type { RowFilter } from "@/utils/contacts/filters";

import { FILTERS } from "../wording";

const NAMES = Object.keys(FILTERS) as RowFilter[];

export function FilterChoice({ selection }: { selection: Selection }): ReactElement {
  const filters = useStore(selection.store, (state) => state.filters);
  const isNarrow = useIsNarrow();
  const [isOpen, setOpen] = useState(false);
  const [chosen, setChosen] = useState(filters);

  function open(): void {
    Keyboard.dismiss();
    setChosen(filters);
    setOpen(true);
  }

  function toggle(name: RowFilter): void {
    setChosen(chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name]);
  }

  function apply(): void {
    selection.filter(chosen);
    setOpen(false);
  }

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : "filter"}
        label={filters.length > 0 ? `Filter (${filters.length})` : "Filter"}
        selected={filters.length > 0}
        onPress={open}
      />
      <Dialog
        visible={isOpen}
        title="Filter"
        confirmLabel="Apply"
        onConfirm={apply}
        onCancel={() => setOpen(false)}
      >
        <View style={styles.choices}>
          {NAMES.map((name) => (
            <ChoiceRow
              key={name}
              role="checkbox"
              checked={chosen.includes(name)}
              onPress={() => toggle(name)}
              {...FILTERS[name]}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACE.lg },
});
