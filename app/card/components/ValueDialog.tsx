import { useState, type ReactElement } from "react";

import { Button, Dialog } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useOpenForm } from "@/hooks/useOpenForm";
import { useAccount, useDevice } from "@/hooks/useServices";
import { handleField, type CardField } from "@/protocol/card";
import { HANDLE_PLATFORMS } from "@/protocol/handle";
import { fieldsInWords, labelOf } from "@/utils/card/describe";
import { draftOf, fieldOfDraft, isBlank, readDraft } from "@/utils/card/valueDraft";

import { ValueInput } from "./ValueInput";

interface Props {
  field: CardField;
  onClose: () => void;
}

/** Edits or removes one of the card's values. It is open for as long as it is mounted. */
export function ValueDialog({ field, onClose }: Props): ReactElement {
  const { card, codes } = useAccount();
  const { locale, clock } = useDevice();
  const [values] = useState(card.values);
  const [draft, setDraft] = useState(() => draftOf(values, field, locale.languageTag));
  const isSet = values[field] !== undefined;
  const change = useAction(async (write: () => Promise<void>) => {
    await write();
    onClose();
  });
  const save = (): Promise<void> =>
    change.run(() =>
      field === "birthday" && isBlank(draft)
        ? card.removeValue(field)
        : card.save({ values: readDraft(draft, locale.region, clock.now()) }),
    );
  useOpenForm();

  return (
    <Dialog
      visible
      icon={labelOf(fieldOfDraft(draft)).icon}
      title={draft.kind === "handle" && !isSet ? "Add a handle" : `Your ${fieldsInWords([field])}`}
      message={
        isSet && codes.all.length > 1 ? "A change here holds for all your codes." : undefined
      }
      confirmLabel="Save"
      busy={change.busy}
      onConfirm={save}
      onCancel={onClose}
    >
      <ValueInput
        autoFocus
        draft={draft}
        platforms={HANDLE_PLATFORMS.filter((platform) =>
          isSet ? handleField(platform) === field : !values[handleField(platform)],
        )}
        error={change.error}
        onChange={(typed) => {
          change.clearError();
          setDraft(typed);
        }}
        onSubmitEditing={save}
      />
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
