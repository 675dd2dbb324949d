import type { FastifyInstance, FastifyRequest } from "fastify";

import { cardTokenSchema, type SharedCard } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";

import { ApiError } from "../errors";
import { withEndNoted } from "../rules/codes";
import type { Store } from "../store";
import type { FoundCard } from "../store/cards";

declare module "fastify" {
  interface FastifyRequest {
    cardReadAhead: Promise<FoundCard | undefined> | undefined;
  }
}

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

function findCard(store: Store, token: string): Promise<FoundCard | undefined> | undefined {
  return cardTokenSchema.safeParse(token).success ? store.cards.findByToken(token) : undefined;
}

/**
 * Starts a look-up's read while its session is being checked, which saves a round trip to the
 * database. Only the route uses the result, so a request that is refused learns nothing of it.
 */
export function readCardsAhead(app: FastifyInstance, store: Store): void {
  app.decorateRequest("cardReadAhead");
  app.addHook("onRequest", (request, _reply, done) => {
    const { token } = request.params as Partial<TokenRoute["Params"]>;
    if (token && request.method === "GET" && request.headers.authorization) {
      request.cardReadAhead = findCard(store, token);
      // A refused request never awaits it.
      request.cardReadAhead?.catch(() => undefined);
    }
    done();
  });
}

/** What a token gives now. Every kind of dead token gets the same refusal. */
export async function resolveToken(
  store: Store,
  token: string,
  now: number,
  reading: FastifyRequest["cardReadAhead"] = findCard(store, token),
): Promise<SharedCard> {
  const found = await reading;
  const isPastItsEnd = found && found.endsAt && found.endsAt.getTime() <= now;
  if (isPastItsEnd) await noteEnd(store, found, now);
  const shared = found && !isPastItsEnd && shareCard(found.ownerId, found.card);
  if (!shared) throw new ApiError("card_not_found");
  return shared;
}
