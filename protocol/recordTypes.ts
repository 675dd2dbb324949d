import { z } from "zod";

import { CARD_FIELDS, cardValueSchema } from "./card";
import { parseSwitchId } from "./codes";
import { personSchema } from "./person";
import { reminderSettingsSchema } from "./reminders";

/** All that sync needs to know of one type of record. */
export interface RecordRules {
  /** The schema of a pushed payload, or nothing if no record with this id can be pushed. */
  payloadSchema(id: string): z.ZodType | undefined;
  /** Lower goes first. Those of `CARD_UPLOAD_ORDER` go in one push, before all else. */
  uploadOrder: number;
  /** How two changes end that were made without knowing of each other. */
  conflict: "threeWayMerge" | "laterWins" | "switchRule";
  /** What a phone does with its copy when the server may have gone back to a backup. */
  restore: "offerAgain" | "keepUnoffered" | "pullAgain" | "switchRule";
  /** What Account calls it. */
  name: string;
}

export const CARD_UPLOAD_ORDER = 0;

const switchPayloadSchema = z.object({ on: z.boolean() });
const swapPayloadSchema = z.object({ state: z.enum(["accepted", "dismissed"]) });

export type SwapAnswer = z.infer<typeof swapPayloadSchema>["state"];

function forUuids(schema: z.ZodType): RecordRules["payloadSchema"] {
  return (id) => (z.regexes.guid.test(id) ? schema : undefined);
}

/** For a type with a fixed set of ids, whose payloads are `{value}`. */
function forValues(values: [id: string, schema: z.ZodType][]): RecordRules["payloadSchema"] {
  const schemas = new Map(values.map(([id, value]) => [id, z.object({ value })]));
  return (id) => schemas.get(id);
}

const TABLE = {
  card: {
    payloadSchema: forValues(CARD_FIELDS.map((field) => [field, cardValueSchema(field)])),
    uploadOrder: CARD_UPLOAD_ORDER,
    conflict: "laterWins",
    restore: "offerAgain",
    name: "Your card",
  },
  share: {
    payloadSchema: (id) => parseSwitchId(id) && switchPayloadSchema,
    uploadOrder: CARD_UPLOAD_ORDER,
    conflict: "switchRule",
    restore: "switchRule",
    name: "What your card shares",
  },
  code: {
    // Only the server writes these.
    payloadSchema: () => undefined,
    uploadOrder: CARD_UPLOAD_ORDER,
    conflict: "laterWins",
    restore: "pullAgain",
    name: "Your code",
  },
  reminders: {
    payloadSchema: forValues(Object.entries(reminderSettingsSchema.shape)),
    uploadOrder: 1,
    conflict: "laterWins",
    restore: "offerAgain",
    name: "Your reminder settings",
  },
  person: {
    payloadSchema: forUuids(personSchema),
    uploadOrder: 2,
    conflict: "threeWayMerge",
    restore: "offerAgain",
    name: "Someone you deleted",
  },
  swap: {
    payloadSchema: forUuids(swapPayloadSchema),
    // After people, so that an accepted card is on the server before its snapshot is erased.
    uploadOrder: 3,
    conflict: "laterWins",
    restore: "keepUnoffered",
    name: "Your answer to a card sent back",
  },
} satisfies Record<string, RecordRules>;

export type RecordType = keyof typeof TABLE;

export const RECORD_TYPES: Readonly<Record<RecordType, RecordRules>> = TABLE;

/** The types whose rules pass `test`, in the order of their upload. */
export function recordTypesWhere(test: (rules: RecordRules) => boolean): RecordType[] {
  return (Object.keys(TABLE) as RecordType[])
    .filter((type) => test(TABLE[type]))
    .sort((left, right) => TABLE[left].uploadOrder - TABLE[right].uploadOrder);
}

/** The types that decide what a scan is given. */
export const CARD_TYPES = recordTypesWhere(({ uploadOrder }) => uploadOrder === CARD_UPLOAD_ORDER);

export function recordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}
