import { maxHeaderSize } from "node:http";

import cors from "@fastify/cors";
import { fastify, LogController, type FastifyInstance } from "fastify";

import type { Context } from "./context";
import { ApiError } from "./errors";
import { refuseBrokenPath, refuseBrokenRequest, sendFailure } from "./http/failures";
import { explainSignedOut, guardRequests } from "./http/guard";
import { acceptJsonBodies } from "./http/jsonBodies";
import { loggerOptions } from "./log";
import { accountRoutes } from "./routes/account";
import { cardRoutes } from "./routes/cards";
import { healthRoutes } from "./routes/health";
import { otpRoutes } from "./routes/otp";
import { pageRoutes } from "./routes/pages";
import { passkeyRoutes } from "./routes/passkeys";
import { readCardsAhead } from "./routes/resolveToken";
import { swapRoutes } from "./routes/swaps";
import { syncRoutes } from "./routes/sync";
import { wellKnownRoutes } from "./routes/wellKnown";

const ROUTES = [
  otpRoutes,
  passkeyRoutes,
  accountRoutes,
  syncRoutes,
  cardRoutes,
  swapRoutes,
  healthRoutes,
  wellKnownRoutes,
  pageRoutes,
];

/** For every body but a push. */
const BODY_LIMIT_BYTES = 64_000;
/** Enough for the largest push at 64 kbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;
/** Ends a request on which no byte moves, as when a phone has lost its signal. */
const SILENCE_TIMEOUT_MS = 30_000;
const PREFLIGHT_CACHE_SECONDS = 86_400;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(context.log),
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no id and no logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: context.settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    return503OnClosing: false,
    // An overlong card token must get the same answer as any other dead one.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: refuseBrokenPath,
    clientErrorHandler: refuseBrokenRequest,
  });
  acceptJsonBodies(app);
  app.setErrorHandler((error: Error, request, reply) => {
    const send = (failure: Error): void => sendFailure(failure, request, reply);
    void explainSignedOut(error, request, context).then(send, send);
  });
  app.setNotFoundHandler(() => {
    throw new ApiError("route_not_found");
  });
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  if (context.allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: context.allowedOrigins,
      methods: ["GET", "POST", "DELETE"],
      exposedHeaders: ["Date", "Retry-After"],
      maxAge: PREFLIGHT_CACHE_SECONDS,
      strictPreflight: false,
    });
  }
  readCardsAhead(app, context.store);
  await guardRequests(app, context);
  for (const routes of ROUTES) app.register(routes, context);
  return app;
}
