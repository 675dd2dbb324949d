import { z } from "zod";

import { sharedCardSchema } from "./card";
import { timeSchema } from "./text";

const swapSchema = z.object({
  id: z.guid(),
  createdAt: timeSchema,
  cardSnapshot: sharedCardSchema,
});

export const swapsReplySchema = z.object({ swaps: z.array(swapSchema) });

export type Swap = z.infer<typeof swapSchema>;
