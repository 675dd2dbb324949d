import type { PersonFields } from "@/protocol/person";

import { asPerson, type Details } from "./details";
import type { Merged } from "./fieldRules";
import { NO_MEMORY, receiveValues } from "./sourceMemory";

export type { DetailChange, Details, Replacement } from "./details";

/** Adds values and fills blanks, and remembers nothing. */
export function mergeDetails(person: PersonFields, incoming: Details): Merged {
  return receiveValues(person, asPerson(incoming), NO_MEMORY);
}
