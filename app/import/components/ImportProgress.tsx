import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { LoadingState, showToast } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import { formatCount } from "@/utils/text/count";

import { ImportFrame } from "./ImportFrame";

export function ImportProgress({ visit }: { visit: ContactImport }): ReactElement {
  const { languageTag } = useDevice().locale;
  const progress = useStore(visit.store, (state) => state.progress);
  const count = useStore(visit.selection.store, ({ ticks }) => ticks.size);
  // Leaving would not stop the import, but would lose its summary.
  usePreventRemove(true, () => showToast("Wait for the import to finish.", "info"));
  return (
    <ImportFrame>
      <LoadingState
        message={`Importing ${formatCount(count, "person", languageTag)}…`}
        progress={progress}
      />
    </ImportFrame>
  );
}
