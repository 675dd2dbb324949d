import { bytesOf } from "@/protocol/limits";
import { ALL_ON, shareCard } from "@/protocol/sharing";
import type { InboxPage } from "@/protocol/swaps";

import type { PendingSwap, SwapStore } from "../store/swaps";

const PAGE_SWAPS = 200;
/** Four seconds at 64 kbit/s. */
const PAGE_BYTES = 32_000;

/** A swap as its recipient sees it. */
export function showSwap({ id, createdAt, metDate, senderId, snapshot }: PendingSwap): object {
  return {
    id,
    createdAt: createdAt.toISOString(),
    ...(metDate && { metDate }),
    // A snapshot holds only what may be shown: a switch-off erases its field from it at once.
    cardSnapshot: shareCard(senderId, { values: snapshot, switches: ALL_ON }),
  };
}

function runsOf(ascending: number[]): [number, number][] {
  const runs: [number, number][] = [];
  for (const number of ascending) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

/**
 * The swaps that arrived or changed after version `since`. The last page lists all that wait, so
 * one that is gone needs no tombstone, which would outlive its sender's account.
 */
export async function readInboxPage(
  swaps: SwapStore,
  userId: string,
  since: number,
): Promise<InboxPage> {
  // Read first, so that whatever changes during the reads below is asked for again.
  const version = await swaps.inboxVersion(userId);
  // A cursor can be ahead only of a server that has gone back to a backup.
  let cursor = since > version ? 0 : since;
  const changed: InboxPage["changed"] = [];
  let bytes = 0;
  for (const pending of await swaps.pendingFor(userId, cursor, PAGE_SWAPS + 1)) {
    const change = { seq: pending.seq, swap: showSwap(pending) };
    bytes += bytesOf(change) + ",".length;
    const isFull = changed.length === PAGE_SWAPS || (changed.length > 0 && bytes > PAGE_BYTES);
    if (isFull) return { changed, cursor };
    changed.push(change);
    cursor = pending.seq;
  }
  return { changed, cursor: version, waiting: runsOf(await swaps.pendingSeqs(userId)) };
}
