import { MAIN_CODE_ID } from "@/protocol/codes";
import type { NewAccount } from "@/server/rules/newAccount";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function createAccount(tables: Tables, { user, cardToken: token, firstRecord }: NewAccount) {
  const cardToken = { token, createdAt: user.createdAt };
  tables.accounts.set(user.id, {
    user,
    cardToken,
    counter: 0,
    livingPeople: 0,
    records: new Map(),
    inbox: [],
  });
  const account = tables.accountOf(user.id);
  tables.write(account, firstRecord);
  return account;
}

export function readCardOfCode(tables: Tables, ownerId: string, codeId: string) {
  return codeId === MAIN_CODE_ID ? tables.cardOf(ownerId) : undefined;
}

export function cardStore(tables: Tables): Store["cards"] {
  const { accountOf, cardOf, holderOf } = tables;
  return {
    async findByToken(token) {
      const owner = holderOf(token)?.user;
      return owner && { ownerId: owner.id, card: cardOf(owner.id) };
    },
    async replaceToken(userId, token, now) {
      const account = accountOf(userId);
      const createdAt = Math.max(now.getTime(), Date.parse(account.cardToken.createdAt) + 1);
      account.cardToken = { token, createdAt: new Date(createdAt).toISOString() };
      return account.cardToken;
    },
  };
}
