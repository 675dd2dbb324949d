import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Button, Panel, Text, useIsCramped } from "@/components";
import { SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import { formatIsoDate } from "@/utils/dates/dates";

// A longer line in the largest type would push the person's details off the screen.
const LONGEST_HEADLINE = 60;

interface Props {
  person: Person;
  onAdd: () => void;
}

export function MeetingPanel({ person, onAdd }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const { howMet, howMetSuggested, metDate, metPlace, tags } = person;
  // The line that a scan suggests holds the date already.
  const date = metDate && !howMetSuggested && formatIsoDate(metDate, languageTag);
  const whenAndWhere = [date, metPlace].filter(Boolean).join(" · ");
  // In large text, a headline would break long words in two.
  const variant = useIsCramped() || howMet.length > LONGEST_HEADLINE ? "heading" : "headline";

  return (
    <Panel padded style={styles.panel}>
      <Text variant="caption" color="muted">
        How you met
      </Text>
      {howMet ? (
        <Text selectable variant={variant}>
          {howMet}
        </Text>
      ) : (
        <Button
          variant="plain"
          icon="add"
          label="Add how you met"
          onPress={onAdd}
          style={styles.add}
        />
      )}
      {!!whenAndWhere && (
        <Text variant="secondary" color="muted">
          {whenAndWhere}
        </Text>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  add: { alignSelf: "flex-start" },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: SPACE.xs },
});
