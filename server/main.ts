import { runCommand } from "./command";
import { readSettings } from "./settings";
import { startServer } from "./start";

runCommand(async () => {
  const server = await startServer(readSettings(process.env), { log: process.stdout });
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.close();
});
