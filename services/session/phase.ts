import type { Account } from "./account";
import type { UnsentChanges } from "./localAccounts";

/** How a session ended, unless the user signed out. "notDeleted" ended before Delete could act. */
export type EndingKind = "signedOutElsewhere" | "deleted" | "notDeleted";

export interface SignedOutState {
  ending?: { kind: EndingKind; email: string };
  unsent?: UnsentChanges;
}

export type SessionPhase =
  | { status: "starting" }
  | ({ status: "signedOut" } & SignedOutState)
  /** Once the session `hasEnded`, the account stays open only so that its forms can be saved. */
  | { status: "signedIn"; account: Account; hasEnded: boolean }
  /** The book would not open. Nothing has been removed. */
  | { status: "broken"; message: string };
