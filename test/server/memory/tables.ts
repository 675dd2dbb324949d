import type { User } from "@/protocol/auth";
import type { LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import { assembleCard } from "@/protocol/sharing";
import { ApiError } from "@/server/errors";
import { recordKey } from "@/server/rules/push";
import type { CodeState } from "@/server/rules/signInCodes";
import type { Session } from "@/server/store/accounts";
import type { Challenge, Passkey } from "@/server/store/passkeys";
import type { PendingSwap } from "@/server/store/swaps";

interface MemoryAccount {
  user: User;
  cardToken: LiveToken;
  counter: number;
  livingPeople: number;
  /** By "type/id", in the order of `seq`. */
  records: Map<string, { seq: number; change: Change }>;
  /** Swaps that wait for this user's answer. */
  inbox: PendingSwap[];
}

export type Tables = ReturnType<typeof createTables>;

/** What the parts of the memory store share. */
export function createTables() {
  const accounts = new Map<string, MemoryAccount>();
  const codes = new Map<string, CodeState>();
  const sessions = new Map<string, Session>();
  const deletionReceipts = new Set<string>();
  const passkeys = new Map<string, Passkey & { userId: string }>();
  const challenges = new Map<string, Challenge>();
  const partiesBySwapId = new Map<string, string[]>();

  function accountOf(userId: string) {
    const account = accounts.get(userId);
    if (!account) throw new ApiError("signed_out");
    return account;
  }
  const recordsOf = (userId: string) =>
    Array.from(accountOf(userId).records.values(), ({ change }) => change);
  const cardOf = (userId: string) => assembleCard(recordsOf(userId));
  const holderOf = (token: string) =>
    [...accounts.values()].find(({ cardToken }) => cardToken.token === token);

  function write(account: MemoryAccount, change: Change) {
    account.records.delete(recordKey(change));
    account.records.set(recordKey(change), { seq: ++account.counter, change });
  }

  return {
    accounts,
    codes,
    sessions,
    deletionReceipts,
    passkeys,
    challenges,
    partiesBySwapId,
    accountOf,
    recordsOf,
    cardOf,
    holderOf,
    write,
  };
}
