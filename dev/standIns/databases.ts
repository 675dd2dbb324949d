import { databases as sqlite } from "@/device/databases";
import type { DatabaseFiles } from "@/types/storage";

const PREFIX = "database/";

/** The real SQLite. In a browser it has no folder to list, so the files' names are noted apart. */
export const databases: DatabaseFiles = {
  list: async () =>
    Object.keys(localStorage).flatMap((key) =>
      key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [],
    ),
  open(name) {
    localStorage.setItem(PREFIX + name, "");
    return sqlite.open(name);
  },
  async remove(name) {
    await sqlite.remove(name);
    localStorage.removeItem(PREFIX + name);
  },
};
