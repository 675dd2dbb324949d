import { once } from "node:events";
import { createServer } from "node:net";

import { LOOPBACK, readFreePort } from "@/dev/launcher/ports";

// Below the ports that a system hands out by itself, which any socket may get at any moment.
const FIRST_PORT = 24_000;
const LAST_PORT = 25_000;

/**
 * A port that stays free until it is released. Listening on the one before it keeps other workers
 * and other runs away.
 */
export async function reservePort() {
  for (let port = FIRST_PORT; port <= LAST_PORT; port += 2) {
    const claim = createServer().listen(port - 1, LOOPBACK);
    const release = () => void claim.close();
    try {
      await once(claim, "listening");
      return { port: await readFreePort("PORT", String(port)), release };
    } catch {
      release();
    }
  }
  throw new Error(`No port from ${FIRST_PORT} to ${LAST_PORT} is free.`);
}
