import Papa from "papaparse";

import type { Handle } from "@/protocol/handle";
import type { PersonFields } from "@/protocol/person";
import { padNumber } from "@/utils/dates/dates";
import { birthdayOf } from "@/utils/people/fields";
import { KEYS_AFTER_WAIT } from "@/utils/phones/written";

import { FORMULA_START, guardSemicolons } from "./formulaGuard";

const LIST_SEPARATOR = ";";
const ROW_END = "\r\n";
const LIKE_AN_EXTENSION = new RegExp(`^${KEYS_AFTER_WAIT}`);

/** "1990-05-09", or "--05-09" without a year, which no spreadsheet takes for a day of this year. */
function birthdayCell(person: PersonFields): string | undefined {
  const birthday = birthdayOf(person);
  if (!birthday) return undefined;
  const { day, month, year } = birthday;
  return `${year ? padNumber(year, 4) : "-"}-${padNumber(month)}-${padNumber(day)}`;
}

/** A space tells a short number, such as 611, from an extension of the one before it. */
function phonesCell({ phones }: PersonFields): string {
  return phones
    .map(({ number }, index) =>
      index > 0 && LIKE_AN_EXTENSION.test(number) ? ` ${number}` : number,
    )
    .join(LIST_SEPARATOR);
}

function handleText({ platform, username, url }: Handle): string {
  return platform === "other" && url ? `other:${username} (${url})` : `${platform}:${username}`;
}

type Cell = (person: PersonFields) => string | undefined;

const COLUMNS: Record<string, Cell> = {
  firstName: ({ firstName }) => firstName,
  lastName: ({ lastName }) => lastName,
  howMet: ({ howMet }) => howMet,
  metDate: ({ metDate }) => metDate,
  metPlace: ({ metPlace }) => metPlace,
  phones: phonesCell,
  emails: ({ emails }) => emails.map(({ address }) => address).join(LIST_SEPARATOR),
  city: ({ city }) => city,
  birthday: birthdayCell,
  handles: ({ handles }) => handles.map(handleText).join(LIST_SEPARATOR),
  tags: ({ tags }) => tags.join(LIST_SEPARATOR),
  notes: ({ notes }) => notes,
};

const CELLS = Object.entries(COLUMNS).map(([name, cell]): Cell => {
  return (person) => guardSemicolons(cell(person) ?? "", name);
});

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + Object.keys(COLUMNS).join(",") + ROW_END;

/** One row a person, to follow `CSV_HEADER` or other rows. */
export function csvRows(people: readonly PersonFields[]): string {
  if (people.length === 0) return "";
  const rows = people.map((person) => CELLS.map((cell) => cell(person)));
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: ROW_END });
  // Unlike adding, joining lets go of the many small pieces that the text was built from.
  return [text, ROW_END].join("");
}
