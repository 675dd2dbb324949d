import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { showToast } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";

/** While this screen is in front, syncs every few seconds and tells of a card that comes back. */
export function useWatchForCards(): void {
  const { sync, inbox } = useAccount();
  useFocusEffect(useCallback(() => sync.watch(), [sync]));
  useFocusEffect(
    useCallback(
      () =>
        inbox.store.subscribe(({ swaps }, before) => {
          const arrived = swaps.find(({ id }) => !before.swaps.some((swap) => swap.id === id));
          if (arrived) showToast(`${arrived.cardSnapshot.displayName} sent you their card.`);
        }),
      [inbox],
    ),
  );
}

/** While this screen is in front, keeps it awake and bright enough to be scanned. */
export function useBrightScreen(): void {
  const { display } = useDevice();
  useFocusEffect(useCallback(() => display.holdBright(), [display]));
}
