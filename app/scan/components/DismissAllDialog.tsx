import { useState, type ReactElement } from "react";

import { Dialog, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

export function DismissAllDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { inbox } = useAccount();
  const { languageTag } = useDevice().locale;
  const [{ count, newestAt }] = useState(inbox.store.getState);
  const cards = (amount: number): string => formatCount(amount, "card", languageTag);

  const dismiss = useAction(async () => {
    showToast(`${cards(await inbox.dismissAll(newestAt))} dismissed.`);
    onClose();
  });

  return (
    <Dialog
      visible
      destructive
      title={`Dismiss ${cards(count)}?`}
      message="Nobody is added to your book, and the senders aren't told. This can't be undone."
      confirmLabel="Dismiss all"
      busy={dismiss.busy}
      error={dismiss.error}
      onConfirm={dismiss.run}
      onCancel={onClose}
    />
  );
}
