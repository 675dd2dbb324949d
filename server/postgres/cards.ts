import type { Card, LiveToken } from "@/protocol/card";
import { assembleCard } from "@/protocol/sharing";

import type { CardStore } from "../store";
import type { Database, Query } from "./database";
import { ownRow, toLiveToken, type TokenRow } from "./users";

interface CardRow {
  owner_id: string;
  type: string;
  id: string;
  payload: string;
}

const CARD_RECORDS = `
  SELECT owner_id, type, id, payload FROM records
  WHERE type IN ('card', 'share') AND payload IS NOT NULL`;
const CARD_BY_OWNER = `${CARD_RECORDS} AND owner_id = $1`;
const CARD_BY_TOKEN = `${CARD_RECORDS} AND owner_id = (SELECT id FROM users WHERE card_token = $1)`;

function toCard(rows: CardRow[]): Card {
  return assembleCard(
    rows.map(({ type, id, payload }) => ({ type, id, payload: JSON.parse(payload) })),
  );
}

export async function readCard(query: Query, ownerId: string): Promise<Card> {
  return toCard(await query<CardRow>(CARD_BY_OWNER, [ownerId]));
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
  return {
    async findByToken(token: string): Promise<{ ownerId: string; card: Card } | undefined> {
      const rows = await database.query<CardRow>(CARD_BY_TOKEN, [token]);
      return rows[0] && { ownerId: rows[0].owner_id, card: toCard(rows) };
    },

    async replaceToken(userId: string, token: string, now: Date): Promise<LiveToken> {
      const rows = await replaceTokens(database.query, [{ id: userId, token }], now);
      return toLiveToken(ownRow(rows));
    },
  };
}
