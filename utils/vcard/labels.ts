import { decodeQuotedPrintable } from "./property";

/** vCard's types as the address book names them. Of several on a line, the first here wins. */
const LABELS = Object.entries({
  iphone: "iPhone",
  cell: "mobile",
  fax: "fax",
  pager: "pager",
  main: "main",
  home: "home",
  work: "work",
});
const SAYS_NOTHING =
  /^(?:|pref|voice|text|video|msg|(?:x-)?internet|x400|dom|intl|postal|parcel|[78]bit)$/i;
// Samsung's form for a label that is not plain ASCII.
const ENCODED_LABEL = /^X-CUSTOM\(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,(.*)\)$/i;

/** The label that a line's types stand for. Android writes the user's own as "X-Label". */
export function labelOfTypes(types: readonly string[]): string | undefined {
  if (types.length === 0) return undefined;
  const telling = types.filter((type) => !SAYS_NOTHING.test(type));
  const custom = telling.find((type) => /^x-/i.test(type));
  if (custom) {
    const encoded = ENCODED_LABEL.exec(custom)?.[1];
    return encoded ? decodeQuotedPrintable(encoded) : custom.slice("X-".length);
  }
  const names = telling.map((type) => type.toLowerCase());
  if (names.includes("fax") && names.includes("home")) return "faxHome";
  if (names.includes("fax") && names.includes("work")) return "faxWork";
  return LABELS.find(([type]) => names.includes(type))?.[1] ?? names[0];
}

const GOOGLE_LABELS = new Map([
  ["GRAND_CENTRAL", "Google Voice"],
  ["RELATIVE", "relative"],
  ["REFERRED_BY", "referredBy"],
  ["DOMESTIC_PARTNER", "domesticPartner"],
]);
const APPLE_LABEL = /^_\$!<(.)(.*)>!\$_$/;

/** An X-ABLabel holds the user's own text, or a key such as "_$!<AssistantPhone>!$_". */
export function groupLabel(text: string): string {
  const [, initial, rest] = APPLE_LABEL.exec(text) ?? [];
  return initial ? initial.toLowerCase() + rest : (GOOGLE_LABELS.get(text) ?? text);
}
