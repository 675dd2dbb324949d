import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Badge, Chip, ChoiceRow, PanelSlice } from "@/components";
import { SPACE } from "@/constants/theme";
import type { Selection, Tick } from "@/services/import/selection";
import type { ContactRow } from "@/utils/contacts/rows";
import type { Match } from "@/utils/identity/matches";
import { fullName } from "@/utils/people/fields";

import { subtitleOf } from "../wording";

const IN_BOOK = { tone: "success", label: "Already in book" } as const;
const POSSIBLE_MATCH = { tone: "warning", label: "Possible match" } as const;

interface QuestionProps {
  name: string;
  match: Match;
  tick: Tick;
  onAnswer: (tick: Tick) => void;
}

/** Whether a ticked contact is the person that it is marked with. The mark sets the first answer. */
function MatchQuestion({ name, match, tick, onAnswer }: QuestionProps): ReactElement {
  const { id } = match.person;
  const updates = tick.updateId === id || (match.isSure && tick.apartFromId !== id);
  return (
    <View role="radiogroup" aria-label={`How to import ${name}`} style={styles.choices}>
      <Chip
        role="radio"
        label="Add as new"
        selected={!updates}
        onPress={() => onAnswer({ apartFromId: id })}
      />
      <Chip
        role="radio"
        label={`Update ${fullName(match.person)}`}
        selected={updates}
        onPress={() => onAnswer({ updateId: id })}
      />
    </View>
  );
}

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
  const { match } = row;
  const mark = match && (match.isSure ? IN_BOOK : POSSIBLE_MATCH);
  return (
    <PanelSlice {...place}>
      <ChoiceRow
        role="checkbox"
        checked={!!tick}
        title={row.name}
        subtitle={subtitleOf(row)}
        lines={4}
        badge={mark && <Badge {...mark} />}
        onPress={() => selection.toggle(id)}
      />
      {tick && match && (
        <MatchQuestion
          name={row.name}
          match={match}
          tick={tick}
          onAnswer={(answer) => selection.resolve(id, answer)}
        />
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
