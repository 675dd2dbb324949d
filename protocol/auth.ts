import { z } from "zod";

import { emailSchema, timeSchema } from "./text";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const signInEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

/** Has a body only if the mail server did not confirm the mail. Its code works all the same. */
export const signInCodeReplySchema = z.object({ message: z.string() }).optional();

export const userSchema = z.object({ id: z.guid(), email: z.string(), createdAt: timeSchema });

export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  /**
   * Given only by a server that was restored from a backup: the times that its backups missed. An
   * account that was made in one of them was lost, not deleted.
   */
  restoreGaps: z.array(z.object({ from: timeSchema, to: timeSchema })).optional(),
});

const listedPasskeySchema = z.object({
  id: z.string(),
  /** Unknown for a passkey that was added before 1.1. */
  createdAt: timeSchema.optional(),
  lastUsedAt: timeSchema.optional(),
});

export const passkeysReplySchema = z.object({ passkeys: z.array(listedPasskeySchema) });

export type ListedPasskey = z.infer<typeof listedPasskeySchema>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
