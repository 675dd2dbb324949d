import type { Card } from "@/protocol/card";
import { MAIN_CODE_ID } from "@/protocol/codes";
import { assembleCard } from "@/protocol/sharing";

import type { CardStore, FoundCard } from "../store/cards";
import { ANY_KEY, batched } from "./batched";
import type { Database, Query } from "./database";

interface CardRow {
  records: [type: string, id: string, payload: unknown][] | null;
}

/** The values of `code`'s owner and the switches of `code`. Payloads are handed on unparsed. */
const CARD_RECORDS = `(
  SELECT ('[' || string_agg('["' || type || '","' || id || '",' || payload || ']', ',') || ']')::json
  FROM records WHERE owner_id = code.owner_id AND type <> 'person' AND (
    type = 'card' OR type = 'share' AND
    CASE code.id WHEN '${MAIN_CODE_ID}' THEN strpos(id, '/') = 0 ELSE starts_with(id, code.id) END
  )
) AS records`;

const FIND_CARDS = {
  name: "find_cards",
  text: `
    SELECT token AS key, owner_id AS "ownerId", id AS "codeId", ends_at AS "endsAt", ${CARD_RECORDS}
    FROM codes AS code WHERE token = ${ANY_KEY}`,
};

function toCard({ records }: CardRow, codeId: string): Card {
  return assembleCard(
    (records ?? []).map(([type, id, payload]) => ({ type, id, payload })),
    codeId,
  );
}

/** The owner's card with one code's switches, or nothing if they have no such code. */
export async function readCardOfCode(
  query: Query,
  ownerId: string,
  codeId: string,
): Promise<Card | undefined> {
  const [row] = await query<CardRow>(
    `SELECT ${CARD_RECORDS} FROM records AS code
     WHERE owner_id = $1 AND type = 'code' AND id = $2 AND payload IS NOT NULL`,
    [ownerId, codeId],
  );
  return row && toCard(row, codeId);
}

/** Gives the id of a token's owner, and holds back its revocation until the transaction ends. */
export async function lockToken(query: Query, token: string): Promise<string | undefined> {
  // The user's row first, which is the order in which a deletion takes them.
  await query(
    "SELECT FROM users WHERE id = (SELECT owner_id FROM codes WHERE token = $1) FOR KEY SHARE",
    [token],
  );
  const [row] = await query<{ owner_id: string }>(
    "SELECT owner_id FROM codes WHERE token = $1 FOR KEY SHARE",
    [token],
  );
  return row?.owner_id;
}

export function cardFinder(database: Database): CardStore["findByToken"] {
  const findRow = batched((tokens) =>
    database.query<CardRow & Omit<FoundCard, "card"> & { key: string }>(FIND_CARDS, [tokens]),
  );
  return async (token) => {
    const row = await findRow(token);
    if (!row) return undefined;
    const { ownerId, codeId, endsAt } = row;
    return { ownerId, codeId, endsAt, card: toCard(row, codeId) };
  };
}
