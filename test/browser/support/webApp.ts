import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "@/dev/launcher/expo";
import { LOOPBACK, portOf } from "@/dev/launcher/ports";

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
  ".png": "image/png",
  ".wasm": "application/wasm",
};

/** A production build of the dev entry. If WEB_EXPORT names a folder, it is kept there and reused. */
export async function exportWebApp({ minify = true } = {}) {
  const kept = process.env.WEB_EXPORT && path.resolve(process.env.WEB_EXPORT);
  const folder = kept || (await mkdtemp(path.join(tmpdir(), "evermet-web-")));
  // Expo empties the folder that it exports to, so it never gets one that holds anything.
  if ((await readdir(folder).catch(() => [])).length === 0) {
    const flags = minify ? [] : ["--no-minify"];
    await runExpo(["export", ...flags, "--platform", "web", "--output-dir", folder, "dev"]);
  }
  return {
    folder,
    async remove() {
      if (!kept) await rm(folder, { recursive: true });
    },
  };
}

/** Serves an export on a free port, and tells it where the server is. */
export async function serveWebApp(folder: string, serverUrl: () => string) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    if (pathname === "/server-url") return response.end(serverUrl());
    const file = path.join(folder, pathname === "/" ? "index.html" : pathname);
    const content = await readFile(file).catch(() => undefined);
    const type = CONTENT_TYPES[path.extname(file)] ?? "application/octet-stream";
    return response.writeHead(content ? 200 : 404, { "content-type": type }).end(content);
  });
  await once(server.listen(0, LOOPBACK), "listening");
  return {
    // Passkeys need a host name.
    url: `http://localhost:${portOf(server)}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
