import { HANDLE_PLATFORMS, type Handle } from "@/protocol/handle";
import { bytesOf, LIMITS } from "@/protocol/limits";
import {
  PERSON_SOURCES,
  personSchema,
  TOO_LARGE_MESSAGE,
  type PersonFields,
  type UnknownPart,
} from "@/protocol/person";

import { parseInput, UserError } from "../errors";
import { handleKey } from "../handles/handles";
import { phoneKey } from "../phones/phones";
import { emailKey } from "./match";

type Holder = Record<string, unknown>;

const TOP = "";
const HANDLES = "handles";
const CARD_HANDLES = "lastCard handles";

function isHolder(value: unknown): value is Holder {
  return typeof value === "object" && value !== null;
}

function isUnknownName(value: unknown, known: readonly string[]): boolean {
  return typeof value === "string" && !known.includes(value);
}

/** How many values a payload holds, at any depth. */
function countValues(value: unknown): number {
  if (!isHolder(value)) return 1;
  let count = 1;
  if (Array.isArray(value)) for (const item of value) count += countValues(item);
  else for (const key in value) count += countValues(value[key]);
  return count;
}

/** Each object in a person, by a name that outlasts edits to the rest of them. */
function objectsIn(person: PersonFields): Map<string, object> {
  const { phones, emails, handles, lastContacts = [], lastCard } = person;
  const objects = new Map<string, object>([[TOP, person]]);
  const addEach = <T extends object>(list: string, items: T[], keyOf: (item: T) => string): void =>
    items.forEach((item) => objects.set(`${list} ${keyOf(item)}`, item));
  addEach("phones", phones, ({ number }) => phoneKey(number));
  addEach("emails", emails, ({ address }) => emailKey(address));
  addEach(HANDLES, handles, handleKey);
  addEach("lastContacts", lastContacts, ({ id }) => id);
  addEach(CARD_HANDLES, lastCard?.handles ?? [], handleKey);
  if (lastCard) objects.set("lastCard", lastCard);
  if (lastCard?.birthday) objects.set("lastCard birthday", lastCard.birthday);
  return objects;
}

function withKnownHandles(holder: Holder, place: string, unknownParts: UnknownPart[]): Holder {
  if (!Array.isArray(holder.handles)) return { ...holder };
  const handles = holder.handles.filter((value: unknown) => {
    if (!isHolder(value) || !isUnknownName(value.platform, HANDLE_PLATFORMS)) return true;
    unknownParts.push({ place, key: JSON.stringify([value.platform, value.username]), value });
    return false;
  });
  return { ...holder, handles };
}

function readWithUnknownParts(payload: Holder): PersonFields | undefined {
  const unknownParts: UnknownPart[] = [];
  const readable = withKnownHandles(payload, HANDLES, unknownParts);
  if (isHolder(payload.lastCard)) {
    readable.lastCard = withKnownHandles(payload.lastCard, CARD_HANDLES, unknownParts);
  }
  if (isUnknownName(payload.source, PERSON_SOURCES)) {
    unknownParts.push({ place: TOP, key: "source", value: payload.source });
    readable.source = "manual";
  }
  const { data: fields } = personSchema.safeParse(readable);
  if (!fields) return undefined;

  const understood = objectsIn(fields);
  // It has passed the schema, so it is a person with more keys.
  for (const [place, object] of objectsIn(readable as PersonFields)) {
    for (const [key, value] of Object.entries(object)) {
      if (!(key in (understood.get(place) ?? object))) unknownParts.push({ place, key, value });
    }
  }
  return unknownParts.length > 0 ? { ...fields, unknownParts } : fields;
}

/**
 * Reads a stored or pulled person, setting aside what a later version of the app added to them.
 * Undefined if it is no person at all.
 */
export function fromPayload(payload: unknown): PersonFields | undefined {
  if (!isHolder(payload)) return undefined;
  const { data: fields } = personSchema.safeParse(payload);
  const isAllUnderstood = fields && countValues(fields) === countValues(payload);
  return isAllUnderstood ? fields : readWithUnknownParts(payload);
}

/** A person as they are stored, with what was set aside back in its place. Throws what is wrong. */
export function toPayload(fields: PersonFields): PersonFields {
  const payload = parseInput(personSchema, fields);
  if (!fields.unknownParts) return payload;
  const objects = objectsIn(payload);
  for (const { place, key, value } of fields.unknownParts) {
    if (place === HANDLES) payload.handles.push(value as Handle);
    else if (place === CARD_HANDLES) payload.lastCard?.handles.push(value as Handle);
    else Object.assign(objects.get(place) ?? {}, { [key]: value });
  }
  if (payload.handles.length > LIMITS.listItems || bytesOf(payload) > LIMITS.personBytes) {
    throw new UserError(TOO_LARGE_MESSAGE);
  }
  return payload;
}

/** Whether `source` only stands in for one that this version has no name for. */
export function hasUnknownSource({ unknownParts = [] }: PersonFields): boolean {
  return unknownParts.some(({ place, key }) => place === TOP && key === "source");
}
