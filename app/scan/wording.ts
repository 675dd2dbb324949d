import type { Person } from "@/protocol/person";
import type { PendingScan } from "@/services/exchange/exchangeState";
import type { ForeignScan } from "@/services/exchange/scannedCode";
import { nameOf } from "@/utils/contacts/names";
import { formatHandle } from "@/utils/handles/handles";
import { fullName, splitName } from "@/utils/people/fields";
import { formatPhone } from "@/utils/phones/phones";
import type { ForeignCodeKind } from "@/utils/scannedCodes/foreignCode";

import type { KeepDraft } from "./useKeepDraft";

const LONGEST_NAME_IN_PROMPT = 16;

const CODE_CONTENTS: Record<ForeignCodeKind, string> = {
  contact: "a contact",
  profile: "a profile",
  link: "a link",
  phone: "a phone number",
  email: "an email address",
};

export function describeForeignCode({ foreign }: ForeignScan): string {
  const { kind, contact, hasName } = foreign;
  const handle = hasName ? undefined : contact.handles?.[0];
  const subject = handle ? formatHandle(handle) : fullName(nameOf(contact));
  return `It holds ${CODE_CONTENTS[kind]}: ${kind === "phone" ? formatPhone(subject) : subject}`;
}

export function keepPrompt(name: string, { target }: KeepDraft): string {
  if (target) return "Already in your book – update?";
  const { firstName } = splitName(name);
  const fits = firstName !== "" && firstName.length <= LONGEST_NAME_IN_PROMPT;
  return `Add ${fits ? firstName : "them"} to your book`;
}

export function keptMessage(name: string, { target }: KeepDraft): string {
  return target ? `Updated ${fullName(target)}.` : `Added ${name}.`;
}

/** A phone that waits for a slow or failing server is online already. */
export function waitingOutcome(known: Person | undefined, isOffline: boolean): string {
  const when = isOffline ? "you're online" : "their card arrives";
  return `Will be ${known ? "updated" : "added"} when ${when}`;
}

export function whereTextIsKept({ lineKeptFor }: PendingScan): string {
  if (lineKeptFor === "entry") return "What you wrote is in their entry.";
  return `What you wrote is kept ${lineKeptFor ? "for the next scan" : "in Book"}.`;
}

/** Every how-met line that a scan holds. */
export function linesOf(scan: PendingScan): string {
  return [scan, ...scan.alsoMet].map(({ howMet }) => howMet).join(" · ");
}

/** All that the user wrote for a scan. */
export function textOf(scan: PendingScan): string {
  return [scan.name, linesOf(scan)].filter(Boolean).join(" · ");
}
