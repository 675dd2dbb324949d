import { sharedCardSchema } from "@/protocol/card";
import { codeReplySchema, type Code, type CodeRequest } from "@/protocol/codes";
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

  async readCode(id: string): Promise<Code | null> {
    return (await this.connection.send("GET", `/codes/${id}`, codeReplySchema)).code;
  }

  /** Gives the code as it is afterwards, whether or not the request changed it. */
  async changeCode(id: string, request: CodeRequest): Promise<Code | null> {
    return (await this.connection.post(`/codes/${id}`, codeReplySchema, request)).code;
  }
}
