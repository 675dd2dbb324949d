import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ChoiceRow, Panel, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { FileSource, FileStep } from "@/services/import/fileSource";
import { formatBirthday } from "@/utils/birthdays/birthdays";

import { TableQuestion } from "./TableQuestion";

const ORDERS = [
  ["dayFirst", "Day first"],
  ["monthFirst", "Month first"],
] as const;
const QUESTION = "Day or month first?";

interface Props {
  file: FileSource;
  step: Extract<FileStep, { kind: "dates" }>;
}

export function DateOrderQuestion({ file, step: { table, question } }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const { title, dateOrder } = table.columns[question.index] ?? {};
  return (
    <TableQuestion file={file} subtitle={QUESTION} isUnanswered={!dateOrder}>
      <Text style={styles.explanation}>
        The dates under “{title}” can be read in two ways. Which date is {question.sample}?
      </Text>
      <Panel role="radiogroup" aria-label={QUESTION}>
        {ORDERS.map(([order, name]) => {
          const { day, month, year } = question[order];
          return (
            <ChoiceRow
              key={order}
              role="radio"
              checked={order === dateOrder}
              title={formatBirthday({ day, month, year: year ?? undefined }, languageTag)}
              subtitle={name}
              onPress={() => file.changeColumn(question.index, { dateOrder: order })}
            />
          );
        })}
      </Panel>
    </TableQuestion>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACE.xs },
});
