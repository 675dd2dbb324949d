import {
  pullReplySchema,
  pushReplySchema,
  type PullQuery,
  type PullReply,
  type PushReply,
} from "@/protocol/sync";

import type { Connection } from "./connection";

/** Pushing and pulling records. */
export class SyncRoutes {
  constructor(private readonly connection: Connection) {}

  /** Each change is JSON already, as it is stored. */
  push(
    changes: string[],
    { cursor, epoch }: { cursor: number; epoch: number },
  ): Promise<PushReply> {
    const body = `{"since":${cursor},"epoch":${epoch},"changes":[${changes.join(",")}]}`;
    return this.connection.send("POST", "/sync/push", pushReplySchema, body);
  }

  pull(since: number, options: Partial<Omit<PullQuery, "since">> = {}): Promise<PullReply> {
    const query = Object.entries({ since, ...options })
      .map(([name, value]) => `${name}=${value}`)
      .join("&");
    return this.connection.send("GET", `/sync/pull?${query}`, pullReplySchema);
  }
}
