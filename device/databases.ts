import { Directory } from "expo-file-system";
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFiles } from "@/types/storage";

// expo-sqlite deletes just the file that it is given, and journals hold rows too.
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

/** iOS gives one code to every failed deletion, so only the message tells them apart. */
function ignoreMissing(error: Error): void {
  if (!error.message.includes("not found")) throw error;
}

export const databases: DatabaseFiles = {
  async list() {
    // expo-sqlite gives a bare path, and makes the folder only when a database is first opened.
    const folder = new Directory(`file://${defaultDatabaseDirectory}`);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async open(name) {
    // On Android, a shared connection dies when any object that wrapped it is collected.
    const connection = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (script) => connection.execAsync(script),
      query: (statement, parameters = []) => connection.getAllAsync(statement, parameters),
      close: () => connection.closeAsync(),
    };
  },
  async remove(name) {
    for (const suffix of FILE_SUFFIXES)
      await deleteDatabaseAsync(name + suffix).catch(ignoreMissing);
  },
};
