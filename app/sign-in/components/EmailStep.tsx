import type { ReactElement } from "react";

import { Button, ErrorNotice, Field, KEYPADS } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice, useServices } from "@/hooks/useServices";
import { TryLater, Unreachable } from "@/services/errors";
import { codeInHand, type AwaitedSignInCode } from "@/services/session/signInCodes";
import { readEmail } from "@/utils/forms/contactText";

interface Props {
  email: string;
  onChangeEmail: (email: string) => void;
  onAwaitCode: (code: AwaitedSignInCode) => void;
}

/** After a lost reply a code may be on its way, and after "too many" the last may still be good. */
function mayHaveCode(failure: unknown): boolean {
  return (
    failure instanceof Unreachable || (failure instanceof TryLater && failure.retryAfterMs > 0)
  );
}

export function EmailStep({ email, onChangeEmail, onAwaitCode }: Props): ReactElement {
  const { session } = useServices();
  const { passkeys } = useDevice();
  const send = useAction(async () =>
    onAwaitCode(await session.signInCodes.findOrRequest(readEmail(email))),
  );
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
      {mayHaveCode(send.failure) && (
        <Button
          variant="secondary"
          icon="mail-outline"
          label="I already have a code"
          onPress={() => onAwaitCode(codeInHand(readEmail(email)))}
        />
      )}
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
