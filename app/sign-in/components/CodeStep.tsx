import { parseDigits } from "libphonenumber-js";
import { useState, type ReactElement } from "react";

import { Button, ButtonRow, ErrorNotice, Field, KEYPADS, Notice } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { SIGN_IN_CODE_LENGTH } from "@/protocol/auth";
import { needsNewSignInCode, type AwaitedSignInCode } from "@/services/session/signInCodes";
import { UserError } from "@/utils/errors";

interface Props {
  awaited: AwaitedSignInCode;
  onChangeAddress: () => void;
}

function MailNotice({
  code,
  isResent,
}: {
  code: AwaitedSignInCode;
  isResent: boolean;
}): ReactElement {
  const { email, isNew, notice } = code;
  if (notice) return <Notice tone="warning" icon="mail-outline" title={email} message={notice} />;
  if (isResent) {
    return (
      <Notice tone="success" icon="mail-outline" message={`We sent a new code to ${email}.`} />
    );
  }
  const message = isNew ? `We sent a code to ${email}.` : `Enter the latest code sent to ${email}.`;
  return <Notice icon="mail-outline" message={message} />;
}

export function CodeStep({ awaited, onChangeAddress }: Props): ReactElement {
  const { email } = awaited;
  const { session } = useServices();
  const [code, setCode] = useState("");
  const [resent, setResent] = useState<AwaitedSignInCode>();

  const signIn = useAction(async (digits: string) => {
    if (digits.length !== SIGN_IN_CODE_LENGTH) {
      throw new UserError(`Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`);
    }
    await session.signInWithCode(email, digits);
  });

  const resend = useAction(async () => {
    setResent(undefined);
    setResent(await session.requestCode(email));
    setCode("");
    signIn.clearError();
  });

  function change(text: string): void {
    const digits = parseDigits(text);
    setCode(digits);
    signIn.clearError();
    // A stray letter after a wrong code must not use up another try.
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) void signIn.run(digits);
  }

  if (needsNewSignInCode(signIn.failure)) {
    return (
      <>
        <ErrorNotice message={resend.error ?? signIn.error} />
        <Button label="Send a new code" busy={resend.busy} onPress={resend.run} />
        <Button variant="plain" label="Change address" onPress={onChangeAddress} />
      </>
    );
  }

  return (
    <>
      <MailNotice code={resent ?? awaited} isResent={!!resent} />
      <Field
        autoFocus
        label="Code"
        placeholder={`${SIGN_IN_CODE_LENGTH} digits`}
        autoComplete="one-time-code"
        value={code}
        error={signIn.error}
        onChangeText={change}
        onSubmitEditing={() => signIn.run(code)}
        {...KEYPADS.number}
      />
      <Button label="Sign in" busy={signIn.busy} onPress={() => signIn.run(code)} />
      <ErrorNotice message={resend.error} />
      <ButtonRow>
        <Button variant="plain" label="Resend code" busy={resend.busy} onPress={resend.run} />
        <Button variant="plain" label="Change address" onPress={onChangeAddress} />
      </ButtonRow>
    </>
  );
}
