import { randomBytes } from "node:crypto";

import {
  createDatabaseIfMissing,
  databaseUrl,
  onPostgres,
  siblingUrl,
} from "@/dev/launcher/database";

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the server that DATABASE_URL names. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `evermet_test_${randomBytes(8).toString("hex")}`;
  const url = siblingUrl(databaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await onPostgres(url, (client) =>
        client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
      );
    },
  };
}
