import { z } from "zod";

/**
 * A version vector, such as "3fa85f64:2 9b1deb4d:1": how many of each writer's edits a record has
 * had. It tells whether one copy grew out of another without trusting any clock.
 */
export type Version = string;

/** The version of a record that doesn't exist. */
export const NO_VERSION: Version = "";

/** Stands for the server, and for any client that keeps no versions. */
export const ANONYMOUS_WRITER = "0";

const COMBINE_PREFIX = "_";

/** Past this, the writer who edited longest ago is forgotten. */
const MOST_WRITERS = 40;

/** How far a stamp may be ahead of the server's clock before it counts as from the future. */
const CLOCK_TOLERANCE_MS = 5000;

export const versionSchema = z
  .string()
  .max(MOST_WRITERS * 25)
  .regex(/^(\w{1,8}:\d{1,15}( \w{1,8}:\d{1,15})*)?$/, "The version is not valid.");

function countsOf(version: Version): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of version ? version.split(" ") : []) {
    const [writer = "", count] = entry.split(":");
    counts.set(writer, Number(count));
  }
  return counts;
}

function fromCounts(counts: Map<string, number>): Version {
  return Array.from(counts, ([writer, count]) => `${writer}:${count}`)
    .slice(-MOST_WRITERS)
    .join(" ");
}

/** A record that was only ever written without versions is ordered by its stamp alone. */
export function versionOf(record: { version?: Version | null; updatedAt: string }): Version {
  return record.version || `${ANONYMOUS_WRITER}:${Math.max(0, Date.parse(record.updatedAt))}`;
}

/** Whether `version` is `other`, or grew out of it. */
export function includesVersion(version: Version, other: Version): boolean {
  const counts = countsOf(version);
  return [...countsOf(other)].every(([writer, count]) => (counts.get(writer) ?? -1) >= count);
}

export function nextVersion(version: Version, writer: string): Version {
  const counts = countsOf(version);
  const count = counts.get(writer) ?? 0;
  counts.delete(writer);
  return fromCounts(counts.set(writer, count + 1));
}

/** The least version that includes both. */
export function joinVersions(left: Version, right: Version): Version {
  const counts = countsOf(left);
  for (const [writer, count] of countsOf(right)) {
    counts.set(writer, Math.max(count, counts.get(writer) ?? 0));
  }
  return fromCounts(counts);
}

/** Marks a version as written by Combine, as the edit of a writer of its own. */
export function markCombined(version: Version, writer: string): Version {
  return nextVersion(version, COMBINE_PREFIX + writer.slice(COMBINE_PREFIX.length));
}

/** Whether `version` includes a Combine that `other` knows nothing of. */
export function hasCombineUnknownTo(version: Version, other: Version): boolean {
  return version
    .split(" ")
    .some((entry) => entry.startsWith(COMBINE_PREFIX) && !includesVersion(other, entry));
}

/** The latest stamp that can be believed when the server's clock reads `now`. */
export function latestTrueStamp(now: number): number {
  return now + CLOCK_TOLERANCE_MS;
}
