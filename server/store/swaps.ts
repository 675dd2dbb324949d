import type { Card, CardValues } from "@/protocol/card";

export interface NewSwap {
  id: string;
  senderId: string;
  /** The sender's code whose switches count. */
  codeId: string;
  recipientToken: string;
  metDate: string | null;
  createdAt: Date;
}

export interface PendingSwap extends Pick<NewSwap, "id" | "senderId" | "metDate" | "createdAt"> {
  /** The inbox's version when it arrived, or when its snapshot last changed. */
  seq: number;
  snapshot: CardValues;
}

/** Is given no card if the sender has no such code. It throws to refuse the swap. */
export type SnapshotRule = (senderCard: Card | undefined) => CardValues;

export interface SwapStore {
  /**
   * Replaces the sender's last swap to this recipient, as `planSwap` says. Throws `card_not_found`
   * if the token has just stopped working.
   */
  send(swap: NewSwap, snapshotOf: SnapshotRule): Promise<void>;
  /** Rises with each change to what waits for this user. */
  inboxVersion(userId: string): Promise<number>;
  /** In the order of `seq`. */
  pendingFor(userId: string, afterSeq?: number, limit?: number): Promise<PendingSwap[]>;
  /** Lowest first. */
  pendingSeqs(userId: string): Promise<number[]>;
}
