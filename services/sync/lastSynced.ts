import { z } from "zod";

import type { KeyValueStore } from "@/types/storage";

import type { BookFile } from "../storage/bookFile";
import { StoredValue } from "../storage/storedValue";

const KEY = "sync";

const lastSyncedSchema = z.object({ lastSyncedAt: z.number().nullable().default(null) });

export type LastSynced = StoredValue<z.infer<typeof lastSyncedSchema>>;

const TAKE_OVER_REFUSALS = `
  UPDATE outbox SET refusal = value ->> 'message'
  FROM json_each(?, '$.failed') CROSS JOIN records
    ON records.type = value ->> 'type' AND records.id = value ->> 'id' AND updated_at = value ->> 'stamp'
  WHERE record = records.rowid`;

/** When the last whole round began. 1.0.0 kept that, and the server's refusals, in `storage`. */
export async function openLastSynced(file: BookFile, storage: KeyValueStore): Promise<LastSynced> {
  const saved = await StoredValue.open(file, KEY, lastSyncedSchema);
  const earlier = await storage.get(KEY);
  if (earlier) {
    await file.use((sql) => sql.query(TAKE_OVER_REFUSALS, [earlier]));
    await saved.update(lastSyncedSchema.parse(JSON.parse(earlier)));
    await storage.remove(KEY);
  }
  return saved;
}
