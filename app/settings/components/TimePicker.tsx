import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Select, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import { dayPeriods, padNumber } from "@/utils/dates/dates";
import { joinTime, splitTime } from "@/utils/reminders/timeOfDay";

const NOON = 12;

function numbered(
  count: number,
  labelOf: (value: number) => string,
): { value: number; label: string }[] {
  return Array.from({ length: count }, (_, value) => ({ value, label: labelOf(value) }));
}

const HOURS_OF_DAY = numbered(24, padNumber);
const HOURS_OF_PERIOD = numbered(NOON, (hour) => String(hour || NOON));
const MINUTES = numbered(60, padNumber);

interface Props {
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** Hour and minute, with AM and PM where the locale has them. */
export function TimePicker({ value, onChange }: Props): ReactElement {
  const { hour, minute } = splitTime(value);
  const periods = dayPeriods(useDevice().locale);
  const hasPeriods = periods.length > 0;
  const periodStart = hasPeriods && hour >= NOON ? NOON : 0;
  const setHour = (chosen: number): void => onChange(joinTime({ hour: chosen, minute }));

  return (
    <View style={styles.row}>
      <Select
        label="Hour"
        options={hasPeriods ? HOURS_OF_PERIOD : HOURS_OF_DAY}
        value={hour - periodStart}
        onChange={(chosen) => setHour(periodStart + chosen)}
        style={styles.part}
      />
      <Text aria-hidden variant="bodyStrong">
        :
      </Text>
      <Select
        label="Minute"
        options={MINUTES}
        value={minute}
        onChange={(chosen) => onChange(joinTime({ hour, minute: chosen }))}
        style={styles.part}
      />
      {hasPeriods && (
        <Select
          label={periods.join(" or ")}
          options={periods.map((label, index) => ({ value: index * NOON, label }))}
          value={periodStart}
          onChange={(start) => setHour(start + (hour % NOON))}
          style={styles.part}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  part: { flexGrow: 1, minWidth: 80 },
});
