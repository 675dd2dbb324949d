import { pullReplySchema, pushReplySchema, type PullReply, type PushReply } from "@/protocol/sync";

import type { Connection } from "./connection";

/** Pushing and pulling records. */
export class SyncRoutes {
  constructor(private readonly connection: Connection) {}

  /** Each change is JSON already, as it is stored. */
  push(changes: string[], since: number): Promise<PushReply> {
    const body = `{"since":${since},"changes":[${changes.join(",")}]}`;
    return this.connection.send("POST", "/sync/push", pushReplySchema, body);
  }

  pull(since: number): Promise<PullReply> {
    return this.connection.send("GET", `/sync/pull?since=${since}`, pullReplySchema);
  }
}
