import { TEXT_LIMITS } from "@/protocol/limits";

import { cutTo, oneLine, type RawText } from "./text";

/** What kind of text went to a person's notes, as it has no field of its own. */
type Moved = "work" | "names" | "address" | "links" | "dates" | "relations";

/** What did not come in as it stood in the contact. */
export type Remark =
  | Moved
  | "badPhone"
  | "badEmail"
  | "badBirthday"
  | "futureYear"
  | "tooLong"
  | "notesCut"
  | "noRoom"
  | "datesUnread"
  | "differs"
  | "mayBeRemoved"
  | "repeated"
  | "shared"
  | "failed";

/** Collects one contact's text that has no field, and the remarks on it for the summary. */
export class Leftovers {
  private readonly lines = new Set<string>();
  readonly remarks = new Set<Remark>();
  /** A year of birth that is still to come, and so was left out. */
  futureYear: number | undefined;

  keep(remark: Remark, label: string, text: RawText): void {
    const value = oneLine(text);
    if (!value) return;
    this.lines.add(`${label}: ${value}`);
    this.remarks.add(remark);
  }

  /** The lines kept so far, above the contact's own note. */
  above(note: string): string {
    return this.lines.size > 0 ? [...this.lines, note].filter(Boolean).join("\n") : note;
  }

  /** Shortens text to its field's limit, and then keeps the whole of it. */
  fit(label: string, text: string, kind: keyof typeof TEXT_LIMITS): string {
    const fitted = cutTo(text, TEXT_LIMITS[kind]);
    if (fitted !== text) this.keep("tooLong", label, text);
    return fitted;
  }
}
