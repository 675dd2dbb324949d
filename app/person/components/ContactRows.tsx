import type { ReactElement } from "react";

import { Badge, Icon, IconButton, Row, showToast } from "@/components";
import { SOCIAL_PLATFORMS } from "@/constants/socialPlatforms";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useDevice } from "@/hooks/useServices";
import type { Birthday } from "@/protocol/birthday";
import type { Handle } from "@/protocol/handle";
import type { EmailEntry, PhoneEntry } from "@/protocol/person";
import { ageOf, formatBirthday } from "@/utils/birthdays/birthdays";
import { birthdayCountdown } from "@/utils/birthdays/countdown";
import type { MarkedItem } from "@/utils/card/cardDifferences";
import { formatHandle, profileLink } from "@/utils/handles/handles";
import { mailLink } from "@/utils/mailLink";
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

function markedIf(isFromCard: boolean, label: string): string {
  return isFromCard ? `${label} · from their card` : label;
}

function besideCard(label: string, onCard: string | undefined): string {
  return onCard ? `${label} · their card says ${onCard}` : label;
}

export function PhoneRow({ item, isFromCard }: MarkedItem<PhoneEntry>): ReactElement {
  const { label, number } = item;
  const open = useOpenLink();
  const shown = formatPhone(number);
  const kind = markedIf(isFromCard, label || "Phone");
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

export function EmailRow({ item, isFromCard }: MarkedItem<EmailEntry>): ReactElement {
  const { label, address } = item;
  const open = useOpenLink();
  const kind = markedIf(isFromCard, label || "Email");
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

export function CityRow({ city, onCard }: { city: string; onCard?: string }): ReactElement {
  return <Row icon="location-outline" overline={besideCard("City", onCard)} title={city} />;
}

interface BirthdayRowProps {
  birthday: Birthday;
  onCard?: string;
  remindersOn: boolean;
}

export function BirthdayRow({ birthday, onCard, remindersOn }: BirthdayRowProps): ReactElement {
  const { languageTag } = useDevice().locale;
  const now = useNow();
  const date = formatBirthday(birthday, languageTag);
  const age = ageOf(birthday, now);
  const countdown = birthdayCountdown(birthday, now);
  return (
    <Row
      icon="gift-outline"
      overline={besideCard("Birthday", onCard)}
      title={age === undefined ? date : `${date} · age\u00a0${age}`}
      subtitle={remindersOn ? undefined : "Reminder off"}
      badge={countdown && <Badge tone="warning" label={countdown} />}
    />
  );
}

export function HandleRow({ item: handle, isFromCard }: MarkedItem<Handle>): ReactElement {
  const open = useOpenLink();
  const { name, icon } = SOCIAL_PLATFORMS[handle.platform];
  const link = profileLink(handle);
  const row = { icon, overline: markedIf(isFromCard, name), title: formatHandle(handle) };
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
