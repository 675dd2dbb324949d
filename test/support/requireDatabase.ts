import { databaseUrl, onPostgres } from "@/dev/launcher/database";

async function requireDatabase(): Promise<void> {
  await onPostgres(databaseUrl(), (client) => client.query("SELECT 1"));
}

requireDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
