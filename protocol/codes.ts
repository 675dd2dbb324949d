import { z } from "zod";

import { cardTokenSchema, SHARE_FIELDS, type LiveToken, type ShareField } from "./card";
import { text, timeSchema } from "./text";

/** The code that every account has. The routes that name no code act on it. */
export const MAIN_CODE_ID = "main";

/** Any code but Main is named by a UUID in lower case, which the phone picks. */
const addedCodeIdSchema = z.guid().lowercase();
export const codeIdSchema = z.union([z.literal(MAIN_CODE_ID), addedCodeIdSchema]);

export const MOST_CODES = 10;
/** Removed codes count, since each leaves a tombstone for good. */
export const MOST_CODES_EVER = 1000;
export const TOO_MANY_CODES_MESSAGE = "You have ten codes, which is the most. Remove one first.";

export const codeNameSchema = text(30).regex(/[^\s\p{Cf}]/u, "Enter a name for the code.");

/** One of a user's codes, as only they see it: the payload of a `code` record. */
export const codeSchema = z.object({
  name: z.string(),
  createdAt: timeSchema,
  /** Later with every change, whatever the server's clock says. */
  changedAt: timeSchema,
  /** Counts the user's changes, so that a request can name the state that it was made on. */
  revision: z.int(),
  token: cardTokenSchema,
  tokenCreatedAt: timeSchema,
  endsAt: timeSchema.nullable(),
  /** The server has seen the end pass. From then on no clock can bring the token back. */
  ended: z.boolean(),
});

export type Code = z.infer<typeof codeSchema>;

/** Each names what it acts on, so one that comes late or twice does nothing. */
export const codeRequestSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("create"), name: codeNameSchema }),
  z.object({ action: z.literal("rename"), revision: z.int(), name: codeNameSchema }),
  z.object({
    action: z.literal("setEnd"),
    revision: z.int(),
    endsAt: timeSchema.regex(/^[1-9]/, "The time is not valid.").nullable(),
  }),
  z.object({ action: z.literal("regenerate"), token: cardTokenSchema }),
  z.object({ action: z.literal("remove") }),
]);

export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Null if the user has no such code. */
export const codeReplySchema = z.object({ code: codeSchema.nullable() });

export type CodeReply = z.infer<typeof codeReplySchema>;

export function hasEnded({ ended, endsAt }: Code, nowMs: number): boolean {
  return ended || (endsAt !== null && Date.parse(endsAt) <= nowMs);
}

export function liveTokenOf({ token, tokenCreatedAt }: Code): LiveToken {
  return { token, createdAt: tokenCreatedAt };
}

/** One field's switch on one code. */
export interface SwitchKey {
  codeId: string;
  field: ShareField;
}

/** The id of a switch's `share` record: `phone` on Main, `<code id>/phone` on any other code. */
export function switchId(codeId: string, field: ShareField): string {
  return codeId === MAIN_CODE_ID ? field : `${codeId}/${field}`;
}

export function parseSwitchId(id: string): SwitchKey | undefined {
  const slash = id.indexOf("/");
  const field = SHARE_FIELDS.find((known) => known === id.slice(slash + 1));
  if (!field) return undefined;
  if (slash < 0) return { codeId: MAIN_CODE_ID, field };
  const codeId = id.slice(0, slash);
  return addedCodeIdSchema.safeParse(codeId).success ? { codeId, field } : undefined;
}
