import { useState, type ReactElement } from "react";

import { DateField, Field, HandleField, KEYPADS } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";
import { handleField, type CardField } from "@/protocol/card";
import { HANDLE_PLATFORMS, type HandlePlatform } from "@/protocol/handle";
import { isHandleField, labelOf, platformOfField, valueText } from "@/utils/card/describe";
import { UserError } from "@/utils/errors";
import { handleText, readEmail, readHandle, readPhone, readWords } from "@/utils/forms/contactText";
import { birthdayText, readBirthday } from "@/utils/forms/dateText";

import { ValueFrame } from "./ValueFrame";

const TEXT_FIELDS = {
  displayName: { keypad: KEYPADS.name, read: readWords },
  phone: {
    keypad: KEYPADS.phone,
    read: (text: string, region: string | undefined): string => readPhone(text, region).number,
  },
  email: { keypad: KEYPADS.email, read: readEmail },
  city: { keypad: KEYPADS.name, read: readWords },
};

interface Props<F = CardField> {
  field: F;
  onClose: () => void;
}

function TextDialog({ field, onClose }: Props<keyof typeof TEXT_FIELDS>): ReactElement {
  const { card } = useAccount();
  const { languageTag, region } = useDevice().locale;
  const { keypad, read } = TEXT_FIELDS[field];
  const [text, setText] = useState(() => valueText(card.values, field, languageTag) ?? "");
  const save = async (): Promise<void> => card.setValue(field, read(text, region));
  return (
    <ValueFrame field={field} save={save} onClose={onClose}>
      {(state, clearError) => (
        <Field
          autoFocus
          label={labelOf(field).name}
          value={text}
          onChange={clearError}
          onChangeText={setText}
          {...keypad}
          {...state}
        />
      )}
    </ValueFrame>
  );
}

function BirthdayDialog({ field, onClose }: Props<"birthday">): ReactElement {
  const { card } = useAccount();
  const { clock } = useDevice();
  const [text, setText] = useState(() => birthdayText(card.values.birthday));

  async function save(): Promise<void> {
    const birthday = readBirthday(text, clock.now());
    await (birthday ? card.setValue(field, birthday) : card.removeValue(field));
  }

  return (
    <ValueFrame field={field} save={save} onClose={onClose}>
      {({ error }, clearError) => (
        <DateField
          label="Birthday"
          hint="year optional"
          value={text}
          error={error}
          onChange={(typed) => {
            clearError();
            setText(typed);
          }}
        />
      )}
    </ValueFrame>
  );
}

interface HandleDialogProps {
  platform: HandlePlatform;
  onClose: () => void;
}

/** A card has one handle a platform, so a new handle can take only a platform that is free. */
function HandleDialog({ platform, onClose }: HandleDialogProps): ReactElement {
  const { card } = useAccount();
  const [values] = useState(card.values);
  const held = values[handleField(platform)];
  const free = HANDLE_PLATFORMS.filter((other) => !values[handleField(other)]);
  const [text, setText] = useState(() => handleText({ platform, username: "", ...held }));
  const field = handleField(text.platform);

  async function save(): Promise<void> {
    const handle = readHandle(text);
    if (handle.platform !== text.platform) {
      throw new UserError("This link doesn't show a username. Type the name, or add it as Other.");
    }
    await card.setValue(field, handle);
  }

  return (
    <ValueFrame
      field={field}
      title={held ? undefined : "Add a handle"}
      save={save}
      onClose={onClose}
    >
      {(state, clearError) => (
        <HandleField
          autoFocus
          label="Handle"
          platforms={held ? [platform] : free}
          value={text}
          onChange={(typed) => {
            clearError();
            setText(typed);
          }}
          {...state}
        />
      )}
    </ValueFrame>
  );
}

/** Edits one of the card's values. It is open for as long as it is mounted. */
export function ValueDialog({ field, onClose }: Props): ReactElement {
  if (field === "birthday") return <BirthdayDialog field={field} onClose={onClose} />;
  if (isHandleField(field))
    return <HandleDialog platform={platformOfField(field)} onClose={onClose} />;
  return <TextDialog field={field} onClose={onClose} />;
}
