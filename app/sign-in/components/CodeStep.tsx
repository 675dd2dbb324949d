import { parseDigits } from "libphonenumber-js";
import { useState, type ReactElement } from "react";

import { Button, ButtonRow, ErrorNotice, Field, KEYPADS, Notice } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { SIGN_IN_CODE_LENGTH } from "@/protocol/auth";
import { UserError } from "@/utils/errors";

interface Props {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: Props): ReactElement {
  const { session } = useServices();
  const [code, setCode] = useState("");
  const [resent, setResent] = useState(false);

  const signIn = useAction(async (digits: string) => {
    if (digits.length !== SIGN_IN_CODE_LENGTH) {
      throw new UserError(`Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`);
    }
    await session.signInWithCode(email, digits);
  });

  const resend = useAction(async () => {
    setResent(false);
    await session.requestCode(email);
    setResent(true);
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

  return (
    <>
      <Notice
        tone={resent ? "success" : "info"}
        icon="mail-outline"
        message={`We sent ${resent ? "a new code" : "a code"} to ${email}.`}
      />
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
