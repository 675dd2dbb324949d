import { useState, type ReactElement } from "react";

import { Button, Dialog, Field, showToast } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServices } from "@/hooks/useServices";

const CONFIRMING_WORD = "DELETE";

export function DeleteAccount(): ReactElement {
  const { session } = useServices();
  const [typed, setTyped] = useState("");

  const deleting = useConfirmation(
    async () => {
      await session.deleteAccount();
      showToast("Your account and its data are deleted.");
    },
    { leavesScreen: true },
  );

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
        message="Your book, your card and your code are erased for good, here and on the server. Export your book first if you want a copy. People who already saved your card keep what they have."
        confirmLabel="Delete"
        confirmDisabled={typed.trim().toUpperCase() !== CONFIRMING_WORD}
        {...deleting.dialog}
      >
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
