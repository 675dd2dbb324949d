import type { IconName } from "@/components";
import type { Remark } from "@/utils/contacts/leftovers";
import type { ContactRow } from "@/utils/contacts/rows";
import { fullName } from "@/utils/people/fields";

/** The line under a contact's name. For a possible match it says what the likeness is. */
export function subtitleOf({ detail, match }: ContactRow): string {
  if (!match || match.likeness === "sure") return detail;
  const name = fullName(match.person);
  return {
    phone: `Same phone as ${name}`,
    email: `Same email as ${name}`,
    name: `Same name in your book\n${detail}`,
    id: `Imported before as ${name}\n${detail}`,
  }[match.likeness].trim();
}

interface RemarkWording {
  icon: IconName;
  title: string;
  /** Something stayed behind in the address book. */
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
  notesCut: { icon: "cut-outline", title: "Notes were too long, and cut short", isLoss: true },
  noRoom: { icon: "cut-outline", title: "Too many details, so some were left out", isLoss: true },
  repeated: { icon: "people-outline", title: "Repeated contacts became one person" },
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
