import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { DateField, Field, HandleField, KEYPADS, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsSettled } from "@/hooks/useIsSettled";
import { useDevice } from "@/hooks/useServices";
import type { HandlePlatform } from "@/protocol/handle";
import type { ValueDraft } from "@/utils/card/valueDraft";
import { looksIncomplete } from "@/utils/phones/phones";

const TEXT_BOXES = {
  displayName: { label: "Your name", autoComplete: "name", ...KEYPADS.name },
  phone: { label: "Phone", autoComplete: "tel", ...KEYPADS.phone },
  email: { label: "Email", autoComplete: "email", ...KEYPADS.email },
  city: { label: "City", ...KEYPADS.name },
} as const;

const INCOMPLETE_HINT = "This number doesn't look complete.";

/** Appears once typing pauses, and then stays for as long as digits are missing. */
function IncompletePhoneHint({ text }: { text: string }): ReactElement | null {
  const isPaused = useIsSettled(text);
  const [isShown, setShown] = useState(false);
  if (isPaused && !isShown) setShown(true);
  useAnnouncement(isShown ? INCOMPLETE_HINT : undefined);
  if (!isShown) return null;
  return (
    <Text role="status" variant="secondary" color="warning" style={styles.hint}>
      {INCOMPLETE_HINT}
    </Text>
  );
}

interface Props {
  draft: ValueDraft;
  onChange: (draft: ValueDraft) => void;
  /** The platforms that a handle can take. A card has one handle for each. */
  platforms: readonly HandlePlatform[];
  error: string | undefined;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

/** The box for any one of the card's values. */
export function ValueInput({ draft, onChange, platforms, ...input }: Props): ReactElement {
  const { region } = useDevice().locale;
  switch (draft.kind) {
    case "birthday":
      return (
        <DateField
          label="Birthday"
          hint="year optional"
          value={draft.date}
          onChange={(date) => onChange({ ...draft, date })}
          {...input}
        />
      );
    case "handle":
      return (
        <HandleField
          label="Handle"
          platforms={platforms}
          value={draft}
          onChange={(handle) => onChange({ ...draft, ...handle })}
          {...input}
        />
      );
    default:
      return (
        <View>
          <Field
            value={draft.text}
            onChangeText={(text) => onChange({ ...draft, text })}
            {...TEXT_BOXES[draft.kind]}
            {...input}
          />
          {draft.kind === "phone" && looksIncomplete(draft.text, region) && (
            <IncompletePhoneHint text={draft.text} />
          )}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
