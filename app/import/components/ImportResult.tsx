import type { ReactElement } from "react";
import { useStore } from "zustand";

import {
  Button,
  ButtonRow,
  DoubleTapGuard,
  EmptyState,
  ErrorNotice,
  Notice,
  showToast,
} from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { ImportSummary } from "@/services/import/importPlan";
import { formatCount } from "@/utils/text/count";

import { ImportFrame } from "./ImportFrame";
import { RemarkList } from "./RemarkList";

interface Props {
  summary: ImportSummary;
  onDone: () => void;
  onUndo: () => Promise<void>;
}

export function ImportResult({ summary, onDone, onUndo }: Props): ReactElement {
  const { addedIds, updated, unchanged, remarks } = summary;
  const added = addedIds.length;
  const { languageTag } = useDevice().locale;
  const isOffline = useStore(useAccount().sync.store, ({ offline }) => offline);
  const done = useAction(onDone, { leavesScreen: true });
  const undo = useAction(async () => {
    await onUndo();
    const removed = `Removed ${formatCount(added, "person", languageTag)}.`;
    showToast(updated > 0 ? `${removed} Updates were kept.` : removed, "info");
  });

  const [title = "No one was imported", ...others] = Object.entries({
    added,
    updated,
    "already up to date": unchanged,
  })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count, "person", languageTag)} ${outcome}`);
  const hasFailed = added + updated + unchanged === 0;

  const footer = (
    <>
      <ErrorNotice message={undo.error} />
      <DoubleTapGuard action="finish">
        <ButtonRow>
          {added > 0 && (
            <Button variant="secondary" label="Undo" busy={undo.busy} onPress={undo.run} />
          )}
          <Button label="Done" disabled={undo.busy} onPress={done.run} />
        </ButtonRow>
      </DoubleTapGuard>
    </>
  );

  return (
    <ImportFrame subtitle="Only the people you ticked came in" footer={footer}>
      <EmptyState
        icon={hasFailed ? "alert-circle-outline" : "checkmark"}
        tone={hasFailed ? "warning" : "success"}
        title={title}
        message={others.join("\n")}
      />
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          message="Saved on this phone. They'll sync when you're online."
        />
      )}
      <RemarkList label="Left in your address book" remarks={remarks} losses />
      <RemarkList label="Tidied on the way in" remarks={remarks} />
    </ImportFrame>
  );
}
