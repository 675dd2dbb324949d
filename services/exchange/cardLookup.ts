import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";
import { cardTokensOf, withoutCardTokens } from "@/utils/people/cardLink";
import type { DetailChange } from "@/utils/people/details";

import { Refusal } from "../errors";
import type { OutgoingSwap } from "./exchangeState";
import { isRevoked, OwnCodeError } from "./failures";
import type { ExchangeParts } from "./parts";

export type ScannedCard = Required<CardReceipt>;

export async function lookUpCard(parts: ExchangeParts, token: string): Promise<ScannedCard> {
  const { api, codes, inbox, userId } = parts;
  if (codes.isOwnToken(token)) throw new OwnCodeError();
  const receipt = await api.cards.resolveCard(token);
  if (receipt.card.ownerId === userId) throw new OwnCodeError();
  return { ...receipt, token, overtakesSwap: await inbox.holdsCardOf(receipt.card.ownerId) };
}

/** Gives null for a code that has been revoked. */
function lookUpIfLive(parts: ExchangeParts, token: string): Promise<ScannedCard | null> {
  return lookUpCard(parts, token).catch((error: unknown) => {
    if (isRevoked(error)) return null;
    throw error;
  });
}

/** Merges in what each of the person's live codes gives, and forgets the dead ones. */
export async function refreshFromCard(
  parts: ExchangeParts,
  personId: string,
): Promise<DetailChange[]> {
  const { book } = parts;
  const tokens = cardTokensOf(book.get(personId) ?? {});
  const results = await Promise.all(tokens.map((token) => lookUpIfLive(parts, token)));
  const live = results.filter((scanned) => scanned !== null);
  if (live.length === 0)
    throw new Refusal({ code: "card_not_found", message: CODE_INVALID_MESSAGE });

  const dead = tokens.filter((_token, index) => !results[index]);
  const changes: DetailChange[] = [];
  await book.write(() => {
    const person = book.get(personId);
    if (!person) return [];
    let fields = withoutCardTokens(person, dead);
    for (const scanned of live) {
      const merged = receiveCard(fields, scanned);
      fields = merged.fields;
      changes.push(...merged.changes);
    }
    return [{ id: personId, fields }];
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
