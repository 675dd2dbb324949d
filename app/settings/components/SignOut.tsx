import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Dialog } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount, useDevice, useServices } from "@/hooks/useServices";

import { signOutMessage } from "../signOutMessage";

export function SignOut(): ReactElement {
  const { session } = useServices();
  const account = useAccount();
  const { exchange, sync, user } = account;
  const { languageTag } = useDevice().locale;
  const { pending, failedCount } = useStore(sync.store);
  const failedScansWithText = useStore(exchange.store, () => exchange.countFailedScansWithText());
  const [isAllOnServer, setAllOnServer] = useState(false);
  const leaving = useConfirmation(() => session.signOut(), { leavesScreen: true });
  const { visible } = leaving.dialog;

  // A book that can't be read is kept too.
  const check = useCallback(
    () => account.isAllOnServer().then(setAllOnServer, () => setAllOnServer(false)),
    [account],
  );
  useEffect(() => (visible ? sync.store.subscribe(check) : undefined), [check, sync, visible]);

  /** Makes a last try at sending while the user reads, so a bad connection never holds them up. */
  async function ask(): Promise<void> {
    await check();
    leaving.ask();
    await sync.now();
    await check();
  }

  const local = { pending, failedCount, failedScansWithText, isAllOnServer };
  return (
    <>
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={ask} />
      <Dialog
        icon="log-out-outline"
        title="Sign out?"
        message={signOutMessage(local, user.email, languageTag)}
        confirmLabel="Sign out"
        {...leaving.dialog}
      />
    </>
  );
}
