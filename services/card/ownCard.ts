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
import { CARD_TYPES } from "@/protocol/recordTypes";
import { assembleCard } from "@/protocol/sharing";
import type { Database } from "@/types/storage";
import { parseInput, UserError } from "@/utils/errors";
import { isSame } from "@/utils/same";

import { readRecords } from "../storage/readRecords";
import type { LocalRecord, RecordKey, Records } from "../storage/records";

/** The card's values with one code's switches. */
interface CodeCard {
  /** As the user has set it. */
  card: Card;
  /** As the server has it, so far as this phone knows: what a scan is given. */
  onServer: Card;
  /** Switched off here, but not yet there. */
  stillShared: ShareField[];
}

interface OwnCardState {
  values: CardValues;
  /** Every code that has a record or a switch, but for the removed ones. */
  codeIds: string[];
  forCode: (codeId: string) => CodeCard;
  unsent: RecordKey[];
}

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
  const codeIds = new Set([
    MAIN_CODE_ID,
    ...rows.flatMap(({ type, id }) => (type === "code" ? id : (parseSwitchId(id)?.codeId ?? []))),
  ]);
  for (const { type, id, payload } of rows) if (type === "code" && !payload) codeIds.delete(id);
  return {
    values: assembleCard(rows).values,
    codeIds: [...codeIds],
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

  /** My card shows a code as soon as the server has the card's name, and no phone does before. */
  get mayBeInOtherHands(): boolean {
    return !!this.forCode(MAIN_CODE_ID).onServer.values.displayName;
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
  save(changes: Partial<Card>, codeId: string = MAIN_CODE_ID): Promise<void> {
    return this.records.write(() => this.recordsOf(changes, codeId));
  }

  /**
   * Fills in a card that has no name yet. A value that is left out, such as the email, is removed.
   * A value that isn't shared gets a switch-off, since another phone may have switched it on.
   */
  setUp(values: CardValues, shared: readonly ShareField[]): Promise<void> {
    return this.records.write(() => {
      if (this.values.displayName) {
        throw new UserError("Your card was set up on another phone. Change it in Card settings.");
      }
      const cleared = SHARE_FIELDS.filter((field) => this.values[field] && !values[field]);
      const switches = Object.fromEntries(
        SHARE_FIELDS.filter((field) => values[field]).map((field) => [
          field,
          shared.includes(field),
        ]),
      );
      return [
        ...cleared.flatMap((field) => this.removalOf(field)),
        ...this.recordsOf({ values, switches }, MAIN_CODE_ID),
      ];
    });
  }

  /** Takes the value off every code. The server adds the switch-offs that this phone can't know of. */
  removeValue(field: ShareField): Promise<void> {
    return this.records.write(() => this.removalOf(field));
  }

  private removalOf(field: ShareField): LocalRecord[] {
    const { codeIds } = this.store.getState();
    return [
      { type: "card", id: field, payload: null },
      ...codeIds.map((id) => switchRecord(id, field, false)),
    ];
  }

  private recordsOf({ values = {}, switches = {} }: Partial<Card>, codeId: string): LocalRecord[] {
    const valueRecords = CARD_FIELDS.filter((field) => field in values).flatMap(
      (field): LocalRecord[] => {
        const value = parseInput(cardValueSchema(field), values[field]);
        return isSame(this.values[field], value)
          ? []
          : [{ type: "card", id: field, payload: { value } }];
      },
    );
    const switchRecords = [...new Set([codeId, ...this.store.getState().codeIds])].flatMap((id) => {
      const held = this.forCode(id).card;
      return SHARE_FIELDS.flatMap((field) => {
        const on = id === codeId ? switches[field] : undefined;
        if (on !== undefined) return [switchRecord(id, field, on)];
        // Two phones can leave a switch on with no value. A new value must not go out unasked.
        const isLeftOn = held.switches[field] && !held.values[field];
        return isLeftOn && values[field] ? [switchRecord(id, field, false)] : [];
      });
    });
    return [...valueRecords, ...switchRecords];
  }
}
