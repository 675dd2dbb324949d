import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { OPEN } from "../http/guard";

export async function healthRoutes(app: FastifyInstance, { store }: Context): Promise<void> {
  app.get("/health", OPEN, async () => {
    await store.ping();
    return { status: "ok" };
  });
}
