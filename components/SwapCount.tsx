import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";

import { Chip } from "./Chip";

/** Such as "2 cards", or nothing while the swap inbox is empty. */
export function useSwapCountLabel(): string | undefined {
  const count = useStore(useAccount().inbox.store, ({ swaps }) => swaps.length);
  return count > 0 ? `${count} ${count === 1 ? "card" : "cards"}` : undefined;
}

/** The count of cards that were sent back, which leads to them. */
export function SwapCount(): ReactElement | null {
  const navigation = useNavigation();
  const label = useSwapCountLabel();
  if (!label) return null;
  return (
    <Chip
      selected
      icon="swap-horizontal"
      label={label}
      aria-label={`${label} sent back`}
      onPress={() => navigation.navigate("SwapInbox")}
    />
  );
}
