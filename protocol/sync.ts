import { z } from "zod";

import { liveTokenSchema } from "./card";
import { pulledChangeSchema } from "./changes";
import { timeSchema } from "./text";
import { versionSchema } from "./versions";

const pushResultSchema = z.object({
  type: z.string(),
  id: z.string(),
  status: z.enum(["applied", "stale", "rejected"]),
  message: z.string().optional(),
  /** For a stale change that named its base: the version that the server holds. */
  current: versionSchema.optional(),
});

export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  /**
   * Given only when the push's `since` was the user's counter just before it. The phone then has
   * everything up to here, and need not pull its own changes back.
   */
  cursor: z.int().optional(),
  /** The server's copies of the first records whose base was out of date. */
  conflicts: z.array(pulledChangeSchema).optional(),
  now: timeSchema,
});

export const pullReplySchema = z.object({
  changes: z.array(pulledChangeSchema),
  cursor: z.int(),
  more: z.boolean(),
  /** Where the cursor will end. */
  counter: z.int(),
  /** Changes when the server finds that it has gone back to a backup, which voids every cursor. */
  epoch: z.int(),
  now: timeSchema,
  /** Changes whenever the swap inbox does. */
  inboxVersion: z.int(),
  cardToken: liveTokenSchema,
});

export interface PullQuery {
  since: number;
  /** The epoch in which `since` counts. */
  epoch?: number;
  /** About how large the page may be. It holds at least one change. */
  bytes: number;
  /** Leaves out people who were deleted up to this number, whom a new phone never had. */
  deletedSince: number;
  /** False leaves out all people. */
  people: boolean;
}

export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
