import { ApiError } from "@/server/errors";
import { resolveToken } from "@/server/routes/resolveToken";
import type { MemoryStore } from "@/test/server/memoryStore";

import type { Check } from "./check";
import { Ledger } from "./ledger";
import type { PhoneModel } from "./phone";
import { fieldsIn, SharingModel } from "./sharing";

/** One user as the model sees them. */
export class UserModel {
  readonly ledger = new Ledger();
  readonly sharing: SharingModel;
  /** The code that each of this user's swaps was made from. */
  readonly swapCodes = new Map<string, string>();
  readonly phones: PhoneModel[] = [];
  friend!: UserModel;

  constructor(
    readonly id: string,
    private readonly store: MemoryStore,
    check: Check,
  ) {
    this.sharing = new SharingModel(check);
  }

  get onServer() {
    return this.store.accountOf(this.id);
  }

  /** The living records of one type on the server, by id. */
  payloadsOf(type: string): Record<string, any> {
    const living = this.store
      .recordsOf(this.id)
      .filter((record) => record.type === type && record.payload);
    return Object.fromEntries(living.map(({ id, payload }) => [id, payload]));
  }

  /** Scans every token that the user has ever had, and looks at their cards in the friend's inbox. */
  async inspect(now: number) {
    const { sharing, ledger } = this;
    ledger.sawOnServer(this.payloadsOf("person"));
    for (const [id, { token }] of Object.entries(this.payloadsOf("code")))
      sharing.codeOf.set(token, id);
    if (!this.payloadsOf("card").displayName) return;
    for (const token of sharing.codeOf.keys()) {
      const card = await resolveToken(this.store, token, now).catch((error) => {
        if (!(error instanceof ApiError)) throw error;
      });
      sharing.checkScan(token, card ?? undefined, now);
    }
    for (const { id, snapshot } of this.friend.onServer.inbox) {
      sharing.checkGiven(this.swapCodes.get(id)!, fieldsIn(snapshot));
    }
  }
}
