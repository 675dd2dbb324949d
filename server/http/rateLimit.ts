import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { ApiError } from "../errors";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Multiplies this route's rate limit for callers with no session. */
    rateLimitFactor?: number;
  }
}

const CALLERS_REMEMBERED = 50_000;
/** Of an IPv6 address. A careless proxy passes on any text that its client calls an address. */
const MAX_ADDRESS_LENGTH = 45;

/** A whole venue signs up from one IP address, so each step of it has an allowance of its own. */
function visitorKey({ ip, routeOptions }: FastifyRequest): string {
  return `${normalizeIP(ip.slice(0, MAX_ADDRESS_LENGTH))} ${routeOptions.url}`;
}

/** Gives a function that counts a request, and throws once its caller has made too many. */
export async function createRateLimit(
  app: FastifyInstance,
  perMinute: number,
): Promise<(request: FastifyRequest) => Promise<void>> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: "1 minute",
    cache: CALLERS_REMEMBERED,
    keyGenerator: (request) => request.session?.userId ?? visitorKey(request),
    max: (request) =>
      request.session ? perMinute : perMinute * (request.routeOptions.config.rateLimitFactor ?? 1),
  });
  const count = app.createRateLimit();

  return async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError("rate_limited", { retryAfterSeconds: usage.ttlInSeconds });
    }
  };
}
