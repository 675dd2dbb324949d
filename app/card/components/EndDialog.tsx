import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, DateField, Dialog } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import type { CodeWithCard } from "@/hooks/useCodes";
import { useOpenForm } from "@/hooks/useOpenForm";
import { useAccount } from "@/hooks/useServices";
import { readEnd, type EndChoice } from "@/utils/card/codeEnd";
import { localIsoDate } from "@/utils/dates/dates";
import { dateText } from "@/utils/forms/dateText";

const CHOICES: [EndChoice, string][] = [
  ["never", "Never"],
  ["day", "In a day"],
  ["week", "In a week"],
  ["date", "On a date"],
];

interface Props {
  code: CodeWithCard;
  onClose: () => void;
}

/** Sets when a code stops working. It is open for as long as it is mounted. */
export function EndDialog({ code, onClose }: Props): ReactElement {
  const { codes } = useAccount();
  const [choice, setChoice] = useState<EndChoice>(code.endsAt ? "date" : "never");
  const [date, setDate] = useState(() =>
    dateText(localIsoDate(code.endsAt ? Date.parse(code.endsAt) : codes.now())),
  );
  const save = useAction(async () => {
    const endsAt = readEnd(choice, date, codes.now());
    if (endsAt !== code.endsAt || code.inDoubt) await codes.setEnd(code.id, endsAt);
    onClose();
  });
  useOpenForm();

  return (
    <Dialog
      visible
      icon="time-outline"
      title={`When should your ${code.label} stop working?`}
      message="After that, nobody can scan it or refresh from it. People who saved your card keep what they have."
      confirmLabel="Save"
      cancelLabel={code.inDoubt && save.error ? "Close" : "Cancel"}
      busy={save.busy}
      error={save.error}
      onConfirm={save.run}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label="Stops working" style={styles.choices}>
        {CHOICES.map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === choice}
            onPress={() => {
              save.clearError();
              setChoice(value);
            }}
          />
        ))}
      </View>
      {choice === "date" && (
        <DateField
          label="Last day"
          value={date}
          onChange={(typed) => {
            save.clearError();
            setDate(typed);
          }}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
