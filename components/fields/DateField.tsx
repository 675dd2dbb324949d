import { useMemo, type ReactElement, type Ref } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlexStyle,
  type TextInput,
} from "react-native";

import { SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import { monthNames } from "@/utils/dates/dates";
import type { DateText } from "@/utils/forms/dateText";

import { SectionLabel } from "../Section";
import { FieldError } from "./FieldError";
import { Input, KEYPADS } from "./Input";
import { Select } from "./Select";

interface Props {
  label: string;
  /** A few words after the label, such as "year optional". */
  hint?: string;
  value: DateText;
  onChange: (value: DateText) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Day, month and year apart, since the system's date pickers cannot leave the year out. */
export function DateField({ label, hint, value, onChange, error, ref }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const { fontScale } = useWindowDimensions();
  // With large text the boxes wrap instead of cutting their contents off.
  const boxOf = (width: number): FlexStyle => ({ flexGrow: width, flexBasis: width * fontScale });
  const months = useMemo(
    () => [
      { value: "", label: "Not set" },
      ...monthNames(languageTag).map((name, index) => ({ value: String(index + 1), label: name })),
    ],
    [languageTag],
  );

  return (
    <View>
      <SectionLabel>{hint ? `${label} · ${hint}` : label}</SectionLabel>
      <View style={styles.parts}>
        <Input
          ref={ref}
          aria-label={`${label}, day`}
          placeholder="Day"
          invalid={!!error}
          value={value.day}
          onChangeText={(day) => onChange({ ...value, day })}
          style={[styles.number, boxOf(46)]}
          {...KEYPADS.number}
        />
        <Select
          title="Month"
          label={`${label}, month`}
          placeholder="Month"
          options={months}
          value={value.month}
          onChange={(month) => onChange({ ...value, month })}
          style={boxOf(124)}
        />
        <Input
          aria-label={`${label}, year`}
          placeholder="Year"
          invalid={!!error}
          value={value.year}
          onChangeText={(year) => onChange({ ...value, year })}
          style={[styles.number, boxOf(60)]}
          {...KEYPADS.number}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  number: { paddingHorizontal: SPACE.xs, textAlign: "center" },
});
