import { titleKey } from "./titles";

interface Layout {
  /** Keys of titles. A header that has all of any one list is this program's. */
  signatures: string[][];
  /** Keys of the titles whose columns hold the program's own records, or repeat other columns. */
  noise?: RegExp;
  /** What stands between several values in one cell. */
  separator: RegExp;
}

const KNOWN_LAYOUTS = {
  Evermet: {
    signatures: [["firstname", "howmet", "metdate", "metplace", "handles"]],
    separator: /;/,
  },
  Google: {
    signatures: [
      ["emailvalue"],
      ["phonevalue"],
      ["givenname", "groupmembership"],
      ["firstname", "organizationname", "labels"],
    ],
    noise: /^(?:photo|fileas|priority|sensitivity|directoryserver|initials)$/,
    separator: /:::/,
  },
  Outlook: {
    signatures: [["firstname", "emailaddress", "businessphone", "mobilephone"]],
    noise:
      /^(?:email(?:type|displayname)|gender|priority|private|sensitivity|initials|directoryserver|internetfreebusy)$/,
    separator: /;/,
  },
  Thunderbird: {
    signatures: [["displayname", "primaryemail", "secondaryemail"]],
    separator: /;/,
  },
  LinkedIn: { signatures: [["firstname", "lastname", "connectedon"]], separator: /;/ },
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof KNOWN_LAYOUTS;
export const LAYOUTS: Record<LayoutName, Layout> = KNOWN_LAYOUTS;

/** The program whose export has this header. */
export function layoutOf(titles: readonly string[]): LayoutName | undefined {
  const keys = new Set(titles.map(titleKey));
  return (Object.keys(LAYOUTS) as LayoutName[]).find((name) =>
    LAYOUTS[name].signatures.some((signature) => signature.every((key) => keys.has(key))),
  );
}
