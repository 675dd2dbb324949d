import type { ShareField } from "@/protocol/card";
import { swapsReplySchema, type Swap } from "@/protocol/swaps";

import { noContent, type Connection } from "./connection";

/** Sending a card back, and listing those that wait. */
export class SwapRoutes {
  constructor(private readonly connection: Connection) {}

  send(token: string, id: string, fields: ShareField[]): Promise<void> {
    return this.connection.post(`/cards/${encodeURIComponent(token)}/swap`, noContent, {
      id,
      fields,
    });
  }

  async list(): Promise<Swap[]> {
    return (await this.connection.send("GET", "/swaps", swapsReplySchema)).swaps;
  }
}
