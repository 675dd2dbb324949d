import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import {
  Button,
  Dialog,
  ErrorNotice,
  Icon,
  Notice,
  Panel,
  Row,
  Section,
  showToast,
} from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDevice } from "@/hooks/useServices";
import type { ListedPasskey } from "@/protocol/auth";
import type { PasskeyList } from "@/services/session/passkeyList";
import { formatFullDate, localDate } from "@/utils/dates/dates";

interface RowProps {
  passkey: ListedPasskey;
  onRemove: () => void;
}

function PasskeyRow({ passkey: { createdAt, lastUsedAt }, onRemove }: RowProps): ReactElement {
  const { languageTag } = useDevice().locale;
  const dayOf = (time: string): string => formatFullDate(localDate(Date.parse(time)), languageTag);
  // 1.0.0 noted neither when a passkey was added nor when it was used.
  const added = createdAt ? dayOf(createdAt) : "earlier";
  return (
    <Row
      title={`Added ${added}`}
      subtitle={lastUsedAt ? `Last used ${dayOf(lastUsedAt)}` : createdAt && "Not used yet"}
      control={
        <Button
          variant="plain"
          label="Remove"
          aria-label={`Remove the passkey added ${added}`}
          onPress={onRemove}
          style={styles.remove}
        />
      }
    />
  );
}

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

const styles = StyleSheet.create({
  remove: { paddingHorizontal: SPACE.sm },
});
