import type { Store } from "@/server/store";

import { accountStore } from "./memory/accounts";
import { cardStore } from "./memory/cards";
import { passkeyStore } from "./memory/passkeys";
import { recordStore } from "./memory/records";
import { signInCodeStore } from "./memory/signInCodes";
import { swapStore } from "./memory/swaps";
import { createTables, type Tables } from "./memory/tables";

/** A store that tests can also look into. */
export type MemoryStore = Store & Pick<Tables, "accountOf" | "recordsOf" | "cardOf">;

/** No method awaits anything, which is what makes each of them atomic. */
export function createMemoryStore(): MemoryStore {
  const tables = createTables();
  const { accountOf, recordsOf, cardOf } = tables;
  return {
    accountOf,
    recordsOf,
    cardOf,
    async ping() {},
    signInCodes: signInCodeStore(tables),
    accounts: accountStore(tables),
    passkeys: passkeyStore(tables),
    records: recordStore(tables),
    cards: cardStore(tables),
    swaps: swapStore(tables),
  };
}
