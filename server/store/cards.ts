import type { Card } from "@/protocol/card";
import type { Code } from "@/protocol/codes";

import type { CodeRule } from "../rules/codes";

export interface FoundCard {
  ownerId: string;
  codeId: string;
  endsAt: Date | null;
  /** With that code's switches. */
  card: Card;
}

export interface CardStore {
  /** Finds no token that was replaced, removed or noted as ended. */
  findByToken(token: string): Promise<FoundCard | undefined>;
  /**
   * Runs `rule` under the user's lock, and gives the code as it then is. A removed code takes its
   * switches with it, and leaves only the name in the swaps that wait from it.
   */
  changeCode(userId: string, codeId: string, rule: CodeRule): Promise<Code | null>;
}
