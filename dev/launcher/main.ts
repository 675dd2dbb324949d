import type { LogStream } from "@/server/log";

import { SAMPLE_ACCOUNTS } from "../samples/accounts";
import { seedSamples } from "../samples/seed";
import { createDatabaseIfMissing, databaseUrl } from "./database";
import { startLocalServer } from "./localServer";
import { startMailCatcher } from "./mailCatcher";
import { serveMailPage } from "./mailPage";
import { startMetro, type Metro } from "./metro";
import { LOOPBACK, readFreePort } from "./ports";

/** A line for every request would bury the sign-in codes. */
const serverErrors: LogStream = {
  write(line) {
    if ("err" in JSON.parse(line)) process.stderr.write(line);
  },
};

let metro: Metro | undefined;
let stopping = false;

/** All but Metro runs in this process, and ends with it. */
async function stop(failure?: Error): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (failure) console.error(failure.message);
  await metro?.stop();
  process.exit(failure ? 1 : 0);
}

async function run(): Promise<void> {
  const port = await readFreePort("PORT", process.env.PORT || "3000");
  const webPort = await readFreePort("WEB_PORT", process.env.WEB_PORT || "8081");
  if (port === webPort) throw new Error("PORT and WEB_PORT must be different ports.");
  const database = databaseUrl();
  await createDatabaseIfMissing(database);

  // A browser keeps each origin's storage apart, which makes them two phones.
  const phones = [`http://localhost:${webPort}`, `http://${LOOPBACK}:${webPort}`];
  const mail = await startMailCatcher();
  const server = await startLocalServer(
    mail,
    {
      DATABASE_URL: database,
      HOST: process.env.HOST || LOOPBACK,
      PORT: String(port),
      RATE_LIMIT_PER_MINUTE: process.env.RATE_LIMIT_PER_MINUTE,
    },
    { allowedOrigins: phones, log: serverErrors },
  );
  await seedSamples(database, server.url, mail);
  mail.events.on("code", ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`));

  console.log("Building the app. The first time takes about a minute.");
  metro = startMetro(webPort, server.url, await serveMailPage(mail));
  void metro.exited.then(() => stop(new Error("Metro stopped, so Evermet has stopped too.")));
  await metro.built;

  console.log(`
Evermet is running. Open the two phones in two windows, side by side.

  First phone     ${phones[0]}   sign in as ${SAMPLE_ACCOUNTS[0].email}
  Second phone    ${phones[1]}   sign in as ${SAMPLE_ACCOUNTS[1].email}
  Sign-in codes   ${phones[0]}/mail   (also printed here)
  Server          ${server.url}

Any other address starts with an empty book. Ctrl-C stops everything.
`);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop());
run().catch(stop);
