import { useEffect, useState } from "react";

import { useAccount, useDevice } from "@/hooks/useServices";
import { isFinal, Offline, TryLater } from "@/services/errors";
import type { ScannedCard } from "@/services/exchange/cardLookup";
import type { Failure } from "@/services/exchange/exchangeState";
import { failureOf } from "@/services/exchange/failures";

const RETRY_MS = 4000;

type Lookup =
  | { status: "fetching" | "offline" | "unavailable" }
  | { status: "found"; scanned: ScannedCard }
  | { status: "refused"; failure: Failure };

/** Fetches a code's card, and keeps trying while the server can't be reached. */
export function useCardLookup(token: string): Lookup {
  const { exchange } = useAccount();
  const { clock } = useDevice();
  const [lookup, setLookup] = useState<Lookup>({ status: "fetching" });

  useEffect(() => {
    let isWanted = true;
    async function fetchCard(): Promise<void> {
      if (!isWanted) return;
      try {
        setLookup({ status: "found", scanned: await exchange.lookUp(token) });
      } catch (error) {
        if (isFinal(error)) return setLookup({ status: "refused", failure: failureOf(error) });
        setLookup({ status: error instanceof Offline ? "offline" : "unavailable" });
        clock.after(
          Math.max(RETRY_MS, error instanceof TryLater ? error.retryAfterMs : 0),
          fetchCard,
        );
      }
    }
    void fetchCard();
    return () => {
      isWanted = false;
    };
  }, [clock, exchange, token]);

  return lookup;
}
