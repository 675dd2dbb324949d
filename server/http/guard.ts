import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Context } from "../context";
import { ApiError } from "../errors";
import { hashSessionToken } from "../secrets";
import type { Session } from "../store/accounts";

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
const CALLERS_REMEMBERED = 50_000;

export function sessionOf({ session }: FastifyRequest): Session {
  if (!session) throw new ApiError("signed_out");
  return session;
}

function tokenHashOf({ headers }: FastifyRequest): string | undefined {
  const token = headers.authorization?.match(BEARER)?.[1];
  return token && hashSessionToken(token);
}

/** Tells the session that deleted its account so, even in a request that the deletion overtook. */
export async function explainSignedOut(
  error: Error,
  request: FastifyRequest,
  { store }: Context,
): Promise<Error> {
  const tokenHash =
    error instanceof ApiError && error.code === "signed_out" && tokenHashOf(request);
  const hasDeleted = tokenHash && (await store.accounts.hasDeletionReceipt(tokenHash));
  return hasDeleted ? new ApiError("account_deleted") : error;
}

/** Finds the caller's session, counts the request, and refuses it before its body is read. */
export async function guardRequests(
  app: FastifyInstance,
  { store, settings }: Context,
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: settings.rateLimitPerMinute,
    timeWindow: "1 minute",
    cache: CALLERS_REMEMBERED,
    keyGenerator: (request) => request.session?.userId ?? normalizeIP(request.ip),
  });
  const count = app.createRateLimit();

  app.decorateRequest("session");
  app.addHook("onRequest", async (request) => {
    const tokenHash = tokenHashOf(request);
    if (tokenHash) request.session = await store.accounts.findSession(tokenHash);

    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError("rate_limited", { retryAfterSeconds: usage.ttlInSeconds });
    }
    if (!request.session && !request.is404 && !request.routeOptions.config.open) {
      throw new ApiError("signed_out");
    }
  });
}
