import type { Change } from "@/protocol/changes";
import { parseSwitchId, type SwitchKey } from "@/protocol/codes";
import { ACCOUNT_FULL_MESSAGE, BOOK_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import { recordKey, type SwapAnswer } from "@/protocol/recordTypes";
import {
  fieldSwitchedOn,
  isFirstName,
  isSwitchOff,
  removableCodeOf,
  switchesOfRemovedValue,
} from "@/protocol/switches";
import type { PushResult } from "@/protocol/sync";
import { NO_VERSION, versionOf } from "@/protocol/versions";

import { judgeChange, type Stamped } from "./conflicts";

export interface HeldRecord extends Stamped {
  type: string;
  id: string;
  /** Null for a tombstone. */
  payloadBytes: number | null;
}

export interface RecordWrite extends HeldRecord {
  payloadJson: string | null;
}

/** What the limits on an account count. */
export interface Usage {
  livingPeople: number;
  bookBytes: number;
}

/** What the server holds before a push. */
export interface PushState extends Usage {
  counter: number;
  epoch: number;
  /** The pushed records and, if any is not a person, every record that is not. */
  held: HeldRecord[];
  pendingSwapIds: string[];
}

export interface PushPlan extends Usage {
  /** One for each change, in order. */
  results: PushResult[];
  counterBefore: number;
  /** No record twice. They take the numbers after `counterBefore`, in order. */
  writes: RecordWrite[];
  /** Something is stored that the phone doesn't hold, so it has to pull. */
  hasNews: boolean;
  /** Stale ones too: accepting a card takes back its dismissal. */
  swapAnswers: { id: string; state: SwapAnswer }[];
  /** To be erased from the snapshots that this user has sent. */
  switchedOff: SwitchKey[];
}

type Outcome = Omit<PushResult, "type" | "id">;

const APPLIED: Outcome = { status: "applied" };

function usageOf(record: HeldRecord | undefined): Usage {
  if (record?.type !== "person") return { livingPeople: 0, bookBytes: 0 };
  const { payloadBytes, version } = record;
  return {
    livingPeople: payloadBytes === null ? 0 : 1,
    bookBytes: LIMITS.recordOverheadBytes + (version?.length ?? 0) + (payloadBytes ?? 0),
  };
}

function toWrite({ type, id, updatedAt, version, payload }: Change): RecordWrite {
  const payloadJson = payload ? JSON.stringify(payload) : null;
  const payloadBytes = payloadJson === null ? null : Buffer.byteLength(payloadJson);
  return { type, id, updatedAt, version, payloadJson, payloadBytes };
}

/** Decides a push of checked changes as if they came one by one. */
export function planPush(state: PushState, changes: Change[], now: number): PushPlan {
  const records = new Map(state.held.map((record) => [recordKey(record), record]));
  const pendingSwapIds = new Set(state.pendingSwapIds);
  const writes = new Map<string, RecordWrite>();
  const swapAnswers: PushPlan["swapAnswers"] = [];
  const switchedOff: SwitchKey[] = [];
  const unappliedValues = new Set<string>();
  const isRepeatedSetup = changes.some(
    (change) => isFirstName(change) && records.has(recordKey(change)),
  );
  let { livingPeople, bookBytes } = state;
  let hasNews = false;

  function answerSwap({ id, payload }: Change): Outcome {
    const swapId = id.toLowerCase();
    const answer = payload as { state: SwapAnswer } | null;
    swapAnswers.push({ id: swapId, state: answer?.state ?? "dismissed" });
    return pendingSwapIds.delete(swapId) ? APPLIED : { status: "stale" };
  }

  function storeWithinLimits(key: string, write: RecordWrite): Outcome {
    const [before, after] = [usageOf(records.get(key)), usageOf(write)];
    const people = livingPeople + after.livingPeople - before.livingPeople;
    const bytes = bookBytes + after.bookBytes - before.bookBytes;
    if (people > LIMITS.people) return { status: "rejected", message: BOOK_FULL_MESSAGE };
    if (bytes > bookBytes && bytes > LIMITS.bookBytes && people >= livingPeople) {
      // Nobody needs the tombstone of a person whom the server doesn't hold.
      return write.payloadJson ? { status: "rejected", message: ACCOUNT_FULL_MESSAGE } : APPLIED;
    }
    [livingPeople, bookBytes] = [people, bytes];
    records.set(key, write);
    writes.set(key, write);
    return APPLIED;
  }

  function switchOffUnsaid(removal: Change): void {
    for (const id of switchesOfRemovedValue(removal, records.values())) {
      if (changes.some((other) => other.type === "share" && other.id === id)) continue;
      const heldAt = Date.parse(records.get(recordKey({ type: "share", id }))?.updatedAt ?? "");
      const stamp = Math.max(Date.parse(removal.updatedAt), (heldAt || 0) + 1);
      const updatedAt = new Date(stamp).toISOString();
      apply({ type: "share", id, updatedAt, deleted: false, payload: { on: false } });
      hasNews = true;
    }
  }

  function apply(pushed: Change): Outcome {
    const codeId = removableCodeOf(pushed);
    // A switch of a code that is gone decides nothing.
    if (codeId && !records.get(recordKey({ type: "code", id: codeId }))?.payloadBytes)
      return APPLIED;

    const key = recordKey(pushed);
    const held = records.get(key);
    const verdict = judgeChange(pushed, held, now);
    if (verdict.outcome === "held") return APPLIED;
    const field = pushed.base !== undefined && fieldSwitchedOn(pushed);
    if (field && (isRepeatedSetup || unappliedValues.has(field))) {
      return { status: "stale", current: held ? versionOf(held) : NO_VERSION };
    }
    if (verdict.outcome === "stale") return { status: "stale", current: verdict.current };

    const { change } = verdict;
    hasNews ||= pushed.base !== undefined && change.version !== pushed.version;
    const switchKey = isSwitchOff(change) && parseSwitchId(change.id);
    if (switchKey) switchedOff.push(switchKey);
    const outcome = storeWithinLimits(key, toWrite(change));
    switchOffUnsaid(change);
    return outcome;
  }

  const results = changes.map((change): PushResult => {
    const { type, id } = change;
    const { status, message, current } = type === "swap" ? answerSwap(change) : apply(change);
    if (type === "card" && status !== "applied") unappliedValues.add(id);
    return { type, id, status, message, current };
  });
  return {
    results,
    counterBefore: state.counter,
    writes: [...writes.values()],
    hasNews,
    livingPeople,
    bookBytes,
    swapAnswers,
    switchedOff,
  };
}
