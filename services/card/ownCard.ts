import { createStore, type StoreApi } from "zustand/vanilla";

import {
  CARD_FIELDS,
  cardValueSchema,
  SHARE_FIELDS,
  type Card,
  type CardField,
  type CardValues,
  type ShareField,
} from "@/protocol/card";
import { MAIN_CODE_ID, parseSwitchId, switchId } from "@/protocol/codes";
import { assembleCard } from "@/protocol/sharing";
import type { Database } from "@/types/storage";
import { parseInput } from "@/utils/errors";
import { isSame } from "@/utils/same";

import { readRecords } from "../storage/readRecords";
import type { LocalRecord, RecordKey, Records } from "../storage/records";

/** The card's values with one code's switches. */
export interface CodeCard {
  /** As the user has set it. */
  card: Card;
  /** As the server has it, so far as this phone knows: what a scan is given. */
  onServer: Card;
  /** Switched off here, but not yet there. */
  stillShared: ShareField[];
}

interface OwnCardState extends CodeCard {
  values: CardValues;
  /** Main, and every other code that has had a switch set. */
  codeIds: string[];
  forCode: (codeId: string) => CodeCard;
  unsent: RecordKey[];
}

const CARD_TYPES: RecordKey["type"][] = ["card", "share"];

async function readState(sql: Database): Promise<OwnCardState> {
  const rows = await readRecords(sql, CARD_TYPES);
  const serverRows = rows.map((row) => ({ ...row, payload: row.onServer }));
  function forCode(codeId: string): CodeCard {
    const card = assembleCard(rows, codeId);
    const onServer = assembleCard(serverRows, codeId);
    const stillShared = SHARE_FIELDS.filter(
      (field) => onServer.switches[field] && !card.switches[field],
    );
    return { card, onServer, stillShared };
  }
  return {
    ...forCode(MAIN_CODE_ID),
    values: assembleCard(rows).values,
    codeIds: [
      ...new Set([MAIN_CODE_ID, ...rows.flatMap(({ id }) => parseSwitchId(id)?.codeId ?? [])]),
    ],
    forCode,
    unsent: rows.filter((row) => row.isUnsent).map(({ type, id }) => ({ type, id })),
  };
}

function switchRecord(codeId: string, field: ShareField, on: boolean): LocalRecord {
  return { type: "share", id: switchId(codeId, field), payload: { on } };
}

/** The user's own card. Each value, and each switch of each code, is a record of its own. */
export class OwnCard {
  private constructor(
    private readonly records: Records,
    readonly store: StoreApi<OwnCardState>,
  ) {}

  static async open(records: Records): Promise<OwnCard> {
    const initial = await records.file.use(readState);
    const store = createStore<OwnCardState>(() => initial);
    records.observe(async (event, sql) => {
      if (event.records.some(({ type }) => CARD_TYPES.includes(type)))
        store.setState(await readState(sql));
    });
    return new OwnCard(records, store);
  }

  get values(): CardValues {
    return this.store.getState().values;
  }

  forCode(codeId: string): CodeCard {
    return this.store.getState().forCode(codeId);
  }

  /** Whether the server lacks a change that bears on what this code hands over. */
  hasUnsentFor(codeId: string): boolean {
    const { switches } = this.forCode(codeId).card;
    return this.store
      .getState()
      .unsent.some(({ type, id }) =>
        type === "share"
          ? parseSwitchId(id)?.codeId === codeId
          : id === "displayName" || switches[id as ShareField],
      );
  }

  setValue<F extends CardField>(field: F, value: NonNullable<CardValues[F]>): Promise<void> {
    return this.save({ values: { [field]: value } });
  }

  setShared(field: ShareField, on: boolean, codeId: string = MAIN_CODE_ID): Promise<void> {
    return this.save({ switches: { [field]: on } }, codeId);
  }

  /** Saves these values and these switches of one code, all or none. What is left out stays. */
  save(
    { values = {}, switches = {} }: Partial<Card>,
    codeId: string = MAIN_CODE_ID,
  ): Promise<void> {
    return this.records.write(() => {
      const writes: LocalRecord[] = [];
      const switchWrites = new Map<string, LocalRecord>();
      for (const field of CARD_FIELDS.filter((field) => values[field] !== undefined)) {
        const value = parseInput(cardValueSchema(field), values[field]);
        if (isSame(this.values[field], value)) continue;
        writes.push({ type: "card", id: field, payload: { value } });
        // Two phones can leave a switch on with no value. A new value must not go out unasked.
        if (field === "displayName" || this.values[field]) continue;
        for (const record of this.switchOffs(field)) switchWrites.set(record.id, record);
      }
      for (const field of SHARE_FIELDS) {
        const on = switches[field];
        if (on !== undefined)
          switchWrites.set(switchId(codeId, field), switchRecord(codeId, field, on));
      }
      return [...writes, ...switchWrites.values()];
    });
  }

  /** Takes the value off every code. The server adds the switch-offs that this phone can't know of. */
  removeValue(field: ShareField): Promise<void> {
    return this.records.write(() => [
      { type: "card", id: field, payload: null },
      ...this.switchOffs(field),
    ]);
  }

  private switchOffs(field: ShareField): LocalRecord[] {
    return this.store
      .getState()
      .codeIds.filter((codeId) => this.forCode(codeId).card.switches[field])
      .map((codeId) => switchRecord(codeId, field, false));
  }
}
