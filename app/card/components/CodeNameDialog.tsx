import { useState, type ReactElement, type ReactNode } from "react";

import { Dialog, Field, KEYPADS } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useOpenForm } from "@/hooks/useOpenForm";

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  initialName?: string;
  save: (name: string) => Promise<void>;
  onClose: () => void;
  /** Shown under the name. */
  children?: ReactNode;
}

/** Asks for a code's name. It is open for as long as it is mounted. */
export function CodeNameDialog({
  initialName = "",
  save,
  onClose,
  children,
  ...words
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const saving = useAction(async () => {
    await save(name);
    onClose();
  });
  useOpenForm();
  return (
    <Dialog
      visible
      icon="qr-code-outline"
      busy={saving.busy}
      onConfirm={saving.run}
      onCancel={onClose}
      {...words}
    >
      <Field
        autoFocus
        label="Name, seen only by you"
        placeholder="Such as Work"
        value={name}
        error={saving.error}
        onChange={saving.clearError}
        onChangeText={setName}
        // With more to fill in under the keyboard, its Enter key only puts it away.
        onSubmitEditing={children ? undefined : () => saving.run()}
        {...KEYPADS.name}
      />
      {children}
    </Dialog>
  );
}
