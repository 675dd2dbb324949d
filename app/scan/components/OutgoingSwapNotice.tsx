import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice, showToast, useToastedAction } from "@/components";
import { useAccount } from "@/hooks/useServices";
import type { OutgoingSwap } from "@/services/exchange/exchangeState";

export function OutgoingSwapNotice({ swap }: { swap: OutgoingSwap }): ReactElement {
  const { id, failure, recipientName } = swap;
  const { exchange, sync } = useAccount();
  const isStalled = useStore(sync.store, ({ problem }) => problem !== null);
  const isOffline = useStore(sync.store, ({ offline }) => offline);
  const dismiss = useToastedAction(() => exchange.dismiss(id));
  const cancel = useToastedAction(async () => {
    await exchange.dismiss(id);
    showToast("No more tries. A card that already got through stays theirs.", "info");
  });

  if (failure) {
    return (
      <Notice
        tone="warning"
        title={`Your card didn't reach ${recipientName}`}
        message={failure.message}
        actions={[{ label: "Dismiss", onPress: dismiss }]}
      />
    );
  }
  if (!isStalled && !isOffline) {
    return <Notice icon="time-outline" message={`Sending your card to ${recipientName}…`} />;
  }
  return (
    <Notice
      icon="time-outline"
      message={
        isOffline
          ? `Your card goes to ${recipientName} when you're online.`
          : `Still trying to send your card to ${recipientName}.`
      }
      actions={[{ label: "Cancel", onPress: cancel }]}
    />
  );
}
