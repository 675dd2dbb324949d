import { z } from "zod";

import { liveTokenSchema } from "./card";
import { changeSchema } from "./changes";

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

export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
