import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button, Dialog, Field } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServices } from "@/hooks/useServices";

const CONFIRMING_WORD = "DELETE";

export function DeleteAccount(): ReactElement {
  const { session } = useServices();
  const navigation = useNavigation();
  const [typed, setTyped] = useState("");
  const deleting = useConfirmation(() => session.deleteAccount());

  function ask(): void {
    setTyped("");
    deleting.ask();
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label="Delete account and data"
        onPress={ask}
      />
      <Dialog
        destructive
        title="Delete your account?"
        message="Your book, your card and your codes are erased for good, here and on the server. Your other signed-in phones erase their copies when they next go online. People who already saved your card keep what they have."
        confirmLabel="Delete"
        confirmDisabled={typed.trim().toUpperCase() !== CONFIRMING_WORD}
        {...deleting.dialog}
      >
        <Button
          variant="secondary"
          icon="share-outline"
          label="Export your book first"
          disabled={deleting.dialog.busy}
          onPress={() => navigation.navigate("Export")}
        />
        <Field
          label={`Type ${CONFIRMING_WORD} to confirm`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Dialog>
    </>
  );
}
