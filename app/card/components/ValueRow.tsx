import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Row, Switch, useToastedAction } from "@/components";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { CardField, ShareField } from "@/protocol/card";
import { fieldsInWords, labelOf, valueText } from "@/utils/card/describe";
import { looksIncomplete } from "@/utils/phones/phones";

function ShareSwitch({ field, isSet }: { field: ShareField; isSet: boolean }): ReactElement {
  const { card } = useAccount();
  const isOn = useStore(card.store, (state) => state.card.switches[field] ?? false);
  const setShared = useToastedAction((on: boolean) => card.setShared(field, on));
  const label = `Share ${fieldsInWords([field])}`;
  return <Switch label={label} value={isSet && isOn} disabled={!isSet} onChange={setShared} />;
}

interface Props {
  field: CardField;
  onEdit: (field: CardField) => void;
}

export function ValueRow({ field, onEdit }: Props): ReactElement {
  const { languageTag, region } = useDevice().locale;
  const text = useStore(useAccount().card.store, ({ card }) =>
    valueText(card.values, field, languageTag),
  );
  const { name, icon } = labelOf(field);
  const isNarrow = useIsNarrow();
  const isName = field === "displayName";
  return (
    <Row
      icon={isNarrow ? undefined : icon}
      overline={isName ? "Name, always shared" : name}
      title={text ?? `Add your ${fieldsInWords([field])}`}
      titleColor={text ? "text" : "primary"}
      subtitle={
        field === "phone" && looksIncomplete(text ?? "", region)
          ? "Doesn't look complete"
          : undefined
      }
      control={!isName && <ShareSwitch field={field} isSet={text !== undefined} />}
      onPress={() => onEdit(field)}
    />
  );
}
