import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

import { Chip } from "./Chip";

/** Such as "2 cards", or nothing while the swap inbox is empty. */
export function useSwapCountLabel(): string | undefined {
  const count = useStore(useAccount().inbox.store, (state) => state.count);
  const { languageTag } = useDevice().locale;
  return count > 0 ? formatCount(count, "card", languageTag) : undefined;
}

/** The number of waiting swaps, as a button that opens the swap inbox. */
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
