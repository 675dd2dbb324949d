import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge, Notice, Panel, Row, Section, Text } from "@/components";
import { useDevice } from "@/hooks/useServices";
import { describeChange, lookOf } from "@/utils/card/describe";
import type { DetailChange } from "@/utils/people/merge";

// Longer values get a line each, so that a number is not broken in two.
const CHARACTERS_ON_ONE_LINE = 16;

function ChangeRow({ change }: { change: DetailChange }): ReactElement {
  const { field, from, to } = describeChange(change, useDevice().locale.languageTag);
  const { name, icon } = lookOf(field);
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

export function ChangeList({ changes }: { changes: DetailChange[] }): ReactElement {
  if (changes.length === 0) {
    return (
      <Notice icon="checkmark-circle-outline" message="This card has nothing new for your entry." />
    );
  }
  return (
    <>
      <Section label="What changes">
        <Panel>
          {changes.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </Panel>
      </Section>
      <Notice icon="shield-checkmark-outline" message="Your notes and tags stay as they are." />
    </>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: "line-through" },
});
