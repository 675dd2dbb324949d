import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";

/** Until the first sync, a book or a card that looks empty may only be one that has not arrived. */
export function FirstSync({ awaited }: { awaited: "book" | "card" }): ReactElement {
  const { sync } = useAccount();
  const problem = useStore(sync.store, (state) => state.problem);
  const retry = useAction(() => sync.now());

  if (!problem) return <LoadingState message={`Fetching your ${awaited}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={`Your ${awaited} isn't here yet`}
      message={problem}
    >
      <Button variant="secondary" label="Try again" busy={retry.busy} onPress={retry.run} />
    </EmptyState>
  );
}
