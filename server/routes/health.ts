import type { FastifyInstance } from "fastify";

import type { Context } from "../context";

export async function healthRoutes(app: FastifyInstance, { store }: Context): Promise<void> {
  let ping: Promise<void> | undefined;

  // A refusal would take the server out of its load balancer. Instead, a flood shares one ping.
  app.get("/health", { config: { open: true, rateLimitFactor: Infinity } }, async () => {
    await (ping ??= store.ping().finally(() => (ping = undefined)));
    return { status: "ok" };
  });
}
