import type { Change } from "@/protocol/changes";
import { isSwitchOff } from "@/protocol/switches";
import {
  ANONYMOUS_WRITER,
  includesVersion,
  joinVersions,
  latestTrueStamp,
  nextVersion,
  NO_VERSION,
  versionOf,
  type Version,
} from "@/protocol/versions";

export interface Stamped {
  updatedAt: string;
  version?: Version | null;
}

export type Verdict =
  | { outcome: "store"; change: Change }
  /** The server holds this very version: the push is a repeat. */
  | { outcome: "held" }
  | { outcome: "stale"; current?: Version };

/** A change with no base goes by its stamp: the later wins, and the server's copy on a tie. */
function judgeByStamp(change: Change, held: Stamped | undefined): Verdict {
  if (held && held.updatedAt >= change.updatedAt) return { outcome: "stale" };
  const version = held?.version ? nextVersion(held.version, ANONYMOUS_WRITER) : undefined;
  return { outcome: "store", change: { ...change, version } };
}

/** Whether a pushed change replaces the record that the server holds. */
export function judgeChange(change: Change, held: Stamped | undefined, now: number): Verdict {
  const { base, version = NO_VERSION } = change;
  if (base === undefined) return judgeByStamp(change, held);

  const current = held ? versionOf(held) : NO_VERSION;
  if (current === version) return { outcome: "held" };
  const isFromFuture = Date.parse(change.updatedAt) > latestTrueStamp(now);
  if (!isSwitchOff(change)) {
    return base === current && !isFromFuture
      ? { outcome: "store", change }
      : { outcome: "stale", current };
  }
  if (includesVersion(current, version)) return { outcome: "stale", current };
  const own = isFromFuture ? new Date(now).toISOString() : change.updatedAt;
  // Its stamp never falls, or a repeat of a switch-on that named no base would beat it.
  const updatedAt = held && held.updatedAt > own ? held.updatedAt : own;
  return {
    outcome: "store",
    change: { ...change, updatedAt, version: joinVersions(version, current) },
  };
}
