import type { ReactElement } from "react";

import { Avatar, Panel, Row } from "@/components";
import { useDevice } from "@/hooks/useServices";
import { describeChange, labelOf } from "@/utils/card/describe";
import { applyContact } from "@/utils/contacts/apply";
import type { ReadContact } from "@/utils/contacts/read";

/** What another app's code holds. None of it can be tapped, so nothing is opened by accident. */
export function ContactDetails({ contact }: { contact: ReadContact }): ReactElement {
  const { languageTag } = useDevice().locale;
  const { name, notes } = contact.details;
  const details = applyContact(undefined, contact).changes.filter(({ field }) => field !== "name");
  return (
    <Panel role="group" aria-label="What the code holds">
      {!!name && <Row leading={<Avatar name={name} />} title={name} />}
      {details.map((detail, index) => {
        const { field, to } = describeChange(detail, languageTag);
        const { name: label, icon } = labelOf(field);
        return <Row key={index} icon={icon} overline={label} title={to} lines={3} />;
      })}
      {!!notes && <Row icon="document-text-outline" overline="Notes" title={notes} lines={6} />}
    </Panel>
  );
}
