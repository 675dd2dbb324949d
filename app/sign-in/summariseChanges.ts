import type { IconName } from "@/components";
import { RECORD_TYPES } from "@/protocol/recordTypes";
import type { Book } from "@/services/book/book";
import type { HeldState } from "@/services/sync/heldChanges";
import { fullName } from "@/utils/people/fields";
import { formatCount } from "@/utils/text/count";

const MOST_NAMES = 5;

interface SummaryLine {
  icon: IconName;
  title: string;
  subtitle?: string;
}

/** A line for each kind of held change. Deleted people go unnamed, since no trace of them is kept. */
export function summariseChanges(
  { changes, exchanges }: HeldState,
  book: Book,
  languageTag: string,
): SummaryLine[] {
  const people = changes.filter(({ type }) => type === "person");
  const edited = people.filter(({ isDeletion }) => !isDeletion);
  const deleted = people.length - edited.length;
  const names = edited
    .slice(0, MOST_NAMES)
    .flatMap(({ id }) => book.get(id) ?? [])
    .map(fullName);
  const counted = (count: number): string => formatCount(count, "person", languageTag);

  const lines: SummaryLine[] = [];
  if (deleted > 0) lines.push({ icon: "trash-outline", title: `${counted(deleted)} deleted` });
  if (edited.length > 0) {
    const subtitle = names.join(", ") + (edited.length > names.length ? "…" : "");
    lines.push({
      icon: "create-outline",
      title: `${counted(edited.length)} added or changed`,
      subtitle,
    });
  }
  const addLine = (icon: IconName, title: string, count: number): void => {
    if (count > 0) lines.push({ icon, title, subtitle: formatCount(count, "change", languageTag) });
  };
  for (const [type, { name }] of Object.entries(RECORD_TYPES)) {
    if (type === "person") continue;
    addLine("create-outline", name, changes.filter((change) => change.type === type).length);
  }
  addLine("scan-outline", "Scans and cards to send back", exchanges);
  return lines;
}
