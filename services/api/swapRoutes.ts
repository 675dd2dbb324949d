import type { ShareField } from "@/protocol/card";
import { swapsReplySchema, type Swap } from "@/protocol/swaps";

import { noContent, type Connection } from "./connection";

interface SwapOptions {
  /** The day of the scan, where the user stood. */
  metDate?: string;
  /** The user's code whose switches count. Main, if none. */
  codeId?: string;
}

/** Sending a card back, and listing those that wait. */
export class SwapRoutes {
  constructor(private readonly connection: Connection) {}

  send(token: string, id: string, fields: ShareField[], options?: SwapOptions): Promise<void> {
    const path = `/cards/${encodeURIComponent(token)}/swap`;
    return this.connection.post(path, noContent, { id, fields, ...options });
  }

  async list(): Promise<Swap[]> {
    return (await this.connection.send("GET", "/swaps", swapsReplySchema)).swaps;
  }
}
