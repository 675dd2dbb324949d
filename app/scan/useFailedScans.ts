import { useState } from "react";

import { useAccount } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { likelyResumed, resumableIn } from "@/services/exchange/pendingScans";

const MOST_OFFERED = 3;

export interface FailedScans {
  offered: PendingScan[];
  /** The one that this scan repeats. */
  resumed: PendingScan | undefined;
  choose: (scan: PendingScan | null) => void;
}

/** Failed scans whose text a new scan can take over, as when someone's old code was revoked. */
export function useFailedScans(name: string | undefined): FailedScans {
  const { exchange } = useAccount();
  // Read once, so that a scan which fails meanwhile doesn't change the line on screen.
  const [failed] = useState(() => resumableIn(exchange.store.getState().scans));
  const likely = likelyResumed(failed, name);
  const [chosen = likely, choose] = useState<PendingScan | null>();
  const offered = failed.filter(
    (scan, index) => scan === likely || index >= failed.length - MOST_OFFERED,
  );
  return { offered, resumed: chosen ?? undefined, choose };
}
