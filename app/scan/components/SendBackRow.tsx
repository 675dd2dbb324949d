import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Panel, Row, Switch } from "@/components";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";
import { fieldsInWords, fieldsOf } from "@/utils/card/describe";

import { ValueDialog } from "../../card";

const LABEL = "Send my card back";

function contentsOf(card: SharedCard | null): string {
  if (!card) return "Your card needs a name first";
  const fields = fieldsOf(card);
  return fields.length > 0 ? `Your ${fieldsInWords(["displayName", ...fields])}` : "Only your name";
}

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SendBackRow({ value, onChange }: Props): ReactElement {
  const { user, card, code } = useAccount();
  const own = shareCard(user.id, useStore(card.store).card);
  // Until the card has been fetched, this phone can't say what it would send.
  const isFetched = useStore(code.store, ({ live }) => live !== null);
  const [isAskingName, setAskingName] = useState(false);
  const isNarrow = useIsNarrow();

  function closeNameDialog(): void {
    setAskingName(false);
    if (card.values.displayName) onChange(true);
  }

  return (
    <>
      <Panel>
        <Row
          icon={isNarrow ? undefined : "swap-horizontal"}
          title={LABEL}
          subtitle={isFetched ? contentsOf(own) : "Your card isn't here yet"}
          control={
            <Switch
              label={LABEL}
              value={value}
              disabled={!isFetched && !value}
              onChange={own || value ? onChange : () => setAskingName(true)}
            />
          }
        />
      </Panel>
      {isAskingName && <ValueDialog field="displayName" onClose={closeNameDialog} />}
    </>
  );
}
