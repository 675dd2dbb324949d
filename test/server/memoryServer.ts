import { buildApp } from "@/server/app";
import { readSettings, type Environment } from "@/server/settings";
import type { ServerOptions } from "@/server/start";
import type { Transport } from "@/types/system";

import { testEnvironment } from "./environment";
import { createMemoryMailer } from "./memoryMailer";
import { createMemoryStore, type MemoryStore } from "./memoryStore";

export interface MemoryServerOptions extends ServerOptions {
  /** Server settings. The rate limit is out of reach unless it is set here. */
  environment?: Environment;
}

export interface MemoryServer {
  transport: Transport;
  /** The sign-in code last mailed to this address. */
  lastCodeFor(email: string): string;
  store: MemoryStore;
  close(): Promise<void>;
}

/** The real routes over a memory store, with no socket. */
export async function startMemoryServer(options: MemoryServerOptions = {}): Promise<MemoryServer> {
  const store = createMemoryStore();
  const { mailer, lastCodeFor } = createMemoryMailer();
  const app = await buildApp({
    store,
    mailer: options.mailer ?? mailer,
    now: options.now ?? Date.now,
    settings: readSettings(testEnvironment(options.environment)),
    allowedOrigins: options.allowedOrigins ?? [],
    log: options.log,
  });
  await app.ready();

  return {
    store,
    async transport(url, { method, headers, body, signal }) {
      signal.throwIfAborted();
      const reply = await app.inject({ url, method, headers, body });
      return {
        status: reply.statusCode,
        headers: { get: (name) => reply.headers[name.toLowerCase()]?.toString() ?? null },
        text: async () => reply.body,
      };
    },
    lastCodeFor,
    close: () => app.close(),
  };
}
