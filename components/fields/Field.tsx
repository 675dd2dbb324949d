import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { countCharacters } from "@/protocol/text";

import { SectionLabel } from "../Section";
import { Text } from "../Text";
import { FieldError } from "./FieldError";
import { Input, type InputProps } from "./Input";

export interface FieldProps extends Omit<InputProps, "aria-label" | "invalid"> {
  label: string;
  error?: string;
  /** Shows a count of characters against this limit. */
  limit?: number;
  /** Shown under the box, beside the count, such as a chip with a suggestion. */
  below?: ReactNode;
}

export function Field({ label, error, limit, below, ...input }: FieldProps): ReactElement {
  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <Input aria-label={label} invalid={!!error} {...input} />
      {!!below && <FieldError message={error} />}
      <View style={styles.foot}>
        <View style={styles.notes}>
          {below ? <View style={styles.below}>{below}</View> : <FieldError message={error} />}
        </View>
        {limit !== undefined && <Counter text={input.value ?? ""} limit={limit} />}
      </View>
    </View>
  );
}

function Counter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" color={count > limit ? "danger" : "muted"} style={styles.counter}>
      {`${count}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: "row", alignItems: "center" },
  notes: { flex: 1 },
  below: { flexDirection: "row", paddingTop: SPACE.xs },
  counter: { paddingTop: SPACE.xs, paddingStart: SPACE.sm, paddingEnd: SPACE.xs },
});
