import type { SignedIn, User } from "@/protocol/auth";
import type { Card, CardValues, LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";

import type { PushPlan, PushState } from "./rules/push";
import type { CodeState, CodeStep } from "./rules/signInCodes";

/**
 * Everything that the server remembers. Each method is atomic, and throws `signed_out` if it needs
 * an account that has just been deleted. Where a rule must run under a lock, it is handed in.
 */
export interface Store {
  codes: CodeStore;
  accounts: AccountStore;
  passkeys: PasskeyStore;
  records: RecordStore;
  cards: CardStore;
  swaps: SwapStore;
  /** Rejects while the store can't be reached. */
  ping(): Promise<void>;
}

export interface CodeStore {
  update<T>(email: string, step: (state: CodeState) => CodeStep<T>): Promise<T>;
}

export interface Session {
  userId: string;
  tokenHash: string;
}

export interface NewAccount {
  user: User;
  cardToken: string;
  firstRecord: Change;
}

export type RestoreGap = NonNullable<SignedIn["restoreGaps"]>[number];

export interface AccountStore {
  /** Starts a session for the account with this address, which is created if there is none. */
  signIn(account: NewAccount, tokenHash: string): Promise<User>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  user(userId: string): Promise<User>;
  endSession(session: Session): Promise<void>;
  /** Removes every passkey too. */
  endOtherSessions(session: Session): Promise<void>;
  /** Leaves only a receipt for this session, which names no user. */
  remove(session: Session, receiptExpiresAt: Date): Promise<void>;
  hasDeletionReceipt(tokenHash: string): Promise<boolean>;
  restoreGaps(): Promise<RestoreGap[]>;
}

export interface Passkey {
  id: string;
  publicKey: Uint8Array<ArrayBuffer>;
  counter: number;
}

export interface Challenge {
  value: string;
  /** Who may register with it. Null for a sign-in. */
  userId: string | null;
  expiresAt: Date;
}

export interface PasskeyStore {
  addChallenge(challenge: Challenge): Promise<void>;
  /** Gives each challenge out once. */
  takeChallenge(value: string): Promise<Challenge | undefined>;
  /** False if the id is taken or the session has ended. */
  add(session: Session, passkey: Passkey): Promise<boolean>;
  idsOf(userId: string): Promise<{ id: string }[]>;
  find(id: string): Promise<(Passkey & { userId: string }) | undefined>;
  /** Saves the passkey's counter and starts the session. False if the passkey is gone. */
  signIn(passkey: Passkey, session: Session): Promise<boolean>;
}

export interface PullPage {
  /** A JSON array of changes. */
  changesJson: string;
  cursor: number;
  more: boolean;
  cardToken: LiveToken;
}

export interface RecordStore {
  /** Reads what is held of `changes`, and carries out the plan made from that. */
  push(userId: string, changes: Change[], plan: (state: PushState) => PushPlan): Promise<PushPlan>;
  pull(userId: string, since: number): Promise<PullPage>;
}

export interface CardStore {
  findByToken(token: string): Promise<{ ownerId: string; card: Card } | undefined>;
  /** Dates the new token `now`, or just after the old one if that is later. */
  replaceToken(userId: string, token: string, now: Date): Promise<LiveToken>;
}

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
