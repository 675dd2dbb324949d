import type { ReactElement } from "react";

import { Dialog, showToast } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount } from "@/hooks/useServices";

import { Tile } from "./Tile";

export function RegenerateTile(): ReactElement {
  const { code } = useAccount();
  const regenerate = useConfirmation(async () => {
    await code.regenerate();
    showToast("You have a new code. The old ones no longer work.");
  });

  return (
    <>
      <Tile icon="refresh-outline" label="Regenerate" onPress={regenerate.ask} />
      <Dialog
        destructive
        title="Regenerate your code?"
        message="Your old codes will stop working, including pictures and links you have sent. People who already saved your card keep what they have."
        confirmLabel="Regenerate"
        {...regenerate.dialog}
      />
    </>
  );
}
