import type { User } from "@/protocol/auth";
import type { Change } from "@/protocol/changes";
import type { Code } from "@/protocol/codes";
import { recordKey } from "@/protocol/recordTypes";
import { assembleCard } from "@/protocol/sharing";
import { ApiError } from "@/server/errors";
import type { SignInCodeState } from "@/server/rules/signInCodes";
import type { Session } from "@/server/store/accounts";
import type { Challenge, Passkey } from "@/server/store/passkeys";
import type { PendingSwap } from "@/server/store/swaps";

interface MemoryAccount {
  user: User;
  /** Null for one that was removed. */
  codes: Map<string, Code | null>;
  counter: number;
  livingPeople: number;
  bookBytes: number;
  epoch: number;
  /** By "type/id", in the order of `seq`. */
  records: Map<string, { seq: number; change: Change }>;
  /** Swaps that wait for this user's answer. */
  inbox: PendingSwap[];
}

export type Tables = ReturnType<typeof createTables>;

/** What the parts of the memory store share. */
export function createTables() {
  const accounts = new Map<string, MemoryAccount>();
  const codes = new Map<string, SignInCodeState>();
  const sessions = new Map<string, Session>();
  const deletionReceipts = new Set<string>();
  const passkeys = new Map<string, Passkey & { userId: string }>();
  const challenges = new Map<string, Challenge>();

  function accountOf(userId: string) {
    const account = accounts.get(userId);
    if (!account) throw new ApiError("signed_out");
    return account;
  }
  const recordsOf = (userId: string) =>
    Array.from(accountOf(userId).records.values(), ({ change }) => change);
  const cardOf = (userId: string) => assembleCard(recordsOf(userId));
  const holderOf = (token: string) =>
    [...accounts.values()].find((account) =>
      [...account.codes.values()].some((code) => code?.token === token && !code.ended),
    );

  function write(account: MemoryAccount, change: Change) {
    account.records.delete(recordKey(change));
    account.records.set(recordKey(change), { seq: ++account.counter, change });
  }

  /** As `writeServerRecords` does it: with no version, and stamped past what it replaces. */
  function writeAsServer(account: MemoryAccount, change: Change) {
    const held = account.records.get(recordKey(change))?.change;
    const stamp = Math.max(Date.parse(change.updatedAt), held ? Date.parse(held.updatedAt) + 1 : 0);
    write(account, { ...change, updatedAt: new Date(stamp).toISOString() });
  }

  return {
    accounts,
    codes,
    sessions,
    deletionReceipts,
    passkeys,
    challenges,
    accountOf,
    recordsOf,
    cardOf,
    holderOf,
    write,
    writeAsServer,
  };
}
