import type { ReactElement } from "react";

import { Dialog, showToast } from "@/components";
import type { CodeWithCard } from "@/hooks/useCodes";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount } from "@/hooks/useServices";

import { Tile } from "./Tile";

export function RegenerateTile({ code }: { code: CodeWithCard }): ReactElement {
  const { codes } = useAccount();
  const regenerate = useConfirmation(async () => {
    await codes.regenerate(code.id);
    showToast(`You have a new ${code.label}. The old ones no longer work.`);
  });
  const others = code.isOnlyOne ? "" : " Your other codes stay as they are.";

  return (
    <>
      <Tile icon="refresh-outline" label="Regenerate" onPress={regenerate.ask} />
      <Dialog
        destructive
        title={`Regenerate your ${code.label}?`}
        message={`Your old ${code.label}s will stop working, including pictures and links you have sent. People who already saved your card keep what they have.${others}`}
        confirmLabel="Regenerate"
        cancelLabel={code.inDoubt && regenerate.dialog.error ? "Close" : "Cancel"}
        {...regenerate.dialog}
      />
    </>
  );
}
