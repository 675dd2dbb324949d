import { createStore, type StoreApi } from "zustand/vanilla";

import {
  cardValueSchema,
  SHARE_FIELDS,
  type Card,
  type CardField,
  type CardValues,
  type ShareField,
} from "@/protocol/card";
import { assembleCard } from "@/protocol/sharing";
import type { Database } from "@/types/storage";
import { parseInput } from "@/utils/errors";
import { isSame } from "@/utils/same";

import { isCardRecord, type LocalRecord, type RecordKey, type Records } from "../storage/records";

interface OwnCardState {
  /** As the user has set it. */
  card: Card;
  /** As the server has it, so far as this phone knows: what a scan is given. */
  onServer: Card;
  /** Switched off here, but not yet there. */
  stillShared: ShareField[];
  unsent: RecordKey[];
}

interface CardRow extends RecordKey {
  unsent: number;
  payload: string | null;
  onServer: string | null;
}

const CARD_ROWS = `
  SELECT type, id, unsent, payload, iif(unsent, server_payload, payload) AS onServer
  FROM records WHERE type IN ('card', 'share')`;

async function readState(sql: Database): Promise<OwnCardState> {
  const rows = await sql.query<CardRow>(CARD_ROWS);
  const cardIn = (column: "payload" | "onServer"): Card =>
    assembleCard(rows.map((row) => ({ ...row, payload: JSON.parse(row[column] ?? "null") })));
  const card = cardIn("payload");
  const onServer = cardIn("onServer");
  return {
    card,
    onServer,
    stillShared: SHARE_FIELDS.filter((field) => onServer.switches[field] && !card.switches[field]),
    unsent: rows.filter((row) => row.unsent).map(({ type, id }) => ({ type, id })),
  };
}

function switchRecord(field: CardField, on: boolean): LocalRecord {
  return { type: "share", id: field, payload: { on } };
}

/** The user's own card. Each value and each switch is a record of its own. */
export class OwnCard {
  private constructor(
    private readonly records: Records,
    readonly store: StoreApi<OwnCardState>,
  ) {}

  static async open(records: Records): Promise<OwnCard> {
    const initial = await records.file.use(readState);
    const store = createStore<OwnCardState>(() => initial);
    records.observe(async (event, sql) => {
      if (event.records.some(isCardRecord)) store.setState(await readState(sql));
    });
    return new OwnCard(records, store);
  }

  get values(): CardValues {
    return this.store.getState().card.values;
  }

  setValue<F extends CardField>(field: F, input: NonNullable<CardValues[F]>): Promise<void> {
    return this.records.write(() => {
      const value = parseInput(cardValueSchema(field), input);
      const { card } = this.store.getState();
      if (isSame(card.values[field], value)) return [];
      // Two phones can leave a switch on with no value. A new value must not go out unasked.
      const isLeftOn = card.switches[field as ShareField] && !card.values[field];
      return [
        { type: "card", id: field, payload: { value } },
        ...(isLeftOn ? [switchRecord(field, false)] : []),
      ];
    });
  }

  removeValue(field: ShareField): Promise<void> {
    return this.records.write(() => [
      { type: "card", id: field, payload: null },
      switchRecord(field, false),
    ]);
  }

  setShared(field: ShareField, on: boolean): Promise<void> {
    return this.records.write(() => [switchRecord(field, on)]);
  }
}
