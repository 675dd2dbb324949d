import type { AccountStore } from "./accounts";
import type { CardStore } from "./cards";
import type { PasskeyStore } from "./passkeys";
import type { RecordStore } from "./records";
import type { SignInCodeStore } from "./signInCodes";
import type { SwapStore } from "./swaps";

/**
 * Everything that the server remembers. Each method is atomic, and throws `signed_out` if it needs
 * an account that has just been deleted. Where a rule must run under a lock, it is handed in.
 */
export interface Store {
  signInCodes: SignInCodeStore;
  accounts: AccountStore;
  passkeys: PasskeyStore;
  records: RecordStore;
  cards: CardStore;
  swaps: SwapStore;
  /** Rejects while the store can't be reached. */
  ping(): Promise<void>;
}
