import type { FastifyInstance } from "fastify";
import { z } from "zod";

import type { Context } from "../context";
import { parseRequest } from "../errors";
import { sessionOf } from "../http/guard";

const signOutSchema = z.object({ others: z.boolean().optional() });

export async function accountRoutes(app: FastifyInstance, { store }: Context): Promise<void> {
  app.post("/auth/sign-out", async (request, reply) => {
    const { others } = parseRequest(signOutSchema, request.body);
    if (others) await store.accounts.endOtherSessions(sessionOf(request));
    else await store.accounts.endSession(sessionOf(request));
    return reply.code(204).send();
  });

  app.delete("/account", async (request, reply) => {
    await store.accounts.remove(sessionOf(request).userId);
    return reply.code(204).send();
  });
}
