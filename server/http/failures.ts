import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";

import type { ConnectionError, FastifyReply, FastifyRequest } from "fastify";

import { ERROR_STATUS, type ErrorReply } from "@/protocol/errors";

import { ApiError } from "../errors";

function asApiError(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === ERROR_STATUS.too_large) return new ApiError("too_large");
  if (statusCode < 500) return new ApiError("bad_request");
  return new ApiError("server_error", { cause: error });
}

/** Logs any error, Fastify's own included, and answers it as `{code, message}`. */
export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, cause, retryAfterSeconds } = asApiError(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ req: request, code, err: cause }, "Request failed");
  else request.log.info({ req: request, code }, "Request refused");

  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(status).send({ code, message } satisfies ErrorReply);
}

/** A path that can't be decoded reaches neither the hooks nor a route. */
export function refuseBrokenPath(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = request.url.startsWith("/cards/") ? new ApiError("card_not_found") : error;
  sendFailure(refusal, request, reply.header("cache-control", "no-store"));
}

/** For what can't be read as HTTP. One that was only too slow gets no refusal, so it is retried. */
export function refuseBrokenRequest(error: ConnectionError, socket: Socket): void {
  if (socket.writable && error.code !== "ERR_HTTP_REQUEST_TIMEOUT") {
    const { code, message } = new ApiError(
      error.code === "HPE_HEADER_OVERFLOW" ? "too_large" : "bad_request",
    );
    const body = JSON.stringify({ code, message });
    const head = [
      `HTTP/1.1 ${ERROR_STATUS[code]} ${STATUS_CODES[ERROR_STATUS[code]]}`,
      "Cache-Control: no-store",
      "Connection: close",
      "Content-Type: application/json",
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...head, "", body].join("\r\n"));
  }
  socket.destroy();
}
