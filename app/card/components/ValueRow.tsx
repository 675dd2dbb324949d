import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Row } from "@/components";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { CardField, ShareField } from "@/protocol/card";
import { fieldsInWords, labelOf, valueText } from "@/utils/card/describe";
import { looksIncomplete } from "@/utils/phones/phones";

import { ShareSwitch } from "./ShareSwitch";

interface Props {
  codeId: string;
  field: CardField;
  onEdit: (field: CardField) => void;
  onSwitch: (field: ShareField, on: boolean) => void;
}

export function ValueRow({ codeId, field, onEdit, onSwitch }: Props): ReactElement {
  const { languageTag, region } = useDevice().locale;
  const { values, switches } = useStore(useAccount().card.store).forCode(codeId).card;
  const text = valueText(values, field, languageTag);
  const { name, icon } = labelOf(field);
  const isNarrow = useIsNarrow();
  const isName = field === "displayName";
  const isShort = field === "phone" && looksIncomplete(text ?? "", region);
  return (
    <Row
      icon={isNarrow ? undefined : icon}
      overline={isName ? "Name, always shared" : name}
      title={text ?? `Add your ${fieldsInWords([field])}`}
      titleColor={text ? "text" : "primary"}
      subtitle={isShort ? "Doesn't look complete" : undefined}
      control={
        !isName && (
          <ShareSwitch
            field={field}
            on={!!switches[field]}
            isEmpty={!text}
            onChange={(on) => onSwitch(field, on)}
          />
        )
      }
      onPress={() => onEdit(field)}
    />
  );
}
