import { z } from "zod";

import { emailSchema, timeSchema } from "./text";

export const SIGN_IN_CODE_LENGTH = 6;

export const signInEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

export const userSchema = z.object({ id: z.guid(), email: z.string(), createdAt: timeSchema });

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
