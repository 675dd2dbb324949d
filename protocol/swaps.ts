import { z } from "zod";

import { sharedCardSchema } from "./card";
import { timeSchema } from "./text";

export const swapSchema = z.object({
  id: z.guid(),
  createdAt: timeSchema,
  /** The day of the scan, if the sender's phone told it. */
  metDate: z.iso.date().optional(),
  cardSnapshot: sharedCardSchema,
});

export const swapsReplySchema = z.object({ swaps: z.array(swapSchema) });

/** What has changed in an inbox since a version of it. */
export const inboxPageSchema = z.object({
  /** A swap is read apart from its page, so that one which can't be read fails nothing else. */
  changed: z.array(z.object({ seq: z.int(), swap: z.unknown() })),
  cursor: z.int(),
  /** On the last page only: the `seq` of every swap that waits, as runs of `[first, last]`. */
  waiting: z.array(z.tuple([z.int(), z.int()])).optional(),
});

export type Swap = z.infer<typeof swapSchema>;
export type InboxPage = z.infer<typeof inboxPageSchema>;
