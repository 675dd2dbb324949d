import { openDatabase, type Database } from "@/server/postgres/database";
import { createPostgresStore } from "@/server/postgres/store";
import { readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import type { Store } from "@/server/store";
import { createThrowawayDatabase, type ThrowawayDatabase } from "@/test/support/postgres";

import { Caller, type Reachable } from "./caller";
import { testEnvironment } from "./environment";
import { createMemoryMailer } from "./memoryMailer";
import { startMemoryServer, type MemoryServerOptions } from "./memoryServer";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export interface TestServer extends Reachable {
  store: Store;
  close(): Promise<void>;
}

export interface PostgresServer extends TestServer {
  databaseUrl: string;
  /** The test's own connections. */
  database: Database;
}

/** The real server in this process, on a database that is dropped when it closes. */
export async function startPostgresServer(
  { environment, ...options }: MemoryServerOptions = {},
  prepared?: ThrowawayDatabase,
): Promise<PostgresServer> {
  const { url: databaseUrl, drop } = prepared ?? (await createThrowawayDatabase());
  const { mailer, lastCodeFor } = createMemoryMailer();
  const settings = readSettings(testEnvironment({ DATABASE_URL: databaseUrl, ...environment }));
  const server = await startServer(settings, { mailer, ...options }).catch(async (error) => {
    await drop();
    throw error;
  });
  const database = openDatabase(databaseUrl);
  return {
    transport: (path, request) => fetch(server.url + path, request),
    lastCodeFor,
    store: createPostgresStore(database),
    database,
    databaseUrl,
    async close() {
      await Promise.all([server.close(), database.close()]);
      await drop();
    },
  };
}

type SuiteServer<S> = S & { visitor: Caller; clock: { now: number } };

/** One server for the enclosing suite, whose clock stands still unless a test moves it. */
export function serverForSuite<S extends TestServer>(
  start: (options: MemoryServerOptions) => Promise<S>,
  options: MemoryServerOptions = {},
): SuiteServer<S> {
  const server = { clock: { now: Date.UTC(2027, 0, 7) } } as SuiteServer<S>;
  beforeAll(async () => {
    const started = await start({ now: () => server.clock.now, ...options });
    Object.assign(server, started, { visitor: new Caller(started.transport) });
  });
  afterAll(() => server.close());
  return server;
}

export function onBothStores(
  suite: (server: SuiteServer<TestServer>) => void,
  options?: MemoryServerOptions,
) {
  describe("in memory", () => suite(serverForSuite(startMemoryServer, options)));
  describe("on PostgreSQL", () => suite(serverForSuite(startPostgresServer, options)));
}
