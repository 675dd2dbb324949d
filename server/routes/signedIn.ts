import type { SignedIn, User } from "@/protocol/auth";

import type { Store } from "../store";

/** The reply to a sign-in, by code or by passkey. */
export async function signedIn(store: Store, token: string, user: User): Promise<SignedIn> {
  const restoreGaps = await store.accounts.restoreGaps();
  return { token, user, ...(restoreGaps.length > 0 && { restoreGaps }) };
}
