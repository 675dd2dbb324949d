import type { Store } from "@/server/store";

import type { Tables } from "./tables";

function deleteWhere<V>(map: Map<string, V>, matches: (value: V) => boolean) {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}

export function accountStore(tables: Tables): Store["accounts"] {
  const {
    accounts,
    codes,
    sessions,
    deletionReceipts,
    passkeys,
    challenges,
    partiesBySwapId,
    accountOf,
    write,
  } = tables;
  return {
    async signIn({ user, cardToken: token, firstRecord }, tokenHash) {
      let account = [...accounts.values()].find((held) => held.user.email === user.email);
      if (!account) {
        const cardToken = { token, createdAt: user.createdAt };
        account = { user, cardToken, counter: 0, livingPeople: 0, records: new Map(), inbox: [] };
        accounts.set(user.id, account);
        write(account, firstRecord);
      }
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
      deleteWhere(sessions, (other) => other.userId === userId && other.tokenHash !== tokenHash);
      deleteWhere(passkeys, (passkey) => passkey.userId === userId);
    },
    hasDeletionReceipt: async (tokenHash) => deletionReceipts.has(tokenHash),
    async remove({ userId, tokenHash }) {
      codes.delete(accountOf(userId).user.email);
      accounts.delete(userId);
      deletionReceipts.add(tokenHash);
      for (const owned of [sessions, passkeys, challenges]) {
        deleteWhere<{ userId: string | null }>(owned, (row) => row.userId === userId);
      }
      deleteWhere(partiesBySwapId, (parties) => parties.includes(userId));
      for (const account of accounts.values()) {
        account.inbox = account.inbox.filter(({ senderId }) => senderId !== userId);
      }
    },
  };
}
