import type { DateOrder } from "@/utils/dates/writtenDate";

import type { ColumnUse } from "./columnUses";
import { LAYOUTS, type LayoutName } from "./layouts";
import { guessFromTitle, titleKey } from "./titles";
import { guessFromValues } from "./values";

/** A column that has something in it. */
export interface Column {
  /** Where its cell is in a row. */
  position: number;
  title: string;
  /** Its first value. */
  sample: string;
  use: ColumnUse;
  /** Its title says that it holds notes, so its text goes there with no caption. */
  isTheNote: boolean;
  /** For a phone, an email or an address, as in "Home Phone". */
  label?: string;
  /** Google's columns come in groups, such as "Phone 1", with the label in a cell of its own. */
  group?: { name: string; labelPosition?: number };
  /** Its first value that is one date with the day first, and another with the month first. */
  ambiguousDate?: string;
  /** As its other dates show, or as the user answered. */
  dateOrder?: DateOrder;
}

/** What was seen in a column while the file was read. */
export interface ColumnSurvey {
  firstValues: string[];
  ambiguousDate?: string;
  /** Each order that is the only one under which some value is a date. */
  dateOrders: Set<DateOrder>;
}

type Guess = Pick<Column, "label" | "group"> & { use?: ColumnUse };

const GOOGLE_TITLE = /^(\D+\d+)\W+(\w.*)$/;
const GOOGLE_LABEL = /^(?:label|type|service)$/;
const GOOGLE_USES: Record<string, ColumnUse> = {
  emailvalue: "email",
  phonevalue: "phone",
  websitevalue: "link",
  eventvalue: "date",
  addressformatted: "address",
};
const NAME_USES: ColumnUse[] = ["fullName", "firstName", "lastName"];

function guessGoogleTitles(titles: readonly string[]): Guess[] {
  const groups = new Map<string, NonNullable<Column["group"]>>();
  return titles.map((title, position) => {
    const [, name, part] = GOOGLE_TITLE.exec(title.toLowerCase().replaceAll("_", " ")) ?? [];
    if (!name || !part) return { ...guessFromTitle(title) };
    const group = groups.get(name) ?? { name };
    groups.set(name, group);
    if (GOOGLE_LABEL.test(part)) {
      group.labelPosition = position;
      return { use: "skip" };
    }
    const use = GOOGLE_USES[titleKey(title)];
    if (name.startsWith("address")) return { use: use ?? guessFromTitle(part)?.use, group };
    return part === "value" ? { use, group } : { ...guessFromTitle(title) };
  });
}

/** Beside a "Job title", a bare "Title" is the one before a name. */
function guessTitles(titles: readonly string[]): Guess[] {
  const hasJobTitle = titles.some((title) => titleKey(title) === "jobtitle");
  return titles.map((title) =>
    hasJobTitle && titleKey(title) === "title" ? { use: "prefix" } : { ...guessFromTitle(title) },
  );
}

/** Nobody checks a known program's columns, so one that has no field is kept in the notes. */
export function guessColumns(
  titles: readonly string[],
  surveys: readonly (ColumnSurvey | undefined)[],
  layout: LayoutName | undefined,
): Column[] {
  const guesses = layout === "Google" ? guessGoogleTitles(titles) : guessTitles(titles);
  const columns = surveys.flatMap((survey, position): Column | [] => {
    if (!survey) return [];
    const { firstValues, ambiguousDate, dateOrders } = survey;
    const title = titles[position] || `Column ${position + 1}`;
    const { use: guess, ...labels } = guesses[position] ?? {};
    const isNoise = layout && LAYOUTS[layout].noise?.test(titleKey(title));
    const use = isNoise ? "skip" : (guess ?? (layout ? "notes" : guessFromValues(firstValues)));
    const [dateOrder] = dateOrders.size === 1 ? dateOrders : [];
    const [sample = ""] = firstValues;
    const isTheNote = guess === "notes";
    return {
      position,
      title,
      sample,
      use: use ?? "skip",
      isTheNote,
      ...labels,
      ambiguousDate,
      dateOrder,
    };
  });
  if (!columns.some(({ use }) => NAME_USES.includes(use))) {
    const firstOfWords = columns.find(
      ({ use, sample }) => use === "skip" && /^\p{L}/u.test(sample),
    );
    if (firstOfWords && !layout) firstOfWords.use = "fullName";
  }
  return columns;
}
