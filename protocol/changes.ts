import { z } from "zod";

import { FUTURE_YEAR_MESSAGE, type Birthday } from "./birthday";
import type { PersonFields } from "./person";
import { RECORD_TYPES, recordTypesWhere } from "./recordTypes";
import { timeSchema } from "./text";
import { versionSchema } from "./versions";

const envelopeSchema = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: timeSchema,
  deleted: z.boolean(),
  payload: z.unknown().optional(),
  version: versionSchema.optional(),
});

// A sync checks thousands of these. Compiled at their first use, so that a launch doesn't pay.

/** A record as a pull gives it. Its type may be one that only a later release knows. */
export const pulledChangeSchema = z.lazy(() => z.compile(envelopeSchema));

/** A pushed change whose payload has not been looked into. `checkChange` does that. */
const changeSchema = z.lazy(() =>
  z.compile(
    envelopeSchema.extend({
      type: z.enum(recordTypesWhere(() => true)),
      /** The server's version that the change was made on top of. */
      base: versionSchema.optional(),
    }),
  ),
);

export type PulledChange = z.infer<typeof pulledChangeSchema>;
export type Change = z.infer<typeof changeSchema>;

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
  const change = envelope.data;
  const schema = RECORD_TYPES[change.type].payloadSchema(change.id);
  if (!schema) return { ok: false, message: "This change is for a record that can't exist." };
  if (change.base !== undefined && (!change.version || change.version === change.base)) {
    return { ok: false, message: "A change that names its base needs a new version." };
  }
  if (change.deleted) return { ok: true, change: { ...change, payload: null } };

  const payload = schema.safeParse(change.payload);
  if (!payload.success) return { ok: false, message: describeIssue(payload.error) };
  change.payload = payload.data;
  // One year of grace, since a phone's new year can begin before the server's.
  if ((birthYearIn(change) ?? 0) > now.getUTCFullYear() + 1) {
    return { ok: false, message: FUTURE_YEAR_MESSAGE };
  }
  return { ok: true, change };
}
