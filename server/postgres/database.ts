import { DatabaseError, Pool, type PoolClient, type PoolConfig, type QueryResultRow } from "pg";

import { ApiError } from "../errors";

/** Runs one statement. One with a name is planned once a connection, not on every call. */
export type Query = <Row extends QueryResultRow>(
  statement: string | { name: string; text: string },
  values?: unknown[],
) => Promise<Row[]>;

export interface Database {
  query: Query;
  /** `work` runs again if PostgreSQL ends it to break a deadlock, so it must only query. */
  transaction<T>(work: (query: Query) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const CONNECT_TIMEOUT_MS = 5000;

const DEADLOCK = "40P01";
/** The error classes for a lost connection, a lack of resources and a shutdown. */
const OUTAGE = /^(08|53|57)/;

function unavailable(cause: unknown): never {
  throw new ApiError("unavailable", { cause });
}

/** After any other error the connection is closed, which also rolls its transaction back. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code !== "unavailable";
}

function queryOn(client: PoolClient): Query {
  return async (statement, values) => {
    try {
      return (await client.query(statement, values)).rows;
    } catch (error) {
      if (error instanceof DatabaseError && !OUTAGE.test(error.code ?? "")) throw error;
      return unavailable(error);
    }
  };
}

export function openDatabase(url: string, config: PoolConfig = {}): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...config,
  });
  // A broken connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  async function withConnection<T>(work: (query: Query) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(unavailable);
    try {
      const result = await work(queryOn(client));
      client.release();
      return result;
    } catch (error) {
      client.release(!isRefusal(error));
      throw error;
    }
  }

  async function transaction<T>(work: (query: Query) => Promise<T>): Promise<T> {
    try {
      return await withConnection(async (query) => {
        await query("BEGIN");
        const result = await work(query).catch(async (error: unknown) => {
          if (isRefusal(error)) await query("ROLLBACK");
          throw error;
        });
        await query("COMMIT");
        return result;
      });
    } catch (error) {
      if (error instanceof DatabaseError && error.code === DEADLOCK) return transaction(work);
      throw error;
    }
  }

  return {
    query: (statement, values) => withConnection((query) => query(statement, values)),
    transaction,
    close: () => pool.end(),
  };
}
