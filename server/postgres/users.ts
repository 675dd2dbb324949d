import type { LiveToken } from "@/protocol/card";

import { ApiError } from "../errors";
import type { Query } from "./database";

export interface TokenRow {
  card_token: string;
  card_token_created_at: Date;
}

export function toLiveToken(row: TokenRow): LiveToken {
  return { token: row.card_token, createdAt: row.card_token_created_at.toISOString() };
}

/** The caller's own row, which is missing only if the account was deleted during the request. */
export function ownRow<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError("signed_out");
  return row;
}

/** Makes one user's writes take turns, across processes, until the transaction ends. */
export async function lockUser(
  query: Query,
  userId: string,
): Promise<{ counter: number; livingPeople: number }> {
  const row = ownRow(
    await query<{ counter: string; living_people: number }>(
      "SELECT counter, living_people FROM users WHERE id = $1 FOR NO KEY UPDATE",
      [userId],
    ),
  );
  return { counter: Number(row.counter), livingPeople: row.living_people };
}
