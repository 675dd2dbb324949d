import { useState, type ReactElement } from "react";

import { Icon, IconDisc, Panel, Row, Section } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { ImportSummary } from "@/services/import/importPlan";
import type { Remark } from "@/utils/contacts/leftovers";

import { firstNames, REMARKS } from "../wording";

const FIRST_NAMES = 3;
const MORE_NAMES = 100;

function RemarkRow({ remark, names }: { remark: Remark; names: readonly string[] }): ReactElement {
  const { languageTag } = useDevice().locale;
  const [count, setCount] = useState(FIRST_NAMES);
  const { icon, title, isLoss } = REMARKS[remark];
  const more = names.length - count;
  return (
    <Row
      leading={<IconDisc name={icon} tone={isLoss ? "warning" : "info"} />}
      title={title}
      subtitle={firstNames(names, count, languageTag)}
      accessory={more > 0 && <Icon name="chevron-down" color="muted" />}
      onPress={more > 0 ? () => setCount(count + MORE_NAMES) : undefined}
    />
  );
}

interface Props {
  label: string;
  remarks: ImportSummary["remarks"];
  /** Lists what stayed behind. Otherwise it lists the rest. */
  losses?: boolean;
}

export function RemarkList({ label, remarks, losses }: Props): ReactElement | null {
  const rows = (Object.keys(REMARKS) as Remark[]).flatMap((remark) => {
    const names = REMARKS[remark].isLoss === losses && remarks.get(remark);
    return names ? <RemarkRow key={remark} remark={remark} names={names} /> : [];
  });
  if (rows.length === 0) return null;
  return (
    <Section label={label}>
      {/* A keyboard can scroll only where it can go. */}
      <Panel tabIndex={0}>{rows}</Panel>
    </Section>
  );
}
