import { ALL_ON, shareCard } from "@/protocol/sharing";
import type { Contact } from "@/types/addressBook";
import { NOT_A_CARD_MESSAGE } from "@/utils/card/link";
import { readContact, type ReadContact } from "@/utils/contacts/read";
import { localDate } from "@/utils/dates/dates";
import { UserError } from "@/utils/errors";
import { reachKeysOf } from "@/utils/identity/traits";
import { detailsOf } from "@/utils/people/cardMemory";
import {
  readForeignCode,
  type ForeignCode,
  type ForeignCodeKind,
} from "@/utils/scannedCodes/foreignCode";

import { OwnCodeError } from "./failures";
import type { ExchangeParts } from "./parts";

/** A code that can be opened: one of Evermet's, or another that holds a way to reach someone. */
export type ScannedCode = { text: string; token: string } | ForeignScan;

export interface ForeignScan {
  text: string;
  foreign: ForeignCode;
}

const FOREIGN_RANKS: Record<ForeignCodeKind, number> = {
  contact: 1,
  profile: 2,
  phone: 2,
  email: 2,
  link: 3,
};

/** The lower, the more the code says about a person. */
function rankOf(code: ScannedCode): number {
  return "token" in code ? 0 : FOREIGN_RANKS[code.foreign.kind];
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

/**
 * The code to open among those found together: an Evermet code, or else the one that holds most,
 * and the first of equals. It throws if there is none but the user's own.
 */
export function pickCode(
  parts: ExchangeParts,
  texts: readonly string[],
  tokenIn: (text: string, serverUrl: string) => string | undefined,
): ScannedCode {
  const codes = texts.flatMap((text): ScannedCode[] => {
    const token = tokenIn(text, parts.device.serverUrl);
    if (token) return [{ text, token }];
    const foreign = readForeignCode(text);
    return foreign ? [{ text, foreign }] : [];
  });
  const isOwn = (code: ScannedCode): boolean =>
    "token" in code ? parts.codes.isOwnToken(code.token) : isOwnPlainCode(parts, code.foreign);
  const [best] = codes
    .filter((code) => !isOwn(code))
    .sort((left, right) => rankOf(left) - rankOf(right));
  if (best) return best;
  throw codes.length > 0 ? new OwnCodeError() : new UserError(NOT_A_CARD_MESSAGE);
}
