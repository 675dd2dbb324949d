import type { Database } from "@/types/storage";

import { inTransaction, type BookFile } from "../storage/bookFile";
import type { RecordEvent, Records } from "../storage/records";

/** How far a phone has pulled. */
export interface Position {
  /** The server's counter up to which this phone has everything. */
  cursor: number;
  /** The server's epoch in which `cursor` counts. */
  epoch: number;
  /** This phone never had the people who were deleted up to here. */
  deletedSince: number;
}

const SAVE_KEYS = "INSERT OR REPLACE INTO meta SELECT key, value FROM json_each(?)";

async function readNumber(file: BookFile, key: keyof Position): Promise<number> {
  return Number(await file.get(key));
}

/** The pull cursor, which moves only together with the work that it stands for. */
export class Cursor {
  private constructor(
    private readonly records: Records,
    public position: Position,
  ) {}

  static async open(records: Records): Promise<Cursor> {
    const { file } = records;
    return new Cursor(records, {
      cursor: await readNumber(file, "cursor"),
      epoch: await readNumber(file, "epoch"),
      deletedSince: await readNumber(file, "deletedSince"),
    });
  }

  move(to: Partial<Position>, work: (sql: Database) => Promise<RecordEvent[]>): Promise<void> {
    return this.records.file.use(async (sql) => {
      // Stamps decide conflicts, so they must be right before any is met.
      await this.records.correctStamps(sql);
      const events = await inTransaction(sql, async () => {
        await sql.query(SAVE_KEYS, [JSON.stringify(to)]);
        return work(sql);
      });
      this.position = { ...this.position, ...to };
      for (const event of events) await this.records.announce(event, sql);
    });
  }
}
