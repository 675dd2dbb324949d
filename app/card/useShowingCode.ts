import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { showToast } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";

/** Syncs when this screen comes to the front, and every few seconds while it stays there. */
export function useFrequentSync(): void {
  const { sync } = useAccount();
  useFocusEffect(useCallback(() => sync.watch(), [sync]));
}

/** While this screen is in front, tells of each swap that arrives. */
export function useWatchForSwaps(): void {
  const { inbox } = useAccount();
  useFrequentSync();
  useFocusEffect(
    useCallback(
      () =>
        inbox.onArrival(({ cardSnapshot }) =>
          showToast(`${cardSnapshot.displayName} sent you their card.`),
        ),
      [inbox],
    ),
  );
}

/** While this screen is in front, keeps it awake and bright enough to be scanned. */
export function useBrightScreen(): void {
  const { display } = useDevice();
  useFocusEffect(useCallback(() => display.holdBright(), [display]));
}
