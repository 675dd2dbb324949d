import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Dialog } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useOpenForm } from "@/hooks/useOpenForm";
import { useAccount } from "@/hooks/useServices";
import type { CardField } from "@/protocol/card";
import { fieldsInWords, labelOf } from "@/utils/card/describe";

/** What the frame hands to the field inside it. */
interface FieldState {
  error: string | undefined;
  onSubmitEditing: () => void;
}

interface Props {
  field: CardField;
  title?: string;
  save: () => Promise<void>;
  onClose: () => void;
  children: (state: FieldState, clearError: () => void) => ReactElement;
}

/** The dialog round any one of the card's values: Save, Cancel and Remove. */
export function ValueFrame({ field, title, save, onClose, children }: Props): ReactElement {
  const { card } = useAccount();
  const isSet = useStore(card.store, (state) => state.card.values[field] !== undefined);
  const change = useAction(async (write: () => Promise<void>) => {
    await write();
    onClose();
  });
  const confirm = (): Promise<void> => change.run(save);
  useOpenForm();

  return (
    <Dialog
      visible
      icon={labelOf(field).icon}
      title={title ?? `Your ${fieldsInWords([field])}`}
      confirmLabel="Save"
      busy={change.busy}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {children({ error: change.error, onSubmitEditing: confirm }, change.clearError)}
      {isSet && field !== "displayName" && (
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label="Remove from card"
          onPress={() => change.run(() => card.removeValue(field))}
        />
      )}
    </Dialog>
  );
}
