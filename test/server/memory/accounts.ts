import { ApiError } from "@/server/errors";
import type { Store } from "@/server/store";
import type { Session } from "@/server/store/accounts";

import { createAccount } from "./cards";
import { updateSignInCode } from "./signInCodes";
import { withdrawSwapsOf } from "./swaps";
import type { Tables } from "./tables";

function deleteWhere<V>(map: Map<string, V>, matches: (value: V) => boolean) {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}

export function accountStore(tables: Tables): Store["accounts"] {
  const { accounts, codes, sessions, deletionReceipts, passkeys, challenges, accountOf } = tables;
  const revokedSessions = new Map<string, Session>();
  return {
    async signIn(fresh, tokenHash, trySignInCode) {
      const { email } = fresh.user;
      const outcome = updateSignInCode(tables, email, trySignInCode);
      if (outcome !== "accepted") return outcome;
      const account =
        [...accounts.values()].find(({ user }) => user.email === email) ??
        createAccount(tables, fresh);
      sessions.set(tokenHash, { userId: account.user.id, tokenHash });
      return account.user;
    },
    restoreGaps: async () => [],
    findSession: async (tokenHash) => sessions.get(tokenHash),
    user: async (userId) => accountOf(userId).user,
    async endSession({ tokenHash }) {
      sessions.delete(tokenHash);
    },
    async endOtherSessions({ userId, tokenHash }) {
      for (const other of sessions.values()) {
        if (other.userId !== userId || other.tokenHash === tokenHash) continue;
        sessions.delete(other.tokenHash);
        revokedSessions.set(other.tokenHash, other);
      }
      const mailed = codes.get(accountOf(userId).user.email);
      if (mailed?.code?.usedBy) delete mailed.code;
      deleteWhere(passkeys, (passkey) => passkey.userId === userId);
    },
    hasDeletionReceipt: async (tokenHash) => deletionReceipts.has(tokenHash),
    async remove({ userId, tokenHash }) {
      if (revokedSessions.has(tokenHash)) throw new ApiError("signed_out");
      codes.delete(accountOf(userId).user.email);
      accounts.delete(userId);
      for (const session of [...sessions.values(), ...revokedSessions.values()]) {
        if (session.userId === userId) deletionReceipts.add(session.tokenHash);
      }
      for (const owned of [sessions, revokedSessions, passkeys, challenges]) {
        deleteWhere<{ userId: string | null }>(owned, (row) => row.userId === userId);
      }
      withdrawSwapsOf(tables, userId);
    },
  };
}
