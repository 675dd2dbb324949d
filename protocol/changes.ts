import { z } from "zod";

import { FUTURE_YEAR_MESSAGE, type Birthday } from "./birthday";
import { CARD_FIELDS, cardValueSchema, SHARE_FIELDS, type ShareField } from "./card";
import { personSchema, type PersonFields } from "./person";
import { timeSchema } from "./text";

const recordTypeSchema = z.enum(["person", "card", "share", "swap"]);

export type RecordType = z.infer<typeof recordTypeSchema>;

/** A change whose payload has not been looked into. `checkChange` does that. */
export const changeSchema = z.object({
  type: recordTypeSchema,
  id: z.string(),
  updatedAt: timeSchema,
  deleted: z.boolean(),
  payload: z.unknown().optional(),
});

export type Change = z.infer<typeof changeSchema>;

export type SwapAnswer = "accepted" | "dismissed";

const uuidSchema = z.guid();
const sharePayloadSchema = z.object({ on: z.boolean() });
const swapPayloadSchema = z.object({ state: z.enum(["accepted", "dismissed"]) });
const cardPayloadSchemas = new Map<string, z.ZodType>(
  CARD_FIELDS.map((field) => [field, z.object({ value: cardValueSchema(field) })]),
);

function payloadSchemaOf({ type, id }: Change): z.ZodType | undefined {
  if (type === "card") return cardPayloadSchemas.get(id);
  if (type === "share") {
    return SHARE_FIELDS.includes(id as ShareField) ? sharePayloadSchema : undefined;
  }
  if (!uuidSchema.safeParse(id).success) return undefined;
  return type === "person" ? personSchema : swapPayloadSchema;
}

function birthYearIn({ type, id, payload }: Change): number | undefined {
  if (type === "person") return (payload as PersonFields).birthdayYear;
  if (type === "card" && id === "birthday") return (payload as { value: Birthday }).value.year;
  return undefined;
}

/** The first thing wrong, led by the field that it is in. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

type CheckedChange = { ok: true; change: Change } | { ok: false; message: string };

/** Checks one pushed change, and gives it back without the keys that we don't know. */
export function checkChange(input: unknown, now: Date): CheckedChange {
  const envelope = changeSchema.safeParse(input);
  if (!envelope.success) return { ok: false, message: describeIssue(envelope.error) };
  const schema = payloadSchemaOf(envelope.data);
  if (!schema) return { ok: false, message: "This change is for a record that can't exist." };
  if (envelope.data.deleted) return { ok: true, change: { ...envelope.data, payload: null } };

  const payload = schema.safeParse(envelope.data.payload);
  if (!payload.success) return { ok: false, message: describeIssue(payload.error) };
  const change = { ...envelope.data, payload: payload.data };
  // One year of grace, since a phone's new year can begin before the server's.
  if ((birthYearIn(change) ?? 0) > now.getUTCFullYear() + 1) {
    return { ok: false, message: FUTURE_YEAR_MESSAGE };
  }
  return { ok: true, change };
}
