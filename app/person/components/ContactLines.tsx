import type { ReactElement } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  Button,
  FieldError,
  HandleField,
  IconButton,
  Input,
  KEYPADS,
  Section,
  Select,
} from "@/components";
import { SPACE } from "@/constants/theme";
import type { PersonText } from "@/utils/forms/personText";
import { DEFAULT_PHONE_LABEL } from "@/utils/people/fields";

import { listError, type ListName } from "../formErrors";
import { usePersonField } from "../usePersonField";

const LABELS = {
  phone: [DEFAULT_PHONE_LABEL, "Home", "Work", "Other"],
  email: ["Home", "Work", "Other"],
} as const;

const TEXT_WIDTH = 170;
const PLACEHOLDERS = { phone: "Number", email: "Address" };

interface LinesProps {
  name: ListName;
  /** What one line holds, such as "Phone". */
  noun: string;
  blank: PersonText[ListName][number];
  renderLine: (index: number, label: string) => ReactElement;
}

function Lines({ name, noun, blank, renderLine }: LinesProps): ReactElement {
  const { fields, append, remove } = useFieldArray<PersonText, ListName>({ name });
  const { errors } = useFormState<PersonText>({ name });
  return (
    <Section label={`${noun}s`}>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.line}>
          <View style={styles.boxes}>{renderLine(index, `${noun} ${index + 1}`)}</View>
          <IconButton
            icon="remove-circle-outline"
            color="danger"
            label={`Remove ${noun.toLowerCase()} ${index + 1}`}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      <FieldError message={listError(errors, name)} />
      <Button
        variant="plain"
        icon="add-circle-outline"
        label={`Add ${noun.toLowerCase()}`}
        onPress={() => append(blank)}
        style={styles.add}
      />
    </Section>
  );
}

interface LabelledLineProps {
  kind: keyof typeof LABELS;
  index: number;
  label: string;
}

function LabelledLine({ kind, index, label }: LabelledLineProps): ReactElement {
  const { value, onChange, error, ref } = usePersonField(`${kind}s.${index}.typed`);
  const flexBasis = TEXT_WIDTH * useWindowDimensions().fontScale;
  // An imported entry may have a label of its own.
  const labels = [...new Set([...LABELS[kind], value.label])].filter(Boolean);
  return (
    <>
      <View style={styles.parts}>
        <Select
          label={`${label}, label`}
          title="Label"
          placeholder="Label"
          options={labels.map((name) => ({ value: name, label: name }))}
          value={value.label}
          onChange={(name) => onChange({ ...value, label: name })}
          style={styles.label}
        />
        <Input
          ref={ref}
          aria-label={label}
          placeholder={PLACEHOLDERS[kind]}
          autoComplete="off"
          invalid={!!error}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          style={[styles.text, { flexBasis }]}
          {...KEYPADS[kind]}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}

function HandleLine({ index, label }: { index: number; label: string }): ReactElement {
  return <HandleField label={label} {...usePersonField(`handles.${index}.typed`)} />;
}

export function PhoneLines(): ReactElement {
  return (
    <Lines
      name="phones"
      noun="Phone"
      blank={{ typed: { label: LABELS.phone[0], text: "" } }}
      renderLine={(index, label) => <LabelledLine kind="phone" index={index} label={label} />}
    />
  );
}

export function EmailLines(): ReactElement {
  return (
    <Lines
      name="emails"
      noun="Email"
      blank={{ typed: { label: LABELS.email[0], text: "" } }}
      renderLine={(index, label) => <LabelledLine kind="email" index={index} label={label} />}
    />
  );
}

export function HandleLines(): ReactElement {
  return (
    <Lines
      name="handles"
      noun="Handle"
      blank={{ typed: { platform: "instagram", text: "" } }}
      renderLine={(index, label) => <HandleLine index={index} label={label} />}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start" },
  boxes: { flex: 1 },
  remove: { marginTop: 2, marginEnd: -SPACE.sm },
  add: { alignSelf: "flex-start", marginVertical: -SPACE.xs, paddingHorizontal: SPACE.xs },
  parts: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  // Side by side the text takes the spare room. Wrapped on a narrow phone, each fills its line.
  label: { flexGrow: 1, minWidth: 96, maxWidth: "100%" },
  text: { flexGrow: 100 },
});
