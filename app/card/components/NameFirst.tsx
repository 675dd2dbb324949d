import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button, EmptyState, Field, KEYPADS } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useOpenForm } from "@/hooks/useOpenForm";
import { useAccount } from "@/hooks/useServices";
import { readWords } from "@/utils/forms/contactText";

export function NameFirst(): ReactElement {
  const { card } = useAccount();
  const [name, setName] = useState("");
  const save = useAction(() => card.setValue("displayName", readWords(name)));
  useOpenForm(useIsFocused() && name !== "");
  return (
    <EmptyState
      icon="person-outline"
      title="Start with your name"
      message="It's all that a scan hands over until you switch more on."
    >
      <Field
        label="Your name"
        autoComplete="name"
        returnKeyType="done"
        value={name}
        error={save.error}
        onChange={save.clearError}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        {...KEYPADS.name}
      />
      <Button label="Make my card" busy={save.busy} onPress={save.run} />
    </EmptyState>
  );
}
