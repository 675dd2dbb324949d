import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { Occasion } from "@/services/exchange/exchangeState";
import { lapsesAt } from "@/services/exchange/occasions";

/** The occasion that is on, if any. */
export function useOccasion(): Occasion | undefined {
  const { exchange } = useAccount();
  const { clock, foreground } = useDevice();
  const saved = useStore(exchange.store, (state) => state.occasion);

  const watchForLapse = useCallback(
    (recheck: () => void) => {
      const stopTimer = saved && clock.after(lapsesAt(saved) - clock.now(), recheck);
      // Timers stand still while the app is in the background.
      const stopListening = foreground.subscribe(recheck);
      return () => {
        stopTimer?.();
        stopListening();
      };
    },
    [clock, foreground, saved],
  );
  return useSyncExternalStore(watchForLapse, () => exchange.occasion.current());
}
