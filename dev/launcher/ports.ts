import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

export const LOOPBACK = "127.0.0.1";

export function portOf(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** Listens for a moment. Rejects if another program has the port. */
async function tryPort(port: number, host?: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening");
  await once(probe.close(), "close");
}

/** The port that a setting names. Throws, with the fix, unless it is free. */
export async function readFreePort(setting: string, text: string): Promise<number> {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${setting} must be a port number from 1 to 65535, not "${text}".`);
  }
  try {
    // On macOS one program can hold a port on all addresses while another holds it on loopback.
    await tryPort(port);
    await tryPort(port, LOOPBACK);
    return port;
  } catch {
    throw new Error(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to a free port.`,
    );
  }
}
