import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { spawnExpo } from "./expo";
import { LOOPBACK } from "./ports";

const POLL_MS = 200;

export interface Metro {
  /** Resolves once the app is built, so that a page opened then is not blank for a minute. */
  built: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Metro prints any error in the app's code, and builds again when the file is saved. */
async function firstBuild(origin: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(origin).catch(() => undefined))) await sleep(POLL_MS);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) throw new Error("Metro served a page with no app in it.");
  await (await fetch(origin + bundlePath)).arrayBuffer();
}

/** Serves the dev entry to browsers on this computer. */
export function startMetro(port: number, serverUrl: string, mailPageUrl: string): Metro {
  const child = spawnExpo(["start", "dev", "--localhost", "--port", String(port)], {
    EVERMET_MAIL_URL: mailPageUrl,
    EVERMET_SERVER_URL: serverUrl,
  });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  // Also when the launcher crashes.
  process.on("exit", () => child.kill());
  const exited = once(child, "exit");
  return {
    built: firstBuild(`http://${LOOPBACK}:${port}`),
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
