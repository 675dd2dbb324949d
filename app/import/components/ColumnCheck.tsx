import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, LongList, Menu, PanelSlice, Row, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import type { FileSource, FileStep } from "@/services/import/fileSource";
import { COLUMN_USES, type ColumnUse } from "@/utils/contactFiles/columnUses";

import { TableQuestion } from "./TableQuestion";

const USES = Object.keys(COLUMN_USES) as ColumnUse[];

function Use({ use }: { use: ColumnUse }): ReactElement {
  const color = use === "skip" ? "muted" : "primary";
  return (
    <View style={styles.use}>
      <Text variant="secondaryStrong" color={color} style={styles.useName}>
        {COLUMN_USES[use]}
      </Text>
      <Icon name="chevron-down" size={16} color={color} />
    </View>
  );
}

interface Props {
  file: FileSource;
  step: Extract<FileStep, { kind: "columns" }>;
}

/** Each column of a table that no known app wrote, with a sample and our guess, to be corrected. */
export function ColumnCheck({ file, step: { name, table, error } }: Props): ReactElement {
  const { columns } = table;
  const [edited, setEdited] = useState({ index: 0, isOpen: false });
  const choices = USES.map((use) => ({
    label: COLUMN_USES[use],
    checked: use === columns[edited.index]?.use,
    onPress: () => file.changeColumn(edited.index, { use }),
  }));

  return (
    <TableQuestion file={file} subtitle="Check the columns" error={error} scroll={false}>
      <LongList
        data={columns}
        keyExtractor={({ position }) => String(position)}
        ListHeaderComponent={
          <Text variant="secondary" color="muted" style={styles.explanation}>
            This is how Evermet would read {name}. Tap a column to change what it is.
          </Text>
        }
        renderItem={({ item: { title, sample, use }, index }) => (
          <PanelSlice first={index === 0} last={index === columns.length - 1}>
            <Row
              title={title}
              subtitle={sample}
              lines={2}
              accessory={<Use use={use} />}
              onPress={() => setEdited({ index, isOpen: true })}
            />
          </PanelSlice>
        )}
      />
      <Menu
        visible={edited.isOpen}
        title="What is this column?"
        items={choices}
        onClose={() => setEdited({ ...edited, isOpen: false })}
      />
    </TableQuestion>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
  use: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  useName: { flexShrink: 1, textAlign: "right" },
});
