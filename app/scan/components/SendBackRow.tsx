import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Panel, Row, Switch } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { shareCard } from "@/protocol/sharing";
import { fieldsInWords, fieldsOf } from "@/utils/card/describe";

import { ValueDialog } from "../../card";

const LABEL = "Send my card back";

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
  const contents = own
    ? `Your ${fieldsInWords(["displayName", ...fieldsOf(own)])}`
    : "Your card needs a name first";

  function closeNameDialog(): void {
    setAskingName(false);
    if (card.values.displayName) onChange(true);
  }

  return (
    <>
      <Panel>
        <Row
          icon="swap-horizontal"
          title={LABEL}
          subtitle={isFetched ? contents : "Your card isn't on this phone yet"}
          control={
            <Switch
              label={LABEL}
              value={value}
              disabled={!isFetched}
              onChange={own ? onChange : () => setAskingName(true)}
            />
          }
        />
      </Panel>
      {isAskingName && <ValueDialog field="displayName" onClose={closeNameDialog} />}
    </>
  );
}
