import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Dialog, Notice, Panel, Row } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import type { UndoOutcome } from "@/services/import/lastImport";
import { formatDayAndMonth, localDate } from "@/utils/dates/dates";

import { firstNames, outcomesOf } from "../wording";
import { TextAction } from "./TextAction";

const NAMES_SHOWN = 3;

function Undone({ removed, reverted, keptNames }: UndoOutcome): ReactElement {
  const { languageTag } = useDevice().locale;
  const sentences = outcomesOf({ removed, "put back as they were": reverted }, languageTag);
  if (keptNames.length > 0) {
    const names = firstNames(keptNames, NAMES_SHOWN, languageTag);
    sentences.push(`${names} stayed, with the changes that you made since`);
  }
  const message = sentences.join(". ") || "Its people had been deleted already";
  return <Notice tone="success" title="Import undone" message={`${message}.`} />;
}

/** The last import with its Undo or, just after that, what the Undo did. */
export function LastImportRow({ visit }: { visit: ContactImport }): ReactElement {
  const { languageTag } = useDevice().locale;
  const isNarrow = useIsNarrow();
  const { undoable } = useStore(visit.last.store);
  const undone = useStore(visit.store, (state) => state.undone);
  const undo = useConfirmation(() => visit.undo());
  const { at = 0, added = 0, updated = 0 } = undoable ?? {};
  const { day, month } = localDate(at);

  return (
    <>
      {undone && <Undone {...undone} />}
      {undoable && (
        <Panel>
          <Row
            icon={isNarrow ? undefined : "time-outline"}
            title={`Last import, ${formatDayAndMonth(day, month, languageTag)}`}
            subtitle={outcomesOf({ added, updated }, languageTag).join(", ")}
            control={<TextAction label="Undo" aria-label="Undo last import" onPress={undo.ask} />}
          />
        </Panel>
      )}
      <Dialog
        destructive
        title="Undo the last import?"
        message="The people it added are removed, and its updates are taken back, on all your phones. Whatever you have changed since is kept."
        confirmLabel="Undo import"
        {...undo.dialog}
      />
    </>
  );
}
