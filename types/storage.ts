export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite connection. It does no queueing of its own. */
export interface Database {
  /** Runs a script that takes no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and gives its rows if it has any. */
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** The names of the files that are there, journals among them. */
  list(): Promise<string[]>;
  /** Makes the database if it is missing. */
  open(name: string): Promise<Database>;
  /** Removes a closed database and its journal files. A missing one is no error. */
  remove(name: string): Promise<void>;
}

/** For small values only. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
  keys(): Promise<readonly string[]>;
}
