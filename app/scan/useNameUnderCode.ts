import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import { fullName } from "@/utils/people/fields";

/** The name of whoever is already saved from this code. */
export function useNameUnderCode(token: string): string | undefined {
  return useStore(useAccount().book.store, ({ entries }) => {
    const entry = entries.find(({ person }) => person.cardToken === token);
    return entry && fullName(entry.person);
  });
}
