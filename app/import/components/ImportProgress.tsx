import type { ReactElement } from "react";
import { useStore } from "zustand";

import { LoadingState } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";

import { countOfPeople } from "../wording";
import { ImportFrame } from "./ImportFrame";

export function ImportProgress({ visit }: { visit: ContactImport }): ReactElement {
  const { languageTag } = useDevice().locale;
  const progress = useStore(visit.store, (state) => state.progress);
  const count = useStore(visit.selection.store, ({ ticks }) => ticks.size);
  return (
    <ImportFrame>
      <LoadingState
        message={`Importing ${countOfPeople(count, languageTag)}…`}
        progress={progress}
      />
    </ImportFrame>
  );
}
