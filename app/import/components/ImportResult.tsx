import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, ButtonRow, EmptyState, ErrorNotice, Notice } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { FileFacts } from "@/services/import/contactSource";
import type { ImportSummary } from "@/services/import/importPlan";
import { UNDO_DAYS } from "@/services/storage/undoableImport";

import { outcomesOf } from "../wording";
import { ImportFrame } from "./ImportFrame";
import { RemarkList } from "./RemarkList";
import { SkippedNotice } from "./SkippedNotice";

interface Props {
  summary: ImportSummary;
  file: FileFacts | undefined;
  onDone: () => void;
  onUndo: () => Promise<void>;
}

export function ImportResult({ summary, file, onDone, onUndo }: Props): ReactElement {
  const { added, updated, unchanged, remarks } = summary;
  const { languageTag } = useDevice().locale;
  const isOffline = useStore(useAccount().sync.store, ({ offline }) => offline);
  const done = useAction(onDone, { leavesScreen: true });
  const undo = useAction(onUndo);

  const counts = { added, updated, "already up to date": unchanged };
  const [title = "No one was imported", ...others] = outcomesOf(counts, languageTag);
  const canUndo = added + updated > 0;
  const hasFailed = added + updated + unchanged === 0;

  const footer = (
    <>
      <ErrorNotice message={undo.error} />
      <ButtonRow>
        {canUndo && <Button variant="secondary" label="Undo" busy={undo.busy} onPress={undo.run} />}
        <Button label="Done" disabled={undo.busy} onPress={done.run} />
      </ButtonRow>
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
      {canUndo && (
        <Notice
          icon="arrow-undo-outline"
          message={`You can undo this from Import for ${UNDO_DAYS} days, or until your next import.`}
        />
      )}
      <SkippedNotice file={file} />
      <RemarkList
        label={file ? "Left in the file" : "Left in your address book"}
        remarks={remarks}
        losses
      />
      <RemarkList label="Tidied on the way in" remarks={remarks} />
    </ImportFrame>
  );
}
