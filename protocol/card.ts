import { z } from "zod";

import { birthdaySchema, type Birthday } from "./birthday";
import { HANDLE_PLATFORMS, handleSchema, type Handle, type HandlePlatform } from "./handle";
import { TEXT_LIMITS } from "./limits";
import { emailSchema, list, phoneNumberSchema, text, timeSchema } from "./text";

export type HandleField = `handle:${HandlePlatform}`;
/** A field that has a switch. */
export type ShareField = "phone" | "email" | "city" | "birthday" | HandleField;
export type CardField = "displayName" | ShareField;

export type CardValues = {
  displayName?: string;
  phone?: string;
  email?: string;
  city?: string;
  birthday?: Birthday;
} & Partial<Record<HandleField, Omit<Handle, "platform">>>;

/** A missing switch is off. */
export type CardSwitches = Partial<Record<ShareField, boolean>>;

/** A card as its owner holds it. */
export interface Card {
  values: CardValues;
  switches: CardSwitches;
}

export const CODE_INVALID_MESSAGE = "This code is no longer valid.";

export function handleField(platform: HandlePlatform): HandleField {
  return `handle:${platform}`;
}

export const SHARE_FIELDS: readonly ShareField[] = [
  "phone",
  "email",
  "city",
  "birthday",
  ...HANDLE_PLATFORMS.map(handleField),
];

export const CARD_FIELDS: readonly CardField[] = ["displayName", ...SHARE_FIELDS];

const displayNameSchema = text(TEXT_LIMITS.name).regex(/\S/, "Enter your name.");
const citySchema = text(TEXT_LIMITS.place).regex(/\S/, "Enter a city.");
const handleValueSchema = handleSchema.omit({ platform: true });

const PLAIN_VALUE_SCHEMAS: Partial<Record<CardField, z.ZodType>> = {
  displayName: displayNameSchema,
  phone: phoneNumberSchema,
  email: emailSchema,
  city: citySchema,
  birthday: birthdaySchema,
};

export function cardValueSchema<F extends CardField>(
  field: F,
): z.ZodType<NonNullable<CardValues[F]>> {
  return (PLAIN_VALUE_SCHEMAS[field] ?? handleValueSchema) as z.ZodType<NonNullable<CardValues[F]>>;
}

export const cardTokenSchema = z.string().regex(/^[\w-]{22}$/);

/** Each of an owner's tokens has a later `createdAt` than the one that it replaced. */
export const liveTokenSchema = z.object({ token: cardTokenSchema, createdAt: timeSchema });

export type LiveToken = z.infer<typeof liveTokenSchema>;

/** A later version may know more platforms. Its cards are read without those handles. */
function withoutUnknownPlatforms(handles: unknown): unknown {
  if (!Array.isArray(handles)) return handles;
  return handles.filter(
    (handle) => typeof handle?.platform !== "string" || HANDLE_PLATFORMS.includes(handle.platform),
  );
}

export const sharedCardSchema = z.object({
  ownerId: text(TEXT_LIMITS.label),
  displayName: displayNameSchema,
  phone: phoneNumberSchema.optional(),
  email: emailSchema.optional(),
  city: citySchema.optional(),
  birthday: birthdaySchema.optional(),
  handles: z.preprocess(
    withoutUnknownPlatforms,
    list(handleSchema, HANDLE_PLATFORMS.length, "handles"),
  ),
});

/** A card as someone else receives it. */
export type SharedCard = z.infer<typeof sharedCardSchema>;
