import { SHARE_FIELDS, type ShareField } from "@/protocol/card";
import type { Change, SwapAnswer } from "@/protocol/changes";
import { BOOK_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import type { PushResult } from "@/protocol/sync";

export type RecordStamp = Omit<Change, "payload">;

/** What the server holds before a push, as far as the push touches it. */
export interface PushState {
  counter: number;
  livingPeople: number;
  stamps: RecordStamp[];
  pendingSwapIds: string[];
}

export interface PushPlan {
  /** One for each change, in order. */
  results: PushResult[];
  counterBefore: number;
  /** No record twice. They take the numbers after `counterBefore`, in order. */
  writes: Change[];
  livingPeople: number;
  swapAnswers: { id: string; state: SwapAnswer }[];
  /** To be erased from the snapshots that this user has sent. */
  switchedOff: ShareField[];
}

export function recordKey({ type, id }: Pick<Change, "type" | "id">): string {
  return `${type}/${id}`;
}

function isSwitchOff({ type, payload }: Change): boolean {
  return type === "share" && !(payload as { on: boolean } | null)?.on;
}

/** A switch goes off with its value. For each removal, the switch-off that the push leaves unsaid. */
export function impliedSwitchOffs(changes: Change[]): Map<Change, Change> {
  const unsaid = new Set<string>(SHARE_FIELDS);
  for (const { type, id } of changes) if (type === "share") unsaid.delete(id);
  const off = { type: "share", deleted: false, payload: { on: false } } as const;
  return new Map(
    changes
      .filter(({ type, id, deleted }) => type === "card" && deleted && unsaid.has(id))
      .map((removal) => [removal, { ...removal, ...off }]),
  );
}

/** Decides a push of checked changes as if they came one by one: the later stamp wins. */
export function planPush(state: PushState, changes: Change[]): PushPlan {
  const stamps = new Map(state.stamps.map((stamp) => [recordKey(stamp), stamp]));
  const pendingSwapIds = new Set(state.pendingSwapIds);
  const writes = new Map<string, Change>();
  const swapAnswers: PushPlan["swapAnswers"] = [];
  const switchedOff: ShareField[] = [];
  const implied = impliedSwitchOffs(changes);
  let { livingPeople } = state;

  function answerSwap({ type, id, payload }: Change): PushResult {
    const swapId = id.toLowerCase();
    if (!pendingSwapIds.delete(swapId)) return { type, id, status: "stale" };
    const answer = payload as { state: SwapAnswer } | null;
    swapAnswers.push({ id: swapId, state: answer?.state ?? "dismissed" });
    return { type, id, status: "applied" };
  }

  function writeRecord(change: Change): PushResult {
    const { type, id } = change;
    const key = recordKey(change);
    const held = writes.get(key) ?? stamps.get(key);
    if (held && held.updatedAt >= change.updatedAt) return { type, id, status: "stale" };
    if (type === "person") {
      const after = livingPeople + (change.deleted ? 0 : 1) - (held && !held.deleted ? 1 : 0);
      if (after > LIMITS.people)
        return { type, id, status: "rejected", message: BOOK_FULL_MESSAGE };
      livingPeople = after;
    }
    if (isSwitchOff(change)) switchedOff.push(id as ShareField);
    writes.set(key, change);
    const switchOff = implied.get(change);
    if (switchOff) writeRecord(switchOff);
    return { type, id, status: "applied" };
  }

  const results = changes.map((change) =>
    change.type === "swap" ? answerSwap(change) : writeRecord(change),
  );
  return {
    results,
    counterBefore: state.counter,
    writes: [...writes.values()],
    livingPeople,
    swapAnswers,
    switchedOff,
  };
}
