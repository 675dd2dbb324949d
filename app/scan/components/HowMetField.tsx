import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Field, Notice } from "@/components";
import { TEXT_LIMITS } from "@/protocol/limits";
import { withMeeting } from "@/utils/people/meeting";

import type { KeepDraft } from "../useKeepDraft";
import { OccasionBadges } from "./OccasionBadges";

interface Props {
  draft: KeepDraft;
  /** Takes the cursor if it holds only the date suggestion. Off where a name is asked for first. */
  autoFocus?: boolean;
}

export function HowMetField({ draft, autoFocus = true }: Props): ReactElement {
  const { target, choices, metDate, setHowMet } = draft;
  const { howMet, isSuggestion } = choices;
  const goesToNotes =
    target && withMeeting(target, { howMet, isSuggestion, metDate }).notes !== target.notes;

  // When the card turns out to need reading, the keyboard makes room, unless it is in use.
  const needsReading = target !== undefined || draft.matches.length > 0;
  const makeRoom = useEffectEvent(() => draft.isEdited || Keyboard.dismiss());
  useEffect(() => {
    if (needsReading && autoFocus) makeRoom();
  }, [needsReading, autoFocus]);

  return (
    <>
      <Field
        autoFocus={autoFocus && isSuggestion && !needsReading}
        selectTextOnFocus={isSuggestion}
        label="How did you meet?"
        returnKeyType="done"
        limit={TEXT_LIMITS.howMet}
        value={howMet}
        error={draft.howMetError}
        onChangeText={setHowMet}
        below={<OccasionBadges occasion={choices} />}
      />
      {goesToNotes && (
        <Notice message={`Your book says “${target.howMet}”. The new line goes to their notes.`} />
      )}
    </>
  );
}
