import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Dialog } from "@/components";
import { useDevice } from "@/hooks/useServices";
import { UNDO_DAYS } from "@/services/storage/undoableImport";
import type { Selection } from "@/services/import/selection";
import { formatCount } from "@/utils/text/count";

const MOST_WITHOUT_ASKING = 200;

interface Props {
  selection: Selection;
  onStart: () => void;
}

export function ImportButton({ selection, onStart }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const count = useStore(selection.store, ({ ticks }) => ticks.size);
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onStart();
  }

  return (
    <>
      <Button
        label={`Import ${count.toLocaleString(languageTag)}`}
        disabled={count === 0}
        onPress={count > MOST_WITHOUT_ASKING ? () => setAsking(true) : onStart}
      />
      <Dialog
        visible={isAsking}
        icon="people-outline"
        title={`Import ${formatCount(count, "person", languageTag)}?`}
        message={`They'll be saved to your book and synced to your account. You can undo it for ${UNDO_DAYS} days, or until your next import.`}
        confirmLabel="Import"
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
