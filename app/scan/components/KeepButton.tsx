import type { ReactElement } from "react";

import { Button, ErrorNotice, LeaveQuestion } from "@/components";
import type { Action } from "@/hooks/useAction";

import type { KeepDraft } from "../useKeepDraft";

interface Props {
  draft: KeepDraft;
  save: Action<[]>;
  /** Saving leads back to the camera. */
  scansNext?: boolean;
  /** The state of the form's name box, if it has one. */
  name?: { isEdited: boolean; isValid: boolean };
}

export function KeepButton({ draft, save, scansNext, name }: Props): ReactElement {
  const verb = draft.target ? "Update" : "Save";
  return (
    <>
      <ErrorNotice message={save.error} />
      <Button
        label={scansNext ? `${verb} and scan next` : verb}
        busy={save.busy}
        disabled={draft.howMetError !== undefined || name?.isValid === false}
        onPress={save.run}
      />
      <LeaveQuestion unsaved={(draft.isEdited || !!name?.isEdited) && !save.busy} />
    </>
  );
}
