import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Panel, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import type { SharedCard } from "@/protocol/card";
import { fieldsOf, labelOf } from "@/utils/card/describe";

const WIDEST_PLATE = 440;
const LONGEST_LARGE_NAME = 24;

function SharedFields({ card, lead }: { card: SharedCard; lead: string }): ReactElement {
  const fields = fieldsOf(card);
  return (
    <View role="group" aria-label="What a scan shares" style={[styles.inset, styles.fields]}>
      <Text variant="caption" color="muted" centered style={styles.fullLine}>
        {`${lead} ${fields.length > 0 ? "your name and" : "only your name"}`}
      </Text>
      {fields.map(labelOf).map(({ name, icon }) => (
        <Badge key={name} label={name} icon={icon} />
      ))}
    </View>
  );
}

interface Props {
  /** The owner's name, for as long as the code gives none. */
  name: string;
  /** What the code gives, if anything. */
  shared: SharedCard | null;
  /** Begins the line that lists it, such as "A scan shares". */
  lead: string;
  /** The code, or its cover. */
  children: ReactNode;
}

export function CodePanel({ name, shared, lead, children }: Props): ReactElement {
  const shownName = shared?.displayName ?? name;
  const variant = shownName.length > LONGEST_LARGE_NAME ? "heading" : "title";
  return (
    <Panel padded style={styles.panel}>
      <Text variant={variant} centered numberOfLines={2} style={styles.inset}>
        {shownName}
      </Text>
      <View style={styles.code}>{children}</View>
      {shared && <SharedFields card={shared} lead={lead} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The plate brings its own margin, and a dense code needs the panel's whole width.
  panel: { alignItems: "center", paddingHorizontal: 0 },
  inset: { alignSelf: "stretch", paddingHorizontal: SPACE.md },
  code: { width: "100%", maxWidth: WIDEST_PLATE },
  fields: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACE.sm },
  fullLine: { width: "100%" },
});
