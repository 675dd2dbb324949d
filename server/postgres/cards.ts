import type { Card, LiveToken } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import { MAIN_CODE_ID } from "@/protocol/codes";
import { assembleCard } from "@/protocol/sharing";

import type { CardStore } from "../store/cards";
import { ANY_KEY, batched } from "./batched";
import type { Database, Query } from "./database";
import { ownRow, toLiveToken, type TokenRow } from "./users";

interface CardRow {
  key: string;
  id: string;
  records: Pick<Change, "type" | "id" | "payload">[];
}

const CARDS = `
  SELECT card_token AS key, id, (
    SELECT json_agg(part) FROM (
      SELECT type, id, payload::json FROM records WHERE owner_id = users.id AND type <> 'person'
    ) AS part
  ) AS records
  FROM users`;

export async function readCard(query: Query, ownerId: string): Promise<Card> {
  return assembleCard(ownRow(await query<CardRow>(`${CARDS} WHERE id = $1`, [ownerId])).records);
}

/** The owner's card with one code's switches, or nothing if they have no such code. */
export async function readCardOfCode(
  query: Query,
  ownerId: string,
  codeId: string,
): Promise<Card | undefined> {
  return codeId === MAIN_CODE_ID ? readCard(query, ownerId) : undefined;
}

/** Gives the id of a live token's owner, and holds back its revocation until the transaction ends. */
export async function lockToken(query: Query, token: string): Promise<string | undefined> {
  const [row] = await query<{ id: string }>(
    "SELECT id FROM users WHERE card_token = $1 FOR KEY SHARE",
    [token],
  );
  return row?.id;
}

export function replaceTokens(
  query: Query,
  owners: { id: string; token: string }[],
  now: Date,
): Promise<TokenRow[]> {
  return query<TokenRow>(
    `UPDATE users SET card_token = fresh.token,
       card_token_created_at = greatest($3, card_token_created_at + interval '1 millisecond')
     FROM unnest($1::uuid[], $2::text[]) AS fresh (id, token) WHERE users.id = fresh.id
     RETURNING card_token, card_token_created_at`,
    [owners.map(({ id }) => id), owners.map(({ token }) => token), now],
  );
}

export function cardStore(database: Database): CardStore {
  const statement = { name: "find_cards", text: `${CARDS} WHERE card_token = ${ANY_KEY}` };
  const findCardRow = batched((tokens) => database.query<CardRow>(statement, [tokens]));

  return {
    async findByToken(token: string): Promise<{ ownerId: string; card: Card } | undefined> {
      const row = await findCardRow(token);
      return row && { ownerId: row.id, card: assembleCard(row.records) };
    },

    async replaceToken(userId: string, token: string, now: Date): Promise<LiveToken> {
      const rows = await replaceTokens(database.query, [{ id: userId, token }], now);
      return toLiveToken(ownRow(rows));
    },
  };
}
