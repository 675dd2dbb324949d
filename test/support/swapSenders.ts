import { strictEqual } from "node:assert";

import type { CardValues } from "@/protocol/card";
import { signUp, type Member, type Reachable } from "@/test/server/caller";
import { cardValue, share } from "@/test/server/changes";

/** Cards whose names are in the order of the list. */
export function listenerCards(count: number): CardValues[] {
  return Array.from({ length: count }, (_, index) => ({
    displayName: `Listener ${index + 1}`,
    phone: `+1415${2_000_000 + index}`,
    email: `listener${index + 1}@example.com`,
    "handle:linkedin": { username: `listener-${index + 1}` },
  }));
}

/** Signs up an account for each card, and sends all of its fields to the token's owner. */
export async function sendSwaps(server: Reachable, token: string, cards: CardValues[], body = {}) {
  const senders: Member[] = [];
  for (const { displayName, ...values } of cards) {
    const fields = Object.entries(values).flatMap(([field, value]) => [
      cardValue(field, value),
      share(field, true),
    ]);
    const sender = await signUp(server, displayName!, ...fields);
    strictEqual(await sender.outcome(`POST /cards/${token}/swap`, body), 204);
    senders.push(sender);
  }
  return senders;
}
