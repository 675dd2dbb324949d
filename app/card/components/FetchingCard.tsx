import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, LoadingState } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";

/** Shown after a sign-in until this phone knows what the card holds and shares. */
export function FetchingCard(): ReactElement {
  const { sync } = useAccount();
  const problem = useStore(sync.store, (state) => state.problem);
  const retry = useAction(() => sync.now());
  if (!problem) return <LoadingState message="Fetching your card…" />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title="Your card isn't on this phone yet"
      message={problem}
    >
      <Button label="Try again" busy={retry.busy} onPress={retry.run} />
    </EmptyState>
  );
}
