import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import type { LiveToken } from "@/protocol/card";
import {
  codeIdSchema,
  codeRequestSchema,
  liveTokenOf,
  MAIN_CODE_ID,
  type CodeReply,
} from "@/protocol/codes";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { ruleFor, withEndNoted, withNewToken, type CodeRule } from "../rules/codes";
import { resolveToken, type TokenRoute } from "./resolveToken";

const codeParamsSchema = z.object({ id: codeIdSchema });

export async function cardRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  async function changeCode(request: FastifyRequest, rule: CodeRule): Promise<CodeReply> {
    const { id } = parseRequest(codeParamsSchema, request.params);
    return { code: await store.cards.changeCode(sessionOf(request).userId, id, rule) };
  }

  app.get<TokenRoute>("/cards/:token", (request, reply) => {
    // By the clock that dates swaps: the app works out from it which of two cards is the newer.
    reply.header("date", new Date(now()).toUTCString());
    return resolveToken(store, request.params.token, now(), request.cardReadAhead);
  });

  app.post("/cards/regenerate", async (request): Promise<LiveToken> => {
    const rule: CodeRule = ({ code }) => code && withNewToken(code, now());
    const main = await store.cards.changeCode(sessionOf(request).userId, MAIN_CODE_ID, rule);
    if (!main) throw new ApiError("server_error");
    return liveTokenOf(main);
  });

  app.get("/codes/:id", (request) =>
    changeCode(request, ({ code }) => code && withEndNoted(code, now())),
  );

  app.post("/codes/:id", (request) =>
    changeCode(request, ruleFor(parseRequest(codeRequestSchema, request.body), now())),
  );
}
