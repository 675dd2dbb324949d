import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { SHARE_FIELDS } from "@/protocol/card";
import { codeIdSchema, MAIN_CODE_ID } from "@/protocol/codes";
import { shareCard, sharedValues } from "@/protocol/sharing";
import { list, optional } from "@/protocol/text";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { plausibleMetDate } from "../rules/swaps";
import type { NewSwap } from "../store/swaps";
import { readInboxPage, showSwap } from "./inboxPage";
import { resolveToken, type TokenRoute } from "./resolveToken";

const swapRequestSchema = z.object({
  id: z.guid().toLowerCase().default(randomUUID),
  fields: optional(list(z.enum(SHARE_FIELDS), SHARE_FIELDS.length, "fields")),
  codeId: optional(codeIdSchema),
  metDate: optional(z.iso.date("Send a day like 2027-01-03.")),
});

const inboxRequestSchema = z.object({ since: z.coerce.number().pipe(z.int().min(0)).optional() });

export async function swapRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  app.post<TokenRoute>("/cards/:token/swap", async (request, reply) => {
    const { id, fields, codeId, metDate } = parseRequest(swapRequestSchema, request.body);
    const senderId = sessionOf(request).userId;
    const recipientToken = request.params.token;
    const recipient = await resolveToken(store, recipientToken, now());
    if (recipient.ownerId === senderId) throw new ApiError("own_card");

    const swap: NewSwap = {
      id,
      senderId,
      codeId: codeId ?? MAIN_CODE_ID,
      recipientToken,
      metDate: plausibleMetDate(metDate, now()),
      createdAt: new Date(now()),
    };
    await store.swaps.send(swap, (card) => {
      if (!card) throw new ApiError("code_removed");
      const shared = shareCard(senderId, card, fields);
      if (!shared) throw new ApiError("name_needed");
      return sharedValues(shared);
    });
    return reply.code(204).send();
  });

  app.get("/swaps", async (request) => {
    const { since } = parseRequest(inboxRequestSchema, request.query);
    const { userId } = sessionOf(request);
    if (since !== undefined) return readInboxPage(store.swaps, userId, since);
    const pending = await store.swaps.pendingFor(userId);
    pending.sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime());
    return { swaps: pending.map(showSwap) };
  });
}
