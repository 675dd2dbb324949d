import { z } from "zod";

import type { Database } from "@/types/storage";

import { inTransaction, writeMeta } from "./bookFile";
import type { Records } from "./records";

export const UNDO_DAYS = 30;

const UNDO_MS = UNDO_DAYS * 24 * 60 * 60 * 1000;
const META_KEY = "lastImport";

const importSchema = z.object({ at: z.number(), added: z.number(), updated: z.number() });

export type UndoableImport = z.infer<typeof importSchema>;

export async function forgetUndoableImport(sql: Database): Promise<void> {
  await sql.exec(`DELETE FROM import_undo; DELETE FROM meta WHERE key = '${META_KEY}'`);
}

/** Takes the place of the last import, whose rows in `import_undo` go with it. */
export async function writeUndoableImport(sql: Database, undoable: UndoableImport): Promise<void> {
  await forgetUndoableImport(sql);
  await writeMeta(sql, META_KEY, JSON.stringify(undoable));
}

export async function readUndoableImport({ file }: Records): Promise<UndoableImport | undefined> {
  const saved = await file.get(META_KEY);
  return saved ? importSchema.parse(JSON.parse(saved)) : undefined;
}

/** Undo keeps the values that an import replaced, which must not outlast their use. */
export async function forgetExpiredImport(records: Records): Promise<void> {
  const undoable = await readUndoableImport(records);
  if (!undoable || records.clock.now() - undoable.at <= UNDO_MS) return;
  await records.file.use((sql) => inTransaction(sql, () => forgetUndoableImport(sql)));
}
