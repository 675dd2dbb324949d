import type { IconName } from "@/components";
import type { RowFilter } from "@/utils/contacts/filters";
import type { Remark } from "@/utils/contacts/leftovers";
import type { ContactRow } from "@/utils/contacts/rows";
import { reasonFor } from "@/utils/identity/describe";
import { fullName } from "@/utils/people/fields";
import { nameKeyOf } from "@/utils/people/match";
import { formatCount } from "@/utils/text/count";

/** The lines under a contact's name: why it is marked, where that isn't plain, and its detail. */
export function subtitleOf({ name, detail, match }: ContactRow): string {
  if (!match) return detail;
  const inBook = fullName(match.person);
  const isNamesake = nameKeyOf(inBook) === nameKeyOf(name);
  if (match.isSure && isNamesake) return detail;
  if (isNamesake) return `${reasonFor(match)}\n${detail}`.trim();
  const reason = match.isSure ? "In your book" : reasonFor({ ...match, difference: undefined });
  return `${reason} as ${inBook}\n${detail}`.trim();
}

/** Such as "2 people added", for each outcome that anyone had. */
export function outcomesOf(counts: Record<string, number>, languageTag: string): string[] {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count, "person", languageTag)} ${outcome}`);
}

/** Such as "Ana, Ben and 3 more". */
export function firstNames(names: readonly string[], count: number, languageTag: string): string {
  const listed = names.slice(0, count).join(", ");
  const more = names.length - count;
  return more > 0 ? `${listed} and ${more.toLocaleString(languageTag)} more` : listed;
}

export const FILTERS: Record<RowFilter, { title: string; subtitle?: string }> = {
  people: { title: "People only", subtitle: "No businesses or bare numbers" },
  birthday: { title: "With a birthday" },
  notInBook: { title: "Not in the book yet" },
  possibleMatch: { title: "Possible matches" },
};

interface RemarkWording {
  icon: IconName;
  title: string;
  /** Something stayed behind in the address book or the file. */
  isLoss?: boolean;
}

/** In the order that the summary lists them. */
export const REMARKS: Record<Remark, RemarkWording> = {
  failed: { icon: "close-circle-outline", title: "Couldn't be read, so left out", isLoss: true },
  datesUnread: {
    icon: "calendar-outline",
    title: "Birthday and other dates couldn't be read",
    isLoss: true,
  },
  futureYear: {
    icon: "gift-outline",
    title: "A year of birth in the future was left out",
    isLoss: true,
  },
  notesCut: { icon: "cut-outline", title: "Notes were too long, and cut short", isLoss: true },
  noRoom: { icon: "cut-outline", title: "Too many details, so some were left out", isLoss: true },
  repeated: { icon: "people-outline", title: "Repeated contacts became one person" },
  shared: {
    icon: "git-merge-outline",
    title: "These share a phone, email or handle. Combine any who are one person",
  },
  mayBeRemoved: {
    icon: "time-outline",
    title: "First imported by an older Evermet, so details you removed may be back",
  },
  differs: { icon: "git-compare-outline", title: "What differs from your book went to notes" },
  badEmail: { icon: "mail-outline", title: "An invalid email went to notes" },
  badPhone: { icon: "call-outline", title: "An invalid phone went to notes" },
  badBirthday: { icon: "gift-outline", title: "An invalid birthday went to notes" },
  tooLong: { icon: "cut-outline", title: "Long text was shortened, and is whole in notes" },
  work: { icon: "briefcase-outline", title: "Company and job title went to notes" },
  names: { icon: "person-outline", title: "Nicknames and titles went to notes" },
  address: { icon: "home-outline", title: "Addresses went to notes" },
  links: { icon: "link-outline", title: "Other links went to notes" },
  dates: { icon: "calendar-outline", title: "Other dates went to notes" },
  relations: { icon: "heart-outline", title: "Related people went to notes" },
};
