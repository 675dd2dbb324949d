import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { SHARE_FIELDS } from "@/protocol/card";
import { ALL_ON, shareCard, sharedValues } from "@/protocol/sharing";
import { list, optional } from "@/protocol/text";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { resolveToken, type TokenRoute } from "./resolveToken";

const swapRequestSchema = z.object({
  id: z.guid().toLowerCase().default(randomUUID),
  fields: optional(list(z.enum(SHARE_FIELDS), SHARE_FIELDS.length, "fields")),
});

export async function swapRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  app.post<TokenRoute>("/cards/:token/swap", async (request, reply) => {
    const { id, fields } = parseRequest(swapRequestSchema, request.body);
    const senderId = sessionOf(request).userId;
    const recipientToken = request.params.token;
    const recipient = await resolveToken(store, recipientToken);
    if (recipient.ownerId === senderId) throw new ApiError("own_card");

    await store.swaps.send({ id, senderId, recipientToken, createdAt: new Date(now()) }, (card) => {
      const shared = shareCard(senderId, card, fields);
      if (!shared) throw new ApiError("name_needed");
      return sharedValues(shared);
    });
    return reply.code(204).send();
  });

  app.get("/swaps", async (request) => {
    const pending = await store.swaps.pendingFor(sessionOf(request).userId);
    return {
      swaps: pending.map(({ id, createdAt, senderId, snapshot }) => ({
        id,
        createdAt: createdAt.toISOString(),
        // A snapshot holds only what may be shown: a switch-off erases its field from it at once.
        cardSnapshot: shareCard(senderId, { values: snapshot, switches: ALL_ON }),
      })),
    };
  });
}
