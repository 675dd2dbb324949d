import { useState, type ReactElement } from "react";

import { Button, Dialog } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount, useDevice, useServices } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

const ALL_SENT_MESSAGE =
  "Your book and its reminders are removed from this phone. The book stays in your account, and comes back when you sign in.";

export function SignOut(): ReactElement {
  const { session } = useServices();
  const account = useAccount();
  const { languageTag } = useDevice().locale;
  /** Undefined if the book could not be read, in which case it is kept too. */
  const [unsent, setUnsent] = useState<number>();
  const leaving = useConfirmation(() => session.signOut(), { leavesScreen: true });

  async function recount(): Promise<void> {
    setUnsent(await account.countUnsent().catch(() => undefined));
  }

  /** Makes a last try at sending while the user reads, so a bad connection never holds them up. */
  async function ask(): Promise<void> {
    await recount();
    leaving.ask();
    await account.sync.now();
    await recount();
  }

  const changes = unsent ? formatCount(unsent, "change", languageTag) : "changes";
  const unsentMessage = `This phone still has ${changes} to send, so your book stays on it, out of sight. Sign in here as ${account.user.email} to finish syncing. Your reminders stop until then.`;

  return (
    <>
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={ask} />
      <Dialog
        icon="log-out-outline"
        title="Sign out?"
        message={unsent === 0 ? ALL_SENT_MESSAGE : unsentMessage}
        confirmLabel="Sign out"
        {...leaving.dialog}
      />
    </>
  );
}
