import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Dialog, ErrorNotice, Icon, Notice, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDevice } from "@/hooks/useServices";
import type { PasskeyList } from "@/services/session/passkeyList";

import { PasskeyRow } from "./PasskeyRow";

export function PasskeySection({ list }: { list: PasskeyList }): ReactElement | null {
  const device = useDevice();
  const { passkeys, isUnavailable } = useStore(list.store);
  const [chosenId, setChosenId] = useState("");
  const adding = useAction(async () => {
    if (await list.add()) showToast("Passkey added. Use it the next time you sign in.");
  });
  const removing = useConfirmation(async () => {
    await list.remove(chosenId);
    showToast("Passkey removed.");
  });

  useEffect(() => {
    void list.load();
    return device.connected.subscribe((isConnected) => isConnected && list.load());
  }, [device, list]);

  function askToRemove(id: string): void {
    adding.clearError();
    setChosenId(id);
    removing.ask();
  }

  const canAdd = device.passkeys.isSupported();
  if (!canAdd && passkeys.length === 0) return null;
  return (
    <Section label="Passkeys">
      <Panel>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => askToRemove(passkey.id)} />
        ))}
        {canAdd && (
          <Row
            icon="key-outline"
            title="Add a passkey"
            subtitle="Sign in with your face, fingerprint or screen lock"
            accessory={<Icon name="chevron-forward" color="muted" />}
            disabled={adding.busy}
            onPress={adding.run}
          />
        )}
      </Panel>
      <ErrorNotice message={adding.error} />
      {isUnavailable && (
        <Notice
          icon="cloud-offline-outline"
          message="Your passkeys can't be listed right now."
          actions={[{ label: "Try again", onPress: () => list.load() }]}
        />
      )}
      <Dialog
        destructive
        icon="key-outline"
        title="Remove this passkey?"
        message="It will no longer sign you in. Your password manager keeps its copy until you delete that too."
        confirmLabel="Remove"
        {...removing.dialog}
      />
    </Section>
  );
}
