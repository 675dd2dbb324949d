import { readSettings, type Environment } from "@/server/settings";
import { startServer, type RunningServer, type ServerOptions } from "@/server/start";

import type { MailCatcher } from "./mailCatcher";

/** The real server, with its mail going to the catcher and its passkeys bound to localhost. */
export function startLocalServer(
  mail: MailCatcher,
  environment: Environment,
  options: ServerOptions,
): Promise<RunningServer> {
  const settings = readSettings({
    AUTH_SECRET: "a secret for development and tests only",
    MAIL_FROM: "Evermet <hello@evermet.example>",
    PUBLIC_URL: "http://localhost",
    SMTP_URL: mail.smtpUrl,
    ...environment,
  });
  return startServer(settings, options);
}
