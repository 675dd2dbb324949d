import type { ReactElement } from "react";

import { Button, ErrorNotice, LeaveQuestion } from "@/components";
import type { Action } from "@/hooks/useAction";

import type { KeepDraft } from "../useKeepDraft";

export function KeepButton({ draft, save }: { draft: KeepDraft; save: Action<[]> }): ReactElement {
  return (
    <>
      <ErrorNotice message={save.error} />
      <Button
        label={draft.target ? "Update" : "Save"}
        busy={save.busy}
        disabled={draft.howMetError !== undefined}
        onPress={save.run}
      />
      <LeaveQuestion unsaved={draft.isEdited && !save.busy} />
    </>
  );
}
