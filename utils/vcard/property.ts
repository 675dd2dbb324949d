import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { fromHex } from "@exodus/bytes/hex.js";

import { splitEscaped, unescapeText } from "./text";

/** One unfolded line of a vCard, such as `item1.TEL;TYPE=CELL:+14155550132`. */
export interface Property {
  /** In lower case. It ties a value to the line that holds its label. */
  group?: string;
  /** In capitals, as are the keys of `parameters`. */
  name: string;
  types: string[];
  parameters: Partial<Record<string, string>>;
  /** Still escaped and encoded. */
  value: string;
}

const NAME_AND_PARAMETERS = /^(?:([\w-]+)\.)?([\w-]+)(;(?:[^":]|"[^"]*")*)?:/;
const PARAMETER = /(?:[^";]|"[^"]*")+/g;
const PARAMETER_NAME = /^\s*([\w-]+)\s*=/;
const ENCODED_BYTES = /(?:=[\da-f]{2})+/gi;
const QUOTED_PRINTABLE = /^quoted-printable$/i;

export function parseProperty(line: string): Property | undefined {
  const [head, group, name, parameterText] = NAME_AND_PARAMETERS.exec(line) ?? [];
  if (!head || !name) return undefined;
  const types: string[] = [];
  const parameters: Record<string, string> = {};
  for (const parameter of parameterText?.match(PARAMETER) ?? []) {
    // Version 2.1 may leave out "TYPE=" and "ENCODING=".
    const [prefix = "", key = "TYPE"] = PARAMETER_NAME.exec(parameter) ?? [];
    const value = parameter.slice(prefix.length).replaceAll('"', "").trim();
    if (QUOTED_PRINTABLE.test(value)) parameters.ENCODING = "QUOTED-PRINTABLE";
    else if (key.toUpperCase() !== "TYPE") parameters[key.toUpperCase()] = value;
    else for (const type of /^x-/i.test(value) ? [value] : value.split(",")) types.push(type);
  }
  const value = line.slice(head.length);
  return { group: group?.toLowerCase(), name: name.toUpperCase(), types, parameters, value };
}

/** Throws if the character set is unknown. */
export function decodeQuotedPrintable(text: string, charset?: string): string {
  const decoder = new TextDecoder(charset);
  return text.replace(ENCODED_BYTES, (bytes) => decoder.decode(fromHex(bytes.replaceAll("=", ""))));
}

function decode({ parameters }: Property, escaped: string): string {
  const text = unescapeText(escaped);
  const isEncoded = parameters.ENCODING === "QUOTED-PRINTABLE";
  return (isEncoded ? decodeQuotedPrintable(text, parameters.CHARSET) : text).trim();
}

export function textOf(property: Property): string {
  return decode(property, property.value);
}

/** The parts of a name or an address or, with a comma, the items of a list. */
export function partsOf(property: Property, separator: ";" | "," = ";"): string[] {
  return splitEscaped(property.value, separator).map((part) => decode(property, part));
}
