import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";

import type { ScreenProps } from "@/app/navigation/routes";
import { LeaveQuestion } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import { useSyncOnFocus } from "@/hooks/useSyncOnFocus";
import { batchSchema, ContactImport } from "@/services/import/contactImport";

import { ContactPicker } from "./components/ContactPicker";
import { FileSteps } from "./components/FileSteps";
import { ImportFooter } from "./components/ImportFooter";
import { ImportFrame } from "./components/ImportFrame";
import { ImportProgress } from "./components/ImportProgress";
import { ImportResult } from "./components/ImportResult";
import { NothingToPick } from "./components/NothingToPick";

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactElement {
  const device = useDevice();
  const account = useAccount();
  const [visit] = useState(() => new ContactImport(device, account));
  useEffect(() => visit.open(), [visit]);
  // Marks and Undo go by the book, so it should hold what the user did on other phones.
  useSyncOnFocus();

  const hasRows = useStore(visit.list.store, ({ rows }) => rows.length > 0);
  const file = useStore(visit.list.store, ({ source }) => source?.file);
  const isOpeningFile = useStore(visit.file.store, ({ step }) => step !== undefined);
  const hasTicks = useStore(visit.selection.store, ({ ticks }) => ticks.size > 0);
  const isRunning = useStore(visit.store, ({ progress }) => progress !== undefined);
  const summary = useStore(visit.store, (state) => state.summary);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(batchSchema),
    defaultValues: { howMet: "", tags: "" },
    mode: "onChange",
  });
  const start = useAction(() => handleSubmit((batch) => visit.run(batch))());

  function stage(): ReactElement {
    if (summary) {
      const done = (): void => navigation.popTo("Tabs", { screen: "Book" });
      return (
        <ImportResult summary={summary} file={file} onDone={done} onUndo={() => visit.undo()} />
      );
    }
    if (isRunning) return <ImportProgress visit={visit} />;
    if (isOpeningFile) return <FileSteps file={visit.file} />;
    if (!hasRows) {
      return (
        <ImportFrame>
          <NothingToPick visit={visit} />
        </ImportFrame>
      );
    }
    const footer = <ImportFooter selection={visit.selection} control={control} start={start} />;
    return (
      <ImportFrame scroll={false} footer={footer}>
        <ContactPicker visit={visit} />
      </ImportFrame>
    );
  }

  const hasChoices = formState.isDirty || hasTicks;
  return (
    <>
      {stage()}
      <LeaveQuestion unsaved={hasChoices && !isRunning && !summary} />
    </>
  );
}
