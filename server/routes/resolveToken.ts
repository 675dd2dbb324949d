import { cardTokenSchema, type SharedCard } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";

import { ApiError } from "../errors";
import { withEndNoted } from "../rules/codes";
import type { Store } from "../store";
import type { FoundCard } from "../store/cards";

export interface TokenRoute {
  Params: { token: string };
}

async function noteEnd(store: Store, { ownerId, codeId }: FoundCard, now: number): Promise<void> {
  try {
    await store.cards.changeCode(ownerId, codeId, ({ code }) => code && withEndNoted(code, now));
  } catch (error) {
    // It is the code's owner who has just deleted their account, not the caller.
    if (!(error instanceof ApiError && error.code === "signed_out")) throw error;
  }
}

/** What a token gives now. Every kind of dead token gets the same refusal. */
export async function resolveToken(store: Store, token: string, now: number): Promise<SharedCard> {
  const found = cardTokenSchema.safeParse(token).success && (await store.cards.findByToken(token));
  const isPastItsEnd = found && found.endsAt && found.endsAt.getTime() <= now;
  if (isPastItsEnd) await noteEnd(store, found, now);
  const shared = found && !isPastItsEnd && shareCard(found.ownerId, found.card);
  if (!shared) throw new ApiError("card_not_found");
  return shared;
}
