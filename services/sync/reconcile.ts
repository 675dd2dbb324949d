import { RECORD_TYPES, type RecordRules } from "@/protocol/recordTypes";
import { winsSwitchConflict } from "@/protocol/switches";
import { hasCombineUnknownTo, includesVersion, latestTrueStamp } from "@/protocol/versions";
import { mergePersonVersions } from "@/utils/people/threeWayMerge";
import { isSame } from "@/utils/same";

import type { RecordCopy } from "../storage/recordRows";

type Ancestor = Pick<RecordCopy, "version" | "payload">;

/** Two versions of a record, neither of which grew out of the other. */
interface Conflict {
  local: RecordCopy;
  remote: RecordCopy;
  /** The versions that `local` grew out of. */
  ancestors: readonly Ancestor[];
}

/** What to send in place of both. */
interface Resolution {
  payload: unknown;
  /** A second record, for what the first has no room for. */
  overflow?: unknown;
}

/** Not always the base: an edit may have been applied although its reply was lost. */
function commonAncestor({ remote, ancestors }: Conflict): Ancestor | undefined {
  let latest: Ancestor | undefined;
  for (const ancestor of ancestors) {
    if (!includesVersion(remote.version, ancestor.version)) continue;
    if (!latest || includesVersion(ancestor.version, latest.version)) latest = ancestor;
  }
  return latest;
}

function laterWins({ local, remote }: Conflict): Resolution | undefined {
  return local.stamp > remote.stamp ? local : undefined;
}

/**
 * Combine moves details from one entry to another. Its tombstone is no wish to lose an edit, and a
 * deletion of the other entry that didn't know of it never saw what it would take.
 */
function editOrDeletion(conflict: Conflict): Resolution | undefined {
  const { local, remote } = conflict;
  const crossesCombine =
    hasCombineUnknownTo(local.version, remote.version) ||
    hasCombineUnknownTo(remote.version, local.version);
  if (!crossesCombine) return laterWins(conflict);
  return local.payload ? local : undefined;
}

function threeWayMerge(conflict: Conflict): Resolution | undefined {
  const { local, remote } = conflict;
  if (!local.payload || !remote.payload) return editOrDeletion(conflict);
  const [earlier, later] = laterWins(conflict) ? [remote, local] : [local, remote];
  const { merged, overflow } = mergePersonVersions({
    id: local.id,
    base: commonAncestor(conflict)?.payload ?? undefined,
    earlier: earlier.payload,
    later: later.payload,
  });
  const addsNothing = later === remote && !overflow && isSame(merged, remote.payload);
  return addsNothing ? undefined : { payload: merged, overflow };
}

const RESOLVERS: Record<RecordRules["conflict"], (conflict: Conflict) => Resolution | undefined> = {
  laterWins,
  threeWayMerge,
  switchRule: ({ local }) => (winsSwitchConflict(local.payload) ? local : undefined),
};

/** Gives nothing if the remote version stands. */
export function resolveConflict(
  conflict: Conflict,
  now: number,
): (Resolution & { stamp: number }) | undefined {
  const { local, remote } = conflict;
  // A stamp from the future says nothing of when a change was made, so it beats only a deletion.
  const ifUnknown = local.payload ? 0 : now;
  const remoteStamp = remote.stamp > latestTrueStamp(now) ? ifUnknown : remote.stamp;
  const resolve = RESOLVERS[RECORD_TYPES[local.type].conflict];
  const resolution = resolve({ ...conflict, remote: { ...remote, stamp: remoteStamp } });
  // Not stamped now: a merge is no act of the user's, and must not beat a deletion made meanwhile.
  return resolution && { ...resolution, stamp: Math.max(local.stamp, remoteStamp) };
}
