import { buildApp } from "./app";
import type { Context } from "./context";
import { createSmtpMailer } from "./mailer";
import { clearExpired } from "./postgres/clearExpired";
import { openDatabase } from "./postgres/database";
import { migrate } from "./postgres/migrate";
import { createPostgresStore } from "./postgres/store";
import type { Settings } from "./settings";

export type ServerOptions = Partial<Pick<Context, "allowedOrigins" | "log" | "mailer" | "now">>;

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight first. */
  close(): Promise<void>;
}

const CLEARING_INTERVAL_MS = 10 * 60_000;
/** Frees a connection from a database that hangs, and a user's lock from a process that does. */
const STALL_TIMEOUT_MS = 20_000;
/** Once to connect and once to ask, so that /health answers within 3 seconds. */
const PROBE_TIMEOUT_MS = 1400;

/** Migrates the database and listens. Without `log`, nothing is logged. */
export async function startServer(
  settings: Settings,
  {
    allowedOrigins = [],
    log,
    mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    now = Date.now,
  }: ServerOptions = {},
): Promise<RunningServer> {
  const migrations = await migrate(settings.databaseUrl);
  const database = openDatabase(settings.databaseUrl, {
    query_timeout: STALL_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
  });
  const probe = openDatabase(settings.databaseUrl, {
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  const store = createPostgresStore(database, probe);
  const app = await buildApp({ store, mailer, now, settings, allowedOrigins, log });
  if (migrations.length > 0) app.log.info({ migrations }, "Database migrated");

  const clear = (): Promise<void> =>
    clearExpired(database, new Date(now())).catch((err: unknown) => {
      app.log.error({ err }, "Expired codes were not cleared");
    });
  const clearing = setInterval(clear, CLEARING_INTERVAL_MS);
  app.addHook("onReady", clear);
  app.addHook("preClose", async () => {
    // Otherwise a connection that is busy now stays open for over a minute after its reply.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook("onClose", async () => {
    clearInterval(clearing);
    await Promise.all([database.close(), probe.close()]);
  });

  try {
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
