import type { LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";

import type { PushPlan, PushState } from "../rules/push";

export interface PullPage {
  /** A JSON array of changes. */
  changesJson: string;
  cursor: number;
  more: boolean;
  cardToken: LiveToken;
}

export interface RecordStore {
  /** Reads what is held of `changes`, and carries out the plan made from that. */
  push(userId: string, changes: Change[], plan: (state: PushState) => PushPlan): Promise<PushPlan>;
  pull(userId: string, since: number): Promise<PullPage>;
}
