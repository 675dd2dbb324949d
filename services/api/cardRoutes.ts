import { liveTokenSchema, sharedCardSchema, type LiveToken } from "@/protocol/card";
import type { CardReceipt } from "@/utils/card/receive";

import type { Connection } from "./connection";

/** Looking up other people's codes, and managing the user's own. */
export class CardRoutes {
  constructor(private readonly connection: Connection) {}

  /** The card is dated by the server's clock, as one sent back is, so that the two compare. */
  async resolveCard(token: string): Promise<CardReceipt> {
    const path = `/cards/${encodeURIComponent(token)}`;
    const { value: card, servedAt } = await this.connection.request("GET", path, sharedCardSchema);
    return { card, takenAt: new Date(servedAt).toISOString() };
  }

  regenerate(): Promise<LiveToken> {
    return this.connection.post("/cards/regenerate", liveTokenSchema);
  }
}
