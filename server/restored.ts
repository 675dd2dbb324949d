import { runCommand } from "./command";
import { openDatabase } from "./postgres/database";
import { migrate } from "./postgres/migrate";
import { revokeAll } from "./postgres/revokeAll";
import { readDatabaseUrl } from "./settings";

runCommand(async () => {
  const url = readDatabaseUrl(process.env);
  await migrate(url);
  const database = openDatabase(url);
  const accounts = await revokeAll(database, new Date()).finally(database.close);
  console.log(
    `Accounts reset: ${accounts}. Each is signed out, and has a new token in each code, every switch off, ` +
      "and no passkeys or waiting cards. The server can be started now.",
  );
});
