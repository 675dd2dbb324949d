import type { ReactElement } from "react";

import { Notice } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { SessionPhase } from "@/services/session/session";
import { formatCount } from "@/utils/text/count";

export type SignedOutState = Omit<Extract<SessionPhase, { status: "signedOut" }>, "status">;

export function SignedOutNotice({ endedFor, unsent }: SignedOutState): ReactElement | null {
  const { languageTag } = useDevice().locale;
  if (!unsent) {
    return endedFor ? (
      <Notice tone="warning" message="You were signed out. Sign in again to carry on." />
    ) : null;
  }
  const changes = formatCount(unsent.count, "change", languageTag);
  return (
    <Notice
      tone="warning"
      title={endedFor && "You were signed out"}
      message={`This phone still has ${changes} that it hasn't sent. Sign in as ${unsent.email} to send or discard ${unsent.count === 1 ? "it" : "them"}.`}
    />
  );
}
