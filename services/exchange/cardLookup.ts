import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { UserError } from "@/utils/errors";
import type { DetailChange } from "@/utils/people/merge";

import type { OutgoingSwap } from "./exchangeState";
import { OwnCodeError } from "./failures";
import type { ExchangeParts } from "./parts";

export type ScannedCard = Required<CardReceipt>;

export function refuseOwnCode({ code }: ExchangeParts, token: string): void {
  if (code.isOwnToken(token)) throw new OwnCodeError();
}

export async function lookUpCard(parts: ExchangeParts, token: string): Promise<ScannedCard> {
  const { api, inbox, userId } = parts;
  refuseOwnCode(parts, token);
  const receipt = await api.cards.resolveCard(token);
  if (receipt.card.ownerId === userId) throw new OwnCodeError();
  return { ...receipt, token, overtakesSwap: await inbox.holdsCardOf(receipt.card.ownerId) };
}

export async function refreshFromCard(
  parts: ExchangeParts,
  personId: string,
): Promise<DetailChange[]> {
  const { book } = parts;
  const token = book.get(personId)?.cardToken;
  if (!token) throw new UserError(CODE_INVALID_MESSAGE);
  const scanned = await lookUpCard(parts, token);
  let changes: DetailChange[] = [];
  await book.write(() => {
    const person = book.get(personId);
    if (!person) return [];
    const merged = receiveCard(person, scanned);
    ({ changes } = merged);
    return [{ id: personId, fields: merged.fields }];
  });
  return changes;
}

/** The swap that answers a scanned card. */
export function swapTo(
  { card, token }: ScannedCard,
  { id, codeId, fields, metDate }: Pick<OutgoingSwap, "id" | "codeId" | "fields" | "metDate">,
): OutgoingSwap {
  const recipient = { recipientId: card.ownerId, recipientName: card.displayName };
  return { id, token, codeId, fields, metDate, ...recipient };
}
