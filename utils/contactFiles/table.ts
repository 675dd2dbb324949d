import type { Contact, ContactDate } from "@/types/addressBook";
import { readWrittenDate } from "@/utils/dates/writtenDate";
import { isUsable } from "@/utils/vcard/draft";

import type { FileContacts } from "./cardFile";
import type { Column } from "./columns";
import type { ColumnUse } from "./columnUses";
import type { LayoutName } from "./layouts";
import { Pacer, type Pace } from "./pace";
import { contactOfRow } from "./row";

export type { Column };

export interface ContactTable {
  /** The program that wrote it. Without one, the user should check the columns. */
  layout?: LayoutName;
  /** With our guess at each one's use. */
  columns: Column[];
  rows: string[][];
  badRows: number;
}

/** A value of `columns[index]`, and the two dates that it could be. */
export interface DateQuestion {
  index: number;
  sample: string;
  dayFirst: ContactDate;
  monthFirst: ContactDate;
}

const DATE_USES: ColumnUse[] = ["birthday", "metDate", "date"];

/** The next column whose `dateOrder` only the user can give. */
export function dateQuestion(
  columns: readonly Column[],
  thisYear: number,
): DateQuestion | undefined {
  for (const [index, { use, dateOrder, ambiguousDate: sample }] of columns.entries()) {
    if (!DATE_USES.includes(use) || dateOrder || !sample) continue;
    const { dayFirst, monthFirst } = readWrittenDate(sample, thisYear);
    if (dayFirst && monthFirst) return { index, sample, dayFirst, monthFirst };
  }
  return undefined;
}

/** `columns` are the table's, as the user has corrected them. */
export async function contactsOfTable(
  { layout, rows, badRows }: ContactTable,
  columns: readonly Column[],
  thisYear: number,
  pace: Pace = {},
): Promise<FileContacts> {
  const pacer = new Pacer(pace);
  const contacts: Contact[] = [];
  for (const [index, cells] of rows.entries()) {
    const contact = contactOfRow(cells, String(index + 1), { layout, columns, thisYear });
    if (isUsable(contact)) contacts.push(contact);
    if (pacer.isDue) await pacer.pause(index / rows.length);
  }
  return { contacts, skipped: badRows + rows.length - contacts.length, cutShort: false };
}
