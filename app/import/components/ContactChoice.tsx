import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Badge, Chip, ChoiceRow, PanelSlice } from "@/components";
import { SPACE } from "@/constants/theme";
import type { Selection } from "@/services/import/selection";
import type { ContactRow } from "@/utils/contacts/rows";
import { fullName } from "@/utils/people/fields";

import { subtitleOf } from "../wording";

const IN_BOOK = { tone: "success", label: "Already in book" } as const;
const POSSIBLE_MATCH = { tone: "warning", label: "Possible match" } as const;

interface Props {
  row: ContactRow;
  selection: Selection;
  first: boolean;
  last: boolean;
}

/** It follows its own tick, so that a tick redraws no other row. */
export const ContactChoice = memo(function ContactChoice({
  row,
  selection,
  ...place
}: Props): ReactElement {
  const { id } = row.contact;
  const tick = useStore(selection.store, ({ ticks }) => ticks.get(id));
  const possible = row.match?.likeness === "sure" ? undefined : row.match?.person;
  const mark = row.match && (possible ? POSSIBLE_MATCH : IN_BOOK);
  return (
    <PanelSlice {...place}>
      <ChoiceRow
        role="checkbox"
        checked={!!tick}
        title={row.name}
        subtitle={subtitleOf(row)}
        lines={3}
        badge={mark && <Badge {...mark} />}
        onPress={() => selection.toggle(id)}
      />
      {tick && possible && (
        <View role="radiogroup" aria-label={`How to import ${row.name}`} style={styles.choices}>
          <Chip
            role="radio"
            label="Add as new"
            selected={tick.updateId !== possible.id}
            onPress={() => selection.resolve(id, undefined)}
          />
          <Chip
            role="radio"
            label={`Update ${fullName(possible)}`}
            selected={tick.updateId === possible.id}
            onPress={() => selection.resolve(id, possible.id)}
          />
        </View>
      )}
    </PanelSlice>
  );
});

const styles = StyleSheet.create({
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.sm,
    paddingStart: 52,
    paddingEnd: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
