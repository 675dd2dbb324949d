import { z } from "zod";

import { liveTokenSchema, sharedCardSchema } from "./card";
import { changeSchema } from "./changes";
import { timeSchema } from "./text";

/** Every error that the server gives, with its HTTP status. The app takes no other as ours. */
export const ERROR_STATUS = {
  bad_request: 400,
  signed_out: 401,
  account_deleted: 401,
  code_wrong: 401,
  code_expired: 401,
  passkey_refused: 401,
  card_not_found: 404,
  route_not_found: 404,
  own_card: 409,
  name_needed: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  mail_not_sent: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

const pushResultSchema = z.object({
  type: z.string(),
  id: z.string(),
  status: z.enum(["applied", "stale", "rejected"]),
  message: z.string().optional(),
});

export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  /**
   * Given only when the push's `since` was the user's counter just before it. The phone then has
   * everything up to here, and need not pull its own changes back.
   */
  cursor: z.int().optional(),
});

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.int(),
  more: z.boolean(),
  cardToken: liveTokenSchema,
});

const swapSchema = z.object({
  id: z.guid(),
  createdAt: timeSchema,
  cardSnapshot: sharedCardSchema,
});

export const swapsReplySchema = z.object({ swaps: z.array(swapSchema) });

export type ErrorReply = z.infer<typeof errorReplySchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type Swap = z.infer<typeof swapSchema>;
