import type { LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import type { PullQuery } from "@/protocol/sync";

import type { PushPlan, PushState } from "../rules/push";

export interface PullPage {
  /** A JSON array of changes. */
  changesJson: string;
  cursor: number;
  counter: number;
  epoch: number;
  inboxVersion: number;
  cardToken: LiveToken;
}

export interface RecordStore {
  /** Reads what is held of `changes`, and carries out the plan made from that. */
  push(userId: string, changes: Change[], plan: (state: PushState) => PushPlan): Promise<PushPlan>;
  pull(userId: string, query: PullQuery): Promise<PullPage>;
  /** A JSON array of as many of these records as fit in `bytes`, and at least one. */
  read(userId: string, keys: { type: string; id: string }[], bytes: number): Promise<string>;
  /** Voids the cursor of each of the user's phones. */
  startEpoch(userId: string, epoch: number): Promise<void>;
}
