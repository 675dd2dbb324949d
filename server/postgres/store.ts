import type { Store } from "../store";
import { accountStore } from "./accounts";
import { cardStore } from "./cards";
import type { Database } from "./database";
import { passkeyStore } from "./passkeys";
import { recordStore } from "./records";
import { signInCodeStore } from "./signInCodes";
import { swapStore } from "./swaps";

export function createPostgresStore(database: Database): Store {
  return {
    signInCodes: signInCodeStore(database),
    accounts: accountStore(database),
    passkeys: passkeyStore(database),
    records: recordStore(database),
    cards: cardStore(database),
    swaps: swapStore(database),
    async ping(): Promise<void> {
      await database.query("SELECT 1");
    },
  };
}
