import { randomUUID } from "node:crypto";

import { newCardToken } from "../secrets";
import type { NewAccount } from "../store/accounts";

/** An empty book, and a card that holds the email, dated so that any edit beats it. */
export function newAccount(email: string, now: number): NewAccount {
  return {
    user: { id: randomUUID(), email, createdAt: new Date(now).toISOString() },
    cardToken: newCardToken(),
    firstRecord: {
      type: "card",
      id: "email",
      updatedAt: new Date(0).toISOString(),
      deleted: false,
      payload: { value: email },
    },
  };
}
