import { randomUUID } from "node:crypto";

import type { CardField, ShareField } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import type { RecordType, SwapAnswer } from "@/protocol/recordTypes";

let lastStamp = Date.UTC(2026, 0, 1);

/** Each change is stamped later than all that were made before it. */
function change(type: RecordType, id: string, payload: unknown): Change {
  return { type, id, updatedAt: new Date(++lastStamp).toISOString(), deleted: !payload, payload };
}

export function person(fields: object = {}, id: string = randomUUID()): Change {
  return change("person", id, {
    firstName: "Ana",
    lastName: "Ruiz",
    howMet: "Met at a climbing gym",
    notes: "",
    tags: [],
    phones: [],
    emails: [],
    handles: [],
    remindersOn: true,
    source: "manual",
    ...fields,
  });
}

export const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

export const people = (count: number, fields?: object) => times(count, () => person(fields));
export const cardValue = (field: CardField, value: unknown) => change("card", field, { value });
export const share = (field: ShareField, on: boolean) => change("share", field, { on });
export const answer = (id: string, state: SwapAnswer) => change("swap", id, { state });
export const removal = ({ type, id }: Pick<Change, "type" | "id">) => change(type, id, null);
