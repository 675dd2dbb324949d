import type { SignedIn, User } from "@/protocol/auth";
import type { Change } from "@/protocol/changes";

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
