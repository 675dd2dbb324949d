import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Panel, Row, Screen, Section, useToastedAction } from "@/components";
import { useCodes, type CodeWithCard } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import { CARD_FIELDS, type CardField, type ShareField } from "@/protocol/card";
import { isHandleField } from "@/utils/card/describe";

import type { ScreenProps } from "../navigation/routes";
import { AudienceQuestion } from "./components/AudienceQuestion";
import { CardPreview } from "./components/CardPreview";
import { CodeGone } from "./components/CodeGone";
import { CodeSection } from "./components/CodeSection";
import { RoomForStillShared, StillShared } from "./components/StillShared";
import { ValueDialog } from "./components/ValueDialog";
import { ValueRow } from "./components/ValueRow";
import { useFrequentSync } from "./useShowingCode";

const DETAIL_FIELDS = CARD_FIELDS.filter((field) => !isHandleField(field));
const HANDLE_FIELDS = CARD_FIELDS.filter(isHandleField);

function Settings({ code }: { code: CodeWithCard }): ReactElement {
  const { card } = useAccount();
  const { values } = useStore(card.store);
  const [editing, setEditing] = useState<CardField>();
  const [asking, setAsking] = useState<ShareField>();
  const [choseEveryone, setChoseEveryone] = useState(false);
  const setShared = useToastedAction((field: ShareField, on: boolean) =>
    card.setShared(field, on, code.id),
  );
  const freeHandle = HANDLE_FIELDS.find((field) => !values[field]);

  function flip(field: ShareField, on: boolean): void {
    if (on && card.mayBeInOtherHands && !choseEveryone) setAsking(field);
    else void setShared(field, on);
  }

  function shareWithEveryone(field: ShareField): void {
    setChoseEveryone(true);
    void setShared(field, true);
  }

  const rowOf = (field: CardField): ReactElement => (
    <ValueRow key={field} codeId={code.id} field={field} onEdit={setEditing} onSwitch={flip} />
  );
  return (
    <>
      {code.shared && <CardPreview shared={code.shared} values={values} />}
      <Section label="Details · tap one to change it">
        <Panel>{DETAIL_FIELDS.map(rowOf)}</Panel>
      </Section>
      <Section label="Handles">
        <Panel>
          {HANDLE_FIELDS.filter((field) => values[field]).map(rowOf)}
          {freeHandle && (
            <Row
              icon="add"
              title="Add a handle"
              titleColor="primary"
              onPress={() => setEditing(freeHandle)}
            />
          )}
        </Panel>
      </Section>
      <CodeSection code={code} />
      <RoomForStillShared />
      {editing && <ValueDialog field={editing} onClose={() => setEditing(undefined)} />}
      <AudienceQuestion
        code={code}
        field={asking}
        onEveryone={shareWithEveryone}
        onClose={() => setAsking(undefined)}
      />
    </>
  );
}

export function CardSettingsScreen({ route }: ScreenProps<"CardSettings">): ReactElement {
  const code = useCodes().codes.find(({ id }) => id === route.params.codeId);
  useFrequentSync();
  return (
    <>
      <Screen back title="Card settings" subtitle={`What your ${code?.label ?? "code"} hands over`}>
        {code ? <Settings code={code} /> : <CodeGone />}
      </Screen>
      {code && <StillShared codeId={code.id} />}
    </>
  );
}
