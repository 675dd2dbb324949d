import { parseProperty, type Property } from "@/utils/vcard/property";
import { splitEscaped } from "@/utils/vcard/text";

export const MECARD_PREFIX = /^MECARD:/i;

const ADDRESS_PARTS = 7;

function asVcardProperty(property: Property): Property {
  const { name, value } = property;
  const parts = splitEscaped(value, ",");
  if (name === "TEL-AV") return { ...property, name: "TEL" };
  if (name === "MEMORY") return { ...property, name: "NOTE" };
  if (name === "N" && parts.length === 1) return { ...property, name: "FN" };
  // Most generators write an address as free text, whose commas part nothing.
  const hasParts = name === "N" || (name === "ADR" && parts.length === ADDRESS_PARTS);
  return hasParts ? { ...property, value: parts.join(";") } : property;
}

/** A MECARD is a vCard on one line, with semicolons between fields and commas between parts. */
export function mecardProperties(text: string): Property[] {
  return splitEscaped(text.replace(MECARD_PREFIX, ""), ";")
    .flatMap((field) => parseProperty(field.trim()) ?? [])
    .map(asVcardProperty);
}
