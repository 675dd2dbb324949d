import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Context } from "../context";
import { ApiError } from "../errors";
import { hashSessionToken } from "../secrets";
import type { Session } from "../store/accounts";
import { createRateLimit } from "./rateLimit";
import { limitRequestsInFlight } from "./requestsInFlight";
import { limitUploadMemory } from "./uploads";

declare module "fastify" {
  interface FastifyRequest {
    session: Session | undefined;
  }
  interface FastifyContextConfig {
    open?: boolean;
  }
}

/** Options for a route that needs no session. Every other route does. */
export const OPEN = { config: { open: true } };

const BEARER = /^Bearer (\S+)$/i;

export function sessionOf({ session }: FastifyRequest): Session {
  if (!session) throw new ApiError("signed_out");
  return session;
}

function tokenHashOf({ headers }: FastifyRequest): string | undefined {
  const token = headers.authorization?.match(BEARER)?.[1];
  return token && hashSessionToken(token);
}

/** Tells a session that its account was deleted, even in a request that the deletion overtook. */
export async function explainSignedOut(
  error: Error,
  request: FastifyRequest,
  { store }: Context,
): Promise<Error> {
  const tokenHash =
    error instanceof ApiError && error.code === "signed_out" && tokenHashOf(request);
  const wasDeleted = tokenHash && (await store.accounts.hasDeletionReceipt(tokenHash));
  return wasDeleted ? new ApiError("account_deleted") : error;
}

/** Finds the caller's session, and applies every limit that can refuse a request unread. */
export async function guardRequests(
  app: FastifyInstance,
  { store, settings }: Context,
): Promise<void> {
  const countRequest = await createRateLimit(app, settings.rateLimitPerMinute);

  app.decorateRequest("session");
  app.addHook("onRequest", async (request) => {
    const tokenHash = tokenHashOf(request);
    if (tokenHash) request.session = await store.accounts.findSession(tokenHash);
    await countRequest(request);
    if (!request.session && !request.is404 && !request.routeOptions.config.open) {
      throw new ApiError("signed_out");
    }
  });
  limitRequestsInFlight(app, settings.requestsInFlightPerUser);
  limitUploadMemory(app);
}
