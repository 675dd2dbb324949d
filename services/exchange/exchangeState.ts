import { z } from "zod";

import { cardTokenSchema, SHARE_FIELDS } from "@/protocol/card";
import { MAIN_CODE_ID } from "@/protocol/codes";

const failureSchema = z.object({
  /** "deleted" means that the user deleted the card's owner after scanning them. */
  kind: z.enum(["revoked", "ownCode", "deleted", "other"]),
  message: z.string(),
});

const meetingSchema = z.object({
  howMet: z.string(),
  isSuggestion: z.boolean().optional(),
  /** The day where the user stood, which a later time zone must not move. */
  metDate: z.iso.date(),
  metPlace: z.string().optional(),
  tags: z.array(z.string()).optional(),
});

const codeIdSchema = z.string().default(MAIN_CODE_ID);

const queuedSchema = z.object({
  id: z.string(),
  /** The token in the code that was scanned. */
  token: cardTokenSchema,
  /** The user's own code that a swap is made from. */
  codeId: codeIdSchema,
  /** What that code shared at Save. A swap carries the name and at most these. */
  fields: z.array(z.enum(SHARE_FIELDS)),
  /** Why it is no longer tried. It then stays in Book until the user deals with it. */
  failure: failureSchema.optional(),
});

export const pendingScanSchema = queuedSchema.extend({
  ...meetingSchema.shape,
  /** The lines of later scans of the same code. */
  alsoMet: z.array(meetingSchema).default([]),
  /** What the user called them, for want of their card. */
  name: z.string().default(""),
  /** The entry that had this token at Save. */
  personId: z.string().optional(),
  sendBack: z.boolean(),
  scannedAt: z.iso.datetime(),
  /** When it was last saved, by `Records.clock`. */
  savedAt: z.number(),
  /** A failed scan's text is in their entry, or is offered to the next scan. Else it waits in Book. */
  lineKeptFor: z.enum(["entry", "nextScan"]).optional(),
});

export const outgoingSwapSchema = queuedSchema.extend({
  recipientId: z.string(),
  recipientName: z.string(),
  /** The day of the scan. 1.0.0 kept none. */
  metDate: z.iso.date().optional(),
});

export const occasionSchema = z.object({
  howMet: z.string(),
  metPlace: z.string().optional(),
  tags: z.array(z.string()),
  sendBack: z.boolean(),
  codeId: codeIdSchema,
  usedAt: z.number(),
});

export type Failure = z.infer<typeof failureSchema>;
export type DatedMeeting = z.infer<typeof meetingSchema>;
export type Queued = z.infer<typeof queuedSchema>;
/** A scan whose card could not be fetched at the time. */
export type PendingScan = z.infer<typeof pendingScanSchema>;
/** The user's card on its way back to someone. Its id makes a retry harmless. */
export type OutgoingSwap = z.infer<typeof outgoingSwapSchema>;
/** Where the user is, said once for everyone whom they meet there. */
export type Occasion = z.infer<typeof occasionSchema>;

export interface ExchangeState {
  scans: PendingScan[];
  swaps: OutgoingSwap[];
  /** It may have lapsed, which `Occasions.current` tells. */
  occasion?: Occasion;
}

export function isWaiting({ failure }: Queued): boolean {
  return failure === undefined;
}

export function waitingIn({ scans, swaps }: ExchangeState): (PendingScan | OutgoingSwap)[] {
  return [...scans, ...swaps].filter(isWaiting);
}

export function without<Item extends Queued>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the item that has this one's id, or adds it at the end. */
export function upsert<Item extends Queued>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((held) => (held.id === item.id ? item : held));
}

/** One swap waits for each recipient, so a new one also clears the notice of one that failed. */
export function withSwap(swaps: OutgoingSwap[], swap: OutgoingSwap): OutgoingSwap[] {
  return [...swaps.filter(({ recipientId }) => recipientId !== swap.recipientId), swap];
}
