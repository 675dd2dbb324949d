import type { z } from "zod";

import { ERROR_STATUS, errorReplySchema } from "@/protocol/errors";
import type { HttpReply } from "@/types/system";

import { Refusal, TryLater, Unreachable } from "../errors";

const NO_CONTENT = 204;

export class SessionEnded extends TryLater {}

/** It ended because this very session deleted the account. */
export class AccountDeleted extends SessionEnded {}

/**
 * Gives the body of a good reply, or throws what the server said. Anything else, such as a hotel's
 * login page or a proxy's 404, throws an error that is no `Refusal`.
 */
export async function readReply<T>(reply: HttpReply, schema: z.ZodType<T>): Promise<T> {
  const body: unknown = reply.status === NO_CONTENT ? undefined : JSON.parse(await reply.text());
  if (reply.status < 300) return schema.parse(body);

  const error = errorReplySchema.parse(body);
  if (ERROR_STATUS[error.code] !== reply.status) throw new Unreachable();
  if (error.code === "signed_out") throw new SessionEnded(error.message);
  if (error.code === "account_deleted") throw new AccountDeleted(error.message);
  if (error.code === "rate_limited" || reply.status >= 500) {
    throw new TryLater(error.message, (Number(reply.headers.get("Retry-After")) || 0) * 1000);
  }
  throw new Refusal(error);
}
