import { useState, type ReactElement } from "react";

import { Button, Dialog, Field, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

const CONFIRMING_WORD = "DELETE";

export function DeleteAccount(): ReactElement {
  const { session } = useServices();
  const [isAsking, setAsking] = useState(false);
  const [typed, setTyped] = useState("");

  const deleting = useAction(
    async () => {
      await session.deleteAccount();
      showToast("Your account and its data are deleted.");
    },
    { leavesScreen: true },
  );

  function ask(): void {
    setTyped("");
    deleting.clearError();
    setAsking(true);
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
        visible={isAsking}
        title="Delete your account?"
        message="Your book, your card and your code are erased for good, here and on the server. Export your book first if you want a copy. People who already saved your card keep what they have."
        confirmLabel="Delete"
        confirmDisabled={typed.trim().toUpperCase() !== CONFIRMING_WORD}
        busy={deleting.busy}
        error={deleting.error}
        onConfirm={deleting.run}
        onCancel={() => setAsking(false)}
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
