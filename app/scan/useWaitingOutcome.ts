import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";

import { waitingOutcome } from "./wording";

/** What will become of a waiting scan, and when. */
export function useWaitingOutcome(known?: Person): string {
  const isOffline = useStore(useAccount().sync.store, (state) => state.offline);
  return `${waitingOutcome(known, isOffline)}.`;
}
