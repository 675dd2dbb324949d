import type { ReactElement } from "react";

import { Panel, Row } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import { cardDifferencesOf, withCardItemFirst } from "@/utils/card/cardDifferences";
import { birthdayOf } from "@/utils/people/fields";
import { EMAILS_FIELD, HANDLES_FIELD, PHONES_FIELD } from "@/utils/people/fieldTable";

import { BirthdayRow, CityRow, EmailRow, HandleRow, PhoneRow } from "./ContactRows";

export function ContactPanel({ person }: { person: Person }): ReactElement | null {
  const { phones, emails, city, handles, remindersOn } = person;
  const birthday = birthdayOf(person);
  const onCard = cardDifferencesOf(person, useDevice().locale.languageTag);
  const hasItems = phones.length + emails.length + handles.length > 0;
  if (!hasItems && !city && !birthday && !onCard.name) return null;
  return (
    <Panel>
      {!!onCard.name && (
        <Row icon="person-outline" overline="Name on their card" title={onCard.name} />
      )}
      {withCardItemFirst(person, PHONES_FIELD).map((phone, index) => (
        <PhoneRow key={index} {...phone} />
      ))}
      {withCardItemFirst(person, EMAILS_FIELD).map((email, index) => (
        <EmailRow key={index} {...email} />
      ))}
      {!!city && <CityRow city={city} onCard={onCard.city} />}
      {birthday && (
        <BirthdayRow birthday={birthday} onCard={onCard.birthday} remindersOn={remindersOn} />
      )}
      {withCardItemFirst(person, HANDLES_FIELD, ({ platform }) => platform).map((handle, index) => (
        <HandleRow key={index} {...handle} />
      ))}
    </Panel>
  );
}
