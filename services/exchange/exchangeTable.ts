import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "@/types/storage";

import type { Book, PersonWrite } from "../book/book";
import { inTransaction, type BookFile } from "../storage/bookFile";
import {
  occasionSchema,
  outgoingSwapSchema,
  pendingScanSchema,
  type ExchangeState,
} from "./exchangeState";

type StateChange = (state: ExchangeState) => Partial<ExchangeState>;

export type Outcome = Partial<ExchangeState> & { entry?: PersonWrite };

interface Row<Body> {
  kind: "scan" | "swap" | "occasion";
  id: string;
  body: Body;
}

const ALL_ROWS = "SELECT kind, id, body FROM exchange ORDER BY rowid";
const DELETE_ROW = "DELETE FROM exchange WHERE kind = ? AND id = ?";
const UPSERT_ROW = `INSERT INTO exchange (kind, id, body) VALUES (?, ?, ?)
  ON CONFLICT DO UPDATE SET body = excluded.body`;

function rowsByKey({ scans, swaps, occasion }: ExchangeState): Map<string, Row<object>> {
  const rows: Row<object>[] = [
    ...scans.map((body) => ({ kind: "scan" as const, id: body.id, body })),
    ...swaps.map((body) => ({ kind: "swap" as const, id: body.id, body })),
    ...(occasion ? [{ kind: "occasion" as const, id: "", body: occasion }] : []),
  ];
  return new Map(rows.map((row) => [`${row.kind}/${row.id}`, row]));
}

/** Waiting scans, swaps to send and the occasion. The store shows a change once it is committed. */
export class ExchangeTable {
  private constructor(
    private readonly file: BookFile,
    readonly store: StoreApi<ExchangeState>,
  ) {}

  /** A row that this version can't read is passed over, and stays in the file. */
  static async open(file: BookFile): Promise<ExchangeTable> {
    const rows = await file.use((sql) => sql.query<Row<string>>(ALL_ROWS));
    const read = <T>(wanted: Row<T>["kind"], schema: z.ZodType<T>): T[] =>
      rows
        .filter(({ kind }) => kind === wanted)
        .flatMap(({ body }) => schema.safeParse(JSON.parse(body)).data ?? []);
    const store = createStore<ExchangeState>(() => ({
      scans: read("scan", pendingScanSchema),
      swaps: read("swap", outgoingSwapSchema),
      occasion: read("occasion", occasionSchema)[0],
    }));
    return new ExchangeTable(file, store);
  }

  get state(): ExchangeState {
    return this.store.getState();
  }

  update(change: StateChange): Promise<void> {
    return this.file.use(async (sql) => {
      const publish = await inTransaction(sql, () => this.stage(sql, change));
      publish();
    });
  }

  /** Saves a change and the entry that goes with it in one transaction, so no kill can part them. */
  updateWithBook(
    book: Book,
    plan: (state: ExchangeState) => Outcome,
    madeAt?: number,
  ): Promise<void> {
    let change: Partial<ExchangeState> = {};
    return book.write(
      () => {
        const { entry, ...rest } = plan(this.state);
        change = rest;
        return entry ? [entry] : [];
      },
      { madeAt, alongside: (sql) => this.stage(sql, () => change) },
    );
  }

  /** Writes the rows that differ. Its result shows the change, once that has been committed. */
  private async stage(sql: Database, change: StateChange): Promise<() => void> {
    const next = { ...this.state, ...change(this.state) };
    const [before, after] = [rowsByKey(this.state), rowsByKey(next)];
    const removed = [...before].filter(([key]) => !after.has(key));
    const written = [...after].filter(([key, { body }]) => before.get(key)?.body !== body);
    for (const [, { kind, id }] of removed) await sql.query(DELETE_ROW, [kind, id]);
    for (const [, { kind, id, body }] of written) {
      await sql.query(UPSERT_ROW, [kind, id, JSON.stringify(body)]);
    }
    return () => {
      if (removed.length + written.length > 0) this.store.setState(next);
    };
  }
}
