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
  add(session: Session, passkey: Passkey): Promise<boolean>;
  idsOf(userId: string): Promise<{ id: string }[]>;
  find(id: string): Promise<(Passkey & { userId: string }) | undefined>;
  /** Saves the passkey's counter and starts the session. False if the passkey is gone. */
  signIn(passkey: Passkey, session: Session): Promise<boolean>;
}
