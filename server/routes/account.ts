import type { FastifyInstance } from "fastify";
import { z } from "zod";

import type { Context } from "../context";
import { parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { receiptExpiry } from "../rules/deletion";

const signOutSchema = z.object({ others: z.boolean().optional() });

export async function accountRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  app.post("/auth/sign-out", async (request, reply) => {
    const { others } = parseRequest(signOutSchema, request.body);
    if (others) await store.accounts.endOtherSessions(sessionOf(request));
    else await store.accounts.endSession(sessionOf(request));
    return reply.code(204).send();
  });

  app.get("/account", (request) => store.accounts.user(sessionOf(request).userId));

  app.delete("/account", async (request, reply) => {
    await store.accounts.remove(sessionOf(request), receiptExpiry(now()));
    return reply.code(204).send();
  });
}
