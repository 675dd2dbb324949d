import type { ReactElement } from "react";

import { Button, EmptyState, ErrorNotice, Notice, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

export function UnopenedBookScreen({ reason }: { reason: string }): ReactElement {
  const { session } = useServices();
  const retry = useAction(() => session.start());
  const signOut = useAction(() => session.signOut());

  return (
    <Screen title="Evermet">
      <EmptyState tone="warning" icon="book-outline" title="Your book didn't open" message={reason}>
        <ErrorNotice message={retry.error ?? signOut.error} />
        <Button label="Try again" busy={retry.busy} onPress={retry.run} />
        <Button variant="secondary" label="Sign out" busy={signOut.busy} onPress={signOut.run} />
      </EmptyState>
      <Notice
        icon="shield-checkmark-outline"
        message="Your book stays on this phone, even if you sign out."
      />
    </Screen>
  );
}
