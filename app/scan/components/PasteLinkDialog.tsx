import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip, Dialog, Field, KEYPADS } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice } from "@/hooks/useServices";
import { UserError } from "@/utils/errors";

interface Props {
  /** Throws to refuse the text. */
  onText: (text: string) => void;
  onClose: () => void;
}

export function PasteLinkDialog({ onText, onClose }: Props): ReactElement {
  const { clipboard } = useDevice();
  const [text, setText] = useState("");
  const open = useAction(async (source: string | Promise<string>) => {
    const link = await source;
    setText(link);
    if (!link.trim()) throw new UserError("Copy the link that you were sent, then paste it here.");
    onText(link);
    onClose();
  });

  return (
    <Dialog
      visible
      icon="link-outline"
      title="Paste a link"
      confirmLabel="Open"
      onConfirm={() => open.run(text)}
      onCancel={onClose}
    >
      <Field
        autoFocus
        label="Link or contact"
        // A pasted vCard needs its line breaks.
        multiline
        blurOnSubmit
        style={styles.box}
        returnKeyType="go"
        value={text}
        error={open.error}
        onChange={open.clearError}
        onChangeText={setText}
        onSubmitEditing={() => open.run(text)}
        below={
          <Chip
            icon="clipboard-outline"
            label="Use what I copied"
            onPress={() => open.run(clipboard.paste())}
          />
        }
        {...KEYPADS.link}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 68, maxHeight: 120 },
});
