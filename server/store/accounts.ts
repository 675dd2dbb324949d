import type { SignedIn, User } from "@/protocol/auth";

import type { NewAccount } from "../rules/newAccount";
import type { SignInCodeRefusal, SignInCodeRule } from "../rules/signInCodes";

export interface Session {
  userId: string;
  tokenHash: string;
}

export type RestoreGap = NonNullable<SignedIn["restoreGaps"]>[number];

export interface AccountStore {
  /**
   * If `trySignInCode` accepts, starts a session for the account with this address, which is created if
   * there is none. The code is spent together with that, or not at all.
   */
  signIn(
    account: NewAccount,
    tokenHash: string,
    trySignInCode: SignInCodeRule<"accepted" | SignInCodeRefusal>,
  ): Promise<User | SignInCodeRefusal>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  /** Waits for a deletion that is under way. */
  user(userId: string): Promise<User>;
  endSession(session: Session): Promise<void>;
  /** Removes every passkey too. */
  endOtherSessions(session: Session): Promise<void>;
  /**
   * Leaves only a receipt for each live or revoked session, which names no user. Throws
   * `signed_out`, and removes nothing, if this session has just ended.
   */
  remove(session: Session, receiptExpiresAt: Date): Promise<void>;
  hasDeletionReceipt(tokenHash: string): Promise<boolean>;
  restoreGaps(): Promise<RestoreGap[]>;
}
