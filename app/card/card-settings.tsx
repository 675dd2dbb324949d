import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Panel, Row, Screen, Section } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { CARD_FIELDS, type CardField } from "@/protocol/card";
import { isHandleField } from "@/utils/card/describe";

import { CardPreview } from "./components/CardPreview";
import { RoomForStillShared, StillShared } from "./components/StillShared";
import { ValueDialog } from "./components/ValueDialog";
import { ValueRow } from "./components/ValueRow";

const DETAIL_FIELDS = CARD_FIELDS.filter((field) => !isHandleField(field));
const HANDLE_FIELDS = CARD_FIELDS.filter(isHandleField);

export function CardSettingsScreen(): ReactElement {
  const { card } = useStore(useAccount().card.store);
  const [editing, setEditing] = useState<CardField>();
  const freeHandle = HANDLE_FIELDS.find((field) => !card.values[field]);
  const rowOf = (field: CardField): ReactElement => (
    <ValueRow key={field} field={field} onEdit={setEditing} />
  );

  return (
    <>
      <Screen back title="Card settings" subtitle="Choose what a scan hands over">
        <CardPreview />
        <Section label="Details · tap one to change it">
          <Panel>{DETAIL_FIELDS.map(rowOf)}</Panel>
        </Section>
        <Section label="Handles">
          <Panel>
            {HANDLE_FIELDS.filter((field) => card.values[field]).map(rowOf)}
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
        <RoomForStillShared />
        {editing && <ValueDialog field={editing} onClose={() => setEditing(undefined)} />}
      </Screen>
      <StillShared />
    </>
  );
}
