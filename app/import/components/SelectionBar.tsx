import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Chip, Text } from "@/components";
import { SPACE, TOUCH_SIZE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import { bulkActionOf } from "@/services/import/selection";

import { FilterChoice } from "./FilterChoice";
import { TextAction } from "./TextAction";

const BULK_LABELS = { selectAll: "Select all", clear: "Clear" };

export function SelectionBar({
  visit: { list, selection },
}: {
  visit: ContactImport;
}): ReactElement {
  const { languageTag } = useDevice().locale;
  const isReading = useStore(list.store, ({ reading }) => reading === "underWay");
  const state = useStore(selection.store);
  const { ticks, reviewed, handPicked } = state;
  const action = bulkActionOf(state);

  return (
    <View style={styles.bar}>
      {(ticks.size > 0 || reviewed) && (
        <View style={styles.selected}>
          <Chip
            role="checkbox"
            icon={reviewed && "close"}
            label={`Selected (${ticks.size.toLocaleString(languageTag)})`}
            selected={!!reviewed}
            onPress={() => selection.review(!reviewed)}
          />
        </View>
      )}
      {!reviewed && <FilterChoice selection={selection} />}
      {/* Until the list is whole, "all" would quietly mean only some. */}
      {isReading ? (
        <Text variant="secondary" color="muted" style={styles.text}>
          Loading more…
        </Text>
      ) : (
        <View style={styles.actions}>
          {!!handPicked?.size && <TextAction label="Undo" onPress={() => selection.undoBulk()} />}
          {action && <TextAction label={BULK_LABELS[action]} onPress={() => selection[action]()} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    minHeight: TOUCH_SIZE,
    marginVertical: -SPACE.sm,
  },
  selected: { flexShrink: 1, marginEnd: SPACE.sm },
  actions: { flexDirection: "row", marginStart: "auto" },
  text: { marginStart: "auto", paddingHorizontal: SPACE.xs },
});
