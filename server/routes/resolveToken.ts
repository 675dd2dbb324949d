import { cardTokenSchema, type SharedCard } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";

import { ApiError } from "../errors";
import type { Store } from "../store";

export interface TokenRoute {
  Params: { token: string };
}

/** What a token gives now. Every kind of dead token gets the same refusal. */
export async function resolveToken(
  store: Store,
  token: string,
  _now?: number,
): Promise<SharedCard> {
  const found = cardTokenSchema.safeParse(token).success && (await store.cards.findByToken(token));
  const shared = found && shareCard(found.ownerId, found.card);
  if (!shared) throw new ApiError("card_not_found");
  return shared;
}
