import type { FastifyInstance } from "fastify";

import type { LiveToken } from "@/protocol/card";

import type { Context } from "../context";
import { sessionOf } from "../http/guard";
import { newCardToken } from "../secrets";
import { resolveToken, type TokenRoute } from "./resolveToken";

export async function cardRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  app.get<TokenRoute>("/cards/:token", (request, reply) => {
    // By the clock that dates swaps: the app works out from it which of two cards is the newer.
    reply.header("date", new Date(now()).toUTCString());
    return resolveToken(store, request.params.token);
  });

  app.post("/cards/regenerate", (request): Promise<LiveToken> => {
    return store.cards.replaceToken(sessionOf(request).userId, newCardToken(), new Date(now()));
  });
}
