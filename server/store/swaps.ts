import type { Card, CardValues } from "@/protocol/card";

export interface NewSwap {
  id: string;
  senderId: string;
  recipientToken: string;
  createdAt: Date;
}

export interface PendingSwap {
  id: string;
  senderId: string;
  createdAt: Date;
  snapshot: CardValues;
}

export interface SwapStore {
  /**
   * Replaces the sender's pending swap to this recipient, unless the id has been seen before.
   * Throws `card_not_found` if the token has just been revoked.
   */
  send(swap: NewSwap, snapshotOf: (senderCard: Card) => CardValues): Promise<void>;
  /** Oldest first. */
  pendingFor(userId: string): Promise<PendingSwap[]>;
}
