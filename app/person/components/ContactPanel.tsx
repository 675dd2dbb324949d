import type { ReactElement } from "react";

import { Badge, Icon, IconButton, Panel, Row, showToast } from "@/components";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useDevice } from "@/hooks/useServices";
import type { Birthday } from "@/protocol/birthday";
import type { Handle } from "@/protocol/handle";
import type { EmailEntry, Person, PhoneEntry } from "@/protocol/person";
import { ageOf, formatBirthday } from "@/utils/birthdays/birthdays";
import { birthdayCountdown } from "@/utils/birthdays/countdown";
import { formatHandle, profileLink } from "@/utils/handles/handles";
import { mailLink } from "@/utils/mailLink";
import { birthdayOf } from "@/utils/people/fields";
import { callLink, textLink } from "@/utils/phones/dial";
import { formatPhone } from "@/utils/phones/phones";

// Without a left-to-right mark at each, groups of Arabic digits are drawn in reverse order.
const ARABIC_GROUP_END = /[٠-٩](?![٠-٩])/g;

function useOpenLink(): (link: string, ifRefused: string) => void {
  const { links } = useDevice();
  return useAction((link: string, ifRefused: string) =>
    // Not shown as an error, since iOS also refuses when the user cancels its call prompt.
    links.open(link).catch(() => showToast(ifRefused, "info")),
  ).run;
}

function PhoneRow({ label, number }: PhoneEntry): ReactElement {
  const open = useOpenLink();
  const shown = formatPhone(number);
  const kind = label || "Phone";
  return (
    <Row
      icon="call-outline"
      overline={kind}
      title={shown.replace(ARABIC_GROUP_END, "$&\u200e")}
      aria-label={`Call ${kind} ${shown}`}
      onPress={() => open(callLink(number), "The call wasn't started.")}
      control={
        <IconButton
          icon="chatbubble-outline"
          color="primary"
          label={`Text ${shown}`}
          onPress={() => open(textLink(number), "This phone has no app for text messages.")}
        />
      }
    />
  );
}

function EmailRow({ label, address }: EmailEntry): ReactElement {
  const open = useOpenLink();
  const kind = label || "Email";
  return (
    <Row
      icon="mail-outline"
      overline={kind}
      title={address}
      aria-label={`Write to ${kind} ${address}`}
      onPress={() => open(mailLink(address), "This phone has no mail app.")}
    />
  );
}

function BirthdayRow(birthday: Birthday): ReactElement {
  const { languageTag } = useDevice().locale;
  const now = useNow();
  const date = formatBirthday(birthday, languageTag);
  const age = ageOf(birthday, now);
  const countdown = birthdayCountdown(birthday, now);
  return (
    <Row
      icon="gift-outline"
      overline="Birthday"
      title={age === undefined ? date : `${date} · age\u00a0${age}`}
      badge={countdown && <Badge tone="warning" label={countdown} />}
    />
  );
}

function HandleRow(handle: Handle): ReactElement {
  const open = useOpenLink();
  const { name, icon } = SOCIAL_PLATFORMS[handle.platform];
  const link = profileLink(handle);
  const row = { icon, overline: name, title: formatHandle(handle) };
  if (!link) return <Row {...row} />;
  return (
    <Row
      {...row}
      role="link"
      accessory={<Icon name="open-outline" color="muted" />}
      onPress={() => open(link, "This phone couldn't open the profile.")}
    />
  );
}

export function ContactPanel({ person }: { person: Person }): ReactElement | null {
  const { phones, emails, city, handles } = person;
  const birthday = birthdayOf(person);
  if (phones.length + emails.length + handles.length === 0 && !city && !birthday) return null;
  return (
    <Panel>
      {phones.map((phone, index) => (
        <PhoneRow key={index} {...phone} />
      ))}
      {emails.map((email, index) => (
        <EmailRow key={index} {...email} />
      ))}
      {!!city && <Row icon="location-outline" overline="City" title={city} />}
      {birthday && <BirthdayRow {...birthday} />}
      {handles.map((handle, index) => (
        <HandleRow key={index} {...handle} />
      ))}
    </Panel>
  );
}
