import type { FastifyRequest, FastifyServerOptions } from "fastify";

export interface LogStream {
  write(line: string): void;
}

type LoggedError = { type: string; message: string; stack: string; [key: string]: unknown };

/**
 * An error's kind and origin, without its words: PostgreSQL and SMTP servers quote the rows and
 * addresses that they refuse.
 */
function describeError(error: Error): LoggedError {
  const { name, message, stack = "" } = error;
  const { code, table, constraint, responseCode } = error as Error & Record<string, unknown>;
  const frames = stack.replace(message, "").match(/^ {4}at .*$/gm) ?? [];
  return {
    type: name,
    message: "(withheld)",
    code,
    table,
    constraint,
    responseCode,
    stack: frames.join("\n"),
  };
}

/** The route's pattern only: a path can hold a card token, and an IP address tells who sent it. */
function describeRequest({ method, routeOptions }: FastifyRequest): Record<string, unknown> {
  return { method, route: routeOptions.url };
}

export function loggerOptions(stream: LogStream | undefined): FastifyServerOptions["logger"] {
  return stream ? { stream, serializers: { err: describeError, req: describeRequest } } : false;
}
