import type { AuthRoutes } from "../api/authRoutes";
import { SessionEnded } from "../api/reply";
import { TryLater } from "../errors";

/** The server may or may not have deleted the account. */
export class DeletionUnconfirmed extends TryLater {
  override name = "DeletionUnconfirmed";

  constructor(cause: unknown) {
    super(
      "Evermet didn't answer, so we can't tell yet whether your account was deleted. Try again. If it was, this phone says so once it gets through.",
      0,
      { cause },
    );
  }
}

/** An ended session and a rate limit both stop a request before it has done anything. */
function mayHaveActed(error: unknown): boolean {
  return error instanceof TryLater && !(error instanceof SessionEnded) && error.retryAfterMs === 0;
}

/** Resolves once the server has said that it deleted the account. */
export async function requestDeletion(auth: AuthRoutes): Promise<void> {
  // Asked first, so that with no connection no deletion is sent and none is in doubt.
  if (await auth.wasAccountDeleted()) return;
  try {
    await auth.deleteAccount();
  } catch (error) {
    if (!mayHaveActed(error)) throw error;
    // Only a repeat gives a sure answer, since the first request may still be on its way.
    await auth.deleteAccount().catch((cause: unknown) => {
      throw cause instanceof SessionEnded ? cause : new DeletionUnconfirmed(cause);
    });
  }
}
