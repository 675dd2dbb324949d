import { MAIN_CODE_ID } from "@/protocol/codes";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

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
