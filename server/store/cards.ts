import type { Card, LiveToken } from "@/protocol/card";

export interface CardStore {
  findByToken(token: string): Promise<{ ownerId: string; card: Card } | undefined>;
  /** Dates the new token `now`, or just after the old one if that is later. */
  replaceToken(userId: string, token: string, now: Date): Promise<LiveToken>;
}
