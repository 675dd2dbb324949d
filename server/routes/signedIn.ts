import type { SignedIn, User } from "@/protocol/auth";

import { newSessionToken } from "../secrets";
import type { Store } from "../store";

/**
 * The reply to a sign-in, by code or by passkey. `startSession` runs last, so that no failure can
 * follow it and leave a spent code with no session to show for it.
 */
export async function signedIn(
  store: Store,
  startSession: (tokenHash: string) => Promise<User>,
): Promise<SignedIn> {
  const restoreGaps = await store.accounts.restoreGaps();
  const { token, tokenHash } = newSessionToken();
  const user = await startSession(tokenHash);
  return { token, user, ...(restoreGaps.length > 0 && { restoreGaps }) };
}
