import { hash } from "node:crypto";

import type { NewSwap } from "../store/swaps";

const DISMISSALS_THAT_BLOCK = 2;
const EARLIER_IDS_KEPT = 100;
const DAY_MS = 86_400_000;
const OLDEST_SCAN_MS = 366 * DAY_MS;

/** What is kept of one sender's swaps to one recipient. */
export interface SwapHistory {
  /** The latest swap's. */
  id: string;
  /** Newest first. */
  earlierIds: string[];
  /** For each dismissed swap's id, the hash of the token that the sender came through. */
  dismissals: Record<string, string>;
}

interface SwapPlan {
  state: "pending" | "dismissed";
  tokenHash: string;
  earlierIds: string[];
}

/**
 * How a swap takes the place of its sender's last. A retry has no plan. A blocked sender's swap is
 * stored like any other, but dismissed as it arrives, so that no later reply tells the two apart.
 */
export function planSwap(swap: NewSwap, history: SwapHistory | undefined): SwapPlan | undefined {
  const seenIds = history ? [history.id, ...history.earlierIds] : [];
  if (seenIds.includes(swap.id)) return undefined;
  const tokenHash = hash("sha256", swap.recipientToken, "base64url");
  const dismissals = Object.values(history?.dismissals ?? {}).filter((held) => held === tokenHash);
  return {
    state: dismissals.length < DISMISSALS_THAT_BLOCK ? "pending" : "dismissed",
    tokenHash,
    earlierIds: seenIds.slice(0, EARLIER_IDS_KEPT),
  };
}

/** A day that has begun nowhere yet, or that is over a year past, comes from a wrong clock. */
export function plausibleMetDate(metDate: string | undefined, now: number): string | null {
  if (!metDate) return null;
  const age = now - Date.parse(metDate);
  return age >= -DAY_MS && age <= OLDEST_SCAN_MS ? metDate : null;
}
