import { useState, type ReactElement } from "react";

import { Dialog, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";

import { Tile } from "./Tile";

export function RegenerateTile(): ReactElement {
  const { code } = useAccount();
  const [isAsking, setAsking] = useState(false);
  const regenerate = useAction(async () => {
    await code.regenerate();
    setAsking(false);
    showToast("You have a new code. The old ones no longer work.");
  });

  function ask(): void {
    regenerate.clearError();
    setAsking(true);
  }

  return (
    <>
      <Tile icon="refresh-outline" label="Regenerate" onPress={ask} />
      <Dialog
        destructive
        visible={isAsking}
        title="Regenerate your code?"
        message="Your old codes will stop working, including pictures and links you have sent. People who already saved your card keep what they have."
        confirmLabel="Regenerate"
        busy={regenerate.busy}
        error={regenerate.error}
        onConfirm={regenerate.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
