import { createStore } from "zustand/vanilla";

import { jsonBytes } from "@/protocol/limits";
import type { Database } from "@/types/storage";
import { reversalSchema, reverse } from "@/utils/contacts/reversal";
import { fullName } from "@/utils/people/fields";
import { inSlices, mapPaced, yieldToScreen } from "@/utils/slices";

import type { PersonWrite } from "../book/book";
import type { Account } from "../session/account";
import { EACH_IN_BYTES } from "../storage/recordRows";
import {
  forgetExpiredImport,
  forgetUndoableImport,
  readUndoableImport,
  writeUndoableImport,
  type UndoableImport,
} from "../storage/undoableImport";
import type { ImportPlan } from "./importPlan";

const PAGE_SIZE = 500;
const PUT_REVERSALS = `INSERT INTO import_undo SELECT value ->> 0, value -> 1 FROM ${EACH_IN_BYTES}`;
const REVERSALS_AFTER = `SELECT person_id AS id, reversal FROM import_undo
  WHERE person_id > ? ORDER BY person_id LIMIT ${PAGE_SIZE}`;

export interface UndoOutcome {
  removed: number;
  reverted: number;
  /** The people who keep something of the import, since the user has changed it. */
  keptNames: string[];
}

interface ReversalRow {
  id: string;
  reversal: string;
}

/** The last import that changed the book from this phone, for as long as it can be undone. */
export class LastImport {
  readonly store = createStore<{ undoable?: UndoableImport }>(() => ({}));

  constructor(private readonly account: Pick<Account, "book" | "records">) {}

  async load(): Promise<void> {
    const { records } = this.account;
    await forgetExpiredImport(records);
    this.store.setState({ undoable: await readUndoableImport(records) });
  }

  /** For the import's own transaction, as its `alongside`. */
  async save(sql: Database, { reversals, summary }: ImportPlan): Promise<void | (() => void)> {
    if (reversals.length === 0) return;
    const { added, updated } = summary;
    const undoable = { at: this.account.records.clock.now(), added, updated };
    await writeUndoableImport(sql, undoable);
    await inSlices(reversals, async (slice) => {
      await sql.query(PUT_REVERSALS, [jsonBytes(slice)]);
    });
    return () => this.store.setState({ undoable });
  }

  async undo(): Promise<UndoOutcome> {
    const { book } = this.account;
    const rows = await this.readReversals();
    const outcome: UndoOutcome = { removed: 0, reverted: 0, keptNames: [] };
    const planOne = ({ id, reversal }: ReversalRow): PersonWrite[] => {
      const person = book.get(id);
      if (!person) return [];
      const { fields, keptEdits } = reverse(person, reversalSchema.parse(JSON.parse(reversal)));
      if (keptEdits) outcome.keptNames.push(fullName(person));
      else outcome[fields ? "reverted" : "removed"] += 1;
      return [{ id, fields }];
    };
    await book.write(async () => (await mapPaced(rows, planOne)).flat(), {
      // Dated back, so that an edit made since on a phone that hasn't synced yet wins over it.
      madeAt: this.store.getState().undoable?.at,
      alongside: async (sql) => {
        await forgetUndoableImport(sql);
        return () => this.store.setState({ undoable: undefined });
      },
    });
    return outcome;
  }

  private async readReversals(): Promise<ReversalRow[]> {
    const rows: ReversalRow[] = [];
    for (;;) {
      const after = rows.at(-1)?.id ?? "";
      const page = await this.account.records.file.use((sql) =>
        sql.query<ReversalRow>(REVERSALS_AFTER, [after]),
      );
      rows.push(...page);
      if (page.length < PAGE_SIZE) return rows;
      await yieldToScreen();
    }
  }
}
