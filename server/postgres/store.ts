import type { Store } from "../store";
import { accountStore } from "./accounts";
import { cardStore } from "./cards";
import { codeStore } from "./codes";
import type { Database } from "./database";
import { passkeyStore } from "./passkeys";
import { recordStore } from "./records";
import { swapStore } from "./swaps";

export function createPostgresStore(database: Database): Store {
  return {
    codes: codeStore(database),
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
