import type { ReactElement } from "react";

import { Button, ErrorNotice, Field, KEYPADS } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice, useServices } from "@/hooks/useServices";
import { readEmail } from "@/utils/forms/contactText";

interface Props {
  email: string;
  onChangeEmail: (email: string) => void;
  onSent: (address: string) => void;
}

export function EmailStep({ email, onChangeEmail, onSent }: Props): ReactElement {
  const { session } = useServices();
  const { passkeys } = useDevice();
  const send = useAction(async () => onSent(await session.requestCode(readEmail(email))));
  const passkey = useAction(() => session.signInWithPasskey());

  function change(text: string): void {
    send.clearError();
    passkey.clearError();
    onChangeEmail(text);
  }

  return (
    <>
      <Field
        label="Email"
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="send"
        value={email}
        error={send.error}
        onChangeText={change}
        onSubmitEditing={() => send.run()}
        {...KEYPADS.email}
      />
      <Button label="Send me a code" busy={send.busy} disabled={passkey.busy} onPress={send.run} />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="key-outline"
          label="Sign in with a passkey"
          busy={passkey.busy}
          disabled={send.busy}
          onPress={passkey.run}
        />
      )}
      <ErrorNotice message={passkey.error} />
    </>
  );
}
