import { Client, DatabaseError, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/evermet_dev";
/** Every PostgreSQL server has this one, whereas ours may not exist yet. */
const MAINTENANCE_DATABASE = "postgres";
const CONNECT_TIMEOUT_MS = 10_000;

/** PostgreSQL's address for development and tests. */
export function databaseUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url)) {
    throw new Error(`DATABASE_URL is not an address. It should look like ${DEFAULT_DATABASE_URL}`);
  }
  return url;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

function connectionFailure(url: string, cause: NodeJS.ErrnoException): Error {
  const [problem, fix] =
    cause instanceof DatabaseError
      ? ["refused the connection", "Set"]
      : ["did not answer", "Start it, or set"];
  return new Error(
    `PostgreSQL at ${new URL(url).host} ${problem} (${cause.message || cause.code}). ` +
      `${fix} DATABASE_URL to a running server and a user who may create databases, ` +
      `like ${DEFAULT_DATABASE_URL}`,
    { cause },
  );
}

/** Works on the server that `url` names. If that fails, the error's message names the fix. */
export async function onPostgres<T>(url: string, work: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client({
    connectionString: siblingUrl(url, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause: Error) => {
      throw connectionFailure(url, cause);
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return onPostgres(url, async (client) => {
    const found = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    // An address with no name means the user's own database.
    if (!name || found.rowCount) return;
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}
