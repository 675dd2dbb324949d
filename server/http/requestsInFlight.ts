import type { FastifyInstance } from "fastify";

import { ApiError } from "../errors";

declare module "fastify" {
  interface FastifyRequest {
    releaseSlot: (() => void) | undefined;
  }
}

/**
 * Caps each user's requests in flight, before their bodies are read. A request is in flight until
 * its work is done and its reply has left, so neither hanging up nor reading slowly buys another.
 */
export function limitRequestsInFlight(app: FastifyInstance, limit: number): void {
  const countsByUser = new Map<string, number>();

  function count(userId: string, change: 1 | -1): void {
    const total = (countsByUser.get(userId) ?? 0) + change;
    if (total > 0) countsByUser.set(userId, total);
    else countsByUser.delete(userId);
  }

  app.decorateRequest("releaseSlot");
  app.addHook("onRequest", (request, _reply, done) => {
    // Fastify would wait for ever for the body of a caller who hung up during an earlier hook.
    if (request.raw.destroyed) return done(new ApiError("bad_request"));
    const userId = request.session?.userId;
    if (!userId) return done();
    if (countsByUser.get(userId) === limit) {
      const message = "Too many requests at once. Try again in a moment.";
      return done(new ApiError("rate_limited", { message, retryAfterSeconds: 1 }));
    }
    count(userId, 1);
    request.releaseSlot = () => count(userId, -1);
    done();
  });

  app.addHook("onSend", (request, { raw: response }, _payload, done) => {
    const { releaseSlot } = request;
    // This hook runs again if sending fails.
    request.releaseSlot = undefined;
    if (releaseSlot && response.socket?.writable) response.on("close", releaseSlot);
    else releaseSlot?.();
    done();
  });
}
