import { hasAllWordsOf } from "@/utils/people/match";
import { withTypedTags } from "@/utils/people/tags";

import { isWaiting, type DatedMeeting, type PendingScan } from "./exchangeState";

type Meetings = [DatedMeeting, ...DatedMeeting[]];

/** What the user has said of one person, over all their scans of them. */
export interface ScanAnswers {
  name: string;
  meetings: Meetings;
}

export function answersIn(scan: PendingScan): ScanAnswers {
  const { name, howMet, isSuggestion, metDate, metPlace, tags, alsoMet } = scan;
  return { name, meetings: [{ howMet, isSuggestion, metDate, metPlace, tags }, ...alsoMet] };
}

/** A later line takes an earlier one's place only if no typed word is lost by that. */
function withLaterMeeting(meetings: Meetings, later: DatedMeeting): Meetings {
  if (later.isSuggestion) return meetings;
  const repeated = meetings.find((held) => held.isSuggestion || later.howMet.includes(held.howMet));
  if (!repeated) return [...meetings, later];
  const merged = {
    howMet: later.howMet,
    metDate: repeated.metDate,
    metPlace: repeated.metPlace ?? later.metPlace,
    tags: (later.tags ?? []).reduce(withTypedTags, repeated.tags ?? []),
  };
  return meetings.map((held) => (held === repeated ? merged : held)) as Meetings;
}

function joinNames(earlier: string, later: string): string {
  if (!earlier || hasAllWordsOf(later, earlier)) return later;
  return !later || hasAllWordsOf(earlier, later) ? earlier : `${later}, ${earlier}`;
}

/** Joins the answers of several scans of one person, given oldest first. */
export function joinAnswers(all: readonly ScanAnswers[]): ScanAnswers {
  return all.reduce((earlier, later) => ({
    name: joinNames(earlier.name, later.name),
    meetings: later.meetings.reduce(withLaterMeeting, earlier.meetings),
  }));
}

/** Whether a scan holds anything that the user wrote and that no entry has. */
export function holdsTypedText(scan: PendingScan): boolean {
  const { name, meetings } = answersIn(scan);
  const isTyped = name !== "" || meetings.some(({ isSuggestion }) => !isSuggestion);
  return isTyped && scan.lineKeptFor !== "entry";
}

/** Whether the user can remove the cause of a failure. A dead token never comes back. */
export function canRetry({ failure }: PendingScan): boolean {
  return failure?.kind === "deleted" || failure?.kind === "other";
}

/** Failed scans whose text a scan of the same person's new code can take over. */
export function resumableIn(scans: readonly PendingScan[]): PendingScan[] {
  return scans.filter((scan) => !isWaiting(scan) && holdsTypedText(scan));
}

/** The "Dev" of "Dev, green hat" or "Dev (Ana's friend)". */
export function nameWithoutRemark(name: string): string {
  return name.replace(/(?:[,(]| [-–] ).*/, "").trim();
}

/** "Dev" may be Dev Patel, but Priya Patel and Dev Singh, who share a word with him, are not. */
function mayBeOnePerson(one: string, other: string): boolean {
  const [left, right] = [nameWithoutRemark(one), nameWithoutRemark(other)];
  return hasAllWordsOf(left, right) || hasAllWordsOf(right, left);
}

/**
 * The failed scan that a new one most likely repeats. A dead token doesn't tell whose it was, so
 * this goes by the two scans' names, or else by the new scan being the very next.
 */
export function likelyResumed(
  scans: readonly PendingScan[],
  newName: string | undefined,
): PendingScan | undefined {
  return resumableIn(scans).findLast(({ name, lineKeptFor }) =>
    name && newName ? mayBeOnePerson(name, newName) : lineKeptFor === "nextScan",
  );
}

/** Once a scan is saved or an occasion starts, no line is meant for the next scan any more. */
export function withoutCarriedLines(scans: PendingScan[]): PendingScan[] {
  return scans.map((scan) =>
    scan.lineKeptFor === "nextScan" ? { ...scan, lineKeptFor: undefined } : scan,
  );
}
