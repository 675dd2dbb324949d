import type { LogStream } from "./log";
import type { Mailer } from "./mailer";
import type { Settings } from "./settings";
import type { Store } from "./store";

/** All that the routes know of the world. */
export interface Context {
  store: Store;
  mailer: Mailer;
  /** Milliseconds since 1970. */
  now(): number;
  settings: Omit<Settings, "databaseUrl" | "smtpUrl" | "mailFrom" | "port" | "host">;
  /** Origins of web pages that may call the server and use its passkeys. Phones need none. */
  allowedOrigins: string[];
  log?: LogStream;
}
