import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { Chip, ChoiceRow, Field, Notice, Panel, Section } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { TEXT_LIMITS } from "@/protocol/limits";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { fullName } from "@/utils/people/fields";

import type { KeepDraft } from "../useKeepDraft";
import { ChangeList } from "./ChangeList";

function LookAlikes({ draft }: { draft: KeepDraft }): ReactElement {
  const { lookAlikes, target, chooseTarget } = draft;
  const label = "Is this someone in your book?";
  return (
    <Section label={label}>
      <Panel role="radiogroup" aria-label={label}>
        {lookAlikes.map((person) => (
          <ChoiceRow
            key={person.id}
            role="radio"
            title={`Update ${fullName(person)}`}
            subtitle="Has the same phone or email"
            checked={target === person}
            onPress={() => chooseTarget(person.id)}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Add as a new person"
          checked={!target}
          onPress={() => chooseTarget(undefined)}
        />
      </Panel>
    </Section>
  );
}

interface Props {
  /** Absent while the card has not been fetched. */
  receipt: CardReceipt | undefined;
  draft: KeepDraft;
}

/** What is asked before a card is kept, whether it was scanned or sent back. */
export function KeepFields({ receipt, draft }: Props): ReactElement {
  const lastHowMet = useStore(useAccount().exchange.store, (state) => state.lastHowMet);
  const { target, choices, setHowMet } = draft;
  const unseenLine =
    target?.howMet !== choices.replaces && target?.howMet !== choices.howMet && target?.howMet;

  // When the card turns out to need reading, the keyboard makes room, unless it is in use.
  const needsReading = target !== undefined || draft.lookAlikes.length > 0;
  const makeRoom = useEffectEvent(() => draft.isEdited || Keyboard.dismiss());
  useEffect(() => {
    if (needsReading) makeRoom();
  }, [needsReading]);

  return (
    <>
      {draft.lookAlikes.length > 0 && <LookAlikes draft={draft} />}
      {receipt && target && <ChangeList changes={receiveCard(target, receipt).changes} />}
      <Field
        autoFocus
        selectTextOnFocus={!draft.isEdited}
        label="How did you meet?"
        returnKeyType="done"
        limit={TEXT_LIMITS.howMet}
        value={choices.howMet}
        error={draft.howMetError}
        onChangeText={setHowMet}
        below={
          !!lastHowMet &&
          !target?.howMet &&
          lastHowMet !== choices.howMet && (
            <Chip label={`Use last: ${lastHowMet}`} onPress={() => setHowMet(lastHowMet)} />
          )
        }
      />
      {!!unseenLine && (
        <Notice message={`Your book says “${unseenLine}”. The new line goes to their notes.`} />
      )}
    </>
  );
}
