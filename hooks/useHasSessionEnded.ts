import { useStore } from "zustand";

import { useServices } from "./useServices";

/** Whether the server has ended the session, so that only its open forms may still be used. */
export function useHasSessionEnded(): boolean {
  const { session } = useServices();
  return useStore(session.store, (phase) => phase.status === "signedIn" && phase.hasEnded);
}
