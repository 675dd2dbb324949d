import type { ReactElement } from "react";

import { ChoiceRow, Panel, Section } from "@/components";
import type { Person, PersonFields } from "@/protocol/person";
import { describeMatch } from "@/utils/identity/describe";
import { fullName } from "@/utils/people/fields";
import type { DetailChange } from "@/utils/people/details";

import type { KeepDraft } from "../useKeepDraft";
import { ChangeList } from "./ChangeList";

const QUESTION = "Is this someone in your book?";

interface Props {
  draft: KeepDraft;
  /** What saving would make of an entry. Left out where only a name is known. */
  preview?: (person: Person) => { fields: PersonFields; changes: DetailChange[] };
}

function Matches({ matches, target, chooseTarget }: KeepDraft): ReactElement {
  return (
    <Section label={QUESTION}>
      <Panel role="radiogroup" aria-label={QUESTION}>
        {matches.map((match) => (
          <ChoiceRow
            key={match.person.id}
            role="radio"
            title={`Update ${fullName(match.person)}`}
            subtitle={describeMatch(match, matches).join("\n")}
            checked={target === match.person}
            onPress={() => chooseTarget(match.person.id)}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Add as a new person"
          checked={!target}
          onPress={() => chooseTarget(null)}
        />
      </Panel>
    </Section>
  );
}

/** Who in the book a scanned person may be, and what keeping them does to that entry. */
export function BookMatch({ draft, preview }: Props): ReactElement {
  const { matches, target } = draft;
  const merged = target && preview?.(target);
  return (
    <>
      {matches.length > 0 && <Matches {...draft} />}
      {merged && (
        <ChangeList changes={merged.changes} addsToNotes={merged.fields.notes !== target?.notes} />
      )}
    </>
  );
}
