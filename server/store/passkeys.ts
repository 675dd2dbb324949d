import type { ListedPasskey } from "@/protocol/auth";

import type { Session } from "./accounts";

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
  add(session: Session, passkey: Passkey, now: Date): Promise<boolean>;
  /** Oldest first. */
  listOf(userId: string): Promise<ListedPasskey[]>;
  /** Does nothing unless the passkey is this user's. */
  remove(userId: string, id: string): Promise<void>;
  find(id: string): Promise<(Passkey & { userId: string }) | undefined>;
  /** Saves the passkey's counter and starts the session. False if the passkey is gone. */
  signIn(passkey: Passkey, session: Session, now: Date): Promise<boolean>;
}
