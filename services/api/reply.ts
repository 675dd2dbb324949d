import type { z } from "zod";

import { ERROR_STATUS, errorReplySchema, type ErrorReply } from "@/protocol/errors";
import type { HttpReply } from "@/types/system";

import { GatewayFailure, Refusal, TryLater } from "../errors";

const NO_CONTENT = 204;

export class SessionEnded extends TryLater {}

/** It ended because this very session deleted the account. */
export class AccountDeleted extends SessionEnded {}

function readError(status: number, text: string): ErrorReply {
  try {
    return errorReplySchema
      .refine(({ code }) => ERROR_STATUS[code] === status)
      .parse(JSON.parse(text));
  } catch (cause) {
    throw new GatewayFailure(status, cause);
  }
}

/**
 * Gives the body of a good reply, or throws what the server said. Anything else, such as a hotel's
 * login page or a proxy's 404, throws an error that is no `Refusal`.
 */
export async function readReply<T>(reply: HttpReply, schema: z.ZodType<T>): Promise<T> {
  if (reply.status === NO_CONTENT) return schema.parse(undefined);
  const text = await reply.text();
  if (reply.status < 300) return schema.parse(JSON.parse(text));

  const error = readError(reply.status, text);
  if (error.code === "signed_out") throw new SessionEnded(error.message);
  if (error.code === "account_deleted") throw new AccountDeleted(error.message);
  if (error.code === "rate_limited" || reply.status >= 500) {
    throw new TryLater(error.message, (Number(reply.headers.get("Retry-After")) || 0) * 1000, {
      cause: new Refusal(error),
    });
  }
  throw new Refusal(error);
}
