import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Chip, DateField, Field, Panel, Row, Switch, type FieldProps } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/hooks/useServices";
import { localIsoDate } from "@/utils/dates/dates";
import { dateText } from "@/utils/forms/dateText";
import type { PersonText, PlainTextField } from "@/utils/forms/personText";

import { usePersonField } from "../usePersonField";

interface PlainFieldProps extends FieldProps {
  name: PlainTextField;
  /** Where the keyboard's return key leads. */
  next?: PlainTextField;
}

export function PlainField({ name, next, ...props }: PlainFieldProps): ReactElement {
  const { setFocus } = useFormContext<PersonText>();
  const { onChange, ...field } = usePersonField(name);
  return (
    <Field
      // The system would offer the user's own details, and this is someone else.
      autoComplete="off"
      onChangeText={onChange}
      {...(next && {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => setFocus(next),
      })}
      {...field}
      {...props}
    />
  );
}

export function MetDateField({ now }: { now: number }): ReactElement {
  const { value, onChange, ...field } = usePersonField("metDate");
  return (
    <View>
      <DateField label="When you met" value={value} onChange={onChange} {...field} />
      {!value.year && (
        <View style={styles.shortcut}>
          <Chip label="We met today" onPress={() => onChange(dateText(localIsoDate(now)))} />
        </View>
      )}
    </View>
  );
}

export function BirthdayFields(): ReactElement {
  const remindersEnabled = useStore(useAccount().reminders.settings, (state) => state.enabled);
  const birthday = usePersonField("birthday");
  const { value, onChange } = usePersonField("remindersOn");
  return (
    <>
      <DateField label="Birthday" hint="year optional" {...birthday} />
      <Panel>
        <Row
          icon="notifications-outline"
          title="Birthday reminders"
          subtitle={
            value && !remindersEnabled ? "Once you switch on Reminders in the menu" : undefined
          }
          control={<Switch label="Birthday reminders" value={value} onChange={onChange} />}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexDirection: "row", paddingTop: SPACE.xs },
});
