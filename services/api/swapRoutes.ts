import type { ShareField } from "@/protocol/card";
import { inboxPageSchema, type InboxPage } from "@/protocol/swaps";

import { noContent, type Connection } from "./connection";

interface SwapOptions {
  /** The day of the scan, where the user stood. */
  metDate?: string;
  /** The user's code whose switches count. Main, if none. */
  codeId?: string;
}

/** Sending a swap, and fetching those that wait. */
export class SwapRoutes {
  constructor(private readonly connection: Connection) {}

  send(token: string, id: string, fields: ShareField[], options?: SwapOptions): Promise<void> {
    const path = `/cards/${encodeURIComponent(token)}/swap`;
    return this.connection.post(path, noContent, { id, fields, ...options });
  }

  inboxPage(since: number): Promise<InboxPage> {
    return this.connection.send("GET", `/swaps?since=${since}`, inboxPageSchema);
  }
}
