import { databaseUrl, onPostgres } from "@/dev/launcher/database";
import { runCommand } from "@/server/command";

runCommand(async () => {
  await onPostgres(databaseUrl(), (client) => client.query("SELECT 1"));
});
