import type { ReactElement } from "react";

import { Notice } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { UnsentChanges } from "@/services/session/localAccounts";
import type { SignedOutState } from "@/services/session/phase";
import { formatCount } from "@/utils/text/count";

interface Props extends SignedOutState {
  /** The user is signing in already, and needs no more urging. */
  isCodeStep: boolean;
}

function describeUnsent({ count, email }: UnsentChanges, languageTag: string): string {
  const changes = formatCount(count, "change", languageTag);
  return `This phone still has ${changes} that it hasn't sent. Sign in as ${email} to send or discard ${count === 1 ? "it" : "them"}.`;
}

/** Says why the phone is signed out, and what it still holds. */
export function SignedOutNotice({ ending, unsent, isCodeStep }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const wasSignedOut = ending?.kind === "signedOutElsewhere";
  return (
    <>
      {ending?.kind === "deleted" && (
        <Notice
          tone="warning"
          icon="trash-outline"
          title="Your account was deleted"
          message={`Its book is erased from this phone too. Signing in as ${ending.email} starts a new, empty account.`}
        />
      )}
      {ending?.kind === "notDeleted" && (
        <Notice
          tone="danger"
          title="Your account was not deleted"
          message="This phone had already been signed out. Sign in again to delete it."
        />
      )}
      {!isCodeStep && (wasSignedOut || unsent) && (
        <Notice
          tone="warning"
          title={wasSignedOut ? "You were signed out" : undefined}
          message={unsent ? describeUnsent(unsent, languageTag) : "Sign in again to carry on."}
        />
      )}
    </>
  );
}
