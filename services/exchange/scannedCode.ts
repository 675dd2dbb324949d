import { ALL_ON, shareCard } from "@/protocol/sharing";
import type { Contact } from "@/types/addressBook";
import { NOT_A_CARD_MESSAGE } from "@/utils/card/link";
import { detailsOf } from "@/utils/card/receive";
import { readContact, type ReadContact } from "@/utils/contacts/read";
import { localDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import { reachKeysOf } from "@/utils/identity/traits";
import { readForeignCode, type ForeignCode } from "@/utils/scannedCodes/foreignCode";

import { refuseOwnCode } from "./cardLookup";
import { OwnCodeError } from "./failures";
import type { ExchangeParts } from "./parts";

/** A code that can be opened: one of Evermet's, or another that holds a way to reach someone. */
export type ScannedCode = { text: string; token: string } | ForeignScan;

export interface ForeignScan {
  text: string;
  foreign: ForeignCode;
}

/** Reads a contact as an import does. */
export function readScannedContact(
  contact: Contact,
  { clock, locale }: ExchangeParts["device"],
): ReadContact {
  return readContact(contact, { region: locale.region, today: localDate(clock.now()) });
}

/** A plain code holds no id, so the user's own is known by holding nothing but their card. */
function isOwnPlainCode(
  { userId, card, device }: ExchangeParts,
  { contact }: ForeignCode,
): boolean {
  const own = shareCard(userId, { values: card.values, switches: ALL_ON });
  const { details } = readScannedContact(contact, device);
  if (!own || details.name !== own.displayName) return false;
  const ownKeys = reachKeysOf(detailsOf(own));
  return reachKeysOf(details).every((key) => ownKeys.includes(key));
}

/** The code to open among those found together, ours before any other. It throws if there is none. */
export function pickCode(
  parts: ExchangeParts,
  texts: readonly string[],
  tokenIn: (text: string, serverUrl: string) => string | undefined,
): ScannedCode {
  for (const text of texts) {
    const token = tokenIn(text, parts.device.serverUrl);
    if (!token) continue;
    refuseOwnCode(parts, token);
    return { text, token };
  }
  for (const text of texts) {
    const foreign = readForeignCode(text);
    if (!foreign) continue;
    if (isOwnPlainCode(parts, foreign)) throw new OwnCodeError();
    return { text, foreign };
  }
  throw new UserError(NOT_A_CARD_MESSAGE);
}
