import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Field, Notice } from "@/components";
import { TEXT_LIMITS } from "@/protocol/limits";
import { withMeeting } from "@/utils/people/meeting";

import type { KeepDraft } from "../useKeepDraft";

export function HowMetField({ draft }: { draft: KeepDraft }): ReactElement {
  const { target, choices, setHowMet } = draft;

  // When the card turns out to need reading, the keyboard makes room, unless it is in use.
  const needsReading = target !== undefined || draft.lookAlikes.length > 0;
  const makeRoom = useEffectEvent(() => draft.isEdited || Keyboard.dismiss());
  useEffect(() => {
    if (needsReading) makeRoom();
  }, [needsReading]);

  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus={choices.isSuggestion}
        label="How did you meet?"
        returnKeyType="done"
        limit={TEXT_LIMITS.howMet}
        value={choices.howMet}
        error={draft.howMetError}
        onChangeText={setHowMet}
      />
      {target && withMeeting(target, choices).notes !== target.notes && (
        <Notice message={`Your book says “${target.howMet}”. The new line goes to their notes.`} />
      )}
    </>
  );
}
