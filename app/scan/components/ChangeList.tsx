import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge, Notice, Panel, Row, Section, Text } from "@/components";
import { useDevice } from "@/hooks/useServices";
import { describeChange, labelOf } from "@/utils/card/describe";
import type { DetailChange } from "@/utils/people/details";

// Longer values get a line each, so that a number is not broken in two.
const CHARACTERS_ON_ONE_LINE = 16;

function ChangeRow({ change }: { change: DetailChange }): ReactElement {
  const { field, from, to } = describeChange(change, useDevice().locale.languageTag);
  const { name, icon } = labelOf(field);
  const gap = `${from}${to}`.length > CHARACTERS_ON_ONE_LINE ? "\n" : "  ";
  return (
    <Row
      role="group"
      aria-label={from ? `${name} changes from ${from} to ${to}` : `${name} is new: ${to}`}
      icon={icon}
      overline={name}
      title={
        <>
          <Text color="muted" style={styles.replaced}>
            {from}
          </Text>
          {from ? gap + to : to}
        </>
      }
      badge={from ? <Badge tone="warning" label="Changed" /> : <Badge tone="success" label="New" />}
    />
  );
}

interface Props {
  changes: DetailChange[];
  addsToNotes: boolean;
}

export function ChangeList({ changes, addsToNotes }: Props): ReactElement {
  if (changes.length === 0 && !addsToNotes) {
    return (
      <Notice icon="checkmark-circle-outline" message="This has nothing new for your entry." />
    );
  }
  return (
    <>
      {changes.length > 0 && (
        <Section label="What changes">
          <Panel>
            {changes.map((change, index) => (
              <ChangeRow key={index} change={change} />
            ))}
          </Panel>
        </Section>
      )}
      <Notice
        icon="shield-checkmark-outline"
        message={
          addsToNotes
            ? "What differs or has no field goes to their notes. What you wrote stays."
            : "What you wrote stays as it is."
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: "line-through" },
});
