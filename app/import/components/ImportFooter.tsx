import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { ErrorNotice, FieldError, IconButton, Input, useIsCramped } from "@/components";
import { SPACE, TYPE_SCALE } from "@/constants/theme";
import type { Action } from "@/hooks/useAction";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { Selection } from "@/services/import/selection";
import type { Batch } from "@/utils/contacts/apply";

import { ImportButton } from "./ImportButton";

interface BatchFieldProps {
  name: keyof Batch;
  label: string;
  control: Control<Batch>;
  autoFocus?: boolean;
  onFocus: () => void;
}

function BatchField({ name, label, control, ...input }: BatchFieldProps): ReactElement {
  const { field, fieldState } = useController({ name, control });
  const { ref, value, onChange } = field;
  const isCramped = useIsCramped();
  const fullLabel = `${label} (optional)`;
  return (
    <View style={styles.field}>
      <Input
        ref={ref}
        aria-label={fullLabel}
        placeholder={isCramped ? label : fullLabel}
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
        invalid={fieldState.invalid}
        style={styles.input}
        {...input}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface Props {
  selection: Selection;
  control: Control<Batch>;
  start: Action<[]>;
}

export function ImportFooter({ selection, control, start }: Props): ReactElement {
  const { field: tags } = useController({ name: "tags", control });
  const [showsTag, setShowsTag] = useState(tags.value !== "");
  const question = useIsNarrow() ? "How you met" : "How did you meet them?";

  // While the keyboard is up for the search, the fields give their room to its results.
  const query = useStore(selection.store, (state) => state.query);
  const [queryAtFocus, setQueryAtFocus] = useState<string>();
  const isSearching = useKeyboardState(({ isVisible }) => isVisible) && query !== queryAtFocus;
  const shared = { control, onFocus: () => setQueryAtFocus(query) };

  return (
    <>
      <View style={[styles.fields, isSearching && styles.hidden]}>
        <View style={styles.line}>
          <BatchField name="howMet" label={question} {...shared} />
          {!showsTag && (
            <IconButton
              icon="pricetag-outline"
              label="Add a tag"
              color="primary"
              onPress={() => setShowsTag(true)}
            />
          )}
        </View>
        {showsTag && (
          <BatchField name="tags" label="Tag them all" autoFocus={tags.value === ""} {...shared} />
        )}
      </View>
      <ErrorNotice message={start.error} />
      <ImportButton selection={selection} onStart={start.run} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  hidden: { display: "none" },
  line: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.xs },
  field: { flexGrow: 1, flexShrink: 1 },
  input: { fontSize: TYPE_SCALE.secondary.fontSize },
});
