import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";

/** Whoever is already saved from this code. */
export function usePersonWithToken(token: string): Person | undefined {
  const { book } = useAccount();
  return useStore(book.store, () => book.withCardToken(token));
}
