import { CODES } from "./codes";
import { EXCHANGE_TABLE } from "./exchange";
import { IMPORT_UNDO } from "./importUndo";
import { SWAPS } from "./swaps";
import { VERSIONS } from "./versions";

/** A file's `user_version` counts the scripts that it has had. Add to the list; never edit it. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     payload TEXT,         -- JSON; NULL once deleted
     unsent INTEGER NOT NULL,
     sort_key TEXT,        -- living people only: finds the first screenful at launch
     server_payload TEXT,  -- unsent card records only: what a scan may still be given
     PRIMARY KEY (type, id)
   );
   CREATE INDEX records_unsent ON records (type) WHERE unsent;
   CREATE INDEX records_by_name ON records (sort_key) WHERE sort_key IS NOT NULL;
   CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
  VERSIONS,
  EXCHANGE_TABLE,
  SWAPS,
  IMPORT_UNDO,
  CODES,
];
