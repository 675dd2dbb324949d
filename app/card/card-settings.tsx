import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { CardFace, Notice, Panel, Row, Screen, Section } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { CARD_FIELDS, type CardField } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";
import { isHandleField, stillSharedMessage } from "@/utils/card/describe";

import { ValueDialog } from "./components/ValueDialog";
import { ValueRow } from "./components/ValueRow";

const DETAIL_FIELDS = CARD_FIELDS.filter((field) => !isHandleField(field));
const HANDLE_FIELDS = CARD_FIELDS.filter(isHandleField);

export function CardSettingsScreen(): ReactElement {
  const account = useAccount();
  const { card, stillShared } = useStore(account.card.store);
  const isStalled = useStore(account.sync.store, ({ problem }) => problem !== null);
  const [editing, setEditing] = useState<CardField>();
  const preview = shareCard(account.user.id, card);
  const freeHandle = HANDLE_FIELDS.find((field) => !card.values[field]);
  const rowOf = (field: CardField): ReactElement => (
    <ValueRow key={field} field={field} onEdit={setEditing} />
  );

  return (
    <Screen back title="Card settings" subtitle="Choose what a scan hands over">
      {isStalled && stillShared.length > 0 && (
        <Notice tone="warning" message={`${stillSharedMessage(stillShared)}.`} />
      )}
      {preview && (
        <Section label="What a scanner receives">
          <CardFace card={preview} />
        </Section>
      )}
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
      {editing && <ValueDialog field={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
