import type { Contact, ContactDate } from "@/types/addressBook";
import { toIsoDate } from "@/utils/dates/dates";
import { certainDate, readWrittenDate } from "@/utils/dates/writtenDate";
import { withoutGuards } from "@/utils/export/formulaGuard";
import { addDate, addItem, addNote, addTags, setText, type TextField } from "@/utils/vcard/draft";

import type { Column } from "./columns";
import { COLUMN_USES, type ColumnUse } from "./columnUses";
import { addExportedHandles } from "./handleCells";
import { LAYOUTS, type LayoutName } from "./layouts";
import { numbersIn } from "./phoneCells";
import { cellValue, isRoundedNumber } from "./values";

interface TableFormat {
  layout?: LayoutName;
  columns: readonly Column[];
  thisYear: number;
}

type AddressPart = "street" | "city" | "region" | "postcode" | "country" | "whole";
type Address = Partial<Record<AddressPart | "label", string>>;

/** A row being read. Addresses and the birthday wait for their parts in other columns. */
interface Row extends Omit<TableFormat, "columns"> {
  contact: Contact;
  addresses: Map<string, Address>;
  birth: { date?: Cell; month?: string; year?: string };
}

interface Cell {
  column: Column;
  text: string;
  label?: string;
}

type Reader = (row: Row, cell: Cell) => void;

const TYPED_LIST = /[;,\n|]/;
// The comma in "Ruiz, Ana <ana@example.com>" parts nothing.
const TYPED_EMAILS = /[;\n|]|,(?<=@[^,;]*,)|,(?![^,;@<]*<)/;
const TYPED_LINKS = /[;,]?\s(?=https?:|www\.)/i;
/** Google stars a row's main value, and the groups that it makes itself. */
const GOOGLE_STAR = /^\* ?/;

function itemsOf({ layout }: Row, text: string, typedSeparator: RegExp): string[] {
  const items = text.split(layout ? LAYOUTS[layout].separator : typedSeparator);
  return items.map((item) => item.trim()).filter(Boolean);
}

function dateIn({ thisYear }: Row, text: string, column?: Column): ContactDate | undefined {
  const readings = readWrittenDate(text, thisYear);
  return certainDate(readings) ?? (column?.dateOrder && readings[column.dateOrder]);
}

/** What a value is called in the notes. */
function captionOf({ column, label }: Cell): string {
  return (column.group && label) || column.title;
}

function textReader(field: TextField): Reader {
  return ({ contact }, { column, text }) => setText(contact, field, column.title, text);
}

function addressReader(part: AddressPart): Reader {
  return ({ addresses, layout }, { column, text, label }) => {
    // Google puts several addresses with one label into the same cells.
    const values = layout === "Google" ? text.split(LAYOUTS.Google.separator) : [text];
    values.forEach((value, index) => {
      const key = `${column.group?.name ?? label} ${index}`;
      const address = addresses.get(key) ?? { label: label === "Home" ? "home" : label };
      address[part] = [address[part], value.trim()].filter(Boolean).join("\n");
      addresses.set(key, address);
    });
  };
}

const readProfile: Reader = ({ contact }, { column, text }) =>
  addItem(contact, "socialProfiles", { service: COLUMN_USES[column.use], username: text });

const READERS: Record<Exclude<ColumnUse, "skip">, Reader> = {
  fullName: textReader("fullName"),
  firstName: textReader("givenName"),
  middleName: textReader("middleName"),
  lastName: textReader("familyName"),
  prefix: textReader("prefix"),
  suffix: textReader("suffix"),
  nickname: textReader("nickname"),
  company: textReader("company"),
  jobTitle: textReader("jobTitle"),
  howMet: textReader("howMet"),
  metPlace: textReader("metPlace"),
  address: addressReader("whole"),
  street: addressReader("street"),
  city: addressReader("city"),
  region: addressReader("region"),
  postcode: addressReader("postcode"),
  country: addressReader("country"),
  instagram: readProfile,
  snapchat: readProfile,
  x: readProfile,
  tiktok: readProfile,
  linkedin: readProfile,
  facebook: readProfile,
  phone: (row, { text, label }) => {
    for (const number of numbersIn(text, row.layout)) {
      if (isRoundedNumber(number)) addNote(row.contact, number, "Phone, rounded by a spreadsheet");
      else addItem(row.contact, "phones", { label, number });
    }
  },
  email: (row, { text, label }) => {
    for (const address of itemsOf(row, text, TYPED_EMAILS)) {
      addItem(row.contact, "emails", { label, address });
    }
  },
  link: (row, { text }) => {
    if (addExportedHandles(row.contact, text)) return;
    for (const url of itemsOf(row, text, TYPED_LINKS))
      addItem(row.contact, "urlAddresses", { url });
  },
  tags: (row, { text }) => {
    for (const tag of itemsOf(row, text, TYPED_LIST)) {
      if (row.layout !== "Google" || !GOOGLE_STAR.test(tag)) addTags(row.contact, tag);
    }
  },
  notes: ({ contact }, cell) =>
    addNote(contact, cell.text, cell.column.isTheNote ? undefined : captionOf(cell)),
  metDate: (row, { column, text }) => {
    const date = dateIn(row, text, column);
    if (!date?.year) addDate(row.contact, "Met", date, text);
    else setText(row.contact, "metDate", column.title, toIsoDate({ ...date, year: date.year }));
  },
  date: (row, cell) =>
    addDate(row.contact, captionOf(cell), dateIn(row, cell.text, cell.column), cell.text),
  birthday: (row, cell) => {
    if (row.birth.date) READERS.date(row, cell);
    else row.birth.date = cell;
  },
  birthMonth: ({ birth }, { text }) => (birth.month = text),
  birthYear: ({ birth }, { text }) => (birth.year = text),
};

/** Beside a month's column, the birthday's column holds only the day. */
function finishBirthday(row: Row): void {
  const { date, month, year } = row.birth;
  const parts = month ? ["-", month, date?.text] : [date?.text];
  const dayAndMonth = parts.filter(Boolean).join("-");
  const text = [dayAndMonth, year].filter(Boolean).join(" ");
  if (!text) return;
  const read = dateIn(row, text, date?.column) ?? dateIn(row, date?.text ?? "", date?.column);
  addDate(row.contact, "Birthday", read, text);
}

/** A whole address stands in for the street, unless the other parts already say all of it. */
function finishAddresses({ contact, addresses }: Row): void {
  for (const { whole, label, ...parts } of addresses.values()) {
    const rest = Object.values(parts).reduce((text, part) => text.replace(part, ""), whole ?? "");
    const street = parts.street || (/[\p{L}\p{N}]/u.test(rest) ? whole : undefined);
    addItem(contact, "addresses", { label, ...parts, street });
  }
}

/** Beside one half of a name, a "Name" column holds either the whole or the other half. */
function finishName({ contact, layout }: Row): void {
  const { fullName, givenName, familyName } = contact;
  const half = givenName ?? familyName;
  if (layout || !fullName || !half || (givenName && familyName)) return;
  const isWhole = ` ${fullName} `.includes(` ${half} `);
  contact.givenName = isWhole ? undefined : (givenName ?? fullName);
  contact.familyName = isWhole ? undefined : (familyName ?? fullName);
}

export function contactOfRow(cells: readonly string[], id: string, format: TableFormat): Contact {
  const { layout, columns, thisYear } = format;
  const row: Row = { layout, thisYear, contact: { id }, addresses: new Map(), birth: {} };
  for (const column of columns) {
    const { position, use, group } = column;
    const written = cells[position];
    if (!written || use === "skip") continue;
    const cell = withoutGuards(written, use);
    const text = layout === "Evermet" ? cell : cellValue(cell);
    if (!text) continue;
    const ownLabel = group?.labelPosition === undefined ? undefined : cells[group.labelPosition];
    const label = ownLabel?.replace(GOOGLE_STAR, "") || column.label;
    READERS[use](row, { column, text, label });
  }
  finishName(row);
  finishBirthday(row);
  finishAddresses(row);
  return row.contact;
}
