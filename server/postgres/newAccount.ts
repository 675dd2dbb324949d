import { MAIN_CODE_ID } from "@/protocol/codes";

import { codeRecord } from "../rules/codes";
import type { NewAccount } from "../rules/newAccount";
import { activateTokens } from "./codes";
import type { Query } from "./database";
import { writeServerRecords } from "./serverRecords";
import { ownRow } from "./users";

export interface UserRow {
  id: string;
  email: string;
  created_at: Date;
}

/** Locks the user with this address. If there is none, the new account is stored first. */
export async function findOrCreateUser(
  query: Query,
  { user, mainCode, firstRecord }: NewAccount,
): Promise<UserRow> {
  // The update changes nothing: it is there to lock and return an existing row.
  const row = ownRow(
    await query<UserRow>(
      `INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET counter = users.counter
       RETURNING id, email, created_at`,
      [user.id, user.email, user.createdAt],
    ),
  );
  if (row.id === user.id) {
    await writeServerRecords(query, user.id, [firstRecord, codeRecord(MAIN_CODE_ID, mainCode)]);
    await activateTokens(query, [{ ownerId: user.id, id: MAIN_CODE_ID, code: mainCode }]);
  }
  return row;
}
