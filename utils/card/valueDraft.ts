import { cardValueSchema, handleField, type CardField, type CardValues } from "@/protocol/card";

import { parseInput, UserError } from "../errors";
import {
  handleText,
  readEmail,
  readHandle,
  readPhone,
  readWords,
  type HandleText,
} from "../forms/contactText";
import { birthdayText, readBirthday, type DateText } from "../forms/dateText";
import { isHandleField, platformOfField, valueText } from "./describe";

/** One of the card's values as its box holds it. */
export type ValueDraft =
  | { kind: "displayName" | "phone" | "email" | "city"; text: string }
  | { kind: "birthday"; date: DateText }
  | ({ kind: "handle" } & HandleText);

export function draftOf(values: CardValues, field: CardField, languageTag: string): ValueDraft {
  if (field === "birthday") return { kind: field, date: birthdayText(values.birthday) };
  if (!isHandleField(field))
    return { kind: field, text: valueText(values, field, languageTag) ?? "" };
  return {
    kind: "handle",
    ...handleText({ platform: platformOfField(field), username: "", ...values[field] }),
  };
}

export function fieldOfDraft(draft: ValueDraft): CardField {
  return draft.kind === "handle" ? handleField(draft.platform) : draft.kind;
}

export function isBlank(draft: ValueDraft): boolean {
  return !(draft.kind === "birthday" ? Object.values(draft.date).join("") : draft.text).trim();
}

function valueIn(draft: ValueDraft, region: string | undefined, nowMs: number): unknown {
  switch (draft.kind) {
    case "displayName":
    case "city":
      return readWords(draft.text);
    case "phone":
      return readPhone(draft.text, region).number;
    case "email":
      return readEmail(draft.text);
    case "birthday":
      return readBirthday(draft.date, nowMs) ?? {};
    case "handle": {
      const handle = readHandle(draft);
      if (handle.platform === draft.platform) return handle;
      throw new UserError("This link doesn't show a username. Type the name, or add it as Other.");
    }
  }
}

/** Gives the draft's one value, or throws what is wrong with it. */
export function readDraft(
  draft: ValueDraft,
  region: string | undefined,
  nowMs: number,
): CardValues {
  const field = fieldOfDraft(draft);
  return { [field]: parseInput(cardValueSchema(field), valueIn(draft, region, nowMs)) };
}
