import { ApiError } from "@/server/errors";
import type { PushPlan } from "@/server/rules/push";
import { planSwap, type SwapHistory } from "@/server/rules/swaps";
import type { Store } from "@/server/store";

import { readCardOfCode } from "./cards";
import type { Tables } from "./tables";

interface InboxLedger {
  version: number;
  /** By sender. */
  histories: Map<string, SwapHistory & { state: string; tokenHash: string; codeId: string }>;
}

/** What is kept beside an account's waiting swaps, for as long as the account. */
const ledgers = new WeakMap<object, InboxLedger>();

function ledgerOf(account: object) {
  if (!ledgers.has(account)) ledgers.set(account, { version: 0, histories: new Map() });
  return ledgers.get(account)!;
}

export function inboxVersionOf({ accountOf }: Tables, userId: string) {
  return ledgerOf(accountOf(userId)).version;
}

export function pendingSwapIds({ accountOf }: Tables, userId: string, ids: string[]) {
  const asked = new Set(ids.map((id) => id.toLowerCase()));
  return accountOf(userId).inbox.flatMap(({ id }) => (asked.has(id) ? id : []));
}

export function settleSwaps(
  { accounts, accountOf }: Tables,
  userId: string,
  { swapAnswers, switchedOff }: Pick<PushPlan, "swapAnswers" | "switchedOff">,
) {
  const own = accountOf(userId);
  const ledger = ledgerOf(own);
  if (swapAnswers.length > 0) ledger.version += 1;
  for (const { id, state } of swapAnswers) {
    const history = [...ledger.histories.values()].find(
      (held) => held.id === id || held.earlierIds.includes(id),
    );
    if (!history) continue;
    if (state === "accepted") history.dismissals = {};
    else if (history.state !== "accepted") history.dismissals[id] ??= history.tokenHash;
    if (state === "accepted" && history.id === id) history.state = state;
    own.inbox = own.inbox.filter((swap) => swap.id !== id);
  }
  for (const { codeId, field } of switchedOff) {
    for (const recipient of accounts.values()) {
      const swap = recipient.inbox.find(({ senderId }) => senderId === userId);
      const theirs = ledgerOf(recipient);
      if (!swap?.snapshot[field] || theirs.histories.get(userId)?.codeId !== codeId) continue;
      delete swap.snapshot[field];
      swap.seq = ++theirs.version;
    }
  }
}

export function withdrawSwapsOf({ accounts }: Tables, userId: string) {
  for (const recipient of accounts.values()) {
    const ledger = ledgerOf(recipient);
    if (recipient.inbox.some(({ senderId }) => senderId === userId)) ledger.version += 1;
    ledger.histories.delete(userId);
    recipient.inbox = recipient.inbox.filter(({ senderId }) => senderId !== userId);
  }
}

export function swapStore(tables: Tables): Store["swaps"] {
  const { accountOf, holderOf } = tables;
  const inOrder = (userId: string) =>
    accountOf(userId).inbox.toSorted((left, right) => left.seq - right.seq);
  return {
    async send(swap, snapshotOf) {
      const { id, senderId, codeId, recipientToken, metDate, createdAt } = swap;
      const recipient = holderOf(recipientToken);
      if (!recipient) throw new ApiError("card_not_found");
      const ledger = ledgerOf(recipient);
      const history = ledger.histories.get(senderId);
      const plan = planSwap(swap, history);
      if (!plan || recipient.inbox.some((other) => other.id === id)) return;
      const snapshot = snapshotOf(readCardOfCode(tables, senderId, codeId));
      const seq = ++ledger.version;
      ledger.histories.set(senderId, { dismissals: {}, ...history, ...plan, id, codeId });
      recipient.inbox = recipient.inbox.filter((other) => other.senderId !== senderId);
      if (plan.state === "pending") {
        recipient.inbox.push({ id, senderId, metDate, createdAt, seq, snapshot });
      }
    },
    inboxVersion: async (userId) => inboxVersionOf(tables, userId),
    pendingFor: async (userId, afterSeq = 0, limit) =>
      inOrder(userId)
        .filter(({ seq }) => seq > afterSeq)
        .slice(0, limit),
    pendingSeqs: async (userId) => inOrder(userId).map(({ seq }) => seq),
  };
}
