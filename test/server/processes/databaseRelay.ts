import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

import { Client } from "pg";

import { LOOPBACK, portOf } from "@/dev/launcher/ports";

/** A link to a database that a test can silence or cut, without touching PostgreSQL itself. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user = "", password, database } = new Client(databaseUrl);
  const sockets: Socket[] = [];
  const faults = {
    isSilent: false,
    /** Cuts the connection instead of passing on the nth message from now, in either direction. */
    cutAtMessage: Infinity,
  };

  function forward(from: Socket, to: Socket) {
    sockets.push(from);
    from.on("error", () => {}).on("close", () => to.destroy());
    from.on("data", (message) => {
      if (--faults.cutAtMessage === 0) from.destroy();
      else if (!faults.isSilent) to.write(message);
    });
  }

  const relay = createServer({ noDelay: true }, (client) => {
    const upstream = host.startsWith("/")
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect({ host, port, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(relay.listen(0, LOOPBACK), "listening");

  const login = [user, password ?? ""].map(encodeURIComponent).join(":");
  return {
    url: `postgres://${login}@${LOOPBACK}:${portOf(relay)}/${database}`,
    faults,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(relay.close(), "close");
    },
  };
}
