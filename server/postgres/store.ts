import type { Store } from "../store";
import { accountStore } from "./accounts";
import { cardStore } from "./codes";
import type { Database } from "./database";
import { passkeyStore } from "./passkeys";
import { recordStore } from "./records";
import { signInCodeStore } from "./signInCodes";
import { swapStore } from "./swaps";

/** `probe` is for pings alone, so that they wait behind nobody's requests. */
export function createPostgresStore(database: Database, probe: Database = database): Store {
  return {
    signInCodes: signInCodeStore(database),
    accounts: accountStore(database),
    passkeys: passkeyStore(database),
    records: recordStore(database),
    cards: cardStore(database),
    swaps: swapStore(database),
    async ping(): Promise<void> {
      await probe.query("SELECT 1");
    },
  };
}
