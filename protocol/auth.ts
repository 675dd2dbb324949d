import { z } from "zod";

import { emailSchema, timeSchema } from "./text";

export const SIGN_IN_CODE_LENGTH = 6;

export const signInEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

const userSchema = z.object({ id: z.guid(), email: z.string(), createdAt: timeSchema });

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /**
   * Given only by a server that was restored from a backup: the times that its backups missed. An
   * account that was made in one of them was lost, not deleted.
   */
  restoreGaps: z.array(z.object({ from: timeSchema, to: timeSchema })).optional(),
});

export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
