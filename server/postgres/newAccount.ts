import type { NewAccount } from "../rules/newAccount";
import type { Query } from "./database";
import { writeRecords } from "./records";
import { ownRow } from "./users";

export interface UserRow {
  id: string;
  email: string;
  created_at: Date;
}

/** Locks the user with this address. If there is none, the new account is stored first. */
export async function findOrCreateUser(
  query: Query,
  { user, cardToken, firstRecord }: NewAccount,
): Promise<UserRow> {
  // The update changes nothing: it is there to lock and return an existing row.
  const row = ownRow(
    await query<UserRow>(
      `INSERT INTO users (id, email, created_at, card_token, card_token_created_at)
       VALUES ($1, $2, $3, $4, $3)
       ON CONFLICT (email) DO UPDATE SET counter = users.counter
       RETURNING id, email, created_at`,
      [user.id, user.email, user.createdAt, cardToken],
    ),
  );
  if (row.id === user.id) await writeRecords(query, user.id, [firstRecord], 0);
  return row;
}
