import { ApiError } from "../errors";
import type { PushState } from "../rules/push";
import type { Query } from "./database";

/** The caller's own row, which is missing only if the account was deleted during the request. */
export function ownRow<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError("signed_out");
  return row;
}

/** Makes one user's writes take turns, across processes, until the transaction ends. */
export async function lockUser(
  query: Query,
  userId: string,
): Promise<Pick<PushState, "counter" | "epoch" | "livingPeople" | "bookBytes">> {
  return ownRow(
    await query<PushState>(
      `SELECT counter::float8, epoch::float8, living_people AS "livingPeople",
         book_bytes::float8 AS "bookBytes"
       FROM users WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    ),
  );
}
