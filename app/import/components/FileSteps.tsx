import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, LoadingState } from "@/components";
import { useAction } from "@/hooks/useAction";
import type { FileSource } from "@/services/import/fileSource";

import { ColumnCheck } from "./ColumnCheck";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { ImportFrame } from "./ImportFrame";

/** What comes between choosing a file and its list. */
export function FileSteps({ file }: { file: FileSource }): ReactElement | null {
  const { step } = useStore(file.store);
  const chooseAgain = useAction(() => file.choose());
  if (!step) return null;
  if (step.kind === "columns") return <ColumnCheck file={file} step={step} />;
  if (step.kind === "dates") return <DateOrderQuestion file={file} step={step} />;

  const cancel = <Button variant="secondary" label="Cancel" onPress={() => file.cancel()} />;
  if (step.kind === "reading") {
    return (
      <ImportFrame footer={cancel}>
        <LoadingState message={`Reading ${step.name}…`} progress={step.progress} />
      </ImportFrame>
    );
  }
  return (
    <ImportFrame>
      <EmptyState
        icon="document-text-outline"
        tone="warning"
        title={step.name ? `Can't import “${step.name}”` : "Can't import this file"}
        message={step.message}
      >
        <Button label="Choose another file" busy={chooseAgain.busy} onPress={chooseAgain.run} />
        {cancel}
      </EmptyState>
    </ImportFrame>
  );
}
