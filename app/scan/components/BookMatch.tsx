import type { ReactElement } from "react";

import { ChoiceRow, Panel, Section } from "@/components";
import { describeLookAlike } from "@/utils/card/lookAlike";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { fullName } from "@/utils/people/fields";

import type { KeepDraft } from "../useKeepDraft";
import { ChangeList } from "./ChangeList";

interface Props {
  receipt: CardReceipt;
  draft: KeepDraft;
}

function LookAlikes({ receipt, draft }: Props): ReactElement {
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
            subtitle={describeLookAlike(person, lookAlikes, receipt.card).join("\n")}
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

/** Who in the book a card may belong to, and what keeping it does to their entry. */
export function BookMatch({ receipt, draft }: Props): ReactElement {
  const { lookAlikes, target } = draft;
  return (
    <>
      {lookAlikes.length > 0 && <LookAlikes receipt={receipt} draft={draft} />}
      {target && <ChangeList changes={receiveCard(target, receipt).changes} />}
    </>
  );
}
