import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Dialog, ErrorNotice, Notice, Panel, Row, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

import { summariseChanges } from "./summariseChanges";

/** Asks about what an earlier sign-in left unsent, before the book is shown. */
export function UnsentChangesScreen(): ReactElement {
  const { held, book } = useAccount();
  const { languageTag } = useDevice().locale;
  // Names come from the book, which may still be loading.
  useStore(book.store, ({ loaded }) => loaded);
  const lines = summariseChanges(useStore(held.store), book, languageTag);
  const sending = useAction(() => held.send(), { leavesScreen: true });
  const discarding = useConfirmation(() => held.discard(), { leavesScreen: true });
  const changes = formatCount(held.count, "change", languageTag);

  return (
    <Screen
      title="Send or discard?"
      subtitle={`${changes} that this phone never sent`}
      footer={
        <>
          <ErrorNotice message={sending.error} />
          <Button label={`Send ${changes}`} busy={sending.busy} onPress={sending.run} />
          <Button variant="secondary" label="Discard" onPress={discarding.ask} />
        </>
      }
    >
      {/* Nothing else here takes focus, which a keyboard needs to scroll the screen. */}
      <Panel tabIndex={0}>
        {lines.map((line) => (
          <Row key={line.title} {...line} />
        ))}
      </Panel>
      <Notice
        icon="shield-checkmark-outline"
        message="If someone else has had this phone, choose Discard. Your book then stays as it is in your account."
      />
      <Dialog
        destructive
        icon="trash-outline"
        title={`Discard ${changes}?`}
        message="This can't be undone. Anything that you stopped sharing stays switched off."
        confirmLabel="Discard"
        {...discarding.dialog}
      />
    </Screen>
  );
}
