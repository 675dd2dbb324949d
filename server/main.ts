import { readSettings } from "./settings";
import { startServer } from "./start";

async function main(): Promise<void> {
  const server = await startServer(readSettings(process.env), { log: process.stdout });
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
